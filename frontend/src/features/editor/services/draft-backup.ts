import {
  storedDraftSchema,
  versionedDraftSchema,
  type Draft,
  type VersionedDraft,
} from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import { createStore, getMany, keys, promisifyRequest } from 'idb-keyval';
import * as z from 'zod';
import { logFailure } from '@/lib/log';

/** Edits that the server does not have yet, and the version that they were made on. */
export interface Unsaved {
  base: VersionedDraft;
  draft: Draft;
}

export interface Backup {
  /** Takes over the next edits that another visit left. They stay stored until the next `keep`. */
  recover(): Unsaved | undefined;
  keep(unsaved: Unsaved | null): Promise<void>;
}

/** An editor takes over only the formats that it knows, and leaves the others where they are. */
const FORMAT = 2;
const backupSchema = z.object({
  format: z.int().max(FORMAT),
  base: versionedDraftSchema,
  draft: storedDraftSchema,
});
const backups = createStore('draft-backups', 'backups');

async function storedFor(userId: string, permitId: string) {
  const all = await keys<string[]>(backups);
  const wanted = all.filter(([user, permit]) => user === userId && permit === permitId);
  const values = await getMany<unknown>(wanted, backups);
  return values.flatMap((value, at) => {
    const { data } = backupSchema.safeParse(value);
    return data ? { ...data, key: wanted[at]! } : [];
  });
}

/**
 * Keeps one tab's unsaved edits of one permit in the browser. Each write has a new key, and a tab
 * removes only what it has written or taken over, so no tab can lose what another one keeps.
 */
export async function openBackup(userId: string, permitId: string): Promise<Backup> {
  const left = await storedFor(userId, permitId).catch((error: unknown) => {
    logFailure('read the backup of a draft', error);
    return [];
  });
  const own = new Set<string[]>();
  return {
    recover() {
      const next = left.shift();
      if (next) own.add(next.key);
      return next && { base: next.base, draft: next.draft };
    },
    async keep(unsaved) {
      const outdated = [...own];
      const key = [userId, permitId, randomUUID()];
      if (unsaved) own.add(key);
      await backups('readwrite', (store) => {
        if (unsaved) store.put({ ...unsaved, format: FORMAT }, key);
        for (const each of outdated) store.delete(each);
        return promisifyRequest(store.transaction);
      });
      for (const each of outdated) own.delete(each);
    },
  };
}
