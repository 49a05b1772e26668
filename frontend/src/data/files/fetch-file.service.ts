import { bytesOf } from '@/api/answers';
import { transfer } from '@/api/transfer';
import { AppError } from '@/lib/failure';
import { appendBytes, md5Of, removeFile, sizeOf } from '@/lib/files';
import type { RemoteFile } from './paths';

/** What a break can cost, and the most that is held in memory. */
const PIECE_BYTES = 2 * 1024 * 1024;

type OnProgress = (doneBytes: number) => void;

async function complete({ url, path, sizeBytes }: RemoteFile, onProgress?: OnProgress) {
  for (let offset = (await sizeOf(path)) ?? 0; offset < sizeBytes;) {
    const end = Math.min(sizeBytes, offset + PIECE_BYTES);
    const answer = await transfer({
      url,
      headers: { Range: `bytes=${offset}-${end - 1}` },
      responseType: 'arraybuffer',
      onProgress: (bytes) => onProgress?.(offset + bytes),
    });
    const piece = bytesOf(answer);
    if (piece.byteLength !== end - offset) throw new AppError('damagedDownload');
    await appendBytes(path, offset, piece);
    offset = end;
    onProgress?.(offset);
  }
}

async function completeAndCheck(file: RemoteFile, onProgress?: OnProgress) {
  // What was on the device may be the damaged part, so a second go starts from nothing.
  for (let go = 0; go < 2; go++) {
    await complete(file, onProgress);
    if ((await md5Of(file.path)) === file.md5) return;
    await removeFile(file.path);
  }
  throw new AppError('damagedDownload');
}

const underWay = new Map<string, Promise<void>>();

/** Makes the device's copy whole and checks it, going on from where an earlier try broke off. */
export function fetchFile(file: RemoteFile, onProgress?: OnProgress): Promise<void> {
  const fetching =
    underWay.get(file.path) ??
    completeAndCheck(file, onProgress).finally(() => underWay.delete(file.path));
  underWay.set(file.path, fetching);
  return fetching;
}
