import type { Compositor, Size } from '@halfsies/ink';
import type { Ref } from 'react';

/** Draws in device pixels. */
export type DrawFrame = (compositor: Compositor) => void;

export type SkiaSurfaceHandle = {
  /** Replaces what is on screen, without a React render. `size` is the surface's, in layout points. */
  presentFrame: (size: Size, draw: DrawFrame) => void;
};

export type SkiaSurfaceProps = { ref: Ref<SkiaSurfaceHandle> };
