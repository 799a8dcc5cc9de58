import type { Rect } from '@halfsies/shared';
import type { Coordinates } from './bounds';

export function cropPositions(positions: Coordinates, { x: left, y: top, width, height }: Rect): Coordinates {
  const cropped: number[] = [];
  for (let offset = 0; offset < positions.length; offset += 2) {
    const x = positions[offset] ?? 0;
    const y = positions[offset + 1] ?? 0;
    if (x >= left && x <= left + width && y >= top && y <= top + height) cropped.push(x, y);
  }
  return cropped;
}

/** Drops the leading and trailing segments that lie outside `rect`. */
export function cropPolyline(polyline: Coordinates, rect: Rect): Coordinates {
  if (polyline.length === 2) return cropPositions(polyline, rect);

  function isOutsideRange(offset: number, min: number, size: number): boolean {
    const start = (polyline[offset] ?? 0) - min;
    const end = (polyline[offset + 2] ?? 0) - min;
    return (start < 0 && end < 0) || (start > size && end > size);
  }
  const isSegmentOutside = (offset: number) =>
    isOutsideRange(offset, rect.x, rect.width) || isOutsideRange(offset + 1, rect.y, rect.height);

  let first = 0;
  let last = polyline.length - 4;
  while (first <= last && isSegmentOutside(first)) first += 2;
  while (first < last && isSegmentOutside(last)) last -= 2;
  return first > last ? [] : polyline.slice(first, last + 4);
}
