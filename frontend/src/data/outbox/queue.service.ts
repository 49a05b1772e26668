import type { TripRecord } from '@otn/domain';
import { nanoid } from '@reduxjs/toolkit';
import { saved, store } from '@/store';
import {
  editQueued,
  itemRemoved,
  itemRetried,
  recordQueued,
  type Edit,
  type OutboxItem,
} from '@/store/slices/outbox.slice';
import { targetOf } from './deliver.service';
import { sendEdits, sendOutbox, sendRecords } from './sender.service';

/** Resolves once the edit would survive a kill. If it cannot be stored, it is not taken. */
export async function queueEdit(edit: Edit): Promise<void> {
  const id = nanoid();
  store.dispatch(editQueued({ ...edit, id }));
  await saved().catch((error: unknown) => {
    store.dispatch(itemRemoved(id));
    throw error;
  });
  void sendEdits();
}

/**
 * Takes the trip as it stands, with the events since its last record. Call it in the same turn as
 * the change to the trip, and both are stored in one write.
 */
export function queueTripRecord(record: TripRecord): void {
  store.dispatch(recordQueued(record));
  void sendRecords();
}

export function retryItem(id: string) {
  store.dispatch(itemRetried(id));
  void sendOutbox();
}

/** A refused item, and after a conflict the later edits of the same thing that wait behind it. */
export function withLaterEdits(item: OutboxItem, edits: OutboxItem[]): OutboxItem[] {
  if (item.refusal?.code !== 'conflict') return [item];
  return edits.filter((edit) => targetOf(edit) === targetOf(item));
}

export function discardEdit(id: string) {
  const { edits, records } = store.getState().outbox;
  const item = [...edits, ...records].find((each) => each.id === id);
  for (const dropped of item ? withLaterEdits(item, edits) : []) {
    store.dispatch(itemRemoved(dropped.id));
  }
  void sendEdits();
}
