import { LIMITS, type LatLon } from '@otn/domain';
import { queueTripRecord } from '@/data/outbox/queue.service';
import { store } from '@/store';
import { selectLatestTrip, tripStored, type StoredTrip } from '@/store/slices/trip.slice';
import type { Entry } from './trip-events';

/** How old the office's picture of a quiet trip may get. */
const RECORD_EVERY_MS = 30_000;
/** How much of a quiet trip a kill may lose. The next fix makes up for it. */
const STORE_EVERY_MS = 10_000;

/** Also if the clock was set back by as much. */
const isDue = (sinceMs: number, everyMs: number) => Math.abs(Date.now() - sinceMs) >= everyMs;

type Moment = Pick<StoredTrip, 'guidance' | 'owedIds'> & { position: LatLon | null };

/** Keeps a trip on the device and hands its records to the outbox. */
export class TripJournal {
  private storedAtMs = -Infinity;
  private recordedAtMs = -Infinity;

  constructor(
    public trip: StoredTrip,
    private readonly moment: () => Moment,
  ) {}

  /** Another window has taken the trip over, a new trip has begun, or its user has signed out. */
  isSuperseded() {
    const latest = selectLatestTrip(store.getState());
    return latest?.id !== this.trip.id || latest.version > this.trip.version;
  }

  /** Adds to the trip, for the next write to store. */
  note(entries: Entry[], change?: Partial<StoredTrip>) {
    this.trip = { ...this.trip, ...change, ...this.withEntries(entries) };
  }

  /** For a step in which nothing happened. */
  writeIfDue() {
    if (this.hasUnqueuedEvents() || isDue(this.storedAtMs, STORE_EVERY_MS)) this.write([]);
  }

  write(entries: Entry[], change?: Partial<StoredTrip>) {
    if (this.isSuperseded()) return;
    const { position, ...moment } = this.moment();
    this.note(entries, { ...moment, ...change });
    if (this.hasUnqueuedEvents() || isDue(this.recordedAtMs, RECORD_EVERY_MS)) {
      this.recordedAtMs = Date.now();
      do this.queueRecord(position);
      while (this.hasUnqueuedEvents());
    }
    this.storedAtMs = Date.now();
    store.dispatch(tripStored(this.trip));
  }

  private hasUnqueuedEvents() {
    return this.trip.queuedEvents < this.trip.events.length;
  }

  private withEntries(entries: Entry[]) {
    if (entries.length === 0) return {};
    const { events, announcedIds } = this.trip;
    const announced = entries.flatMap(({ type, conditionId }) =>
      type === 'announced' && conditionId ? [conditionId] : [],
    );
    return {
      events: [...events, ...entries.map((entry, i) => ({ ...entry, seq: events.length + i }))],
      announcedIds: [...new Set([...announcedIds, ...announced])],
    };
  }

  private queueRecord(position: LatLon | null) {
    const { id, permitId, revision, mode, startedAt, endedAt, guidance, queuedEvents } = this.trip;
    const events = this.trip.events.slice(queuedEvents, queuedEvents + LIMITS.tripEventsPerRecord);
    const version = this.trip.version + 1;
    this.trip = { ...this.trip, version, queuedEvents: queuedEvents + events.length };
    queueTripRecord({
      id,
      permitId,
      revision,
      partId: this.trip.partId,
      endedEarly: this.trip.endedEarly,
      mode,
      startedAt,
      endedAt,
      state: guidance.status,
      announcedConditionIds: this.trip.announcedIds,
      deviationCount: guidance.deviationCount,
      progressM: Math.max(0, guidance.progressM),
      position,
      version,
      events,
    });
  }
}
