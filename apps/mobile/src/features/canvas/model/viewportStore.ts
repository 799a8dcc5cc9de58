import {
  applyViewStep,
  computeViewport,
  type Point,
  type Size,
  type ViewChoice,
  type Viewport,
  type ViewPreset,
  type ViewStep,
} from '@halfsies/ink';
import type { Zone } from '@halfsies/shared';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '#shared/lib';

type ViewportState = {
  stage: Size;
  choice: ViewChoice;
  viewport: Viewport;
  /** True during a zoom or pan, after which the view is drawn again at full resolution. */
  isMoving: boolean;
  resizeStage: (stage: Size) => void;
  showPreset: (preset: ViewPreset) => void;
  moveView: (step: ViewStep) => void;
  centerView: (center: Point) => void;
  endViewGesture: () => void;
};

export type ViewportStore = StoreApi<ViewportState>;

export function createViewportStore(zone: Zone, initialStage: Size): ViewportStore {
  function deriveState(stage: Size, choice: ViewChoice, isMoving: boolean) {
    return { stage, choice, isMoving, viewport: computeViewport(stage, zone, choice) };
  }

  return createStore<ViewportState>((set) => ({
    ...deriveState(initialStage, 'half', false),
    resizeStage: (stage) => set(({ choice }) => deriveState(stage, choice, false)),
    showPreset: (preset) => set(({ stage }) => deriveState(stage, preset, false)),
    moveView: (step) =>
      set(({ stage, viewport }) => deriveState(stage, applyViewStep(stage, viewport.transform, step), true)),
    centerView: (center) =>
      set(({ stage, viewport }) => deriveState(stage, { scale: viewport.transform.scale, center }, true)),
    endViewGesture: () => set({ isMoving: false }),
  }));
}

export const [ViewportContext, useViewportStore] = createRequiredContext<ViewportStore>('ViewportContext');

export function useViewportState<Selected>(selector: (state: ViewportState) => Selected): Selected {
  return useStore(useViewportStore(), selector);
}
