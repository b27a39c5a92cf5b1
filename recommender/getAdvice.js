/** @import { BuildInput } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { findMinBy } from './collections.js';
import { compareTiers } from './compareTiers.js';
import { RESOLUTIONS } from './constants.js';
import { isWithinBudget } from './prices.js';
import { recommendBuild } from './recommendBuild.js';

export const SMOOTH_FPS = 60;
export const HIGH_REFRESH_FPS = 120;

/**
 * | code             | Meaning                                                 | inputChange            |
 * | ---------------- | ------------------------------------------------------- | ---------------------- |
 * | igpu_no_data     | The game has no figure for integrated graphics          | igpuMode, or `null`    |
 * | igpu_may_be_slow | The game's lower bound is under 60 fps                  | igpuMode, or `null`    |
 * | cheaper_tier     | A cheaper tier runs every game at 120 fps or at its cap | tierChoice             |
 * | over_budget      | The dearest tier within the budget                      | tierChoice             |
 * | igpu_in_budget   | Only integrated graphics is within the budget           | tierChoice, igpuMode   |
 * | cheapest_tier    | Nothing is within the budget; the cheapest tier         | tierChoice             |
 * | faster_tier      | The cheapest tier that reaches 60 fps                   | tierChoice             |
 * | lower_resolution | The same PC reaches 60 fps at a lower resolution        | resolution, tierChoice |
 * | lower_settings   | Nothing within the budget reaches 60 fps                | `null`                 |
 *
 * @typedef {object} Advice
 * @property {string} code
 * @property {string | null} gameId The game concerned. For advice about price it is
 *   the slowest game of the suggested build, and `null` when no game has data.
 * @property {AdviceNumbers} numbers
 * @property {Partial<BuildInput> | null} inputChange The action; pass it to `applyInputChange`.
 *
 * @typedef {object} AdviceNumbers The `new` values and the difference are `null` without an action.
 * @property {number | null} fps The game's framerate now.
 * @property {number | null} newFps The game's framerate after `inputChange`.
 * @property {number | null} newTotalPence
 * @property {number | null} priceDifferencePence `newTotalPence` minus the current total.
 */

/** A game that runs at its own cap cannot run faster, so it meets every target. */
function meetsTarget(prediction, targetFps) {
  return prediction.fps >= targetFps || prediction.frameCapFps !== null;
}

function getKnownPredictions(build) {
  return build.predictions.filter((prediction) => prediction.fps !== null);
}

/** An uncapped game takes precedence, because only its framerate depends on the parts. */
function findSlowestGameId(build) {
  const getSortFps = ({ fps, frameCapFps }) => (frameCapFps === null ? fps : Infinity);
  return findMinBy(getKnownPredictions(build), getSortFps)?.gameId ?? null;
}

function getFps(build, gameId) {
  return build.predictions.find((prediction) => prediction.gameId === gameId)?.fps ?? null;
}

/** Whether `build` has a figure that meets `targetFps` for each game that has one in `current`. */
function reachesTarget(build, current, targetFps) {
  return current.predictions.every(
    ({ fps }, index) => fps === null || meetsTarget(build.predictions[index], targetFps),
  );
}

function createAdvice(code, gameId, current, option) {
  return {
    code,
    gameId,
    numbers: {
      fps: getFps(current, gameId),
      newFps: option ? getFps(option.build, gameId) : null,
      newTotalPence: option ? option.build.totalPence : null,
      priceDifferencePence: option ? option.build.totalPence - current.totalPence : null,
    },
    inputChange: option ? option.inputChange : null,
  };
}

function createOption(catalogueIndex, input, inputChange) {
  const build = recommendBuild(catalogueIndex, { ...input, ...inputChange });
  return build.status === 'ok' ? { build, inputChange } : null;
}

/** Returns the other tiers that fit the case, cheapest first. */
function getTierOptions(catalogueIndex, input) {
  return compareTiers(catalogueIndex, input)
    .filter(({ isCurrent, recommendation }) => !isCurrent && recommendation.status === 'ok')
    .map(({ tier, recommendation }) => ({
      build: recommendation,
      inputChange: { tierChoice: tier },
    }))
    .sort((first, second) => first.build.totalPence - second.build.totalPence);
}

/** Returns the highest lower resolution at which the same parts reach 60 fps. */
function findResolutionOption(catalogueIndex, input, current) {
  return (
    RESOLUTIONS.slice(0, RESOLUTIONS.indexOf(input.resolution))
      .reverse()
      // The tier is fixed, because Auto would lower it with the resolution.
      .map((resolution) =>
        createOption(catalogueIndex, input, { resolution, tierChoice: current.tier }),
      )
      .find((option) => reachesTarget(option.build, current, SMOOTH_FPS))
  );
}

function getIgpuAdvice(catalogueIndex, input, current) {
  const option = createOption(catalogueIndex, input, { igpuMode: false });
  const unknown = current.predictions.find((prediction) => prediction.fps === null);
  if (unknown) return createAdvice('igpu_no_data', unknown.gameId, current, option);
  if (reachesTarget(current, current, SMOOTH_FPS)) return null;
  return createAdvice('igpu_may_be_slow', findSlowestGameId(current), current, option);
}

function getSavingAdvice(current, tierOptions) {
  if (current.predictions.length === 0) return null;
  if (current.predictions.some((prediction) => prediction.fps === null)) return null;
  const option = tierOptions.find(
    ({ build }) =>
      build.totalPence < current.totalPence && reachesTarget(build, current, HIGH_REFRESH_FPS),
  );
  if (!option) return null;
  return createAdvice('cheaper_tier', findSlowestGameId(option.build), current, option);
}

function getBudgetAdvice(current, affordableOptions) {
  const option = affordableOptions[affordableOptions.length - 1];
  return (
    getSavingAdvice(current, affordableOptions) ??
    createAdvice('over_budget', findSlowestGameId(option.build), current, option)
  );
}

/** Returns the way closest to a budget that no tier meets, or null if the build already is. */
function getUnmetBudgetAdvice(catalogueIndex, input, current, cheapestOption, budgetPence) {
  const igpuOption = createOption(catalogueIndex, input, { tierChoice: 'scout', igpuMode: true });
  if (igpuOption && isWithinBudget(igpuOption.build.totalPence, budgetPence)) {
    return createAdvice('igpu_in_budget', findSlowestGameId(igpuOption.build), current, igpuOption);
  }
  if (!cheapestOption || cheapestOption.build.totalPence >= current.totalPence) return null;
  const gameId = findSlowestGameId(cheapestOption.build);
  return createAdvice('cheapest_tier', gameId, current, cheapestOption);
}

/**
 * Returns the one most useful piece of advice for the recommended build.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @param {number | null} budgetPence
 * @returns {Advice | null}
 */
export function getAdvice(catalogueIndex, input, budgetPence) {
  const current = recommendBuild(catalogueIndex, input);
  if (current.status !== 'ok') return null;
  if (current.parts.gpu === null) return getIgpuAdvice(catalogueIndex, input, current);

  const isAffordable = (build) => isWithinBudget(build.totalPence, budgetPence ?? Infinity);
  const tierOptions = getTierOptions(catalogueIndex, input);
  const affordableOptions = tierOptions.filter(({ build }) => isAffordable(build));
  if (!isAffordable(current)) {
    const advice =
      affordableOptions.length > 0
        ? getBudgetAdvice(current, affordableOptions)
        : getUnmetBudgetAdvice(catalogueIndex, input, current, tierOptions[0], budgetPence);
    if (advice) return advice;
  }
  if (reachesTarget(current, current, SMOOTH_FPS)) return getSavingAdvice(current, tierOptions);

  const gameId = findSlowestGameId(current);
  const tierOption = affordableOptions.find(({ build }) =>
    reachesTarget(build, current, SMOOTH_FPS),
  );
  const resolutionOption = findResolutionOption(catalogueIndex, input, current);
  // Without a budget that allows more, a remedy that costs nothing comes before a dearer PC.
  const isTierPreferred =
    tierOption &&
    (!resolutionOption ||
      budgetPence !== null ||
      tierOption.build.totalPence <= current.totalPence);
  if (isTierPreferred) return createAdvice('faster_tier', gameId, current, tierOption);
  if (resolutionOption) return createAdvice('lower_resolution', gameId, current, resolutionOption);
  return createAdvice('lower_settings', gameId, current, null);
}
