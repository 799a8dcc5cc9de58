import { create } from 'zustand';

/** The Color sheet turns the eyedropper on; the next touch on the canvas picks a color and turns it off. */
export const useEyedropperStore = create<{ isActive: boolean; previewColor: string | null }>(() => ({
  isActive: false,
  previewColor: null,
}));

export function setEyedropperActive(isActive: boolean): void {
  useEyedropperStore.setState({ isActive, previewColor: null });
}
