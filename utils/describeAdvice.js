import { TIER_APPEARANCE } from '../constants/tierAppearance';
import { HIGH_REFRESH_FPS, SMOOTH_FPS } from '../recommender/getAdvice';
import { findGameName, formatFps, summariseFramerates } from './describeFramerate';
import { formatPounds, formatPriceDifference } from './formatMoney';

const ADD_GRAPHICS_CARD = 'Add a graphics card';

const ADVICE = {
  igpu_no_data: ({ gameName }) => ({
    tone: 'warning',
    message: `We have no figures for ${gameName} on integrated graphics, so it may run badly without a graphics card.`,
    actionLabel: ADD_GRAPHICS_CARD,
  }),
  igpu_may_be_slow: ({ gameName, fps }) => ({
    tone: 'warning',
    message: `We can only promise ${fps} in ${gameName} on integrated graphics, which is under the ${SMOOTH_FPS} that feels smooth.`,
    actionLabel: ADD_GRAPHICS_CARD,
  }),
  cheaper_tier: ({ tierName, difference, hasCappedGame }) => ({
    tone: 'success',
    message: `${tierName} does the job for ${difference}: it runs all your games at ${HIGH_REFRESH_FPS} fps or more${hasCappedGame ? ', or at their built-in limit' : ''}.`,
    actionLabel: `Switch to ${tierName}`,
  }),
  over_budget: ({ tierName, newTotal, newFramerates }) => ({
    tone: 'warning',
    message: `${tierName} is the best tier within your budget, at ${newTotal}${newFramerates ? `: ${newFramerates}` : ''}.`,
    actionLabel: `Switch to ${tierName}`,
  }),
  faster_tier: ({ gameName, fps, newFps, tierName, difference }) => ({
    tone: 'warning',
    message: `${gameName} runs at ${fps}, under the ${SMOOTH_FPS} that feels smooth; ${tierName} reaches ${newFps} for ${difference}.`,
    actionLabel: `Switch to ${tierName}`,
  }),
  lower_resolution: ({ gameName, fps, newFps, newResolution }) => ({
    tone: 'warning',
    message: `${gameName} runs at ${fps}, under the ${SMOOTH_FPS} that feels smooth; this same PC reaches ${newFps} at ${newResolution}.`,
    actionLabel: `Switch to ${newResolution}`,
  }),
  lower_settings: ({ gameName, fps }) => ({
    tone: 'warning',
    message: `${gameName} runs at ${fps} on these settings, so lower them or turn on upscaling (DLSS or FSR) in the game to get nearer ${SMOOTH_FPS}.`,
  }),
};

/**
 * Turns advice into one sentence and the label of its action.
 *
 * @param {import('../recommender/getAdvice').Advice} advice
 * @param {import('../recommender/createBuildContent').BuildContent} build
 * @param {import('../recommender/types').Prediction[]} newPredictions After the advice's action.
 * @returns {{tone: string, message: string, actionLabel?: string}}
 */
export function describeAdvice({ code, gameId, numbers, inputChange }, build, newPredictions) {
  return ADVICE[code]({
    gameName: gameId && findGameName(build.games, gameId),
    fps: formatFps(numbers.fps),
    newFps: formatFps(numbers.newFps),
    newTotal: formatPounds(numbers.newTotalPence),
    newFramerates: summariseFramerates(newPredictions, build.games, build.input.resolution),
    newResolution: inputChange?.resolution,
    tierName: TIER_APPEARANCE[inputChange?.tierChoice]?.name,
    difference: formatPriceDifference(numbers.priceDifferencePence),
    hasCappedGame: newPredictions.some(({ fps }) => fps < HIGH_REFRESH_FPS),
  });
}
