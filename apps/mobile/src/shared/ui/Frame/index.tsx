import { View } from 'dripsy';
import type { ComponentProps } from 'react';
import { colors, type ColorName } from '#shared/config';

type Props = ComponentProps<typeof View> & { borderColor?: ColorName; borderWidth?: number };

/** A border with stepped corners: one offset shadow per side leaves each corner square empty. */
export function Frame({ borderColor = 'line', borderWidth = 2, style, ...viewProps }: Props) {
  const offsets = [`0 -${borderWidth}px`, `0 ${borderWidth}px`, `-${borderWidth}px 0`, `${borderWidth}px 0`];
  const boxShadow = offsets.map((offset) => `${offset} 0 0 ${colors[borderColor]}`).join(', ');
  return <View {...viewProps} style={[{ margin: borderWidth, boxShadow }, style]} />;
}
