import { bearingDeg, measureRoute, placeAt, turnDeg } from '@otn/domain';
import type { Maneuver, RoutePoint } from '@otn/domain';
import type { Branch } from './branches';
import type { Fork } from './forks';
import { roadName } from './maneuvers';

/** Directions are taken over this length, which is about what a driver sees of a fork. */
const ARM_M = 60;
/** A branch that bends away by more than this is plainly a turn. */
const NARROW_DEG = 30;
/** The route bends noticeably where a branch goes straight on. */
const STRAIGHTER_DEG = 10;
/** A turn this near says all that is needed. */
const NEAR_TURN_M = 100;
/** From the largest down. Smaller roads are never taken for the route. */
const CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
const ONWARD_KINDS = new Set<Maneuver['kind']>(['straight', 'keepLeft', 'keepRight']);

/** The side that the route keeps to, where a branch looks like the way on. */
function sideAt(route: readonly RoutePoint[], { chainageM, after, others }: Fork) {
  const here = placeAt(route, chainageM);
  const comingDeg = bearingDeg(placeAt(route, chainageM - ARM_M), here);
  const ownDeg = turnDeg(comingDeg, bearingDeg(here, placeAt(route, chainageM + ARM_M)));
  const rightDegOf = ({ line }: Branch) =>
    turnDeg(comingDeg, bearingDeg(line[0]!, placeAt(measureRoute(line), ARM_M)));

  const rival = others.find((branch) => {
    const bendDeg = Math.abs(rightDegOf(branch));
    if (bendDeg > NARROW_DEG || !CLASSES.includes(branch.roadClass)) return false;
    const isAsLarge = CLASSES.indexOf(branch.roadClass) <= CLASSES.indexOf(after.road_class);
    // A single exit lane is what every junction has. Two take the lorries' lane with them.
    const isEqual = isAsLarge && (branch.use === 'road' || branch.laneCount > 1);
    return isEqual || bendDeg + STRAIGHTER_DEG < Math.abs(ownDeg);
  });
  return rival && (rightDegOf(rival) > ownDeg ? 'keepLeft' : 'keepRight');
}

/** The turns, with "stay on this road" wherever a fork could be mistaken. */
export function withStays(
  route: readonly RoutePoint[],
  turns: Maneuver[],
  forks: Fork[],
): Maneuver[] {
  const all = [...turns];
  for (const fork of forks) {
    const { chainageM, before, after } = fork;
    const road = roadName(after.names);
    if (!road || road !== roadName(before.names) || after.use !== 'road') continue;
    if (before.roundabout || after.roundabout) continue;

    const near = all.findIndex((turn) => Math.abs(turn.chainageM - chainageM) < NEAR_TURN_M);
    const turn = all[near];
    const kind = sideAt(route, fork);
    if (!turn && kind) all.push({ chainageM, kind, road, stay: true });
    else if (
      turn?.road === road &&
      ONWARD_KINDS.has(turn.kind) &&
      Math.abs(turn.chainageM - chainageM) < 1
    ) {
      all[near] = { ...turn, stay: true };
    }
  }
  return all.sort((a, b) => a.chainageM - b.chainageM);
}
