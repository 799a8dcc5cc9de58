/** Soft hyphens, zero-width characters and direction marks, which chat apps add to copied text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}
