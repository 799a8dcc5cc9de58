import { expect, it } from 'vitest';
import { buildInviteLink, parseRoomCode } from './roomCode';

it.each([
  'blue-owl-17',
  '  BLUE-Owl-17\n',
  'blue owl 17',
  'blue - owl - 17',
  'blue_owl_17',
  'blue\u2013owl\u201417',
  '\u200Eblue-\u200Bowl-17\uFEFF',
  'ｂｌｕｅ－ｏｗｌ－１７',
  'blue-owl-17.',
  '“blue-owl-17”',
  'My code is blue-owl-17, see you there!',
  'https://my-host-22.example/room/blue-owl-17?utm_source=chat',
  `Draw with me! Code: blue-owl-17 ${buildInviteLink('https://halfsies.example', 'blue-owl-17')}`,
])('extracts the code from %j', (text) => {
  expect(parseRoomCode(text)).toBe('blue-owl-17');
});

it.each([
  '',
  'blue-owl',
  'blue-owl-1',
  'blue-owl-177',
  'big-blue-owl-17',
  'blüe-owl-17',
  'blue-owl-17 or red-fox-20',
  `${'a'.repeat(40)}-owl-17`,
])('returns null for %j', (text) => {
  expect(parseRoomCode(text)).toBeNull();
});
