import { open } from 'node:fs/promises';

/** Waits until a file's content, or a folder's list of names, is on the disk. */
export async function flush(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}
