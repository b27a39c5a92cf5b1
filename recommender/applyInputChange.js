/** @import { BuildInput } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { resolveTier } from './resolveTier.js';

/**
 * Merges `inputChange` into `input`. Integrated graphics turns off when the resolution, the tier
 * choice or the resolved tier changes, unless `inputChange` itself turns it on.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @param {Partial<BuildInput>} inputChange
 * @returns {BuildInput}
 */
export function applyInputChange(catalogueIndex, input, inputChange) {
  const nextInput = { ...input, ...inputChange };
  const hasSameTarget =
    nextInput.resolution === input.resolution &&
    nextInput.tierChoice === input.tierChoice &&
    resolveTier(catalogueIndex, nextInput) === resolveTier(catalogueIndex, input);
  return hasSameTarget ? nextInput : { ...nextInput, igpuMode: inputChange.igpuMode ?? false };
}
