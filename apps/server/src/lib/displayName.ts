import { MAX_DISPLAY_NAME_LENGTH } from '@halfsies/shared';

/** Control characters, direction controls and unpaired surrogates. Joiners stay: emoji and many scripts need them. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\p{Surrogate}]/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const graphemeSegmenter = new Intl.Segmenter();

function truncateAtGrapheme(text: string, maxCodePointCount: number): string {
  let codePointCount = 0;
  for (const { segment, index } of graphemeSegmenter.segment(text)) {
    codePointCount += Array.from(segment).length;
    if (codePointCount > maxCodePointCount) return text.slice(0, index);
  }
  return text;
}

/** Makes `text` safe to display to the partner. Returns null if nothing visible remains. */
export function sanitizeDisplayName(text: string): string | null {
  const singleLine = text.replace(FORBIDDEN_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
  const name = truncateAtGrapheme(singleLine.normalize(), MAX_DISPLAY_NAME_LENGTH).trimEnd();
  return VISIBLE_CHARACTER_PATTERN.test(name) ? name : null;
}
