import type { Pixels } from '@halfsies/ink';

/** Converts premultiplied RGBA in place to what `ImageData` expects. CanvasKit's conversion is seven times slower. */
export function unpremultiplyPixels(data: Pixels['data']): Uint8ClampedArray<ArrayBuffer> {
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / Int32Array.BYTES_PER_ELEMENT);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index] ?? 0;
    const alpha = pixel >>> 24;
    if (alpha === 0 || alpha === 255) continue;
    const factor = 255 / alpha;
    const red = (pixel & 255) * factor + 0.5;
    const green = ((pixel >>> 8) & 255) * factor + 0.5;
    const blue = ((pixel >>> 16) & 255) * factor + 0.5;
    pixels[index] = (alpha << 24) | (Math.min(blue, 255) << 16) | (Math.min(green, 255) << 8) | Math.min(red, 255);
  }
  return new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
}
