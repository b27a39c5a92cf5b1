import { compareBuilds } from '../../recommender/compareBuilds';
import { compareTiers } from '../../recommender/compareTiers';
import { getCaseOptions } from '../../recommender/getCaseOptions';
import { getNeighbouringTiers } from '../../recommender/getNeighbouringTiers';
import {
  createCatalogueIndex,
  createConditions,
  createInput,
  createParts,
  createPrediction,
  createTieredCatalogueIndex,
} from '../support/catalogueFactories';

const catalogueIndex = createTieredCatalogueIndex({
  game: { '1080p': [100, 130, 160, 190, 220], igpu: 70 },
});

describe('compareTiers', () => {
  test('prices all five tiers and marks the current one', () => {
    const rows = compareTiers(catalogueIndex, createInput({ streaming: true })).map((option) => [
      option.tier,
      option.isCurrent,
      option.recommendation.totalPence,
    ]);
    expect(rows).toEqual([
      ['scout', false, 120_000],
      ['raider', true, 170_000],
      ['vanguard', false, 220_000],
      ['overlord', false, 270_000],
      ['ascended', false, 320_000],
    ]);
  });

  test('keeps integrated graphics for Scout while it is on', () => {
    const [scout] = compareTiers(catalogueIndex, createInput({ igpuMode: true }));
    expect(scout.recommendation.parts.gpu).toBeNull();
  });

  test('does not apply an ignored integrated-graphics flag to Scout', () => {
    const input = createInput({ igpuMode: true, tierChoice: 'raider' });
    expect(compareTiers(catalogueIndex, input)[0].recommendation.partIds.gpu).toBe('scout-gpu');
  });
});

describe('getNeighbouringTiers', () => {
  test('gives the price and framerate differences below and above', () => {
    const input = createInput({ tierChoice: 'raider' });
    expect(getNeighbouringTiers(catalogueIndex, input)).toMatchObject({
      below: {
        tier: 'scout',
        difference: { priceDifferencePence: -50_000, framerates: [{ fpsDifference: -30 }] },
      },
      above: {
        tier: 'vanguard',
        difference: { priceDifferencePence: 50_000, framerates: [{ fpsDifference: 30 }] },
      },
    });
  });

  test('has no tier below Scout', () => {
    expect(getNeighbouringTiers(catalogueIndex, createInput()).below).toBeNull();
  });

  test('has no difference for a tier that does not fit the case', () => {
    const input = createInput({ tierChoice: 'raider', caseId: 'compact' });
    expect(getNeighbouringTiers(catalogueIndex, input).above).toMatchObject({
      recommendation: { status: 'no_fit' },
      difference: null,
    });
  });
});

describe('compareBuilds', () => {
  function createBuild(totalPence, gpuModel, predictionOverrides) {
    const parts = createParts({ gpu: { gpuModel } });
    return { totalPence, parts, predictions: [createPrediction(predictionOverrides)] };
  }
  const base = createBuild(100_000, 'RX 9070', { fps: 100 });

  test.each([
    ['another preset', { conditions: createConditions({ preset: 'Low' }) }],
    ['other upscaling', { conditions: createConditions({ upscaling: 'quality' }) }],
    ['other ray tracing', { conditions: createConditions({ rayTracing: 'on' }) }],
    ['a lower bound', { estimationMethod: 'lower_bound' }],
    ['no data', { fps: null, estimationMethod: null, conditions: null }],
  ])('gives no framerate difference against %s', (_, overrides) => {
    const other = createBuild(150_000, 'RX 9070 XT', { fps: 80, ...overrides });
    expect(compareBuilds(base, other)).toMatchObject({
      framerates: [{ fpsDifference: null }],
      slowerAtHigherPriceGameIds: [],
    });
  });

  test.each([
    ['RTX 5080', true],
    ['RX 9070 XT', false],
  ])('flags a dearer, slower %s with isVendorDifferent %s', (gpuModel, isVendorDifferent) => {
    expect(compareBuilds(base, createBuild(150_000, gpuModel, { fps: 95 }))).toMatchObject({
      slowerAtHigherPriceGameIds: ['game'],
      isVendorDifferent,
    });
  });

  test('flags the base when a cheaper build is faster', () => {
    const other = createBuild(90_000, 'RTX 5070', { fps: 105 });
    expect(compareBuilds(base, other).slowerAtHigherPriceGameIds).toEqual(['game']);
  });
});

describe('getCaseOptions', () => {
  test('offers the highest tier that fits a case which the current tier does not', () => {
    expect(getCaseOptions(catalogueIndex, createInput({ resolution: '4K' }))).toMatchObject([
      { casePart: { id: 'case' }, recommendation: { status: 'ok' }, alternative: null },
      {
        casePart: { id: 'compact' },
        recommendation: { status: 'no_fit' },
        alternative: { tier: 'raider', totalPence: 170_000 },
      },
    ]);
  });

  test('offers no alternative when no tier fits', () => {
    const options = getCaseOptions(
      createCatalogueIndex({ case: [{ maxGpuMm: 1 }] }),
      createInput(),
    );
    expect(options).toMatchObject([{ recommendation: { status: 'no_fit' }, alternative: null }]);
  });
});
