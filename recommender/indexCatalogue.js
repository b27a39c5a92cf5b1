/** @import { Benchmark, BenchmarkConditions, Candidates, Catalogue } from './types.js' */
/** @import { Game, Part, Resolution, Tier, TierRule } from './types.js' */
import { groupBy, memoizeBy } from './collections.js';
import { CANDIDATE_CATEGORIES } from './constants.js';
import { compareByPrice } from './prices.js';

/**
 * @typedef {object} CatalogueIndex
 * @property {string} version
 * @property {Game[]} games In catalogue order.
 * @property {Map<string, Game>} gamesById
 * @property {Map<string, Part>} partsById
 * @property {Part[]} curatedCases In catalogue order.
 * @property {Record<Tier, TierRule>} tierRules
 * @property {Record<Tier, Candidates>} candidatesByTier
 * @property {(gameId: string) => Map<string, Benchmark>} getGameBenchmarks By `getBenchmarkKey`.
 * @property {Map<string, BenchmarkConditions>} conditionsById
 */

/**
 * @param {string | null} gpuId `null` for integrated graphics.
 * @param {string} cpuId
 * @param {Resolution} resolution
 */
export function getBenchmarkKey(gpuId, cpuId, resolution) {
  return `${gpuId ?? ''}|${cpuId}|${resolution}`;
}

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Only groups the rows by game; a game's rows get their keys when a build first includes it. */
function indexBenchmarks(benchmarks) {
  const rowsByGameId = groupBy(benchmarks, (row) => row.gameId);
  const createEntry = (row) => [getBenchmarkKey(row.gpuId, row.cpuId, row.resolution), row];
  return memoizeBy(
    (gameId) => gameId,
    (gameId) => new Map(rowsByGameId.get(gameId)?.map(createEntry)),
  );
}

function sortCandidates(tierRule, partsById) {
  return Object.fromEntries(
    CANDIDATE_CATEGORIES.map((category) => [
      category,
      (tierRule.candidates[category] ?? [])
        .map((partId) => partsById.get(partId))
        .filter(Boolean)
        .sort(compareByPrice),
    ]),
  );
}

/**
 * Builds the look-up maps that the recommender reads. Call it once per catalogue version.
 *
 * @param {Catalogue} catalogue
 * @returns {CatalogueIndex}
 */
export function indexCatalogue(catalogue) {
  const partsById = indexById(catalogue.parts);
  return {
    version: catalogue.version,
    games: catalogue.games,
    gamesById: indexById(catalogue.games),
    partsById,
    curatedCases: catalogue.parts.filter((part) => part.category === 'case' && part.specs.curated),
    tierRules: Object.fromEntries(catalogue.tierRules.map((rule) => [rule.tier, rule])),
    candidatesByTier: Object.fromEntries(
      catalogue.tierRules.map((rule) => [rule.tier, sortCandidates(rule, partsById)]),
    ),
    getGameBenchmarks: indexBenchmarks(catalogue.benchmarks),
    conditionsById: indexById(catalogue.benchmarkConditions),
  };
}
