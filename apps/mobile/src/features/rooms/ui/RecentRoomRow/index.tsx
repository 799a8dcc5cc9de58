import type { RecentRoom } from '@halfsies/shared';
import { Image, Text, View } from 'dripsy';
import { Frame, Icon, Touchable } from '#shared/ui';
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
          <Text variant="smallBold" sx={{ color: 'mint' }}>
            {room.code}
          </Text>
          <Text variant="small" numberOfLines={1} sx={{ color: 'text' }}>
            {partner}
          </Text>
          <Text variant="caption">{activity}</Text>
        </View>
        <Icon name="chevronRight" />
      </Frame>
    </Touchable>
  );
}
