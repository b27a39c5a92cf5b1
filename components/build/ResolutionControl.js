import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { RESOLUTIONS } from '../../recommender/constants';
import { MAX_BAR_FONT_SCALE, palette, radii } from '../../styles/theme';
import { playSelectionHaptic } from '../../utils/playSelectionHaptic';
import Typography from '../ui/Typography';

const CAPTIONS = { '1080p': 'Full HD', '1440p': 'Sharper', '4K': 'Big TV' };

function createButton(resolution, isSelected) {
  return {
    value: resolution,
    // Paper does not expose a segment's state on the web.
    accessibilityLabel: `${resolution}, ${CAPTIONS[resolution]}${isSelected ? ', selected' : ''}`,
    style: [styles.segment, isSelected && styles.selectedSegment],
    // Paper's label is limited to one line; its icon slot is not.
    icon: () => (
      <View style={styles.content}>
        <Typography variant="section" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {resolution}
        </Typography>
        <Typography
          variant="caption"
          tone={isSelected ? 'text' : 'secondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {CAPTIONS[resolution]}
        </Typography>
      </View>
    ),
  };
}

function ResolutionControl({ value, onChange }) {
  function selectResolution(resolution) {
    playSelectionHaptic();
    onChange({ resolution });
  }

  return (
    <View role="group" aria-label="Screen resolution">
      <SegmentedButtons
        value={value}
        density="small"
        buttons={RESOLUTIONS.map((resolution) => createButton(resolution, resolution === value))}
        onValueChange={selectResolution}
        style={styles.control}
      />
    </View>
  );
}

export default memo(ResolutionControl);

const styles = StyleSheet.create({
  control: {
    padding: 4,
    backgroundColor: palette.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  segment: {
    borderWidth: 0,
    // Paper squares the inner corners of a segment with each of these properties.
    borderRadius: radii.button,
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
    borderBottomLeftRadius: radii.button,
    borderBottomRightRadius: radii.button,
    overflow: 'hidden',
  },
  selectedSegment: { backgroundColor: palette.buttonEnd },
  content: { alignItems: 'center' },
});
