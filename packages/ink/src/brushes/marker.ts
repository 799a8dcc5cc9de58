import type { BrushDefinition } from './types';

export const marker: BrushDefinition = {
  opacity: 1,
  getRadius: (size) => size / 2,
  getMarks: ({ polyline }, { color, size }) => [{ shape: 'line', coordinates: polyline, width: size, color }],
};
