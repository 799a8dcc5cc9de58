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
      title="Remove your guest?"
      paragraphs={[
        `This takes ${findPartner(room)?.displayName ?? 'them'} out at once. They can’t come back with this code.`,
        `Their strokes stay as “${FORMER_ARTIST_NAME}”, and the seat is free for someone else.`,
      ]}
      confirmLabel="Remove guest"
      mutation={removal}
      onClose={onClose}
    />
  );
}
