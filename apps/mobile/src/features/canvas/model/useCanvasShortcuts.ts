import { clamp, MAX_BRUSH_SIZE, MIN_BRUSH_SIZE } from '@halfsies/shared';
import { useKeyBindings } from '#shared/lib';
import { setEyedropperActive, toggleEraser, useOpenRoom, usePreferencesStore } from '#shared/model';

const SIZE_STEP = 2;

function changeBrushSize(delta: number): void {
  usePreferencesStore.setState(({ size }) => ({ size: clamp(size + delta, MIN_BRUSH_SIZE, MAX_BRUSH_SIZE) }));
}

export function useCanvasShortcuts(isEnabled: boolean): void {
  const { session } = useOpenRoom();
  const bindings = {
    '$mod+z': () => session.undo(),
    '$mod+Shift+z': () => session.redo(),
    '$mod+y': () => session.redo(),
    BracketLeft: () => changeBrushSize(-SIZE_STEP),
    BracketRight: () => changeBrushSize(SIZE_STEP),
    e: toggleEraser,
    Escape: () => setEyedropperActive(false),
  };
  useKeyBindings(isEnabled ? bindings : {});
}
