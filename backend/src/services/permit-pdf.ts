import type { FileStore } from '../storage/file-store';
import { readWhole } from '../storage/read-whole';
import type { StoredUpload } from './upload';

/** Keeps a permit's PDF only if it can be read. A damaged or locked one would fail the driver at a check. */
export async function readOrDiscard<Read>(
  files: FileStore,
  { fileKey }: StoredUpload,
  read: (bytes: Uint8Array) => Promise<Read>,
) {
  try {
    return await read(await readWhole(files, fileKey));
  } catch (error) {
    await files.remove(fileKey);
    throw error;
  }
}
