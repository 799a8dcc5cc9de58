import { MAX_BRUSH_SIZE, MIN_BRUSH_SIZE } from '@halfsies/shared';
import { View } from 'dripsy';
import { updatePreferences, usePreferencesStore } from '#shared/model';
import { CompactText, Slider } from '#shared/ui';

export function SizeControl() {
  const size = usePreferencesStore((state) => state.size);
  return (
    <View variant="layout.row" sx={{ flexGrow: 1, gap: 8, paddingX: 'xs' }}>
      <CompactText aria-hidden variant="small">
        Size
      </CompactText>
      <Slider
        label="Size"
        min={MIN_BRUSH_SIZE}
        max={MAX_BRUSH_SIZE}
        value={size}
        onChange={(value) => updatePreferences({ size: value })}
      />
      <CompactText aria-hidden variant="smallBold" sx={{ minWidth: 48, textAlign: 'right' }}>
        {`${size} px`}
      </CompactText>
    </View>
  );
}
