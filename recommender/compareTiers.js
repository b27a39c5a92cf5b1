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
 * Recommends a build in each of the five tiers for the same games, resolution, storage and case.
 * Only the current tier keeps integrated graphics, because changing tier turns it off.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {TierOption[]} In the order of `TIERS`.
 */
export function compareTiers(catalogueIndex, input) {
  const currentTier = resolveTier(catalogueIndex, input);
  return TIERS.map((tier) => {
    const isCurrent = tier === currentTier;
    const tierInput = isCurrent
      ? input
      : applyInputChange(catalogueIndex, input, { tierChoice: tier });
    return { tier, isCurrent, recommendation: recommendBuild(catalogueIndex, tierInput) };
  });
}
