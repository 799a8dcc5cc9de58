import type { Pixels } from '@halfsies/ink';
import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';

const BYTES_PER_PIXEL = 4;

export function encodePng({ width, height, data }: Pixels): Promise<Uint8Array> {
  const pixelData = Skia.Data.fromBytes(data);
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, pixelData, width * BYTES_PER_PIXEL);
  pixelData.dispose();
  if (!image) return Promise.reject(new Error(`Skia could not create a ${width}×${height} image`));
  const bytes = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  return Promise.resolve(bytes);
}
