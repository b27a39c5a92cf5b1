import { Pressable, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '../../utils/playSelectionHaptic';

const SELECTION_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: press feedback, and a haptic for selection roles. */
export default function Touchable({ role = 'button', onPress, style, ...pressableProps }) {
  const isSelection = SELECTION_ROLES.includes(role);

  function handlePress() {
    if (isSelection) playSelectionHaptic();
    onPress();
  }

  // react-native-web activates only buttons with the space bar.
  function handleKeyDown(event) {
    if (event.key !== ' ' || pressableProps.disabled) return;
    event.preventDefault();
    handlePress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      onKeyDown={isSelection ? handleKeyDown : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});
