import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSkia } from '#shared/lib';
import { useAccount, useOpenRoom } from '#shared/model';
import { SkiaSurface, type SkiaSurfaceHandle } from '#shared/ui';
import { createStageGesture } from '../../lib/createStageGesture';
import { TouchRouter } from '../../lib/TouchRouter';
import { beginTouchAction } from '../../model/beginTouchAction';
import { startStageRenderer, type StageRenderer } from '../../model/startStageRenderer';
import { usePreventFling } from '../../model/usePreventFling';
import { useWheelNavigation } from '../../model/useWheelNavigation';
import { useViewportStore } from '../../model/viewportStore';

type Props = { onPaintProgress: (fraction: number) => void };

export function DrawingSurface({ onPaintProgress }: Props) {
  const { Skia: skia } = useSkia();
  const { session } = useOpenRoom();
  const { layerCaches } = useAccount();
  const viewportStore = useViewportStore();
  const containerRef = useRef<View>(null);
  const surfaceRef = useRef<SkiaSurfaceHandle>(null);
  const [renderer, setRenderer] = useState<StageRenderer | null>(null);
  useWheelNavigation(containerRef);
  usePreventFling(containerRef);

  useEffect(() => {
    const surface = surfaceRef.current;
    if (!surface) return;
    const started = startStageRenderer({
      skia,
      surface,
      session,
      layerCaches,
      viewportStore,
      onProgress: onPaintProgress,
    });
    setRenderer(started);
    return started.stop;
  }, [skia, session, layerCaches, viewportStore, onPaintProgress]);

  const router = useMemo(() => {
    const { moveView, endViewGesture } = viewportStore.getState();
    return new TouchRouter({
      moveView,
      endViewGesture,
      beginAction: (point) =>
        renderer && beginTouchAction({ session, viewportStore, getColorAt: renderer.getColorAt }, point),
    });
  }, [session, viewportStore, renderer]);
  useEffect(() => () => router.interruptTouches(), [router]);
  const gesture = useMemo(() => createStageGesture(router), [router]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={containerRef}
        accessible
        role="img"
        aria-label="Drawing surface"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <SkiaSurface ref={surfaceRef} />
      </View>
    </GestureDetector>
  );
}
