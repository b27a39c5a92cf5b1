import { recommendBuild } from '../../recommender/recommendBuild';
import {
  createBenchmark,
  createCatalogueIndex,
  createGame,
  createInput,
} from '../support/catalogueFactories';

function getRecommendation(catalogueOverrides, inputOverrides) {
  return recommendBuild(createCatalogueIndex(catalogueOverrides), createInput(inputOverrides));
}

describe('selection', () => {
  test('sums the eight prices', () => {
    expect(getRecommendation({ gpu: [{ pricePence: 49_999 }] }).totalPence).toBe(119_999);
  });

  test('breaks a price tie by id', () => {
    expect(getRecommendation({ ram: [{ id: 'b' }, { id: 'a' }] }).partIds.ram).toBe('a');
  });

  test('selects a drive of the requested size', () => {
    const storage = [{ id: '2tb' }, { id: '4tb', capacityTb: 4, pricePence: 30_000 }];
    expect(getRecommendation({ storage }, { storageTb: 4 }).partIds.storage).toBe('4tb');
  });

  test('fits a 348 mm card in a case that takes 348 mm', () => {
    const { status } = getRecommendation({ gpu: [{ lengthMm: 348 }], case: [{ maxGpuMm: 348 }] });
    expect(status).toBe('ok');
  });

  test('selects the 850 W PSU when the requirement is 802.5 W', () => {
    const { partIds } = getRecommendation({
      cpu: [{ tdpW: 120 }],
      gpu: [{ boardPowerW: 340 }],
      psu: [750, 800, 850].map((watts) => ({ id: `${watts}w`, watts, pricePence: watts })),
    });
    expect(partIds.psu).toBe('850w');
  });

  test('selects the SFX PSU for a case that takes only SFX', () => {
    const { partIds } = getRecommendation({
      psu: [{ pricePence: 1 }, { id: 'sfx', formFactor: 'sfx' }],
      case: [{ psuFormFactors: ['sfx'] }],
    });
    expect(partIds.psu).toBe('sfx');
  });

  test('selects the dearer PSU when the cheapest has too few 8-pin cables', () => {
    const { partIds } = getRecommendation({
      gpu: [{ pcie8pinCount: 3 }],
      psu: [
        { pcie8pinCount: 2, pricePence: 1 },
        { id: 'four', pcie8pinCount: 4 },
      ],
    });
    expect(partIds.psu).toBe('four');
  });

  test('selects DDR5 for a DDR5 board when DDR4 is cheaper', () => {
    const ram = [{ memoryType: 'DDR4', pricePence: 1 }, { id: 'ddr5' }];
    expect(getRecommendation({ ram }).partIds.ram).toBe('ddr5');
  });

  test('selects the next CPU when the cheapest has no board that fits the case', () => {
    const { partIds } = getRecommendation({
      cpu: [{ id: 'am4-cpu', socket: 'AM4', pricePence: 1 }, { id: 'am5-cpu' }],
      motherboard: [{ socket: 'AM4' }, { id: 'am5-itx', formFactor: 'itx' }],
      cooler: [{ sockets: ['AM4', 'AM5'] }],
      case: [{ formFactors: ['itx'] }],
    });
    expect(partIds).toMatchObject({ cpu: 'am5-cpu', motherboard: 'am5-itx' });
  });

  test('uses the curated case that gives the cheapest build when none is chosen', () => {
    const { partIds } = getRecommendation(
      {
        psu: [{}, { id: 'sfx', formFactor: 'sfx', pricePence: 20_000 }],
        case: [
          { id: 'uncurated', curated: false, pricePence: 1 },
          { id: 'needs-sfx', psuFormFactors: ['sfx'], pricePence: 5000 },
          { id: 'tower', pricePence: 6000 },
        ],
      },
      { caseId: null },
    );
    expect(partIds.case).toBe('tower');
  });
});

describe('GPU swap', () => {
  const catalogueOverrides = {
    gpu: [
      { id: 'thick', slotWidth: 3.5, pricePence: 50_000 },
      { id: 'slim', pricePence: 54_000 },
    ],
    case: [{ maxGpuSlots: 3 }, { id: 'tower' }],
    benchmarks: [
      createBenchmark({ gpuId: 'thick', avgFps: 100 }),
      createBenchmark({ gpuId: 'slim', avgFps: 110 }),
    ],
  };

  test('names the preferred card, the reason and the price difference', () => {
    expect(getRecommendation(catalogueOverrides).gpuSwap).toMatchObject({
      preferredGpu: { id: 'thick' },
      reasons: [{ code: 'gpu_slots', required: 3.5, available: 3 }],
      priceDifferencePence: 4000,
    });
  });

  test('gives the link and framerate of the substituted card', () => {
    expect(getRecommendation(catalogueOverrides)).toMatchObject({
      parts: { gpu: { affiliateUrl: 'https://shop.example/slim' } },
      predictions: [{ fps: 110 }],
    });
  });

  test('is null when the preferred card fits', () => {
    expect(getRecommendation(catalogueOverrides, { caseId: 'tower' }).gpuSwap).toBeNull();
  });

  test('is null when the cheaper card is ruled out in every case', () => {
    const gpu = [{ id: 'unpowered', boardPowerW: 900, pricePence: 1 }, {}];
    expect(getRecommendation({ gpu }).gpuSwap).toBeNull();
  });
});

describe('failure reasons', () => {
  test('names both lengths when the shortest card is 1 mm too long', () => {
    const recommendation = getRecommendation({
      gpu: [{ id: 'longer', lengthMm: 360, pricePence: 1 }, { lengthMm: 348 }],
      case: [{ maxGpuMm: 347 }],
    });
    expect(recommendation).toEqual({
      status: 'no_fit',
      tier: 'scout',
      failureReasons: [{ code: 'gpu_length', required: 348, available: 347, partId: 'gpu' }],
    });
  });

  test('lists every limit in the order GPU, cooler, motherboard, PSU', () => {
    const { failureReasons } = getRecommendation({
      case: [
        {
          maxGpuMm: 200,
          maxGpuSlots: 1,
          maxCoolerMm: 50,
          formFactors: ['itx'],
          psuFormFactors: ['sfx'],
        },
      ],
    });
    expect(failureReasons.map(({ code }) => code)).toEqual([
      'gpu_length',
      'gpu_slots',
      'cooler_height',
      'motherboard_form_factor',
      'psu_form_factor',
    ]);
  });

  test('names the slots when the only short card is too thick', () => {
    const gpu = [
      { id: 'long', lengthMm: 400 },
      { id: 'thick', slotWidth: 5 },
    ];
    expect(getRecommendation({ gpu }).failureReasons).toEqual([
      { code: 'gpu_slots', required: 5, available: 4, partId: 'thick' },
    ]);
  });

  test('names the wattage when the only PSU that fits the case is too small', () => {
    const { failureReasons } = getRecommendation({
      psu: [{}, { id: 'sfx', formFactor: 'sfx', watts: 450 }],
      case: [{ psuFormFactors: ['sfx'] }],
    });
    expect(failureReasons).toEqual([
      { code: 'psu_watts', required: 510, available: 450, partId: 'sfx' },
    ]);
  });

  test.each([
    ['no_candidate', {}, { storageTb: 8 }],
    ['case_unavailable', {}, { caseId: 'removed' }],
    ['case_unavailable', { case: [{ curated: false }] }, {}],
    ['no_case_fits', { case: [{ maxGpuMm: 100 }] }, { caseId: null }],
  ])('is %s for catalogue %j and input %j', (code, catalogueOverrides, inputOverrides) => {
    const { failureReasons } = getRecommendation(catalogueOverrides, inputOverrides);
    expect(failureReasons).toMatchObject([{ code }]);
  });
});

describe('integrated graphics', () => {
  test('uses the APU and no graphics card', () => {
    expect(getRecommendation({}, { igpuMode: true }).partIds).toMatchObject({
      cpu: 'apu',
      gpu: null,
    });
  });

  test('is ignored outside Scout at 1080p', () => {
    const { partIds } = getRecommendation({}, { igpuMode: true, tierChoice: 'raider' });
    expect(partIds).toMatchObject({ cpu: 'cpu', gpu: 'gpu' });
  });

  test('has no framerate for a game measured only with a graphics card', () => {
    const { predictions } = getRecommendation(
      { benchmarks: [createBenchmark()] },
      { igpuMode: true },
    );
    expect(predictions[0].fps).toBeNull();
  });
});

describe('framerates', () => {
  test('rounds 145 fps with streaming up to 131', () => {
    const benchmarks = [createBenchmark({ avgFps: 145 })];
    expect(getRecommendation({ benchmarks }, { streaming: true }).predictions[0].fps).toBe(131);
  });

  test.each([false, true])('limits 180 fps to a cap of 60 with streaming %s', (streaming) => {
    const { predictions } = getRecommendation(
      { games: [createGame({ frameCapFps: 60 })], benchmarks: [createBenchmark({ avgFps: 180 })] },
      { streaming },
    );
    expect(predictions).toMatchObject([{ fps: 60, frameCapFps: 60 }]);
  });

  test('omits a cap that the game does not reach', () => {
    const { predictions } = getRecommendation({
      games: [createGame({ frameCapFps: 300 })],
      benchmarks: [createBenchmark()],
    });
    expect(predictions).toMatchObject([{ fps: 100, frameCapFps: null }]);
  });

  test('carries the method and the settings of the benchmark', () => {
    const benchmarks = [createBenchmark({ estimationMethod: 'scaled' })];
    expect(getRecommendation({ benchmarks }).predictions).toMatchObject([
      { estimationMethod: 'scaled', conditions: { preset: 'Ultra' } },
    ]);
  });

  test('has no data for a custom game', () => {
    expect(getRecommendation({}, { gameIds: ['custom-1'] }).predictions).toEqual([
      {
        gameId: 'custom-1',
        fps: null,
        estimationMethod: null,
        conditions: null,
        frameCapFps: null,
      },
    ]);
  });
});
