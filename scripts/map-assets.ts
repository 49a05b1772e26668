import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { GLYPH_RANGES, MAP_FONT } from '../frontend/src/features/map/style/glyph-ranges';

const folderOf = (name: string) =>
  dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

/** Adds what the web map loads by address to a web build: its worker, style sheet and glyphs. */
export async function writeMapAssets(outDir: string): Promise<void> {
  for (const file of ['maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
    await cp(join(folderOf('maplibre-gl'), 'dist', file), join(outDir, 'vendor', file));
  }
  for (const range of GLYPH_RANGES) {
    await cp(
      join(folderOf('tileserver-gl-styles'), 'fonts', 'Noto Sans Regular', `${range}.pbf`),
      join(outDir, 'glyphs', MAP_FONT.join(), `${range}.pbf`),
    );
  }
}
