import type { LatLon } from '@otn/domain';
import { gapM } from '../route/plane';
import { DRIVING_MPS } from '../rules';
import { emit, type Run } from '../run';
import { isPaused } from '../state';
import { groundSpeedMps, type Reading } from '../tracking/receiver';

/** A standstill, or a pause that the driver declared. */
export interface Rest {
  since: number;
  place: LatLon | null;
  chainageM: number;
  declared: boolean;
  /** The pause was declared on the way into the rest area. */
  rolling: boolean;
}

/** A standstill this long is a rest, declared or not. */
const LONG_REST_MS = 15 * 60_000;
const ROLL_IN_MS = 120_000;
/** Beyond what a parked position drifts. */
const DRIVEN_ON_M = 35;

const restAt = ({ t, lat, lon }: Reading, chainageM: number): Rest => ({
  since: t,
  place: { lat, lon },
  chainageM,
  declared: false,
  rolling: false,
});

export function pause(run: Run): void {
  const { state, t } = run;
  if (isPaused(state)) return;
  const { reading, motion } = state;
  const place = reading && { lat: reading.lat, lon: reading.lon };
  const rolling = reading !== null && groundSpeedMps(reading) > DRIVING_MPS;
  state.rest = {
    since: state.rest?.since ?? t,
    place,
    chainageM: motion.m,
    declared: true,
    rolling,
  };
  state.offSince = null;
  // Whoever pauses in a tunnel has stopped, so the estimate stops too.
  state.motion = { ...motion, horizonS: Math.min(motion.horizonS, (t - motion.t) / 1000) };
  emit(run, { type: 'paused' });
}

export function resume(run: Run): void {
  const { state, t } = run;
  const restMs = t - (state.rest?.since ?? state.reading?.t ?? t);
  if (isPaused(state)) state.signalAt = t;
  state.rest = null;
  run.recap ??= 'resumed';
  emit(run, { type: 'resumed', restMs });
}

/** Notices a rest, and its end. A walk with the phone away from the route is not its end. */
export function watchRest(run: Run, reading: Reading, previous: Reading | null): void {
  const { state } = run;
  const chainageM = state.motion.m;
  if (!state.rest && previous && reading.t - previous.t >= LONG_REST_MS) {
    state.rest = restAt(previous, chainageM);
  }
  if (!state.rest && reading.standing) state.rest = restAt(reading, chainageM);
  const { rest } = state;
  if (!rest) return;

  const isDriving = groundSpeedMps(reading) > DRIVING_MPS;
  if (!rest.place || (rest.rolling && reading.t - rest.since < ROLL_IN_MS)) {
    const place = { lat: reading.lat, lon: reading.lon };
    state.rest = { ...rest, place, chainageM, rolling: isDriving };
    return;
  }
  if (reading.standing || gapM(rest.place, reading) < DRIVEN_ON_M) return;
  // One wild fix is away from the place too, so the one before must have been on the move.
  if (!previous || previous.standing || gapM(rest.place, previous) < DRIVEN_ON_M / 2) return;

  const isAlongRoute = state.motion.t === reading.t && chainageM - rest.chainageM > DRIVEN_ON_M / 2;
  const keepsDriving = isDriving && groundSpeedMps(previous) > DRIVING_MPS;
  if (!rest.declared && reading.t - rest.since < LONG_REST_MS) state.rest = null;
  else if (keepsDriving || isAlongRoute) resume(run);
}
