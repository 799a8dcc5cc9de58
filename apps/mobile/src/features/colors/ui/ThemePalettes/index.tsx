import { View } from 'dripsy';
import { useWindowDimensions } from 'react-native';
import { THEME_PALETTES } from '../../config/palettes';
import { SwatchGrid } from '../SwatchGrid';

type Props = { onApply: (hex: string) => void };

/** Below this, eight swatches in a row would be too small for a thumb. */
const MIN_SINGLE_ROW_WIDTH = 380;

export function ThemePalettes({ onApply }: Props) {
  const columnCount = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH ? 8 : 4;
  return (
    <View>
      {Object.entries(THEME_PALETTES).map(([title, colors]) => (
        <SwatchGrid key={title} title={title} colors={colors} columnCount={columnCount} onApply={onApply} />
      ))}
    </View>
  );
}
