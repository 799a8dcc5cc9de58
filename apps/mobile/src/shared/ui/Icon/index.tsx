import { View } from 'dripsy';
import { colors, type ColorName } from '#shared/config';
import { ICONS } from './icons';

export type IconName = keyof typeof ICONS;

type Props = { name: IconName; color?: ColorName; scale?: 1 | 2 };

/** The icons are drawn on a 24-pixel grid and are sharp only at its multiples. */
const ICON_SIZE = 24;

export function Icon({ name, color = 'text', scale = 1 }: Props) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph width={ICON_SIZE * scale} height={ICON_SIZE * scale} color={colors[color]} />
    </View>
  );
}
