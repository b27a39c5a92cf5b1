import { parseBudget } from '../../utils/parseBudget';

test.each([
  ['1200', 120_000],
  ['£1,200', 120_000],
  ['1.2k', 120_000],
  [' £ 1.25 K ', 125_000],
  ['1.005k', 100_500],
  ['1 200', 120_000],
  ['1\u00a0200', 120_000],
  ['1200.', 120_000],
  ['£1,199.99', 119_999],
  ['1200 pounds', 120_000],
  ['GBP 1200', 120_000],
  ['100', 10_000],
  ['50k', 5_000_000],
])('parses %j as %i pence', (text, budgetPence) => {
  expect(parseBudget(text)).toEqual({ status: 'ok', budgetPence });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['£', 'empty'],
  ['lots', 'invalid'],
  ['$1200', 'invalid'],
  ['-1200', 'invalid'],
  ['1e3', 'invalid'],
  ['1000-1500', 'invalid'],
  ['1,20,0', 'invalid'],
  ['1200.505', 'invalid'],
  ['9'.repeat(40), 'invalid'],
  ['1.200', 'ambiguous'],
  ['1,2k', 'ambiguous'],
  ['1200,50', 'ambiguous'],
  ['1.200,50', 'ambiguous'],
  ['0', 'out_of_range'],
  ['99.99', 'out_of_range'],
  ['1200k', 'out_of_range'],
])('reports %j as %s', (text, status) => {
  expect(parseBudget(text)).toEqual({ status, budgetPence: null });
});
