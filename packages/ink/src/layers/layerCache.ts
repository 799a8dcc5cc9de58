import type { StrokeContent } from '@halfsies/shared';
import { BYTES_PER_PIXEL, createImage, renderPixels } from '../raster/surfaces';
import type { SkiaApi } from '../types';
import type { Checkpoint, Tile } from './Tile';

// Layout: 32-bit words `version, strokeCount, hash`, then `strokeCount, hasImage` per tile, then each image's RGBA.

/** Increase this with any change to the layout, the tile size or a brush's pixels. */
const CACHE_VERSION = 1;
const HEADER_WORDS = 3;
const WORDS_PER_TILE = 2;

/** The latest strokes are left out and painted on import, so that undoing one neither is slow nor voids the cache. */
const UNCACHED_STROKE_COUNT = 64;

/** FNV-1a over the id and point count of each stroke. */
function hashStrokes(strokes: readonly StrokeContent[]): number {
  let hash = 0x811c9dc5;
  for (const { id, points } of strokes) {
    const key = `${id}:${points.length};`;
    for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function getImageByteLength({ region }: Tile): number {
  return region.width * region.height * BYTES_PER_PIXEL;
}

export function encodeLayerCache(skia: SkiaApi, tiles: readonly Tile[], strokes: readonly StrokeContent[]): Uint8Array {
  const cachedStrokes = strokes.slice(0, -UNCACHED_STROKE_COUNT);
  const words = [CACHE_VERSION, cachedStrokes.length, hashStrokes(cachedStrokes)];
  const parts: Uint8Array[] = [];
  for (const tile of tiles) {
    const { strokeCount, image } = tile.findCheckpoint(cachedStrokes.length);
    words.push(strokeCount, image ? 1 : 0);
    if (image) parts.push(renderPixels(skia, tile.region, (canvas) => canvas.drawImage(image, 0, 0)));
  }
  parts.unshift(new Uint8Array(Uint32Array.from(words).buffer));

  const bytes = new Uint8Array(parts.reduce((byteLength, part) => byteLength + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns undefined if `bytes` is truncated, of another version, or not of a prefix of `strokes`. */
export function decodeLayerCache(
  skia: SkiaApi,
  tiles: readonly Tile[],
  strokes: readonly StrokeContent[],
  bytes: Uint8Array,
): { strokeCount: number; checkpoints: Map<Tile, Checkpoint> } | undefined {
  let offset = (HEADER_WORDS + WORDS_PER_TILE * tiles.length) * Uint32Array.BYTES_PER_ELEMENT;
  if (bytes.length < offset) return undefined;
  const [version, strokeCount = 0, hash, ...tileWords] = new Uint32Array(bytes.slice(0, offset).buffer);
  if (version !== CACHE_VERSION || hash !== hashStrokes(strokes.slice(0, strokeCount))) return undefined;
  const inkedTiles = tiles.filter((_, index) => tileWords[WORDS_PER_TILE * index + 1] === 1);
  if (bytes.length !== inkedTiles.reduce((sum, tile) => sum + getImageByteLength(tile), offset)) return undefined;

  function readNextImage(tile: Tile) {
    // A copy rather than a view: on phones, Skia reads a typed array's whole buffer.
    const data = bytes.slice(offset, offset + getImageByteLength(tile));
    offset += data.length;
    return createImage(skia, tile.region, data);
  }

  const checkpoints = new Map<Tile, Checkpoint>(
    tiles.map((tile, index) => {
      const image = inkedTiles.includes(tile) ? readNextImage(tile) : undefined;
      return [tile, { strokeCount: tileWords[WORDS_PER_TILE * index] ?? 0, image }];
    }),
  );
  return { strokeCount, checkpoints };
}
