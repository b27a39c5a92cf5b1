import { TIERS } from '../../recommender/constants.js';
import { indexCatalogue } from '../../recommender/indexCatalogue.js';

const DEFAULT_PRICE_PENCE = 10_000;

// One default part of each category makes a valid build.
const DEFAULT_SPECS = {
  cpu: { socket: 'AM5', tdpW: 65, coreCount: 6, hasIgpu: true, benchmarkCpuModel: null },
  gpu: {
    gpuModel: 'RTX 5070',
    vramGb: 12,
    lengthMm: 300,
    slotWidth: 2,
    boardPowerW: 200,
    pcie8pinCount: 1,
    pcie16pinCount: 0,
  },
  motherboard: {
    socket: 'AM5',
    chipset: 'B850',
    formFactor: 'atx',
    memoryType: 'DDR5',
    hasWifi: true,
  },
  ram: { memoryType: 'DDR5', capacityGb: 32, moduleCount: 2, speedMts: 6000 },
  psu: {
    watts: 850,
    formFactor: 'atx',
    efficiency: null,
    lengthMm: 140,
    pcie8pinCount: 4,
    pcie16pinCount: 1,
  },
  case: {
    curated: true,
    maxGpuMm: 355,
    maxGpuSlots: 4,
    maxCoolerMm: 170,
    maxPsuMm: 200,
    formFactors: ['atx', 'matx', 'itx'],
    psuFormFactors: ['atx'],
    heightMm: 470,
    widthMm: 215,
    depthMm: 450,
    color: 'black',
    sidePanel: 'glass',
    frontStyle: 'mesh',
    fanCount: 2,
    imageUrl: null,
  },
  cooler: { heightMm: 155, sockets: ['AM5'] },
  storage: { capacityTb: 2, interface: 'NVMe' },
};

const TARGET_RESOLUTIONS = {
  scout: '1080p',
  raider: '1080p',
  vanguard: '1440p',
  overlord: '4K',
  ascended: '4K',
};

/** Every key other than `id`, `pricePence` and `priceCheckedOn` overrides a specification. */
export function createPart(category, overrides = {}) {
  const {
    id = category,
    pricePence = DEFAULT_PRICE_PENCE,
    priceCheckedOn = '2026-10-01',
    ...specs
  } = overrides;
  return {
    id,
    category,
    name: id,
    pricePence,
    affiliateUrl: `https://shop.example/${id}`,
    priceCheckedOn,
    retailerName: 'Example Shop',
    specs: { ...DEFAULT_SPECS[category], ...specs },
  };
}

/** Returns one part per category; `overrides` maps a category to its overrides, or to `null`. */
export function createParts(overrides = {}) {
  return Object.fromEntries(
    Object.keys(DEFAULT_SPECS).map((category) => [
      category,
      overrides[category] === null ? null : createPart(category, overrides[category]),
    ]),
  );
}

export function createGame(overrides = {}) {
  const id = overrides.id ?? 'game';
  return {
    id,
    name: id,
    isCustom: false,
    hasBenchmarks: true,
    genre: 'Shooter',
    aliases: [],
    frameCapFps: null,
    icon: 'target',
    color: '#3B6FF0',
    ...overrides,
  };
}

export function createConditions(overrides = {}) {
  return {
    id: 'ultra',
    preset: 'Ultra',
    upscaling: 'off',
    rayTracing: 'off',
    testCpu: null,
    publisher: 'Example Reviews',
    url: 'https://reviews.example/gpu',
    publishedOn: '2026',
    ...overrides,
  };
}

export function createBenchmark(overrides = {}) {
  return {
    gameId: 'game',
    gpuId: 'gpu',
    cpuId: 'cpu',
    resolution: '1080p',
    avgFps: 100,
    estimationMethod: 'measured',
    conditionsId: 'ultra',
    ...overrides,
  };
}

export function createPrediction(overrides = {}) {
  return {
    gameId: 'game',
    fps: 100,
    estimationMethod: 'measured',
    conditions: createConditions(),
    frameCapFps: null,
    ...overrides,
  };
}

/**
 * Creates a catalogue from a list of part overrides per category, such as `{gpu: [{lengthMm: 348}]}`.
 * A category that is left out gets one default part. Every part is a candidate of every tier, except
 * where `candidatesByTier` names the ids. Scout's APU is the part `apu`.
 */
export function createCatalogue({
  games = [createGame()],
  benchmarks = [],
  candidatesByTier = {},
  ...partOverrides
} = {}) {
  const partsByCategory = Object.keys(DEFAULT_SPECS).map((category) => [
    category,
    (partOverrides[category] ?? [{}]).map((overrides) => createPart(category, overrides)),
  ]);
  const candidates = Object.fromEntries(
    partsByCategory
      .filter(([category]) => category !== 'case')
      .map(([category, parts]) => [category, parts.map((part) => part.id)]),
  );
  return {
    version: '2026-10-01-test',
    publishedAt: '2026-10-01T12:00:00.000Z',
    parts: [...partsByCategory.flatMap(([, parts]) => parts), createPart('cpu', { id: 'apu' })],
    tierRules: TIERS.map((tier, index) => ({
      tier,
      minPricePence: (index + 1) * 100_000,
      targetResolution: TARGET_RESOLUTIONS[tier],
      description: tier,
      apuId: tier === 'scout' ? 'apu' : null,
      candidates: { ...candidates, ...candidatesByTier[tier] },
    })),
    games,
    benchmarks,
    benchmarkConditions: [createConditions()],
  };
}

export function createCatalogueIndex(overrides) {
  return indexCatalogue(createCatalogue(overrides));
}

/**
 * Creates an index whose tiers differ only in the graphics card, and total £1,200, £1,700, £2,200,
 * £2,700 and £3,200. `framerates` is `{gameId: {resolution: [fps per tier], igpu: fps}}`. The case
 * `compact` fits only Scout and Raider.
 */
export function createTieredCatalogueIndex(framerates, frameCaps = {}) {
  const createRows = (gameId, resolution, fps) =>
    resolution === 'igpu'
      ? [{ gameId, gpuId: null, cpuId: 'apu', avgFps: fps, estimationMethod: 'lower_bound' }]
      : fps.map((avgFps, index) => ({ gameId, gpuId: `${TIERS[index]}-gpu`, resolution, avgFps }));
  return createCatalogueIndex({
    gpu: TIERS.map((tier, index) => ({
      id: `${tier}-gpu`,
      pricePence: (index + 1) * 50_000,
      lengthMm: 250 + index * 20,
    })),
    case: [{}, { id: 'compact', maxGpuMm: 270 }],
    candidatesByTier: Object.fromEntries(TIERS.map((tier) => [tier, { gpu: [`${tier}-gpu`] }])),
    games: Object.keys(framerates).map((id) =>
      createGame({ id, frameCapFps: frameCaps[id] ?? null }),
    ),
    benchmarks: Object.entries(framerates)
      .flatMap(([gameId, rows]) =>
        Object.entries(rows).flatMap((row) => createRows(gameId, ...row)),
      )
      .map(createBenchmark),
  });
}

export function createInput(overrides = {}) {
  return {
    gameIds: ['game'],
    resolution: '1080p',
    streaming: false,
    storageTb: 2,
    caseId: 'case',
    tierChoice: 'auto',
    igpuMode: false,
    ...overrides,
  };
}
