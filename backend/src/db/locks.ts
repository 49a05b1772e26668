import { sql } from 'drizzle-orm';
import type { Db } from './database';

/** Waits for a lock that all API processes share, and holds it until the transaction ends. */
export async function holdLock(tx: Db, name: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
