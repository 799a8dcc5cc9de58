import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Size } from '../geometry/rect';
import type { Pixels, SkiaApi } from '../types';
import { ALPHA_PREMULTIPLIED, COLOR_RGBA } from './skiaEnums';

export const BYTES_PER_PIXEL = 4;
const PIXEL_FORMAT = { alphaType: ALPHA_PREMULTIPLIED, colorType: COLOR_RGBA };

/** Creates a transparent CPU surface. Its snapshots can be drawn on any thread and in any GPU context. */
export function createSurface(skia: SkiaApi, { width, height }: Size): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Failed to allocate a ${width}x${height} surface`);
  return surface;
}

export function renderImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(skia, size);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

export function renderPixels(skia: SkiaApi, { width, height }: Size, draw: (canvas: SkCanvas) => void): Pixels['data'] {
  const surface = createSurface(skia, { width, height });
  const canvas = surface.getCanvas();
  draw(canvas);
  const data = canvas.readPixels(0, 0, { width, height, ...PIXEL_FORMAT });
  surface.dispose();
  if (!(data instanceof Uint8Array)) throw new Error(`Failed to read the pixels of a ${width}x${height} surface`);
  return data as Pixels['data'];
}

/** Returns premultiplied RGBA. On phones use `renderPixels`, because reading an image there opens a GPU context. */
export function readImagePixels(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, { ...size, ...PIXEL_FORMAT });
  if (!(data instanceof Uint8Array)) throw new Error(`Failed to read a ${size.width}x${size.height} image`);
  return { ...size, data: data as Pixels['data'] };
}

export function createImage(skia: SkiaApi, { width, height }: Size, data: Uint8Array): SkImage {
  const bytes = skia.Data.fromBytes(data);
  const image = skia.Image.MakeImage({ width, height, ...PIXEL_FORMAT }, bytes, width * BYTES_PER_PIXEL);
  bytes.dispose();
  if (!image) throw new Error(`Failed to create a ${width}x${height} image from ${data.length} bytes`);
  return image;
}
