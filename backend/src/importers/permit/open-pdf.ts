import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Refusal } from '../refusal';

/** A whole PDF has its end marker in this last part. Some writers add a little after it. */
const TAIL_BYTES = 4096;
const PDF_JS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** Runs `use` on a PDF that is whole and not locked. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  use: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  // pdf.js would show what it can salvage of a file that was cut off.
  if (!Buffer.from(bytes.subarray(-TAIL_BYTES)).includes('%%EOF')) throw new Refusal('brokenPdf');
  const task = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    // The decoders for a scanner's JBIG2 and JPEG 2000 pictures.
    wasmUrl: join(PDF_JS, 'wasm/'),
    standardFontDataUrl: join(PDF_JS, 'standard_fonts/'),
  });
  try {
    return await use(await task.promise.catch(refuse));
  } finally {
    await task.destroy();
  }
}

export function refuse(error: Error): never {
  throw new Refusal(error.name === 'PasswordException' ? 'encryptedPdf' : 'brokenPdf');
}
