import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { MAP_FONT } from '../style/glyph-ranges';
import { GLYPH_ASSETS } from './glyph-assets';

/** Rename it when the glyphs change. */
const FOLDER = 'glyphs-1';
const RANGE = 256;
const LAST_CODE = 0xffff;

async function unpack(): Promise<string> {
  const root = new Directory(Paths.document, FOLDER);
  const font = new Directory(root, MAP_FONT.join());
  const finished = new File(root, 'complete');
  if (!finished.exists) {
    if (root.exists) root.delete();
    font.create({ intermediates: true });
    for (const [range, module] of Object.entries(GLYPH_ASSETS)) {
      const { localUri } = await Asset.fromModule(module).downloadAsync();
      new File(localUri!).copy(new File(font, `${range}.pbf`));
    }
    // MapLibre Native holds a tile back for a missing range, but passes over an empty one.
    for (let first = 0; first < LAST_CODE; first += RANGE) {
      const file = new File(font, `${first}-${first + RANGE - 1}.pbf`);
      if (!file.exists) file.create();
    }
    finished.create();
  }
  return `${root.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}

let unpacking: Promise<string> | undefined;

/** Lays the app's own glyphs out as the files that MapLibre asks for, and gives their template. */
export const localGlyphs = () => (unpacking ??= unpack().finally(() => (unpacking = undefined)));
