import { View } from 'dripsy';
import { StyleSheet } from 'react-native';
import { useOpenRoom, useRoomSessionState } from '#shared/model';
import { ProgressBar, SyncBanner } from '#shared/ui';
import { useIsSustained } from '../../model/useIsSustained';

type Props = { paintProgress: number };

/** Shorter work finishes before a progress bar could be read. */
const PROGRESS_DELAY_MS = 250;

/** Lies over the bottom of the stage, so that a banner never moves the canvas. */
export function StageBanners({ paintProgress }: Props) {
  const isClosed = useOpenRoom().room.status === 'closed';
  const catchUpProgress = useRoomSessionState((state) => state.catchUpProgress);
  const isRetrying = useRoomSessionState((state) => state.loadStatus === 'retrying');
  const isLoading = useIsSustained(catchUpProgress !== null || paintProgress < 1, PROGRESS_DELAY_MS);

  return (
    <View sx={{ justifyContent: 'flex-end', pointerEvents: 'none' }} style={StyleSheet.absoluteFill}>
      {isLoading && (
        <View sx={{ backgroundColor: 'raised', padding: 'sm' }}>
          <ProgressBar
            label={isRetrying ? 'Loading failed – trying again' : 'Painting the picture'}
            fraction={(catchUpProgress ?? 1) * paintProgress}
          />
        </View>
      )}
      {!isClosed && <SyncBanner />}
    </View>
  );
}
