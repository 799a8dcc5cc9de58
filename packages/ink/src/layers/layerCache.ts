import type { StrokeContent } from '@halfsies/shared';
import { BYTES_PER_PIXEL, createImage, renderPixels } from '../raster/surfaces';
import type { SkiaApi } from '../types';
import type { Checkpoint, Tile } from './Tile';

// Layout: doubles `version, scale, strokeCount, hash`, then `strokeCount, hasImage` per tile, then each image's RGBA.

/** Increase this with any change to the layout, the tile size or a brush's pixels. */
const CACHE_VERSION = 2;
const HEADER_WORDS = 4;
const WORDS_PER_TILE = 2;
const BYTES_PER_WORD = Float64Array.BYTES_PER_ELEMENT;

/** A layer of the whole canvas takes 11 MB at this scale, and its checkpoints up to three times as much. */
export const MAX_CACHE_SCALE = 1;

/** The latest strokes are left out and painted on import, so that undoing one neither is slow nor voids the cache. */
const UNCACHED_STROKE_COUNT = 64;

type LayerState = Readonly<{ tiles: readonly Tile[]; scale: number; strokes: readonly StrokeContent[] }>;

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
  return region.pixelRect.width * region.pixelRect.height * BYTES_PER_PIXEL;
}

/** Returns no words if `bytes` is truncated or of another version. */
function readWords(bytes: Uint8Array, wordCount: number): number[] {
  if (bytes.length < wordCount * BYTES_PER_WORD) return [];
  const words = [...new Float64Array(bytes.slice(0, wordCount * BYTES_PER_WORD).buffer)];
  return words[0] === CACHE_VERSION ? words : [];
}

/** The scale that a cache was baked at, or 0 if it is unreadable. */
export function getCacheScale(bytes: Uint8Array): number {
  const [, scale = 0] = readWords(bytes, HEADER_WORDS);
  return scale <= MAX_CACHE_SCALE ? scale : 0;
}

export function encodeLayerCache(skia: SkiaApi, { tiles, scale, strokes }: LayerState): Uint8Array {
  const cachedStrokes = strokes.slice(0, -UNCACHED_STROKE_COUNT);
  const words = [CACHE_VERSION, scale, cachedStrokes.length, hashStrokes(cachedStrokes)];
  const parts: Uint8Array[] = [];
  for (const tile of tiles) {
    const { strokeCount, image } = tile.findCheckpoint(cachedStrokes.length);
    words.push(strokeCount, image ? 1 : 0);
    if (image) parts.push(renderPixels(skia, tile.region.pixelRect, (canvas) => canvas.drawImage(image, 0, 0)));
  }
  parts.unshift(new Uint8Array(Float64Array.from(words).buffer));

  const bytes = new Uint8Array(parts.reduce((byteLength, part) => byteLength + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns undefined if `bytes` is truncated, of another version or scale, or not of a prefix of `strokes`. */
export function decodeLayerCache(
  skia: SkiaApi,
  { tiles, scale, strokes }: LayerState,
  bytes: Uint8Array,
): { strokeCount: number; checkpoints: Map<Tile, Checkpoint> } | undefined {
  const wordCount = HEADER_WORDS + WORDS_PER_TILE * tiles.length;
  const [, cacheScale, strokeCount = 0, hash, ...tileWords] = readWords(bytes, wordCount);
  if (cacheScale !== scale || hash !== hashStrokes(strokes.slice(0, strokeCount))) return undefined;
  let offset = wordCount * BYTES_PER_WORD;
  const inkedTiles = tiles.filter((_, index) => tileWords[WORDS_PER_TILE * index + 1] === 1);
  if (bytes.length !== inkedTiles.reduce((sum, tile) => sum + getImageByteLength(tile), offset)) return undefined;

  function readNextImage(tile: Tile) {
    // A copy rather than a view: on phones, Skia reads a typed array's whole buffer.
    const data = bytes.slice(offset, offset + getImageByteLength(tile));
    offset += data.length;
    return createImage(skia, tile.region.pixelRect, data);
  }

  const checkpoints = new Map<Tile, Checkpoint>(
    tiles.map((tile, index) => {
      const image = inkedTiles.includes(tile) ? readNextImage(tile) : undefined;
      return [tile, { strokeCount: tileWords[WORDS_PER_TILE * index] ?? 0, image }];
    }),
  );
  return { strokeCount, checkpoints };
}
