import {
  CLIP_INTERSECT,
  toStageRect,
  type Grid,
  type Scene,
  type SkiaApi,
  type Transform,
  type Viewport,
} from '@halfsies/ink';
import { CANVAS_RECT, ZONE_RECTS, type Rect, type Zone } from '@halfsies/shared';
import type { LiveStroke } from '@halfsies/sync';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { colors } from '#shared/config';

type StageContent = { viewport: Viewport; grid: Grid; vacantZone?: Zone; partnerStrokes: readonly LiveStroke[] };

const LINE_WIDTH = 2;
const DASH_LENGTH = 6;
const DASH_PERIOD = 10;

/** Draws one frame of the stage: the view, the overview, and the marks that lie over the ink. */
export class StagePainter {
  private readonly paint: SkPaint;

  constructor(
    private readonly skia: SkiaApi,
    private readonly scene: Scene,
  ) {
    this.paint = skia.Paint();
    this.paint.setAntiAlias(false);
  }

  drawStage(canvas: SkCanvas, { viewport, grid, vacantZone, partnerStrokes }: StageContent): void {
    const drawView = (transform: Transform, rect: Rect, viewGrid?: Grid) => {
      canvas.save();
      canvas.clipRect(toStageRect(rect, transform), CLIP_INTERSECT, false);
      canvas.save();
      // Whole device pixels keep the baked layers sharp.
      canvas.translate(
        PixelRatio.roundToNearestPixel(transform.offsetX),
        PixelRatio.roundToNearestPixel(transform.offsetY),
      );
      canvas.scale(transform.scale, transform.scale);
      this.scene.draw(canvas, { view: createSceneView(transform, rect), grid: viewGrid, vacantZone });
      canvas.restore();
      this.drawDivider(canvas, transform, rect);
      for (const stroke of partnerStrokes) this.drawPen(canvas, transform, stroke);
      canvas.restore();
    };

    const { transform, visibleRect, split } = viewport;
    drawView(transform, visibleRect, grid);
    if (!split) return;
    drawView(split.overview, CANVAS_RECT);
    this.drawFrame(canvas, toStageRect(visibleRect, split.overview), colors.brightRose);
  }

  dispose(): void {
    this.paint.dispose();
  }

  private drawDivider(canvas: SkCanvas, transform: Transform, visibleRect: Rect): void {
    const x = toStageRect(ZONE_RECTS.right, transform).x - LINE_WIDTH / 2;
    const { y: top, height } = toStageRect(visibleRect, transform);
    this.paint.setColor(this.skia.Color(colors.divider));
    for (let y = top; y < top + height; y += DASH_PERIOD) {
      canvas.drawRect({ x, y, width: LINE_WIDTH, height: DASH_LENGTH }, this.paint);
    }
  }

  /** A square of the stroke's color in a light and a dark frame, which shows on any ground. */
  private drawPen(canvas: SkCanvas, transform: Transform, { content, tipX, tipY }: LiveStroke): void {
    const tip = toStageRect({ x: tipX, y: tipY, width: 0, height: 0 }, transform);
    const createSquare = (radius: number) => ({
      x: tip.x - radius,
      y: tip.y - radius,
      width: 2 * radius,
      height: 2 * radius,
    });
    this.paint.setColor(this.skia.Color(content.brush === 'eraser' ? colors.paper : content.color));
    canvas.drawRect(createSquare(5), this.paint);
    this.drawFrame(canvas, createSquare(3), colors.paper);
    this.drawFrame(canvas, createSquare(5), colors.outline);
  }

  private drawFrame(canvas: SkCanvas, { x, y, width, height }: Rect, color: string): void {
    this.paint.setColor(this.skia.Color(color));
    canvas.drawRect({ x, y: y - LINE_WIDTH, width, height: LINE_WIDTH }, this.paint);
    canvas.drawRect({ x, y: y + height, width, height: LINE_WIDTH }, this.paint);
    canvas.drawRect({ x: x - LINE_WIDTH, y, width: LINE_WIDTH, height }, this.paint);
    canvas.drawRect({ x: x + width, y, width: LINE_WIDTH, height }, this.paint);
  }
}

export function createSceneView({ scale }: Transform, rect: Rect) {
  return { rect, pixelScale: scale * PixelRatio.get() };
}
