import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Binds key combinations in tinykeys syntax while `target` has focus, or anywhere if it is omitted. */
export type UseKeyBindings = (bindings: Record<string, () => void>, target?: RefObject<View | null>) => void;

/** Phones reach the same actions through touch and accessibility actions. */
export const useKeyBindings: UseKeyBindings = () => {};
