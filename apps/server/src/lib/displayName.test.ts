import { expect, it } from 'vitest';
import { sanitizeDisplayName } from './displayName';

const FAMILY_EMOJI = '👨‍👩‍👧';

it.each(['Zoë', '김민아', 'می\u200Cخواهم', `Sam ${FAMILY_EMOJI}`, '<b>&</b>'])('keeps %s', (name) => {
  expect(sanitizeDisplayName(name)).toBe(name);
});

it.each([
  ['control characters', 'A\0d\u0007a', 'Ada'],
  ['direction overrides', '\u202EAda\u2066', 'Ada'],
  ['an unpaired surrogate', 'Ada\uD83D', 'Ada'],
  ['repeated whitespace', ' Ada \u2028  King ', 'Ada King'],
  ['characters past 40', 'a'.repeat(41), 'a'.repeat(40)],
  ['the whole emoji that crosses the limit', 'a'.repeat(38) + FAMILY_EMOJI, 'a'.repeat(38)],
])('removes %s', (_description, text, expected) => {
  expect(sanitizeDisplayName(text)).toBe(expected);
});

it.each(['', '  ', '\u200B\u200D', '\u3164'])('returns null for the invisible name %j', (text) => {
  expect(sanitizeDisplayName(text)).toBeNull();
});
