import type { Pixels } from '@halfsies/ink';

/** Collects an opaque picture in strips, so that copying it can be spread over several tasks. */
export type PngEncoder = {
  /** `strip` is as wide as the picture, and `top` is the index of its first row. */
  writeStrip: (strip: Pixels, top: number) => void;
  encodeImage: () => Promise<Uint8Array>;
};
