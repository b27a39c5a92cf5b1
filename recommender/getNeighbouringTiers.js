/** @import { BuildInput, Tier } from './types.js' */
/** @import { BuildDifference } from './compareBuilds.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
/** @import { Recommendation } from './recommendBuild.js' */
import { compareBuilds } from './compareBuilds.js';
import { compareTiers } from './compareTiers.js';

/**
 * @typedef {object} NeighbouringTier
 * @property {Tier} tier
 * @property {Recommendation} recommendation
 * @property {BuildDifference | null} difference Against the current build; `null` unless both fit.
 */

/**
 * Returns the tiers directly below and above the current one; `null` at either end of the range.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {{below: NeighbouringTier | null, above: NeighbouringTier | null}}
 */
export function getNeighbouringTiers(catalogueIndex, input) {
  const options = compareTiers(catalogueIndex, input);
  const currentIndex = options.findIndex((option) => option.isCurrent);
  const current = options[currentIndex].recommendation;

  function getNeighbour(index) {
    if (!options[index]) return null;
    const { tier, recommendation } = options[index];
    const isComparable = current.status === 'ok' && recommendation.status === 'ok';
    const difference = isComparable ? compareBuilds(current, recommendation) : null;
    return { tier, recommendation, difference };
  }

  return { below: getNeighbour(currentIndex - 1), above: getNeighbour(currentIndex + 1) };
}
