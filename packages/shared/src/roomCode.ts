import { removeInvisibleCharacters } from './text';

export const ROOM_CODE_PATTERN = /^[a-z]+-[a-z]+-\d{2}$/;
export const MAX_ROOM_CODE_LENGTH = 40;

const DASH_PATTERN = /[\u2010-\u2015\u2212\u2E3A\u2E3B\u30FC]/g;

/** From most to least certain. Each captures the adjective, the noun and the number. */
const SEARCH_PATTERNS = [
  // An invite link.
  /\/room\/([a-z]+)-([a-z]+)-(\d{2})(?![a-z\d])/g,
  // A code alone, with any separators between its parts and any punctuation around it.
  /^[^a-z\d]*([a-z]+)[\s_-]+([a-z]+)[\s_-]*(\d{2})[^a-z\d]*$/g,
  // A hyphenated code inside a message.
  /(?:^|[^a-z\d\u00C0-\u024F-])([a-z]+)-([a-z]+)-(\d{2})(?!-?[a-z\d])/g,
];

/** Extracts the room code from typed or pasted text. Returns null if `text` holds none, or several different ones. */
export function parseRoomCode(text: string): string | null {
  const normalized = removeInvisibleCharacters(text.normalize('NFKC')).toLowerCase().replace(DASH_PATTERN, '-');
  for (const pattern of SEARCH_PATTERNS) {
    const [code, ...otherCodes] = new Set(
      Array.from(normalized.matchAll(pattern), (match) => match.slice(1).join('-')),
    );
    if (code !== undefined) return otherCodes.length === 0 && code.length <= MAX_ROOM_CODE_LENGTH ? code : null;
  }
  return null;
}

export function buildInviteLink(origin: string, code: string): string {
  return `${origin}/room/${code}`;
}
