import type { Db } from '../db/database';
import { serverValues } from '../db/schema/accounts';

/** @returns whether this call was the first under that name, and so set the value */
export async function rememberOnce(db: Db, name: string, value: string) {
  const set = await db
    .insert(serverValues)
    .values({ name, value })
    .onConflictDoNothing()
    .returning();
  return set.length > 0;
}
