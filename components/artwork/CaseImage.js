import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import CaseDrawing from './CaseDrawing';

/**
 * A decorative picture of a case: the catalogue's image if it has one, otherwise a drawing.
 * @param {object} props
 * @param {import('./caseGeometry').CaseSpecs} props.specs
 * @param {number} props.size Side of the square, in points.
 * @param {boolean} [props.hasGpu] Whether the drawing includes a graphics card.
 * @param {boolean} [props.isDimmed]
 * @param {boolean} [props.isToScale] Use the scale that all cases share instead of filling `size`.
 */
function CaseImage({ specs, size, hasGpu = true, isDimmed = false, isToScale = false }) {
  const [failedImageUrl, setFailedImageUrl] = useState(null);
  const { imageUrl } = specs;
  const square = { width: size, height: size };

  return (
    <View aria-hidden style={[square, isDimmed && styles.dimmed]}>
      {imageUrl && imageUrl !== failedImageUrl ? (
        <Image
          source={{ uri: imageUrl }}
          resizeMode="contain"
          style={square}
          onError={() => setFailedImageUrl(imageUrl)}
        />
      ) : (
        <CaseDrawing specs={specs} size={size} hasGpu={hasGpu} isToScale={isToScale} />
      )}
    </View>
  );
}

export default memo(CaseImage);

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
});
