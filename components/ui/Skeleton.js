import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { palette, radii } from '../../styles/theme';

const BLOCK_OPACITIES = [1, 0.8, 0.6, 0.4];

/** Placeholder blocks for a screen whose content is loading. */
export default function Skeleton({ label }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <View style={[styles.block, styles.heading]} />
      <View style={[styles.block, styles.line]} />
      {BLOCK_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.block, { opacity }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.flatten(layoutStyles.screenContent), flex: 1, overflow: 'hidden' },
  block: { height: 110, borderRadius: radii.card, backgroundColor: palette.raised },
  heading: { height: 28, width: '72%', borderRadius: radii.chip },
  line: { height: 16, width: '50%', borderRadius: radii.chip },
});
