import type { ZoneStrokes } from '@halfsies/ink';
import { useState, type ReactNode } from 'react';
import { useRoomSessionState } from '#shared/model';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { ProgressBar } from '../ProgressBar';

type Props = { children: (strokes: ZoneStrokes) => ReactNode };

/** Waits until the room has loaded, then holds its finished strokes still while the partner draws on. */
export function StrokeSnapshot({ children }: Props) {
  const [snapshot, setSnapshot] = useState<ZoneStrokes | null>(null);
  const loadStatus = useRoomSessionState((state) => state.loadStatus);
  const catchUpProgress = useRoomSessionState((state) => state.catchUpProgress);
  const strokes = useRoomSessionState((state) => snapshot ?? state.strokes);

  if (snapshot) return children(snapshot);
  if (loadStatus === 'retrying' || loadStatus === 'incomplete') {
    return (
      <>
        <ErrorText message="Some strokes couldn’t be loaded yet – still trying" />
        <Button label="Continue without them" tone="neutral" onPress={() => setSnapshot(strokes)} />
      </>
    );
  }
  if (loadStatus === 'complete') setSnapshot(strokes);
  return <ProgressBar label="Loading the picture" fraction={catchUpProgress ?? 0} />;
}
