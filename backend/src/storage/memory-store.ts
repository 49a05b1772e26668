import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from './file-store';

export function memoryStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    async put(key, content) {
      files.set(key, content instanceof Readable ? await buffer(content) : Buffer.from(content));
    },
    async read(key, range) {
      const file = files.get(key);
      if (!file) throw new Error(`The file ${key} is missing.`);
      return Readable.from(file.subarray(range?.start, range && range.end + 1));
    },
    size: async (key) => files.get(key)?.length ?? null,
    remove: async (key) => void files.delete(key),
  };
}
