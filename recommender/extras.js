/** @import { Part, Prediction, Resolution } from './types.js' */

const MIN_CASE_FAN_COUNT = 2;
// A few frames more than a monitor shows do not justify the next, dearer rate.
const MIN_SHOWN_FRAME_SHARE = 0.9;

// The rates at which monitors of each resolution are commonly sold.
const REFRESH_RATES_HZ = {
  '1080p': [60, 100, 144, 180, 240, 360],
  '1440p': [60, 100, 144, 180, 240, 360],
  '4K': [60, 120, 144, 240],
};

/**
 * @typedef {object} MonitorSuggestion The last three values are `null` when no game has data.
 * @property {Resolution} resolution
 * @property {number | null} refreshRateHz
 * @property {string | null} gameId The median game, which decides the refresh rate.
 * @property {number | null} fps That game's framerate.
 */

/**
 * Suggests the lowest common refresh rate that shows nearly every frame of the median game.
 *
 * @param {Resolution} resolution
 * @param {Prediction[]} predictions
 * @returns {MonitorSuggestion}
 */
export function suggestMonitor(resolution, predictions) {
  const known = predictions.filter((prediction) => prediction.fps !== null);
  const median = known.sort((first, second) => first.fps - second.fps)[
    Math.floor(known.length / 2)
  ];
  if (!median) return { resolution, refreshRateHz: null, gameId: null, fps: null };
  const ratesHz = REFRESH_RATES_HZ[resolution];
  const refreshRateHz =
    ratesHz.find((rateHz) => rateHz >= median.fps * MIN_SHOWN_FRAME_SHARE) ?? ratesHz.at(-1);
  return { resolution, refreshRateHz, gameId: median.gameId, fps: median.fps };
}

/**
 * Returns how many fans to buy so that the case has an intake and an exhaust; 0 for none.
 *
 * @param {Part} casePart
 */
export function getMissingFanCount(casePart) {
  return Math.max(0, MIN_CASE_FAN_COUNT - casePart.specs.fanCount);
}
