import { randomInt } from 'node:crypto';
import { ADJECTIVES, NOUNS } from './roomCodeWords';

export function createRandomRoomCode(): string {
  return [ADJECTIVES[randomInt(ADJECTIVES.length)], NOUNS[randomInt(NOUNS.length)], randomInt(10, 100)].join('-');
}
