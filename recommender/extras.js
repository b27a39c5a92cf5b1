/** @import { Part, Prediction, Resolution } from './types.js' */
import { findMinBy } from './collections.js';

const MIN_CASE_FAN_COUNT = 2;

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
 * @property {string | null} gameId The fastest game, which decides the refresh rate.
 * @property {number | null} fps That game's framerate.
 */

/**
 * Suggests the highest common refresh rate that the fastest game reaches, and at least 60 Hz.
 *
 * @param {Resolution} resolution
 * @param {Prediction[]} predictions
 * @returns {MonitorSuggestion}
 */
export function suggestMonitor(resolution, predictions) {
  const known = predictions.filter((prediction) => prediction.fps !== null);
  const fastest = findMinBy(known, (prediction) => -prediction.fps);
  if (!fastest) return { resolution, refreshRateHz: null, gameId: null, fps: null };
  const ratesHz = REFRESH_RATES_HZ[resolution];
  const refreshRateHz = ratesHz.filter((rateHz) => rateHz <= fastest.fps).pop() ?? ratesHz[0];
  return { resolution, refreshRateHz, gameId: fastest.gameId, fps: fastest.fps };
}

/**
 * Returns how many fans to buy so that the case has an intake and an exhaust; 0 for none.
 *
 * @param {Part} casePart
 */
export function getMissingFanCount(casePart) {
  return Math.max(0, MIN_CASE_FAN_COUNT - casePart.specs.fanCount);
}
