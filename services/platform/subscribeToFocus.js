import { AppState } from 'react-native';

/** Reports each move of the app between foreground and background. */
export function subscribeToFocus(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
