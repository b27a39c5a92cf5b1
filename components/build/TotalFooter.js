import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { useDraftSelector } from '../../hooks/useDraft';
import { selectBudgetPence, selectEstimate } from '../../store/draftSelectors';
import { describeOverBudget } from '../../utils/describeBudget';
import { formatPounds } from '../../utils/formatMoney';
import StepFooter from './StepFooter';

/** The running total. `caption` replaces the tier's name. */
export default function TotalFooter({ caption, ...buttonProps }) {
  const estimate = useDeferredValue(useDraftSelector(selectEstimate));
  const budgetPence = useDeferredValue(useSelector(selectBudgetPence));

  if (!estimate) {
    return <StepFooter figure="No build" caption="Try another tier or size" {...buttonProps} />;
  }
  const overBudgetText = caption ? null : describeOverBudget(estimate.totalPence, budgetPence);
  return (
    <StepFooter
      figure={formatPounds(estimate.totalPence)}
      caption={caption ?? overBudgetText ?? `${TIER_APPEARANCE[estimate.tier].name}, estimated`}
      captionTone={overBudgetText ? 'warning' : 'secondary'}
      {...buttonProps}
    />
  );
}
