import { readPermitFile } from '../../src/importers/permit/permit-file';

export const pdfLines = async (bytes: Uint8Array) =>
  (await readPermitFile(bytes, 'deu', () => {})).lines.map(({ text }) => text);
