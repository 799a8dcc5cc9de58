import { STABILIZER_LEVELS } from '@halfsies/ink';
import { View } from 'dripsy';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { BRUSH_LABELS, STABILIZER_LABELS } from '#shared/config';
import { updatePreferences, useEyedropperStore, usePreferencesStore } from '#shared/model';
import { CompactText, Frame, Icon, Tile, Touchable } from '#shared/ui';
import { getNextOption } from '../../lib/getNextOption';
import { useOpenSheet } from '../../model/sheets';
import { useHasWideBars } from '../../model/useHasWideBars';
import { EyedropperPrompt } from './EyedropperPrompt';
import { SizeControl } from './SizeControl';

const WIDE_BRUSH_WIDTH = 184;

/** Below this, the longest brush name needs the chevron's space in large text. */
const MIN_WINDOW_WIDTH_FOR_CHEVRON = 360;

export function Toolbar() {
  const openSheet = useOpenSheet();
  const isWide = useHasWideBars();
  const hasChevron = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_CHEVRON;
  const brush = usePreferencesStore((state) => state.brush);
  const color = usePreferencesStore((state) => state.color);
  const stabilizer = usePreferencesStore((state) => state.stabilizer);
  const isPickingColor = useEyedropperStore((state) => state.isActive);
  const [height, setHeight] = useState(0);

  // The same height keeps the canvas still.
  if (isPickingColor) return <EyedropperPrompt minHeight={height} />;

  return (
    <View sx={{ paddingTop: isWide ? 0 : 'xs' }} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View variant="layout.row" sx={{ gap: 6 }}>
        <Tile
          label={`Brush: ${BRUSH_LABELS[brush]}`}
          onPress={() => openSheet('Brush')}
          sx={isWide ? { width: WIDE_BRUSH_WIDTH } : { flex: 1 }}
          contentSx={{ flexDirection: 'row', gap: 4, paddingX: 'xs' }}
        >
          <Icon name={brush === 'eraser' ? 'eraser' : 'brush'} />
          <CompactText variant="smallBold" sx={{ flex: 1 }}>
            {BRUSH_LABELS[brush]}
          </CompactText>
          {hasChevron && <Icon name="chevronUp" />}
        </Tile>
        <Touchable label={`Color: ${color}`} onPress={() => openSheet('Color')}>
          <Frame borderColor="text" sx={{ flexGrow: 1, width: 48, backgroundColor: color }} />
        </Touchable>
        {isWide && <SizeControl />}
        <Tile
          label={`Stabilizer: ${STABILIZER_LABELS[stabilizer]}`}
          onPress={() => updatePreferences({ stabilizer: getNextOption(STABILIZER_LEVELS, stabilizer) })}
          sx={{ minWidth: 84 }}
          contentSx={{ paddingX: 'xs' }}
        >
          <CompactText variant="caption" sx={{ lineHeight: 16 }}>
            Stabilizer
          </CompactText>
          <CompactText variant="smallBold" sx={{ lineHeight: 18 }}>
            {STABILIZER_LABELS[stabilizer]}
          </CompactText>
        </Tile>
      </View>
      {!isWide && <SizeControl />}
    </View>
  );
}
