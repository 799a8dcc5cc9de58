import type { Rect, StrokeContent, Zone } from '@halfsies/shared';
import type { SkCanvas, Skia } from '@shopify/react-native-skia';
import type { Size } from './view/geometry';

/** The Skia instance is a parameter, so that this package runs on phones, in browsers and under Node. */
export type SkiaApi = typeof Skia;

/** Finished, visible strokes in paint order. */
export type ZoneStrokes = Readonly<Record<Zone, readonly StrokeContent[]>>;

export type GridType = 'none' | 'square' | 'dot' | 'isometric';
export type Grid = Readonly<{ type: GridType; spacing: number }>;

/** The part of the canvas in view, in canvas pixels, and the device pixels that one canvas pixel covers. */
export type SceneView = Readonly<{ rect: Rect; pixelScale: number }>;

export type SceneDrawOptions = Readonly<{
  view: SceneView;
  grid?: Grid;
  /** A zone without a member, whose light ground is tinted. */
  vacantZone?: Zone;
}>;

/** The live picture of a room: a baked layer per zone, and the strokes being drawn on top. */
export interface Scene {
  /** Cheap to call on every frame: lists are compared by identity, and live strokes by id and point count. */
  setStrokes(finished: ZoneStrokes, live: readonly StrokeContent[]): void;
  /** Sets the view to render at full resolution. Call it when a zoom or pan ends. */
  setDetailView(view: SceneView): void;
  /** Does pending raster work for about `budgetMs`. Returns true if work remains. */
  rasterize(budgetMs: number): boolean;
  /** The fraction of the finished strokes that are baked. */
  getProgress(): number;
  /** Changes when a long bake has a partial result to show. Between changes, drawing again is wasted work. */
  getBakeRevision(): number;
  /** Draws ground, grid and ink in canvas coordinates; the caller sets the transform. */
  draw(canvas: SkCanvas, options: SceneDrawOptions): void;
  /** The `#RRGGBB` of ink over ground at a canvas position. */
  getColorAt(x: number, y: number): string;
  /** A zone's baked pixels, up to 5.6 MB, for a later `importCache`. Undefined while the zone is being baked. */
  exportCache(zone: Zone): Uint8Array | undefined;
  /** After `setStrokes`, skips most of a zone's bake. Returns the number of cached strokes, or 0 on a mismatch. */
  importCache(zone: Zone, bytes: Uint8Array): number;
  dispose(): void;
}

/** Rows of RGBA bytes. */
export type Pixels = Readonly<{ width: number; height: number; data: Uint8Array<ArrayBuffer> }>;

/** An off-screen picture of the whole canvas, without a grid. */
export interface PictureRenderer extends Pick<
  Scene,
  'setStrokes' | 'rasterize' | 'getProgress' | 'importCache' | 'dispose'
> {
  readonly size: Size;
  /** Opaque rows from `top` on, by default all, as far as they have been rasterized. */
  readPixels(top?: number, maxRowCount?: number): Pixels;
}
