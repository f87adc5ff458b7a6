import 'react-native-gesture-handler/jestSetup';

// jest-expo replaces this module with its own mock, which has no File.
jest.mock('expo-file-system', () => jest.requireActual('../fakes/expo-file-system'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// There is no layout engine here, so the list is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(70),
  };
});

// Any warning fails the test, apart from the one that @react-navigation/stack causes by being imported.
const warnings = [];
console.warn = console.error = (...words) => warnings.push(words.join(' '));
afterEach(() => {
  expect(warnings.splice(0).filter((text) => !text.startsWith('InteractionManager'))).toEqual([]);
});

globalThis.expo.reloadAppAsync = jest.fn();
