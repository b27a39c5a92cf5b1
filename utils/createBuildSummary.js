import { checkCompatibility } from '../recommender/checkCompatibility';

/**
 * Describes a build to the assistant. A saved build's name, owner and ids are left out.
 *
 * @param {import('../recommender/createBuildContent').BuildContent} build
 * @returns {import('../services/api/schema').components['schemas']['BuildSummary']}
 */
export function createBuildSummary({ tier, input, parts, games, totalPence, predictions }) {
  return { tier, input, parts, games, totalPence, predictions, checks: checkCompatibility(parts) };
}
