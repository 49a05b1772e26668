import { DRIVING_MPS, GAP_MS, ON_ROUTE_M } from '../rules';
import { emit, type Run } from '../run';
import type { GuidanceState } from '../state';
import { enterRoute } from '../trip/progress';
import { anywhere, isAligned, matchRoute } from './match';
import type { Motion } from './motion';
import { groundSpeedMps, type Reading } from './receiver';
import { motionAt } from './sighting';

const WRONG_WAY_M = 200;
/** Going back for less than this may be noise. */
const TURNED_M = 25;
/** After the warning, a vehicle that keeps on along another leg of the route is taken to be on it. */
const GIVE_IN_M = 300;
/** How much of the route a turn short of a turning point may skip: creeping, and driving. */
const SHORT_TURN_M = { creeping: 120, driving: 400 };
/** For this long after a change of leg, turning round again changes it back without a warning. */
const UNSURE_FOR_M = 2_000;

export const isWrongWay = (state: GuidanceState) => state.againstM > WRONG_WAY_M;

/** Tells shunting from driving the wrong way, and both from being on a leg that shares the road. */
export function watchDirection(run: Run, reading: Reading, before: Motion): void {
  const { route, state } = run;
  const { m, v, t } = state.motion;
  if (state.unsure && m > state.unsure.untilM) state.unsure = null;
  if (v > 1) state.backM = state.againstM = 0;
  if (v >= 0) return;

  // A correction of the place is not a way driven.
  const backM = Math.min(before.m - m, (-2 * v * Math.min(t - before.t, 4 * GAP_MS)) / 1000);
  const wasWrongWay = isWrongWay(state);
  state.backM = Math.max(0, state.backM + backM);
  if (-v > DRIVING_MPS) state.againstM = Math.max(0, state.againstM + backM);
  if (state.backM < TURNED_M) return;

  const other = matchRoute(route, reading, anywhere(reading, ON_ROUTE_M, m));
  if (other && isAligned(other) && Math.abs(other.m - m) > TURNED_M) {
    const skipM = other.m - m;
    const shortTurnM = state.againstM > TURNED_M ? SHORT_TURN_M.driving : SHORT_TURN_M.creeping;
    if (state.unsure || state.againstM > GIVE_IN_M || (skipM > 0 && skipM < shortTurnM)) {
      const cause = state.unsure?.cause ?? 'rejoined';
      enterRoute(run, motionAt(other.m, reading, groundSpeedMps(reading)), cause);
      state.unsure = { untilM: other.m + (cause === 'joined' ? TURNED_M : UNSURE_FOR_M), cause };
      return;
    }
  }
  if (isWrongWay(state) && !wasWrongWay) emit(run, { type: 'wrongWay' });
}
