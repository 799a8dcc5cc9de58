import type { CanvasKit } from 'canvaskit-wasm';

/**
 * Returns a CanvasKit whose CPU surfaces are premultiplied, as they are on phones. CanvasKit's default is
 * unpremultiplied, which rounds differently and makes drawing an image about 40 times slower.
 * Assign the result to the `CanvasKit` global before Skia's main module loads.
 */
export function withPremultipliedSurfaces(canvasKit: CanvasKit): CanvasKit {
  const factorySurface = canvasKit.MakeSurface(1, 1);
  const format = {
    alphaType: canvasKit.AlphaType.Premul,
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  function createSurface(width: number, height: number) {
    return factorySurface?.makeSurface({ width, height, ...format });
  }
  return Object.create(canvasKit, { MakeSurface: { value: createSurface } }) as CanvasKit;
}
