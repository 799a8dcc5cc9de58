import { describe, expect, it } from 'vitest';
import { createPlaybackStore } from './playbackStore';

describe('playback store', () => {
  it('advances in proportion to the speed', () => {
    const store = createPlaybackStore(10_000);
    store.setState({ speed: 2 });

    store.getState().advanceBy(1_000);

    expect(store.getState().position).toBe(0.2);
  });

  it('plays a long drawing to its end in 30 seconds', () => {
    const store = createPlaybackStore(3_600_000);

    store.getState().advanceBy(30_000);

    expect(store.getState()).toMatchObject({ position: 1, isPlaying: false });
  });

  it('pauses on a seek', () => {
    const store = createPlaybackStore(10_000);

    store.getState().seekTo(0.5);

    expect(store.getState()).toMatchObject({ position: 0.5, isPlaying: false });
  });

  it('restarts when played from the end', () => {
    const store = createPlaybackStore(10_000);
    store.getState().seekTo(1);

    store.getState().togglePlayback();

    expect(store.getState()).toMatchObject({ position: 0, isPlaying: true });
  });
});
