import type { SkCanvas } from '@shopify/react-native-skia';
import type { Ref } from 'react';

export type SkiaSurfaceHandle = {
  /** Replaces what is on screen, without a React render. Coordinates are layout points. */
  presentFrame: (draw: (canvas: SkCanvas) => void) => void;
};

export type SkiaSurfaceProps = { ref: Ref<SkiaSurfaceHandle> };
