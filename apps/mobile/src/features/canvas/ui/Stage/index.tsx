import { View } from 'dripsy';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOpenRoom } from '#shared/model';
import { useViewportState } from '../../model/viewportStore';
import { DrawingSurface } from '../DrawingSurface';
import { PartnerPanel } from '../PartnerPanel';
import { StageBanners } from '../StageBanners';
import { WaitingLabel } from '../WaitingLabel';
import { ZoneTags } from '../ZoneTags';

/** The area between the bars: the drawing surface and the labels over it. */
export function Stage() {
  const isWaiting = useOpenRoom().room.status === 'waiting';
  const resizeStage = useViewportState((state) => state.resizeStage);
  const [isMeasured, setIsMeasured] = useState(false);
  const [paintProgress, setPaintProgress] = useState(1);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another has no size.
    if (width === 0 || height === 0) return;
    resizeStage({ width, height });
    setIsMeasured(true);
  }

  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      <View sx={{ flex: 1, overflow: 'hidden' }} onLayout={handleLayout}>
        {isMeasured && (
          <>
            <DrawingSurface onPaintProgress={setPaintProgress} />
            {isWaiting && <WaitingLabel />}
            <ZoneTags />
            <PartnerPanel />
            <StageBanners paintProgress={paintProgress} />
          </>
        )}
      </View>
    </SafeAreaView>
  );
}
