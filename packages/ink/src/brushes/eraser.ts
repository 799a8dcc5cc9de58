import type { BrushDefinition } from './types';

export const eraser: BrushDefinition = {
  opacity: 1,
  getRadius: (size) => size / 2,
  getMarks: ({ polyline }, { color, size }) => [{ shape: 'erase', coordinates: polyline, width: size, color }],
};
