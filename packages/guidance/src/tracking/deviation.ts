import { emit, setStatus, type Run } from '../run';
import { isPaused } from '../state';
import { isSheltered } from '../trip/rest';
import { isMoving, type Reading } from './clean';
import { patienceMs } from './clock';
import { ON_THE_LINE } from './forks';
import { haltMotion, stopEstimate } from './motion';

const DEVIATION_MS = 5_000;
const REMIND_EVERY_MS = 30_000;

/** Takes a reading that no leading track explains. Near another leg, it may yet prove to be on that. */
export function beOffRoute(run: Run, reading: Reading, isNearRoute: boolean): void {
  const { state } = run;
  if (!isNearRoute && isMoving(reading)) state.offRouteM += reading.movedM;
  state.offSince ??= reading.t;
  if (isSheltered(run)) state.motion = stopEstimate(state.motion, state.offSince);
}

/**
 * The 5 s run from the first fix off the route, and a second has to confirm it. The warning does
 * not wait for a third, unless that is overdue: the last fixes before a tunnel may be wild.
 */
export function deviationDueAt(run: Run): number {
  const { status, gps, offSince, reading, rivals, clock } = run.state;
  if (offSince === null || status !== 'onRoute' || gps !== 'good') return Infinity;
  if (!reading || reading.jumped || reading.t <= offSince || isSheltered(run)) return Infinity;
  // Near another part of the route, that gets the time to prove itself.
  const dueAt = offSince + (rivals.length > 0 ? patienceMs(clock) : DEVIATION_MS);
  return dueAt <= reading.t + 1000 * reading.intervalS ? dueAt : Infinity;
}

export function deviate(run: Run): void {
  const { state } = run;
  state.motion = haltMotion(state.motion, run.t);
  state.offSince = state.overspeed = null;
  state.againstM = 0;
  state.lane = ON_THE_LINE;
  state.guesses = [];
  state.warnedAt = run.t;
  if (state.status !== 'deviated') state.deviationCount++;
  setStatus(run, 'deviated');
}

/** A routed way is replaced instead, so only a permit's route is worth insisting on. */
export function remindOfDeviation(run: Run, reading: Reading): void {
  const { state, t } = run;
  if (state.kind === 'free' || isPaused(state)) return;
  const { warnedAt } = state;
  if (warnedAt !== null && (t - warnedAt < REMIND_EVERY_MS || !isMoving(reading))) return;
  state.warnedAt = t;
  emit(run, { type: 'stillDeviated' });
}
