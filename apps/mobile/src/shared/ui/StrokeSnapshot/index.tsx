import type { ZoneStrokes } from '@halfsies/ink';
import { useState, type ReactNode } from 'react';
import { useRoomSessionState } from '#shared/model';
import { ProgressBar } from '../ProgressBar';

type Props = { children: (strokes: ZoneStrokes) => ReactNode };

/** Waits until the room has loaded, then holds its finished strokes still while the partner draws on. */
export function StrokeSnapshot({ children }: Props) {
  const [snapshot, setSnapshot] = useState<ZoneStrokes | null>(null);
  const loadProgress = useRoomSessionState((state) => (state.isHydrated ? state.catchUpProgress : 0));
  const strokes = useRoomSessionState((state) => snapshot ?? state.strokes);

  if (snapshot) return children(snapshot);
  if (loadProgress === null) setSnapshot(strokes);
  return <ProgressBar label="Loading the picture" fraction={loadProgress ?? 1} />;
}
