import { useId } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { computeCaseGeometry } from './caseGeometry';

const palette = { selection: '#7B61FF', link: '#A594FF', teal: '#4FD1C5', orange: '#FF8A00' };

const FINISHES = {
  black: { top: '#525C7C', side: '#363E5A', front: '#272D45', vent: '#2B324B', edge: '#8792B8' },
  white: { top: '#FAFBFF', side: '#DFE4F0', front: '#B7C0D6', vent: '#B7C0D6', edge: '#FFFFFF' },
};
const MATERIALS = {
  shadow: '#070914',
  chamberLit: '#4A38B0',
  chamberUnlit: '#0D0F24',
  board: '#11142B',
  partTop: '#7F86B8',
  partSide: '#454C78',
  partFront: '#252A4A',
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

  // Back to front: the panels cover whatever of the interior lies outside their openings.
  const layers = {
    feet: { fill: finish.front },
    chamber: { fill: getPaint('chamber') },
    walls: { fill: MATERIALS.shadow, fillOpacity: 0.45 },
    board: { fill: MATERIALS.board, fillOpacity: 0.7 },
    memory: { stroke: palette.teal, strokeWidth: 9 },
    partTops: { fill: MATERIALS.partTop },
    partSides: { fill: MATERIALS.partSide },
    partFronts: { fill: MATERIALS.partFront },
    fins: { stroke: MATERIALS.board, strokeWidth: 4, strokeOpacity: 0.6 },
    gpuLight: { stroke: palette.link, strokeWidth: lightWidth * 1.4 },
    fanRings: { fill: MATERIALS.shadow, stroke: getPaint('light'), strokeWidth: lightWidth },
    fanBlades: { fill: getPaint('light'), fillOpacity: 0.45 },
    mesh: { stroke: finish.front, strokeWidth: meshPitchMm * 0.3 },
    slats: { fill: getPaint('wood') },
    reflections: { fill: MATERIALS.glass, fillOpacity: 0.06 },
    side: { fill: finish.side, fillRule: 'evenodd' },
    front: { fill: finish.front, fillRule: 'evenodd' },
    top: { fill: finish.top },
    topVent: { stroke: finish.vent, strokeWidth: meshPitchMm * 0.6 },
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
