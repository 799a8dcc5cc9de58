import { clamp } from '@halfsies/shared';
import type { SkCanvas, SkImage, SkShader } from '@shopify/react-native-skia';
import { getRandom } from '../geometry/random';
import type { SkiaApi } from '../types';
import { ResourceCache } from './ResourceCache';
import {
  BLEND_SOURCE_IN,
  FILTER_LINEAR,
  FILTER_NEAREST,
  MIPMAP_LINEAR,
  MIPMAP_NONE,
  TILE_CLAMP,
  TILE_REPEAT,
} from './skiaEnums';
import { BYTES_PER_PIXEL, createImage, renderImage } from './surfaces';

/** A dab's relative opacity at even steps from its center to its edge. */
const DAB_PROFILE = [1, 0.97, 0.85, 0.67, 0.46, 0.27, 0.13, 0.04, 0];
/** A larger dab is scaled up from this one, which looks the same and is several times faster than a gradient. */
const MAX_GRADIENT_DIAMETER = 400;

const GRAIN_SIZE = 96;
const GRAIN_AREA = GRAIN_SIZE * GRAIN_SIZE;
const GRAIN_CONTRAST = 1.5;

/** The paper's height in [0, 1): per-pixel noise mixed with that of the neighbors, which clumps it into fibers. */
function getPaperHeight(index: number): number {
  const sample = (offset: number) => getRandom(0, (index + offset) % GRAIN_AREA);
  return 0.5 * sample(0) + 0.25 * sample(1) + 0.25 * sample(GRAIN_SIZE);
}

function getGrainPixels(coverage: number): Uint8Array {
  const data = new Uint8Array(GRAIN_AREA * BYTES_PER_PIXEL);
  for (let index = 0; index < GRAIN_AREA; index++) {
    const alpha = clamp(coverage + (getPaperHeight(index) - 0.5) * GRAIN_CONTRAST, 0, 1);
    data[index * BYTES_PER_PIXEL + 3] = Math.round(255 * alpha);
  }
  return data;
}

/** The bitmaps that brushes paint with. A result is valid until the next call. */
export class BrushTextures {
  private readonly images = new ResourceCache<SkImage>();
  private readonly shaders = new ResourceCache<SkShader>();

  constructor(private readonly skia: SkiaApi) {}

  getDab(color: string, opacity: number, diameter: number): SkImage {
    return this.images.getOrCreate(`dab ${color} ${opacity} ${diameter}`, diameter * diameter, () =>
      renderImage(this.skia, { width: diameter, height: diameter }, (canvas) => {
        if (diameter <= MAX_GRADIENT_DIAMETER) return this.drawGradient(canvas, color, opacity, diameter / 2);
        canvas.scale(diameter / MAX_GRADIENT_DIAMETER, diameter / MAX_GRADIENT_DIAMETER);
        canvas.drawImageOptions(this.getDab(color, opacity, MAX_GRADIENT_DIAMETER), 0, 0, FILTER_NEAREST, MIPMAP_NONE);
      }),
    );
  }

  /**
   * A repeating texture, in canvas coordinates, in which about the fraction `coverage` of the paper takes the color.
   * It is resampled to `scale` once, so that drawing with it needs no filtering.
   */
  getGrain(color: string, coverage: number, scale: number): SkShader {
    const size = Math.ceil(GRAIN_SIZE * scale);
    return this.shaders.getOrCreate(`${color} ${coverage} ${size}`, size * size, () => {
      const image = renderImage(this.skia, { width: size, height: size }, (canvas) => {
        canvas.drawImage(this.getGrainMask(coverage, size), 0, 0);
        canvas.drawColor(this.skia.Color(color), BLEND_SOURCE_IN);
      });
      const matrix = this.skia.Matrix().scale(GRAIN_SIZE / size, GRAIN_SIZE / size);
      const shader = image.makeShaderOptions(TILE_REPEAT, TILE_REPEAT, FILTER_NEAREST, MIPMAP_NONE, matrix);
      matrix.dispose();
      image.dispose();
      return shader;
    });
  }

  dispose(): void {
    this.images.dispose();
    this.shaders.dispose();
  }

  private drawGradient(canvas: SkCanvas, color: string, opacity: number, radius: number): void {
    const { skia } = this;
    const [red = 0, green = 0, blue = 0] = skia.Color(color);
    const colors = DAB_PROFILE.map((level) => Float32Array.of(red, green, blue, level));
    const shader = skia.Shader.MakeRadialGradient({ x: radius, y: radius }, radius, colors, null, TILE_CLAMP);
    const paint = skia.Paint();
    paint.setShader(shader);
    // Not part of `colors`, which phones truncate to 8 bits.
    paint.setAlphaf(opacity);
    canvas.drawPaint(paint);
    paint.dispose();
    shader.dispose();
  }

  private getGrainMask(coverage: number, size: number): SkImage {
    return this.images.getOrCreate(`grain ${coverage} ${size}`, size * size, () =>
      renderImage(this.skia, { width: size, height: size }, (canvas) => {
        const image = createImage(this.skia, { width: GRAIN_SIZE, height: GRAIN_SIZE }, getGrainPixels(coverage));
        canvas.scale(size / GRAIN_SIZE, size / GRAIN_SIZE);
        canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_LINEAR);
        image.dispose();
      }),
    );
  }
}
