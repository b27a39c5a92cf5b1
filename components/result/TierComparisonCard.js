import { StyleSheet, View } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { compareBuilds } from '../../recommender/compareBuilds';
import { isWithinBudget } from '../../recommender/prices';
import { layoutStyles } from '../../styles/layoutStyles';
import { describeOverBudget } from '../../utils/describeBudget';
import { describeFailureReasons } from '../../utils/describeFit';
import {
  describeSlowerAtHigherPrice,
  findGameName,
  formatFps,
} from '../../utils/describeFramerate';
import { formatPounds, formatPriceDifference } from '../../utils/formatMoney';
import { capitalise } from '../../utils/formatText';
import IconBadge from '../ui/IconBadge';
import PressableCard from '../ui/PressableCard';
import Typography from '../ui/Typography';
import BudgetStatus from './BudgetStatus';
import ComparedFramerate from './ComparedFramerate';

function describeAction(isCurrent, isFitting) {
  if (isCurrent) return 'Your current tier';
  return isFitting ? 'Tap to switch' : 'Tap to switch and pick another case';
}

/** `current` is the current tier's recommendation. */
export default function TierComparisonCard({ option, current, games, budgetPence, onSelect }) {
  const { tier, isCurrent, recommendation } = option;
  const { name, icon, color } = TIER_APPEARANCE[tier];
  const { status, parts, totalPence, predictions = [], failureReasons } = recommendation;
  const isFitting = status === 'ok';
  const isComparable = isFitting && !isCurrent && current.status === 'ok';
  const difference = isComparable ? compareBuilds(current, recommendation) : null;

  const headline = isFitting ? formatPounds(totalPence) : 'Doesn’t fit';
  const priceChange =
    difference && capitalise(formatPriceDifference(difference.priceDifferencePence));
  const summary = isFitting
    ? `${parts.gpu?.specs.gpuModel ?? 'Integrated graphics'} with ${parts.cpu.name}`
    : describeFailureReasons(failureReasons);
  const note = difference && describeSlowerAtHigherPrice(difference, games);
  const label = [
    name,
    headline,
    priceChange,
    isWithinBudget(totalPence, budgetPence) && 'within budget',
    isFitting && describeOverBudget(totalPence, budgetPence),
    summary,
    ...predictions.map(({ gameId, fps }) => `${findGameName(games, gameId)} ${formatFps(fps)}`),
    note,
  ];

  return (
    <PressableCard
      aria-label={label.filter(Boolean).join(', ')}
      isSelected={isCurrent}
      onPress={onSelect}
      style={layoutStyles.stack}
    >
      <View style={[layoutStyles.row, styles.header]}>
        <IconBadge icon={icon} color={color} size={40} />
        <View style={styles.title}>
          <Typography variant="section">{name}</Typography>
          <Typography variant="caption" tone="link">
            {describeAction(isCurrent, isFitting)}
          </Typography>
        </View>
        <View style={styles.price}>
          <Typography variant="figure" tone={isFitting ? 'text' : 'tertiary'}>
            {headline}
          </Typography>
          {priceChange && (
            <Typography variant="caption" tone="secondary">
              {priceChange}
            </Typography>
          )}
        </View>
      </View>
      {isFitting && <BudgetStatus totalPence={totalPence} budgetPence={budgetPence} />}
      <Typography variant="caption" tone={isFitting ? 'secondary' : 'warning'}>
        {summary}
      </Typography>
      {predictions.map((prediction) => (
        <ComparedFramerate
          key={prediction.gameId}
          gameName={findGameName(games, prediction.gameId)}
          prediction={prediction}
        />
      ))}
      {note && (
        <Typography variant="caption" tone="tertiary">
          {note}
        </Typography>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  price: { alignItems: 'flex-end' },
});
