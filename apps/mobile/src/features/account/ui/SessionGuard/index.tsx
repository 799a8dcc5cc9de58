import { parseRoomCode } from '@halfsies/shared';
import { router, useFocusEffect, useLocalSearchParams, usePathname } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useDeviceStore, useSessionStore } from '#shared/model';
import { AccountProvider } from '../AccountProvider';

type Props = { children: ReactNode };

function SignInRedirect({ inviteCode }: { inviteCode: string | null }) {
  useFocusEffect(
    useCallback(() => {
      if (inviteCode) useDeviceStore.setState({ pendingInviteCode: inviteCode });
      // An invite may have opened over Sign-in, which must not stay under Home as a second copy.
      router.dismissTo('/sign-in');
    }, [inviteCode]),
  );
  return null;
}

/** Renders its children for a signed-in user. Anyone else goes to Sign-in, and their invite is kept for afterwards. */
export function SessionGuard({ children }: Props) {
  const session = useSessionStore((state) => state.session);
  // When a link starts the app on Android, only the parameters hold its code: the pathname is still "/".
  const { code } = useLocalSearchParams<{ code?: string }>();
  const pathname = usePathname();
  // A room that is open when a session ends is no invite: the next user may be someone else.
  const [inviteCode] = useState(() => (session ? null : parseRoomCode(code ?? pathname)));
  if (!session) return <SignInRedirect inviteCode={inviteCode} />;
  return (
    <AccountProvider key={session.token} userId={session.user.id} token={session.token}>
      {children}
    </AccountProvider>
  );
}
