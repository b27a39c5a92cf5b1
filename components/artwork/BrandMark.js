import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import shape from './brandMarkShape.json';

/**
 * The decorative K mark.
 * @param {{ size: number }} props `size` is the side of the square, in points.
 */
export default function BrandMark({ size }) {
  const { viewBoxSize, cornerRadius, tileColor, glyphPaths } = shape;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Rect width={viewBoxSize} height={viewBoxSize} rx={cornerRadius} fill={tileColor} />
        {glyphPaths.map(({ d, fill }) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
