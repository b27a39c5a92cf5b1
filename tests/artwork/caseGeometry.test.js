import * as fc from 'fast-check';

import { computeCaseGeometry } from '../../components/artwork/caseGeometry';
import { TOWER_SPECS } from './caseSpecs';

const COMPACT_SPECS = { ...TOWER_SPECS, heightMm: 218, widthMm: 153, depthMm: 343 };

const arbitrarySpecs = fc.record({
  heightMm: fc.integer({ min: 180, max: 750 }),
  widthMm: fc.integer({ min: 100, max: 350 }),
  depthMm: fc.integer({ min: 250, max: 700 }),
  sidePanel: fc.constantFrom('glass', 'mesh', 'solid'),
  frontStyle: fc.constantFrom('mesh', 'glass', 'wood', 'solid'),
  fanCount: fc.nat(12),
});

function computeGeometry(specs, options) {
  return computeCaseGeometry(specs, { size: 100, hasGpu: true, isToScale: false, ...options });
}

function parsePoints(pathData) {
  return [...pathData.matchAll(/([^\sA-Z]+) ([^\sA-Z]+)/g)].map(([, x, y]) => [
    Number(x),
    Number(y),
  ]);
}

function countSubpaths(pathData) {
  return pathData.split('M').length - 1;
}

test('keeps every path of any case inside the view box', () => {
  fc.assert(
    fc.property(arbitrarySpecs, fc.boolean(), (specs, isToScale) => {
      const { viewBox, paths } = computeGeometry(specs, { isToScale });
      const isInside = (value, start) => value >= start && value <= start + viewBox.size;

      const outsidePoints = parsePoints(Object.values(paths).join('')).filter(
        ([x, y]) => !isInside(x, viewBox.x) || !isInside(y, viewBox.y),
      );

      expect(outsidePoints).toEqual([]);
    }),
  );
});

test('draws a compact case and a tower at one scale with isToScale', () => {
  const compact = computeGeometry(COMPACT_SPECS, { isToScale: true });
  const tower = computeGeometry(TOWER_SPECS, { isToScale: true });

  expect(compact.mmPerPoint).toBe(tower.mmPerPoint);
});

test('enlarges a compact case to fill the square without isToScale', () => {
  expect(computeGeometry(COMPACT_SPECS).mmPerPoint).toBeLessThan(
    computeGeometry(TOWER_SPECS).mmPerPoint,
  );
});

test.each([
  ['tower', TOWER_SPECS],
  ['compact case', COMPACT_SPECS],
])('omits the graphics card from a %s when hasGpu is false', (_, specs) => {
  const partCounts = [true, false].map((hasGpu) =>
    countSubpaths(computeGeometry(specs, { hasGpu }).paths.partSides),
  );

  expect(partCounts).toEqual([2, 1]);
});

test('draws three fans on a mesh front when fanCount is 3', () => {
  const { paths } = computeGeometry({ ...TOWER_SPECS, frontStyle: 'mesh', fanCount: 3 });

  expect(countSubpaths(paths.frontFanRings)).toBe(3);
});

test('cuts no opening in a solid side panel', () => {
  const { paths } = computeGeometry({ ...TOWER_SPECS, sidePanel: 'solid' });

  expect(countSubpaths(paths.side)).toBe(1);
});
