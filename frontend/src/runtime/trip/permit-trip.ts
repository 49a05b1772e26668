import type { ApprovedRoute, Condition } from '@otn/domain';
import type { GuidanceEvent } from '@otn/guidance';
import { refreshPermits, selectPermit, selectVehicleLengthM } from '@/data/permits';
import { vibrateAlarm } from '@/lib/haptics';
import { store } from '@/store';
import type { StoredTrip } from '@/store/slices/trip.slice';
import { LiveGuidance } from './live-guidance';
import { permitTrouble } from './permit-trouble';
import { revisionChanges } from './revision-changes';
import { entriesOf, type Entry } from './trip-events';
import { TripJournal } from './trip-journal';

/** The shortest part of a driver's daily rest. */
const LONG_REST_MS = 3 * 3_600_000;
const BRIEFING_OFFERED_FOR_M = 1_000;

/** A running trip on a permit: live guidance, its record, and a watch on the permit. */
export class PermitTrip {
  readonly guidance: LiveGuidance;
  private readonly journal: TripJournal;

  constructor(
    trip: StoredTrip,
    public route: ApprovedRoute,
    private readonly onSuperseded: () => void,
  ) {
    this.guidance = new LiveGuidance(route, {
      state: trip.guidance,
      onStep: (events) => this.stepped(events),
      onDelivered: (conditionId, stage, delivery) => {
        const delivered = this.entry({ type: 'delivered', conditionId, stage, delivery });
        const announced = this.entry({ type: 'announced', conditionId, stage });
        this.journal.write(stage === 'briefing' ? [announced, delivered] : [delivered]);
      },
    });
    this.journal = new TripJournal(trip, () => ({
      guidance: this.guidance.state,
      owedIds: this.guidance.narrator.owedIds,
      position: this.guidance.view().position,
    }));
  }

  get id() {
    return this.journal.trip.id;
  }

  /** Starts afresh or after a restart. Nothing that was heard to its end is said again. */
  start() {
    const { owedIds, announcedIds } = this.journal.trip;
    this.guidance.start();
    this.guidance.narrator.catchUp(owedIds);
    this.brief(({ id }) => !announcedIds.includes(id));
    this.journal.write([]);
  }

  brief(which: (condition: Condition) => boolean = () => true) {
    this.guidance.narrator.brief(this.route.conditions.filter((c) => c.general && which(c)));
  }

  takeRevision(revision: number, route: ApprovedRoute) {
    const changed = revisionChanges(this.route, route).conditions.map((c) => c.condition.id);
    this.route = route;
    // Before what the new route announces, and stored only with the state that it gives.
    this.journal.note([this.entry({ type: 'revisionTaken', revision })], { revision });
    this.guidance.changePlan(
      route,
      selectVehicleLengthM(store.getState(), this.journal.trip.permitId),
    );
    this.guidance.narrator.tell('revisionTaken', 'first');
    this.brief(({ id }) => changed.includes(id) || !this.journal.trip.announcedIds.includes(id));
  }

  private entry(entry: Omit<Entry, 'at'>): Entry {
    return { ...entry, at: new Date().toISOString(), chainageM: this.guidance.view().chainageM };
  }

  private stepped(events: readonly GuidanceEvent[]) {
    if (this.journal.isSuperseded()) {
      this.guidance.stop();
      this.guidance.narrator.hush();
      return this.onSuperseded();
    }
    if (events.some((event) => event.type === 'state' && event.state === 'deviated'))
      vibrateAlarm();
    const { position, chainageM, status, leftAt } = this.guidance.scene.get().view;
    // Turns and warnings leave no entry, but must not be said again after a restart either.
    let change: Partial<StoredTrip> | undefined = events.length > 0 ? {} : undefined;
    if (events.some((event) => event.type === 'resumed' && event.restMs >= LONG_REST_MS)) {
      change = { toldOf: null, briefingUntilM: chainageM + BRIEFING_OFFERED_FOR_M };
      refreshPermits().catch(() => {});
    }
    const isOver = status === 'finished' || status === 'aborted';
    if (isOver) change = { endedAt: new Date().toISOString(), conditions: this.route.conditions };
    const place = leftAt ? { lat: leftAt.lat, lon: leftAt.lon } : position;
    this.journal.write(
      events.flatMap((event) => entriesOf(event, place)),
      change,
    );
    if (!isOver) this.watchPermit();
  }

  private watchPermit() {
    const { permitId, revision, toldOf } = this.journal.trip;
    const permit = selectPermit(store.getState(), permitId);
    const trouble = permit && permitTrouble(permit, revision, Date.now());
    if (!trouble) return;
    const news = `${trouble} ${permit.revision}`;
    if (news === toldOf) return;
    this.journal.write([this.entry({ type: 'permitChanged', revision: permit.revision })], {
      toldOf: news,
    });
    this.guidance.narrator.tell(trouble, 'alarm');
  }
}
