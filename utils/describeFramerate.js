import { NO_BENCHMARK_DATA } from '../constants/notices';
import { formatList } from './formatText';

const MAX_SUMMARY_GAME_COUNT = 3;

export const ESTIMATION_METHODS = {
  measured: {
    label: 'Measured',
    explanation: 'Measured with the same graphics card model, processor and resolution.',
  },
  scaled: {
    label: 'Estimated',
    explanation:
      'Estimated from this game’s results with other parts or resolutions, adjusted by how they compare across many games.',
  },
  cpu_limited: {
    label: 'Estimated',
    explanation:
      'Estimated from processor tests: in this game the processor sets the limit, not the graphics card.',
  },
  lower_bound: {
    label: 'At least this fast',
    explanation: 'Measured on slower integrated graphics than yours, so expect at least this.',
  },
};

/** Formats "~112 fps", or "No benchmark data" for null. */
export function formatFps(fps) {
  return fps === null ? NO_BENCHMARK_DATA : `~${fps} fps`;
}

/** Describes the stated settings behind a framerate: "Ultra settings, no upscaling, ray tracing on". */
export function describeSettings({ preset, upscaling, rayTracing }) {
  const upscalingText = upscaling === 'off' ? 'no upscaling' : `${upscaling} upscaling`;
  return [
    `${preset} settings`,
    upscaling && upscalingText,
    rayTracing && `ray tracing ${rayTracing}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the name of `gameId`, which `games` must contain. */
export function findGameName(games, gameId) {
  return games.find((game) => game.id === gameId).name;
}

/** Names the slowest games with data: "Fortnite ~40 fps and Valorant ~200 fps at 4K", or null. */
export function summariseFramerates(predictions, games, resolution) {
  const figures = predictions
    .filter(({ fps }) => fps !== null)
    .sort((first, second) => first.fps - second.fps)
    .slice(0, MAX_SUMMARY_GAME_COUNT)
    .map(({ gameId, fps }) => `${findGameName(games, gameId)} ${formatFps(fps)}`);
  return figures.length === 0 ? null : `${formatList(figures)} at ${resolution}`;
}

/** Explains why the dearer of two builds is slower in some games, or returns null. */
export function describeSlowerAtHigherPrice(
  { slowerAtHigherPriceGameIds, isVendorDifferent },
  games,
) {
  if (slowerAtHigherPriceGameIds.length === 0) return null;
  const names = formatList(slowerAtHigherPriceGameIds.map((gameId) => findGameName(games, gameId)));
  const cause = isVendorDifferent
    ? 'some games run better on one make of graphics card, AMD or Nvidia'
    : 'the published results for these parts are close';
  return `The dearer tier is slower in ${names}, because ${cause}.`;
}

/** Formats "+24", "−12" or "no change". */
export function formatFpsDifference(fpsDifference) {
  if (fpsDifference === 0) return 'no change';
  return `${fpsDifference < 0 ? '−' : '+'}${Math.abs(fpsDifference)}`;
}
