import { formatPounds } from './formatMoney';

/** False without a budget. */
export function isWithinBudget(totalPence, budgetPence) {
  return budgetPence !== null && totalPence <= budgetPence;
}

/** Returns "£640 over budget", or null within the budget or without one. */
export function describeOverBudget(totalPence, budgetPence) {
  if (budgetPence === null || totalPence <= budgetPence) return null;
  // A few pence over would otherwise read "£0 over budget".
  return `${formatPounds(Math.max(totalPence - budgetPence, 100))} over budget`;
}
