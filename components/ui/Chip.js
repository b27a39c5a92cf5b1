import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, textStyles } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A chip that is one control, with a full-height touch target around it. */
export default function Chip({ label, isRemovable = false, ...touchableProps }) {
  return (
    <Touchable
      aria-label={isRemovable ? `Remove ${label}` : label}
      style={styles.target}
      {...touchableProps}
    >
      <PaperChip
        compact
        aria-hidden
        accessibilityRole="none"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.chip, layoutStyles.shrink, isRemovable && styles.removableChip]}
        textStyle={textStyles.label}
      >
        {label}
      </PaperChip>
      {isRemovable && <Icon name="close" size={16} style={styles.removeIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.chip,
  },
  chip: { borderRadius: radii.chip, paddingHorizontal: 2, pointerEvents: 'none' },
  removableChip: { paddingRight: 20 },
  removeIcon: { position: 'absolute', right: 8 },
});
