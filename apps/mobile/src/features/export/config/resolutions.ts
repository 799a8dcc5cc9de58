export const RESOLUTIONS = [
  { label: 'Standard', scale: 1, fileSuffix: '' },
  { label: 'HD 2x', scale: 2, fileSuffix: '-hd' },
] as const;

export type Resolution = (typeof RESOLUTIONS)[number];
