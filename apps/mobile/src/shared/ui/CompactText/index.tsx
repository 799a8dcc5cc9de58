import { Text } from 'dripsy';
import type { ComponentProps } from 'react';
import { MAX_COMPACT_FONT_SCALE } from '#shared/config';

/** One line of text in a bar, tag or tile. */
export function CompactText(props: ComponentProps<typeof Text>) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}
