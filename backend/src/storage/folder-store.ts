import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './file-store';
import { flush } from './flush';

/** Where files are written until they are whole. What a crash leaves there is rubbish. */
export const PARTIAL_FOLDER = '.partial';

export function folderStore(root: string): FileStore {
  return {
    async put(key, content) {
      const path = join(root, key);
      const partial = join(root, PARTIAL_FOLDER, randomUUID());
      await mkdir(dirname(partial), { recursive: true });
      try {
        await pipeline(
          content instanceof Readable ? content : [content],
          createWriteStream(partial, { flush: true }),
        );
        const created = await mkdir(dirname(path), { recursive: true });
        await rename(partial, path);
        await flush(dirname(path));
        if (created) await flush(dirname(created));
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    size: (key) =>
      stat(join(root, key)).then(
        ({ size }) => size,
        (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? null : Promise.reject(error)),
      ),
    remove: (key) => rm(join(root, key), { force: true }),
    async *list(folder) {
      await mkdir(join(root, folder), { recursive: true });
      for await (const { name } of await opendir(join(root, folder))) {
        const key = `${folder}/${name}`;
        yield { key, storedAt: (await stat(join(root, key))).mtime };
      }
    },
  };
}
