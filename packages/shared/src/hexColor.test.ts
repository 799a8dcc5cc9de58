import { expect, it } from 'vitest';
import { parseHexColor } from './hexColor';

it.each(['1a2b3c', '#1A2b3C', '  #1a2b3c\n', '\u200B1a2b3c', '＃１ａ２ｂ３ｃ'])('normalizes %j', (text) => {
  expect(parseHexColor(text)).toBe('#1A2B3C');
});

it.each(['', '12FG45', '#abc', '1a2b3c4d', '##1a2b3c', '1a 2b 3c'])('returns null for %j', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
