import { applyInputChange } from '../../recommender/applyInputChange';
import { indexCatalogue } from '../../recommender/indexCatalogue';
import { isIgpuAvailable } from '../../recommender/isIgpuAvailable';
import { resolveTier } from '../../recommender/resolveTier';
import { createCatalogue, createCatalogueIndex, createInput } from '../support/catalogueFactories';

const catalogueIndex = createCatalogueIndex();

describe('resolveTier', () => {
  test.each([
    ['1080p', false, 'scout'],
    ['1080p', true, 'raider'],
    ['1440p', false, 'vanguard'],
    ['1440p', true, 'overlord'],
    ['4K', false, 'overlord'],
    ['4K', true, 'ascended'],
  ])('resolves Auto at %s with streaming %s to %s', (resolution, streaming, expected) => {
    expect(resolveTier(catalogueIndex, createInput({ resolution, streaming }))).toBe(expected);
  });

  test('never raises a chosen tier', () => {
    const input = createInput({ tierChoice: 'scout', resolution: '4K', streaming: true });
    expect(resolveTier(catalogueIndex, input)).toBe('scout');
  });

  test('stops at Ascended when streaming would go past it', () => {
    const catalogue = createCatalogue();
    catalogue.tierRules.find((rule) => rule.tier === 'overlord').targetResolution = '1440p';
    const input = createInput({ resolution: '4K', streaming: true });
    expect(resolveTier(indexCatalogue(catalogue), input)).toBe('ascended');
  });
});

describe('isIgpuAvailable', () => {
  test.each([
    [{}, true],
    [{ tierChoice: 'scout', streaming: true }, true],
    [{ streaming: true }, false],
    [{ tierChoice: 'raider' }, false],
    [{ tierChoice: 'scout', resolution: '1440p' }, false],
  ])('for %j is %s', (overrides, expected) => {
    expect(isIgpuAvailable(catalogueIndex, createInput(overrides))).toBe(expected);
  });

  test('is false when Scout has no APU', () => {
    const catalogue = createCatalogue();
    catalogue.tierRules[0].apuId = null;
    expect(isIgpuAvailable(indexCatalogue(catalogue), createInput())).toBe(false);
  });
});

describe('applyInputChange', () => {
  const input = createInput({ igpuMode: true });

  test.each([{ resolution: '1440p' }, { tierChoice: 'scout' }, { streaming: true }])(
    'turns integrated graphics off after %j',
    (change) => {
      const expected = { ...input, ...change, igpuMode: false };
      expect(applyInputChange(catalogueIndex, input, change)).toEqual(expected);
    },
  );

  test('keeps integrated graphics when the storage size changes', () => {
    expect(applyInputChange(catalogueIndex, input, { storageTb: 4 }).igpuMode).toBe(true);
  });
});
