import 'react-native-gesture-handler/jestSetup';

// jest-expo replaces this module with its own mock, which has no File.
jest.mock('expo-file-system', () => jest.requireActual('../fakes/expo-file-system'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Any warning fails the test, apart from the one that @react-navigation/stack causes by being imported.
const warnings = [];
console.warn = console.error = (...words) => warnings.push(words.join(' '));
afterEach(() => {
  expect(warnings.splice(0).filter((text) => !text.startsWith('InteractionManager'))).toEqual([]);
});

globalThis.expo.reloadAppAsync = jest.fn();
