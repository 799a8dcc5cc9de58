import type { Rect } from '@halfsies/shared';

export type Bitmap = { width: number; height: number; data: Uint8Array };

export function readPixelColor({ width, data }: Bitmap, x: number, y: number): string {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return `#${Buffer.from(data.subarray(offset, offset + 3))
    .toString('hex')
    .toUpperCase()}`;
}

/** The distinct `#RRGGBB` colors inside `rect`. */
export function listColors(bitmap: Bitmap, rect: Rect): string[] {
  const colors = new Set<string>();
  for (let y = Math.ceil(rect.y); y < Math.floor(rect.y + rect.height); y++) {
    for (let x = Math.ceil(rect.x); x < Math.floor(rect.x + rect.width); x++) colors.add(readPixelColor(bitmap, x, y));
  }
  return [...colors];
}
