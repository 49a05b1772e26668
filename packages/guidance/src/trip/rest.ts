import { lineBetween, type LatLon } from '@otn/domain';
import { nearestOn } from '../route/places';
import { gapM } from '../route/plane';
import { OFF_ROUTE_M } from '../rules';
import { emit, type Run } from '../run';
import { isPaused } from '../state';
import { isMoving, type Reading } from '../tracking/clean';
import { stopEstimate } from '../tracking/motion';

/** A standstill, or a pause that the driver declared. */
export interface Rest {
  since: number;
  declared: boolean;
  /** False on the way into the rest area. */
  stopped: boolean;
  /** Where the vehicle stopped. */
  place: LatLon | null;
  chainageM: number;
  drivenM: number;
  /** The record has been told that the deviation was the way to this rest. */
  excused: boolean;
}

/** A standstill this long is a rest, declared or not. */
const LONG_REST_MS = 15 * 60_000;
/** Beyond what a parked position drifts. */
const DRIVEN_ON_M = 35;
/** How far from the route, and for how much driving, a pause silences deviations. */
const SHELTER = { asideM: 200, drivenM: 1_000 };

export const restAt = (since: number, place: LatLon | null, chainageM: number): Rest => ({
  since,
  declared: false,
  stopped: true,
  place: place && { lat: place.lat, lon: place.lon },
  chainageM,
  drivenM: 0,
  excused: false,
});

/** The vehicle is at most `withinM` from a lane of a mapped rest area that it can have reached. */
function isInRestArea({ route, state }: Run, withinM = OFF_ROUTE_M): boolean {
  const { reading, motion } = state;
  return route.restAreas.some(
    ({ fromM, toM, lanes }) =>
      reading !== null &&
      motion.m > fromM - SHELTER.drivenM &&
      motion.m < toM + SHELTER.asideM &&
      lanes.some((lane) => nearestOn(lane, reading).offsetM <= withinM),
  );
}

/** Being off the route here is no deviation. */
export const isSheltered = (run: Run, withinM?: number) =>
  isPaused(run.state) || isInRestArea(run, withinM);

function isWithinBounds(run: Run, { drivenM }: Rest, reading: Reading): boolean {
  const { m } = run.state.motion;
  const around = lineBetween(run.route.points, m - SHELTER.drivenM, m + SHELTER.drivenM);
  return drivenM <= SHELTER.drivenM && nearestOn(around, reading).offsetM <= SHELTER.asideM;
}

export function pause(run: Run): void {
  const { state, t } = run;
  if (isPaused(state)) return;
  const { reading, motion, gps } = state;
  // Whoever pauses in a tunnel has stopped, so the estimate stops too.
  if (gps !== 'good') state.motion = stopEstimate(motion, t);
  const stopped = !reading || gps !== 'good' || !isMoving(reading);
  state.rest = { ...restAt(state.rest?.since ?? t, reading, motion.m), declared: true, stopped };
  emit(run, { type: 'paused' });
  if (reading && stopped) excuseDeviation(run, state.rest, reading);
}

export function resume(run: Run): void {
  const { state, t } = run;
  const restMs = t - (state.rest?.since ?? state.reading?.t ?? t);
  if (isPaused(state)) state.signalAt = t;
  // What was taken for the way to a rest has turned out to be a deviation after all.
  const isDeviatedAgain = state.status === 'deviated' && state.rest?.excused;
  state.rest = null;
  if (state.status === 'deviated') state.warnedAt = null;
  else run.recap ??= 'resumed';
  emit(run, { type: 'resumed', restMs });
  if (isDeviatedAgain) {
    state.warnedAt = t;
    state.deviationCount++;
    emit(run, { type: 'state', state: 'deviated', previous: 'deviated', byHand: false });
  }
}

function excuseDeviation(run: Run, rest: Rest, reading: Reading): void {
  if (run.state.status !== 'deviated' || !rest.declared || rest.excused) return;
  if (!isWithinBounds(run, rest, reading)) return;
  run.state.rest = { ...rest, excused: true };
  emit(run, { type: 'restStop' });
}

/** Notices a rest, and its end. A walk with the phone near the route is not its end. */
export function watchRest(run: Run, reading: Reading, previous: Reading | null, isOnLine: boolean) {
  const { state } = run;
  const { m } = state.motion;
  if (previous && reading.t - previous.t >= LONG_REST_MS) {
    state.rest ??= restAt(previous.t, previous, m);
  }
  if (reading.standing) {
    state.rest ??= restAt(reading.t, reading, m);
    if (!state.rest.stopped) state.rest = { ...state.rest, stopped: true, chainageM: m };
    excuseDeviation(run, state.rest, reading);
    if (!isOnLine && state.status === 'onRoute' && !isPaused(state) && isInRestArea(run))
      pause(run);
    return;
  }
  const { rest } = state;
  if (!rest || reading.jumped) return;
  if (!rest.declared) {
    if (rest.place && gapM(rest.place, reading) < DRIVEN_ON_M) return;
    if (reading.t - rest.since >= LONG_REST_MS) resume(run);
    else state.rest = null;
    return;
  }
  state.rest = { ...rest, drivenM: rest.drivenM + (isMoving(reading) ? reading.movedM : 0) };
  const droveOn = rest.stopped && isOnLine && m - rest.chainageM > DRIVEN_ON_M;
  if (droveOn || !(isWithinBounds(run, state.rest, reading) || isInRestArea(run))) resume(run);
}
