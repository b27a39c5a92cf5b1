/** @import { BuildInput } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
/** @import { FittingRecommendation } from './recommendBuild.js' */
import { recommendBuild } from './recommendBuild.js';

/**
 * Returns the build behind a running total: in the chosen case if it fits, and otherwise in the
 * case that gives the cheapest build.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {FittingRecommendation | null} `null` when no case fits.
 */
export function estimateBuild(catalogueIndex, input) {
  const recommendation = recommendBuild(catalogueIndex, input);
  if (recommendation.status === 'ok') return recommendation;
  return input.caseId === null ? null : estimateBuild(catalogueIndex, { ...input, caseId: null });
}
