import { containsRect, getUnion, intersectRects, MIPMAP_THRESHOLD, toPixelRect } from '@halfsies/ink';
import type { Rect } from '@halfsies/shared';
import type { SkImage } from '@shopify/react-native-skia';
import type { DrawFrame } from '../types';

/** More rectangles than this overlap so much that repainting their union once is cheaper. */
const MAX_DAMAGE_RECTS = 24;

/** A color or an image that covers `rect`, or repeats from it, and is visible within `clip`. */
export type Quad = Readonly<{
  source: string | SkImage;
  rect: Rect;
  clip: Rect;
  isRepeated?: boolean;
  needsMipmap?: boolean;
}>;

export function recordQuads(draw: DrawFrame): Quad[] {
  const quads: Quad[] = [];
  draw({
    fillRects(rects, color) {
      for (const rect of rects) quads.push({ source: color, rect, clip: rect });
    },
    fillPattern(clip, { image, rect }) {
      quads.push({ source: image, rect, clip, isRepeated: true });
    },
    drawTiles(clip, tiles, transform) {
      const needsMipmap = transform.scale < MIPMAP_THRESHOLD;
      for (const tile of tiles) {
        // An edge between two pixels would be antialiased, which shows as a seam.
        const rect = toPixelRect(tile.rect, transform);
        quads.push({ source: tile.image, rect, clip: intersectRects(rect, clip), needsMipmap });
      }
    },
  });
  return quads;
}

function isSameRect(a: Rect, b: Rect): boolean {
  return a.y === b.y && a.x === b.x && a.width === b.width && a.height === b.height;
}

function subtractQuads(quads: readonly Quad[], others: readonly Quad[]): Quad[] {
  return quads.filter(
    (a) => !others.some((b) => a.source === b.source && isSameRect(a.rect, b.rect) && isSameRect(a.clip, b.clip)),
  );
}

/** Rectangles that cover every pixel in which two frames can differ. */
export function findDamage(previous: readonly Quad[], current: readonly Quad[]): Rect[] {
  const damage: Rect[] = [];
  for (const { clip } of [...subtractQuads(current, previous), ...subtractQuads(previous, current)]) {
    if (!damage.some((rect) => containsRect(rect, clip))) damage.push(clip);
  }
  return damage.length > MAX_DAMAGE_RECTS ? [damage.reduce(getUnion)] : damage;
}
