import * as v from 'valibot';

import { catalogueSchema } from '../../services/api/catalogueSchema';
import catalogueFixture from '../fixtures/catalogue.json';

function isValidAfter(changeCatalogue) {
  const catalogue = JSON.parse(JSON.stringify(catalogueFixture));
  changeCatalogue(catalogue);
  return v.is(catalogueSchema, catalogue);
}

test('accepts unknown fields', () => {
  const addFields = (catalogue) => {
    catalogue.banner = 'New';
    catalogue.parts[0].specs.hasRgb = true;
  };

  expect(isValidAfter(addFields)).toBe(true);
});

test.each([
  ['a missing table', (catalogue) => delete catalogue.benchmarks],
  ['a price as text', ({ parts }) => (parts[0].pricePence = '199')],
  ['a part without specs', ({ parts }) => (parts[0].specs = {})],
  ['a link that is not HTTP', ({ parts }) => (parts[0].affiliateUrl = 'javascript:void 0')],
  ['a duplicate part id', ({ parts }) => parts.push(parts[0])],
  ['a missing tier', ({ tierRules }) => tierRules.pop()],
  ['a tier without candidates', ({ tierRules }) => (tierRules[0].candidates.gpu = [])],
  ['an unknown candidate', ({ tierRules }) => tierRules[0].candidates.gpu.push('unknown')],
  [
    'a candidate of another category',
    ({ tierRules: [{ candidates }] }) => candidates.gpu.push(candidates.cpu[0]),
  ],
  ['an unknown APU', ({ tierRules }) => (tierRules[0].apuId = 'unknown')],
  ['no curated case', ({ parts }) => parts.forEach(({ specs }) => (specs.curated = false))],
  ...['gameId', 'gpuId', 'cpuId', 'conditionsId'].map((field) => [
    `an unknown benchmark ${field}`,
    ({ benchmarks }) => (benchmarks[0][field] = 'unknown'),
  ]),
])('rejects %s', (_description, changeCatalogue) => {
  expect(isValidAfter(changeCatalogue)).toBe(false);
});
