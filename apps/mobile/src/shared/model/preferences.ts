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
    onRehydrateStorage: () => (_state, error) => {
      // A failed read leaves the previous account's values, including its room codes, in the store.
      if (error) resetPreferences();
    },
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

function resetPreferences(): void {
  updatePreferences(usePreferencesStore.getInitialState());
}

export function deletePreferences(): void {
  resetPreferences();
  usePreferencesStore.persist.clearStorage();
}
