/** @import { BuildInput, BuildParts, FailureReason, Part, Prediction, Tier } from './types.js' */
/** @import { CompatibilityChecks } from './checkCompatibility.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { checkCompatibility } from './checkCompatibility.js';
import { PART_CATEGORIES } from './constants.js';
import { getCandidates } from './getCandidates.js';
import { getFailureReasons } from './getFailureReasons.js';
import { predictFramerates } from './predictFramerates.js';
import { compareByPrice, getTotalPence } from './prices.js';
import { resolveTier } from './resolveTier.js';
import { selectInternalParts, selectParts } from './selectParts.js';

/**
 * @typedef {object} GpuSwap
 * @property {Part} preferredGpu The card that selection takes without the limits of a case.
 * @property {FailureReason[]} reasons Why no build with that card fits this case.
 * @property {number} priceDifferencePence The selected card's price minus the preferred card's.
 *
 * @typedef {object} FittingRecommendation
 * @property {'ok'} status
 * @property {Tier} tier
 * @property {Record<string, string | null>} partIds
 * @property {BuildParts} parts
 * @property {number} totalPence
 * @property {Prediction[]} predictions
 * @property {CompatibilityChecks} compatibilityChecks
 * @property {GpuSwap | null} gpuSwap
 *
 * @typedef {{status: 'no_fit', tier: Tier, failureReasons: FailureReason[]}} FailedRecommendation
 * @typedef {FittingRecommendation | FailedRecommendation} Recommendation
 */

function selectInCheapestCase(candidates, curatedCases) {
  const failure = { failureReasons: [{ code: 'no_case_fits' }] };
  if (!selectInternalParts(candidates)) return failure;

  const minInternalPence = Object.values(candidates).reduce(
    (total, [cheapestPart]) => total + (cheapestPart?.pricePence ?? 0),
    0,
  );
  let best = { parts: null, totalPence: Infinity };
  for (const casePart of [...curatedCases].sort(compareByPrice)) {
    // This case and the dearer ones cannot win, even with the cheapest part of each category.
    if (casePart.pricePence + minInternalPence >= best.totalPence) break;
    const parts = selectParts(candidates, casePart);
    const totalPence = parts ? getTotalPence(parts) : Infinity;
    if (totalPence < best.totalPence) best = { parts, totalPence };
  }
  return best.parts ? { parts: best.parts } : failure;
}

function selectInCase(candidates, casePart) {
  if (!casePart?.specs.curated) return { failureReasons: [{ code: 'case_unavailable' }] };
  const parts = selectParts(candidates, casePart);
  return parts ? { parts } : { failureReasons: getFailureReasons(candidates, casePart) };
}

function getGpuSwap(candidates, parts) {
  const preferredGpu = selectInternalParts(candidates).gpu;
  if (preferredGpu === parts.gpu) return null;
  return {
    preferredGpu,
    reasons: getFailureReasons({ ...candidates, gpu: [preferredGpu] }, parts.case),
    priceDifferencePence: parts.gpu.pricePence - preferredGpu.pricePence,
  };
}

/**
 * Recommends one checked, priced build, or says why none exists.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {Recommendation}
 */
export function recommendBuild(catalogueIndex, input) {
  const tier = resolveTier(catalogueIndex, input);
  const candidates = getCandidates(catalogueIndex, input);
  const { parts, failureReasons } =
    input.caseId === null
      ? selectInCheapestCase(candidates, catalogueIndex.curatedCases)
      : selectInCase(candidates, catalogueIndex.partsById.get(input.caseId));
  if (!parts) return { status: 'no_fit', tier, failureReasons };

  return {
    status: 'ok',
    tier,
    partIds: Object.fromEntries(
      PART_CATEGORIES.map((category) => [category, parts[category]?.id ?? null]),
    ),
    parts,
    totalPence: getTotalPence(parts),
    predictions: predictFramerates(catalogueIndex, input, parts),
    compatibilityChecks: checkCompatibility(parts),
    gpuSwap: getGpuSwap(candidates, parts),
  };
}
