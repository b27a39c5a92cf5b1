import { StyleSheet, View } from 'react-native';

import { ESTIMATION_METHODS, findGameName, formatFps } from '../../utils/describeFramerate';
import { formatCalendarDate } from '../../utils/formatDate';
import { capitalise } from '../../utils/formatText';
import { openWebPage } from '../../utils/openWebPage';
import Dialog from '../ui/Dialog';
import TextButton from '../ui/TextButton';
import Typography from '../ui/Typography';
import FactList from './FactList';

function listConditions({ preset, upscaling, rayTracing, testCpu, publishedOn }) {
  return [
    ['Settings', preset],
    ['Upscaling', upscaling],
    ['Ray tracing', rayTracing],
    ['Test processor', testCpu],
    ['Published', publishedOn && formatCalendarDate(publishedOn)],
  ].map(([label, value]) => [label, capitalise(value ?? 'not stated')]);
}

export default function SourcesDialog({ build, predictions, onClose }) {
  return (
    <Dialog title="Sources" onClose={onClose}>
      {predictions.map(({ gameId, fps, estimationMethod, conditions }) => (
        <View key={gameId} style={styles.source}>
          <Typography variant="row" headingLevel={3}>
            {findGameName(build.games, gameId)}: {formatFps(fps)}
          </Typography>
          <Typography tone="secondary">
            {ESTIMATION_METHODS[estimationMethod].explanation}
            {build.input.streaming ? ' We took 10% off for streaming.' : ''}
          </Typography>
          <FactList facts={listConditions(conditions)} />
          <TextButton
            role="link"
            label={`Read it at ${conditions.publisher}`}
            trailingIcon="open-in-new"
            onPress={() => openWebPage(conditions.url)}
          />
        </View>
      ))}
      <Typography variant="caption" tone="tertiary">
        Figures are averages. Yours will vary with the scene, drivers and game updates. Upscaling
        draws a smaller picture and enlarges it for speed; ray tracing is slower, more realistic
        lighting.
      </Typography>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  source: { gap: 6 },
});
