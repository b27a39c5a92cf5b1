import { StyleSheet } from 'react-native';

import { palette, radii } from '../../styles/theme';
import Touchable from './Touchable';

/** A card that is one control. Passing `isSelected` makes it a radio option. */
export default function PressableCard({ isSelected, style, ...touchableProps }) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    backgroundColor: palette.card,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.selectedCard, borderColor: palette.selection },
});
