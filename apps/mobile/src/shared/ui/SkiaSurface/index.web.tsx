import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useId, useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { recordPicture, useSkia } from '#shared/lib';
import type { SkiaSurfaceProps } from './types';

/** Skia's typings describe only its native view. */
type WebPictureViewHandle = { setPicture: (picture: SkPicture) => void; redraw: () => void };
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

  /** On each layout the view labels its sRGB pixels as Display P3, which would shift every color on screen. */
  function restoreColorSpace(): void {
    const container = containerRef.current as HTMLElement | null;
    const context = container?.querySelector('canvas')?.getContext('webgl2');
    if (context) context.drawingBufferColorSpace = 'srgb';
    viewRef.current?.redraw();
  }

  return (
    <View ref={containerRef} style={StyleSheet.absoluteFill}>
      <PictureView
        ref={viewRef}
        id={elementId}
        nativeID={REGISTRY_KEY}
        onLayout={restoreColorSpace}
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
