import { useId } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { palette } from '../../styles/theme';
import { computeCaseGeometry } from './caseGeometry';

const FINISHES = {
  black: {
    top: '#566083',
    sideLit: '#465073',
    sideUnlit: '#2C334E',
    front: '#2A3150',
    vent: '#1B2038',
    mesh: '#4A5478',
    edge: '#98A3CC',
  },
  white: {
    top: '#FAFBFF',
    sideLit: '#EEF1F9',
    sideUnlit: '#CBD2E6',
    front: '#B4BDD6',
    vent: '#98A3C2',
    mesh: '#C5CCE0',
    edge: '#FFFFFF',
  },
};
const MATERIALS = {
  shadow: '#070914',
  chamberLit: '#6048E0',
  chamberUnlit: '#110F2E',
  board: '#11142B',
  partTop: '#6A69B4',
  partSide: '#3A3F70',
  partFront: '#1E2142',
  gpuLight: '#CFC5FF',
  glass: '#FFFFFF',
  woodLit: '#E0A868',
  woodUnlit: '#9A6232',
};

export default function CaseDrawing({ specs, size, hasGpu, isToScale }) {
  // Hidden screens stay mounted on the web, and a gradient inside one does not paint elsewhere.
  const id = useId();
  const geometry = computeCaseGeometry(specs, { size, hasGpu, isToScale });
  const { viewBox, mmPerPoint, meshPitchMm, floor, paths } = geometry;
  const finish = FINISHES[specs.color];
  const lightWidth = Math.max(6, mmPerPoint * 0.9);
  const getPaint = (name) => `url(#${id}${name})`;
  const fanRingPaint = {
    fill: MATERIALS.shadow,
    fillOpacity: 0.8,
    stroke: getPaint('light'),
    strokeWidth: lightWidth,
  };
  const fanBladePaint = { fill: palette.link, fillOpacity: 0.45 };

  // Back to front: the panels cover whatever of the interior lies outside their openings.
  const layers = {
    feet: { fill: finish.front },
    chamber: { fill: getPaint('chamber') },
    walls: { fill: MATERIALS.shadow, fillOpacity: 0.45 },
    board: { fill: MATERIALS.board, fillOpacity: 0.6 },
    slots: { stroke: MATERIALS.partTop, strokeWidth: 7, strokeOpacity: 0.6 },
    memory: { stroke: palette.teal, strokeWidth: 10, strokeLinecap: 'round' },
    partTops: { fill: MATERIALS.partTop },
    partSides: { fill: MATERIALS.partSide },
    partFronts: { fill: MATERIALS.partFront },
    fins: { stroke: palette.link, strokeWidth: 3.5, strokeOpacity: 0.55 },
    halos: { stroke: palette.selection, strokeWidth: lightWidth * 3.4, strokeOpacity: 0.3 },
    gpuLight: { stroke: MATERIALS.gpuLight, strokeWidth: lightWidth * 1.1 },
    fanRings: fanRingPaint,
    fanBlades: fanBladePaint,
    mesh: { stroke: finish.mesh, strokeWidth: meshPitchMm * 0.26, strokeOpacity: 0.75 },
    frontFanRings: fanRingPaint,
    frontFanBlades: fanBladePaint,
    slats: { fill: getPaint('wood') },
    reflections: { fill: MATERIALS.glass, fillOpacity: 0.06 },
    side: { fill: getPaint('side'), fillRule: 'evenodd' },
    front: { fill: finish.front, fillRule: 'evenodd' },
    top: { fill: finish.top },
    vents: { stroke: finish.vent, strokeWidth: meshPitchMm * 0.6, strokeOpacity: 0.7 },
    powerButton: { fill: palette.link },
    edges: { stroke: finish.edge, strokeWidth: mmPerPoint * 0.6, strokeOpacity: 0.7 },
  };

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.size} ${viewBox.size}`}
      fill="none"
    >
      <Defs>
        <RadialGradient id={`${id}floor`}>
          <Stop offset={0.5} stopColor={palette.selection} stopOpacity={0.6} />
          <Stop offset={1} stopColor={palette.selection} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}chamber`} cx="45%" cy="40%" r="55%">
          <Stop offset={0} stopColor={MATERIALS.chamberLit} />
          <Stop offset={1} stopColor={MATERIALS.chamberUnlit} />
        </RadialGradient>
        <LinearGradient id={`${id}light`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.15} stopColor={palette.teal} />
          <Stop offset={0.55} stopColor={palette.link} />
          <Stop offset={0.95} stopColor={palette.orange} />
        </LinearGradient>
        <LinearGradient id={`${id}side`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={finish.sideLit} />
          <Stop offset={1} stopColor={finish.sideUnlit} />
        </LinearGradient>
        <LinearGradient id={`${id}wood`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={MATERIALS.woodLit} />
          <Stop offset={1} stopColor={MATERIALS.woodUnlit} />
        </LinearGradient>
      </Defs>
      <Ellipse {...floor} fill={getPaint('floor')} />
      {Object.entries(layers)
        .filter(([name]) => paths[name])
        .map(([name, paint]) => (
          <Path key={name} d={paths[name]} {...paint} />
        ))}
    </Svg>
  );
}
