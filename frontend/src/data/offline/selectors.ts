import { tripBlocker, type PartHead, type TripBlocker } from '@otn/domain';
import type { RootState } from '@/store';
import type { OfflineCopy } from '@/store/slices/offline.slice';
import { selectUpload } from '@/store/slices/outbox.slice';

/** The newest copy, or that of the given revision. */
export const selectOfflineCopy = (
  state: RootState,
  permitId: string,
  revision?: number,
): OfflineCopy | undefined =>
  state.offline.copies[permitId]?.find((copy) => copy.revision === (revision ?? copy.revision));

/** An app that knew no parts stored only one of them. */
export const holdsParts = (copy: OfflineCopy | undefined, parts: readonly PartHead[]) =>
  parts.every((part) => copy?.parts.some(({ id }) => id === part.id));

/** The tick: the newest known revision is on the device, with every part and document. */
export function selectIsOfflineReady(state: RootState, permitId: string): boolean {
  const copy = selectOfflineCopy(state, permitId);
  const details = state.permits.details[permitId];
  if (!copy || !details || copy.revision !== state.permits.byId?.[permitId]?.revision) return false;
  return (
    holdsParts(copy, details.parts) &&
    details.documents.every(({ id }) => copy.documentIds.includes(id) || selectUpload(state, id))
  );
}

export function selectTripBlocker(
  state: RootState,
  permitId: string,
  nowMs: number,
): TripBlocker | null {
  const permit = state.permits.byId?.[permitId];
  if (!permit) return 'notOffline';
  const blocker = tripBlocker(permit, selectOfflineCopy(state, permitId)?.revision, nowMs);
  // A paper that was added after the download is asked for at a roadside check too.
  return blocker ?? (selectIsOfflineReady(state, permitId) ? null : 'notOffline');
}

export function bytesOf(copies: OfflineCopy[]): number {
  const files = Object.assign({}, ...copies.map((copy) => copy.files)) as OfflineCopy['files'];
  return Object.values(files).reduce((sum, bytes) => sum + bytes, 0);
}
