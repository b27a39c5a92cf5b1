import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// With reduced motion, no screen transition is still running when a test ends.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The preset reports version 0.0, for which Paper's Chip animates an unsupported shadow style.
Platform.constants.reactNativeVersion.minor = 86;

configure({ asyncUtilTimeout: 10_000 });
