import type { RecentRoom } from '@halfsies/shared';
import { Image, View } from 'dripsy';
import { CompactText, Frame, Icon, Touchable } from '#shared/ui';
import { useThumbnail } from '../../api/useThumbnail';
import { formatLastActive } from '../../lib/formatLastActive';
import { navigateToRoomAsMember } from '../../model/roomEntry';

type Props = { room: RecentRoom };

const THUMBNAIL_SIZE = { width: 96, height: 67 };

function describePartner({ partnerName, status }: RecentRoom): string {
  if (partnerName !== null) return `with ${partnerName}`;
  return status === 'closed' ? 'Just you' : 'Waiting for partner';
}

export function RecentRoomRow({ room }: Props) {
  const thumbnailUri = useThumbnail(room);
  const partner = describePartner(room);
  const activity = room.status === 'closed' ? 'Closed · view only' : formatLastActive(room.lastActiveAt);

  return (
    <Touchable
      label={`${room.code}, ${partner}, ${activity}`}
      onPress={() => navigateToRoomAsMember(room.code)}
      sx={{ marginBottom: 'sm' }}
    >
      <Frame variant="layout.row" sx={{ backgroundColor: 'panel', padding: 'sm' }}>
        <View aria-hidden variant="layout.center" sx={{ ...THUMBNAIL_SIZE, backgroundColor: 'raised' }}>
          {thumbnailUri ? (
            <Image source={{ uri: thumbnailUri }} sx={THUMBNAIL_SIZE} />
          ) : (
            <Icon name="images" color="disabled" />
          )}
        </View>
        <View sx={{ flex: 1, paddingLeft: 12 }}>
          <CompactText variant="smallBold" numberOfLines={2} sx={{ color: 'mint' }}>
            {room.code}
          </CompactText>
          <CompactText variant="small" numberOfLines={2} sx={{ color: 'text' }}>
            {partner}
          </CompactText>
          <CompactText variant="caption" numberOfLines={2}>
            {activity}
          </CompactText>
        </View>
        <Icon name="chevronRight" />
      </Frame>
    </Touchable>
  );
}
