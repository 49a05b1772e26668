import type { Fix } from '../inputs';
import { ESTIMATE_FOR_MS, GAP_MS } from '../rules';
import { emit, type Run } from '../run';
import { isPaused, type GuidanceState } from '../state';
import { known } from './receiver';

const WEAK_ACCURACY_M = 50;

/** When the silence of the receiver next means something. */
export function signalDueAt(state: GuidanceState): number {
  if (isPaused(state)) return Infinity;
  if (state.gps === 'good') return state.signalAt + GAP_MS;
  const isEstimating = state.gps === 'weak' && state.status === 'onRoute';
  return isEstimating ? state.motion.t + ESTIMATE_FOR_MS : Infinity;
}

export function watchSilence(run: Run): void {
  const { state } = run;
  if (state.gps === 'good' && run.t >= signalDueAt(state)) weaken(run);
  if (state.gps === 'weak' && run.t >= signalDueAt(state)) {
    state.gps = 'lost';
    emit(run, { type: 'estimatingStopped' });
  }
}

/** Tells whether a fix claims to be good enough to go by. One that does not weakens the signal. */
export function acceptSignal(run: Run, fix: Fix): boolean {
  const { state } = run;
  const isAccurate = (known(fix.accuracyM) ?? 0) <= WEAK_ACCURACY_M;
  if (!isAccurate && state.gps === 'good' && !isPaused(state)) weaken(run);
  return isAccurate;
}

/** Only a fix that is believed is a signal. A receiver that scatters its fixes is a silent one. */
export function noteSignal(run: Run): void {
  const { state } = run;
  state.signalAt = run.t;
  if (state.gps !== 'good') {
    state.gps = 'good';
    emit(run, { type: 'gps', weak: false });
  }
}

function weaken(run: Run): void {
  run.state.gps = 'weak';
  run.state.overspeed = null;
  // Five seconds off the route have to be seen, not assumed across a gap.
  if (run.t - run.state.signalAt < GAP_MS || (run.state.reading?.intervalS ?? 0) * 1000 < GAP_MS) {
    run.state.offSince = null;
  }
  emit(run, { type: 'gps', weak: true });
}
