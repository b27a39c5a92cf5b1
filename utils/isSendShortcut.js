import { Platform } from 'react-native';

// Safari reports the Enter that confirms an IME composition only through this key code.
const IME_KEY_CODE = 229;

/** Returns whether a key event is a plain Enter in a desktop browser. A phone's Enter adds a line. */
export function isSendShortcut({ key, shiftKey, isComposing, keyCode }) {
  if (Platform.OS !== 'web' || window.matchMedia('(pointer: coarse)').matches) return false;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}
