import type { StrokeContent } from '@halfsies/shared';
import type { SkImage } from '@shopify/react-native-skia';
import type { Painter } from '../raster/Painter';
import { BakedLayer } from './BakedLayer';
import { LiveStrokeLayer } from './LiveStrokeLayer';
import type { Tile } from './Tile';

/** The ink of one zone at one scale: the baked strokes, and a stack of live strokes above them. */
export class ZoneLayer {
  readonly baked: BakedLayer;
  private liveStrokes: readonly StrokeContent[] = [];
  private liveLayers: LiveStrokeLayer[] = [];

  constructor(
    private readonly painter: Painter,
    readonly tiles: readonly Tile[],
    private readonly scale: number,
  ) {
    this.baked = new BakedLayer(painter.skia, tiles, scale);
  }

  setStrokes(finished: readonly StrokeContent[], live: readonly StrokeContent[]): void {
    this.baked.setStrokes(finished);
    this.liveStrokes = live;
  }

  /** Call this after baking, which changes the pixels under the live strokes. Returns true if work remains. */
  rasterizeLiveStrokes(deadline: number): boolean {
    this.updateLiveLayers();
    return this.liveLayers
      .map((layer, depth) => layer.rasterize((tile) => this.getImage(tile, depth), deadline))
      .includes(true);
  }

  /** The tile's pixels with the lowest `liveCount` live strokes. */
  getImage(tile: Tile, liveCount = this.liveLayers.length): SkImage | undefined {
    if (liveCount === 0) return tile.image;
    return this.liveLayers[liveCount - 1]?.getImage(tile) ?? this.getImage(tile, liveCount - 1);
  }

  dispose(): void {
    this.liveLayers.forEach((layer) => layer.clear());
    this.tiles.forEach((tile) => tile.dispose());
  }

  private updateLiveLayers(): void {
    const previousLayers = this.liveLayers;
    // A lifted stroke stays live until its baked pixels are published, so that it does not blink.
    const liftedStrokes = previousLayers
      .filter((layer) => !this.liveStrokes.some(({ id }) => id === layer.stroke.id))
      .flatMap((layer) => this.baked.findUnpublishedStroke(layer.stroke.id) ?? []);
    this.liveLayers = [...liftedStrokes, ...this.liveStrokes].map((stroke) => {
      const layer = previousLayers.find((candidate) => candidate.stroke.id === stroke.id);
      if (layer) layer.stroke = stroke;
      return layer ?? new LiveStrokeLayer(this.painter, this.tiles, this.scale, stroke);
    });
    previousLayers.filter((layer) => !this.liveLayers.includes(layer)).forEach((layer) => layer.clear());
  }
}
