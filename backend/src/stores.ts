import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeBackup } from './backup/backup';
import type { Config } from './config';
import { openDataFolder } from './db/data-folder';
import type { Database, Db } from './db/database';
import { migrate } from './db/migrate';
import { openPostgres } from './db/postgres';
import type { FileStore } from './storage/file-store';
import { folderStore, PARTIAL_FOLDER } from './storage/folder-store';

export type Stores = Database & { files: FileStore };

/** The database and the file store that the settings name, with the schema as it was left. */
export async function openStores({ dataDir, databaseUrl, s3 }: Config): Promise<Stores> {
  const filesDir = join(dataDir, 'files');
  // The S3 client is large, and most servers never need it.
  const files = s3
    ? await (await import('./storage/s3-store')).openS3Store(s3)
    : folderStore(filesDir);
  if (databaseUrl) return { ...openPostgres(databaseUrl), files };

  const database = await openDataFolder(dataDir);
  // With the folder locked, no upload can be under way.
  await rm(join(filesDir, PARTIAL_FOLDER), { recursive: true, force: true });
  return { ...database, files };
}

export const upgradeSchema = (db: Db, { dataDir }: Config, report: (message: string) => void) =>
  migrate(db, {
    async beforeChange(tx, version) {
      const time = new Date().toISOString().replaceAll(':', '-');
      const folder = join(dataDir, 'backups', `schema-${version}-${time}`);
      await writeBackup(tx, folder);
      report(`Upgrading the database. Its backup is in ${folder}`);
    },
  });
