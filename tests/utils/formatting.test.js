import { describeOverBudget } from '../../utils/describeBudget';
import { formatCalendarDate, formatRelativeDay } from '../../utils/formatDate';
import { formatPounds, formatPriceDifference } from '../../utils/formatMoney';
import { BUILD_NAME_LIMITS, validateName } from '../../utils/validateName';

test.each([
  [4499, '£45'],
  [228449, '£2,284'],
  [228450, '£2,285'],
  [123456700, '£1,234,567'],
])('formats %i pence as %s', (pence, expected) => {
  expect(formatPounds(pence)).toBe(expected);
});

test.each([
  [-64000, '£640 less'],
  [3000, '£30 more'],
  [49, 'the same price'],
])('formats a difference of %i pence as %s', (differencePence, expected) => {
  expect(formatPriceDifference(differencePence)).toBe(expected);
});

test.each([
  [220136, null],
  [220150, '£1 over budget'],
])('describes %i pence against a budget of £2,201 as %s', (totalPence, expected) => {
  expect(describeOverBudget(totalPence, 220100)).toBe(expected);
});

test.each([
  ['2026-10-01', '1 Oct 2026'],
  ['2026-10', 'Oct 2026'],
  ['2026', '2026'],
])('formats the calendar date %s as %s', (isoDate, expected) => {
  expect(formatCalendarDate(isoDate)).toBe(expected);
});

test.each([
  ['2027-01-10T00:05', 'today'],
  ['2027-01-09T23:55', 'yesterday'],
  ['2027-01-06T12:00', '6 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('formats %s as "%s" on 10 January 2027', (timestamp, expected) => {
  expect(formatRelativeDay(timestamp, new Date('2027-01-10T09:00'))).toBe(expected);
});

test('counts a name in code points', () => {
  expect(validateName('🎮'.repeat(40), BUILD_NAME_LIMITS).error).toBeNull();
  expect(validateName('🎮'.repeat(41), BUILD_NAME_LIMITS).error).toMatch(/up to 40/);
});

test('replaces control characters and lone surrogates in a name', () => {
  expect(validateName(' Desk\0\n\ud83drig ', BUILD_NAME_LIMITS).name).toBe('Desk rig');
});
