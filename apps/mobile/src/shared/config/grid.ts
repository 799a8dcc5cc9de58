import type { GridType } from '@halfsies/ink';

export const GRID_TYPES = ['none', 'square', 'dot', 'isometric'] as const satisfies GridType[];
export const GRID_SPACINGS = [16, 24, 32] as const;
