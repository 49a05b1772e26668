import type { CorridorInfo, PartHead, PartSummary } from '@otn/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A revision that the device holds whole. It is recorded only after every file was checked. */
export interface OfflineCopy {
  revision: number;
  /** Each has its route in a file. */
  /** With the vehicles as approved then, to show what a revision changes. Format 1 kept none. */
  parts: (PartHead & Partial<PartSummary>)[];
  corridorPath: string;
  uncovered: CorridorInfo['uncovered'];
  documentIds: string[];
  /** Every file of the copy by its relative path, with its size in bytes. */
  files: Record<string, number>;
}

interface OfflineState {
  /**
   * By permit, newest first. An older copy stays while a trip runs on it. An empty list is a
   * permit whose first download was asked for and is not complete.
   */
  copies: Record<string, OfflineCopy[]>;
}

const initialState: OfflineState = { copies: {} };

interface KeptDocument {
  permitId: string;
  id: string;
  path: string;
  sizeBytes: number;
}

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    copyWanted(state, { payload: permitId }: PayloadAction<string>) {
      state.copies[permitId] ??= [];
    },
    copyCompleted(state, { payload }: PayloadAction<{ permitId: string; copy: OfflineCopy }>) {
      const { permitId, copy } = payload;
      const others = state.copies[permitId]?.filter(({ revision }) => revision !== copy.revision);
      if (others) state.copies[permitId] = [copy, ...others];
    },
    /** A file that is on the device already, since it was added here, joins the newest copy. */
    documentKept(state, { payload }: PayloadAction<KeptDocument>) {
      const copy = state.copies[payload.permitId]?.[0];
      if (!copy || copy.documentIds.includes(payload.id)) return;
      copy.documentIds.push(payload.id);
      copy.files[payload.path] = payload.sizeBytes;
    },
    copyDropped(state, { payload }: PayloadAction<{ permitId: string; revision: number }>) {
      const copies = state.copies[payload.permitId];
      if (!copies?.some(({ revision }) => revision === payload.revision)) return;
      state.copies[payload.permitId] = copies.filter(
        ({ revision }) => revision !== payload.revision,
      );
    },
    copiesRemoved(state, { payload: permitIds }: PayloadAction<string[]>) {
      for (const permitId of permitIds) delete state.copies[permitId];
    },
  },
});

export const { copyWanted, copyCompleted, documentKept, copyDropped, copiesRemoved } =
  offlineSlice.actions;
