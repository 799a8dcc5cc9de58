import { Text, View } from 'dripsy';
import { Linking } from 'react-native';
import type { ImageOutcome } from '#shared/lib';
import { Button } from '../Button';
import { useAnnouncement } from '../useAnnouncement';

type Props = { outcome: Exclude<ImageOutcome, 'shared'> };

const MESSAGES: Record<Props['outcome'], string> = {
  saved: 'Saved to your photos',
  downloaded: 'Saved to your downloads',
  permission_denied: 'To save, allow Halfsies to add photos in your phone’s settings. You can still use Share.',
};

export function OutcomeMessage({ outcome }: Props) {
  const isDenied = outcome === 'permission_denied';
  useAnnouncement(MESSAGES[outcome]);
  return (
    <View role="alert" sx={{ gap: 8 }}>
      <Text variant="small" sx={{ color: isDenied ? 'amber' : 'mint', textAlign: 'center' }}>
        {MESSAGES[outcome]}
      </Text>
      {isDenied && <Button label="Open settings" tone="neutral" onPress={() => void Linking.openSettings()} />}
    </View>
  );
}
