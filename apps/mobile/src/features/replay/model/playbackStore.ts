import { createStore, type StoreApi } from 'zustand';

export const PLAYBACK_SPEEDS = [0.5, 1, 2, 4] as const;

/** A longer drawing is sped up to last this long at 1×. */
const MAX_PLAYBACK_DURATION_MS = 30_000;

type PlaybackState = {
  /** From 0, the empty canvas, to 1, the finished picture. */
  position: number;
  isPlaying: boolean;
  speed: (typeof PLAYBACK_SPEEDS)[number];
  togglePlayback: () => void;
  seekTo: (position: number) => void;
  advanceBy: (elapsedMs: number) => void;
};

export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(timelineDurationMs: number): PlaybackStore {
  const durationMs = Math.min(timelineDurationMs, MAX_PLAYBACK_DURATION_MS);
  return createStore<PlaybackState>((set) => ({
    position: 0,
    isPlaying: true,
    speed: 1,
    togglePlayback: () =>
      set(({ isPlaying, position }) => ({ isPlaying: !isPlaying, position: position === 1 ? 0 : position })),
    seekTo: (position) => set({ position, isPlaying: false }),
    advanceBy: (elapsedMs) =>
      set((state) => {
        const position = Math.min(state.position + (elapsedMs * state.speed) / durationMs, 1);
        return { position, isPlaying: position < 1 };
      }),
  }));
}
