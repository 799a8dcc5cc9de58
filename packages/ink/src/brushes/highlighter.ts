import type { BrushDefinition } from './types';

const getRadius = (size: number) => 2 + size * 0.65;

/** The line is an overlay, so it stays even where the stroke crosses itself. */
export const highlighter: BrushDefinition = {
  opacity: 0.35,
  getRadius,
  getOverlayMarks: ({ polyline }, { color, size }) => [
    { shape: 'line', coordinates: polyline, width: 2 * getRadius(size), color },
  ],
};
