import { Skia, SkiaPictureView, type ISkiaViewApi } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { recordPicture } from '#shared/lib';
import type { SkiaSurfaceProps } from './types';

/** The global that Skia's native module installs, and that its own views use to set a picture. */
declare const SkiaViewApi: ISkiaViewApi;

/** Fills its parent. */
export function SkiaSurface({ ref }: SkiaSurfaceProps) {
  const viewRef = useRef<SkiaPictureView>(null);

  useImperativeHandle(ref, () => ({
    presentFrame(draw) {
      const view = viewRef.current;
      if (!view) return;
      const picture = recordPicture(Skia, draw);
      SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);
      view.redraw();
      // The native view has taken its own reference.
      picture.dispose();
    },
  }));

  return <SkiaPictureView ref={viewRef} style={StyleSheet.absoluteFill} />;
}
