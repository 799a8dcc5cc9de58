import { ERROR_MESSAGES, parseRoomCode } from '@halfsies/shared';
import type { ReactNode } from 'react';
import { MessageScreen } from '#shared/ui';
import { RoomProvider } from './RoomProvider';
import { SeatGuard } from './SeatGuard';

type Props = { codeParameter: string; children: ReactNode };

/** Renders its children once the user has a seat in the room and the room is open. */
export function RoomGuard({ codeParameter, children }: Props) {
  const code = parseRoomCode(codeParameter);
  if (!code) return <MessageScreen title="That link is incomplete" description={ERROR_MESSAGES.invalid_room_code} />;
  return (
    <SeatGuard key={code} code={code}>
      <RoomProvider code={code}>{children}</RoomProvider>
    </SeatGuard>
  );
}
