import { StyleSheet } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { findMinBy } from '../../recommender/collections';
import { findGameName, formatFps, formatFpsDifference } from '../../utils/describeFramerate';
import { formatPriceDifference } from '../../utils/formatMoney';
import { capitalise } from '../../utils/formatText';
import PressableCard from '../ui/PressableCard';
import TierBadge from '../ui/TierBadge';
import Typography from '../ui/Typography';

/** Describes the slowest game, where a change of tier is felt most. */
function describeSlowestGame(framerates, games) {
  const knownFramerates = framerates.filter(({ fps }) => fps !== null);
  const slowest = findMinBy(knownFramerates, ({ fps, fpsDifference }) =>
    fpsDifference ? fps : Number.MAX_SAFE_INTEGER,
  );
  if (!slowest) return null;
  const change =
    slowest.fpsDifference === null ? '' : ` (${formatFpsDifference(slowest.fpsDifference)})`;
  return `${findGameName(games, slowest.gameId)}\n${formatFps(slowest.fps)}${change}`;
}

/** @param {{neighbour: import('../../recommender/getNeighbouringTiers').NeighbouringTier}} props */
export default function NeighbouringTierCard({ neighbour, games, onPress }) {
  const { tier, recommendation, difference } = neighbour;
  const headline = difference
    ? capitalise(formatPriceDifference(difference.priceDifferencePence))
    : 'Doesn’t fit';
  const detail = difference
    ? (describeSlowestGame(difference.framerates, games) ?? recommendation.parts.gpu.specs.gpuModel)
    : 'Needs another case';

  return (
    <PressableCard
      aria-label={`${TIER_APPEARANCE[tier].name}, ${headline}, ${detail}`}
      accessibilityHint="Compares all five tiers"
      onPress={onPress}
      style={styles.card}
    >
      <TierBadge tier={tier} />
      <Typography variant="figure" tone={difference ? 'text' : 'tertiary'}>
        {headline}
      </Typography>
      <Typography tone="secondary">{detail}</Typography>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 4, padding: 12 },
});
