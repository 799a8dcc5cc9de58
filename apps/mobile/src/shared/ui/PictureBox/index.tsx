import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@halfsies/shared';
import { View } from 'dripsy';
import type { ReactNode } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';
import { useHasWideSheets } from '../useHasWideSheets';

type Props = { label: string; onLayout?: ViewProps['onLayout']; children: ReactNode };

const ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;

/** Leaves room for the controls below the picture. A wide sheet has them beside it. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.38;

/** A box in the shape of the whole canvas. */
export function PictureBox({ label, onLayout, children }: Props) {
  const windowHeight = useWindowDimensions().height;
  const maxWidth = useHasWideSheets() ? undefined : windowHeight * MAX_WINDOW_HEIGHT_FRACTION * ASPECT_RATIO;
  return (
    <View sx={{ width: '100%', maxWidth, alignSelf: 'center' }}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        variant="layout.center"
        sx={{ aspectRatio: ASPECT_RATIO, backgroundColor: 'raised' }}
      >
        {children}
      </View>
    </View>
  );
}
