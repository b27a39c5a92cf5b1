import * as v from 'valibot';

import {
  CANDIDATE_CATEGORIES,
  RESOLUTIONS,
  STORAGE_SIZES_TB,
  TIERS,
} from '../../recommender/constants';

const text = v.string();
const identifier = v.pipe(v.string(), v.nonEmpty());
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const measurement = v.pipe(v.number(), v.gtValue(0));
const dateText = v.pipe(
  v.string(),
  v.check((value) => !Number.isNaN(Date.parse(value)), 'Invalid date'),
);
const webUrl = v.pipe(v.string(), v.regex(/^https?:\/\//i));
const resolution = v.picklist(RESOLUTIONS);
const boardFormFactor = v.picklist(['atx', 'matx', 'itx']);
const psuFormFactor = v.picklist(['atx', 'sfx', 'sfx-l']);
const connectorCounts = { pcie8pinCount: v.nullish(count), pcie16pinCount: v.nullish(count) };

const SPECS_BY_CATEGORY = {
  cpu: {
    socket: identifier,
    tdpW: count,
    coreCount: count,
    hasIgpu: v.boolean(),
    benchmarkCpuModel: v.nullish(text),
  },
  gpu: {
    gpuModel: text,
    vramGb: count,
    lengthMm: measurement,
    slotWidth: measurement,
    boardPowerW: count,
    ...connectorCounts,
  },
  motherboard: {
    socket: identifier,
    chipset: text,
    formFactor: boardFormFactor,
    memoryType: identifier,
    hasWifi: v.boolean(),
  },
  ram: { memoryType: identifier, capacityGb: count, moduleCount: count, speedMts: count },
  psu: {
    watts: count,
    formFactor: psuFormFactor,
    efficiency: v.nullish(text),
    lengthMm: v.nullish(measurement),
    ...connectorCounts,
  },
  case: {
    curated: v.boolean(),
    maxGpuMm: measurement,
    maxGpuSlots: v.nullish(measurement),
    maxCoolerMm: measurement,
    maxPsuMm: v.nullish(measurement),
    formFactors: v.array(boardFormFactor),
    psuFormFactors: v.array(psuFormFactor),
    heightMm: measurement,
    widthMm: measurement,
    depthMm: measurement,
    color: v.picklist(['black', 'white']),
    sidePanel: v.picklist(['glass', 'mesh', 'solid']),
    frontStyle: v.picklist(['mesh', 'glass', 'wood', 'solid']),
    fanCount: count,
    imageUrl: v.nullish(webUrl),
  },
  cooler: { heightMm: measurement, sockets: v.array(identifier) },
  storage: { capacityTb: v.picklist(STORAGE_SIZES_TB), interface: text },
};

const partSchema = v.variant(
  'category',
  Object.entries(SPECS_BY_CATEGORY).map(([category, specs]) =>
    v.object({
      category: v.literal(category),
      id: identifier,
      name: text,
      pricePence: count,
      affiliateUrl: webUrl,
      priceCheckedOn: dateText,
      retailerName: text,
      specs: v.object(specs),
    }),
  ),
);

const tierRuleSchema = v.object({
  tier: v.picklist(TIERS),
  minPricePence: count,
  targetResolution: resolution,
  description: text,
  apuId: v.nullable(identifier),
  candidates: v.object(
    v.entriesFromList(CANDIDATE_CATEGORIES, v.pipe(v.array(identifier), v.nonEmpty())),
  ),
});

const gameSchema = v.object({
  id: identifier,
  name: text,
  isCustom: v.optional(v.boolean()),
  hasBenchmarks: v.boolean(),
  genre: text,
  aliases: v.array(text),
  frameCapFps: v.nullable(count),
  icon: text,
  color: text,
});

const conditionsSchema = v.object({
  id: identifier,
  preset: text,
  upscaling: v.nullable(text),
  rayTracing: v.nullable(text),
  testCpu: v.nullable(text),
  publisher: text,
  url: webUrl,
  publishedOn: v.nullable(text),
});

// The ids are plain strings here because hasValidBenchmarkReferences checks them.
const benchmarkSchema = v.object({
  gameId: text,
  gpuId: v.nullable(text),
  cpuId: text,
  resolution,
  avgFps: count,
  estimationMethod: v.picklist(['measured', 'scaled', 'cpu_limited', 'lower_bound']),
  conditionsId: text,
});

const collectIds = (records) => new Set(records.map(({ id }) => id));
const mapPartCategories = (parts) => new Map(parts.map(({ id, category }) => [id, category]));

function hasUniqueIds({ parts, games, benchmarkConditions }) {
  return [parts, games, benchmarkConditions].every(
    (records) => collectIds(records).size === records.length,
  );
}

function hasOneRulePerTier({ tierRules }) {
  return TIERS.every((tier) => tierRules.filter((rule) => rule.tier === tier).length === 1);
}

function hasCuratedCase({ parts }) {
  return parts.some((part) => part.category === 'case' && part.specs.curated);
}

function hasValidTierReferences({ parts, tierRules }) {
  const categoryById = mapPartCategories(parts);
  return tierRules.every(
    ({ apuId, candidates }) =>
      (apuId === null || categoryById.get(apuId) === 'cpu') &&
      CANDIDATE_CATEGORIES.every((category) =>
        candidates[category].every((partId) => categoryById.get(partId) === category),
      ),
  );
}

function hasValidBenchmarkReferences({ parts, games, benchmarks, benchmarkConditions }) {
  const categoryById = mapPartCategories(parts);
  const gameIds = collectIds(games);
  const conditionsIds = collectIds(benchmarkConditions);
  return benchmarks.every(
    ({ gameId, gpuId, cpuId, conditionsId }) =>
      gameIds.has(gameId) &&
      conditionsIds.has(conditionsId) &&
      categoryById.get(cpuId) === 'cpu' &&
      (gpuId === null || categoryById.get(gpuId) === 'gpu'),
  );
}

/** A complete catalogue whose references all resolve. Unknown fields are allowed. */
export const catalogueSchema = v.pipe(
  v.object({
    version: identifier,
    publishedAt: dateText,
    parts: v.array(partSchema),
    tierRules: v.array(tierRuleSchema),
    games: v.pipe(v.array(gameSchema), v.nonEmpty()),
    benchmarks: v.array(benchmarkSchema),
    benchmarkConditions: v.array(conditionsSchema),
  }),
  v.check(hasUniqueIds, 'parts, games or benchmarkConditions contains a duplicate id'),
  v.check(hasOneRulePerTier, 'tierRules must contain exactly one rule per tier'),
  v.check(hasCuratedCase, 'parts contains no curated case'),
  v.check(hasValidTierReferences, 'tierRules references a missing part or the wrong category'),
  v.check(hasValidBenchmarkReferences, 'benchmarks references a missing record'),
);
