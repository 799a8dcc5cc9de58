import { forEachSample, type Chunk } from '../geometry/chunks';
import { getNoise, getRandom } from '../geometry/random';
import type { BrushDefinition } from './types';

const SAMPLE_SPACING = 5;

/** One firm line near the center and lighter ones that stray further. Values are relative. */
const STRANDS = [
  { width: 1, amplitude: 0.45, wavelength: 1.3 },
  { width: 0.7, amplitude: 1, wavelength: 1 },
  { width: 0.55, amplitude: 1, wavelength: 0.7 },
];

const getAmplitude = (size: number) => 2.5 + size * 0.5;
const getWidth = (size: number) => 1 + size * 0.085;

function getStrand(chunk: Chunk, seed: number, amplitude: number, wavelength: number): number[] {
  const strand: number[] = [];
  function addVertex(x: number, y: number, distance: number): void {
    const phase = distance / wavelength;
    strand.push(x + amplitude * getNoise(seed, phase), y + amplitude * getNoise(seed + 1, phase + 0.5));
  }

  const [startX = 0, startY = 0] = chunk.polyline;
  const [endX = 0, endY = 0] = chunk.polyline.slice(-2);
  // A short lead-in turns a tap into a few scratches.
  if (chunk.endDistance === 0) addVertex(startX, startY, -wavelength);
  addVertex(startX, startY, chunk.startDistance);
  forEachSample(chunk, SAMPLE_SPACING, (x, y, index) => addVertex(x, y, index * SAMPLE_SPACING));
  addVertex(endX, endY, chunk.endDistance);
  return strand;
}

export const sketchy: BrushDefinition = {
  opacity: 1,
  getRadius: (size) => getAmplitude(size) + getWidth(size) / 2,
  getMarks: (chunk, { color, size, seed }) =>
    STRANDS.map(({ width, amplitude, wavelength }, index) => {
      const strandSeed = getRandom(seed, index) * 2 ** 32;
      const coordinates = getStrand(chunk, strandSeed, amplitude * getAmplitude(size), wavelength * (30 + size * 1.6));
      return { shape: 'line', coordinates, width: width * getWidth(size), color };
    }),
};
