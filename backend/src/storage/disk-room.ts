import { statfs } from 'node:fs/promises';

const MB = 2 ** 20;
/** The embedded database writes its log in files of 16 MB, and needs a few to start and work. */
const NEEDED_BYTES = 64 * MB;

export async function requireRoom(folder: string) {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize >= NEEDED_BYTES) return;
  const freeMb = Math.floor((bavail * bsize) / MB);
  const message = `The disk of ${folder} is full: ${freeMb} MB are free, and the database needs ${NEEDED_BYTES / MB} MB.`;
  throw Object.assign(new Error(message), { code: 'ENOSPC' });
}
