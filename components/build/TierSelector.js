import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { getTierInput } from '../../recommender/compareTiers';
import { TIERS } from '../../recommender/constants';
import { estimateBuild } from '../../recommender/estimateBuild';
import { isWithinBudget } from '../../recommender/prices';
import { resolveTier } from '../../recommender/resolveTier';
import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import PressableCard from '../ui/PressableCard';
import RadioMark from '../ui/RadioMark';
import TierRow from './TierRow';

function TierSelector({ catalogueIndex, input, tierChoice, budgetPence, onChange }) {
  const isAuto = tierChoice === 'auto';
  const autoTier = resolveTier(catalogueIndex, { ...input, tierChoice: 'auto' });
  const target = input.streaming ? `${input.resolution} with streaming` : input.resolution;
  const autoReason = `${target} calls for ${TIER_APPEARANCE[autoTier].name}`;

  function renderTier(tier) {
    const tierInput = getTierInput(catalogueIndex, input, tier);
    const totalPence = estimateBuild(catalogueIndex, tierInput)?.totalPence;
    return (
      <TierRow
        key={tier}
        tierRule={catalogueIndex.tierRules[tier]}
        totalPence={totalPence}
        isWithinBudget={isWithinBudget(totalPence, budgetPence)}
        isSelected={tierChoice === tier}
        onSelect={onChange}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Tier" style={layoutStyles.stack}>
      <PressableCard
        aria-label={`Auto, ${autoReason}`}
        isSelected={isAuto}
        onPress={() => onChange({ tierChoice: 'auto' })}
        style={styles.autoCard}
      >
        <ListRow
          icon="auto-fix"
          iconColor={palette.selection}
          isIconSolid
          title="Auto"
          detail={autoReason}
        >
          <RadioMark isSelected={isAuto} />
        </ListRow>
      </PressableCard>
      <Card>{TIERS.map(renderTier)}</Card>
    </View>
  );
}

export default memo(TierSelector);

const styles = StyleSheet.create({
  autoCard: { padding: 0 },
});
