import { StyleSheet, View } from 'react-native';

import { HIGH_REFRESH_FPS, SMOOTH_FPS } from '../../recommender/getAdvice';
import { applyOpacity, palette } from '../../styles/theme';
import MeterBar from '../ui/MeterBar';
import Typography from '../ui/Typography';

const FULL_SCALE_FPS = 300;
const TICKS_FPS = [SMOOTH_FPS, HIGH_REFRESH_FPS, 2 * HIGH_REFRESH_FPS];

function getColors(fps) {
  if (fps < SMOOTH_FPS) return [palette.orange, palette.warning];
  return [palette.selection, fps < HIGH_REFRESH_FPS ? palette.success : palette.teal];
}

export default function FramerateBar({ fps, hasLabels = false }) {
  return (
    <View aria-hidden style={hasLabels && styles.labelledBar}>
      <MeterBar fraction={fps / FULL_SCALE_FPS} colors={getColors(fps)} />
      {TICKS_FPS.map((tickFps) => (
        <View key={tickFps} style={[styles.tick, { left: `${(tickFps / FULL_SCALE_FPS) * 100}%` }]}>
          <View style={styles.tickMark} />
          {hasLabels && (
            <Typography variant="caption" tone="tertiary" maxFontSizeMultiplier={1.1}>
              {tickFps}
            </Typography>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labelledBar: { paddingBottom: 18 },
  tick: { position: 'absolute', top: -2, width: 36, marginLeft: -18, alignItems: 'center' },
  tickMark: { width: 2, height: 12, backgroundColor: applyOpacity(palette.text, 0.45) },
});
