import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../storage/file-store';
import { storeUpload, type Content } from './upload';

/** Stores a permit's PDF if it can be read. A damaged or locked one would fail the driver at a check. */
export async function storePermitPdf<Read>(
  files: FileStore,
  content: Content,
  read: (bytes: Uint8Array) => Promise<Read>,
) {
  const upload = await storeUpload(files, content, { pdfOnly: true });
  try {
    return { upload, read: await read(await buffer(await files.read(upload.fileKey))) };
  } catch (error) {
    await files.remove(upload.fileKey);
    throw error;
  }
}
