import { setUpTests } from 'react-native-reanimated';
import './seed-property-tests';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('expo-font', () => ({ useFonts: jest.fn(() => [true, null]) }));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn(async () => {}) }));
jest.mock('expo-system-ui', () => ({
  setBackgroundColorAsync: jest.fn(async () => {})
}));
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../app.json').expo
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync
}));

// Jest has no layout engine, so FlashList gets a 390 × 900 viewport and 60-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 })
}));

// The real sheet opens and closes only after native layout events.
jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual('./fake-bottom-sheet').fakeBottomSheetModule
);

setUpTests();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.setSystemTime(new Date('2026-06-15T18:00'));
  jest.spyOn(console, 'error');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
