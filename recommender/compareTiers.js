/** @import { BuildInput, Tier } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
/** @import { Recommendation } from './recommendBuild.js' */
import { applyInputChange } from './applyInputChange.js';
import { TIERS } from './constants.js';
import { recommendBuild } from './recommendBuild.js';
import { resolveTier } from './resolveTier.js';

/**
 * @typedef {object} TierOption
 * @property {Tier} tier
 * @property {boolean} isCurrent
 * @property {Recommendation} recommendation
 */

/**
 * Returns `input` for `tier`. Only the current tier keeps integrated graphics, because changing
 * tier turns it off.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @param {Tier} tier
 */
export function getTierInput(catalogueIndex, input, tier) {
  if (tier === resolveTier(catalogueIndex, input)) return input;
  return applyInputChange(catalogueIndex, input, { tierChoice: tier });
}

/**
 * Recommends a build in each of the five tiers for the same games, resolution, storage and case.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {TierOption[]} In the order of `TIERS`.
 */
export function compareTiers(catalogueIndex, input) {
  const currentTier = resolveTier(catalogueIndex, input);
  return TIERS.map((tier) => ({
    tier,
    isCurrent: tier === currentTier,
    recommendation: recommendBuild(catalogueIndex, getTierInput(catalogueIndex, input, tier)),
  }));
}
