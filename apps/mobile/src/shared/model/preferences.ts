import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferencesSchema, type Preferences } from './preferencesSchema';

const STORAGE_KEY_PREFIX = 'halfsies.preferences';

/** The signed-in account's preferences on this device. */
export const usePreferencesStore = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: STORAGE_KEY_PREFIX,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => preferencesSchema.parse(stored ?? {}),
    skipHydration: true,
  }),
);

export async function loadPreferences(userId: string): Promise<void> {
  usePreferencesStore.persist.setOptions({ name: `${STORAGE_KEY_PREFIX}.${userId}` });
  await usePreferencesStore.persist.rehydrate();
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

export function deletePreferences(): void {
  updatePreferences(usePreferencesStore.getInitialState());
  usePreferencesStore.persist.clearStorage();
}
