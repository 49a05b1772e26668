import { createStore, promisifyRequest, set } from 'idb-keyval';
import { AppError } from './failure';

// A file is a run of blobs under the keys [path, offset], so that an append rewrites nothing.
const parts = createStore('files', 'parts');
const partsOf = (path: string) => IDBKeyRange.bound([path, 0], [path, Infinity]);

const blobUrls = new Map<string, string>();

function forgetUrl(path: string) {
  const url = blobUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  blobUrls.delete(path);
}

async function put(path: string, offset: number, part: Blob) {
  forgetUrl(path);
  // Without this, the browser may clear the files when the disk runs low.
  void navigator.storage?.persist();
  await set([path, offset], part, parts)
    // A private window of Safari stores bytes, but no blobs.
    .catch(async () => set([path, offset], await part.arrayBuffer(), parts))
    .catch((error: unknown) => {
      throw new AppError('storageFull', { cause: error });
    });
}

/** Null where there is no such file. */
export async function readBlob(path: string): Promise<Blob | null> {
  const blobs = await parts('readonly', (store) =>
    promisifyRequest(store.getAll(partsOf(path)) as IDBRequest<BlobPart[]>),
  );
  return blobs.length > 0 ? new Blob(blobs) : null;
}

async function requireBlob(path: string) {
  const blob = await readBlob(path);
  if (!blob) throw new AppError('notOnDevice');
  return blob;
}

export const sizeOf = async (path: string) => (await readBlob(path))?.size ?? null;
export const readText = async (path: string) => (await requireBlob(path)).text();
export const writeText = (path: string, text: string) => put(path, 0, new Blob([text]));
export const appendBytes = (path: string, offset: number, bytes: ArrayBuffer) =>
  put(path, offset, new Blob([bytes]));

export const uploadBodyOf = async (uri: string) => (await fetch(uri)).blob();
export const importFile = async (uri: string, path: string) =>
  put(path, 0, await uploadBodyOf(uri));

export async function md5Of(path: string): Promise<string> {
  const [{ md5 }, { bytesToHex }] = await Promise.all([
    import('@noble/hashes/legacy'),
    import('@noble/hashes/utils'),
  ]);
  const hash = md5.create();
  const reader = (await requireBlob(path)).stream().getReader();
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    hash.update(part.value);
  }
  return bytesToHex(hash.digest());
}

/** The type is only ever one that the server recognised by content, never a page. */
export async function uriOf(path: string, mimeType?: string): Promise<string> {
  const type = mimeType ?? 'application/octet-stream';
  const url =
    blobUrls.get(path) ?? URL.createObjectURL(new Blob([await requireBlob(path)], { type }));
  blobUrls.set(path, url);
  return url;
}

export function removeFile(path: string): Promise<void> {
  forgetUrl(path);
  return parts('readwrite', (store) => {
    store.delete(partsOf(path));
    return promisifyRequest(store.transaction);
  });
}

export async function listFiles(folder: string): Promise<string[]> {
  const range = IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);
  const keys = await parts('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
  return [...new Set(keys.map((key) => (key as [string, number])[0]))];
}

/** A browser backs up nothing of a site. */
export async function keepOutOfBackups() {}
