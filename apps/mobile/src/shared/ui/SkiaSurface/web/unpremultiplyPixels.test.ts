import { expect, test } from 'vitest';
import { unpremultiplyPixels } from './unpremultiplyPixels';

test('premultiplying the result restores every channel value at every alpha', () => {
  for (let alpha = 0; alpha <= 255; alpha++) {
    const pixels = Array.from({ length: alpha + 1 }, (_, value) => [value, alpha - value, value >> 1, alpha]).flat();
    const result = unpremultiplyPixels(Uint8Array.from(pixels));
    const restored = Array.from(result, (value, index) =>
      index % 4 === 3 ? value : Math.round((value * alpha) / 255),
    );
    expect(restored).toEqual(pixels);
  }
});
