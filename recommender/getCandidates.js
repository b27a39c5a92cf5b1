/** @import { BuildInput, Candidates } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { isIgpuAvailable } from './isIgpuAvailable.js';
import { resolveTier } from './resolveTier.js';

/**
 * Returns the tier's candidates for the requested storage size and graphics mode.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {Candidates}
 */
export function getCandidates(catalogueIndex, input) {
  const tier = resolveTier(catalogueIndex, input);
  const candidates = catalogueIndex.candidatesByTier[tier];
  const storage = candidates.storage.filter((drive) => drive.specs.capacityTb === input.storageTb);
  if (input.igpuMode && isIgpuAvailable(catalogueIndex, input)) {
    const apu = catalogueIndex.partsById.get(catalogueIndex.tierRules[tier].apuId);
    return { ...candidates, storage, cpu: [apu], gpu: [null] };
  }
  return { ...candidates, storage };
}
