import type { Condition } from '@otn/domain';
import { firstFrom } from '../route/prepare';
import { ARRIVAL_M, GAP_MS, KMH } from '../rules';
import { emit, setStatus, type InForceCause, type Run } from '../run';
import type { GuidanceState } from '../state';
import { ON_THE_LINE } from '../tracking/forks';
import { haltMotion, type Motion } from '../tracking/motion';
import { announce, checkGuesses, recap } from './announce';
import { has, mark, Mark } from './marks';
import { checkPassingSpeed, watchSpeed } from './speed';
import { announceTurns, rewindTurns } from './turns';

/** Whatever the receiver's error, a vehicle at the end of the route is seen this near to it. */
const END_M = 10;

/** The chainage at which the vehicle's rear has left a stretch. A point holds nowhere. */
export const clearedAtM = ({ endChainageM }: Condition, state: GuidanceState) =>
  endChainageM === undefined ? -Infinity : endChainageM + state.vehicleLengthM;

/** Confirms that the vehicle has come along the route to a place. */
export function moveTo(run: Run, motion: Motion): void {
  const { route, state } = run;
  const before = state.motion;
  const wasBlind = motion.t - before.t > GAP_MS;
  state.motion = motion;
  state.progressM = Math.max(state.progressM, Math.min(motion.m, route.lengthM));

  if (wasBlind || state.guesses.length > 0) {
    // The estimate may have run ahead, so every cue is looked at again; the marks stop repeats.
    checkGuesses(run, before);
    state.nextCue = 0;
    rewindTurns(run, motion.m);
  }
  for (; isReached(run, motion.m); state.nextCondition++) pass(run, before, wasBlind);
  if (state.inForce.length > 0) leaveStretches(run);
  watchSpeed(run);
}

const isReached = ({ route, state }: Run, m: number) =>
  (route.conditions[state.nextCondition]?.chainageM ?? Infinity) < m;

function pass(run: Run, before: Motion, wasBlind: boolean): void {
  const { route, state } = run;
  const { motion, nextCondition: index } = state;
  const condition = route.conditions[index]!;
  const holds = clearedAtM(condition, state) > motion.m;
  if (holds) state.inForce = [...state.inForce, index];
  if (!has(state, index, Mark.heard)) {
    if (!holds) return miss(run, index, 'unheard');
    run.recap ??= 'resumed';
  }
  if (has(state, index, Mark.passed)) return;

  const wayM = motion.m - before.m;
  const share = wayM > 0 ? Math.max(0, condition.chainageM - before.m) / wayM : 1;
  const speedMps = wasBlind
    ? (1000 * wayM) / (motion.t - before.t)
    : before.v + (motion.v - before.v) * share;
  const speedKmh = Math.max(0, speedMps) / KMH;
  mark(state, index, Mark.passed | (has(state, index, Mark.heard) ? Mark.settled : 0));
  emit(run, { type: 'passed', conditionId: condition.id, speedKmh }, wasBlind);
  if (!holds && !wasBlind) checkPassingSpeed(run, condition, speedKmh);
}

/** Only a real fix ends a stretch: on an estimate the load may still be on the bridge. */
function leaveStretches(run: Run): void {
  const { route, state } = run;
  for (const index of state.inForce) {
    const condition = route.conditions[index]!;
    if (clearedAtM(condition, state) > state.motion.m) continue;
    state.inForce = state.inForce.filter((other) => other !== index);
    if (!has(state, index, Mark.heard)) miss(run, index, 'unheard');
    else if (state.mode === 'transport') {
      emit(run, { type: 'stretchEnd', conditionId: condition.id });
    }
  }
}

function miss(run: Run, index: number, reason: 'bypassed' | 'unheard'): void {
  if (has(run.state, index, Mark.settled)) return;
  mark(run.state, index, Mark.settled);
  emit(run, { type: 'missed', conditionId: run.route.conditions[index]!.id, reason });
}

/** Sets every cursor to a place that the vehicle did not reach along the route. */
export function standAt(run: Run, motion: Motion, cause: InForceCause): void {
  const { route, state } = run;
  const { m } = motion;
  state.motion = motion;
  state.progressM = Math.max(state.progressM, Math.min(m, route.lengthM));
  state.offSince = state.offer = state.overspeed = null;
  state.lane = ON_THE_LINE;
  state.againstM = state.offRouteM = state.nextCue = 0;
  state.guesses = [];
  state.nextCondition = firstFrom(route.conditions, m);
  rewindTurns(run, m);

  const inForce: number[] = [];
  const marks = state.marks.slice();
  for (let index = 0; index < state.nextCondition; index++) {
    const condition = route.conditions[index]!;
    if (clearedAtM(condition, state) > m) {
      inForce.push(index);
      continue;
    }
    if (cause === 'rejoined' && !has(state, index, Mark.settled)) {
      emit(run, { type: 'missed', conditionId: condition.id, reason: 'bypassed' });
    }
    marks[index]! |= Mark.settled;
  }
  state.marks = marks;
  state.inForce = inForce;
}

/** Joins or rejoins the route. What was jumped over is missed, unless the trip begins here. */
export function enterRoute(run: Run, motion: Motion, cause: InForceCause): void {
  const earlier = run.events.length;
  standAt(run, motion, cause);
  // The change of state comes before what follows from it.
  const missed = run.events.splice(earlier);
  setStatus(run, 'onRoute');
  run.events.push(...missed);
  run.recap = cause;
  if (cause === 'joined') run.state.joinedAtM = motion.m;
}

/** The last turn is still part of the way, unless the vehicle halts before it. */
export function hasArrived({ route, state }: Run): boolean {
  const { m, v } = state.motion;
  const lastTurnM = Math.min(route.maneuvers.at(-1)?.chainageM ?? 0, route.lengthM - END_M);
  return m >= route.lengthM - ARRIVAL_M && (m >= lastTurnM || v === 0);
}

/** Finishes the trip, with nothing in its last metres left unsaid. */
export function arrive(run: Run): void {
  const { route, state } = run;
  const { m } = state.motion;
  if (!run.late && m >= route.lengthM - ARRIVAL_M) {
    announce(run, m, route.lengthM);
    announceTurns(run, m, route.lengthM);
  }
  if (!run.late) recap(run, m);
  for (let index = 0; index < route.conditions.length; index++) {
    if (!has(state, index, Mark.heard)) miss(run, index, 'unheard');
  }
  state.motion = haltMotion(state.motion, run.t);
  setStatus(run, 'finished');
}
