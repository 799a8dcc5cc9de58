import type { Rect } from '@halfsies/shared';
import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Transform } from '../geometry/transform';
import { ResourceCache } from '../raster/ResourceCache';
import { renderImage } from '../raster/surfaces';
import type { Compositor, Grid, GridType, SkiaApi } from '../types';

/** A mid-tone, which shows on paper and on the neon ground. */
const LINE_COLOR = '#8F86AD66';
const DOT_COLOR = '#8F86ADCC';
/** Cells smaller than this on screen would merge into a tint, so every second line is left out. */
const MIN_CELL_PIXELS = 6;

type Cell = Readonly<{ width: number; height: number; lineWidth: number }>;
type DrawCell = (canvas: SkCanvas, cell: Cell, paint: SkPaint) => void;

/** Grid points lie on a cell's corners. Each edge holds half of a line, and the adjacent cell the other half. */
const CELL_PAINTERS: Record<Exclude<GridType, 'none'>, DrawCell> = {
  square(canvas, { width, height }, paint) {
    for (const x of [0, width]) canvas.drawLine(x, 0, x, height, paint);
    for (const y of [0, height]) canvas.drawLine(0, y, width, y, paint);
  },
  dot(canvas, { width, height, lineWidth }, paint) {
    for (const x of [0, width]) for (const y of [0, height]) canvas.drawCircle(x, y, lineWidth * 1.25, paint);
  },
  isometric(canvas, { width, height }, paint) {
    for (const x of [0, width / 2, width]) canvas.drawLine(x, 0, x, height, paint);
    canvas.drawLine(0, 0, width, height, paint);
    canvas.drawLine(0, height, width, 0, paint);
  },
};

/** Draws a grid as one repeating cell at the screen's resolution, so its cost does not depend on the line count. */
export class GridPainter {
  private readonly cellImages = new ResourceCache<SkImage>();

  constructor(private readonly skia: SkiaApi) {}

  /** `transform` maps canvas pixels to the frame. */
  drawGrid(compositor: Compositor, { type, spacing }: Grid, clip: Rect, transform: Transform): void {
    const pixelScale = transform.scale;
    if (type === 'none' || pixelScale <= 0) return;
    const doublingCount = Math.max(0, Math.ceil(Math.log2(MIN_CELL_PIXELS / (spacing * pixelScale))));
    const height = spacing * 2 ** doublingCount * pixelScale;
    const width = type === 'isometric' ? height * Math.sqrt(3) : height;
    const cell = { width: Math.round(width), height: Math.round(height), lineWidth: pixelScale > 1.5 ? 2 : 1.1 };
    const key = `${type} ${cell.width} ${cell.height} ${cell.lineWidth}`;
    const image = this.cellImages.getOrCreate(key, cell.width * cell.height, () => this.renderCell(type, cell));
    compositor.fillPattern(clip, { image, rect: { x: transform.offsetX, y: transform.offsetY, width, height } });
  }

  dispose(): void {
    this.cellImages.dispose();
  }

  private renderCell(type: keyof typeof CELL_PAINTERS, cell: Cell): SkImage {
    const paint = this.skia.Paint();
    paint.setColor(this.skia.Color(type === 'dot' ? DOT_COLOR : LINE_COLOR));
    paint.setStrokeWidth(cell.lineWidth);
    const image = renderImage(this.skia, cell, (canvas) => CELL_PAINTERS[type](canvas, cell, paint));
    paint.dispose();
    return image;
  }
}
