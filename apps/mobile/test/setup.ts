import 'expo-router/testing-library';

import { View } from 'react-native';

import { loadSqlite } from './fakes/sqlite';

// The router's testing library installs Reanimated's mock, which crashes the bottom sheet.
jest.dontMock('react-native-reanimated');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeAll(loadSqlite);
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-04-14T10:00:00Z') });
  // A dropdown opens only once it has been measured.
  jest.spyOn(View.prototype as View, 'measureInWindow').mockImplementation((report) => report(0, 0, 320, 48));
});
afterEach(() => jest.clearAllTimers());
