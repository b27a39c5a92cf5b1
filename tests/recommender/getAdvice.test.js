import { getAdvice } from '../../recommender/getAdvice';
import { createInput, createTieredCatalogueIndex } from '../support/catalogueFactories';

// The tiers cost £1,200, £1,700, £2,200, £2,700 and £3,200.
const catalogueIndex = createTieredCatalogueIndex(
  {
    light: { '1080p': [200, 250, 300, 350, 400], '1440p': [119, 120, 200, 250, 300], igpu: 90 },
    medium: { '1080p': [60, 70, 80, 90, 100], '1440p': [50, 60, 70, 80, 90], igpu: 59 },
    heavy: {
      '1080p': [50, 58, 70, 90, 110],
      '1440p': [35, 45, 55, 70, 90],
      '4K': [20, 25, 30, 45, 60],
    },
    extreme: { '1080p': [20, 25, 30, 35, 40] },
    vendorBiased: { '1080p': [65, 58, 70, 80, 90] },
    cappedAt60: { '1440p': [55, 70, 90, 110, 130] },
    cappedAt30: { '1080p': [50, 60, 70, 80, 90] },
  },
  { cappedAt60: 60, cappedAt30: 30 },
);

function getAdviceForGames(gameIds, inputOverrides = {}, budgetPence = null) {
  return getAdvice(catalogueIndex, createInput({ gameIds, ...inputOverrides }), budgetPence);
}

test('has no advice when the build does not fit its case', () => {
  expect(getAdviceForGames(['heavy'], { resolution: '4K', caseId: 'compact' })).toBeNull();
});

describe('a game under 60 fps', () => {
  test('does not include one at exactly 60 fps', () => {
    expect(getAdviceForGames(['medium'])).toBeNull();
  });

  test('does not include one at its own lower cap', () => {
    expect(getAdviceForGames(['cappedAt30'])).toBeNull();
  });

  test('does not include one without data', () => {
    expect(getAdviceForGames(['custom-1'])).toBeNull();
  });

  test('gets the cheapest tier that reaches 60 fps', () => {
    expect(getAdviceForGames(['light', 'heavy'])).toEqual({
      code: 'faster_tier',
      gameId: 'heavy',
      numbers: { fps: 50, newFps: 70, newTotalPence: 220_000, priceDifferencePence: 100_000 },
      inputChange: { tierChoice: 'vanguard' },
    });
  });

  test('gets the highest resolution that reaches 60 fps on the same PC, not on a lower Auto tier', () => {
    expect(getAdviceForGames(['heavy'], { resolution: '4K' })).toEqual({
      code: 'lower_resolution',
      gameId: 'heavy',
      numbers: { fps: 45, newFps: 70, newTotalPence: 270_000, priceDifferencePence: 0 },
      inputChange: { resolution: '1440p', tierChoice: 'overlord' },
    });
  });

  test.each([
    [320_000, 'faster_tier'],
    [319_999, 'lower_resolution'],
  ])('with a budget of %i pence and a remedy at 320000 gets %s', (budgetPence, expected) => {
    expect(getAdviceForGames(['heavy'], { resolution: '4K' }, budgetPence).code).toBe(expected);
  });

  test('gets a cheaper tier where that one is faster', () => {
    expect(getAdviceForGames(['vendorBiased'], { tierChoice: 'raider' })).toMatchObject({
      code: 'faster_tier',
      numbers: { priceDifferencePence: -50_000 },
    });
  });

  test.each([
    ['no tier reaches 60 fps', 'extreme', {}, null],
    ['the faster tiers are over budget', 'heavy', {}, 150_000],
    ['the faster tiers do not fit the case', 'heavy', { caseId: 'compact' }, null],
  ])('gets lower settings when %s', (_, gameId, inputOverrides, budgetPence) => {
    expect(getAdviceForGames([gameId], inputOverrides, budgetPence)).toMatchObject({
      code: 'lower_settings',
      gameId,
      inputChange: null,
    });
  });

  test('is named ahead of a slower game that is at its cap', () => {
    expect(getAdviceForGames(['cappedAt30', 'heavy']).gameId).toBe('heavy');
  });
});

describe('a saving', () => {
  test('names the cheapest tier that runs every game at 120 fps', () => {
    expect(getAdviceForGames(['light'], { resolution: '1440p' })).toEqual({
      code: 'cheaper_tier',
      gameId: 'light',
      numbers: { fps: 200, newFps: 120, newTotalPence: 170_000, priceDifferencePence: -50_000 },
      inputChange: { tierChoice: 'raider' },
    });
  });

  test('accepts a game at its cap', () => {
    const { inputChange } = getAdviceForGames(['cappedAt60'], { resolution: '1440p' });
    expect(inputChange).toEqual({ tierChoice: 'raider' });
  });

  test('is not offered while a game has no data', () => {
    expect(getAdviceForGames(['light', 'custom-1'], { resolution: '1440p' })).toBeNull();
  });

  test('is not offered when streaming takes the cheaper tier under 120 fps', () => {
    const overrides = { resolution: '1440p', tierChoice: 'vanguard', streaming: true };
    expect(getAdviceForGames(['light'], overrides)).toBeNull();
  });
});

describe('a total over budget', () => {
  test('gets the dearest tier within the budget, with its slowest game', () => {
    expect(getAdviceForGames(['heavy'], { resolution: '4K' }, 180_000)).toEqual({
      code: 'over_budget',
      gameId: 'heavy',
      numbers: { fps: 45, newFps: 25, newTotalPence: 170_000, priceDifferencePence: -100_000 },
      inputChange: { tierChoice: 'raider' },
    });
  });

  test('gets a still cheaper tier when that runs every game at 120 fps', () => {
    expect(getAdviceForGames(['light'], { tierChoice: 'overlord' }, 230_000)).toMatchObject({
      code: 'cheaper_tier',
      inputChange: { tierChoice: 'scout' },
    });
  });

  test('gets integrated graphics when only that is within the budget', () => {
    expect(getAdviceForGames(['light'], { tierChoice: 'raider' }, 100_000)).toMatchObject({
      code: 'igpu_in_budget',
      inputChange: { tierChoice: 'scout', igpuMode: true },
    });
  });

  test('gets the cheapest tier when nothing is within the budget', () => {
    expect(getAdviceForGames(['light'], { resolution: '1440p' }, 100_000)).toMatchObject({
      code: 'cheapest_tier',
      inputChange: { tierChoice: 'scout' },
    });
  });

  test('gets no dearer tier when none is within the budget', () => {
    expect(getAdviceForGames(['heavy'], {}, 50_000).code).toBe('lower_settings');
  });
});

describe('integrated graphics', () => {
  test('warns about a game without data and offers the graphics card', () => {
    expect(getAdviceForGames(['light', 'heavy'], { igpuMode: true })).toEqual({
      code: 'igpu_no_data',
      gameId: 'heavy',
      numbers: { fps: null, newFps: 50, newTotalPence: 120_000, priceDifferencePence: 50_000 },
      inputChange: { igpuMode: false },
    });
  });

  test('treats a lower bound under 60 fps as uncertain', () => {
    expect(getAdviceForGames(['medium'], { igpuMode: true }).code).toBe('igpu_may_be_slow');
  });

  test('has no advice when every lower bound reaches 60 fps', () => {
    expect(getAdviceForGames(['light'], { igpuMode: true })).toBeNull();
  });
});
