export type FrameLoop = { requestFrame: () => void; stop: () => void };

/**
 * Calls `renderFrame` on request, and on each following animation frame while it returns true.
 * An idle loop renders in a microtask, so that ink reaches the screen in the frame of its touch.
 */
export function createFrameLoop(renderFrame: () => boolean): FrameLoop {
  let isDirty = false;
  let isScheduled = false;
  let isStopped = false;

  function runFrame(): void {
    isScheduled = isDirty && !isStopped;
    if (!isScheduled) return;
    requestAnimationFrame(runFrame);
    isDirty = false;
    if (renderFrame()) isDirty = true;
  }

  return {
    requestFrame() {
      isDirty = true;
      if (isScheduled) return;
      isScheduled = true;
      queueMicrotask(runFrame);
    },
    stop() {
      isStopped = true;
    },
  };
}
