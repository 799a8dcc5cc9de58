import { HOST_ZONE } from '@halfsies/shared';
import { findPartner } from '#shared/lib';
import { useOpenRoom } from '#shared/model';
import { Touchable } from '#shared/ui';
import { useOpenSheet } from '../../model/sheets';
import { useIsPartnerOnline } from '../../model/useIsPartnerOnline';
import { PartnerTag } from '../PartnerTag';

/** The touch target is taller than the tag, and overhangs it equally above and below. */
const TARGET_OVERHANG = 11;

/** The partner's tag. For the host it is also the button that removes the guest. */
export function PartnerButton() {
  const { room } = useOpenRoom();
  const openSheet = useOpenSheet();
  const isOnline = useIsPartnerOnline();
  const partner = findPartner(room);
  if (!partner || room.zone !== HOST_ZONE || room.status === 'closed') return <PartnerTag />;

  return (
    <Touchable
      label={`Remove ${partner.displayName}, ${isOnline ? 'online' : 'offline'}`}
      onPress={() => openSheet('RemoveGuest')}
      sx={{ maxWidth: '100%', justifyContent: 'center', marginY: -TARGET_OVERHANG }}
    >
      <PartnerTag />
    </Touchable>
  );
}
