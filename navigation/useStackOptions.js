import { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '../styles/layoutStyles';

/** Returns the `screenOptions` that every stack shares. */
export function useStackOptions() {
  return {
    headerShown: false,
    // Without this, a card on the web grows with its content and its footer scrolls away.
    cardStyle: layoutStyles.fill,
    ...(useReducedMotion() && { animation: 'none' }),
  };
}
