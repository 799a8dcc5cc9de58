import { parseRoomCode } from '@halfsies/shared';
import { Redirect, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDeviceStore, useSessionStore } from '#shared/model';
import { AccountProvider } from '../AccountProvider';

type Props = { children: ReactNode };

function SignInRedirect() {
  const inviteCode = parseRoomCode(usePathname());
  useEffect(() => {
    if (inviteCode) useDeviceStore.setState({ pendingInviteCode: inviteCode });
  }, [inviteCode]);
  return <Redirect href="/sign-in" />;
}

/** Renders its children for a signed-in user. Anyone else goes to Sign-in, and their invite is kept for afterwards. */
export function SessionGuard({ children }: Props) {
  const session = useSessionStore((state) => state.session);
  if (!session) return <SignInRedirect />;
  return (
    <AccountProvider key={session.token} userId={session.user.id} token={session.token}>
      {children}
    </AccountProvider>
  );
}
