/** @import { BuildInput, BuildParts, Prediction } from './types.js' */
/** @import { CatalogueIndex } from './indexCatalogue.js' */
import { getBenchmarkKey } from './indexCatalogue.js';

// An integer percentage keeps an exact half, such as 130.5, exact before rounding.
const STREAMING_FPS_PERCENT = 90;

/**
 * Returns one prediction per game of `input`, in the same order.
 *
 * @param {CatalogueIndex} catalogueIndex
 * @param {BuildInput} input
 * @param {BuildParts} parts
 * @returns {Prediction[]}
 */
export function predictFramerates(catalogueIndex, input, { cpu, gpu }) {
  const key = getBenchmarkKey(gpu?.id, cpu.id, input.resolution);
  return input.gameIds.map((gameId) => {
    const benchmark = catalogueIndex.getGameBenchmarks(gameId).get(key);
    if (!benchmark) {
      return { gameId, fps: null, estimationMethod: null, conditions: null, frameCapFps: null };
    }
    const uncappedFps = input.streaming
      ? Math.round((benchmark.avgFps * STREAMING_FPS_PERCENT) / 100)
      : benchmark.avgFps;
    const capFps = catalogueIndex.gamesById.get(gameId)?.frameCapFps ?? Infinity;
    const fps = Math.min(uncappedFps, capFps);
    return {
      gameId,
      fps,
      estimationMethod: benchmark.estimationMethod,
      conditions: catalogueIndex.conditionsById.get(benchmark.conditionsId) ?? null,
      frameCapFps: fps === capFps ? capFps : null,
    };
  });
}
