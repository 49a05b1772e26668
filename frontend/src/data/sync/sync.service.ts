import { refreshUser } from '@/api/client';
import { selectGate } from '@/data/account/gate';
import { checkSubscription } from '@/data/account/session.service';
import { verifyCopies } from '@/data/files/cleanup.service';
import { updateOfflineCopies } from '@/data/offline/download.service';
import { sendOutbox } from '@/data/outbox/sender.service';
import { letGo, refreshPermit, refreshPermits } from '@/data/permits/refresh.service';
import { selectPermit } from '@/data/permits/selectors';
import { onChanceToConnect } from '@/lib/connection';
import { logFailure } from '@/lib/log';
import { repeatAlarm } from '@/lib/scheduler';
import { store, watch, type RootState } from '@/store';
import { selectLatestTrip } from '@/store/slices/trip.slice';
import type { PushChannel } from './push-channel';

const TICK_MS = 60_000;
/** Push can miss a message, so the list is fetched now and then anyway. */
const TICKS_PER_REFRESH = 10;

/** No network is no fault here: the device keeps what it has, and the next chance tries again. */
const quietly = (work: Promise<unknown>) =>
  work.then(
    () => true,
    (error: unknown) => {
      logFailure('keep in step', error);
      return false;
    },
  );

/** Changes whenever a permit that is kept offline gets a new revision or other documents. */
const selectKeptContents = ({ offline, permits }: RootState) =>
  Object.keys(offline.copies)
    .map((id) => [permits.byId?.[id]?.revision, permits.details[id]?.documents.map((d) => d.id)])
    .join();

/** A revoked permit's ID, once the trip that it was kept for has ended. */
function selectRevokedAfterTrip(state: RootState) {
  const trip = selectLatestTrip(state);
  return trip?.endedAt && selectPermit(state, trip.permitId)?.revoked ? trip.permitId : undefined;
}

/** Keeps the device in step with the server while a user is signed in. Gives a way to stop. */
export function startSync(push: PushChannel): () => void {
  let isInStep = false;
  let ticks = 0;

  async function catchUp() {
    void sendOutbox();
    await quietly(checkSubscription());
    if (selectGate(store.getState()) !== 'open') return;
    isInStep = await quietly(refreshPermits());
    if (isInStep) await Promise.all([quietly(refreshUser()), updateOfflineCopies()]);
  }

  async function tick() {
    const hasFailedDownload = Object.values(store.getState().transfers).some(
      (transfer) => transfer?.phase === 'failed',
    );
    if (!isInStep || hasFailedDownload || ++ticks % TICKS_PER_REFRESH === 0) await catchUp();
    else await quietly(checkSubscription());
  }

  const stops = [
    repeatAlarm(TICK_MS, () => void tick()),
    () => push.unregister(),
    push.onMessage(async ({ permitId }) => {
      const isFetched = await quietly(refreshPermit(permitId));
      if (!isFetched && selectPermit(store.getState(), permitId)) isInStep = false;
    }),
    onChanceToConnect(() => void catchUp()),
    watch(selectRevokedAfterTrip, (id) => id && void quietly(letGo(id))),
    watch(selectKeptContents, () => isInStep && void updateOfflineCopies()),
  ];
  void Promise.all([quietly(verifyCopies()), push.register()]).then(catchUp);
  return () => stops.forEach((stop) => stop());
}
