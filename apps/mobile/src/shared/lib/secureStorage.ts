import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** On iOS: still writable if the screen locks during a request, and never restored from a backup to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Calls `listener` when another instance of the app changes the storage. A phone runs only one. */
export const subscribeToSecureStorage: (listener: () => void) => () => void = () => () => {};
