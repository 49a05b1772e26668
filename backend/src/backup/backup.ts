import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import { migrate, migrations, schemaVersion } from '../db/migrate';
import { permits } from '../db/schema/permits';
import { usedFileKeys } from '../services/sweep.service';
import type { FileStore } from '../storage/file-store';
import { folderStore, PARTIAL_FOLDER } from '../storage/folder-store';
import { dumpRows, listTables, loadRows } from './tables';

const MANIFEST = 'backup.json';

const manifestSchema = z.object({
  format: z.literal(1),
  schemaVersion: z.int().positive().max(migrations.length),
  /** The SHA-256 of every file in the backup. */
  checksums: z.record(z.string().regex(/^(tables|files\/\w+)\/[\w-]+(\.\w+)?$/), z.string()),
});

const tablePath = (name: string) => `tables/${name}.ndjson`;

async function checksumOf(store: FileStore, path: string) {
  const hash = createHash('sha256');
  for await (const chunk of await store.read(path)) hash.update(chunk);
  return hash.digest('hex');
}

/**
 * Writes all tables, and the files that they name, into a new folder. Its form is the same for
 * the embedded database and PostgreSQL, so a restore also moves data from one to the other.
 * @param tx a transaction, so that the tables agree with each other
 * @param files left out for the backup before a migration, which changes no file
 */
export async function writeBackup(tx: Db, folder: string, files?: FileStore) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty.`);
  const target = folderStore(folder);
  const checksums: Record<string, string> = {};
  async function add(path: string, content: Readable) {
    await target.put(path, content);
    checksums[path] = await checksumOf(target, path);
  }

  for (const table of await listTables(tx)) {
    await add(tablePath(table.name), Readable.from(dumpRows(tx, table)));
  }
  if (files) {
    for (const key of await usedFileKeys(tx)) await add(`files/${key}`, await files.read(key));
  }
  // Written last, so that a backup that was cut off is not taken for one.
  const manifest = { format: 1, schemaVersion: await schemaVersion(tx), checksums };
  await target.put(MANIFEST, Buffer.from(JSON.stringify(manifest, null, 2)));
  await rm(join(folder, PARTIAL_FOLDER), { recursive: true });
}

async function checkedManifest(folder: string) {
  const path = join(folder, MANIFEST);
  if (!existsSync(path)) throw new Error(`${folder} is not a whole backup: it has no ${MANIFEST}.`);
  const { data } = manifestSchema.safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (!data) throw new Error('This backup is damaged, or was made by a newer release.');
  for (const [file, checksum] of Object.entries(data.checksums)) {
    const found = await checksumOf(folderStore(folder), file).catch(() => null);
    if (found !== checksum) throw new Error(`The backup's ${file} is missing or damaged.`);
  }
  return data;
}

/** Loads a backup into a database that has never been used: all of it, or nothing. */
export async function restoreBackup(db: Db, files: FileStore, folder: string) {
  const manifest = await checkedManifest(folder);
  const source = folderStore(folder);
  await db.transaction(async (tx) => {
    if ((await schemaVersion(tx)) > 0) {
      throw new Error('This database holds data. Restore into a new data folder or database.');
    }
    await migrate(tx, { upTo: manifest.schemaVersion });
    for (const table of await listTables(tx)) {
      await loadRows(tx, table, await source.read(tablePath(table.name)));
    }
    for (const key of await usedFileKeys(tx)) {
      if (`files/${key}` in manifest.checksums) {
        await files.put(key, await source.read(`files/${key}`));
      } else if ((await files.size(key)) === null) {
        throw new Error(`The file ${key} is neither in this backup nor in the file store.`);
      }
    }
    await migrate(tx);
    // Devices may hold revisions that were released after the backup. Under the same number, a new
    // one would pass for theirs, so numbering goes on in the next hundred.
    const highest = sql`greatest(${permits.revision}, ${permits.revisionFloor})`;
    await tx.update(permits).set({ revisionFloor: sql`(${highest} / 100 + 1) * 100` });
  });
}
