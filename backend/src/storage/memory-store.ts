import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from './file-store';

export function memoryStore(): FileStore {
  const files = new Map<string, { bytes: Buffer; storedAt: Date }>();
  return {
    async put(key, content) {
      const bytes = content instanceof Readable ? await buffer(content) : Buffer.from(content);
      files.set(key, { bytes, storedAt: new Date() });
    },
    async read(key, range) {
      const file = files.get(key);
      if (!file) throw new Error(`The file ${key} is missing.`);
      return Readable.from(file.bytes.subarray(range?.start, range && range.end + 1));
    },
    size: async (key) => files.get(key)?.bytes.length ?? null,
    remove: async (key) => void files.delete(key),
    async *list(folder) {
      for (const [key, { storedAt }] of files) {
        if (key.startsWith(`${folder}/`)) yield { key, storedAt };
      }
    },
  };
}
