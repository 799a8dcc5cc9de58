import { Text, View } from 'dripsy';
import { Swatch } from '../Swatch';

type Props = {
  title?: string;
  colors: string[];
  columnCount: number;
  rowHeight?: number;
  onApply: (hex: string) => void;
};

export function SwatchGrid({ title, colors, columnCount, rowHeight = 48, onApply }: Props) {
  return (
    <View>
      {title && <Text variant="caption">{title}</Text>}
      <View sx={{ flexDirection: 'row', flexWrap: 'wrap', marginX: -2 }}>
        {colors.map((hex) => (
          <Swatch
            key={hex}
            hex={hex}
            onApply={onApply}
            sx={{ width: `${100 / columnCount}%`, height: rowHeight, padding: 2 }}
          />
        ))}
      </View>
    </View>
  );
}
