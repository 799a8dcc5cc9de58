import { beforeEach, expect, test, vi } from 'vitest';
import { loadPreferences, updatePreferences, usePreferencesStore } from './preferences';

const storedItems = vi.hoisted(() => new Map<string, string>());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => storedItems.get(key) ?? null,
    setItem: async (key: string, value: string) => void storedItems.set(key, value),
  },
}));

// A lapsed token ends Mina's session without deleting her preferences.
beforeEach(async () => {
  storedItems.clear();
  await loadPreferences('mina');
  updatePreferences({ brush: 'neon' });
});

test("an account's preferences survive another account's session", async () => {
  await loadPreferences('theo');
  updatePreferences({ brush: 'spray' });

  await loadPreferences('mina');

  expect(usePreferencesStore.getState().brush).toBe('neon');
});

test('an account without stored preferences gets the defaults', async () => {
  await loadPreferences('theo');

  expect(usePreferencesStore.getState()).toEqual(usePreferencesStore.getInitialState());
});

test.each([
  ['truncated', '{"state":{"bru'],
  ['not an object', '{"state":7,"version":1}'],
])('an account whose stored preferences are %s gets the defaults', async (_description, text) => {
  storedItems.set('halfsies.preferences.theo', text);

  await loadPreferences('theo');

  expect(usePreferencesStore.getState()).toEqual(usePreferencesStore.getInitialState());
});
