/** @import { BuildInput, Resolution, Tier } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { RESOLUTIONS, TIERS } from './constants.js';

/**
 * Whether the tier's target resolution is at least `resolution`.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {Tier} tier
 * @param {Resolution} resolution
 */
export function meetsResolution(catalogueIndex, tier, resolution) {
  const { targetResolution } = catalogueIndex.tierRules[tier];
  return RESOLUTIONS.indexOf(targetResolution) >= RESOLUTIONS.indexOf(resolution);
}

/**
 * Returns the chosen tier, or for Auto the lowest tier that meets the resolution, plus one for
 * streaming.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @returns {Tier}
 */
export function resolveTier(catalogueIndex, { tierChoice, resolution, streaming }) {
  if (tierChoice !== 'auto') return tierChoice;
  const highestTier = TIERS[TIERS.length - 1];
  const baseTier =
    TIERS.find((tier) => meetsResolution(catalogueIndex, tier, resolution)) ?? highestTier;
  return streaming ? (TIERS[TIERS.indexOf(baseTier) + 1] ?? highestTier) : baseTier;
}
