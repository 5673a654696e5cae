import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native node handles, which the bottom sheet reports on every opening.
const { warn } = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...details);
};

// A session of the previous test would otherwise keep polling its simulator.
afterEach(() => jest.clearAllTimers());
