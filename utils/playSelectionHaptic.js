import * as Haptics from 'expo-haptics';

/** Gives the light tap that accompanies a selection. */
export function playSelectionHaptic() {
  // A device without a vibration motor rejects; the selection itself is unaffected.
  Haptics.selectionAsync().catch(() => {});
}
