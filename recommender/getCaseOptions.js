/** @import { BuildInput, Part } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
/** @import { FittingRecommendation, Recommendation } from './recommendBuild.js' */
import { compareTiers } from './compareTiers.js';
import { recommendBuild } from './recommendBuild.js';

/**
 * @typedef {object} CaseOption
 * @property {Part} casePart
 * @property {Recommendation} recommendation
 * @property {FittingRecommendation | null} alternative When the case does not fit: the build of the
 *   highest tier that does, if any.
 */

function findHighestFit(catalogueIndex, input) {
  const fitting = compareTiers(catalogueIndex, input)
    .map((option) => option.recommendation)
    .filter((recommendation) => recommendation.status === 'ok');
  return fitting.pop() ?? null;
}

/**
 * Recommends a build in each curated case.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {CaseOption[]} In catalogue order.
 */
export function getCaseOptions(catalogueIndex, input) {
  return catalogueIndex.curatedCases.map((casePart) => {
    const caseInput = { ...input, caseId: casePart.id };
    const recommendation = recommendBuild(catalogueIndex, caseInput);
    const alternative =
      recommendation.status === 'ok' ? null : findHighestFit(catalogueIndex, caseInput);
    return { casePart, recommendation, alternative };
  });
}
