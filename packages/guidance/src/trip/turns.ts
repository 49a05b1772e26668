import { firstFrom } from '../route/prepare';
import { emit, type Run } from '../run';

/** A long vehicle needs half a minute to get into lane, and some seconds to hear "now". */
export const earlyM = (speedMps: number) => Math.max(250, 30 * speedMps);
export const imminentM = (speedMps: number) => Math.max(40, 7 * speedMps);
/** A turn this soon after another is named along with it. */
const FOLLOWING_M = 150;

export function announceTurns(run: Run, m: number, reachM: number): void {
  const { route, state } = run;
  while ((route.maneuvers[state.nextTurn]?.chainageM ?? Infinity) < m) {
    state.nextTurn++;
    state.turnSaid = null;
  }
  const maneuver = route.maneuvers[state.nextTurn];
  if (!maneuver || state.turnSaid === 'imminent') return;

  const { v } = state.motion;
  const leftM = maneuver.chainageM - reachM;
  const stage = leftM <= imminentM(v) ? 'imminent' : 'early';
  // An early notice that the imminent one would tread on is left out.
  const isEarlyDue = !state.turnSaid && leftM <= earlyM(v) && leftM > 2 * imminentM(v);
  if (stage === 'early' && !isEarlyDue) return;

  state.turnSaid = stage;
  const next = route.maneuvers[state.nextTurn + 1];
  const following =
    next && next.chainageM - maneuver.chainageM <= FOLLOWING_M ? { following: next } : {};
  emit(run, { type: 'turn', stage, maneuver, ...following, distanceM: maneuver.chainageM - m });
}

/** A turn that lies ahead again is announced again. */
export function rewindTurns({ route, state }: Run, m: number): void {
  const nextTurn = firstFrom(route.maneuvers, m);
  if (nextTurn === state.nextTurn) return;
  state.nextTurn = nextTurn;
  state.turnSaid = null;
}
