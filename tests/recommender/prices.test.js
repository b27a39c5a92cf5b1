import { getCurrentCost, getOldestPriceDate } from '../../recommender/prices';
import { createCatalogueIndex, createParts } from '../support/catalogueFactories';

test('prices saved parts in the current catalogue', () => {
  const catalogueIndex = createCatalogueIndex({ gpu: [{ pricePence: 7500 }] });
  expect(getCurrentCost(catalogueIndex, createParts())).toMatchObject({
    totalPence: 77_500,
    differencePence: -2500,
    unlistedCategories: [],
  });
});

test('counts a part that is no longer listed at its saved price', () => {
  const savedParts = createParts({ ram: { id: 'removed', pricePence: 5000 } });
  expect(getCurrentCost(createCatalogueIndex(), savedParts)).toMatchObject({
    totalPence: 75_000,
    differencePence: 0,
    unlistedCategories: ['ram'],
  });
});

test('does not report integrated graphics as a part that is no longer listed', () => {
  const { unlistedCategories } = getCurrentCost(createCatalogueIndex(), createParts({ gpu: null }));
  expect(unlistedCategories).toEqual([]);
});

test('finds the oldest price date', () => {
  const parts = createParts({ gpu: null, psu: { priceCheckedOn: '2026-08-15' } });
  expect(getOldestPriceDate(parts)).toBe('2026-08-15');
});
