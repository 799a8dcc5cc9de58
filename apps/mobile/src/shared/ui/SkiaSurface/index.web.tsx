import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useId, useImperativeHandle, useRef, useState, type ComponentType, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { recordPicture, useSkia } from '#shared/lib';
import type { SkiaSurfaceProps } from './types';

/** Skia's typings describe only its native view. */
type WebPictureViewHandle = { setPicture: (picture: SkPicture) => void };
type WebPictureView = ComponentType<ViewProps & { ref: Ref<WebPictureViewHandle> }>;

/** Skia never removes a view from its registry. With one shared key, each view evicts the previous screen's. */
const REGISTRY_KEY = 'skia-surface';

/** Fills its parent. */
export function SkiaSurface({ ref }: SkiaSurfaceProps) {
  const { Skia, SkiaPictureView } = useSkia();
  const PictureView = SkiaPictureView as unknown as WebPictureView;
  const elementId = useId();
  const containerRef = useRef<View>(null);
  const viewRef = useRef<WebPictureViewHandle>(null);
  // The view borrows the picture, so it must live until it is replaced.
  const pictureRef = useRef<SkPicture>(null);
  const [contextLossCount, setContextLossCount] = useState(0);

  useImperativeHandle(ref, () => ({
    presentFrame(draw) {
      const picture = recordPicture(Skia, draw);
      viewRef.current?.setPicture(picture);
      pictureRef.current?.dispose();
      pictureRef.current = picture;
    },
  }));

  useEffect(
    () => () => {
      pictureRef.current?.dispose();
      pictureRef.current = null;
    },
    [],
  );

  // A browser may drop the WebGL context of a background tab. Skia's view does not recover, so it is replaced.
  useEffect(() => {
    const container = containerRef.current as HTMLElement | null;
    const replaceView = () => setContextLossCount((count) => count + 1);
    container?.addEventListener('webglcontextlost', replaceView, { capture: true });
    return () => container?.removeEventListener('webglcontextlost', replaceView, { capture: true });
  }, []);

  /** On each layout the view labels its sRGB pixels as Display P3, which would shift every color on screen. */
  function restoreColorSpace(): void {
    const container = containerRef.current as HTMLElement | null;
    const context = container?.querySelector('canvas')?.getContext('webgl2');
    if (context) context.drawingBufferColorSpace = 'srgb';
    if (pictureRef.current) viewRef.current?.setPicture(pictureRef.current);
  }

  return (
    <View ref={containerRef} style={StyleSheet.absoluteFill}>
      <PictureView
        key={contextLossCount}
        ref={viewRef}
        id={elementId}
        nativeID={REGISTRY_KEY}
        onLayout={restoreColorSpace}
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
