import type { GuidanceEvent } from './events';
import type { Fix, GuidanceInput } from './inputs';
import { clamp } from './route/plane';
import type { GuidedRoute } from './route/prepare';
import { GAP_MS } from './rules';
import { placeOf, setStatus, type Run } from './run';
import { isOffRoute, isOver, type GuidanceState } from './state';
import { clean, isEcho, isPosition } from './tracking/clean';
import { advanceClock, noteFix, syncClock, unrolled } from './tracking/clock';
import { decide, isWrongWay } from './tracking/decide';
import { deviate, deviationDueAt } from './tracking/deviation';
import { joinHere } from './tracking/enter';
import { isWrongTurn } from './tracking/forks';
import { chainageAt, haltMotion, momentAt } from './tracking/motion';
import { isRough, reopen, signalDueAt, takeRoughFix, watchSilence } from './tracking/signal';
import { announce, recap } from './trip/announce';
import { changeRoute } from './trip/change-route';
import { pause, resume } from './trip/rest';
import { warnToSlowDown } from './trip/speed';
import { announceTurns } from './trip/turns';

export interface StepResult {
  state: GuidanceState;
  events: GuidanceEvent[];
  /** When to send a tick if no fix comes first, in epoch milliseconds. */
  nextDueAt: number | null;
}

/** What happened longer ago than this is history. */
const LATE_MS = 4_000;
/** Turns and limits need no finer timing than this. It is longer than the usual fix interval. */
const HEARTBEAT_MS = 1_250;
/** Keeps rounding from leaving a cue just short of due at its own moment. */
const HAIR_M = 1e-3;

/** The whole engine. It never changes its arguments. */
export function step(route: GuidedRoute, before: GuidanceState, input: GuidanceInput): StepResult {
  if (isOver(before)) return { state: before, events: [], nextDueAt: null };
  const state = { ...before };
  advanceClock(state, input.now);
  const { now } = state.clock;
  const run: Run = { route, state, events: [], t: now, late: false, recap: null };

  if (input.type === 'fixes') takeFixes(run, input.fixes);
  else if (input.type === 'reopen') reopen(run);
  else if (input.type === 'pause') pause(run);
  // Off the route, a pause still has to cover the way back.
  else if (input.type === 'resume' && !isOffRoute(state)) resume(run);
  else if (input.type === 'joinHere') joinHere(run);
  else if (input.type === 'changeRoute') changeRoute(run, input.previous, input.vehicleLengthM);
  else if (input.type === 'end') {
    state.motion = haltMotion(state.motion, now);
    setStatus(run, state.status === 'toStart' ? 'aborted' : 'finished', true);
  }

  run.t = now;
  run.late = false;
  if (!isOver(state)) watchSilence(run);
  if (now >= deviationDueAt(run)) deviate(run);
  if (state.status === 'onRoute') speak(run, input.timersFrozen ?? false);
  if (run.events.length > 0) judgeStaleness(run, before);
  return { state, events: run.events, nextDueAt: nextDueAt(run) };
}

function takeFixes(run: Run, delivered: readonly Fix[]): void {
  const { state } = run;
  const { now } = state.clock;
  const fixes = delivered.filter(isPosition);
  if (fixes.length === 0) return;
  if (fixes.length > 1) fixes.sort((a, b) => unrolled(a.t, now) - unrolled(b.t, now));
  syncClock(state.clock, unrolled(fixes[fixes.length - 1]!.t, now));
  for (const fix of fixes) {
    const t = unrolled(fix.t, now) + state.clock.skewMs;
    if (isOver(state) || t <= (state.clock.fixAt ?? -Infinity)) continue;
    run.t = t;
    run.late = now - t > LATE_MS;
    watchSilence(run);
    noteFix(state.clock, t);
    // A fix from well before the trip is a cached one, or its clock has yet to be learnt.
    if (!state.reading && t < state.signalAt - GAP_MS) continue;
    if (isEcho(fix, t, state.reading)) continue;
    if (isRough(fix)) takeRoughFix(run, fix);
    else decide(run, clean(fix, t, state.reading));
  }
}

/** Speaks for the present moment only, so a late batch or a late tick says nothing stale. */
function speak(run: Run, timersFrozen: boolean): void {
  const { route, state, t } = run;
  const m = placeOf(route, state, t);
  const leadMs = timersFrozen ? 1000 * clamp(state.reading?.intervalS || 1, 0.2, 5) : 0;
  const reachM = Math.max(m, placeOf(route, state, t + leadMs)) + HAIR_M;
  recap(run, m);
  if (state.motion.v < -1 || isEstimateVoid(state, t)) return;
  warnToSlowDown(run, m, reachM);
  announce(run, m, reachM);
  announceTurns(run, m, reachM);
}

/** It has run out, or the first fixes after a gap contradict it and are yet to be confirmed. */
function isEstimateVoid({ motion, reading, gps }: GuidanceState, t: number): boolean {
  if (gps === 'lost') return true;
  const isFresh = reading !== null && !reading.jumped && t - reading.t < 2 * HEARTBEAT_MS;
  return isFresh && reading.t - motion.t > GAP_MS;
}

/** Of what a batch went through, what still holds at its end is news, and nothing else is. */
function judgeStaleness({ events, state }: Run, before: GuidanceState): void {
  const isNews: Partial<Record<GuidanceEvent['type'], boolean>> = {
    state: state.status !== before.status,
    gps: (state.gps === 'good') !== (before.gps === 'good'),
    estimatingStopped: state.gps === 'lost',
    wrongWay: isWrongWay(state),
    wrongTurn: isWrongTurn(state),
    stillDeviated: state.status === 'deviated' && before.status === 'deviated',
    joinOffered: state.offer !== null,
    notBegun: state.offer !== null,
    resumed: true,
  };
  for (let i = events.length - 1; i >= 0; i--) {
    const event = events[i]!;
    if (event.type === 'missed') event.stale = false;
    const holds = isNews[event.type];
    if (holds === undefined) continue;
    event.stale = !holds;
    isNews[event.type] = false;
  }
}

function nextDueAt(run: Run): number | null {
  const { route, state, t } = run;
  if (isOver(state)) return null;
  let dueAt = Math.min(signalDueAt(run), deviationDueAt(run));
  const { motion } = state;
  if (state.status === 'onRoute' && chainageAt(motion, Infinity) > chainageAt(motion, t)) {
    const cue = route.cues[state.nextCue];
    dueAt = Math.min(dueAt, t + HEARTBEAT_MS, cue ? momentAt(motion, cue.atM) : Infinity);
  }
  return dueAt === Infinity ? null : Math.max(Math.ceil(dueAt), Math.floor(t) + 1);
}
