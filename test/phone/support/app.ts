import { createRequire } from 'node:module';
import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { Services } from '../../../apps/mobile/src/shared/model';

export const SERVER_URL = process.env.TEST_SERVER_URL;
export const IS_ANDROID = process.env.EXPO_OS === 'android';

/** Slow to load and free of app state, so all launches share one instance of each. */
const SHARED_LIBRARIES = [
  'dripsy',
  'expo',
  'expo-auth-session',
  'expo-clipboard',
  'expo-crypto',
  'expo-file-system',
  'expo-font',
  'expo-linking',
  'expo-media-library',
  'expo-modules-core',
  'expo-router',
  'react',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-worklets',
  'zod',
];

for (const name of SHARED_LIBRARIES) {
  const library = createRequire(__filename)(name);
  jest.doMock(name, () => library);
}

type LaunchOptions = {
  url?: string;
  /** Android has kept the task of the killed app, so `url` arrives as a new intent. */
  isTaskRestored?: boolean;
  services?: Partial<Services>;
};

/** Starts the app as a new process would: all of its modules are loaded afresh, and only `device` persists. */
export async function launchApp({ url, isTaskRestored, services }: LaunchOptions = {}) {
  await killApp();
  device.latestUrl = url ?? null;
  if (!isTaskRestored) device.taskUrl = device.latestUrl;

  let app;
  jest.isolateModules(
    () => (app = jest.requireActual('./createApp').createApp({ serverUrl: SERVER_URL, ...services })),
  );
  render(app);
}

export async function killApp() {
  // Closed before the unmount, so that no cleanup code can write to it.
  device.database?.close();
  device.database = null;
  await cleanupAsync();
  for (const cleanUp of device.cleanupCallbacks.splice(0)) cleanUp();
  for (const eventName of ['url', 'change']) DeviceEventEmitter.removeAllListeners(eventName);
  device.frame = null;
}

export function emitNativeEvent(name: string, payload?: unknown) {
  DeviceEventEmitter.emit(name, payload);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}
