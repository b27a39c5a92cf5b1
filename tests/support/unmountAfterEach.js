import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop before it unmounts, which lets the timers of
// lists and animations update state outside act(). This hook runs before it and unmounts at once.
afterEach(cleanupAsync);
