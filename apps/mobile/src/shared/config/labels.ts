import type { GridType, StabilizerLevel } from '@halfsies/ink';
import type { Brush } from '@halfsies/shared';

export const BRUSH_LABELS: Record<Brush, string> = {
  marker: 'Marker',
  pencil: 'Pencil',
  highlighter: 'Highlighter',
  spray: 'Spray',
  calligraphy: 'Calligraphy',
  neon: 'Neon',
  rainbow: 'Rainbow',
  airbrush: 'Airbrush',
  sketchy: 'Sketchy',
  eraser: 'Eraser',
};

export const STABILIZER_LABELS: Record<StabilizerLevel, string> = { low: 'Low', medium: 'Medium', high: 'High' };

export const GRID_LABELS: Record<GridType, string> = {
  none: 'None',
  square: 'Square',
  dot: 'Dot',
  isometric: 'Isometric',
};
