import type { SkiaApi } from '@halfsies/ink';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

/** The caller disposes of the picture. */
export function recordPicture(skia: SkiaApi, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
