import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '#shared/config';

/** The content style of a scrolling screen. A header takes the top inset itself. */
export function useColumnStyle({ hasHeader }: { hasHeader: boolean }): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...theme.layout.column,
    flexGrow: 1,
    paddingHorizontal: theme.space.md,
    paddingTop: theme.space.lg + (hasHeader ? 0 : insets.top),
    paddingBottom: theme.space.lg + insets.bottom,
  };
}
