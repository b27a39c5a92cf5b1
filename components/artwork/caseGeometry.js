import { FOOT_HEIGHT_MM, getFloorHeight, traceExterior } from './caseExterior';
import { traceInterior } from './caseInterior';
import { projectPoint } from './projection';

/** @typedef {import('../../services/api/schema').components['schemas']['CaseSpecs']} CaseSpecs */

// The case that fills the square when cases share one scale: a large ATX tower.
const REFERENCE_CASE = { heightMm: 509, widthMm: 240, depthMm: 503 };

const FLOOR_WIDTH_RATIO = 1.24;
const FLOOR_ASPECT_RATIO = 0.24;
const TOP_MARGIN_MM = 8;

// A finer mesh aliases into moiré patterns.
const MIN_MESH_PITCH_POINTS = 1.7;
const MIN_MESH_PITCH_MM = 7;

function measureCase({ heightMm, widthMm, depthMm }) {
  const centre = projectPoint(depthMm / 2, -FOOT_HEIGHT_MM, widthMm / 2);
  const rx = centre.x * FLOOR_WIDTH_RATIO;
  const floor = { cx: centre.x, cy: centre.y, rx, ry: rx * FLOOR_ASPECT_RATIO };
  const top = projectPoint(0, heightMm, widthMm).y - TOP_MARGIN_MM;
  const bottom = floor.cy + floor.ry;
  return { floor, top, bottom, extent: Math.max(bottom - top, rx * 2) };
}

/**
 * Computes a case's drawing. All coordinates are projected millimetres.
 * @param {CaseSpecs} specs
 * @param {{ size: number, hasGpu: boolean, isToScale: boolean }} options `size` is in points.
 */
export function computeCaseGeometry(specs, { size, hasGpu, isToScale }) {
  const { floor, top, bottom, extent } = measureCase(specs);
  const viewSize = isToScale ? Math.max(extent, measureCase(REFERENCE_CASE).extent) : extent;
  const mmPerPoint = viewSize / size;
  const meshPitchMm = Math.max(MIN_MESH_PITCH_MM, MIN_MESH_PITCH_POINTS * mmPerPoint);
  return {
    viewBox: { x: floor.cx - viewSize / 2, y: (top + bottom - viewSize) / 2, size: viewSize },
    mmPerPoint,
    meshPitchMm,
    floor,
    paths: {
      ...traceInterior(specs, { floorMm: getFloorHeight(specs), hasGpu }),
      ...traceExterior(specs, meshPitchMm),
    },
  };
}
