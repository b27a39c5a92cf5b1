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
  const { heightMm, widthMm, depthMm, fanCount } = specs;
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
  const isOnSide = widthMm < MIN_FRONT_FAN_CASE_WIDTH_MM;
  const intakeFans = createFans(layout.intakeCount, (position) => ({
    plane: isOnSide ? createSidePlane(widthMm * 0.3) : createFrontPlane(depthMm),
    u: isOnSide ? depthMm * 0.73 : widthMm / 2,
    v: heightMm * (0.05 + 0.88 * position),
    radius: Math.min(
      isOnSide ? depthMm * 0.13 : widthMm * 0.35,
      heightMm / layout.intakeCount / 2.7,
    ),
  }));
  return {
    innerFans: [...rearFans, ...floorFans, ...(isOnSide ? intakeFans : [])],
    frontFans: isOnSide ? [] : intakeFans,
  };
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
  const radius = Math.min(heightMm * 0.16, depthMm * 0.15, 44);
  const [coolerU, coolerV, gpuV] = [depthMm * 0.22, heightMm * 0.7, heightMm * 0.29];
  const padRange = (centre) => [centre - radius - 6, centre + radius + 6];
  const cooler = { x: padRange(coolerU), y: padRange(coolerV), z };
  const gpuFanCount = depthMm > radius * 9 ? 3 : 2;
  const gpuRear = depthMm * 0.05;
  const gpu = { x: [gpuRear, gpuRear + gpuFanCount * radius * 2.2], y: padRange(gpuV), z };
  const gpuFans = createFans(hasGpu ? gpuFanCount : 0, (position) => ({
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
    memory: traceMemory(plane, cooler.x[1] + 30, cooler.y),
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
  const fans = [...innerFans, ...parts.fans];
  // Front fans outshine mesh and glass, but are only a dim light behind wooden slats.
  const isFrontOpen = specs.frontStyle === 'mesh' || specs.frontStyle === 'glass';
  const exposedFans = isFrontOpen ? frontFans : [];
  const boxes = parts.boxes.map(traceBox);
  const joinFaces = (face) => boxes.map((box) => box[face]).join('');
  const chamberHeight = heightMm - floorMm;
  const endWall = { u: 0, v: floorMm, width: widthMm, height: chamberHeight };
  const boardPlane = createSidePlane(parts.boardZ);
  const board = {
    u: 8,
    v: floorMm + chamberHeight * 0.08,
    width: depthMm * 0.52,
    height: chamberHeight * 0.8,
  };
  const slots = { u: 30, v: board.v, width: depthMm * 0.3, height: chamberHeight * 0.3 };

  return {
    walls:
      (isFrontOpen ? '' : traceRectangle(createFrontPlane(depthMm), endWall)) +
      traceRectangle(createFrontPlane(0), { ...endWall, width: parts.boardZ }) +
      traceRectangle(createTopPlane(floorMm), { u: 0, v: 0, width: depthMm, height: widthMm }),
    board: traceRectangle(boardPlane, board),
    slots: traceRows(boardPlane, slots, 32),
    partSides: joinFaces('side'),
    partTops: joinFaces('top'),
    partFronts: joinFaces('front'),
    fins: parts.fins,
    memory: parts.memory,
    gpuLight: parts.gpuLight,
    fanRings: fans.map(traceCircle).join(''),
    fanBlades: fans.map(traceFanBlades).join(''),
    frontFanRings: exposedFans.map(traceCircle).join(''),
    frontFanBlades: exposedFans.map(traceFanBlades).join(''),
    halos: [...fans, ...frontFans].map(traceCircle).join('') + parts.gpuLight,
  };
}
