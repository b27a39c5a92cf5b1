/** @import { BuildInput, FailureReason, Part } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { getCandidates } from './getCandidates.js';
import { getFailureReasons } from './getFailureReasons.js';
import { recommendBuild } from './recommendBuild.js';

const SELECTION_ORDER = ['gpu', 'cpu', 'motherboard', 'cooler', 'ram', 'storage', 'psu'];

/**
 * @typedef {object} PartExplanation
 * @property {'cheapest_compatible' | 'designated_apu' | 'chosen_case' | 'cheapest_case'} code
 * @property {number} candidateCount Including the part; for storage, those of the requested size.
 * @property {{part: Part, reasons: FailureReason[]}[]} cheaperCandidates Cheapest first.
 * @property {{part: Part, priceDifferencePence: number} | null} nextByPrice The next candidate with
 *   which a complete build exists.
 */

function explainCase(catalogueIndex, input) {
  return {
    code: input.caseId === null ? 'cheapest_case' : 'chosen_case',
    candidateCount: catalogueIndex.curatedCases.length,
    cheaperCandidates: [],
    nextByPrice: null,
  };
}

/**
 * Returns the facts behind the choice of one part.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @param {Part} part
 * @returns {PartExplanation | null} `null` when the current catalogue no longer selects `part`, as
 *   can happen with a saved build.
 */
export function explainPart(catalogueIndex, input, part) {
  const { category } = part;
  const { parts } = recommendBuild(catalogueIndex, input);
  const selected = parts?.[category];
  if (selected?.id !== part.id) return null;
  if (category === 'case') return explainCase(catalogueIndex, input);

  // Each candidate is judged as selection judged it: with the earlier categories already decided.
  const candidates = getCandidates(catalogueIndex, input);
  const decidedCategories = SELECTION_ORDER.slice(0, SELECTION_ORDER.indexOf(category));
  const decided = Object.fromEntries(decidedCategories.map((key) => [key, [parts[key]]]));
  const getReasons = (candidate) =>
    getFailureReasons({ ...candidates, ...decided, [category]: [candidate] }, parts.case);

  const alternatives = candidates[category];
  const nextPart = alternatives.find(
    (other) => other.pricePence > selected.pricePence && getReasons(other).length === 0,
  );
  return {
    code: category === 'cpu' && parts.gpu === null ? 'designated_apu' : 'cheapest_compatible',
    candidateCount: alternatives.length,
    cheaperCandidates: alternatives
      .filter((other) => other.pricePence < selected.pricePence)
      .map((other) => ({ part: other, reasons: getReasons(other) })),
    nextByPrice: nextPart
      ? { part: nextPart, priceDifferencePence: nextPart.pricePence - selected.pricePence }
      : null,
  };
}
