import { Button, RequestFailure } from '#shared/ui';
import { useRoomCreation } from '../../api/useRoomCreation';
import { navigateToRoomAsMember } from '../../model/roomEntry';

export function CreateRoomButton() {
  const creation = useRoomCreation();
  const createRoom = () => creation.mutate(undefined, { onSuccess: ({ code }) => navigateToRoomAsMember(code) });
  return (
    <>
      <Button label="Create room" icon="plus" isBusy={creation.isPending} onPress={createRoom} sx={{ minHeight: 60 }} />
      <RequestFailure error={creation.error} onRetry={createRoom} />
    </>
  );
}
