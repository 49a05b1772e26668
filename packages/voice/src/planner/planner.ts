import type { Condition } from '@otn/domain';
import { KMH, REMINDER_M, type GuidanceView, type GuidedRoute } from '@otn/guidance';
import type { Phrase } from '../queue/message';
import type { Pace } from '../queue/pace';
import { speakingMs } from '../wording/speaking-time';
import type { Wording } from '../wording/wording';
import { foreseeCalls, type Subject } from './calls';
import { latestStartMs, queued, type Job } from './fit';
import { forecastOf } from './forecast';

export interface PlannerOptions {
  route: GuidedRoute;
  /** Where the vehicle is at this very moment. */
  view(): GuidanceView;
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

export const isUnderWay = ({ status, paused, wrongWay, speedKmh }: GuidanceView) =>
  status === 'onRoute' && !paused && !wrongWay && speedKmh * KMH > STANDING_MPS;

function sample({ kind, of }: Subject, wording: Wording): Phrase {
  if (kind === 'turn') return wording.turn(of, 150, {});
  if (kind === 'turnNotice') return wording.turn(of, 500, { names: true, lanes: true });
  const condition = of as Condition;
  return kind === 'lastCall'
    ? wording.briefInstruction(condition, condition.chainageM - REMINDER_M)
    : wording.phrase(wording.t('slowDown', { speed: wording.speed(condition.speedLimitKmh!) }));
}

/** Looks ahead at turns, braking points and conditions, and knows when the voice will be free. */
export class Planner {
  private kept = { fromM: 0, speedMps: 0 };
  /** By turn or condition: each call's length at the usual pace, or null once it was made. */
  private calls = new WeakMap<object, Partial<Record<Subject['kind'], number | null>>>();
  isSteady = false;

  constructor(private readonly options: PlannerOptions) {}

  /** To be called with every step. */
  observe({ chainageM, speedKmh }: GuidanceView) {
    const speedMps = speedKmh * KMH;
    const hasChanged = Math.abs(speedMps - this.kept.speedMps) > 0.5 + 0.05 * speedMps;
    if (hasChanged || chainageM < this.kept.fromM) this.kept = { fromM: chainageM, speedMps };
    this.isSteady = chainageM - this.kept.fromM > STEADY_S * this.kept.speedMps;
  }

  /** Notes that a call has fallen due. Returns whether it had not before. */
  made({ kind, of }: Subject): boolean {
    const known = this.calls.get(of);
    this.calls.set(of, { ...known, [kind]: null });
    return known?.[kind] !== null;
  }

  /** The calls up to a place, and how soon the vehicle can be anywhere before it. */
  outlook(untilM: number, view = this.options.view()) {
    const { route } = this.options;
    const forecast = forecastOf(route, view, this.isSteady, untilM);
    const lengthMs = (subject: Subject) => this.lengthMs(subject);
    const calls = foreseeCalls({ route, forecast, fromM: view.chainageM, untilM, lengthMs });
    return { calls, msTo: forecast.msTo };
  }

  /** The next call that would cut in or be held up. A text need not make way for its own last call. */
  nextCall(own?: Condition) {
    const view = this.options.view();
    if (!isUnderWay(view)) return undefined;
    const untilM = view.chainageM + (ROOM_MS / 1000) * (view.speedKmh * KMH + 8);
    const calls = this.outlook(untilM, view).calls.filter(
      ({ kind, of }) => kind !== 'turnNotice' && !(kind === 'lastCall' && of === own),
    );
    return queued(calls)[0];
  }

  /** For how long the voice can talk undisturbed. */
  roomMs = (own?: Condition) => this.nextCall(own)?.fromMs ?? Infinity;

  /**
   * When texts have to begin for each to end before its last call: `bestMs` with sentences kept
   * whole where that costs little, and `latestMs` with every gap used.
   */
  schedule(texts: readonly Text[]) {
    const untilM = Math.max(...texts.map(({ condition }) => condition?.chainageM ?? 0));
    const { calls, msTo } = this.outlook(untilM);
    const jobs = texts.map(({ condition, ...text }): Job => {
      if (!condition) return { ...text, byMs: Infinity };
      const call = calls.find(({ kind, of }) => kind === 'lastCall' && of === condition);
      return { ...text, byMs: (call?.fromMs ?? msTo(condition.chainageM)) - BREATH_MS };
    });
    const taken = queued(calls);
    const latestMs = latestStartMs(jobs, taken, true);
    const bestMs = Math.max(latestStartMs(jobs, taken, false), latestMs - FOR_WHOLE_SENTENCES_MS);
    return { bestMs, latestMs, msTo };
  }

  private lengthMs(subject: Subject) {
    const wording = this.options.wording();
    const { kind, of } = subject;
    let ms = this.calls.get(of)?.[kind];
    if (ms === undefined) {
      ms = speakingMs(sample(subject, wording).text);
      this.calls.set(of, { ...this.calls.get(of), [kind]: ms });
    }
    return ms === null ? null : ms * this.options.pace.ratio(wording.language);
  }
}
