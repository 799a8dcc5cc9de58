import type { BrushDefinition } from './types';

const getRadius = (size: number) => 1.75 + size * 0.6;

export const calligraphy: BrushDefinition = {
  opacity: 1,
  getRadius,
  getMarks: ({ polyline }, { color, size }) => [
    { shape: 'nib', coordinates: polyline, width: 2 * getRadius(size), color },
  ],
};
