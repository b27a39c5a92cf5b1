import { StyleSheet } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { MIN_TOUCH_SIZE, palette } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

/** A control that looks like a link and keeps a full touch target. */
export default function TextButton({
  label,
  trailingIcon,
  tone = 'link',
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Typography variant="label" tone={tone} style={[layoutStyles.shrink, styles.label]}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={palette[tone]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { fontSize: 14 },
});
