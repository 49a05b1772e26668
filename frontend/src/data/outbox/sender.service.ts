import type { PermitDetails } from '@otn/domain';
import { keepDocument } from '@/data/files/keep-document';
import { failureOf } from '@/lib/failure';
import { store } from '@/store';
import { itemRefused, itemRemoved, type OutboxItem } from '@/store/slices/outbox.slice';
import { detailsReceived } from '@/store/slices/permits.slice';
import { deliver, targetOf } from './deliver.service';
import { sendDrafts } from './draft-lane';
import { createLane, isPassing } from './lane';

/** The copy takes in an uploaded file, unless the server found it to be of another type. */
function keepSentFile(item: OutboxItem, { documents }: PermitDetails) {
  if (item.kind !== 'addDocument') return;
  const stored = documents.find(({ id }) => id === item.document.id);
  if (stored?.mimeType === item.document.mimeType) keepDocument(stored);
}

/** Sends what can be sent, and says whether anything has to be tried again. */
async function sendAll(pending: () => OutboxItem[]): Promise<boolean> {
  const held = new Set<string>();
  let mustRetry = false;
  for (const { id } of pending()) {
    const item = pending().find((candidate) => candidate.id === id);
    if (!item) continue;
    const target = targetOf(item);
    if (item.refusal) held.add(target);
    if (held.has(target)) continue;
    try {
      const details = await deliver(item);
      const isWanted = pending().some((other) => other.id === id);
      if (details && isWanted) keepSentFile(item, details);
      if (details) store.dispatch(detailsReceived(details));
      store.dispatch(itemRemoved(id));
    } catch (error) {
      const failure = failureOf(error);
      held.add(target);
      if (isPassing(failure)) mustRetry = true;
      else {
        const refusal = { code: failure.code, current: failure.current };
        store.dispatch(itemRefused({ id, refusal }));
      }
    }
  }
  return mustRetry;
}

// Trip records have a lane of their own, so that a long upload does not hold them up.
export const sendRecords = createLane(() => sendAll(() => store.getState().outbox.records));
export const sendEdits = createLane(() => sendAll(() => store.getState().outbox.edits));

export const sendOutbox = () => Promise.all([sendRecords(), sendEdits(), sendDrafts()]);
