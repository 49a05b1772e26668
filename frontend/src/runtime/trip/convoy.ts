import {
  isLost,
  standstillAfter,
  type ConvoyVehicle,
  type Sighting,
  type Standstill,
} from '@otn/domain';
import { ConvoyNews } from '@otn/voice';
import { reportSighting } from '@/api/convoy.api';
import { backoffMs } from '@/lib/backoff';
import { failureOf } from '@/lib/failure';
import { logFailure } from '@/lib/log';
import { observable } from '@/lib/observable';
import type { LiveGuidance } from './live-guidance';
import { chainageOf, companionOf, courseOf, onRevision, type Companion } from './sighting';

/** After this long without a fix, the engine's place is a guess and no sighting. */
const FIX_HOLDS_MS = 3_000;
/** Steps come about once a second, and the one nearest to the time that is due reports. */
const HALF_A_STEP_MS = 500;
const LONGEST_RETRY_MS = { inConvoy: 4_000, alone: 30_000 };
/** The trip is over for the server, or its driver may no longer see the others. */
const REFUSALS = [401, 403, 404];

/**
 * Reports a trip's place to the other vehicles of its run, and keeps theirs. It goes by the steps
 * of the engine, so it needs neither a screen nor a timer, and ends with the trip.
 */
export class Convoy {
  /** Null where nothing is known, as without a network. */
  readonly companions = observable<Companion[] | null>(null);
  private readonly news = new ConvoyNews();
  /** Times here are on a clock that only adds up, however the phone's own is set. */
  private clock = { nowMs: 0, readAtMs: Date.now() };
  private serverAheadMs?: number;
  private own?: Sighting;
  private standstill?: Standstill;
  private others: ConvoyVehicle[] | null = null;
  private dueAtMs = 0;
  private isAsking = false;
  private failures = 0;

  constructor(
    private readonly tripId: string,
    private readonly guidance: LiveGuidance,
    private readonly revision: () => number,
  ) {}

  /** After every step of the engine. */
  stepped() {
    const nowMs = this.now();
    this.sight(nowMs);
    if (this.own && !this.isAsking && nowMs + HALF_A_STEP_MS >= this.dueAtMs)
      void this.report(this.own, nowMs);
    this.show(nowMs);
    const transport = this.others?.find(({ mode }) => mode === 'transport');
    this.news.observe(this.guidance.narrator, transport, nowMs);
  }

  /** Reports at the next step, without waiting for its turn. */
  wake() {
    this.dueAtMs = 0;
  }

  private now() {
    const readAtMs = Date.now();
    this.clock = {
      nowMs: this.clock.nowMs + Math.max(0, readAtMs - this.clock.readAtMs),
      readAtMs,
    };
    return this.clock.nowMs;
  }

  private sight(atMs: number) {
    const { reading, clock } = this.guidance.state;
    const { view } = this.guidance.scene.get();
    const isMeasured = reading && !reading.jumped && clock.now - reading.t <= FIX_HOLDS_MS;
    if (!isMeasured || view.gpsWeak || !view.position) return;
    const { position, headingDeg, speedKmh } = view;
    this.standstill = standstillAfter(this.standstill, speedKmh, atMs);
    this.own = {
      ...position,
      atMs,
      headingDeg,
      speedKmh,
      revision: this.revision(),
      chainageM: chainageOf(view),
      course: courseOf(view),
      stopped: this.standstill.stopped,
    };
  }

  private async report(own: Sighting, sentAtMs: number) {
    const { serverAheadMs } = this;
    const sighting = serverAheadMs === undefined ? null : shifted(own, serverAheadMs);
    this.isAsking = true;
    this.dueAtMs = Infinity;
    try {
      const { nowMs, nextInMs, vehicles } = await reportSighting(this.tripId, sighting);
      const aheadMs = (this.serverAheadMs = nowMs - Math.round((sentAtMs + this.now()) / 2));
      this.others =
        sighting &&
        vehicles.map((each) => ({ ...each, sighting: shifted(each.sighting, -aheadMs) }));
      this.failures = 0;
      this.dueAtMs = Math.min(this.dueAtMs, sentAtMs + nextInMs);
    } catch (error) {
      const isRefused = REFUSALS.includes(failureOf(error).status ?? 0);
      if (!isRefused) logFailure('reach the convoy', error);
      if (isRefused || !this.others?.length) this.others = null;
      const longestMs = LONGEST_RETRY_MS[this.others ? 'inConvoy' : 'alone'];
      this.dueAtMs = this.now() + Math.min(longestMs, backoffMs(++this.failures));
    }
    this.isAsking = false;
    this.show(this.now());
  }

  private show(nowMs: number) {
    const { route, scene } = this.guidance;
    const { view } = scene.get();
    if (this.others?.length && this.others.every((each) => isLost(each.sighting, nowMs)))
      this.others = null;
    if (!this.others?.length || !view.position) {
      // A vehicle that is alone redraws nothing.
      const next = this.others && NOBODY;
      if (this.companions.get() !== next) this.companions.set(next);
      return;
    }
    const own = { ...view.position, chainageM: chainageOf(view) };
    this.companions.set(
      this.others.map((each) => {
        const sighting = onRevision(each.sighting, route, this.revision());
        return companionOf({ ...each, sighting }, own, route, nowMs);
      }),
    );
  }
}

const NOBODY: Companion[] = [];
const shifted = (sighting: Sighting, byMs: number) => ({ ...sighting, atMs: sighting.atMs + byMs });
