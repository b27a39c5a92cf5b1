/** @import { BuildInput } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { resolveTier } from './resolveTier.js';

/**
 * Whether `input` may use integrated graphics: Scout at 1080p, with the designated APU listed.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 */
export function isIgpuAvailable(catalogueIndex, input) {
  return (
    input.resolution === '1080p' &&
    resolveTier(catalogueIndex, input) === 'scout' &&
    catalogueIndex.partsById.has(catalogueIndex.tierRules.scout.apuId)
  );
}
