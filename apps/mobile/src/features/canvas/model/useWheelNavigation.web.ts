import { clamp } from '@halfsies/shared';
import { useEffect } from 'react';
import type { UseWheelNavigation } from './useWheelNavigation';
import { useViewportStore } from './viewportStore';

const GESTURE_END_DELAY_MS = 150;
const ZOOM_PER_WHEEL_PIXEL = 0.01;

/** One notch of a mouse wheel reports about 100 pixels; a trackpad pinch reports a few. */
const MAX_ZOOM_DELTA = 25;

/**
 * Scrolling pans. With Ctrl or Cmd, which is also how a browser reports a trackpad pinch, it zooms;
 * so does a scroll that starts with the whole canvas in view, where there is nothing to pan to.
 */
export const useWheelNavigation: UseWheelNavigation = (target) => {
  const viewportStore = useViewportStore();

  useEffect(() => {
    const element = target.current as HTMLElement | null;
    if (!element) return;
    const { moveView, endViewGesture } = viewportStore.getState();
    let gestureEndTimer: ReturnType<typeof setTimeout> | undefined;
    let startedOnWholeCanvas = false;

    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { isMoving, viewport } = viewportStore.getState();
      if (!isMoving) startedOnWholeCanvas = viewport.split === null;

      const bounds = element.getBoundingClientRect();
      const from = { x: event.clientX - bounds.left, y: event.clientY - bounds.top };
      if (event.ctrlKey || event.metaKey || startedOnWholeCanvas) {
        const delta = clamp(event.deltaY, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA);
        moveView({ from, to: from, zoomFactor: Math.exp(-delta * ZOOM_PER_WHEEL_PIXEL) });
      } else {
        moveView({ from, to: { x: from.x - event.deltaX, y: from.y - event.deltaY }, zoomFactor: 1 });
      }
      clearTimeout(gestureEndTimer);
      gestureEndTimer = setTimeout(endViewGesture, GESTURE_END_DELAY_MS);
    };

    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [target, viewportStore]);
};
