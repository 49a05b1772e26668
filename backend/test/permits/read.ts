import { germany } from '../../src/countries/de';
import { readPermitFile } from '../../src/importers/permit/permit-file';
import { Typesetter } from './typesetter';

export const read = async (pdf: Uint8Array | Promise<Uint8Array>) =>
  germany.readPermit(await readPermitFile(await pdf, germany.ocrModel, () => {}));

/** Reads a page of these paragraphs. One that begins with "# " is a heading. */
export function readText(...paragraphs: string[]) {
  const page = new Typesetter({}, 'Ausfertigung');
  for (const text of paragraphs) {
    if (text.startsWith('# ')) page.heading(text.slice(2));
    else page.paragraph(text);
  }
  return read(page.finish());
}
