import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Returns whether the phone's on-screen keyboard is open. Always false on the web. */
export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
