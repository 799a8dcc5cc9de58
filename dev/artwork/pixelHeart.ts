import type { SkCanvas } from '@shopify/react-native-skia';
import { fillRect } from './canvas';

/** One character per cell. Upper case is a half's main color, lower case its shade, and W a highlight. */
const HEART_ROWS = [
  '..RRRR....VVVV..',
  '.RRRRRR..VVVVVV.',
  'RRWWRRRRVVVVVVVv',
  'RRWRRRRRVVVWVVVv',
  'RRRRRRRRVVWWWVVv',
  'RRRRRRRRVVVWVVVv',
  'rRRRRRRRVVVVVVVv',
  '.rRRRRRRVVVVVVv.',
  '..rRRRRRVVVVVv..',
  '...rRRRRVWVVv...',
  '....rRRRVVVv....',
  '.....rRRVVv.....',
  '......rRVv......',
  '.......rv.......',
];

export type HeartPalette = Readonly<Record<string, string>>;

export const COLOR_PALETTE = { R: '#FF5C9A', r: '#C9185F', V: '#B98AFF', v: '#6423E0', W: '#FFFFFF' };

/** Android tints a themed icon by its alpha, so the highlights are holes. */
export const MONOCHROME_PALETTE = { R: '#FFFFFF', r: '#FFFFFF', V: '#FFFFFF', v: '#FFFFFF' };

/** Draws the app's mark in the center of a square image. */
export function drawPixelHeart(canvas: SkCanvas, imageSize: number, cellSize: number, palette: HeartPalette): void {
  const getOffset = (cellCount: number) => Math.round((imageSize - cellCount * cellSize) / 2);
  HEART_ROWS.forEach((row, rowIndex) => {
    [...row].forEach((cell, columnIndex) => {
      const color = palette[cell];
      const x = getOffset(row.length) + columnIndex * cellSize;
      const y = getOffset(HEART_ROWS.length) + rowIndex * cellSize;
      if (color) fillRect(canvas, { x, y, width: cellSize, height: cellSize }, color);
    });
  });
}
