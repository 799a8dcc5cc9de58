import type { StrokeContent } from '@halfsies/shared';
import { getBrushOpacity } from '../brushes';
import { hasOverlap, inflateRect } from '../geometry/rect';
import type { ChunkCursor } from '../geometry/chunks';
import { EDGE_PIXELS } from '../raster/Region';
import type { SkiaApi } from '../types';
import { decodeLayerCache, encodeLayerCache } from './layerCache';
import { getStrokeBounds, readMarks } from './strokeMarks';
import type { Tile } from './Tile';

/** A long bake shows partial results. Each costs a texture upload per tile, so the wait doubles every time. */
const FIRST_PARTIAL_RESULT_MS = 400;
/** Fewer strokes than this are painted in about the time that a cache takes to write. */
const MIN_UNCACHED_STROKES = 200;
/** Skipping a stroke is cheap, but not free: the first time, it computes the stroke's bounds. */
const SKIPPED_STROKES_PER_CLOCK_READ = 64;

function isSameStroke(a: StrokeContent | undefined, b: StrokeContent | undefined): boolean {
  return a === b || (a?.id === b?.id && a?.points.length === b?.points.length);
}

function countCommonStrokes(a: readonly StrokeContent[], b: readonly StrokeContent[]): number {
  const maxCount = Math.min(a.length, b.length);
  let count = 0;
  while (count < maxCount && isSameStroke(a[count], b[count])) count++;
  return count;
}

/** Keeps tiles equal to a list of finished strokes, repainting only the tiles that a change touches. */
export class BakedLayer {
  /** Increases each time that baked pixels become visible. */
  revision = 0;

  private strokes: readonly StrokeContent[] = [];
  private nextIndex = 0;
  /** Set while the stroke at `nextIndex` is partly painted. */
  private chunkCursor: ChunkCursor | undefined;
  private publishedCount = 0;
  private cachedCount = 0;
  private bakeStartTime = 0;
  private partialResultDelayMs = FIRST_PARTIAL_RESULT_MS;
  private hasPendingWork = false;

  constructor(
    private readonly skia: SkiaApi,
    private readonly tiles: readonly Tile[],
    private readonly scale: number,
  ) {}

  /** The number of strokes left to bake. It is at least 1 until the result is published. */
  get pendingCount(): number {
    return this.hasPendingWork ? Math.max(1, this.strokes.length - this.nextIndex) : 0;
  }

  setStrokes(strokes: readonly StrokeContent[]): void {
    if (strokes === this.strokes) return;
    const commonCount = countCommonStrokes(this.strokes, strokes);
    const hasRemovals = commonCount < this.strokes.length;
    this.strokes = strokes;
    if (hasRemovals) this.rewind(commonCount);
    if (!this.hasPendingWork) {
      this.bakeStartTime = performance.now();
      this.partialResultDelayMs = FIRST_PARTIAL_RESULT_MS;
    }
    this.hasPendingWork ||= hasRemovals || commonCount < strokes.length;
  }

  /** Returns the finished stroke with this id if the published tiles do not show it yet. */
  findUnpublishedStroke(id: string): StrokeContent | undefined {
    for (let index = this.strokes.length - 1; index >= this.publishedCount; index--) {
      if (this.strokes[index]?.id === id) return this.strokes[index];
    }
    return undefined;
  }

  /** Always makes some progress, and then more until `deadline` on the `performance.now()` clock. */
  rasterize(deadline: number): void {
    if (!this.hasPendingWork) return;
    for (let stroke = this.strokes[this.nextIndex]; stroke; stroke = this.strokes[this.nextIndex]) {
      const shouldReadClock = this.paintNextChunk(stroke) || this.nextIndex % SKIPPED_STROKES_PER_CLOCK_READ === 0;
      if (shouldReadClock && performance.now() >= deadline) break;
    }
    this.hasPendingWork = this.nextIndex < this.strokes.length;
    if (!this.hasPendingWork) {
      this.publish(this.tiles);
    } else if (!this.chunkCursor && performance.now() - this.bakeStartTime > this.partialResultDelayMs) {
      this.partialResultDelayMs = 2 * (performance.now() - this.bakeStartTime);
      this.publish(this.tiles.filter((tile) => !tile.isBehindImage));
    }
  }

  /** Returns undefined while a bake is running, or if the previous cache is recent enough. */
  exportCache(): Uint8Array | undefined {
    const { skia, tiles, scale, strokes } = this;
    if (this.hasPendingWork || strokes.length - this.cachedCount < MIN_UNCACHED_STROKES) return undefined;
    this.cachedCount = strokes.length;
    return encodeLayerCache(skia, { tiles, scale, strokes });
  }

  /** Call it before the first `rasterize`. Returns false if the cache is not of a prefix of the strokes. */
  importCache(bytes: Uint8Array): boolean {
    const { skia, tiles, scale, strokes } = this;
    const cache = decodeLayerCache(skia, { tiles, scale, strokes }, bytes);
    if (!cache) return false;
    cache.checkpoints.forEach((checkpoint, tile) => tile.restoreCheckpoint(checkpoint));
    this.cachedCount = cache.strokeCount;
    this.resumeFromTiles();
    return true;
  }

  /** Returns false if no tile needed the stroke. */
  private paintNextChunk(stroke: StrokeContent): boolean {
    const index = this.nextIndex;
    const bounds = inflateRect(getStrokeBounds(stroke), EDGE_PIXELS / this.scale);
    const tiles = this.tiles.filter((tile) => tile.nextIndex <= index && hasOverlap(tile.region.rect, bounds));
    if (tiles.length > 0) {
      const { marks, next } = readMarks(stroke, this.scale, this.chunkCursor);
      for (const tile of tiles) {
        for (const mark of marks) {
          if (hasOverlap(tile.region.rect, mark.bounds)) tile.drawMark(mark, index, this.strokes.length);
        }
        if (!next) tile.finishStroke(getBrushOpacity(stroke.brush));
      }
      this.chunkCursor = next;
    }
    if (!this.chunkCursor) this.nextIndex++;
    return tiles.length > 0;
  }

  private rewind(index: number): void {
    for (const tile of this.tiles) {
      const mayHavePartialStroke = this.chunkCursor !== undefined && tile.nextIndex <= this.nextIndex;
      tile.nextIndex = Math.max(tile.nextIndex, this.nextIndex);
      tile.rewind(mayHavePartialStroke ? Math.min(index, this.nextIndex) : index);
    }
    this.publishedCount = Math.min(this.publishedCount, index);
    this.resumeFromTiles();
  }

  private resumeFromTiles(): void {
    this.nextIndex = Math.min(this.strokes.length, ...this.tiles.map((tile) => tile.nextIndex));
    this.chunkCursor = undefined;
  }

  private publish(tiles: readonly Tile[]): void {
    tiles.forEach((tile) => tile.publish());
    this.revision++;
    this.publishedCount = Math.max(this.publishedCount, this.nextIndex);
  }
}
