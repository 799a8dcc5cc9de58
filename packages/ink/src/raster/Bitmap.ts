import type { Rect } from '@halfsies/shared';
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Mark } from '../brushes/types';
import { getUnion } from '../geometry/rect';
import type { Painter } from './Painter';
import { getTouchedPixels, type Region } from './Region';
import { createSurface } from './surfaces';

/** A mark with its bounds in canvas coordinates. */
export type BoundedMark = Readonly<{ mark: Mark; bounds: Rect; isOverlay: boolean }>;

/** The ink of one region, plus the overlay of the stroke that is being painted on it. */
export class Bitmap {
  private readonly surface: SkSurface;
  private readonly canvas: SkCanvas;
  private overlay: { bitmap: Bitmap; bounds: Rect } | undefined;

  constructor(
    private readonly painter: Painter,
    private readonly region: Region,
    initialImage?: SkImage,
  ) {
    this.surface = createSurface(painter.skia, region.pixelRect);
    this.canvas = this.surface.getCanvas();
    if (initialImage) painter.copyImage(this.canvas, initialImage);
  }

  drawMark({ mark, bounds, isOverlay }: BoundedMark): void {
    if (!isOverlay) return this.painter.drawMark(this.canvas, this.region, mark);
    this.overlay ??= { bitmap: new Bitmap(this.painter, this.region), bounds };
    this.overlay.bounds = getUnion(this.overlay.bounds, bounds);
    this.painter.drawMark(this.overlay.bitmap.canvas, this.region, mark);
  }

  /** Ends a stroke: composites its overlay marks, if it has any. */
  mergeOverlay(opacity: number): void {
    if (!this.overlay) return;
    const image = this.overlay.bitmap.takeSnapshot();
    this.painter.blendImage(this.canvas, image, getTouchedPixels(this.region, this.overlay.bounds), opacity);
    image.dispose();
    this.overlay.bitmap.dispose();
    this.overlay = undefined;
  }

  /** The caller owns the image. It shares the bitmap's memory until the next mark. */
  takeSnapshot(): SkImage {
    return this.surface.makeImageSnapshot();
  }

  clone(): Bitmap {
    const image = this.takeSnapshot();
    const copy = new Bitmap(this.painter, this.region, image);
    image.dispose();
    copy.overlay = this.overlay && { ...this.overlay, bitmap: this.overlay.bitmap.clone() };
    return copy;
  }

  dispose(): void {
    this.overlay?.bitmap.dispose();
    this.surface.dispose();
  }
}
