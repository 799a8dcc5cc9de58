import type { StrokeContent } from '@halfsies/shared';
import type { SkImage } from '@shopify/react-native-skia';
import { getBrushOpacity } from '../brushes';
import { hasOverlap } from '../geometry/rect';
import type { ChunkCursor } from '../geometry/chunks';
import { Bitmap, type BoundedMark } from '../raster/Bitmap';
import type { Painter } from '../raster/Painter';
import { readMarks } from './strokeMarks';
import type { Tile } from './Tile';

/** Returns the pixels under a live stroke. */
type GetBackdrop = (tile: Tile) => SkImage | undefined;

type LiveTile = {
  backdrop: SkImage | undefined;
  /** The backdrop with every chunk but the last. */
  stable: Bitmap;
  /** `stable` with the last chunk: the pixels that the tile would have if the stroke ended now. */
  image?: SkImage;
  isDirty: boolean;
};

/** A stroke in progress, painted on copies of the tiles that it touches. Each update repaints only its last chunk. */
export class LiveStrokeLayer {
  private readonly liveTiles = new Map<Tile, LiveTile>();
  private cursor: ChunkCursor | undefined;
  private paintedLength = 0;

  constructor(
    private readonly painter: Painter,
    private readonly tiles: readonly Tile[],
    private readonly scale: number,
    public stroke: StrokeContent,
  ) {}

  getImage(tile: Tile): SkImage | undefined {
    return this.liveTiles.get(tile)?.image;
  }

  /** Returns true if `deadline` passed before the stroke's end was reached. */
  rasterize(getBackdrop: GetBackdrop, deadline: number): boolean {
    if (this.isInvalid(getBackdrop)) this.clear();
    if (this.paintedLength === this.stroke.points.length) return false;
    this.paintedLength = 0;
    do {
      const { marks, next } = readMarks(this.stroke, this.scale, this.cursor);
      if (!next) {
        this.publish(marks, getBackdrop);
        this.paintedLength = this.stroke.points.length;
        return false;
      }
      this.paintStableMarks(marks, getBackdrop);
      this.cursor = next;
    } while (performance.now() < deadline);
    this.publish([], getBackdrop);
    return true;
  }

  clear(): void {
    for (const { stable, image } of this.liveTiles.values()) {
      stable.dispose();
      image?.dispose();
    }
    this.liveTiles.clear();
    this.cursor = undefined;
    this.paintedLength = 0;
  }

  private isInvalid(getBackdrop: GetBackdrop): boolean {
    for (const [tile, { backdrop }] of this.liveTiles) if (backdrop !== getBackdrop(tile)) return true;
    return this.stroke.points.length < (this.cursor?.offset ?? 0);
  }

  private touchTile(tile: Tile, getBackdrop: GetBackdrop): LiveTile {
    let liveTile = this.liveTiles.get(tile);
    if (!liveTile) {
      const backdrop = getBackdrop(tile);
      liveTile = { backdrop, stable: new Bitmap(this.painter, tile.region, backdrop), isDirty: true };
      this.liveTiles.set(tile, liveTile);
    }
    liveTile.isDirty = true;
    return liveTile;
  }

  private paintStableMarks(marks: readonly BoundedMark[], getBackdrop: GetBackdrop): void {
    for (const tile of this.tiles) {
      for (const mark of marks) {
        if (hasOverlap(tile.region.rect, mark.bounds)) this.touchTile(tile, getBackdrop).stable.drawMark(mark);
      }
    }
  }

  private publish(tailMarks: readonly BoundedMark[], getBackdrop: GetBackdrop): void {
    for (const tile of this.tiles) {
      const marks = tailMarks.filter(({ bounds }) => hasOverlap(tile.region.rect, bounds));
      const liveTile = marks.length > 0 ? this.touchTile(tile, getBackdrop) : this.liveTiles.get(tile);
      if (!liveTile?.isDirty) continue;
      const bitmap = liveTile.stable.clone();
      marks.forEach((mark) => bitmap.drawMark(mark));
      bitmap.mergeOverlay(getBrushOpacity(this.stroke.brush));
      liveTile.image?.dispose();
      liveTile.image = bitmap.takeSnapshot();
      bitmap.dispose();
      // The last chunk changes shape with the next point, and may then miss this tile.
      liveTile.isDirty = marks.length > 0;
    }
  }
}
