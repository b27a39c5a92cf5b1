// Orthographic three-quarter projection. A point is [x, y, z] in millimetres: x runs from the rear
// panel to the front panel, y from the base to the top, z from the visible side panel inwards.
const YAW_RADIANS = (33 * Math.PI) / 180;
const PITCH_RADIANS = (15 * Math.PI) / 180;

// Distance of a cubic Bézier control point that approximates a quarter of a unit circle.
const CIRCLE_CONTROL_DISTANCE = 0.5523;
const FAN_BLADE_COUNT = 7;

/** @typedef {(u: number, v: number) => string} Plane Maps plane coordinates to an SVG point. */
/** @typedef {{ u: number, v: number, width: number, height: number }} Rectangle */

/** Returns the SVG coordinates of a point, in millimetres. */
export function projectPoint(x, y, z) {
  const viewDepth = x * Math.sin(YAW_RADIANS) - z * Math.cos(YAW_RADIANS);
  return {
    x: x * Math.cos(YAW_RADIANS) + z * Math.sin(YAW_RADIANS),
    y: viewDepth * Math.sin(PITCH_RADIANS) - y * Math.cos(PITCH_RADIANS),
  };
}

function formatPoint(x, y, z) {
  const point = projectPoint(x, y, z);
  return `${Math.round(point.x * 10) / 10} ${Math.round(point.y * 10) / 10}`;
}

/** @returns {Plane} The plane parallel to the side panel at `z`, with u = x and v = y. */
export function createSidePlane(z) {
  return (u, v) => formatPoint(u, v, z);
}

/** @returns {Plane} The plane parallel to the front panel at `x`, with u = z and v = y. */
export function createFrontPlane(x) {
  return (u, v) => formatPoint(x, v, u);
}

/** @returns {Plane} The horizontal plane at `y`, with u = x and v = z. */
export function createTopPlane(y) {
  return (u, v) => formatPoint(u, y, v);
}

/** Concatenates the path data that `tracePath(index)` returns for `count` indices. */
export function repeatPath(count, tracePath) {
  return Array.from({ length: count }, (_, index) => tracePath(index)).join('');
}

/** Returns the path data of a line between two [u, v] points of `plane`. */
export function traceLine(plane, start, end) {
  return `M${plane(...start)}L${plane(...end)}`;
}

/** Returns the path data of a {@link Rectangle} on `plane`. */
export function traceRectangle(plane, { u, v, width, height }) {
  const [right, top] = [u + width, v + height];
  return `M${plane(u, v)}L${plane(right, v)}L${plane(right, top)}L${plane(u, top)}Z`;
}

/** Returns the path data of a circle on `plane`, centred on (u, v). */
export function traceCircle({ plane, u, v, radius }) {
  const control = radius * CIRCLE_CONTROL_DISTANCE;
  const traceHalf = (sign) => {
    const [r, c] = [sign * radius, sign * control];
    return (
      `C${plane(u + r, v + c)} ${plane(u + c, v + r)} ${plane(u, v + r)}` +
      `C${plane(u - c, v + r)} ${plane(u - r, v + c)} ${plane(u - r, v)}`
    );
  };
  return `M${plane(u + radius, v)}${traceHalf(1)}${traceHalf(-1)}Z`;
}

/** Returns the path data of the blades of a fan on `plane`, centred on (u, v). */
export function traceFanBlades({ plane, u, v, radius }) {
  return repeatPath(FAN_BLADE_COUNT, (index) => {
    const formatPolar = (distanceRatio, pitchRatio) => {
      const angle = ((index + pitchRatio) / FAN_BLADE_COUNT) * 2 * Math.PI;
      const distance = radius * distanceRatio;
      return plane(u + distance * Math.cos(angle), v + distance * Math.sin(angle));
    };
    return (
      `M${formatPolar(0.26, 0)}Q${formatPolar(0.62, 0)} ${formatPolar(0.86, 0.5)}` +
      `L${formatPolar(0.86, 1.15)}Q${formatPolar(0.56, 0.6)} ${formatPolar(0.26, 0.7)}Z`
    );
  });
}

/** Returns the path data of evenly spaced horizontal lines inside a {@link Rectangle}. */
export function traceRows(plane, { u, v, width, height }, pitch) {
  const rowCount = Math.max(1, Math.round(height / pitch));
  return repeatPath(rowCount, (index) => {
    const rowV = v + ((index + 0.5) * height) / rowCount;
    return traceLine(plane, [u, rowV], [u + width, rowV]);
  });
}

/** Returns the path data of evenly spaced vertical lines inside a {@link Rectangle}. */
export function traceColumns(plane, { u, v, width, height }, pitch) {
  const transposedPlane = (first, second) => plane(second, first);
  return traceRows(transposedPlane, { u: v, v: u, width: height, height: width }, pitch);
}

/** Returns the path data of the three visible faces of a box spanning [min, max] on each axis. */
export function traceBox({ x: [rear, front], y: [bottom, top], z: [near, far] }) {
  const [length, height, width] = [front - rear, top - bottom, far - near];
  return {
    side: traceRectangle(createSidePlane(near), { u: rear, v: bottom, width: length, height }),
    front: traceRectangle(createFrontPlane(front), { u: near, v: bottom, width, height }),
    top: traceRectangle(createTopPlane(top), { u: rear, v: near, width: length, height: width }),
  };
}
