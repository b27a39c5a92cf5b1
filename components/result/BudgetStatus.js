import { palette } from '../../styles/theme';
import { describeOverBudget } from '../../utils/describeBudget';
import BudgetBadge from '../build/BudgetBadge';
import Badge from '../ui/Badge';

/** Marks a total as within or over the budget, if there is one. */
export default function BudgetStatus({ totalPence, budgetPence }) {
  if (budgetPence === null) return null;
  const overBudgetText = describeOverBudget(totalPence, budgetPence);
  if (overBudgetText) return <Badge label={overBudgetText} icon="alert" color={palette.warning} />;
  return <BudgetBadge />;
}
