export const MAP_FONT = ['noto-sans'];

/** Latin with its extensions, Greek, Cyrillic and punctuation. */
export const GLYPH_RANGES = [
  '0-255',
  '256-511',
  '512-767',
  '768-1023',
  '1024-1279',
  '8192-8447',
] as const;
