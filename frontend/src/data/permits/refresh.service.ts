import { getDetails, getPermits } from '@/api/permits.api';
import { removeOffline } from '@/data/files/cleanup.service';
import { failureOf } from '@/lib/failure';
import { store } from '@/store';
import { detailsReceived, permitsReceived, permitsRemoved } from '@/store/slices/permits.slice';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { selectPermit } from './selectors';

/** The server no longer gives this permit: it was deleted, or the share was revoked. */
export async function letGo(id: string) {
  const state = store.getState();
  const permit = selectPermit(state, id);
  if (permit && selectRunningTrip(state)?.permitId === id) {
    // The trip keeps its route and papers, and the driver is told. No other trip can start.
    store.dispatch(permitsReceived([{ ...permit, status: 'withdrawn', revoked: true }]));
  } else {
    store.dispatch(permitsRemoved([id]));
    await removeOffline(id);
  }
}

export async function refreshPermit(id: string) {
  try {
    store.dispatch(detailsReceived(await getDetails(id)));
  } catch (error) {
    const failure = failureOf(error);
    // Only the server's own word removes anything, not a proxy's or a hotspot's error page.
    if (failure.code === 'notFound' && 'message' in failure) await letGo(id);
    throw error;
  }
}

/** Brings the list up to date, and the details of every permit that is kept for offline use. */
export async function refreshPermits() {
  const knownIds = Object.keys(store.getState().permits.byId ?? {});
  const listed = await getPermits();
  store.dispatch(permitsReceived(listed));

  const { offline, permits } = store.getState();
  const listedIds = new Set(listed.map(({ id }) => id));
  const isKept = (id: string) => id in offline.copies;
  const goneIds = knownIds.filter((id) => !listedIds.has(id) && !isKept(id));
  store.dispatch(permitsRemoved(goneIds));
  // Papers that were only opened lie on the device too.
  for (const id of goneIds) if (id in permits.details) await removeOffline(id);
  for (const id of Object.keys(offline.copies)) {
    const isCurrent = permits.details[id]?.updatedAt === permits.byId?.[id]?.updatedAt;
    if (listedIds.has(id) && isCurrent) continue;
    await refreshPermit(id).catch((error: unknown) => {
      if (failureOf(error).status !== 404) throw error;
    });
  }
}
