import type { SideRoad } from '@otn/domain';
import { nearestOn, type Place } from '../route/places';
import { angleBetween, gapM, headingOf, offsetOf, RAD } from '../route/plane';
import { firstFrom, type GuidedRoute } from '../route/prepare';
import { OFF_ROUTE_M } from '../rules';
import { emit, type Run } from '../run';
import type { GuidanceState } from '../state';
import { isSheltered } from '../trip/rest';
import { isMoving, marginOf, type Reading } from './clean';

/** How the vehicle lies across the road. */
export interface Lane {
  /**
   * How far to the right of the line it has lately been: its lane, a contraflow, and the errors of
   * map and receiver. Only a move away from that can be a turn.
   */
  usualM: number;
  /** Above 0 if a side road explained the last reading better than the route did. */
  suspicion: number;
  warned: boolean;
}

export const ON_THE_LINE: Lane = { usualM: 0, suspicion: 0, warned: false };

/** The way over which the usual offset is learnt. */
const LEARN_M = 100;
/** Side roads are followed for at most 900 m. */
const FORK_BEHIND_M = 900;
/** A long vehicle swings out into the mouth of a side road when it turns. */
const SWING_M = 22;
/** Two lanes, to which the receiver's error is added. */
const LANE_CHANGE_M = 7;
const ERROR_SIGMAS = 2.5;
const SAME_HEADING_DEG = 35;
/** A warning outlasts this many readings that fit no side road, so that noise cannot repeat it. */
const SUSPICION_LASTS = 5;

export const isWrongTurn = ({ lane }: GuidanceState) => lane.warned;

/** Warns of a vehicle that is plainly following a side road. Without a place, it is far off. */
export function watchForks(run: Run, reading: Reading, place: Place | undefined): void {
  const { route, state } = run;
  if (route.sideRoads.length === 0 || !isMoving(reading)) return;
  const { usualM, suspicion, warned } = state.lane;
  const lateralM = place?.lateralM ?? OFF_ROUTE_M;
  const rightM = place ? rightOf(route, place, reading) : Infinity;
  const plainM = LANE_CHANGE_M + ERROR_SIGMAS * reading.sigmaM;
  const road = lateralM > plainM / 2 ? sideRoadUnder(run, reading, lateralM) : undefined;
  if (road) {
    const isPlain =
      suspicion > 0 &&
      Math.min(lateralM, Math.abs(rightM - usualM)) > plainM &&
      gapM(road.points[0]!, reading) > SWING_M &&
      !isSheltered(run, marginOf(reading));
    state.lane = { usualM, suspicion: SUSPICION_LASTS, warned: warned || isPlain };
    if (isPlain && !warned) emit(run, { type: 'wrongTurn' });
  } else if (warned && suspicion > 0) state.lane = { usualM, suspicion: suspicion - 1, warned };
  else {
    const learntM = place ? Math.min(1, reading.movedM / LEARN_M) * (rightM - usualM) : 0;
    state.lane = { usualM: usualM + learntM, suspicion: 0, warned: false };
  }
}

function rightOf({ points, headingsDeg }: GuidedRoute, place: Place, reading: Reading): number {
  const { east, north } = offsetOf(points[place.segment]!, reading);
  const heading = headingsDeg[place.segment]! * RAD;
  return Math.sign(east * Math.cos(heading) - north * Math.sin(heading)) * place.lateralM;
}

/** A side road that the vehicle is going along, and is much nearer to than to the route. */
function sideRoadUnder(run: Run, reading: Reading, lateralM: number): SideRoad | undefined {
  const { sideRoads } = run.route;
  const { m } = run.state.motion;
  const { headingDeg } = reading;
  if (headingDeg === null) return undefined;
  const withinM = Math.min(lateralM / 2, marginOf(reading));
  const near = sideRoads.slice(
    firstFrom(sideRoads, m - FORK_BEHIND_M),
    firstFrom(sideRoads, m + OFF_ROUTE_M),
  );
  return near.find(({ points }) => {
    const { segment, offsetM } = nearestOn(points, reading);
    const roadDeg = headingOf(offsetOf(points[segment]!, points[segment + 1]!));
    return offsetM <= withinM && angleBetween(headingDeg, roadDeg) <= SAME_HEADING_DEG;
  });
}
