import type { Condition, Maneuver } from '@otn/domain';
import {
  earlyM,
  firstFrom,
  imminentM,
  REMINDER_M,
  slowDownM,
  type GuidedRoute,
} from '@otn/guidance';
import type { Phrase } from '../queue/message';
import type { Pace } from '../queue/pace';
import { speakingMs } from '../wording/speaking-time';
import type { Wording } from '../wording/wording';
import type { Span } from './fit';
import type { Forecast } from './forecast';

/** What has to be said at a place, so that readings must keep clear of it. */
export type Subject =
  { kind: 'turn' | 'turnNotice'; of: Maneuver } | { kind: 'slowDown' | 'lastCall'; of: Condition };

export type Call = Subject &
  Span & {
    /** A last call that is brought forward, because the voice is taken at its own place. */
    early: boolean;
  };

/** A last call is brought forward this far at most. */
export const EARLIEST_LAST_CALL_M = 115;
/** A last call that cannot begin by here is too late. */
const LATEST_LAST_CALL_M = 12;
/** A call that is overdue by this much is not coming. */
const OVERDUE_MS = 1_500;
/** The furthest ahead of its subject that any call falls due. */
const LONGEST_LEAD_M = 750;

function sample({ kind, of }: Subject, wording: Wording): Phrase {
  switch (kind) {
    case 'turn':
      return wording.turn(of, 150, {});
    case 'turnNotice':
      return wording.turn(of, 500, { names: true, lanes: true });
    case 'lastCall':
      return wording.briefInstruction(of, of.chainageM - REMINDER_M);
    case 'slowDown':
      return wording.phrase(wording.t('slowDown', { speed: wording.speed(of.speedLimitKmh!) }));
  }
}

/** Whether another call would cut a last call off, hold it up for too long, or be held up by it. */
function clashes(call: Call, other: Call, forecast: Forecast): boolean {
  if (other === call || other.kind === 'turnNotice' || other.fromMs >= call.toMs) return false;
  if (other.kind === 'lastCall') {
    const isLater = other.of.chainageM > call.of.chainageM;
    return isLater && call.toMs > forecast.msTo(other.of.chainageM - LATEST_LAST_CALL_M);
  }
  const latestMs = forecast.msTo(call.of.chainageM - LATEST_LAST_CALL_M);
  return other.fromMs > call.fromMs || other.toMs > latestMs;
}

function bringForward(call: Call, others: readonly Call[], forecast: Forecast) {
  let clashMs = Infinity;
  for (const other of others) {
    if (clashes(call, other, forecast)) clashMs = Math.min(clashMs, other.fromMs);
  }
  const earliestMs = forecast.msTo(call.of.chainageM - EARLIEST_LAST_CALL_M);
  if (clashMs === Infinity || clashMs < earliestMs) return;
  const lengthMs = call.toMs - call.fromMs;
  call.fromMs = Math.max(earliestMs, Math.min(call.fromMs, clashMs - lengthMs));
  call.toMs = call.fromMs + lengthMs;
  call.early = true;
}

/** The calls of a route: how long each takes, which have been made, and when the others fall due. */
export class Calls {
  /** By turn or condition: the length at the usual pace, or null once the call was made. */
  private readonly lengthsMs: Record<Subject['kind'], WeakMap<object, number | null>> = {
    turn: new WeakMap(),
    turnNotice: new WeakMap(),
    slowDown: new WeakMap(),
    lastCall: new WeakMap(),
  };

  constructor(
    private readonly route: GuidedRoute,
    private readonly wording: () => Wording,
    private readonly pace: Pace,
  ) {}

  made({ kind, of }: Subject) {
    this.lengthsMs[kind].set(of, null);
  }

  /** Those that will fall due on a stretch, in no order. They may overlap. */
  foresee(forecast: Forecast, fromM: number, untilM: number): Call[] {
    const { maneuvers, conditions } = this.route;
    const due: [Subject, number][] = [];
    for (let i = firstFrom(maneuvers, fromM); i < maneuvers.length; i++) {
      const of = maneuvers[i]!;
      if (of.chainageM > untilM + LONGEST_LEAD_M) break;
      // The engine turns to a turn only once the one before lies behind.
      const previousM = maneuvers[i - 1]?.chainageM ?? 0;
      const callM = forecast.leadReachedM(of.chainageM, imminentM);
      const noticeM = Math.max(previousM, forecast.leadReachedM(of.chainageM, earlyM));
      due.push([{ kind: 'turn', of }, Math.max(previousM, callM)]);
      if (callM - noticeM > of.chainageM - callM) due.push([{ kind: 'turnNotice', of }, noticeM]);
    }
    for (let i = firstFrom(conditions, fromM); i < conditions.length; i++) {
      const of = conditions[i]!;
      const { chainageM, speedLimitKmh } = of;
      if (chainageM > untilM + LONGEST_LEAD_M) break;
      due.push([{ kind: 'lastCall', of }, chainageM - REMINDER_M]);
      if (speedLimitKmh === undefined) continue;
      const atM = forecast.leadReachedM(chainageM, (mps) => slowDownM(mps, speedLimitKmh) ?? 0);
      if (atM < chainageM) due.push([{ kind: 'slowDown', of }, atM]);
    }

    const calls: Call[] = [];
    for (const [subject, atM] of due) {
      const fromMs = forecast.msTo(atM);
      const lengthMs = atM <= untilM && fromMs > -OVERDUE_MS ? this.lengthMs(subject) : null;
      if (lengthMs === null) continue;
      const toMs = Math.max(0, fromMs) + lengthMs;
      calls.push({ kind: subject.kind, of: subject.of, fromMs, toMs, early: false } as Call);
    }
    for (const call of calls) if (call.kind === 'lastCall') bringForward(call, calls, forecast);
    return calls;
  }

  private lengthMs(subject: Subject) {
    const wording = this.wording();
    const known = this.lengthsMs[subject.kind];
    let ms = known.get(subject.of);
    if (ms === undefined) known.set(subject.of, (ms = speakingMs(sample(subject, wording).text)));
    return ms && ms * this.pace.ratio(wording.language);
  }
}
