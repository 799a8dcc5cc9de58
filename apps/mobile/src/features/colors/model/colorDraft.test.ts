import { describe, expect, it } from 'vitest';
import { createColorDraft, createDraftFromHsl, createDraftFromText } from './colorDraft';

describe('color draft', () => {
  const draft = createColorDraft('#F0436E');

  it('converts HSL to hex', () => {
    expect(createDraftFromHsl({ h: 120, s: 100, l: 25 })).toMatchObject({ hex: '#008000', text: '#008000' });
  });

  it.each([{ s: 0 }, { l: 0 }, { l: 100 }])('keeps the hue at %o', (change) => {
    expect(createDraftFromHsl({ ...draft.hsl, ...change }).hsl.h).toBe(345);
  });

  it.each(['#1a2b3c', '1A2B3C', '  #1a2B3c '])('accepts %j', (text) => {
    expect(createDraftFromText(draft, text)).toMatchObject({ hex: '#1A2B3C', text, error: undefined });
  });

  it.each(['12FG45', '#123', '', '1234567'])('rejects %j and keeps the last valid color', (text) => {
    expect(createDraftFromText(draft, text)).toMatchObject({
      hex: '#F0436E',
      text,
      error: 'Use 6 digits, 0–9 and A–F',
    });
  });
});
