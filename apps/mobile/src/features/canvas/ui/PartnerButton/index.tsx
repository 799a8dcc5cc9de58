import { STAGE_PADDING } from '@halfsies/ink';
import { HOST_ZONE } from '@halfsies/shared';
import { findPartner } from '#shared/lib';
import { useOpenRoom } from '#shared/model';
import { Touchable } from '#shared/ui';
import { useOpenSheet } from '../../model/sheets';
import { useIsPartnerOnline } from '../../model/useIsPartnerOnline';
import { PartnerTag } from '../PartnerTag';

/** The touch target extends past the tag. The stage would clip more than its padding at the top. */
const TARGET_OVERHANG = { top: STAGE_PADDING, bottom: 14 };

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
      sx={{
        maxWidth: '100%',
        paddingTop: TARGET_OVERHANG.top,
        marginTop: -TARGET_OVERHANG.top,
        paddingBottom: TARGET_OVERHANG.bottom,
        marginBottom: -TARGET_OVERHANG.bottom,
      }}
    >
      <PartnerTag />
    </Touchable>
  );
}
