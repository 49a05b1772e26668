import type { Draft, VersionedDraft } from '@otn/domain';
import { createStore, del, get, set } from 'idb-keyval';

/** Edits that the server does not have yet, and the version that they were made on. */
export interface Unsaved {
  base: VersionedDraft;
  draft: Draft;
}

const FORMAT = 1;
const backups = createStore('draft-backups', 'backups');

/** Keeps one user's unsaved edits of one permit in the browser. */
export function backupOf(userId: string, permitId: string) {
  const key = [userId, permitId];
  return {
    async read(): Promise<Unsaved | undefined> {
      const stored = await get<Unsaved & { format: number }>(key, backups);
      return stored?.format === FORMAT ? stored : undefined;
    },
    write: (unsaved: Unsaved | null) =>
      unsaved ? set(key, { ...unsaved, format: FORMAT }, backups) : del(key, backups),
  };
}
