import { isTowerCase } from './caseInterior';
import {
  createFrontPlane,
  createSidePlane,
  createTopPlane,
  repeatPath,
  traceBox,
  traceCircle,
  traceColumns,
  traceLine,
  traceRectangle,
  traceRows,
} from './projection';

export const FOOT_HEIGHT_MM = 16;

const FRAME_MM = 16;
const GLASS_CORNER_MM = 3;
const SLAT_PITCH_MM = 28;
const SLAT_WIDTH_RATIO = 0.62;
const MIN_SHROUD_CASE_HEIGHT_MM = 390;
const MAX_VENTED_SHROUD_CASE_HEIGHT_MM = 460;

function hasShroud(specs) {
  return (
    isTowerCase(specs) &&
    specs.frontStyle !== 'glass' &&
    specs.heightMm >= MIN_SHROUD_CASE_HEIGHT_MM
  );
}

/** Returns the height of the main chamber's base: the top of the PSU shroud, if there is one. */
export function getFloorHeight(specs) {
  return specs.heightMm * (hasShroud(specs) ? 0.2 : 0.09);
}

function getOpenings(specs) {
  const { heightMm, widthMm, depthMm, frontStyle } = specs;
  const floorMm = getFloorHeight(specs);
  const top = heightMm - FRAME_MM;
  const isPanoramic = frontStyle === 'glass';
  const sideEnd = depthMm - (isPanoramic ? GLASS_CORNER_MM : FRAME_MM * 1.6);
  const frontStart = isPanoramic ? GLASS_CORNER_MM : FRAME_MM * 0.8;
  const frontBottom = isPanoramic ? floorMm : FRAME_MM;
  return {
    side: { u: FRAME_MM, v: floorMm, width: sideEnd - FRAME_MM, height: top - floorMm },
    front: {
      u: frontStart,
      v: frontBottom,
      width: widthMm - FRAME_MM * 0.8 - frontStart,
      height: top - frontBottom,
    },
  };
}

function traceSlats(plane, opening) {
  const slatCount = Math.max(2, Math.round(opening.width / SLAT_PITCH_MM));
  const pitch = opening.width / (slatCount - 1 + SLAT_WIDTH_RATIO);
  return repeatPath(slatCount, (index) =>
    traceRectangle(plane, {
      ...opening,
      u: opening.u + index * pitch,
      width: pitch * SLAT_WIDTH_RATIO,
    }),
  );
}

function traceReflection(plane, { u, v, width, height }) {
  const formatRatio = (uRatio, vRatio) => plane(u + width * uRatio, v + height * vRatio);
  const traceBand = (start, end) =>
    `M${formatRatio(start, 0)}L${formatRatio(end, 0)}` +
    `L${formatRatio(end + 0.36, 1)}L${formatRatio(start + 0.36, 1)}Z`;
  return traceBand(0.14, 0.4) + traceBand(0.45, 0.5);
}

// Full-size towers have a plain shroud; smaller ones draw air through theirs.
function traceShroudVent(specs, pitchMm) {
  if (!hasShroud(specs) || specs.heightMm > MAX_VENTED_SHROUD_CASE_HEIGHT_MM) return '';
  const height = getFloorHeight(specs) - FRAME_MM * 2;
  const vent = { u: FRAME_MM, v: FRAME_MM, width: specs.depthMm - FRAME_MM * 2.6, height };
  return traceColumns(createSidePlane(0), vent, pitchMm);
}

function traceFeet({ widthMm, depthMm }) {
  const positions = [
    [depthMm * 0.06, 8],
    [depthMm * 0.8, 8],
    [depthMm * 0.8, widthMm - 38],
  ];
  return positions
    .map(([x, z]) =>
      traceBox({ x: [x, x + depthMm * 0.15], y: [-FOOT_HEIGHT_MM, 0], z: [z, z + 30] }),
    )
    .map(({ side, front }) => side + front)
    .join('');
}

/**
 * Returns the path data of a case's panels, one string per paint. `side` and `front` include
 * their openings as subpaths, for the even-odd fill rule.
 * @param {import('./caseGeometry').CaseSpecs} specs
 * @param {number} meshPitchMm Distance between mesh lines.
 */
export function traceExterior(specs, meshPitchMm) {
  const { heightMm, widthMm, depthMm, sidePanel, frontStyle } = specs;
  const body = traceBox({ x: [0, depthMm], y: [0, heightMm], z: [0, widthMm] });
  const openings = getOpenings(specs);
  const side = { plane: createSidePlane(0), opening: openings.side, style: sidePanel };
  const front = { plane: createFrontPlane(depthMm), opening: openings.front, style: frontStyle };
  const tracePanels = (style, tracePanel) =>
    [side, front]
      .filter((panel) => panel.style === style)
      .map(({ plane, opening }) => tracePanel(plane, opening))
      .join('');
  const traceOpening = ({ plane, opening, style }) =>
    style === 'solid' ? '' : traceRectangle(plane, opening);
  const traceMesh = (plane, opening) =>
    traceRows(plane, opening, meshPitchMm) + traceColumns(plane, opening, meshPitchMm * 1.2);

  const topPlane = createTopPlane(heightMm);
  const topVent = {
    u: depthMm * 0.08,
    v: widthMm * 0.16,
    width: depthMm * 0.72,
    height: widthMm * 0.68,
  };
  const powerButton = { plane: topPlane, u: depthMm * 0.91, v: widthMm * 0.5, radius: 9 };

  return {
    feet: traceFeet(specs),
    chamber: body.side + body.front,
    side: body.side + traceOpening(side),
    front: body.front + traceOpening(front),
    top: body.top,
    vents:
      traceColumns(topPlane, topVent, meshPitchMm * 1.8) +
      traceShroudVent(specs, meshPitchMm * 1.8),
    powerButton: traceCircle(powerButton),

    mesh: tracePanels('mesh', traceMesh),
    slats: tracePanels('wood', traceSlats),
    reflections: tracePanels('glass', traceReflection),
    edges:
      body.top +
      traceLine(side.plane, [depthMm, 0], [depthMm, heightMm]) +
      tracePanels('glass', traceRectangle) +
      tracePanels('solid', traceRectangle),
  };
}
