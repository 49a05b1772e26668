import { LIMITS } from '@otn/domain';
import { Unzip, UnzipInflate } from 'fflate';
import { Refusal } from './refusal';

/** Deflate packs at most about 1,000 to 1, so one chunk overshoots the limit by 16 MB at most. */
const CHUNK_BYTES = 16 * 1024;
const MAX_ENTRIES = 10_000;

export const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 8;

/** The wanted files of a zip archive. Sizes are counted while unpacking, as headers can lie. */
export function unpack(zip: Uint8Array, wanted: RegExp): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  let entries = 0;
  let unfinished = 0;
  let unpackedBytes = 0;

  const unzip = new Unzip((file) => {
    if (++entries > MAX_ENTRIES) throw new Refusal('tooLarge', `over ${MAX_ENTRIES} files inside`);
    // macOS adds a "._name" twin of each file, with none of its content.
    if (!wanted.test(file.name) || /(^|\/)\._/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    unfinished++;
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (unpackedBytes > LIMITS.routeFileBytes) {
        throw new Refusal('tooLarge', `it unpacks to over ${LIMITS.routeFileBytes / 2 ** 20} MB`);
      }
      chunks.push(chunk);
      if (!isLast) return;
      files.set(file.name, Buffer.concat(chunks));
      unfinished--;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  try {
    for (let at = 0; at < zip.length; at += CHUNK_BYTES) {
      unzip.push(zip.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= zip.length);
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('incompleteFile');
  }
  if (unfinished > 0) throw new Refusal('incompleteFile');
  return files;
}
