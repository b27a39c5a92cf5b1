import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useDraftActions, useDraftSelector } from '../../hooks/useDraft';
import { meetsResolution, resolveTier } from '../../recommender/resolveTier';
import { selectBudgetPence, selectInput } from '../../store/draftSelectors';
import ScrollContent from '../layout/ScrollContent';
import Notice from '../ui/Notice';
import Typography from '../ui/Typography';
import BudgetField from './BudgetField';
import ResolutionControl from './ResolutionControl';
import TargetSwitches from './TargetSwitches';
import TierSelector from './TierSelector';

export default function TargetsForm() {
  const { catalogueIndex } = useCatalogue();
  const input = useDraftSelector(selectInput);
  // The pressed control paints first; the prices and rows that follow from it paint next.
  const pricedInput = useDeferredValue(input);
  const budgetPence = useDeferredValue(useSelector(selectBudgetPence));
  const { changeInput } = useDraftActions();
  const tier = resolveTier(catalogueIndex, pricedInput);

  return (
    <ScrollContent>
      <Typography variant="overline" tone="tertiary" headingLevel={2}>
        Screen resolution
      </Typography>
      <ResolutionControl value={input.resolution} onChange={changeInput} />
      <TargetSwitches
        catalogueIndex={catalogueIndex}
        input={pricedInput}
        isStreaming={input.streaming}
        isIgpuOn={input.igpuMode}
        onChange={changeInput}
      />
      <Typography variant="overline" tone="tertiary" headingLevel={2}>
        Budget and tier
      </Typography>
      <BudgetField />
      <TierSelector
        catalogueIndex={catalogueIndex}
        input={pricedInput}
        tierChoice={input.tierChoice}
        budgetPence={budgetPence}
        onChange={changeInput}
      />
      {!meetsResolution(catalogueIndex, tier, pricedInput.resolution) && (
        <Notice
          tone="warning"
          message={`${TIER_APPEARANCE[tier].name} is built for ${catalogueIndex.tierRules[tier].targetResolution}, so demanding games will run slower at ${pricedInput.resolution}. We’ll show you the framerates before you buy.`}
        />
      )}
      <Typography variant="caption" tone="tertiary">
        The bold price is today’s estimate for your choices. “From” is the tier’s starting price,
        which today’s part prices can exceed.
      </Typography>
    </ScrollContent>
  );
}
