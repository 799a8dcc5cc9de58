import { describe, expect, it } from 'vitest';
import { createReplayTimeline } from './createReplayTimeline';

function createStroke(id, intervals) {
  return { id, points: [0, 0, 0, ...intervals.flatMap((intervalMs) => [10, 0, intervalMs])] };
}

describe('createReplayTimeline', () => {
  const strokes = {
    left: [createStroke('left-1', [50, 50]), createStroke('left-2', [])],
    right: [createStroke('right-1', [100, 100, 100])],
  };
  const timeline = createReplayTimeline(strokes);

  it('starts with an empty canvas', () => {
    expect(timeline.getFrame(0)).toEqual({ finished: { left: [], right: [] }, live: [] });
  });

  it('ends with the whole picture', () => {
    expect(timeline.getFrame(timeline.durationMs)).toEqual({ finished: strokes, live: [] });
  });

  it('plays both zones at once, at their own pace', () => {
    expect(timeline.getFrame(180).live).toEqual([createStroke('left-1', [50]), createStroke('right-1', [])]);
  });

  it('shortens a long pause inside a stroke', () => {
    expect(createReplayTimeline({ left: [createStroke('paused', [60_000])], right: [] }).durationMs).toBe(240);
  });

  it('ignores time that runs backwards', () => {
    expect(createReplayTimeline({ left: [createStroke('reversed', [-500, 30])], right: [] }).durationMs).toBe(150);
  });
});
