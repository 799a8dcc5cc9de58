import { FORMER_ARTIST_NAME, GUEST_ZONE } from '@halfsies/shared';
import { findPartner } from '#shared/lib';
import { useOpenRoom } from '#shared/model';
import { ConfirmSheet } from '#shared/ui';
import { useMemberRemoval } from '../../api/useMemberRemoval';

type Props = { onClose: () => void };

export function RemoveGuestSheet({ onClose }: Props) {
  const { room } = useOpenRoom();
  const removal = useMemberRemoval(room.code, GUEST_ZONE);
  return (
    <ConfirmSheet
      title={`Remove ${findPartner(room)?.displayName ?? 'your guest'}?`}
      paragraphs={[
        'They leave at once and can’t come back with this code.',
        `Their strokes stay as “${FORMER_ARTIST_NAME}”, and the seat is free for someone else.`,
      ]}
      confirmLabel="Remove guest"
      mutation={removal}
      onClose={onClose}
    />
  );
}
