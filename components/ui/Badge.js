import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../styles/theme';
import Icon from './Icon';
import Typography from './Typography';

export default function Badge({ label, icon, color, labelStyle }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography variant="label" style={[styles.label, { color }, labelStyle]}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
  },
  label: { fontSize: 12, flexShrink: 1 },
});
