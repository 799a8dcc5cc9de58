import 'react-native-gesture-handler/jestSetup';
import './silentConsole';
import '../native/expoModules';
import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { SKIA_VIEW_API } from '../native/skia';
import * as mockSqlite from '../native/sqlite';
import { killApp } from './app';
import { Device } from './device';

configure({ asyncUtilTimeout: 60_000 });

// React Native's mocks of these two modules deliver no events.
jest.mocked(Linking.getInitialURL).mockImplementation(async () => device.taskUrl);
for (const { addEventListener } of [Linking, AppState]) {
  jest.mocked(addEventListener).mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));
}

// A real server answers at any time, so state updates cannot all be wrapped in act().
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false, SkiaViewApi: SKIA_VIEW_API });

jest.mock('expo-sqlite', () => mockSqlite);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), close: jest.fn(), captureException: jest.fn() }));

jest.mock('@shopify/react-native-skia', () => ({
  ...globalThis.headlessSkia,
  SkiaPictureView: jest.requireActual('../native/skia').SkiaPictureView,
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => globalThis.device.asyncStorage.get(key) ?? null,
  setItem: async (key: string, value: string) => void globalThis.device.asyncStorage.set(key, value),
  removeItem: async (key: string) => void globalThis.device.asyncStorage.delete(key),
}));

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `halfsies://${path}`,
  getLinkingURL: () => globalThis.device.latestUrl,
  clearInitialURL: () => (globalThis.device.latestUrl = null),
}));

beforeEach(() => {
  globalThis.device = new Device();
});

afterEach(async () => {
  await killApp();
  device.erase();
});
