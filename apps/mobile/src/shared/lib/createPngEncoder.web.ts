import type { Size } from '@halfsies/ink';
import type { PngEncoder } from './pngEncoder';

/** The browser's encoder is several times faster than CanvasKit's. */
export function createPngEncoder({ width, height }: Size): PngEncoder {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`The browser could not create a ${width}×${height} canvas`);

  return {
    writeStrip({ data }, top) {
      const values = new Uint8ClampedArray(data.buffer, data.byteOffset, data.byteLength);
      context.putImageData(new ImageData(values, width), 0, top);
    },

    async encodeImage() {
      const blob = await canvas.convertToBlob({ type: 'image/png' });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
