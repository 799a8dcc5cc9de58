import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 640;
const MAX_WINDOW_HEIGHT = 480;

/** True on a phone held sideways, where a single column would put a sheet's controls out of view. */
export function useHasWideSheets(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH && height <= MAX_WINDOW_HEIGHT;
}
