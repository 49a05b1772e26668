import { closestApproachM, gapM } from '../route/plane';
import { ARRIVAL_M, GAP_MS, OFF_ROUTE_M, ON_ROUTE_M } from '../rules';
import { emit, setStatus, type Run } from '../run';
import { announce } from '../trip/announce';
import { has, Mark } from '../trip/marks';
import { arrive, enterRoute, moveTo } from '../trip/progress';
import { deviate } from './follow';
import { anywhere, isAligned, matchRoute } from './match';
import { groundSpeedMps, type Reading } from './receiver';
import { isConfirmed, isFollowed, motionAt, sight } from './sighting';

const START_M = 30;
/** The way along the route after which a driver who has not joined is told so, and told again. */
const NOT_BEGUN_M = { first: 200, again: 3_000 };
/** This close to the start, a driver on the last leg of a round trip is on the way to it. */
const NEAR_START_M = 300;
/** Within this much of where the route was left, one fix is enough to be back. */
const SAME_PLACE_M = 150;
/** Free navigation needs a new way after this much driving without meeting its route. */
const WENT_ELSEWHERE_M = 300;
const LAST_STRETCH_M = 2_000;
const DIRECTION_SHOWS_M = 100;

/** Takes a reading while the trip has not begun. */
export function seekStart(run: Run, reading: Reading, previous: Reading | null): void {
  const { route, state } = run;
  const start = route.points[0]!;
  const from = previous && reading.t - previous.t <= GAP_MS ? previous : reading;
  if (closestApproachM(from, reading, start) <= START_M) {
    const toM = 2 * START_M + gapM(from, reading);
    const search = { ...anywhere(reading, OFF_ROUTE_M, 0), toM };
    return begin(run, reading, matchRoute(route, reading, search)?.m ?? 0);
  }

  const withinM = state.offer ? OFF_ROUTE_M : ON_ROUTE_M;
  const headingDeg = reading.standing ? null : reading.headingDeg;
  const search = anywhere({ headingDeg, sigmaM: reading.sigmaM }, withinM, state.offer?.atM ?? 0);
  const match = matchRoute(route, reading, search);
  const isOnWayToStart = match && match.m > 3 * NEAR_START_M && gapM(reading, start) < NEAR_START_M;
  if (!match || isOnWayToStart || (match.angleDeg ?? 0) > 90) {
    state.sighting = state.offer = null;
    if (!reading.standing) state.offRouteM += reading.movedM;
    if (state.kind === 'free' && state.offRouteM > WENT_ELSEWHERE_M) deviate(run);
    return;
  }
  const sighting = (state.sighting = sight(state.sighting, match, reading));
  if (state.offer && sighting.count > 1) {
    const isDue = match.m >= state.offer.remindAtM;
    if (isDue) emit(run, { type: 'notBegun' });
    const remindAtM = isDue ? match.m + NOT_BEGUN_M.again : state.offer.remindAtM;
    state.offer = { atM: match.m, remindAtM };
    return;
  }
  state.offer = null;
  if (!isConfirmed(sighting, reading) || (match.angleDeg !== null && !isAligned(match))) return;
  state.offer = { atM: match.m, remindAtM: match.m + NOT_BEGUN_M.first };
  if (state.kind === 'free') joinHere(run);
  else emit(run, { type: 'joinOffered', joinAtM: match.m });
}

/** From the start, everything is still to be said, also what lies in the few metres behind. */
function begin(run: Run, reading: Reading, m: number): void {
  const { state } = run;
  const motion = motionAt(m, reading, groundSpeedMps(reading));
  state.motion = motion;
  state.sighting = state.offer = null;
  setStatus(run, 'onRoute');
  if (!run.late) announce(run, 0, m);
  moveTo(run, motion);
}

export function joinHere(run: Run): void {
  const { state } = run;
  const { offer, reading } = state;
  if (state.status !== 'toStart' || !offer || !reading) return;
  enterRoute(run, motionAt(offer.atM, reading, groundSpeedMps(reading)), 'joined');
  if (reading.standing || reading.headingDeg === null) {
    state.unsure = { untilM: offer.atM + DIRECTION_SHOWS_M, cause: 'joined' };
  }
}

/** Takes a reading while deviated. */
export function seekReturn(run: Run, reading: Reading): void {
  const { route, state } = run;
  const leftM = state.motion.m;
  if (!reading.standing) state.offRouteM += reading.movedM;
  const match = matchRoute(route, reading, anywhere(reading, ON_ROUTE_M, leftM));
  state.sighting = match && sight(state.sighting, match, reading);

  if (match && state.sighting) {
    const skipM = match.m - leftM;
    // Further on, the route may only be crossing the vehicle's way, as at a cloverleaf.
    const isBack =
      Math.abs(skipM) <= SAME_PLACE_M ||
      (skipM > 0 &&
        skipM <= state.offRouteM + SAME_PLACE_M &&
        isAlongside(run, match.m, match.angleDeg)) ||
      isFollowed(state.sighting, match, reading);
    if (isBack) {
      const direction = (match.angleDeg ?? 0) > 135 ? -1 : 1;
      const roughV = direction * (reading.speedMps ?? Math.abs(state.sighting.v));
      enterRoute(run, motionAt(match.m, reading, roughV), 'rejoined');
      if (match.angleDeg === null) {
        state.unsure = { untilM: match.m + DIRECTION_SHOWS_M, cause: 'rejoined' };
      }
      return;
    }
  }

  const isAtEnd =
    leftM >= route.lengthM - LAST_STRETCH_M &&
    reading.intervalS > 0 &&
    reading.intervalS * 1000 <= 4 * GAP_MS &&
    gapM(reading, route.points.at(-1)!) <= ARRIVAL_M;
  if (isAtEnd && !hasOutstanding(run)) arrive(run);
}

/** The vehicle comes in at a slant, or at any angle but backwards if that bypasses nothing. */
function isAlongside({ route, state }: Run, m: number, angleDeg: number | null): boolean {
  const bypasses = (route.conditions[state.nextCondition]?.chainageM ?? Infinity) < m;
  const isNear = m - state.motion.m <= 2 * SAME_PLACE_M;
  return isNear && !bypasses ? (angleDeg ?? 0) < 110 : angleDeg !== null && angleDeg < 50;
}

/** What lies in the last metres is never driven past, so hearing it settles it. */
function hasOutstanding({ route, state }: Run): boolean {
  return route.conditions.some(
    ({ chainageM }, index) =>
      index >= state.nextCondition &&
      !(chainageM >= route.lengthM - ARRIVAL_M && has(state, index, Mark.heard)),
  );
}
