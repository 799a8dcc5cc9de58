import type { StrokeContent } from '@halfsies/shared';
import type { Coordinates } from '../geometry/bounds';
import type { Chunk } from '../geometry/chunks';

/** A primitive that a brush asks for, in canvas pixels. */
export type Mark = Readonly<{
  /**
   * Along the polyline `coordinates`: `line` has a round tip, `nib` a flat and angled one, `grain` shows the paper's
   * texture, and `erase` clears. At each of the `coordinates`: `specks` are small squares and `dabs` soft discs.
   */
  shape: 'line' | 'nib' | 'grain' | 'erase' | 'specks' | 'dabs';
  coordinates: Coordinates;
  width: number;
  color: string;
  opacity?: number;
}>;

type BrushSettings = Pick<StrokeContent, 'color' | 'size' | 'seed'>;
type GetMarks = (chunk: Chunk, settings: BrushSettings) => Mark[];

export type BrushDefinition = Readonly<{
  /** The value for a stroke's `opacity` field, and the opacity of the overlay. */
  opacity: number;
  /** The largest distance of any ink from the center line. */
  getRadius: (size: number) => number;
  /** Marks that are painted straight onto the zone. */
  getMarks?: GetMarks;
  /** Marks that are merged over the whole stroke, then composited once, above all of its other marks. */
  getOverlayMarks?: GetMarks;
}>;
