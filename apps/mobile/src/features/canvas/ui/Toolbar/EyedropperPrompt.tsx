import { Text, View } from 'dripsy';
import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '#shared/config';
import { setEyedropperActive, useEyedropperStore } from '#shared/model';
import { Frame, Icon, IconButton } from '#shared/ui';

export function EyedropperPrompt() {
  const previewColor = useEyedropperStore((state) => state.previewColor);
  return (
    <View
      variant="layout.row"
      sx={{ gap: 12, paddingLeft: 'xs', backgroundColor: 'panel' }}
      style={StyleSheet.absoluteFill}
    >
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
