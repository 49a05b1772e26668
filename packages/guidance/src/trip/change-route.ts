import { asksTheSame, placeAt } from '@otn/domain';
import type { GuidedRoute } from '../route/prepare';
import { OFF_ROUTE_M, ON_ROUTE_M } from '../rules';
import type { Run } from '../run';
import { deviate } from '../tracking/follow';
import { anywhere, matchRoute, type Match } from '../tracking/match';
import { haltMotion } from '../tracking/motion';
import { groundSpeedMps } from '../tracking/receiver';
import { motionAt } from '../tracking/sighting';
import { enterRoute, standAt } from './progress';

/** A turn that moved by less than this is where it was. */
const SAME_PLACE_M = 10;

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
  state.sighting = state.offer = null;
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
    const here = matchRoute(route, reading, anywhere(reading, ON_ROUTE_M, nearM));
    if (here && goesAlong(here)) {
      return enterRoute(run, motionAt(here.m, reading, groundSpeedMps(reading)), 'routeChanged');
    }
  }
  const search = anywhere({ headingDeg: oldPlace.headingDeg, sigmaM: 0 }, OFF_ROUTE_M, nearM);
  const same = matchRoute(route, oldPlace, search);
  if (same && goesAlong(same) && state.status === 'onRoute') {
    enterRoute(run, { ...motion, m: same.m }, 'routeChanged');
    const turn = route.maneuvers[state.nextTurn];
    const isSameTurn =
      turn?.kind === oldTurn?.kind &&
      Math.abs((turn?.chainageM ?? 0) - same.m - (oldTurn?.chainageM ?? 0) + motion.m) <
        SAME_PLACE_M;
    state.turnSaid = isSameTurn ? turnSaid : null;
    return;
  }
  const leftM = state.kind === 'free' ? 0 : partingM(previous, motion.m, route);
  standAt(run, haltMotion({ ...motion, m: leftM }, run.t), 'routeChanged');
  state.turnSaid = null;
  deviate(run);
}

const goesAlong = ({ angleDeg }: Match) => (angleDeg ?? 0) <= 90;

/** Where the way driven so far last ran along the new route; its start, if nowhere. */
function partingM(previous: GuidedRoute, drivenM: number, route: GuidedRoute) {
  for (let m = drivenM; m >= 0; m -= ON_ROUTE_M) {
    const passed = placeAt(previous.points, m);
    const search = anywhere({ headingDeg: passed.headingDeg, sigmaM: 0 }, ON_ROUTE_M, m);
    const match = matchRoute(route, passed, search);
    if (match && goesAlong(match)) return match.m;
  }
  return 0;
}
