import { composeOnCanvas } from '@halfsies/ink';
import { Skia, SkiaPictureView, type ISkiaViewApi, type SkPicture } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import type { DrawFrame, SkiaSurfaceProps } from './types';

/**
 * The global that Skia's own views use to set a picture. `<Canvas>` with a shared value cannot dispose of its last frame:
 * after an unmount, that frame's bitmaps stay allocated until the UI runtime's next full garbage collection.
 */
declare const SkiaViewApi: ISkiaViewApi;

/**
 * Runs on the UI thread, as Skia's own Canvas does. The native view reads its picture there without a lock, and ignores
 * a redraw request that arrives while it is drawing, which would leave the end of a stroke off the screen.
 */
function showPicture(viewApi: ISkiaViewApi, nativeId: number, picture: SkPicture): void {
  'worklet';
  // The view takes its own reference, even before it is attached, and requests a redraw.
  viewApi.setJsiProperty(nativeId, 'picture', picture);
  picture.dispose();
}

function recordPicture(draw: DrawFrame): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  // The view expects layout points.
  canvas.scale(1 / PixelRatio.get(), 1 / PixelRatio.get());
  composeOnCanvas(Skia, canvas, draw);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Fills its parent. */
export function SkiaSurface({ ref }: SkiaSurfaceProps) {
  const viewRef = useRef<SkiaPictureView>(null);

  useImperativeHandle(ref, () => ({
    presentFrame(_size, draw) {
      const view = viewRef.current;
      if (view) scheduleOnUI(showPicture, SkiaViewApi, view.nativeId, recordPicture(draw));
    },
  }));

  return <SkiaPictureView ref={viewRef} style={StyleSheet.absoluteFill} />;
}
