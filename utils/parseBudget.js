export const MIN_BUDGET_PENCE = 100 * 100;
export const MAX_BUDGET_PENCE = 50_000 * 100;

const MAX_TEXT_LENGTH = 32;
const AMOUNT_WITH_UNITS = /^(?:£|gbp)?\s*(\d[\d., ]*?)\s*(k)?\s*(?:£|gbp|pounds?|quid)?$/;
const UK_NUMBER = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/;
// A decimal comma, or full stops between thousands: 1,5 or 1.200,50.
const CONTINENTAL_NUMBER = /^(?:\d+,\d{1,2}|\d{1,3}(?:\.\d{3})+(?:,\d{1,2})?)$/;

/**
 * @typedef {{status: 'ok', budgetPence: number}
 *   | {status: 'empty' | 'invalid' | 'ambiguous' | 'out_of_range', budgetPence: null}} ParsedBudget
 */

function createFailure(status) {
  return { status, budgetPence: null };
}

/**
 * Parses an amount in pounds, such as `1200`, `£1,200` or `1.2k`.
 *
 * @param {string} text
 * @returns {ParsedBudget}
 */
export function parseBudget(text) {
  const trimmed = text.trim();
  if (trimmed === '' || trimmed === '£') return createFailure('empty');
  if (trimmed.length > MAX_TEXT_LENGTH) return createFailure('invalid');

  const [, amount, thousandsSuffix] =
    AMOUNT_WITH_UNITS.exec(trimmed.normalize('NFKC').toLowerCase()) ?? [];
  if (amount === undefined) return createFailure('invalid');

  const [, whole, fraction = ''] = UK_NUMBER.exec(amount) ?? [];
  const maxFractionLength = thousandsSuffix ? 3 : 2;
  if (whole === undefined || fraction.length > maxFractionLength) {
    return createFailure(CONTINENTAL_NUMBER.test(amount) ? 'ambiguous' : 'invalid');
  }

  const pounds = Number(`${whole.replace(/\D/g, '')}.${fraction}`) * (thousandsSuffix ? 1000 : 1);
  const budgetPence = Math.round(pounds * 100);
  if (budgetPence < MIN_BUDGET_PENCE || budgetPence > MAX_BUDGET_PENCE) {
    return createFailure('out_of_range');
  }
  return { status: 'ok', budgetPence };
}
