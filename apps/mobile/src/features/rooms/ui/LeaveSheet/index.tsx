import { FORMER_ARTIST_NAME, HOST_ZONE } from '@halfsies/shared';
import { Text } from 'dripsy';
import { navigateHome } from '#shared/lib';
import { useAccount, useOpenRoom, useRoomSessionState } from '#shared/model';
import { Button, RequestFailure, Sheet } from '#shared/ui';
import { useMemberRemoval } from '../../api/useMemberRemoval';
import { deleteLocalRoom } from '../../model/recentRooms';

type Props = { onClose: () => void };

export function LeaveSheet({ onClose }: Props) {
  const account = useAccount();
  const { session, room } = useOpenRoom();
  const { code, zone } = room;
  // The server refuses strokes from a seat that has been given up.
  const hasUnsentChanges = useRoomSessionState((state) => state.hasUnsentChanges);
  const removal = useMemberRemoval(code, zone, async () => {
    navigateHome();
    await deleteLocalRoom(account, code);
  });
  const consequence = zone === HOST_ZONE ? 'you can’t get your half back' : 'someone else can take your seat';

  function keepSeat(): void {
    onClose();
    navigateHome();
  }

  async function leaveForGood(): Promise<void> {
    // Another browser tab may have added changes.
    await account.sync.reloadOutbox();
    if (!session.state.getState().hasUnsentChanges) removal.mutate();
  }

  return (
    <Sheet title="Heading out?" onClose={onClose}>
      <Text variant="small">Keep your seat and come back any time from Recent rooms.</Text>
      <Button label="Keep my seat" onPress={keepSeat} />
      <Text variant="small">
        {hasUnsentChanges
          ? 'You can leave for good once your last strokes have been sent.'
          : `If you leave for good, your strokes stay as “${FORMER_ARTIST_NAME}” and ${consequence}.`}
      </Text>
      <RequestFailure error={removal.error} onRetry={() => void leaveForGood()} />
      <Button
        label="Leave for good"
        tone="danger"
        isBusy={removal.isPending}
        isDisabled={hasUnsentChanges}
        onPress={() => void leaveForGood()}
      />
    </Sheet>
  );
}
