import { explainPart } from '../../recommender/explainPart';
import { createCatalogueIndex, createInput } from '../support/catalogueFactories';

const catalogueIndex = createCatalogueIndex({
  psu: [
    { id: 'too-small', watts: 450, pricePence: 4000 },
    { id: 'too-long', lengthMm: 220, pricePence: 5000 },
    { id: 'selected', pricePence: 6000 },
    { id: 'dearer-sfx', formFactor: 'sfx', pricePence: 7000 },
    { id: 'dearer', pricePence: 8500 },
  ],
});

function explainById(partId, inputOverrides) {
  const part = catalogueIndex.partsById.get(partId);
  return explainPart(catalogueIndex, createInput(inputOverrides), part);
}

test('gives the rule that each cheaper candidate failed', () => {
  expect(explainById('selected')).toMatchObject({
    code: 'cheapest_compatible',
    candidateCount: 5,
    cheaperCandidates: [
      { part: { id: 'too-small' }, reasons: [{ code: 'psu_watts', required: 510 }] },
      { part: { id: 'too-long' }, reasons: [{ code: 'psu_length', available: 200 }] },
    ],
  });
});

test('names the next dearer candidate that is compatible', () => {
  expect(explainById('selected').nextByPrice).toMatchObject({
    part: { id: 'dearer' },
    priceDifferencePence: 2500,
  });
});

test('has no alternatives for the only candidate', () => {
  expect(explainById('gpu')).toMatchObject({ cheaperCandidates: [], nextByPrice: null });
});

test.each([
  ['designated_apu', 'apu', { igpuMode: true }],
  ['chosen_case', 'case', {}],
  ['cheapest_case', 'case', { caseId: null }],
])('gives the code %s for %s with %j', (expected, partId, inputOverrides) => {
  expect(explainById(partId, inputOverrides).code).toBe(expected);
});

test('returns null for a part that is no longer the selected one', () => {
  expect(explainById('dearer')).toBeNull();
});
