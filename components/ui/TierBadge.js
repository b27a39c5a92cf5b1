import { StyleSheet } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import Badge from './Badge';

export default function TierBadge({ tier }) {
  const { name, icon, color } = TIER_APPEARANCE[tier];
  return <Badge label={name} icon={icon} color={color} labelStyle={styles.label} />;
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.3 },
});
