import type { FileStore } from './file-store';

/** `buffer` of node:stream/consumers goes through a `Blob`, and copies a large file twice more. */
export const readWhole = async (files: FileStore, key: string) =>
  Buffer.concat(await (await files.read(key)).toArray());
