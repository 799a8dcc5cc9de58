import { getSamples } from '../geometry/chunks';
import type { BrushDefinition } from './types';

const DAB_OPACITY = 0.15;
const DABS_PER_RADIUS = 5;

const getRadius = (size: number) => 3 + size * 1.1;

export const airbrush: BrushDefinition = {
  opacity: DAB_OPACITY,
  getRadius,
  getMarks(chunk, { color, size }) {
    const radius = getRadius(size);
    const coordinates = getSamples(chunk, radius / DABS_PER_RADIUS);
    return [{ shape: 'dabs', coordinates, width: 2 * radius, color, opacity: DAB_OPACITY }];
  },
};
