import { ERROR_MESSAGES, parseRoomCode } from '@halfsies/shared';
import type { ReactNode } from 'react';
import { LoadingScreen, MessageScreen } from '#shared/ui';
import { useInviteSeat } from '../../model/useInviteSeat';
import { useRoomSession } from '../../model/useRoomSession';
import { RoomProvider } from './RoomProvider';

type Props = { codeParameter: string; children: ReactNode };

function RoomLoader({ code, children }: { code: string; children: ReactNode }) {
  const { isSettled, failure } = useInviteSeat(code);
  // Also after a failure: a member's request fails offline and in a closed room, and both still open.
  const session = useRoomSession(code, isSettled);
  if (!isSettled || !session) return <LoadingScreen message="Opening the room…" />;
  return (
    <RoomProvider session={session} seatFailure={failure}>
      {children}
    </RoomProvider>
  );
}

/** Renders its children once the user has a seat in the room and the room is open. */
export function RoomGuard({ codeParameter, children }: Props) {
  const code = parseRoomCode(codeParameter);
  if (!code) return <MessageScreen title="That link is incomplete" description={ERROR_MESSAGES.invalid_room_code} />;
  return (
    <RoomLoader key={code} code={code}>
      {children}
    </RoomLoader>
  );
}
