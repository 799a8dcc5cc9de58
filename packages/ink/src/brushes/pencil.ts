import type { BrushDefinition, Mark } from './types';

const JOINT_OVERLAP = 0.005;

const getRadius = (size: number) => 0.8 + size * 0.2;

/** A light, wide pass under a firm, narrow one gives the line a dry edge. */
export const pencil: BrushDefinition = {
  opacity: 1,
  getRadius,
  getMarks({ polyline, previousVertex, startDistance, next }, { color, size }) {
    const width = 2 * getRadius(size);
    const [x = 0, y = 0] = polyline;
    const [previousX = x, previousY = y] = previousVertex;
    // A grain line has flat ends. A sliver of the previous segment closes the joint, and dots round off the stroke.
    const lines = [[x + (previousX - x) * JOINT_OVERLAP, y + (previousY - y) * JOINT_OVERLAP, ...polyline]];
    if (startDistance === 0) lines.push([x, y]);
    if (!next) lines.push(polyline.slice(-2));
    return lines.flatMap((coordinates): Mark[] => [
      { shape: 'grain', coordinates, width, color, opacity: 0.3 },
      { shape: 'grain', coordinates, width: 0.65 * width, color, opacity: 0.58 },
    ]);
  },
};
