import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { radii } from '../../styles/theme';
import { describeSettings, ESTIMATION_METHODS, formatFps } from '../../utils/describeFramerate';
import { getGameArtwork } from '../../utils/getGameArtwork';
import ListRow from '../ui/ListRow';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import FpsFigure from './FpsFigure';
import FramerateBar from './FramerateBar';

export default function FramerateRow({ game, prediction, onPress }) {
  const { fps, estimationMethod, conditions, frameCapFps } = prediction;
  const { icon, color } = getGameArtwork(game);
  const rowProps = { icon, iconColor: color, isIconSolid: true, title: game.name };

  if (fps === null) {
    return (
      <ListRow {...rowProps} detail={game.genre ?? 'Added by you'}>
        <Typography variant="label" tone="tertiary">
          {formatFps(fps)}
        </Typography>
      </ListRow>
    );
  }

  const settings = describeSettings(conditions);
  const provenance = [
    ESTIMATION_METHODS[estimationMethod].label,
    conditions.publisher,
    frameCapFps && `Game caps at ${frameCapFps} fps`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${game.name}, ${formatFps(fps)}, ${settings}, ${provenance}`}
      onPress={onPress}
      style={styles.row}
    >
      <ListRow {...rowProps} detail={provenance}>
        <FpsFigure fps={fps} variant="figure" />
      </ListRow>
      <View style={[layoutStyles.cardPadding, styles.evidence]}>
        <FramerateBar fps={fps} hasLabels />
        <Typography variant="caption" tone="tertiary">
          {settings}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.card, paddingTop: 2 },
  evidence: { paddingTop: 0, paddingBottom: 10, gap: 2 },
});
