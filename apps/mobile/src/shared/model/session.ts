import type { SignInResponse, User } from '@halfsies/shared';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '#shared/lib';

type SessionState = { session: SignInResponse | null };

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null }), {
    name: 'halfsies.session',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    skipHydration: true,
  }),
);

export function saveSession(session: SignInResponse): void {
  useSessionStore.setState({ session });
}

export function updateSessionUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) saveSession({ ...session, user });
}

/** Forgets `token` if it is the current one. The account's outbox stays, to be sent after the next sign-in. */
export function discardSession(token: string): void {
  if (useSessionStore.getState().session?.token === token) useSessionStore.setState({ session: null });
}
