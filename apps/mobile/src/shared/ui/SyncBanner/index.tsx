import { Text, View } from 'dripsy';
import { MAX_COMPACT_FONT_SCALE } from '#shared/config';
import { useIsOffline, useSyncState } from '#shared/model';
import { ProgressBar } from '../ProgressBar';
import { useAnnouncement } from '../useAnnouncement';

const OFFLINE_MESSAGE = 'Offline – strokes will sync when connected';

/** A shorter queue drains before its progress could be read. */
const MIN_QUEUE_LENGTH_FOR_PROGRESS = 10;

export function SyncBanner() {
  const isOffline = useIsOffline();
  const sentFraction = useSyncState(({ pendingCount, sentCount }) => {
    const queueLength = pendingCount + sentCount;
    return pendingCount > 0 && queueLength >= MIN_QUEUE_LENGTH_FOR_PROGRESS ? sentCount / queueLength : null;
  });
  useAnnouncement(isOffline ? OFFLINE_MESSAGE : undefined);

  if (isOffline) {
    return (
      <View role="alert" sx={{ backgroundColor: 'amber', padding: 'xs' }}>
        <Text
          variant="captionBold"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          sx={{ color: 'night', textAlign: 'center' }}
        >
          {OFFLINE_MESSAGE}
        </Text>
      </View>
    );
  }
  if (sentFraction === null) return null;
  return (
    <View sx={{ backgroundColor: 'raised', padding: 'sm' }}>
      <ProgressBar label="Sending your strokes" fraction={sentFraction} />
    </View>
  );
}
