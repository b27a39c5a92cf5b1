import { StyleSheet, View } from 'react-native';

import { NO_BENCHMARK_DATA } from '../../constants/notices';
import { layoutStyles } from '../../styles/layoutStyles';
import { describeSettings, ESTIMATION_METHODS } from '../../utils/describeFramerate';
import Typography from '../ui/Typography';
import FpsFigure from './FpsFigure';
import FramerateBar from './FramerateBar';

/** One game on a tier's card in Compare. */
export default function ComparedFramerate({ gameName, prediction }) {
  const { fps, estimationMethod, conditions } = prediction;
  return (
    <View style={styles.framerate}>
      <View style={layoutStyles.spreadRow}>
        <Typography style={layoutStyles.shrink}>{gameName}</Typography>
        {fps === null ? (
          <Typography variant="label" tone="tertiary">
            {NO_BENCHMARK_DATA}
          </Typography>
        ) : (
          <FpsFigure fps={fps} variant="section" />
        )}
      </View>
      {fps !== null && (
        <>
          <FramerateBar fps={fps} />
          <Typography variant="caption" tone="tertiary">
            {ESTIMATION_METHODS[estimationMethod].label} · {describeSettings(conditions)}
          </Typography>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  framerate: { gap: 4 },
});
