import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '#shared/lib';

export type SignInAttempt = { clientId: string; redirectUri: string; state: string; nonceSecret: string };

type SignInState = {
  /** On disk, because Android may kill the app while Google's page is open. */
  attempt: SignInAttempt | null;
  hasFailed: boolean;
};

export const useSignInStore = create<SignInState>()(
  persist((): SignInState => ({ attempt: null, hasFailed: false }), {
    name: 'halfsies.sign-in',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ attempt }) => ({ attempt }),
    skipHydration: true,
  }),
);
