import { hexColorInputSchema } from '@halfsies/shared';
import { colord } from 'colord';

export type Hsl = Readonly<{ h: number; s: number; l: number }>;

/** The color being edited. It keeps its own HSL because grey, black and white have no hue to derive. */
export type ColorDraft = Readonly<{
  /** The last valid color. */
  hex: string;
  hsl: Hsl;
  /** The hex field's text, and the reason why it is invalid. */
  text: string;
  error: string | undefined;
}>;

export function createColorDraft(hex: string): ColorDraft {
  const { h, s, l } = colord(hex).toHsl();
  return { hex, hsl: { h, s, l }, text: hex, error: undefined };
}

export function createDraftFromHsl(hsl: Hsl): ColorDraft {
  return { ...createColorDraft(colord(hsl).toHex().toUpperCase()), hsl };
}

export function createDraftFromText(draft: ColorDraft, text: string): ColorDraft {
  const result = hexColorInputSchema.safeParse(text);
  if (result.success) return { ...createColorDraft(result.data), text };
  return { ...draft, text, error: result.error.issues[0]?.message };
}
