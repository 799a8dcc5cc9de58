import { Text, View } from 'dripsy';
import { MAX_COMPACT_FONT_SCALE } from '#shared/config';
import { setEyedropperActive, useEyedropperStore } from '#shared/model';
import { Frame, Icon, IconButton } from '#shared/ui';

type Props = { minHeight: number };

export function EyedropperPrompt({ minHeight }: Props) {
  const previewColor = useEyedropperStore((state) => state.previewColor);
  return (
    <View variant="layout.row" sx={{ minHeight, gap: 12, paddingLeft: 'xs' }}>
      <Frame
        variant="layout.center"
        borderColor="text"
        sx={{ width: 48, height: 40 }}
        style={{ backgroundColor: previewColor ?? undefined }}
      >
        {!previewColor && <Icon name="pipette" />}
      </Frame>
      <Text
        role="status"
        variant="small"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        sx={{ flex: 1, color: 'text' }}
      >
        {previewColor ?? 'Touch either half to pick a color'}
      </Text>
      <IconButton label="Cancel" icon="close" onPress={() => setEyedropperActive(false)} />
    </View>
  );
}
