import type { Zone } from '@halfsies/shared';
import { View } from 'dripsy';
import type { ColorName } from '#shared/config';
import { CompactText } from '#shared/ui';

type Props = { zone: Zone; name: string; isOwn?: boolean; isOnline?: boolean };

const ZONE_COLORS: Record<Zone, ColorName> = { left: 'rose', right: 'violet' };

export function NameTag({ zone, name, isOwn = false, isOnline }: Props) {
  return (
    <View
      variant="layout.row"
      sx={{ maxWidth: '100%', paddingX: 6, backgroundColor: ZONE_COLORS[zone], pointerEvents: 'none' }}
    >
      {isOnline !== undefined && (
        <View
          accessible
          role="img"
          aria-label={isOnline ? 'Online' : 'Offline'}
          sx={{
            width: 9,
            height: 9,
            marginRight: 4,
            borderWidth: 2,
            borderColor: isOnline ? 'mint' : 'paper',
            backgroundColor: isOnline ? 'mint' : 'transparent',
          }}
        />
      )}
      <CompactText variant="small" sx={{ color: 'paper', flexShrink: 1 }}>
        {name}
      </CompactText>
      {isOwn && (
        <CompactText variant="small" sx={{ color: 'paper', flexShrink: 0 }}>
          {'\u00A0(you)'}
        </CompactText>
      )}
    </View>
  );
}
