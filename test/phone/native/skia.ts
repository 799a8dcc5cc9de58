import type { SkPicture } from '@shopify/react-native-skia';
import { Component } from 'react';

export const STAGE_SIZE = { width: 390, height: 600 };

export class SkiaPictureView extends Component {
  readonly nativeId = 1;

  override render() {
    return null;
  }
}

/** Draws each picture that the app presents into `device.frame`. */
export const SKIA_VIEW_API = {
  setJsiProperty(_nativeId: number, _name: 'picture', picture: SkPicture) {
    const surface = globalThis.headlessSkia.Skia.Surface.Make(STAGE_SIZE.width, STAGE_SIZE.height);
    surface.getCanvas().drawPicture(picture);
    device.frame?.dispose();
    device.frame = surface.makeImageSnapshot();
    surface.dispose();
  },
};
