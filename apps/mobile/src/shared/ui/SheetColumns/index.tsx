import { View } from 'dripsy';
import type { ReactNode } from 'react';
import { useHasWideSheets } from '../useHasWideSheets';

type Props = { leading: ReactNode; children: ReactNode };

/** Fits a theme palette's eight swatches in one row. */
const LEADING_COLUMN_WIDTH = 352;

/** Puts `leading` above `children`, or to their left in a wide sheet. */
export function SheetColumns({ leading, children }: Props) {
  const isWide = useHasWideSheets();
  return (
    <View sx={isWide ? { flexDirection: 'row', gap: 16 } : { gap: 12 }}>
      <View sx={{ gap: 12, width: isWide ? LEADING_COLUMN_WIDTH : undefined }}>{leading}</View>
      <View sx={{ gap: 12, flex: isWide ? 1 : undefined }}>{children}</View>
    </View>
  );
}
