import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/database';
import type { Region } from './geo/region';
import type { FileStore } from './storage/file-store';

/** What services work with. All state is in `db` and `files`, so API processes are alike. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Db;
  files: FileStore;
  region: Region;
  signingKey: Uint8Array;
}
