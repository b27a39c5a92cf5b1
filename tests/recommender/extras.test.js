import { getMissingFanCount, suggestMonitor } from '../../recommender/extras';
import { createPart, createPrediction } from '../support/catalogueFactories';

test.each([
  ['1080p', 30, 60],
  ['1080p', 66, 60],
  ['1080p', 90, 100],
  ['1440p', 262, 240],
  ['1440p', 700, 360],
  ['4K', 93, 120],
])('suggests for %s at %i fps a %i Hz monitor', (resolution, fps, refreshRateHz) => {
  expect(suggestMonitor(resolution, [createPrediction({ fps })])).toMatchObject({
    resolution,
    refreshRateHz,
  });
});

test('bases the refresh rate on the median game', () => {
  const predictions = [700, 70, 130].map((fps) => createPrediction({ fps }));
  expect(suggestMonitor('1440p', predictions)).toMatchObject({ refreshRateHz: 144, fps: 130 });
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
