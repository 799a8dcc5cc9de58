import { Text, View } from 'dripsy';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '#shared/config';
import { setEyedropperActive, useOpenRoom } from '#shared/model';
import { Bar } from '#shared/ui';
import { OpenSheetContext, type CanvasSheetName } from '../../model/sheets';
import { useCanvasShortcuts } from '../../model/useCanvasShortcuts';
import { usePartnerArrival } from '../../model/usePartnerArrival';
import { createViewportStore, ViewportContext } from '../../model/viewportStore';
import { Stage } from '../Stage';
import { Toolbar } from '../Toolbar';
import { TopBar } from '../TopBar';

type Props = { isSheetOpen: boolean; onOpenSheet: (name: CanvasSheetName) => void };

export function CanvasScreen({ isSheetOpen, onOpenSheet }: Props) {
  const { room } = useOpenRoom();
  // The window's size stands in for the stage's until that is measured.
  const [viewportStore] = useState(() => createViewportStore(room.zone, Dimensions.get('window')));
  useCanvasShortcuts(!isSheetOpen);
  usePartnerArrival();
  useEffect(() => () => setEyedropperActive(false), []);

  return (
    <ViewportContext value={viewportStore}>
      <OpenSheetContext value={onOpenSheet}>
        <View role="main" sx={{ flex: 1, backgroundColor: 'night' }}>
          <TopBar />
          <Stage />
          <Bar edge="bottom">
            {room.status === 'closed' ? (
              <Text
                variant="small"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                sx={{ padding: 'sm', textAlign: 'center' }}
              >
                This room is closed. You can still view and export the picture.
              </Text>
            ) : (
              <Toolbar />
            )}
          </Bar>
        </View>
      </OpenSheetContext>
    </ViewportContext>
  );
}
