import { getMissingFanCount, suggestMonitor } from '../../recommender/extras';
import { createPart, createPrediction } from '../support/catalogueFactories';

test.each([
  ['1440p', 45, 60],
  ['1440p', 143, 100],
  ['1440p', 144, 144],
  ['1080p', 600, 360],
  ['4K', 600, 240],
])('suggests for %s at %i fps a %i Hz monitor', (resolution, fps, refreshRateHz) => {
  expect(suggestMonitor(resolution, [createPrediction({ fps })])).toMatchObject({
    resolution,
    refreshRateHz,
  });
});

test('bases the refresh rate on the fastest game', () => {
  const predictions = [createPrediction({ fps: 70 }), createPrediction({ gameId: 'b', fps: 250 })];
  expect(suggestMonitor('1440p', predictions)).toMatchObject({ refreshRateHz: 240, gameId: 'b' });
});

test('suggests no refresh rate without data', () => {
  expect(suggestMonitor('4K', [createPrediction({ fps: null })]).refreshRateHz).toBeNull();
});

test.each([
  [0, 2],
  [1, 1],
  [2, 0],
  [4, 0],
])('a case with %i fans needs %i more', (fanCount, expected) => {
  expect(getMissingFanCount(createPart('case', { fanCount }))).toBe(expected);
});
