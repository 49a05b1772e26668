import {
  isShortOfEnd,
  routeLengthM,
  withNewestRevision,
  type ApprovedRoute,
  type Condition,
} from '@otn/domain';
import type { GuidanceEvent, GuidanceInput } from '@otn/guidance';
import type { Hearing } from '@otn/voice';
import { refreshPermits, selectPermit, selectVehicleLengthM } from '@/data/permits';
import { i18n } from '@/i18n/instance';
import { vibrateAlarm } from '@/lib/haptics';
import { logged } from '@/lib/log';
import { sayText } from '@/runtime/speech/say-text';
import { store } from '@/store';
import type { StoredTrip } from '@/store/slices/trip.slice';
import { Convoy } from './convoy';
import { LiveGuidance } from './live-guidance';
import { permitTrouble } from './permit-trouble';
import { Recording } from './recording';
import { revisionChanges } from './revision-changes';
import { TimeWatch, warningWords } from './time-watch';
import { entriesOf, type Entry } from './trip-events';
import { TripJournal } from './trip-journal';

/** The shortest part of a driver's daily rest. */
const LONG_REST_MS = 3 * 3_600_000;
const BRIEFING_OFFERED_FOR_M = 1_000;
const ALARMS: GuidanceEvent['type'][] = ['stillDeviated', 'wrongTurn', 'wrongWay'];

const isAlarm = (event: GuidanceEvent) =>
  event.type === 'state' ? event.state === 'deviated' : ALARMS.includes(event.type);
const isFinishByHand = (event: GuidanceEvent) =>
  event.type === 'state' && event.state === 'finished' && event.byHand;
const endsLongRest = (event: GuidanceEvent) =>
  event.type === 'resumed' && event.restMs >= LONG_REST_MS;

/** A running trip on a permit: live guidance, its record, its convoy, and a watch on the permit. */
export class PermitTrip {
  readonly guidance: LiveGuidance;
  readonly times: TimeWatch;
  readonly convoy: Convoy;
  private readonly journal: TripJournal;
  private readonly recording: Recording;
  private wasCutOff = false;
  private lastDetails?: object;

  constructor(
    trip: StoredTrip,
    public route: ApprovedRoute,
    private readonly onSuperseded: () => void,
  ) {
    this.guidance = new LiveGuidance(route, {
      state: trip.guidance,
      onStep: (events, input) => this.stepped(events, input),
      onHeard: (hearing) => this.heard(hearing),
    });
    this.times = new TimeWatch(trip.events);
    this.convoy = new Convoy(trip.id, this.guidance, () => this.journal.trip.revision);
    this.recording = new Recording(trip.id, route, trip.guidance.vehicleLengthM);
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
    const conditions = this.conditionsSoFar();
    this.route = route;
    // Before what the new route announces, and stored only with the state that it gives.
    this.journal.note([this.entry({ type: 'revisionTaken', revision })], { revision, conditions });
    const { permitId, partId, announcedIds } = this.journal.trip;
    this.guidance.changePlan(route, selectVehicleLengthM(store.getState(), permitId, partId));
    this.recording.keepRoute(route, this.guidance.state.vehicleLengthM);
    this.guidance.narrator.tell('revisionTaken', 'first');
    this.brief(({ id }) => changed.includes(id) || !announcedIds.includes(id));
  }

  private conditionsSoFar() {
    const { revision, conditions } = this.journal.trip;
    return withNewestRevision(conditions, { revision, conditions: this.route.conditions });
  }

  private entry(entry: Omit<Entry, 'at'>): Entry {
    return { ...entry, at: new Date().toISOString(), chainageM: this.guidance.view().chainageM };
  }

  private heard({ conditionId, stage, delivery, began, held }: Hearing) {
    const delivered = this.entry({
      type: 'delivered',
      conditionId,
      stage,
      delivery,
      ...(began && { fromM: began.chainageM, since: new Date(began.atMs).toISOString() }),
      ...(held && { held }),
    });
    // The engine announces what has a place. The briefing is the trip's own.
    const announced = this.entry({ type: 'announced', conditionId, stage });
    this.journal.write(stage === 'briefing' ? [announced, delivered] : [delivered]);
  }

  /** After every step of the engine. */
  private stepped(events: readonly GuidanceEvent[], input: GuidanceInput) {
    if (this.journal.isSuperseded()) return this.giveWay();
    this.recording.add(input, events);
    if (events.some(isAlarm)) vibrateAlarm();
    this.record(events);
    if (events.some(endsLongRest)) this.afterLongRest();
    if (this.journal.trip.endedAt) return;
    this.watchPermit();
    this.watchTimes();
    this.watchSession();
    this.watchConvoy();
  }

  private giveWay() {
    this.guidance.stop();
    this.guidance.narrator.hush();
    this.onSuperseded();
  }

  private record(events: readonly GuidanceEvent[]) {
    const { position, status, leftAt } = this.guidance.scene.get().view;
    const place = leftAt ? { lat: leftAt.lat, lon: leftAt.lon } : position;
    const entries = events.flatMap((event) => entriesOf(event, place));
    if (status === 'finished' || status === 'aborted') {
      const endedAt = new Date().toISOString();
      const endedEarly =
        this.journal.trip.endedEarly ||
        (events.some(isFinishByHand) &&
          isShortOfEnd(this.guidance.state.progressM, routeLengthM(this.route.routePoints)));
      this.journal.write(entries, { endedAt, endedEarly, conditions: this.conditionsSoFar() });
    } else if (events.length > 0) {
      // Turns and warnings leave no entry, but must not be said again after a restart either.
      this.journal.write(entries);
    } else {
      this.journal.writeIfDue();
    }
  }

  /** The permit may have changed overnight, and the driver too: what was said is on offer again. */
  private afterLongRest() {
    const briefingUntilM = this.guidance.view().chainageM + BRIEFING_OFFERED_FOR_M;
    this.journal.write([], { toldOf: null, briefingUntilM });
    refreshPermits().catch(logged('check the permit after a rest'));
  }

  private watchTimes() {
    const permit = selectPermit(store.getState(), this.journal.trip.permitId);
    const { view } = this.guidance.scene.get();
    const warning = permit && this.times.look(this.route, permit.timeZone, view);
    if (!warning) return;
    this.journal.write([this.entry({ ...warning, position: view.position ?? undefined })]);
    this.guidance.narrator.tell(warningWords(warning), 'notice', 'drivingTime');
  }

  /** The server announces a new escort as news of the permit, whose details are then fetched anew. */
  private watchConvoy() {
    const details = store.getState().permits.details[this.journal.trip.permitId];
    if (details !== this.lastDetails) this.convoy.wake();
    this.lastDetails = details;
    this.convoy.stepped();
  }

  /** Without a session no withdrawal arrives, and silence would pass for all being well. */
  private watchSession() {
    const { isRefused } = store.getState().account;
    if (isRefused && !this.wasCutOff) sayText(i18n.t('warnings:cutOff.spoken'));
    this.wasCutOff = isRefused;
  }

  /** Says each change to the permit once. */
  private watchPermit() {
    const { permitId, toldOf } = this.journal.trip;
    const permit = selectPermit(store.getState(), permitId);
    const trouble = permit && permitTrouble(permit, this.journal.trip, Date.now());
    if (!trouble) return;
    const news = `${trouble} ${permit.revision}`;
    if (news === toldOf) return;
    const entry = this.entry({ type: 'permitChanged', revision: permit.revision });
    this.journal.write([entry], { toldOf: news });
    this.guidance.narrator.tell(trouble, 'alarm');
  }
}
