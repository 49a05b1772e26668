import { asksTheSame, placeAt, type LatLon } from '@otn/domain';
import { anglesAt, placesNear, type Place } from '../route/places';
import type { GuidedRoute } from '../route/prepare';
import { OFF_ROUTE_M, ON_ROUTE_M } from '../rules';
import type { Run } from '../run';
import { groundSpeedMps } from '../tracking/clean';
import { deviate } from '../tracking/deviation';
import { haltMotion, motionAt } from '../tracking/motion';
import { enterRoute, standAt } from './progress';

/** A turn that moved by less than this is where it was. */
const SAME_TURN_M = 10;

/** Carries a trip over to `run.route`, keeping its place on the ground and what was said. */
export function changeRoute(run: Run, previous: GuidedRoute, vehicleLengthM?: number): void {
  const { route, state } = run;
  state.vehicleLengthM = vehicleLengthM ?? state.vehicleLengthM;
  const oldIndices = new Map(previous.conditions.map(({ id }, index) => [id, index]));
  const oldMarks = state.marks;
  state.marks = route.conditions.map((condition) => {
    const index = oldIndices.get(condition.id);
    const isKept = index !== undefined && asksTheSame(previous.conditions[index]!, condition);
    return isKept ? oldMarks[index]! : 0;
  });
  state.rivals = [];
  state.offer = state.joinedAtM = null;
  if (state.status === 'toStart') return;
  keepPlace(run, previous);
  state.rest &&= { ...state.rest, chainageM: state.motion.m };
}

function keepPlace(run: Run, previous: GuidedRoute): void {
  const { route, state } = run;
  const { motion, reading, turnSaid } = state;
  const oldTurn = previous.maneuvers[state.nextTurn];
  const oldPlace = placeAt(previous.points, motion.m);
  const nearM = state.kind === 'free' ? 0 : motion.m;
  state.progressM = 0;

  if (state.status === 'deviated' && reading) {
    const here = placeAlong(route, reading, ON_ROUTE_M, nearM);
    if (here) {
      return enterRoute(run, motionAt(here.m, reading, groundSpeedMps(reading)), 'routeChanged');
    }
  }
  const same = placeAlong(route, oldPlace, OFF_ROUTE_M, nearM);
  if (same && state.status === 'onRoute') {
    enterRoute(run, { ...motion, m: same.m }, 'routeChanged');
    const turn = route.maneuvers[state.nextTurn];
    const isSameTurn =
      turn?.kind === oldTurn?.kind &&
      Math.abs((turn?.chainageM ?? 0) - same.m - (oldTurn?.chainageM ?? 0) + motion.m) <
        SAME_TURN_M;
    state.turnSaid = isSameTurn ? turnSaid : null;
    return;
  }
  const leftM = state.kind === 'free' ? 0 : partingM(previous, motion.m, route);
  standAt(run, haltMotion({ ...motion, m: leftM }, run.t), 'routeChanged');
  state.turnSaid = null;
  deviate(run);
}

/** The place where the route runs a position's way. Of legs that fit alike, that near `nearM`. */
export function placeAlong(
  route: GuidedRoute,
  position: LatLon & { headingDeg: number | null },
  withinM: number,
  nearM: number,
) {
  const { headingDeg } = position;
  const misfitM = ({ lateralM, m }: Place) => lateralM + Math.log1p(Math.abs(m - nearM));
  return placesNear(route, position)
    .filter(({ lateralM }) => lateralM <= withinM)
    .filter((place) => headingDeg === null || anglesAt(route, place, headingDeg).alongDeg <= 90)
    .sort((a, b) => misfitM(a) - misfitM(b))[0];
}

/** Where the way driven so far last ran along the new route; its start, if nowhere. */
function partingM(previous: GuidedRoute, drivenM: number, route: GuidedRoute) {
  for (let m = drivenM; m >= 0; m -= ON_ROUTE_M) {
    const place = placeAlong(route, placeAt(previous.points, m), ON_ROUTE_M, m);
    if (place) return place.m;
  }
  return 0;
}
