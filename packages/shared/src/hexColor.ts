import { removeInvisibleCharacters } from './text';

/** Converts 6 hex digits, with or without `#` and in any case, to `#RRGGBB`. Returns null for anything else. */
export function parseHexColor(text: string): string | null {
  const digits = removeInvisibleCharacters(text.normalize('NFKC')).trim().replace(/^#\s*/, '');
  return /^[\da-f]{6}$/i.test(digits) ? `#${digits.toUpperCase()}` : null;
}
