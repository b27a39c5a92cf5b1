import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, palette } from '../../styles/theme';
import Icon from './Icon';

/** An icon in a rounded square, tinted with `color` or, with `isSolid`, filled with it. */
function IconBadge({ icon, color = palette.link, size = 36, isSolid = false }) {
  const backgroundColor = isSolid ? color : applyOpacity(color, 0.14);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={isSolid ? palette.text : color} />
    </View>
  );
}

export default memo(IconBadge);

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
