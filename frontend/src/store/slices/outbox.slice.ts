import {
  LIMITS,
  type Contact,
  type PermitDocument,
  type TripRecord,
  type VehicleProfile,
} from '@otn/domain';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

interface Change<Value> {
  value: Value;
  base: Value;
}

export type Edit = { permitId: string } & (
  | ({ kind: 'notes' } & Change<string>)
  | ({
      kind: 'vehicleEdit';
      partId: string;
      /** The vehicle that was approved when the edit was made. */
      approved?: VehicleProfile | null;
    } & Change<VehicleProfile | null>)
  | ({ kind: 'contact'; contactId: string } & Change<Contact | null>)
  | { kind: 'addDocument'; document: PermitDocument }
  | { kind: 'removeDocument'; documentId: string; fileName: string; confirmName: string }
);

/** Why the server will not take an item. For a `conflict`, `current` is the value that it holds. */
export interface Refusal {
  code: string;
  current?: unknown;
}

interface Queued {
  id: string;
  refusal?: Refusal;
}

export type QueuedEdit = Queued & Edit;
type QueuedRecord = Queued & { kind: 'trip'; permitId: string; record: TripRecord };
export type OutboxItem = QueuedEdit | QueuedRecord;

/** Two lists, so that a trip's steady records do not redraw the screens that show edits. */
interface OutboxState {
  records: QueuedRecord[];
  edits: QueuedEdit[];
}

const initialState: OutboxState = { records: [], edits: [] };

const find = (state: OutboxState, id: string) =>
  [...state.records, ...state.edits].find((item) => item.id === id);

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    editQueued(state, { payload }: PayloadAction<QueuedEdit>) {
      state.edits.push(payload);
    },
    /** A trip's waiting record takes in the next one, so that days offline leave few items. */
    recordQueued: {
      prepare: (record: TripRecord) => ({ payload: { id: nanoid(), record } }),
      reducer(state, { payload }: PayloadAction<{ id: string; record: TripRecord }>) {
        const { id, record } = payload;
        const last = state.records.filter((item) => item.record.id === record.id).at(-1);
        const isMerged = last && !last.refusal;
        const events = [...(isMerged ? last.record.events : []), ...record.events];
        // The merged item has a new ID, so an answer for the old one, under way, does not remove it.
        if (isMerged) state.records = state.records.filter((item) => item.id !== last.id);
        let part = 0;
        do {
          state.records.push({
            id: `${id}-${part++}`,
            kind: 'trip',
            permitId: record.permitId,
            record: { ...record, events: events.splice(0, LIMITS.tripEventsPerRecord) },
          });
        } while (events.length > 0);
      },
    },
    itemRemoved(state, { payload: id }: PayloadAction<string>) {
      for (const items of [state.records, state.edits]) {
        const index = items.findIndex((item) => item.id === id);
        if (index >= 0) items.splice(index, 1);
      }
    },
    itemRefused(state, { payload }: PayloadAction<{ id: string; refusal: Refusal }>) {
      const item = find(state, payload.id);
      if (item) item.refusal = payload.refusal;
    },
    /** After a conflict this overwrites the other side, whose value the user has now seen. */
    itemRetried(state, { payload: id }: PayloadAction<string>) {
      const item = find(state, id);
      if (!item?.refusal) return;
      if (item.refusal.code === 'conflict') Object.assign(item, { base: item.refusal.current });
      delete item.refusal;
    },
  },
});

export const { editQueued, recordQueued, itemRemoved, itemRefused, itemRetried } =
  outboxSlice.actions;

/** The upload of a document that was added on this device, while it waits or stands refused. */
export const selectUpload = (state: { outbox: OutboxState }, documentId: string) =>
  state.outbox.edits.find((edit) => edit.kind === 'addDocument' && edit.document.id === documentId);
