import { parseRoomCode } from '@halfsies/shared';
import { expect, it } from 'vitest';
import { createRandomRoomCode } from './randomRoomCode';
import { ADJECTIVES, NOUNS } from './roomCodeWords';

it('draws from at least 20 million codes', () => {
  expect(new Set(ADJECTIVES).size * new Set(NOUNS).size * 90).toBeGreaterThanOrEqual(20_000_000);
});

it('uses only short lowercase words', () => {
  expect([...ADJECTIVES, ...NOUNS].filter((word) => !/^[a-z]{3,7}$/.test(word))).toEqual([]);
});

it('creates codes that the join field accepts unchanged', () => {
  const codes = Array.from({ length: 1_000 }, createRandomRoomCode);
  expect(codes.map(parseRoomCode)).toEqual(codes);
});
