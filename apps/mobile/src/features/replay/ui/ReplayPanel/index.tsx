import { createReplayTimeline, type ZoneStrokes } from '@halfsies/ink';
import { useCallback, useMemo } from 'react';
import { useSkia, type ImageFile, type JobOptions } from '#shared/lib';
import { useOpenRoom } from '#shared/model';
import { ImageActions, SheetColumns } from '#shared/ui';
import { encodeReplayGif } from '../../lib/encodeReplayGif';
import { createPlaybackStore } from '../../model/playbackStore';
import { PlaybackControls } from '../PlaybackControls';
import { ReplayView } from '../ReplayView';

type Props = { strokes: ZoneStrokes };

export function ReplayPanel({ strokes }: Props) {
  const { Skia } = useSkia();
  const { code } = useOpenRoom().room;
  const timeline = useMemo(() => createReplayTimeline(strokes), [strokes]);
  const playback = useMemo(() => createPlaybackStore(timeline.durationMs), [timeline]);

  const createImage = useCallback(
    async (options: JobOptions): Promise<ImageFile> => ({
      name: `halfsies-${code}.gif`,
      mimeType: 'image/gif',
      bytes: await encodeReplayGif(Skia, timeline, options),
    }),
    [Skia, code, timeline],
  );

  return (
    <SheetColumns leading={<ReplayView timeline={timeline} playback={playback} />}>
      <PlaybackControls playback={playback} />
      <ImageActions createImage={createImage} progressLabel="Making your GIF" saveLabel="Save GIF" />
    </SheetColumns>
  );
}
