import type { Condition } from '@otn/domain';
import { firstFrom, KMH, type Vehicle, type GuidedRoute } from '@otn/guidance';
import type { Pace } from '../queue/pace';
import type { Wording } from '../wording/wording';
import { Calls, type Call, type Subject } from './calls';
import { latestStartMs, queued, type Job } from './fit';
import { changesOfRoad, Forecast } from './forecast';

export interface PlannerOptions {
  route: GuidedRoute;
  /** Where the vehicle is at this very moment. */
  view(): Vehicle;
  wording(): Wording;
  pace: Pace;
}

/** A condition's instruction and words, as far as they are still to be said. */
export interface Text extends Omit<Job, 'byMs'> {
  /** Without it the text has no place to end by. */
  condition?: Condition;
}

/** Slower than this, nothing ahead is coming nearer. */
const STANDING_MPS = 0.5;
/** A speed that was kept for this long is the driver's choice, not a bend's. */
const STEADY_S = 20;
/** Longer than any phrase. */
const ROOM_MS = 30_000;
/** Between the end of a text and its last call. */
const BREATH_MS = 500;
/** To keep its sentences whole, a text begins at most this much earlier. */
const FOR_WHOLE_SENTENCES_MS = 20_000;

export const isUnderWay = ({ status, paused, wrongWay, speedKmh }: Vehicle) =>
  status === 'onRoute' && !paused && !wrongWay && speedKmh * KMH > STANDING_MPS;

/** Looks ahead at turns, braking points and conditions, and knows when the voice will be free. */
export class Planner {
  private kept = { fromM: 0, speedMps: 0 };
  private readonly calls: Calls;
  private readonly changesOfRoad: { chainageM: number }[];
  private isSteady = false;

  constructor(private readonly options: PlannerOptions) {
    this.calls = new Calls(options.route, options.wording, options.pace);
    this.changesOfRoad = changesOfRoad(options.route);
  }

  /** To be called with every step. Returns whether the vehicle may now be anywhere sooner. */
  observe({ chainageM, speedKmh }: Vehicle): boolean {
    const { kept, isSteady: wasSteady } = this;
    const speedMps = speedKmh * KMH;
    const hasChanged = Math.abs(speedMps - kept.speedMps) > 0.5 + 0.05 * speedMps;
    if (hasChanged || chainageM < kept.fromM) this.kept = { fromM: chainageM, speedMps };
    this.isSteady = chainageM - this.kept.fromM > STEADY_S * this.kept.speedMps;
    return hasChanged && (wasSteady || speedMps > kept.speedMps);
  }

  /** Notes that a call has fallen due. */
  made(subject: Subject) {
    this.calls.made(subject);
  }

  /** The calls up to a place, and how soon the vehicle can be anywhere before it. */
  outlook(untilM: number, view = this.options.view()) {
    const { chainageM } = view;
    const change = this.changesOfRoad[firstFrom(this.changesOfRoad, chainageM)];
    const steadyToM = this.isSteady ? (change?.chainageM ?? Infinity) : chainageM;
    const forecast = new Forecast(this.options.route, view, steadyToM, untilM);
    return { forecast, calls: this.calls.foresee(forecast, chainageM, untilM) };
  }

  /** The next call that would cut in or be held up. A text need not make way for its own last call. */
  nextCall(own?: Condition) {
    const view = this.options.view();
    if (!isUnderWay(view)) return undefined;
    const untilM = view.chainageM + (ROOM_MS / 1000) * (view.speedKmh * KMH + 8);
    let next: Call | undefined;
    for (const call of this.outlook(untilM, view).calls) {
      const waits = call.kind === 'turnNotice' || (call.kind === 'lastCall' && call.of === own);
      if (!waits && call.fromMs < (next?.fromMs ?? Infinity)) next = call;
    }
    return next;
  }

  /** For how long the voice can talk undisturbed. */
  roomMs(own?: Condition) {
    return this.nextCall(own)?.fromMs ?? Infinity;
  }

  /**
   * When texts have to begin for each to end before its last call: `bestMs` with sentences kept
   * whole where that costs little, and `latestMs` with every gap used.
   */
  schedule(texts: readonly Text[]) {
    const untilM = Math.max(...texts.map(({ condition }) => condition?.chainageM ?? 0));
    const { calls, forecast } = this.outlook(untilM);
    const jobs = texts.map(({ condition, phrasesMs, whole }): Job => {
      if (!condition) return { phrasesMs, whole, byMs: Infinity };
      const call = calls.find(({ kind, of }) => kind === 'lastCall' && of === condition);
      return {
        phrasesMs,
        whole,
        byMs: (call?.fromMs ?? forecast.msTo(condition.chainageM)) - BREATH_MS,
      };
    });
    const taken = queued(calls);
    const latestMs = latestStartMs(jobs, taken, true);
    const bestMs = Math.max(latestStartMs(jobs, taken, false), latestMs - FOR_WHOLE_SENTENCES_MS);
    return { bestMs, latestMs, forecast };
  }
}
