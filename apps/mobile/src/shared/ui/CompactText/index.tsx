import { Text } from 'dripsy';
import type { ComponentProps } from 'react';
import { MAX_COMPACT_FONT_SCALE } from '#shared/config';

/** Text in a control, bar or tag: one line by default, with a capped scale. */
export function CompactText(props: ComponentProps<typeof Text>) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}
