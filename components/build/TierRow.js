import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { palette } from '../../styles/theme';
import { formatPounds } from '../../utils/formatMoney';
import ListRow from '../ui/ListRow';
import RadioMark from '../ui/RadioMark';
import Typography from '../ui/Typography';
import BudgetBadge from './BudgetBadge';

/** `totalPence` is the current estimate, and undefined when the tier has no build. */
function TierRow({ tierRule, totalPence, isWithinBudget, isSelected, onSelect }) {
  const { tier, description, minPricePence } = tierRule;
  const { name, icon, color } = TIER_APPEARANCE[tier];
  const estimate = totalPence === undefined ? 'Unavailable' : formatPounds(totalPence);
  const startingPrice = `from ${formatPounds(minPricePence)}`;
  const budgetNote = isWithinBudget ? ', within budget' : '';

  return (
    <ListRow
      role="radio"
      aria-label={`${name}, ${description}, ${estimate} today, ${startingPrice}${budgetNote}`}
      aria-checked={isSelected}
      icon={icon}
      iconColor={color}
      title={name}
      detail={description}
      badge={isWithinBudget && <BudgetBadge />}
      onPress={() => onSelect({ tierChoice: tier })}
      style={isSelected && styles.selected}
    >
      <View style={styles.prices}>
        <Typography variant="row">{estimate}</Typography>
        <Typography variant="caption" tone="tertiary">
          {startingPrice}
        </Typography>
      </View>
      <RadioMark isSelected={isSelected} />
    </ListRow>
  );
}

export default memo(TierRow);

const styles = StyleSheet.create({
  selected: { backgroundColor: palette.selectedCard },
  prices: { alignItems: 'flex-end' },
});
