import type { Brush } from '@halfsies/shared';
import { showNotice } from './notice';
import { updatePreferences, usePreferencesStore } from './preferences';

const MAX_RECENT_COLORS = 5;

export function selectBrush(brush: Brush): void {
  updatePreferences(brush === 'eraser' ? { brush } : { brush, lastInkBrush: brush });
  if (brush === 'neon' && !usePreferencesStore.getState().hasSeenNeonNotice) {
    showNotice('Neon dims your half so it can glow. Undo brings the light back.', 'hint');
    updatePreferences({ hasSeenNeonNotice: true });
  }
}

export function toggleEraser(): void {
  const { brush, lastInkBrush } = usePreferencesStore.getState();
  selectBrush(brush === 'eraser' ? lastInkBrush : 'eraser');
}

/** Also deselects the eraser, since the next stroke is meant to show `color`. */
export function selectColor(color: string): void {
  const { color: previousColor, recentColors, lastInkBrush } = usePreferencesStore.getState();
  const otherColors = [...new Set([previousColor, ...recentColors])].filter((recent) => recent !== color);
  updatePreferences({ color, brush: lastInkBrush, recentColors: otherColors.slice(0, MAX_RECENT_COLORS) });
}
