import type { BrushDefinition } from './types';

const getRadius = (size: number) => 0.75 + size * 0.25;

/** A light, wide pass under a firm, narrow one gives the line a dry edge. */
export const pencil: BrushDefinition = {
  opacity: 1,
  getRadius,
  getMarks: ({ polyline }, { color, size }) => [
    { shape: 'grain', coordinates: polyline, width: 2 * getRadius(size), color, opacity: 0.4 },
    { shape: 'grain', coordinates: polyline, width: 1.3 * getRadius(size), color, opacity: 0.72 },
  ],
};
