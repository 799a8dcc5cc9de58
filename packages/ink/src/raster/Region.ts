import type { Rect } from '@halfsies/shared';

/** Antialiasing and rounding to whole pixels reach this many bitmap pixels beyond a mark's geometry. */
export const EDGE_PIXELS = 2;

/** The part `rect` of the canvas as the bitmap `pixelRect` of its zone, at `scale` bitmap pixels per canvas pixel. */
export type Region = Readonly<{ rect: Rect; scale: number; pixelRect: Rect }>;

/** The whole pixels of `region` that `bounds`, in canvas coordinates, touches. */
export function getTouchedPixels({ rect, scale, pixelRect }: Region, bounds: Rect): Rect {
  const x = Math.max(0, Math.floor((bounds.x - rect.x) * scale));
  const y = Math.max(0, Math.floor((bounds.y - rect.y) * scale));
  const right = Math.min(pixelRect.width, Math.ceil((bounds.x + bounds.width - rect.x) * scale));
  const bottom = Math.min(pixelRect.height, Math.ceil((bounds.y + bounds.height - rect.y) * scale));
  return { x, y, width: right - x, height: bottom - y };
}
