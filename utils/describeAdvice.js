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
    message: `Our only figure for ${gameName} on integrated graphics is ${fps}, under the ${SMOOTH_FPS} that feels smooth.`,
    actionLabel: ADD_GRAPHICS_CARD,
  }),
  cheaper_tier: ({ tierName, difference, hasCappedGame }) => ({
    tone: 'success',
    message: `${tierName} does the job for ${difference}: it runs all your games at ${HIGH_REFRESH_FPS} fps or more${hasCappedGame ? ', or at their built-in limit' : ''}.`,
    actionLabel: `Switch to ${tierName}`,
  }),
  over_budget: ({ tierName, newTotal, framerateClause }) => ({
    tone: 'warning',
    message: `${tierName} is the best tier within your budget, at ${newTotal}${framerateClause}.`,
    actionLabel: `Switch to ${tierName}`,
  }),
  igpu_in_budget: ({ newTotal }) => ({
    tone: 'warning',
    message: `Only a PC without a graphics card is within your budget: it costs ${newTotal} and suits esports games on low settings.`,
    actionLabel: 'Use integrated graphics',
  }),
  cheapest_tier: ({ tierName, newTotal, framerateClause }) => ({
    tone: 'warning',
    message: `No tier is within your budget; the cheapest is ${tierName}, at ${newTotal}${framerateClause}.`,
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

/** The end of a sentence that suggests a cheaper build: its framerates, and a remedy if they are low. */
function describeNewFramerates(predictions, { games, input }) {
  const framerates = summariseFramerates(predictions, games, input.resolution);
  if (!framerates) return '';
  const isSlow = predictions.some(
    ({ fps, frameCapFps }) => fps && fps < SMOOTH_FPS && !frameCapFps,
  );
  const remedy = `, so you’d lower the settings or resolution to reach a smooth ${SMOOTH_FPS}`;
  return `: ${framerates}${isSlow ? remedy : ''}`;
}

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
    framerateClause: describeNewFramerates(newPredictions, build),
    newResolution: inputChange?.resolution,
    tierName: TIER_APPEARANCE[inputChange?.tierChoice]?.name,
    difference: formatPriceDifference(numbers.priceDifferencePence),
    hasCappedGame: newPredictions.some(({ fps }) => fps < HIGH_REFRESH_FPS),
  });
}
