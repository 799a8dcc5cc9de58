import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { TouchRouter } from './TouchRouter';

function createRouter() {
  const outcomes = [];
  const moveView = vi.fn();
  const beginAction = () => ({
    move: () => {},
    finish: () => outcomes.push('finished'),
    cancel: () => outcomes.push('cancelled'),
  });
  return { router: new TouchRouter({ beginAction, moveView, endViewGesture: () => {} }), outcomes, moveView };
}

function tapWithStylus(router) {
  router.handleDown({ id: 0, x: 0, y: 0 }, true);
  router.handleUp({ id: 0, x: 0, y: 0 });
}

function drawDeliberateLine(router, { isStylus = false } = {}) {
  router.handleDown({ id: 0, x: 0, y: 0 }, isStylus);
  vi.advanceTimersByTime(1_000);
  router.handleMove({ id: 0, x: 200, y: 0 });
}

describe('TouchRouter', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('keeps a deliberate line when a second finger lands', () => {
    const { router, outcomes } = createRouter();
    drawDeliberateLine(router);

    router.handleDown({ id: 1, x: 50, y: 50 }, false);

    expect(outcomes).toEqual(['finished']);
  });

  it('keeps a deliberate line when the system takes the touch over', () => {
    const { router, outcomes } = createRouter();
    drawDeliberateLine(router);

    router.handleCancel();

    expect(outcomes).toEqual(['finished']);
  });

  it('draws nothing with the finger that remains after a pinch', () => {
    const { router, outcomes } = createRouter();
    router.handleDown({ id: 0, x: 0, y: 0 }, false);
    router.handleDown({ id: 1, x: 100, y: 0 }, false);

    router.handleUp({ id: 1, x: 100, y: 0 });
    router.handleMove({ id: 0, x: 0, y: 200 });
    router.handleUp({ id: 0, x: 0, y: 200 });

    expect(outcomes).toEqual(['cancelled']);
  });

  it('zooms by the change in the distance between two fingers', () => {
    const { router, moveView } = createRouter();
    router.handleDown({ id: 0, x: 0, y: 0 }, false);
    router.handleDown({ id: 1, x: 100, y: 0 }, false);

    router.handleMove({ id: 1, x: 200, y: 0 });

    expect(moveView).toHaveBeenCalledWith({ from: { x: 50, y: 0 }, to: { x: 100, y: 0 }, zoomFactor: 2 });
  });

  it('discards a cancelled finger’s line soon after a stylus was used', () => {
    const { router, outcomes } = createRouter();
    tapWithStylus(router);
    drawDeliberateLine(router);

    router.handleCancel();

    expect(outcomes).toEqual(['finished', 'cancelled']);
  });

  it('keeps a cancelled finger’s line long after a stylus was used', () => {
    const { router, outcomes } = createRouter();
    tapWithStylus(router);
    vi.advanceTimersByTime(60_000);
    drawDeliberateLine(router);

    router.handleCancel();

    expect(outcomes).toEqual(['finished', 'finished']);
  });

  it('keeps a deliberate stylus line when the system takes the touch over', () => {
    const { router, outcomes } = createRouter();
    drawDeliberateLine(router, { isStylus: true });

    router.handleCancel();

    expect(outcomes).toEqual(['finished']);
  });
});
