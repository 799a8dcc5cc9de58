import type { ReplayTimeline } from '@halfsies/ink';
import { useEffect, useRef, useState } from 'react';
import { useSkia } from '#shared/lib';
import { PictureBox, SkiaSurface, type SkiaSurfaceHandle } from '#shared/ui';
import type { PlaybackStore } from '../../model/playbackStore';
import { startReplayRenderer } from '../../model/startReplayRenderer';

type Props = { timeline: ReplayTimeline; playback: PlaybackStore };

export function ReplayView({ timeline, playback }: Props) {
  const { Skia: skia } = useSkia();
  const surfaceRef = useRef<SkiaSurfaceHandle>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const surface = surfaceRef.current;
    if (surface && width > 0) return startReplayRenderer({ skia, surface, width, timeline, playback });
  }, [skia, width, timeline, playback]);

  return (
    <PictureBox label="The picture being drawn" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <SkiaSurface ref={surfaceRef} />
    </PictureBox>
  );
}
