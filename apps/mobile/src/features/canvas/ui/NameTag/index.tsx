import type { Zone } from '@halfsies/shared';
import { View } from 'dripsy';
import type { ColorName } from '#shared/config';
import { CompactText } from '#shared/ui';

type Props = { zone: Zone; name: string; isOnline?: boolean };

const ZONE_COLORS: Record<Zone, ColorName> = { left: 'rose', right: 'violet' };

export function NameTag({ zone, name, isOnline }: Props) {
  return (
    <View
      variant="layout.row"
      sx={{ maxWidth: '100%', gap: 6, paddingX: 'sm', backgroundColor: ZONE_COLORS[zone], pointerEvents: 'none' }}
    >
      {isOnline !== undefined && (
        <View
          accessible
          role="img"
          aria-label={isOnline ? 'Online' : 'Offline'}
          sx={{
            width: 9,
            height: 9,
            borderWidth: 2,
            borderColor: isOnline ? 'mint' : 'paper',
            backgroundColor: isOnline ? 'mint' : 'transparent',
          }}
        />
      )}
      <CompactText variant="small" sx={{ color: 'paper', flexShrink: 1 }}>
        {name}
      </CompactText>
    </View>
  );
}
