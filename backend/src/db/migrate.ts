import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { packagePath } from '../paths';
import type { Db } from './database';
import { holdLock } from './locks';

export const migrations = readMigrationFiles({
  migrationsFolder: packagePath('backend/migrations'),
});

export async function schemaVersion(db: Db): Promise<number> {
  await db.execute(sql`create table if not exists schema_versions (version integer primary key)`);
  const { rows } = await db.execute<{ version: number | null }>(
    sql`select max(version) as version from schema_versions`,
  );
  return rows[0]?.version ?? 0;
}

interface MigrationOptions {
  /** A restore stops at the version of its backup, to load the rows. */
  upTo?: number;
  /** Called, with the schema locked, before a database that holds data is changed. */
  beforeChange?(tx: Db, fromVersion: number): Promise<void>;
}

/**
 * Applies drizzle-kit's migrations, all or none. Drizzle's own runner takes no lock, so it is not
 * safe for API processes that start together.
 */
export function migrate(db: Db, { upTo = migrations.length, beforeChange }: MigrationOptions = {}) {
  return db.transaction(async (tx) => {
    await holdLock(tx, 'schema');
    const version = await schemaVersion(tx);
    if (version > migrations.length) {
      throw new Error('This database was written by a newer release. Install that release.');
    }
    if (version >= upTo) return;
    if (version > 0) await beforeChange?.(tx, version);
    for (const statement of migrations.slice(version, upTo).flatMap((step) => step.sql)) {
      await tx.execute(sql.raw(statement));
    }
    await tx.execute(sql`insert into schema_versions values (${upTo})`);
  });
}
