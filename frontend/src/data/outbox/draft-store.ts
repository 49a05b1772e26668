import {
  DRAFT_FORMAT,
  isNewerFormat,
  storedDraftSchema,
  type Draft,
  type VersionedDraft,
} from '@otn/domain';
import { createStore, get, keys, promisifyRequest } from 'idb-keyval';
import * as z from 'zod';
import { AppError } from '@/lib/failure';

// A draft can be megabytes, so its unsent edits lie in IndexedDB and not in the outbox's slice.

/** Edits that the server does not have yet, and the version that they were made on. */
export interface DraftEdits {
  base: VersionedDraft;
  draft: Draft;
}

/**
 * A visit is one opening of the editor. Each of its writes has a new key, so whoever removes what
 * they have sent cannot remove what came later. Format 1 did not count the writes.
 */
export type EditsKey = [userId: string, permitId: string, visitId: string, write?: number];

const FORMAT = 2;

/** Work in progress may break the draft's rules, and must still open so that it can be mended. */
const keptDraftSchema = z.union([
  z.custom<Draft>((draft) => (draft as Draft | undefined)?.format === DRAFT_FORMAT),
  storedDraftSchema,
]);
const editsSchema = z.object({
  base: z.object({ version: z.int(), draft: keptDraftSchema }),
  draft: keptDraftSchema,
});

const stored = createStore('draft-backups', 'backups');
const tabs = new BroadcastChannel('draft-edits');

export const listEdits = () => keys(stored) as Promise<EditsKey[]>;

/** Undefined for edits that have gone meanwhile. */
export async function readEdits(key: EditsKey): Promise<DraftEdits | undefined> {
  const value = await get<{ draft: unknown }>(key as IDBValidKey, stored);
  if (!value) return undefined;
  if (isNewerFormat(value, FORMAT) || isNewerFormat(value.draft, DRAFT_FORMAT))
    throw new AppError('newerFormat');
  return editsSchema.parse(value);
}

/** Removes some edits and stores others, in one step. */
export async function replaceEdits(outdated: EditsKey[], next?: [EditsKey, DraftEdits]) {
  if (outdated.length === 0 && !next) return;
  await stored('readwrite', (store) => {
    if (next) store.put({ ...next[1], format: FORMAT }, next[0] as IDBValidKey);
    for (const key of outdated) store.delete(key as IDBValidKey);
    return promisifyRequest(store.transaction);
  });
  tabs.postMessage(null);
}

/** Calls back after each write, in this tab too. */
export function onEditsWritten(listener: () => void) {
  new BroadcastChannel(tabs.name).onmessage = listener;
}
