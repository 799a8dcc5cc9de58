import { computeViewport, toStageRect, type Point, type ViewChoice } from '@halfsies/ink';
import type { Rect, Zone } from '@halfsies/shared';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { listColors, readPixelColor, type Bitmap } from './pixels';

/** In canvas pixels. */
export type CanvasPoint = [x: number, y: number];

const LINE_STEP_COUNT = 4;

/** One user's screen. Touches are real touch events, and colors are read from screenshots. */
export class Device {
  /** The view that the app is expected to show, for converting canvas pixels to screen positions. */
  view: ViewChoice = 'half';

  constructor(
    readonly page: Page,
    readonly cdp: CDPSession,
    private readonly zone: Zone,
  ) {}

  /** Finds a visible control by its accessible name, which may go on with a value. */
  getControl(name: string): Locator {
    return this.page
      .getByLabel(new RegExp(`^${name}($|[:,])`))
      .visible()
      .last();
  }

  getText(text: string): Locator {
    return this.page.getByText(text, { exact: true }).visible().first();
  }

  async tapControls(...names: string[]): Promise<void> {
    for (const name of names) await this.getControl(name).tap();
  }

  async waitForCanvas(): Promise<void> {
    await expect(this.getControl('Drawing surface')).toBeVisible();
  }

  async toScreenRect(rect: Rect, region: 'view' | 'overview' = 'view'): Promise<Rect> {
    const stage = await this.getControl('Drawing surface').boundingBox();
    if (!stage) throw new Error('The drawing surface is not visible');
    const { transform, split } = computeViewport({ width: stage.width, height: stage.height }, this.zone, this.view);
    const stageRect = toStageRect(rect, region === 'overview' && split ? split.overview : transform);
    return { ...stageRect, x: stageRect.x + stage.x, y: stageRect.y + stage.y };
  }

  async toScreenPoint([x, y]: CanvasPoint, region?: 'view' | 'overview'): Promise<Point> {
    const rect = await this.toScreenRect({ x, y, width: 0, height: 0 }, region);
    return { x: rect.x, y: rect.y };
  }

  async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    ...points: Point[]
  ): Promise<void> {
    await this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  async pressAt(point: CanvasPoint): Promise<void> {
    await this.dispatchTouch('touchStart', await this.toScreenPoint(point));
  }

  async moveTo(point: CanvasPoint): Promise<void> {
    await this.dispatchTouch('touchMove', await this.toScreenPoint(point));
  }

  async liftFingers(): Promise<void> {
    await this.dispatchTouch('touchEnd');
  }

  async tapCanvas(point: CanvasPoint): Promise<void> {
    await this.pressAt(point);
    await this.liftFingers();
  }

  async drawLine(from: CanvasPoint, to: CanvasPoint): Promise<void> {
    const start = await this.toScreenPoint(from);
    const end = await this.toScreenPoint(to);
    await this.dispatchTouch('touchStart', start);
    for (let step = 1; step <= LINE_STEP_COUNT; step++) {
      const fraction = step / LINE_STEP_COUNT;
      const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
      await this.dispatchTouch('touchMove', point);
    }
    await this.liftFingers();
  }

  async takeScreenshot(): Promise<Bitmap> {
    const { data } = await this.cdp.send('Page.captureScreenshot', { optimizeForSpeed: true });
    return PNG.sync.read(Buffer.from(data, 'base64'));
  }

  async readColor(point: CanvasPoint, region?: 'view' | 'overview'): Promise<string> {
    const { x, y } = await this.toScreenPoint(point, region);
    return readPixelColor(await this.takeScreenshot(), x, y);
  }

  async listColors(rect: Rect, region?: 'view' | 'overview'): Promise<string[]> {
    const screenRect = await this.toScreenRect(rect, region);
    return listColors(await this.takeScreenshot(), screenRect);
  }

  async expectColor(point: CanvasPoint, color: string, region?: 'view' | 'overview'): Promise<void> {
    await expect.poll(() => this.readColor(point, region), `color at ${point.join(', ')}`).toBe(color);
  }

  async showBothHalves(): Promise<void> {
    await this.tapControls('Both');
    this.view = 'both';
  }
}
