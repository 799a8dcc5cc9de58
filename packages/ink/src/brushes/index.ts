import type { Brush } from '@halfsies/shared';
import { airbrush } from './airbrush';
import { calligraphy } from './calligraphy';
import { eraser } from './eraser';
import { highlighter } from './highlighter';
import { marker } from './marker';
import { neon } from './neon';
import { pencil } from './pencil';
import { rainbow } from './rainbow';
import { sketchy } from './sketchy';
import { spray } from './spray';
import type { BrushDefinition } from './types';

export const BRUSH_DEFINITIONS: Readonly<Record<Brush, BrushDefinition>> = {
  marker,
  pencil,
  highlighter,
  spray,
  calligraphy,
  neon,
  rainbow,
  airbrush,
  sketchy,
  eraser,
};

/** The value for a stroke's `opacity` field. Rendering takes the opacity from the brush and ignores that field. */
export function getBrushOpacity(brush: Brush): number {
  return BRUSH_DEFINITIONS[brush].opacity;
}
