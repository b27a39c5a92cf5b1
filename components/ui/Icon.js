import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { View } from 'react-native';

import { palette } from '../../styles/theme';

/** A decorative icon. Its box keeps the layout still while the icon font loads. */
function Icon({ name, size = 20, color = palette.text, style }) {
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
}

export default memo(Icon);
