import type { Rect } from '@halfsies/shared';
import type {
  SkCanvas,
  SkColor,
  SkImage,
  SkPaint,
  SkPathBuilder,
  SkPoint,
  StrokeCap,
} from '@shopify/react-native-skia';
import type { Mark } from '../brushes/types';
import type { Coordinates } from '../geometry/bounds';
import { cropPolyline, cropPositions } from '../geometry/crop';
import { inflateRect } from '../geometry/rect';
import type { SkiaApi } from '../types';
import { BrushTextures } from './BrushTextures';
import { EDGE_PIXELS, type Region } from './Region';
import {
  BLEND_CLEAR,
  BLEND_SOURCE,
  CAP_BUTT,
  CAP_ROUND,
  CAP_SQUARE,
  CLIP_INTERSECT,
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

function convertToPoints(coordinates: Coordinates): SkPoint[] {
  const points: SkPoint[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    points.push({ x: coordinates[offset] ?? 0, y: coordinates[offset + 1] ?? 0 });
  }
  return points;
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
  private readonly parsedColors = new Map<string, SkColor>();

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
    const { shape, width, color, opacity = 1 } = mark;
    const reach = inflateRect(region.rect, width / 2 + EDGE_PIXELS / region.scale);
    const crop = shape === 'dabs' || shape === 'specks' ? cropPositions : cropPolyline;
    const coordinates = crop(mark.coordinates, reach);
    if (coordinates.length === 0) return;
    if (shape === 'dabs') return this.drawDabs(canvas, region, { ...mark, coordinates });

    const paint = this.paints[shape === 'nib' ? 'line' : shape];
    paint.setStrokeWidth(width);
    if (shape === 'grain') {
      paint.setShader(this.textures.getGrain(color, opacity, region.scale));
      // Grain is translucent, so round caps would overlap in a dark spot where two chunks meet.
      paint.setStrokeCap(coordinates.length === 2 ? CAP_ROUND : CAP_BUTT);
    } else {
      paint.setColor(this.parseColor(color));
    }

    canvas.save();
    canvas.scale(region.scale, region.scale);
    canvas.translate(-region.rect.x, -region.rect.y);
    if (shape === 'specks') canvas.drawPoints(POINT_MODE_POINTS, convertToPoints(coordinates), paint);
    else if (shape === 'nib') this.drawNib(canvas, coordinates, paint);
    else this.drawPolyline(canvas, coordinates, paint);
    canvas.restore();
  }

  copyImage(canvas: SkCanvas, image: SkImage): void {
    canvas.drawImage(image, 0, 0, this.paints.copy);
  }

  blendImage(canvas: SkCanvas, image: SkImage, pixelRect: Rect, opacity: number): void {
    this.paints.blend.setAlphaf(opacity);
    // A clipped drawImage blends rows directly, whereas drawImageRect samples each pixel.
    canvas.save();
    canvas.clipRect(pixelRect, CLIP_INTERSECT, false);
    canvas.drawImage(image, 0, 0, this.paints.blend);
    canvas.restore();
  }

  dispose(): void {
    Object.values(this.paints).forEach((paint) => paint.dispose());
    this.pathBuilder.dispose();
    this.textures.dispose();
  }

  private parseColor(color: string): SkColor {
    const parsedColor = this.parsedColors.get(color) ?? this.skia.Color(color);
    this.parsedColors.set(color, parsedColor);
    return parsedColor;
  }

  private drawPolyline(canvas: SkCanvas, coordinates: Coordinates, paint: SkPaint): void {
    const x = coordinates[0] ?? 0;
    const y = coordinates[1] ?? 0;
    // A single position becomes a zero-length line, whose caps form a dot.
    if (coordinates.length <= 4) return canvas.drawLine(x, y, coordinates[2] ?? x, coordinates[3] ?? y, paint);
    this.pathBuilder.moveTo(x, y);
    for (let offset = 2; offset < coordinates.length; offset += 2) {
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

  /** Dabs land on whole pixels, where Skia blends rows of the sprite without resampling it. */
  private drawDabs(canvas: SkCanvas, { rect, scale }: Region, { coordinates, width, color, opacity = 1 }: Mark): void {
    const diameter = Math.ceil(width * scale);
    const sprite = this.textures.getDab(color, opacity, diameter);
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      const x = Math.round(((coordinates[offset] ?? 0) - rect.x) * scale - diameter / 2);
      const y = Math.round(((coordinates[offset + 1] ?? 0) - rect.y) * scale - diameter / 2);
      canvas.drawImage(sprite, x, y);
    }
  }
}
