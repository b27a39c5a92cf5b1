/** @import { BuildParts, Prediction } from './types.js' */

const SETTING_KEYS = ['preset', 'upscaling', 'rayTracing'];

/**
 * @typedef {{parts: BuildParts, totalPence: number, predictions: Prediction[]}} PricedBuild
 *
 * @typedef {object} BuildDifference Each difference is the other build's value minus the base's.
 * @property {number} priceDifferencePence
 * @property {{gameId: string, fps: number | null, fpsDifference: number | null}[]} framerates
 *   `fps` is the other build's. `fpsDifference` is `null` when the figures are not comparable.
 * @property {string[]} slowerAtHigherPriceGameIds Games in which the dearer of the two is slower.
 * @property {boolean} isVendorDifferent Whether the graphics cards come from different vendors.
 */

function isExactFigure(prediction) {
  return Boolean(prediction?.conditions) && prediction.estimationMethod !== 'lower_bound';
}

function getFpsDifference(base, other) {
  const isComparable =
    isExactFigure(base) &&
    isExactFigure(other) &&
    SETTING_KEYS.every((key) => base.conditions[key] === other.conditions[key]);
  return isComparable ? other.fps - base.fps : null;
}

/** The model's prefix, RTX or RX, identifies the vendor. */
function getVendorPrefix(gpu) {
  return gpu.specs.gpuModel.split(' ')[0];
}

/**
 * Compares two builds for the same games and resolution.
 *
 * @param {PricedBuild} base
 * @param {PricedBuild} other
 * @returns {BuildDifference}
 */
export function compareBuilds(base, other) {
  const priceDifferencePence = other.totalPence - base.totalPence;
  const framerates = other.predictions.map((prediction) => ({
    gameId: prediction.gameId,
    fps: prediction.fps,
    fpsDifference: getFpsDifference(
      base.predictions.find(({ gameId }) => gameId === prediction.gameId),
      prediction,
    ),
  }));
  const gpus = [base.parts.gpu, other.parts.gpu];
  return {
    priceDifferencePence,
    framerates,
    slowerAtHigherPriceGameIds: framerates
      .filter(({ fpsDifference }) => (fpsDifference ?? 0) * priceDifferencePence < 0)
      .map(({ gameId }) => gameId),
    isVendorDifferent: gpus.every(Boolean) && getVendorPrefix(gpus[0]) !== getVendorPrefix(gpus[1]),
  };
}
