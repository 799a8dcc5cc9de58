import { colord } from 'colord';
import { forEachSample } from '../geometry/chunks';
import type { BrushDefinition, Mark } from './types';

const PIXELS_PER_DEGREE = 4;

/** Saturation and lightness are fixed, so that black, white and grey give a vivid rainbow too. */
const COLORS_BY_HUE = Array.from({ length: 360 }, (_, hue) => colord({ h: hue, s: 95, l: 55 }).toHex());

export const rainbow: BrushDefinition = {
  opacity: 1,
  getRadius: (size) => size / 2,
  getMarks(chunk, { color, size }) {
    const baseHue = colord(color).hue();
    const marks: Mark[] = [];
    let [lastX = 0, lastY = 0] = chunk.polyline;

    function addSegment(x: number, y: number, degrees: number): void {
      const hueColor = COLORS_BY_HUE[(baseHue + degrees) % 360] ?? color;
      marks.push({ shape: 'line', coordinates: [lastX, lastY, x, y], width: size, color: hueColor });
      lastX = x;
      lastY = y;
    }

    forEachSample(chunk, PIXELS_PER_DEGREE, addSegment);
    const [endX = 0, endY = 0] = chunk.polyline.slice(-2);
    addSegment(endX, endY, Math.round(chunk.endDistance / PIXELS_PER_DEGREE));
    return marks;
  },
};
