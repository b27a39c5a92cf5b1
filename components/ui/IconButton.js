import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
