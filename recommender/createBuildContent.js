/** @import { BuildInput, BuildParts, Prediction, Tier } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
/** @import { FittingRecommendation } from './recommendBuild.js' */

/**
 * @typedef {object} BuildGame
 * @property {string} id
 * @property {string} name
 * @property {boolean} isCustom
 * @property {string | null} genre
 * @property {string | null} icon
 * @property {string | null} color
 *
 * @typedef {object} BuildContent
 * @property {BuildInput} input With the case and graphics mode that the build uses.
 * @property {Tier} tier
 * @property {Record<string, string | null>} partIds
 * @property {BuildParts} parts
 * @property {BuildGame[]} games In the order of `input.gameIds`.
 * @property {number} totalPence
 * @property {Prediction[]} predictions
 * @property {string} catalogueVersion
 */

function createBuildGame({ id, name, isCustom = false, genre = null, icon = null, color = null }) {
  return { id, name, isCustom, genre, icon, color };
}

/**
 * Creates the snapshot that Result renders and a saved build stores.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @param {FittingRecommendation} recommendation
 * @param {{id: string, name: string, isCustom: boolean}[]} games Records for the ids that the
 *   catalogue lacks, such as custom games. An id without any record is also used as the name.
 * @returns {BuildContent}
 */
export function createBuildContent(catalogueIndex, input, recommendation, games) {
  const { tier, partIds, parts, totalPence, predictions } = recommendation;
  const findGame = (id) =>
    catalogueIndex.gamesById.get(id) ?? games.find((game) => game.id === id) ?? { id, name: id };
  return {
    input: {
      gameIds: input.gameIds,
      resolution: input.resolution,
      streaming: input.streaming,
      storageTb: input.storageTb,
      caseId: partIds.case,
      tierChoice: input.tierChoice,
      igpuMode: parts.gpu === null,
    },
    tier,
    partIds,
    parts,
    games: input.gameIds.map((id) => createBuildGame(findGame(id))),
    totalPence,
    predictions,
    catalogueVersion: catalogueIndex.version,
  };
}
