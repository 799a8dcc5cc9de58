import type { SkImage } from '@shopify/react-native-skia';
import { Bitmap, type BoundedMark } from '../raster/Bitmap';
import type { Painter } from '../raster/Painter';
import type { Region } from '../raster/Region';

const MAX_CHECKPOINTS = 3;
const MIN_STROKES_BEFORE_CHECKPOINT = 16;
/** In a long bake, each checkpoint is this many times closer to the end of the list than the previous one. */
const CHECKPOINT_DISTANCE_RATIO = 8;

/** The tile's pixels after the first `strokeCount` strokes of its zone. Without an image, it has no ink. */
export type Checkpoint = Readonly<{ strokeCount: number; image?: SkImage }>;

/** One square of a baked layer, with a few of its earlier states for undo. A tile without ink holds no memory. */
export class Tile {
  /** The published pixels. They stay on screen while the tile is repainted. */
  image: SkImage | undefined;
  /** Strokes before this index are painted or do not touch the tile. */
  nextIndex = 0;

  private bitmap: Bitmap | undefined;
  private readonly checkpoints: Checkpoint[] = [];
  /** One past the index of the last stroke that has ink in `bitmap`, and in `image`. */
  private paintedCount = 0;
  private publishedCount = 0;
  private strokesSinceLoad = 0;
  private isDirty = false;

  constructor(
    private readonly painter: Painter,
    readonly region: Region,
    private readonly savesCheckpoints: boolean,
  ) {}

  /** True while a rewind has left the bitmap with fewer strokes than the published image. */
  get isBehindImage(): boolean {
    return this.paintedCount < this.publishedCount;
  }

  /** Paints a mark of the stroke at `index` in a list of `totalCount` strokes. */
  drawMark(mark: BoundedMark, index: number, totalCount: number): void {
    if (this.paintedCount <= index) {
      if (this.savesCheckpoints) this.saveCheckpointIfDue(index, totalCount);
      this.paintedCount = index + 1;
      this.strokesSinceLoad++;
    }
    this.bitmap ??= new Bitmap(this.painter, this.region);
    this.bitmap.drawMark(mark);
    this.isDirty = true;
  }

  finishStroke(overlayOpacity: number): void {
    this.bitmap?.mergeOverlay(overlayOpacity);
  }

  /** Removes the ink of all strokes from `index` on, by returning to the last checkpoint before them. */
  rewind(index: number): void {
    this.nextIndex = Math.min(this.nextIndex, index);
    if (this.paintedCount <= index) return;
    while ((this.checkpoints.at(-1)?.strokeCount ?? 0) > index) this.checkpoints.pop()?.image?.dispose();
    this.loadLastCheckpoint();
  }

  /** The latest known state with at most `maxStrokeCount` strokes. The tile keeps ownership of its image. */
  findCheckpoint(maxStrokeCount: number): Checkpoint {
    if (this.publishedCount <= maxStrokeCount) return { strokeCount: maxStrokeCount, image: this.image };
    return this.checkpoints.filter(({ strokeCount }) => strokeCount <= maxStrokeCount).at(-1) ?? { strokeCount: 0 };
  }

  /** Replaces the tile's state, and takes ownership of the checkpoint's image. */
  restoreCheckpoint(checkpoint: Checkpoint): void {
    this.checkpoints.splice(0, Infinity, checkpoint).forEach(({ image }) => image?.dispose());
    this.loadLastCheckpoint();
  }

  publish(): void {
    if (!this.isDirty) return;
    this.image?.dispose();
    this.image = this.bitmap?.takeSnapshot();
    this.publishedCount = this.paintedCount;
    this.isDirty = false;
  }

  dispose(): void {
    this.checkpoints.forEach(({ image }) => image?.dispose());
    this.image?.dispose();
    this.bitmap?.dispose();
  }

  private loadLastCheckpoint(): void {
    const { strokeCount = 0, image } = this.checkpoints.at(-1) ?? {};
    this.bitmap?.dispose();
    this.bitmap = image && new Bitmap(this.painter, this.region, image);
    this.nextIndex = this.paintedCount = strokeCount;
    this.strokesSinceLoad = 0;
    this.isDirty = true;
  }

  private saveCheckpointIfDue(index: number, totalCount: number): void {
    if (!this.bitmap || this.strokesSinceLoad < MIN_STROKES_BEFORE_CHECKPOINT) return;
    const previousDistance = totalCount - (this.checkpoints.at(-1)?.strokeCount ?? 0);
    if ((totalCount - index) * CHECKPOINT_DISTANCE_RATIO > previousDistance) return;
    this.checkpoints.push({ strokeCount: this.paintedCount, image: this.bitmap.takeSnapshot() });
    if (this.checkpoints.length > MAX_CHECKPOINTS) this.evictCheckpoint(totalCount);
  }

  /** Drops the checkpoint that leaves the smallest gap relative to its age, so that recent ones stay dense. */
  private evictCheckpoint(totalCount: number): void {
    const costs = this.checkpoints.slice(1).map((following, index) => {
      const gap = following.strokeCount - (this.checkpoints[index - 1]?.strokeCount ?? 0);
      return gap / (totalCount - following.strokeCount + MIN_STROKES_BEFORE_CHECKPOINT);
    });
    const [evicted] = this.checkpoints.splice(costs.indexOf(Math.min(...costs)), 1);
    evicted?.image?.dispose();
  }
}
