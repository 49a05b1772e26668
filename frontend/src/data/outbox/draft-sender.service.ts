import { isSameDraft, mergeDrafts } from '@otn/domain';
import { draftCalls } from '@/api/drafts.api';
import { failureOf } from '@/lib/failure';
import { logFailure, logged } from '@/lib/log';
import { oneAtATime } from '@/lib/one-at-a-time';
import { store } from '@/store';
import { inTurn, isOpen, isOpenHere, whenEnded } from './draft-locks';
import { listEdits, onEditsWritten, readEdits, replaceEdits, type EditsKey } from './draft-store';
import { createLane, isPassing } from './lane';
import { unsentDrafts, type UnsentDraft } from './unsent-drafts';

/** By key. They are not stored: the next start asks again, and the server may have changed. */
const refusals = new Map<string, string>();
const awaitedVisits = new Set<string>();
const inOrder = oneAtATime();

async function describe(key: EditsKey): Promise<UnsentDraft> {
  const [userId, permitId, visitId] = key;
  const isInEditor = await isOpen(visitId);
  if (isInEditor && !awaitedVisits.has(visitId)) {
    awaitedVisits.add(visitId);
    void whenEnded(visitId).then(sendDrafts);
  }
  return { key, userId, permitId, isInEditor, refusal: refusals.get(String(key)) };
}

/** Brings `unsentDrafts` up to date, and gives them. */
export const findUnsentDrafts = () =>
  inOrder(async () => {
    const keys = (await listEdits()).filter(([, , visitId]) => !isOpenHere(visitId));
    const found = await Promise.all(keys.map(describe));
    if (JSON.stringify(found) !== JSON.stringify(unsentDrafts.get())) unsentDrafts.set(found);
    return found;
  });

/** Combines edits with what the server holds, field by field. Safe to do twice. */
async function deliver({ key, userId, permitId }: UnsentDraft) {
  const edits = await readEdits(key);
  if (!edits) return;
  const server = draftCalls(userId, permitId);
  const { version, draft: theirs } = await server.fetch();
  const { draft, clashes } =
    version === edits.base.version
      ? { draft: edits.draft, clashes: [] }
      : mergeDrafts({ base: edits.base.draft, mine: edits.draft, theirs }, 'mine');
  if (clashes.length > 0) return void refusals.set(String(key), 'conflict');
  if (!isSameDraft(draft, theirs)) await server.put({ version, draft });
  await replaceEdits([key]);
}

async function sendAll() {
  let mustRetry = false;
  for (const unsent of await findUnsentDrafts()) {
    const isOwn = unsent.userId === store.getState().account.user?.id;
    if (!isOwn || unsent.isInEditor || unsent.refusal) continue;
    try {
      await inTurn(unsent.permitId, () => deliver(unsent));
    } catch (error) {
      const failure = failureOf(error);
      // A conflict here is a save between the fetch and the put, which the next try takes in.
      if (isPassing(failure) || failure.code === 'conflict') mustRetry = true;
      else refusals.set(String(unsent.key), failure.code);
    }
    await findUnsentDrafts();
  }
  return mustRetry;
}

/** The outbox's lane for the edits that an editor left unsent. */
export const sendDrafts = createLane(() =>
  sendAll().catch((error: unknown) => {
    logFailure('read the unsent drafts', error);
    return false;
  }),
);

// The list does not wait for the lane, which may hang on a dead connection.
const takeUpChanges = () =>
  void findUnsentDrafts().then(sendDrafts, logged('read the unsent drafts'));
onEditsWritten(takeUpChanges);
takeUpChanges();

export function retryDraft({ key }: UnsentDraft) {
  refusals.delete(String(key));
  return sendDrafts();
}

export const discardDraft = ({ key }: UnsentDraft) => replaceEdits([key]);
