import type { LatLon } from '@otn/domain';
import type { Fix } from '../inputs';
import { gapM } from '../route/plane';
import { CREEPING_MPS, ESTIMATE_FOR_MS, SAME_PLACE_M, STOPPED_MPS } from '../rules';
import { emit, type Run } from '../run';
import type { GuidanceState } from '../state';
import { known } from './clean';
import { patienceMs } from './clock';
import { chainageAt, startMotion, stopEstimate } from './motion';

/** Where and when fixes too rough to go by began to say that the vehicle stands. */
export interface RoughHalt extends LatLon {
  t: number;
  believed: boolean;
}

const WEAK_ACCURACY_M = 50;
/** A receiver takes this long to find the satellites after a tunnel. */
const REACQUIRE_S = 20;

export const isRough = (fix: Fix) => (known(fix.accuracyM) ?? 0) > WEAK_ACCURACY_M;

/** A vehicle that is parked for a rest needs no GPS. */
const isParked = ({ rest }: GuidanceState) => rest !== null && rest.declared && rest.stopped;

/** For how long an estimate holds: through the tunnels in which it began, or else for 5 minutes. */
function estimateForMs({ route, state }: Run): number {
  const { m, v, horizonS } = state.motion;
  if (horizonS === 0) return 0;
  let untilM = m;
  for (const { fromM, toM } of v > CREEPING_MPS ? route.tunnels : []) {
    // An underpass explains no loss of signal.
    const isCause = toM - fromM > SAME_PLACE_M && toM > m && fromM < untilM + SAME_PLACE_M;
    if (isCause) untilM = toM + v * REACQUIRE_S;
  }
  return untilM > m ? (1000 * (untilM - m)) / v : ESTIMATE_FOR_MS;
}

/** When the silence of the receiver next means something. */
export function signalDueAt(run: Run): number {
  const { state } = run;
  if (isParked(state)) return Infinity;
  if (state.gps === 'good') return state.signalAt + patienceMs(state.clock);
  const isEstimating = state.gps === 'weak' && state.status === 'onRoute';
  return isEstimating ? state.motion.t + estimateForMs(run) : Infinity;
}

export function watchSilence(run: Run): void {
  const { state } = run;
  if (state.gps === 'good' && run.t >= signalDueAt(run)) weaken(run);
  if (state.gps === 'weak' && run.t >= signalDueAt(run)) {
    state.gps = 'lost';
    emit(run, { type: 'estimatingStopped' });
  }
}

function weaken(run: Run): void {
  const { state } = run;
  state.gps = 'weak';
  // Five seconds off the route have to be seen, not assumed across a gap.
  state.overspeed = state.offSince = null;
  spanEstimate(run);
  emit(run, { type: 'gps', weak: true });
}

/** Gives an estimate that is under way its full length. */
function spanEstimate(run: Run): void {
  const { motion } = run.state;
  if (1000 * motion.horizonS < ESTIMATE_FOR_MS) return;
  run.state.motion = { ...motion, horizonS: estimateForMs(run) / 1000 };
}

export function noteSignal(run: Run): void {
  const { state } = run;
  state.signalAt = run.t;
  state.roughHalt = null;
  if (state.gps !== 'good') {
    state.gps = 'good';
    emit(run, { type: 'gps', weak: false });
  }
}

/**
 * A rough fix places nothing, but it can halt the estimate. Android gives a speed of 0 for none, so
 * the fixes also have to stay put for as long as the vehicle would have taken to leave them behind.
 */
export function takeRoughFix(run: Run, fix: Fix): void {
  const { state, t } = run;
  if (state.gps === 'good' && !isParked(state)) weaken(run);
  const { motion, roughHalt: halt } = state;
  const accuracyM = fix.accuracyM!;
  const saysStopped = accuracyM <= SAME_PLACE_M && (known(fix.speedMps) ?? Infinity) <= STOPPED_MPS;
  if (halt && saysStopped && gapM(halt, fix) <= accuracyM) {
    if (halt.believed || chainageAt(motion, t) - chainageAt(motion, halt.t) < accuracyM) return;
    state.motion = stopEstimate(motion, halt.t);
    state.roughHalt = { ...halt, believed: true };
    return;
  }
  if (halt?.believed) {
    state.motion = startMotion(chainageAt(motion, t), t, motion.v, accuracyM);
    spanEstimate(run);
  }
  state.roughHalt = saysStopped ? { lat: fix.lat, lon: fix.lon, t, believed: false } : null;
}

/** Nothing is known of the time in which the app was closed, so nothing is estimated across it. */
export function reopen({ state, t }: Run): void {
  state.motion = { ...state.motion, v: 0, a: 0, horizonS: 0 };
  state.reading &&= { ...state.reading, speedMps: null, movedM: 0 };
  state.signalAt = t;
  state.rivals = [];
  state.roughHalt = state.offSince = state.warnedAt = state.overspeed = null;
}
