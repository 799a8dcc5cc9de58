import type { Rect, StrokeContent, Zone } from '@halfsies/shared';
import type { Skia, SkImage } from '@shopify/react-native-skia';
import type { Size } from './geometry/rect';
import type { Transform } from './geometry/transform';

/** The Skia instance is a parameter, so that this package runs on phones, in browsers and under Node. */
export type SkiaApi = typeof Skia;

/** Finished, visible strokes in paint order. */
export type ZoneStrokes = Readonly<Record<Zone, readonly StrokeContent[]>>;

/** Results of `Scene.exportCache`. */
export type ZoneCaches = ReadonlyMap<Zone, Uint8Array>;

export type GridType = 'none' | 'square' | 'dot' | 'isometric';
export type Grid = Readonly<{ type: GridType; spacing: number }>;

export type PositionedImage = Readonly<{ image: SkImage; rect: Rect }>;

/** Assembles a frame from bitmaps and flat colors. Clips and filled rectangles are whole pixels of that frame. */
export interface Compositor {
  fillRects(rects: readonly Rect[], color: string): void;
  /** Repeats `cell` in all directions. */
  fillPattern(clip: Rect, cell: PositionedImage): void;
  /** Each tile's `rect` has the size of its image, and `transform` maps it to the frame. */
  drawTiles(clip: Rect, tiles: readonly PositionedImage[], transform: Transform): void;
}

/** The part of the canvas in view, and the transform from canvas pixels to the pixels of the frame. */
export type SceneView = Readonly<{ rect: Rect; transform: Transform }>;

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
  /** Draws ground, grid and ink, in that order. */
  draw(compositor: Compositor, options: SceneDrawOptions): void;
  /** The `#RRGGBB` of ink over ground at a canvas position, as in a standard export. */
  getColorAt(x: number, y: number): string;
  /** A zone's baked pixels, up to 5.6 MB. Undefined during a bake, or if little was added since its last cache. */
  exportCache(zone: Zone): Uint8Array | undefined;
  /** After `setStrokes`, skips most of the bake. A cache that is unreadable or holds other strokes is ignored. */
  importCaches(caches: ZoneCaches): void;
  dispose(): void;
}

/** Rows of RGBA bytes. */
export type Pixels = Readonly<{ width: number; height: number; data: Uint8Array<ArrayBuffer> }>;

/** An off-screen picture of the whole canvas, without a grid. */
export interface PictureRenderer extends Pick<
  Scene,
  'setStrokes' | 'rasterize' | 'getProgress' | 'importCaches' | 'dispose'
> {
  readonly size: Size;
  /** Opaque rows from `top` on, by default all, as far as they have been rasterized. */
  readPixels(top?: number, maxRowCount?: number): Pixels;
}
