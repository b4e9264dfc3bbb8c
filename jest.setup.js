/* eslint-env jest */
require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Every test starts on a Monday at 09:00 in Mexico City, with no timer left from the one before.
beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(new Date('2027-01-11T15:00:00Z'));
});
