import type { Rect } from '@halfsies/shared';
import type { SkCanvas, SkImage, SkPaint, SkPathBuilder, SkPoint, StrokeCap } from '@shopify/react-native-skia';
import type { Mark } from '../brushes/types';
import type { Coordinates } from '../geometry/bounds';
import type { SkiaApi } from '../types';
import { BrushTextures } from './BrushTextures';
import type { Region } from './Region';
import {
  BLEND_CLEAR,
  BLEND_SOURCE,
  CAP_ROUND,
  CAP_SQUARE,
  JOIN_ROUND,
  POINT_MODE_POINTS,
  STYLE_STROKE,
} from './skiaEnums';

/** The nib is an ellipse with this ratio of thickness to width, whose long axis rises at 45 degrees. */
const NIB_ASPECT = 0.16;

/** The symmetric matrix `[diagonal, cross; cross, diagonal]` that scales the falling diagonal by `factor`. */
function getDiagonalScale(factor: number) {
  return { diagonal: (factor + 1) / 2, cross: (factor - 1) / 2 };
}

function createStrokePaint(skia: SkiaApi, cap: StrokeCap): SkPaint {
  const paint = skia.Paint();
  paint.setStyle(STYLE_STROKE);
  paint.setStrokeCap(cap);
  paint.setStrokeJoin(JOIN_ROUND);
  return paint;
}

/** Turns marks into Skia calls, and owns the paints and textures that those calls reuse. */
export class Painter {
  private readonly textures: BrushTextures;
  private readonly pathBuilder: SkPathBuilder;
  private readonly paints: Record<'line' | 'grain' | 'erase' | 'specks' | 'copy' | 'blend', SkPaint>;

  constructor(readonly skia: SkiaApi) {
    this.textures = new BrushTextures(skia);
    this.pathBuilder = skia.PathBuilder.Make();
    this.paints = {
      line: createStrokePaint(skia, CAP_ROUND),
      grain: createStrokePaint(skia, CAP_ROUND),
      erase: createStrokePaint(skia, CAP_ROUND),
      specks: createStrokePaint(skia, CAP_SQUARE),
      copy: skia.Paint(),
      blend: skia.Paint(),
    };
    this.paints.erase.setBlendMode(BLEND_CLEAR);
    this.paints.copy.setBlendMode(BLEND_SOURCE);
  }

  /** `canvas` holds the pixels of `region` and has no transform. */
  drawMark(canvas: SkCanvas, region: Region, mark: Mark): void {
    if (mark.shape === 'dabs') return this.drawDabs(canvas, region, mark);
    const paint = this.paints[mark.shape === 'nib' ? 'line' : mark.shape];
    paint.setStrokeWidth(mark.width);
    if (mark.shape === 'grain') paint.setShader(this.textures.getGrain(mark.color, mark.opacity ?? 1));
    else paint.setColor(this.skia.Color(mark.color));

    canvas.save();
    canvas.scale(region.scale, region.scale);
    canvas.translate(-region.rect.x, -region.rect.y);
    if (mark.shape === 'specks') this.drawSpecks(canvas, region, mark, paint);
    else if (mark.shape === 'nib') this.drawNib(canvas, mark.coordinates, paint);
    else this.drawPolyline(canvas, mark.coordinates, paint);
    canvas.restore();
  }

  copyImage(canvas: SkCanvas, image: SkImage): void {
    canvas.drawImage(image, 0, 0, this.paints.copy);
  }

  blendImage(canvas: SkCanvas, image: SkImage, pixelRect: Rect, opacity: number): void {
    this.paints.blend.setAlphaf(opacity);
    canvas.drawImageRect(image, pixelRect, pixelRect, this.paints.blend, true);
  }

  dispose(): void {
    Object.values(this.paints).forEach((paint) => paint.dispose());
    this.pathBuilder.dispose();
    this.textures.dispose();
  }

  private drawPolyline(canvas: SkCanvas, coordinates: Coordinates, paint: SkPaint): void {
    this.pathBuilder.moveTo(coordinates[0] ?? 0, coordinates[1] ?? 0);
    // A single position becomes a zero-length segment, whose caps form a dot.
    for (let offset = coordinates.length > 2 ? 2 : 0; offset < coordinates.length; offset += 2) {
      this.pathBuilder.lineTo(coordinates[offset] ?? 0, coordinates[offset + 1] ?? 0);
    }
    const path = this.pathBuilder.detach();
    canvas.drawPath(path, paint);
    path.dispose();
  }

  /** Stretches the path and draws it on a canvas that is compressed as much, so that only the round tip is flattened. */
  private drawNib(canvas: SkCanvas, coordinates: Coordinates, paint: SkPaint): void {
    const stretch = getDiagonalScale(1 / NIB_ASPECT);
    const stretched: number[] = [];
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      const x = coordinates[offset] ?? 0;
      const y = coordinates[offset + 1] ?? 0;
      stretched.push(stretch.diagonal * x + stretch.cross * y, stretch.cross * x + stretch.diagonal * y);
    }
    const { diagonal, cross } = getDiagonalScale(NIB_ASPECT);
    canvas.scale(diagonal, diagonal);
    canvas.skew(cross / diagonal, cross / diagonal);
    this.drawPolyline(canvas, stretched, paint);
  }

  private drawSpecks(canvas: SkCanvas, { rect }: Region, { coordinates, width }: Mark, paint: SkPaint): void {
    const points: SkPoint[] = [];
    const right = rect.x + rect.width;
    const bottom = rect.y + rect.height;
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      const x = coordinates[offset] ?? 0;
      const y = coordinates[offset + 1] ?? 0;
      if (x + width > rect.x && x - width < right && y + width > rect.y && y - width < bottom) points.push({ x, y });
    }
    // On phones, drawPoints throws for an empty list.
    if (points.length > 0) canvas.drawPoints(POINT_MODE_POINTS, points, paint);
  }

  /** Dabs land on whole pixels, where Skia blends rows of the sprite without resampling it. */
  private drawDabs(canvas: SkCanvas, region: Region, { coordinates, width, color, opacity = 1 }: Mark): void {
    const { rect, scale } = region;
    const diameter = Math.ceil(width * scale);
    const sprite = this.textures.getDab(color, opacity, diameter);
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      const x = Math.round(((coordinates[offset] ?? 0) - rect.x) * scale - diameter / 2);
      const y = Math.round(((coordinates[offset + 1] ?? 0) - rect.y) * scale - diameter / 2);
      if (x > -diameter && x < region.width && y > -diameter && y < region.height) canvas.drawImage(sprite, x, y);
    }
  }
}
