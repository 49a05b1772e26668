import type { Condition, Maneuver } from '@otn/domain';
import {
  earlyM,
  firstFrom,
  imminentM,
  REMINDER_M,
  slowDownM,
  type GuidedRoute,
} from '@otn/guidance';
import type { Span } from './fit';
import type { Forecast } from './forecast';

/** What has to be said at a place, so that readings must keep clear of it. */
export type Subject =
  { kind: 'turn' | 'turnNotice'; of: Maneuver } | { kind: 'slowDown' | 'lastCall'; of: Condition };

export type Call = Subject &
  Span & {
    /** A last call that is brought forward, because the voice is taken at its own place. */
    early?: boolean;
  };

/** A last call is brought forward this far at most. */
export const EARLIEST_LAST_CALL_M = 115;
/** A last call that cannot begin by here is too late. */
const LATEST_LAST_CALL_M = 12;
/** A call that is overdue by this much is not coming. */
const OVERDUE_MS = 1_500;
/** The furthest ahead of its subject that any call falls due. */
const LONGEST_LEAD_M = 750;

interface Outlook {
  route: GuidedRoute;
  forecast: Forecast;
  fromM: number;
  untilM: number;
  /** Null for a call that has been made. */
  lengthMs(subject: Subject): number | null;
}

function bringForward(call: Call, others: readonly Call[], { msTo }: Forecast) {
  const { chainageM } = call.of;
  const lengthMs = call.toMs - call.fromMs;
  const clashes = (other: Call) => {
    if (other === call || other.kind === 'turnNotice' || other.fromMs >= call.toMs) return false;
    if (other.kind === 'lastCall') {
      const isLater = other.of.chainageM > chainageM;
      return isLater && call.toMs > msTo(other.of.chainageM - LATEST_LAST_CALL_M);
    }
    return other.fromMs > call.fromMs || other.toMs > msTo(chainageM - LATEST_LAST_CALL_M);
  };
  const clashMs = Math.min(...others.filter(clashes).map(({ fromMs }) => fromMs));
  const earliestMs = msTo(chainageM - EARLIEST_LAST_CALL_M);
  if (clashMs === Infinity || clashMs < earliestMs) return;
  call.fromMs = Math.max(earliestMs, Math.min(call.fromMs, clashMs - lengthMs));
  call.toMs = call.fromMs + lengthMs;
  call.early = true;
}

/** The calls that will fall due on a stretch, in no order. They may overlap. */
export function foreseeCalls({ route, forecast, fromM, untilM, lengthMs }: Outlook): Call[] {
  const { maneuvers, conditions } = route;
  const { msTo, speedAt } = forecast;
  const calls: Call[] = [];
  function add(subject: Subject, atM: number) {
    const fromMs = msTo(atM);
    const length = atM <= untilM && fromMs > -OVERDUE_MS ? lengthMs(subject) : null;
    if (length !== null) calls.push({ ...subject, fromMs, toMs: Math.max(0, fromMs) + length });
  }
  /** Where a lead that depends on the speed is reached. */
  const reachedM = (placeM: number, leadM: (speedMps: number) => number) =>
    placeM - leadM(speedAt(placeM - leadM(speedAt(placeM))));

  for (let i = firstFrom(maneuvers, fromM); i < maneuvers.length; i++) {
    const of = maneuvers[i]!;
    if (of.chainageM > untilM + LONGEST_LEAD_M) break;
    // The engine turns to a turn only once the one before lies behind.
    const previousM = maneuvers[i - 1]?.chainageM ?? 0;
    const callM = reachedM(of.chainageM, imminentM);
    const noticeM = Math.max(previousM, reachedM(of.chainageM, earlyM));
    add({ kind: 'turn', of }, Math.max(previousM, callM));
    if (callM - noticeM > of.chainageM - callM) add({ kind: 'turnNotice', of }, noticeM);
  }
  for (let i = firstFrom(conditions, fromM); i < conditions.length; i++) {
    const of = conditions[i]!;
    const { chainageM, speedLimitKmh } = of;
    if (chainageM > untilM + LONGEST_LEAD_M) break;
    add({ kind: 'lastCall', of }, chainageM - REMINDER_M);
    if (speedLimitKmh === undefined) continue;
    const atM = reachedM(chainageM, (speedMps) => slowDownM(speedMps, speedLimitKmh) ?? 0);
    if (atM < chainageM) add({ kind: 'slowDown', of }, atM);
  }
  for (const call of calls) if (call.kind === 'lastCall') bringForward(call, calls, forecast);
  return calls;
}
