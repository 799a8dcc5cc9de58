import type { Brush } from '@halfsies/shared';
import { renderStrokes } from './pixels';
import { createStroke, getFigureEight } from './strokes';

export function getReferenceUrl(brush: Brush): URL {
  return new URL(`references/${brush}.png`, import.meta.url);
}

/** A loop at sizes 1 and 16 and a dash at size 64, over a marker line and across a tile boundary. */
export function renderReference(brush: Brush) {
  const style = { brush, color: '#F0436E', seed: 42 };
  const strokes = [
    createStroke(
      [
        [10, 95],
        [370, 95],
      ],
      { color: '#5BB8FF', size: 30 },
    ),
    createStroke(getFigureEight(125, 60), { ...style, size: 1 }),
    createStroke(getFigureEight(125, 85), { ...style, size: 16 }),
    createStroke(
      [
        [290, 50],
        [330, 90],
      ],
      { ...style, size: 64 },
    ),
  ];
  return renderStrokes(strokes, { x: 0, y: 0, width: 384, height: 160 });
}
