/* eslint-disable @typescript-eslint/no-require-imports -- The bundler finds assets by `require`. */
import type { GLYPH_RANGES } from '../style/glyph-ranges';

export const GLYPH_ASSETS: Record<(typeof GLYPH_RANGES)[number], number> = {
  '0-255': require('tileserver-gl-styles/fonts/Noto Sans Regular/0-255.pbf'),
  '256-511': require('tileserver-gl-styles/fonts/Noto Sans Regular/256-511.pbf'),
  '512-767': require('tileserver-gl-styles/fonts/Noto Sans Regular/512-767.pbf'),
  '768-1023': require('tileserver-gl-styles/fonts/Noto Sans Regular/768-1023.pbf'),
  '1024-1279': require('tileserver-gl-styles/fonts/Noto Sans Regular/1024-1279.pbf'),
  '8192-8447': require('tileserver-gl-styles/fonts/Noto Sans Regular/8192-8447.pbf'),
};
