import type { Sx } from 'dripsy';
import type { ComponentProps, ReactNode } from 'react';
import { Frame } from '../Frame';
import { Touchable } from '../Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  /** When set, the tile is a radio button, with a rose ring while it is selected. */
  isSelected?: boolean;
  contentSx?: Sx;
  children: ReactNode;
};

/** A framed, raised control. */
export function Tile({ isSelected, contentSx, children, ...touchableProps }: Props) {
  return (
    <Touchable role={isSelected === undefined ? 'button' : 'radio'} aria-checked={isSelected} {...touchableProps}>
      <Frame
        variant="layout.center"
        borderColor={isSelected ? 'brightRose' : 'line'}
        sx={{ flexGrow: 1, backgroundColor: 'raised', paddingX: 'sm', ...contentSx }}
      >
        {children}
      </Frame>
    </Touchable>
  );
}
