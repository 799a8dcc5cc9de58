import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain; the server's content security policy keeps foreign scripts out. */
export const secureStorage: StateStorage = window.localStorage;

export function subscribeToSecureStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
