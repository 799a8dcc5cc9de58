declare module 'gifenc' {
  type FrameOptions = {
    palette: number[][];
    delay: number;
    transparent: boolean;
    transparentIndex: number;
    dispose: number;
  };

  export function GIFEncoder(): {
    writeFrame(indexes: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    bytes(): Uint8Array;
  };
}
