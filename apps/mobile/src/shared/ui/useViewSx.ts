import { useSx, type Sx } from 'dripsy';
import type { ViewStyle } from 'react-native';

/** Dripsy's `useSx`, whose result is untyped, for views that take no `sx` prop. */
export const useViewSx: () => (sx: Sx) => ViewStyle = useSx;
