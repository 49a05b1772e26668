// Getting onto the route: at its start, in its middle, and back after a deviation.
import { closestApproachM, gapM } from '../route/plane';
import { firstFrom } from '../route/prepare';
import { ARRIVAL_M, ON_ROUTE_M, SAME_PLACE_M } from '../rules';
import { emit, setStatus, type Run } from '../run';
import { announce } from '../trip/announce';
import { has, Mark } from '../trip/marks';
import { arrive, enterRoute, moveTo } from '../trip/progress';
import { groundSpeedMps, isMoving, type Reading } from './clean';
import { patienceMs } from './clock';
import { deviate } from './deviation';
import { motionAt } from './motion';
import { isProven, type Sighting } from './weigh';

const START_M = 30;
/** Whoever has driven this far along the route is on the trip. A condition ahead cannot wait. */
const JOIN_M = { usually: 100, beforeCondition: 15 };
/** The way along the route after which a driver who has not joined is told so, and told again. */
const NOT_BEGUN_M = { first: 200, again: 3_000 };
/** Free navigation needs a new way after this much driving without meeting its route. */
const WENT_ELSEWHERE_M = 300;
const LAST_STRETCH_M = 2_000;

/** Takes a reading while the trip has not begun. */
export function seekStart(
  run: Run,
  reading: Reading,
  previous: Reading | null,
  sightings: readonly Sighting[],
): void {
  const { route, state } = run;
  const start = route.points[0]!;
  const isUnbroken =
    previous && !reading.jumped && reading.t - previous.t <= patienceMs(state.clock);
  const from = isUnbroken ? previous : reading;
  if (closestApproachM(from, reading, start) <= START_M) {
    const reachM = 2 * (START_M + gapM(from, reading));
    return begin(run, reading, sightings.find(({ place }) => place.m <= reachM)?.place.m ?? 0);
  }

  const found = sightings.find((sighting) => isProven(sighting) || reading.standing);
  if (!found) {
    state.offer = null;
    if (isMoving(reading)) state.offRouteM += reading.movedM;
    if (state.kind === 'free' && state.offRouteM > WENT_ELSEWHERE_M) deviate(run);
    return;
  }
  const { m } = found.place;
  // On the last stretch of a round trip, the driver may just as well be on the way to its start.
  const leadsToStart =
    m >= Math.max(route.lengthM - LAST_STRETCH_M, route.lengthM / 2) &&
    gapM(route.points.at(-1)!, start) <= 2 * SAME_PLACE_M;
  const nextM = route.conditions[firstFrom(route.conditions, m)]?.chainageM ?? Infinity;
  const joinM = nextM - m < 2 * SAME_PLACE_M ? JOIN_M.beforeCondition : JOIN_M.usually;
  const hasDriven = state.joining === 'byDriving' && !leadsToStart && m - found.fromM >= joinM;
  if (hasDriven || state.joining === 'atOnce') {
    return enterRoute(run, found.motion, 'joined');
  }
  offer(run, m);
}

function offer(run: Run, atM: number): void {
  const { state } = run;
  let remindAtM = state.offer?.remindAtM ?? atM + NOT_BEGUN_M.first;
  if (!state.offer) emit(run, { type: 'joinOffered', joinAtM: atM });
  else if (atM >= remindAtM) {
    emit(run, { type: 'notBegun' });
    remindAtM = atM + NOT_BEGUN_M.again;
  }
  state.offer = { atM, remindAtM };
}

/** From the start, everything is still to be said, also what lies in the few metres behind. */
function begin(run: Run, reading: Reading, m: number): void {
  const { state } = run;
  const motion = motionAt(m, reading, groundSpeedMps(reading));
  state.motion = motion;
  state.rivals = [];
  state.offer = null;
  state.offRouteM = 0;
  setStatus(run, 'onRoute');
  if (!run.late) announce(run, 0, m);
  moveTo(run, motion);
}

export function joinHere(run: Run): void {
  const { status, offer, reading } = run.state;
  if (status !== 'toStart' || !offer || !reading) return;
  enterRoute(run, motionAt(offer.atM, reading, groundSpeedMps(reading)), 'joined');
}

/** Takes a reading while deviated. */
export function seekReturn(run: Run, reading: Reading, sightings: readonly Sighting[]): void {
  const { route, state } = run;
  if (reading.jumped) return;
  if (isMoving(reading)) state.offRouteM += reading.movedM;
  const leftM = state.motion.m;
  // One fix will do where a mistake costs nothing. Further on, the route may only be crossing.
  const harmlessToM = Math.min(
    leftM + state.offRouteM + SAME_PLACE_M,
    route.conditions[state.nextCondition]?.chainageM ?? Infinity,
  );
  const isBack = (sighting: Sighting) => {
    const { m, lateralM } = sighting.place;
    const isHarmless = sighting.aligned && m > leftM && m <= harmlessToM;
    const isSamePlace = Math.abs(m - leftM) <= SAME_PLACE_M;
    return lateralM <= ON_ROUTE_M && (isSamePlace || isHarmless || isProven(sighting));
  };
  const back = sightings.find(isBack);
  if (back) return enterRoute(run, back.motion, 'rejoined');

  const isAtEnd =
    leftM >= route.lengthM - LAST_STRETCH_M &&
    1000 * reading.intervalS <= patienceMs(state.clock) &&
    gapM(reading, route.points.at(-1)!) <= ARRIVAL_M;
  if (isAtEnd && !hasOutstanding(run)) arrive(run);
}

/** What lies in the last metres is never driven past, so hearing it settles it. */
function hasOutstanding({ route, state }: Run): boolean {
  return route.conditions.some(
    ({ chainageM }, index) =>
      index >= state.nextCondition &&
      !(chainageM >= route.lengthM - ARRIVAL_M && has(state, index, Mark.heard)),
  );
}
