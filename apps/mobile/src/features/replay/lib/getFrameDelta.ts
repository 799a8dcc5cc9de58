import { BYTES_PER_PIXEL } from '@halfsies/ink';

const BIN_COUNT = 2 ** 15;
const MAX_PALETTE_SIZE = 256;

/** The palette index of pixels that keep the previous frame's color. */
export const UNCHANGED_INDEX = 0;

type Rgb = [red: number, green: number, blue: number];

/** Similar colors: those that agree in the top five bits of each channel. `red`, `green` and `blue` are sums. */
type ColorBin = { pixelCount: number; red: number; green: number; blue: number; paletteIndex: number };

/** Returns the index of a close enough color, adding `color` if there is none. */
function findOrAddColor(palette: Rgb[], color: Rgb): number {
  let nearestIndex = UNCHANGED_INDEX;
  let nearestDistance = Infinity;
  for (let index = UNCHANGED_INDEX + 1; index < palette.length; index++) {
    const entry = palette[index] ?? color;
    const distance = (entry[0] - color[0]) ** 2 + (entry[1] - color[1]) ** 2 + (entry[2] - color[2]) ** 2;
    if (distance >= nearestDistance) continue;
    nearestIndex = index;
    nearestDistance = distance;
  }
  // The tolerance grows to infinity as the palette fills, which keeps its last entries for distant colors.
  const tolerance = (2 * palette.length) / Math.sqrt(MAX_PALETTE_SIZE - palette.length);
  return nearestDistance <= tolerance ** 2 ? nearestIndex : palette.push(color) - 1;
}

/**
 * Reduces the pixels that differ between two opaque RGBA frames to a palette, most frequent colors first.
 * gifenc's `quantize` is quadratic in the number of colors, which costs seconds per frame with soft brushes.
 */
export function getFrameDelta(previous: Uint8Array, current: Uint8Array): { indexes: Uint8Array; palette: Rgb[] } {
  const previousPixels = new Uint32Array(previous.buffer);
  const currentPixels = new Uint32Array(current.buffer);
  const binsByKey = new Array<ColorBin | undefined>(BIN_COUNT);
  const changedPixels: number[] = [];
  const changedBins: ColorBin[] = [];
  for (let pixel = 0; pixel < currentPixels.length; pixel++) {
    if (currentPixels[pixel] === previousPixels[pixel]) continue;
    const red = current[pixel * BYTES_PER_PIXEL] ?? 0;
    const green = current[pixel * BYTES_PER_PIXEL + 1] ?? 0;
    const blue = current[pixel * BYTES_PER_PIXEL + 2] ?? 0;
    const key = ((red >> 3) << 10) | ((green >> 3) << 5) | (blue >> 3);
    const bin = (binsByKey[key] ??= { pixelCount: 0, red: 0, green: 0, blue: 0, paletteIndex: 0 });
    bin.pixelCount++;
    bin.red += red;
    bin.green += green;
    bin.blue += blue;
    changedPixels.push(pixel);
    changedBins.push(bin);
  }

  const palette: Rgb[] = [[0, 0, 0]];
  for (const bin of binsByKey.filter((bin) => bin !== undefined).sort((a, b) => b.pixelCount - a.pixelCount)) {
    const getMean = (sum: number) => Math.round(sum / bin.pixelCount);
    bin.paletteIndex = findOrAddColor(palette, [getMean(bin.red), getMean(bin.green), getMean(bin.blue)]);
  }
  const indexes = new Uint8Array(currentPixels.length);
  changedPixels.forEach((pixel, index) => (indexes[pixel] = changedBins[index]?.paletteIndex ?? UNCHANGED_INDEX));
  return { indexes, palette };
}
