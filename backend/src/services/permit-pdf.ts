import { buffer } from 'node:stream/consumers';
import { importPermitPdf } from '../importers';
import type { FileStore } from '../storage/file-store';
import { storeUpload, type Content } from './upload';

/** Stores a permit's PDF if it opens. A damaged or locked one would fail the driver at a check. */
export async function storePermitPdf(files: FileStore, content: Content) {
  const upload = await storeUpload(files, content, { pdfOnly: true });
  try {
    return { upload, read: await importPermitPdf(await buffer(await files.read(upload.fileKey))) };
  } catch (error) {
    await files.remove(upload.fileKey);
    throw error;
  }
}
