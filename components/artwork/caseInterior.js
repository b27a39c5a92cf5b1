import {
  createFrontPlane,
  createSidePlane,
  createTopPlane,
  repeatPath,
  traceBox,
  traceCircle,
  traceFanBlades,
  traceLine,
  traceRectangle,
  traceRows,
} from './projection';

// A narrower case has no room for a tower cooler or a horizontal graphics card.
const MIN_TOWER_WIDTH_MM = 190;
const MIN_FRONT_FAN_CASE_WIDTH_MM = 140;

// Indexed by fanCount. The catalogue records how many fans a case includes, not their positions.
const FAN_LAYOUTS = [
  { intakeCount: 0, floorCount: 0, rearCount: 0 },
  { intakeCount: 0, floorCount: 0, rearCount: 1 },
  { intakeCount: 2, floorCount: 0, rearCount: 0 },
  { intakeCount: 3, floorCount: 0, rearCount: 0 },
  { intakeCount: 2, floorCount: 2, rearCount: 0 },
  { intakeCount: 3, floorCount: 2, rearCount: 0 },
  { intakeCount: 3, floorCount: 2, rearCount: 1 },
];

function createFans(count, createFan) {
  return Array.from({ length: count }, (_, index) => createFan((index + 0.5) / count));
}

function layOutCaseFans(specs, floorMm) {
  const { heightMm, widthMm, depthMm, frontStyle, fanCount } = specs;
  const layout = FAN_LAYOUTS[Math.min(fanCount, FAN_LAYOUTS.length - 1)];
  const rearFans = createFans(layout.rearCount, () => ({
    plane: createFrontPlane(14),
    u: widthMm * 0.36,
    v: heightMm * 0.74,
    radius: Math.min(58, widthMm * 0.26),
  }));
  const floorFans = createFans(layout.floorCount, (position) => ({
    plane: createTopPlane(floorMm),
    u: depthMm * (0.1 + 0.66 * position),
    v: widthMm * 0.36,
    radius: Math.min(depthMm * 0.15, widthMm * 0.3),
  }));
  const isOnSide = frontStyle === 'glass' || widthMm < MIN_FRONT_FAN_CASE_WIDTH_MM;
  const intakeFans = createFans(layout.intakeCount, (position) => ({
    plane: isOnSide ? createSidePlane(widthMm * 0.62) : createFrontPlane(depthMm - 4),
    u: isOnSide ? depthMm * 0.82 : widthMm / 2,
    v: heightMm * (0.07 + 0.84 * position),
    radius: Math.min(
      isOnSide ? depthMm * 0.14 : widthMm * 0.35,
      heightMm / layout.intakeCount / 2.7,
    ),
  }));
  return isOnSide
    ? { innerFans: [...rearFans, ...floorFans, ...intakeFans], frontFans: [] }
    : { innerFans: [...rearFans, ...floorFans], frontFans: intakeFans };
}

function traceMemory(plane, u, [bottom, top]) {
  return repeatPath(2, (index) =>
    traceLine(plane, [u + index * 20, bottom], [u + index * 20, top]),
  );
}

function layOutTower({ heightMm, widthMm, depthMm }, floorMm, hasGpu) {
  const scaleX = (ratio) => depthMm * ratio;
  const scaleY = (ratio) => floorMm + (heightMm - floorMm) * ratio;
  const boardZ = Math.min(widthMm * 0.72, 160);
  const cooler = { x: [scaleX(0.22), scaleX(0.42)], y: [scaleY(0.53), scaleY(0.83)], z: [50, 140] };
  const gpu = { x: [scaleX(0.04), scaleX(0.68)], y: [scaleY(0.22), scaleY(0.37)], z: [36, 140] };
  const coolerHeight = cooler.y[1] - cooler.y[0];
  const coolerFace = { u: cooler.x[0], v: cooler.y[0], width: scaleX(0.2), height: coolerHeight };
  const gpuPlane = createSidePlane(gpu.z[0]);
  const gpuLabel = { u: scaleX(0.1), v: scaleY(0.24), width: scaleX(0.3), height: 20 };
  const coolerFan = {
    plane: createFrontPlane(cooler.x[1]),
    u: 95,
    v: scaleY(0.68),
    radius: Math.min(38, coolerHeight * 0.42),
  };
  return {
    boardZ,
    boxes: hasGpu ? [gpu, cooler] : [cooler],
    fans: [coolerFan],
    fins:
      traceRows(createSidePlane(cooler.z[0]), coolerFace, 13) +
      (hasGpu ? traceRows(gpuPlane, gpuLabel, 10) : ''),
    memory: traceMemory(createSidePlane(boardZ - 20), scaleX(0.48), [scaleY(0.5), scaleY(0.81)]),
    gpuLight: hasGpu
      ? traceLine(gpuPlane, [gpu.x[0] + 8, gpu.y[1] - 5], [gpu.x[1] - 4, gpu.y[1] - 5])
      : '',
  };
}

function layOutCompact({ heightMm, widthMm, depthMm }, hasGpu) {
  const boardZ = widthMm * 0.4;
  const plane = createSidePlane(boardZ / 2);
  const z = [boardZ / 2, boardZ];
  const radius = Math.min(heightMm * 0.16, depthMm * 0.17, 48);
  const [coolerU, coolerV, gpuV] = [depthMm * 0.26, heightMm * 0.7, heightMm * 0.29];
  const padRange = (centre) => [centre - radius - 6, centre + radius + 6];
  const cooler = { x: padRange(coolerU), y: padRange(coolerV), z };
  const gpu = { x: [depthMm * 0.05, depthMm * 0.05 + radius * 4.6], y: padRange(gpuV), z };
  const gpuFans = createFans(hasGpu ? 2 : 0, (position) => ({
    plane,
    u: gpu.x[0] + (gpu.x[1] - gpu.x[0]) * position,
    v: gpuV,
    radius: radius * 0.92,
  }));
  return {
    boardZ,
    boxes: hasGpu ? [gpu, cooler] : [cooler],
    fans: [{ plane, u: coolerU, v: coolerV, radius: radius * 0.92 }, ...gpuFans],
    fins: '',
    memory: traceMemory(plane, cooler.x[1] + 34, cooler.y),
    gpuLight: hasGpu ? traceLine(plane, [gpu.x[0], gpu.y[1]], [gpu.x[1], gpu.y[1]]) : '',
  };
}

/** Returns whether the case holds a tower cooler and a horizontal graphics card. */
export function isTowerCase({ widthMm }) {
  return widthMm >= MIN_TOWER_WIDTH_MM;
}

/**
 * Returns the path data of the parts inside a case, one string per paint.
 * @param {import('./caseGeometry').CaseSpecs} specs
 * @param {{ floorMm: number, hasGpu: boolean }} options `floorMm` is the main chamber's base.
 */
export function traceInterior(specs, { floorMm, hasGpu }) {
  const { heightMm, widthMm, depthMm } = specs;
  const parts = isTowerCase(specs)
    ? layOutTower(specs, floorMm, hasGpu)
    : layOutCompact(specs, hasGpu);
  const { innerFans, frontFans } = layOutCaseFans(specs, floorMm);
  const fans = [...innerFans, ...frontFans, ...parts.fans];
  const boxes = parts.boxes.map(traceBox);
  const joinFaces = (face) => boxes.map((box) => box[face]).join('');
  const chamberHeight = heightMm - floorMm;
  const rearWall = { u: 0, v: floorMm, width: widthMm, height: chamberHeight };
  const board = { u: 8, v: floorMm + chamberHeight * 0.08, width: depthMm * 0.58 };

  return {
    walls:
      traceRectangle(createFrontPlane(0), { ...rearWall, width: parts.boardZ }) +
      traceRectangle(createTopPlane(floorMm), { u: 0, v: 0, width: depthMm, height: widthMm }),
    board: traceRectangle(createSidePlane(parts.boardZ), { ...board, height: chamberHeight * 0.8 }),
    partSides: joinFaces('side'),
    partTops: joinFaces('top'),
    partFronts: joinFaces('front'),
    fins: parts.fins,
    memory: parts.memory,
    gpuLight: parts.gpuLight,
    fanRings: fans.map(traceCircle).join(''),
    fanBlades: fans.map(traceFanBlades).join(''),
  };
}
