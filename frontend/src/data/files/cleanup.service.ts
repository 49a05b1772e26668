import { AppError } from '@/lib/failure';
import { listFiles, removeFile, sizeOf } from '@/lib/files';
import { saved, store } from '@/store';
import { copiesRemoved, copyDropped } from '@/store/slices/offline.slice';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { documentFile, permitFolder, recordingFolder, userFolder } from './paths';

/** Whether a file is part of a copy, of the running trip or of anything unsent. */
function isNeeded(path: string): boolean {
  const state = store.getState();
  const trip = selectRunningTrip(state);
  const tripFolders = trip ? [permitFolder(trip.permitId), recordingFolder(trip.id)] : [];
  if (tripFolders.some((folder) => path.startsWith(`${folder}/`))) return true;
  const isUnsent = state.outbox.edits.some(
    (edit) => edit.kind === 'addDocument' && documentFile(edit.document).path === path,
  );
  return (
    isUnsent ||
    Object.values(state.offline.copies)
      .flat()
      .some((copy) => path in copy.files)
  );
}

/** The record goes before the files, so that a kill in between never leaves a false tick. */
async function sweep(folder: string) {
  await saved();
  for (const path of await listFiles(folder)) {
    if (path.startsWith(`${userFolder()}/`) && !isNeeded(path)) await removeFile(path);
  }
}

async function dropRevisions(permitId: string, end?: number) {
  const state = store.getState();
  if (selectRunningTrip(state)?.permitId === permitId) return;
  for (const { revision } of state.offline.copies[permitId]?.slice(1, end) ?? []) {
    store.dispatch(copyDropped({ permitId, revision }));
  }
  await sweep(permitFolder(permitId));
}

/** Keeps the newest revision, and the oldest, against which the driver is shown what changed. */
export const tidyPermit = (permitId: string) => dropRevisions(permitId, -1);

/** For when the driver has seen what changed. */
export const dropOlderRevisions = (permitId: string) => dropRevisions(permitId);

export async function removeOffline(permitId: string) {
  if (selectRunningTrip(store.getState())?.permitId === permitId) throw new AppError('tripRunning');
  store.dispatch(copiesRemoved([permitId]));
  await sweep(permitFolder(permitId));
}

export async function removeAllOffline() {
  const state = store.getState();
  const tripPermitId = selectRunningTrip(state)?.permitId;
  store.dispatch(
    copiesRemoved(Object.keys(state.offline.copies).filter((id) => id !== tripPermitId)),
  );
  await sweep(userFolder());
}

/** Takes the tick from any copy whose files the system or the browser has cleared away. */
export async function verifyCopies() {
  for (const [permitId, copies] of Object.entries(store.getState().offline.copies)) {
    for (const { revision, files } of copies) {
      const areWhole = await Promise.all(
        Object.entries(files).map(async ([path, bytes]) => (await sizeOf(path)) === bytes),
      );
      if (areWhole.includes(false)) store.dispatch(copyDropped({ permitId, revision }));
    }
  }
}
