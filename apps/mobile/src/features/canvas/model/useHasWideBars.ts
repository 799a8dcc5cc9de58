import { useWindowDimensions } from 'react-native';

const MIN_SINGLE_ROW_WIDTH = 560;

/** True if each bar fits on one row. */
export function useHasWideBars(): boolean {
  return useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
}
