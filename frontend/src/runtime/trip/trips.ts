import type { ApprovedRoute, TripBlocker, TripEvent, TripMode } from '@otn/domain';
import { prepareRoute, startGuidance, type GuidanceOptions } from '@otn/guidance';
import { randomUUID } from 'expo-crypto';
import { selectOfflineCopy, selectTripBlocker } from '@/data/offline';
import { loadApprovedRoute, selectPermitDetails, selectVehicleLengthM } from '@/data/permits';
import { observable } from '@/lib/observable';
import { store, type RootState } from '@/store';
import { selectRunningTrip, tripStored, type StoredTrip } from '@/store/slices/trip.slice';
import { PermitTrip } from './permit-trip';
import { TripJournal } from './trip-journal';

export type StartBlocker = TripBlocker | 'otherTrip';

/** The trip that this process guides, or guided last. */
export const activeTrip = observable<PermitTrip | null>(null);

export function selectStartBlocker(
  state: RootState,
  permitId: string,
  nowMs: number,
): StartBlocker | null {
  const running = selectRunningTrip(state);
  if (running) return running.permitId === permitId ? null : 'otherTrip';
  return selectTripBlocker(state, permitId, nowMs);
}

const briefingEvents = (briefed: Record<string, string>) =>
  Object.entries(briefed).flatMap(([conditionId, at], index): TripEvent[] => [
    { seq: 2 * index, at, type: 'announced', conditionId, stage: 'briefing' },
    {
      seq: 2 * index + 1,
      at,
      type: 'delivered',
      conditionId,
      stage: 'briefing',
      delivery: 'spoken',
    },
  ]);

interface Departure extends Pick<GuidanceOptions, 'joining'> {
  /** By default the next part that has not been driven. */
  partId?: string;
  /** When each general condition was heard, by its ID. */
  briefed?: Record<string, string>;
}

/**
 * Starts a trip, or goes on with the one that runs on this permit. Location access is the caller's
 * to ask for. General conditions that `briefed` does not name are read out first.
 * @returns why it cannot start, or null once it runs
 */
export async function startTrip(
  permitId: string,
  mode: TripMode,
  departure: Departure = {},
): Promise<StartBlocker | null> {
  const blocker = selectStartBlocker(store.getState(), permitId, Date.now());
  if (blocker) return blocker;
  if (!selectRunningTrip(store.getState())) {
    const { revision } = selectOfflineCopy(store.getState(), permitId)!;
    const {
      partId = selectPermitDetails(store.getState(), permitId)!.partId,
      briefed: heard = {},
      joining,
    } = departure;
    const route = await loadApprovedRoute(permitId, revision, partId);
    // The driver may have listened to another part's briefing before choosing this one.
    const briefed = Object.fromEntries(
      Object.entries(heard).filter(([id]) => route.conditions.some((each) => each.id === id)),
    );
    if (selectRunningTrip(store.getState())) return startTrip(permitId, mode);
    const vehicleLengthM = selectVehicleLengthM(store.getState(), permitId, partId);
    const trip = {
      id: randomUUID(),
      permitId,
      revision,
      partId,
      mode,
      startedAt: new Date().toISOString(),
      endedAt: null,
      endedEarly: false,
      guidance: startGuidance(prepareRoute(route), Date.now(), { mode, vehicleLengthM, joining }),
      events: briefingEvents(briefed),
      announcedIds: Object.keys(briefed),
      owedIds: [],
      version: 0,
      queuedEvents: 0,
      toldOf: null,
      briefingUntilM: null,
      conditions: [],
    };
    store.dispatch(tripStored(trip));
    guide(trip, route);
  }
  await resumeTrip();
  return null;
}

function guide(stored: StoredTrip, route: ApprovedRoute) {
  const trip = new PermitTrip(
    stored,
    route,
    () => activeTrip.get() === trip && activeTrip.set(null),
  );
  activeTrip.set(trip);
  trip.start();
}

const unguidedTrip = () => {
  const stored = selectRunningTrip(store.getState());
  return stored && stored.id !== activeTrip.get()?.id ? stored : null;
};

/** Picks up the stored trip after a restart. The screen and the background task both call it. */
export async function resumeTrip() {
  const stored = unguidedTrip();
  if (!stored) return;
  const route = await loadApprovedRoute(stored.permitId, stored.revision, stored.partId);
  const latest = unguidedTrip();
  if (latest?.id === stored.id && latest.revision === stored.revision) guide(latest, route);
}

/** The way out of a trip whose route can no longer be read. */
export function abandonTrip() {
  const stored = unguidedTrip();
  if (!stored) return;
  const endedAt = new Date().toISOString();
  const guidance = { ...stored.guidance, status: 'aborted' as const };
  new TripJournal(stored, () => ({ guidance, owedIds: [], position: null })).write(
    [{ type: 'aborted', at: endedAt }],
    { endedAt },
  );
}
