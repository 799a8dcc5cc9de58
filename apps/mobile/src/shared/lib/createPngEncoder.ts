import { BYTES_PER_PIXEL, type Size } from '@halfsies/ink';
import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import type { PngEncoder } from './pngEncoder';

export function createPngEncoder({ width, height }: Size): PngEncoder {
  const bytesPerRow = width * BYTES_PER_PIXEL;
  const data = new Uint8Array(height * bytesPerRow);

  return {
    writeStrip: (strip, top) => data.set(strip.data, top * bytesPerRow),

    encodeImage() {
      const pixelData = Skia.Data.fromBytes(data);
      const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
      const image = Skia.Image.MakeImage(info, pixelData, bytesPerRow);
      pixelData.dispose();
      if (!image) return Promise.reject(new Error(`Skia could not create a ${width}×${height} image`));
      const bytes = image.encodeToBytes(ImageFormat.PNG);
      image.dispose();
      return Promise.resolve(bytes);
    },
  };
}
