import { Text, View } from 'dripsy';
import { usePreferencesStore } from '#shared/model';
import { Icon, Tile } from '#shared/ui';
import { Swatch } from '../Swatch';

type Props = { onApply: (hex: string) => void; onStartEyedropper: () => void };

export function RecentColors({ onApply, onStartEyedropper }: Props) {
  const recentColors = usePreferencesStore((state) => state.recentColors);
  return (
    <View sx={{ gap: 2 }}>
      <Text variant="caption">Eyedropper and recent colors</Text>
      <View variant="layout.row" sx={{ flexWrap: 'wrap', gap: 4 }}>
        <Tile label="Eyedropper" onPress={onStartEyedropper}>
          <Icon name="pipette" />
        </Tile>
        {recentColors.map((hex) => (
          <Swatch key={hex} hex={hex} label={`Recent ${hex}`} onApply={onApply} />
        ))}
      </View>
    </View>
  );
}
