import { min, sql } from 'drizzle-orm';
import { DAY_MS, fromNow } from '../clock';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { documents, permits } from '../db/schema/permits';

/** A file is stored before a row names it, and a download may still be reading a corridor. */
const GRACE_DAYS = 2;

export async function usedFileKeys(db: Db) {
  const { rows } = await db.execute<{ key: string }>(
    sql`select file_key as key from documents union select file_key from revisions`,
  );
  return rows.map(({ key }) => key);
}

/** Removes files that no row names, and corridors of earlier revisions and maps, which can be cut again. */
export async function sweepFiles({ db, files, clock, region }: Context) {
  // Files from before this database's first document are another's, as with a mistyped DATABASE_URL.
  const [first] = await db.select({ at: min(documents.addedAt) }).from(documents);
  if (!first?.at) return;
  const [since, until] = [first.at, fromNow(clock, -GRACE_DAYS * DAY_MS)];

  const named = new Set(await usedFileKeys(db));
  const rows = await db.select({ id: permits.id, revision: permits.revision }).from(permits);
  const current = new Map(rows.map(({ id, revision }) => [id, `${revision}-${region.tiles.id}-`]));
  const isCurrentCorridor = (key: string) => {
    const [, id = '', rest = ''] = /^corridors\/(\w+)-(.*)/.exec(key) ?? [];
    return current.has(id) && rest.startsWith(current.get(id)!);
  };

  const unused: string[] = [];
  for (const folder of ['documents', 'revisions', 'corridors']) {
    for await (const { key, storedAt } of files.list(folder)) {
      const isUsed = named.has(key) || isCurrentCorridor(key);
      if (!isUsed && storedAt >= since && storedAt < until) unused.push(key);
    }
  }
  // A corridor's record sorts after its map, and must not outlive it.
  for (const key of unused.sort().reverse()) await files.remove(key);
}
