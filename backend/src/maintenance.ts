import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { emailSchema } from '@otn/domain';
import { restoreBackup, writeBackup } from './backup/backup';
import { systemClock } from './clock';
import type { Config } from './config';
import { resetPasswordByEmail } from './services/user.service';
import { openStores, upgradeSchema, type Stores } from './stores';

async function withStores(config: Config, work: (stores: Stores) => Promise<void>) {
  const stores = await openStores(config);
  await work(stores).finally(stores.close);
}

/** A mistyped DATA_DIR must not give a fine backup of nothing. */
function requireData({ databaseUrl, dataDir }: Config) {
  if (databaseUrl || existsSync(join(dataDir, 'database'))) return;
  throw new Error(`There is no data in ${dataDir}. Set DATA_DIR.`);
}

export async function resetPassword(config: Config, typed: string) {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new Error(`"${typed}" is not an e-mail address.`);
  requireData(config);
  await withStores(config, async ({ db }) => {
    await upgradeSchema(db, config, console.log);
    const { password } = await resetPasswordByEmail({ db, clock: systemClock }, email);
    console.log(`New password for ${email}: ${password}`);
  });
}

export async function backUp(config: Config, folder: string) {
  requireData(config);
  await withStores(config, ({ db, files }) =>
    db.transaction((tx) => writeBackup(tx, folder, files), { isolationLevel: 'repeatable read' }),
  );
  console.log(`Backed up to ${folder}`);
}

export async function restore(config: Config, folder: string) {
  await withStores(config, ({ db, files }) => restoreBackup(db, files, folder));
  console.log(`Restored from ${folder}`);
}
