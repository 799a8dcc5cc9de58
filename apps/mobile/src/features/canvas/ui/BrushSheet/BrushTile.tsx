import type { Brush } from '@halfsies/shared';
import { View } from 'dripsy';
import { Image, StyleSheet } from 'react-native';
import { BRUSH_LABELS } from '#shared/config';
import { usePreferencesStore } from '#shared/model';
import { CompactText, Icon, Tile, useHasWideSheets } from '#shared/ui';
import { BRUSH_PREVIEW_SIZE, useBrushPreview } from '../../model/useBrushPreview';

type Props = { brush: Brush; onSelect: () => void };

export function BrushTile({ brush, onSelect }: Props) {
  const isSelected = usePreferencesStore((state) => state.brush === brush);
  const color = usePreferencesStore((state) => state.color);
  const uri = useBrushPreview(brush, color);
  // Five or two columns, less the gaps between them.
  const flexBasis = useHasWideSheets() ? '18%' : '40%';

  return (
    <Tile
      label={BRUSH_LABELS[brush]}
      isSelected={isSelected}
      onPress={onSelect}
      sx={{ flexBasis, flexGrow: 1 }}
      contentSx={{ paddingTop: 'sm' }}
    >
      <View
        sx={{
          width: '100%',
          aspectRatio: BRUSH_PREVIEW_SIZE.width / BRUSH_PREVIEW_SIZE.height,
          backgroundColor: 'paper',
        }}
      >
        {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
      </View>
      <View variant="layout.row" sx={{ minHeight: 26 }}>
        {isSelected && <Icon name="check" />}
        <CompactText variant={isSelected ? 'captionBold' : 'caption'} sx={{ color: 'text' }}>
          {BRUSH_LABELS[brush]}
        </CompactText>
      </View>
    </Tile>
  );
}
