import { closestApproachM } from '../route/plane';
import { ARRIVAL_M, GAP_MS, OFF_ROUTE_M } from '../rules';
import { setStatus, type Run } from '../run';
import { isPaused, type GuidanceState } from '../state';
import { arrive, moveTo } from '../trip/progress';
import { watchDirection } from './direction';
import { bendDeg, isAligned, matchRoute, type Match } from './match';
import { chainageAt, haltMotion, updateMotion, type Motion } from './motion';
import { topSpeedAfter, type Reading } from './receiver';
import { isConfirmed, isFollowed, motionAt, sight } from './sighting';

const DEVIATION_MS = 5_000;
/** How far from the expected place a fix is looked for, however short the interval. */
const WINDOW_M = 150;
/** A longer jump along the route needs the vehicle to be going the route's way there. */
const FAR_M = 300;
const OPPOSED_DEG = 110;
/** From this speed a vehicle cannot have turned round between two fixes. */
const COMMITTED_MPS = 6;

/** Takes a reading while the trip is on the route. */
export function follow(run: Run, reading: Reading, previous: Reading | null): void {
  const { route, state } = run;
  const { motion } = state;
  const elapsedS = (reading.t - motion.t) / 1000;
  const isAfterGap = elapsedS * 1000 > GAP_MS;
  const expectedM = chainageAt(motion, reading.t);
  const gateM = gateOf(motion, reading, expectedM);
  const reachM = WINDOW_M + topSpeedAfter(reading) * elapsedS;
  const search = {
    headingDeg: reading.standing ? null : reading.headingDeg,
    sigmaM: reading.sigmaM,
    withinM: OFF_ROUTE_M,
    fromM: motion.m - reachM,
    toM: motion.m + reachM,
    // Unseen, the vehicle may have stopped anywhere on the way.
    likelyFromM: isAfterGap ? Math.min(motion.m, expectedM) : expectedM,
    likelyToM: expectedM,
    spreadM: gateM / 3,
  };
  let match = matchRoute(route, reading, search);
  if (match && match.m < motion.m && motion.v > 0 && reading.speedMps === null) {
    // By positions alone, rounding a hairpin looks like backing down the leg that led into it.
    const ahead = {
      fromM: motion.m,
      toM: expectedM + gateM,
      withinM: match.lateralM + reading.sigmaM,
    };
    match = matchRoute(route, reading, { ...search, ...ahead, headingDeg: null }) ?? match;
  }

  if (!match) {
    state.sighting = null;
    const drovePastEnd =
      previous?.t === motion.t &&
      expectedM >= route.lengthM - ARRIVAL_M &&
      closestApproachM(previous, reading, route.points.at(-1)!) <= OFF_ROUTE_M;
    if (!drovePastEnd) return beOffRoute(run, reading);
    moveTo(run, motionAt(route.lengthM, reading, motion.v));
    return arrive(run);
  }

  const wasTracked = previous?.t === motion.t;
  const wasStanding = wasTracked && previous.standing;
  const isJump = Math.abs(match.m - expectedM) > gateM;
  // A jump at the moment of stopping is the receiver's drift, as all are from then on.
  const isDrift = wasStanding || (isJump && wasTracked && !isAfterGap);
  let next: Motion;
  if (reading.standing && isDrift) next = haltMotion(motion, reading.t);
  else if (isJump) {
    const sighting = (state.sighting = sight(state.sighting, match, reading));
    const isFar = match.m < motion.m - FAR_M || match.m > expectedM + FAR_M;
    const isCrossing = isFar && match.angleDeg !== null && sighting.alignedCount === 0;
    if (isCrossing && !reading.standing) return beOffRoute(run, reading);
    state.offSince = null;
    if (!(isFar ? isFollowed(sighting, match, reading) : isConfirmed(sighting, reading))) return;
    next = motionAt(match.m, reading, sighting.v);
  } else {
    const bend = bendDeg(route, match);
    const direction = directionOf(motion, match, bend, isAfterGap);
    if (isAfterGap || (wasStanding && reading.speedMps === null)) {
      next = motionAt(match.m, reading, direction * (Math.abs(motion.v) || 1e-3));
    } else next = measure(motion, reading, match, bend, direction);
    if (reading.standing) next = haltMotion(next, reading.t);
  }

  state.sighting = state.offSince = null;
  moveTo(run, next);
  if (next.m >= route.lengthM - ARRIVAL_M) arrive(run);
  else watchDirection(run, reading, motion);
}

/** How far along the route a fix may lie from the expected place and be taken at once. */
function gateOf(motion: Motion, reading: Reading, expectedM: number): number {
  const dt = Math.min((reading.t - motion.t) / 1000, 6);
  const fromSpeedM = 3 * Math.sqrt(motion.vv) * dt + 0.15 * Math.abs(expectedM - motion.m);
  return 8 + 3 * reading.sigmaM + fromSpeedM + 0.6 * dt * dt;
}

/** 1 along the route, -1 against it. In a tight bend no heading proves a turn back. */
function directionOf(motion: Motion, match: Match, bend: number, isAfterGap: boolean): number {
  const keepsOn = !isAfterGap && Math.abs(motion.v) > COMMITTED_MPS;
  if (!keepsOn && isAligned(match)) return 1;
  if (keepsOn || match.angleDeg === null || bend > 60) return motion.v < -0.5 ? -1 : 1;
  return match.angleDeg > OPPOSED_DEG ? -1 : 1;
}

function measure(motion: Motion, reading: Reading, match: Match, bend: number, direction: number) {
  const { t, sigmaM, speedMps } = reading;
  const corner = Math.min(bend, 120) / 90;
  const slant = match.angleDeg === null ? 0 : Math.min(match.angleDeg, 180 - match.angleDeg) / 90;
  return updateMotion(motion, {
    t,
    m: match.m,
    // Beside a corner, the nearest point of the line is a poor guide to the way along it.
    sigmaM: sigmaM + 0.5 * corner * match.lateralM,
    v: speedMps === null ? null : direction * speedMps,
    sigmaMps: Math.min(0.05 + 0.05 * sigmaM, 0.8),
    // Vehicles cut corners, change lanes and veer off; the line does not.
    slip: 0.012 + 0.12 * corner + slant * slant,
  });
}

function beOffRoute(run: Run, reading: Reading): void {
  const { state } = run;
  if (isPaused(state)) {
    state.motion = { ...state.motion, horizonS: 0 };
    state.offSince = null;
    return;
  }
  state.offRouteM = (state.offSince === null ? 0 : state.offRouteM) + reading.movedM;
  state.offSince ??= reading.t;
  if (reading.t - state.offSince >= DEVIATION_MS) deviate(run);
}

/** Once two fixes show the vehicle off the route, the warning does not wait for one that is not due. */
export function deviationDueAt({ status, gps, offSince, reading }: GuidanceState): number {
  if (status !== 'onRoute' || gps !== 'good' || offSince === null) return Infinity;
  if (!reading || reading.t <= offSince) return Infinity;
  const dueAt = offSince + DEVIATION_MS;
  // Fixes that simply stop may have been the wild last ones before a tunnel.
  return dueAt <= reading.t + 1000 * reading.intervalS ? dueAt : Infinity;
}

export function deviate(run: Run): void {
  const { state } = run;
  state.motion = haltMotion(state.motion, run.t);
  state.sighting = state.offSince = state.overspeed = null;
  state.backM = state.againstM = 0;
  state.guesses = [];
  if (state.status !== 'deviated') state.deviationCount++;
  setStatus(run, 'deviated');
}
