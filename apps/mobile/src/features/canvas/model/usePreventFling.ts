import type { RefObject } from 'react';
import type { View } from 'react-native';

export type UsePreventFling = (target: RefObject<View | null>) => void;

/** Only a browser turns a stroke into a fling. */
export const usePreventFling: UsePreventFling = () => {};
