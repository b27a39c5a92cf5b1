import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { layoutStyles } from '../../styles/layoutStyles';
import { applyOpacity, palette, radii } from '../../styles/theme';
import Typography from '../ui/Typography';

// Heights and details are fractions of the drawing's width; only lengths are to scale.
const DRAWING_WIDTH = 300;
const GPU_HEIGHT = 36;
const COOLER_HEIGHT = 26;
const FIN_PITCH = 7;
const MIN_TRIPLE_FAN_LENGTH_MM = 260;

function renderGpu(width, sizeMm) {
  const fanCount = sizeMm >= MIN_TRIPLE_FAN_LENGTH_MM ? 3 : 2;
  const centerY = GPU_HEIGHT / 2 + 1;
  return (
    <G stroke={palette.link}>
      <Rect x={1} y={1} width={width} height={GPU_HEIGHT} rx={5} fill={palette.chip} />
      {Array.from({ length: fanCount }, (_, index) => {
        const centerX = (width * (index + 0.5)) / fanCount;
        return (
          <G key={index}>
            <Circle cx={centerX} cy={centerY} r={13} fill={palette.background} />
            <Circle cx={centerX} cy={centerY} r={3} fill={palette.link} />
          </G>
        );
      })}
    </G>
  );
}

function renderCooler(width) {
  const fins = Array.from(
    { length: Math.floor(width / FIN_PITCH) },
    (_, index) => `M${width - 1 - index * FIN_PITCH} 5v${COOLER_HEIGHT - 8}`,
  );
  return <Path d={fins.join('')} stroke={palette.teal} strokeWidth={3.5} />;
}

/** Draws the graphics card and the cooler at one scale inside the room that the case gives each. */
export default function ClearanceDrawing({ gpu, cooler }) {
  const unitsPerMm = DRAWING_WIDTH / Math.max(gpu?.limitMm ?? 0, cooler.limitMm);

  function renderClearance(name, { sizeMm, limitMm, spareMm }, height, renderPart) {
    return (
      <View accessible style={styles.clearance}>
        <View style={layoutStyles.spreadRow}>
          <Typography variant="caption" tone="secondary">
            {name} {sizeMm} mm
          </Typography>
          <Typography variant="label" tone={spareMm < 0 ? 'error' : 'success'}>
            {Math.abs(spareMm)} mm {spareMm < 0 ? 'too big' : 'spare'}
          </Typography>
        </View>
        <View aria-hidden style={{ aspectRatio: (DRAWING_WIDTH + 2) / (height + 2) }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH + 2} ${height + 2}`}>
            <Rect
              x={1}
              y={1}
              width={limitMm * unitsPerMm}
              height={height}
              rx={5}
              fill="none"
              stroke={palette.tertiary}
              strokeDasharray="4 3"
            />
            {renderPart(sizeMm * unitsPerMm, sizeMm)}
          </Svg>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.drawing}>
      {gpu && renderClearance('Graphics card', gpu, GPU_HEIGHT, renderGpu)}
      {renderClearance('Cooler', cooler, COOLER_HEIGHT, renderCooler)}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    padding: 12,
    gap: 8,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: applyOpacity(palette.text, 0.1),
    backgroundColor: palette.background,
  },
  clearance: { gap: 2 },
});
