import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * Inter for one PDF, set letter by letter. Its own shaping takes twenty times as long, and would
 * print a permit's "3x4" as "3×4" and "->" as an arrow.
 */
export function plainFont(style: '400Regular' | '700Bold') {
  const font = openSync(resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`));
  function layout(text: string) {
    const glyphs = font.glyphsForString(
      text.normalize().replace(INVISIBLE, '').replaceAll('\t', ' '),
    );
    const positions = glyphs.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return {
      glyphs,
      positions,
      // PDFKit scales the positions in place.
      get advanceWidth() {
        return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    };
  }
  // PDFKit takes a font of fontkit's, though its types name only files and bytes.
  return Object.assign(font, { layout }) as unknown as string;
}
