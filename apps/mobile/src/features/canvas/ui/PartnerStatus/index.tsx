import { Text } from 'dripsy';
import { BRUSH_LABELS, MAX_COMPACT_FONT_SCALE } from '#shared/config';
import { findPartner } from '#shared/lib';
import { useOpenRoom, useRoomSessionState } from '#shared/model';
import { Button } from '#shared/ui';
import { useIsPartnerOnline } from '../../model/useIsPartnerOnline';
import { useRoomSharing } from '../../model/useRoomSharing';

/** What the partner is doing, or the way to invite one. */
export function PartnerStatus() {
  const { room } = useOpenRoom();
  const { shareLink } = useRoomSharing();
  const isOnline = useIsPartnerOnline();
  const brush = useRoomSessionState((state) => state.partnerBrush);

  function describeActivity(): string {
    if (!isOnline) return 'Offline';
    if (brush === null) return 'Online';
    return brush === 'eraser' ? 'Erasing' : `Drawing with ${BRUSH_LABELS[brush]}`;
  }

  if (room.status === 'waiting') return <Button label="Invite" icon="upload" tone="secondary" onPress={shareLink} />;
  if (!findPartner(room)) return null;
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      sx={{ backgroundColor: 'night', paddingX: 'xs', pointerEvents: 'none' }}
    >
      {describeActivity()}
    </Text>
  );
}
