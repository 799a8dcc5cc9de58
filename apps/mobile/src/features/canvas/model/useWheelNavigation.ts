import type { RefObject } from 'react';
import type { View } from 'react-native';

export type UseWheelNavigation = (target: RefObject<View | null>) => void;

/** Phones zoom and pan with two fingers. */
export const useWheelNavigation: UseWheelNavigation = () => {};
