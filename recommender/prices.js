/** @import { BuildParts, Part } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { PART_CATEGORIES } from './constants.js';

/**
 * Sorts by price, then by id, so that the order of the catalogue's arrays never affects a build.
 *
 * @param {Part} first
 * @param {Part} second
 */
export function compareByPrice(first, second) {
  return first.pricePence - second.pricePence || (first.id < second.id ? -1 : 1);
}

/** @param {BuildParts} parts */
export function getTotalPence(parts) {
  return PART_CATEGORIES.reduce((total, category) => total + (parts[category]?.pricePence ?? 0), 0);
}

/**
 * Returns the earliest `priceCheckedOn` of a build, as YYYY-MM-DD.
 *
 * @param {BuildParts} parts
 * @returns {string}
 */
export function getOldestPriceDate(parts) {
  return Object.values(parts)
    .filter(Boolean)
    .map((part) => part.priceCheckedOn)
    .sort()[0];
}

/**
 * @typedef {object} CurrentCost
 * @property {number} totalPence A part that is no longer listed counts at its saved price.
 * @property {number} differencePence `totalPence` minus the saved total.
 * @property {string[]} unlistedCategories
 */

/**
 * Prices the parts of a saved build in the current catalogue.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildParts} savedParts
 * @returns {CurrentCost}
 */
export function getCurrentCost(catalogueIndex, savedParts) {
  const currentParts = {};
  const pricedParts = {};
  for (const category of PART_CATEGORIES) {
    currentParts[category] = catalogueIndex.partsById.get(savedParts[category]?.id) ?? null;
    pricedParts[category] = currentParts[category] ?? savedParts[category];
  }
  const totalPence = getTotalPence(pricedParts);
  return {
    totalPence,
    differencePence: totalPence - getTotalPence(savedParts),
    unlistedCategories: PART_CATEGORIES.filter(
      (category) => savedParts[category] && !currentParts[category],
    ),
  };
}

/**
 * Whether a total is within a budget; false without one. A total that is displayed as the budget,
 * such as £2,201.36 against £2,201, is within it.
 *
 * @param {number} totalPence
 * @param {number | null} budgetPence
 */
export function isWithinBudget(totalPence, budgetPence) {
  const displayedPence = Math.round(totalPence / 100) * 100;
  return budgetPence !== null && Math.min(totalPence, displayedPence) <= budgetPence;
}
