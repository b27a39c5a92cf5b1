import { isWithinBudget } from '../recommender/prices';
import { formatPounds } from './formatMoney';

/** Returns "£640 over budget", or null within the budget or without one. */
export function describeOverBudget(totalPence, budgetPence) {
  if (budgetPence === null || isWithinBudget(totalPence, budgetPence)) return null;
  // A few pence over a budget that has pence would otherwise read "£0 over budget".
  return `${formatPounds(Math.max(totalPence - budgetPence, 100))} over budget`;
}
