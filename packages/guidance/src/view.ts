import {
  bearingDeg,
  distanceM,
  placeAt,
  type Condition,
  type LatLon,
  type Maneuver,
  type TripState,
} from '@otn/domain';
import { firstFrom, type GuidedRoute } from './route/prepare';
import { KMH } from './rules';
import { isEstimating, placeOf } from './run';
import { isOver, isPaused, type GuidanceState } from './state';
import { groundSpeedMps } from './tracking/clean';
import { isWrongWay } from './tracking/decide';
import { isWrongTurn } from './tracking/forks';
import { clearedAtM } from './trip/progress';
import { strictest } from './trip/speed';

interface Upcoming {
  condition: Condition;
  distanceM: number;
}

/** In a straight line from the vehicle. */
interface Pointer {
  distanceM: number;
  bearingDeg: number;
}

export interface GuidanceView {
  status: TripState;
  /** On the line while on the route, else as measured. Null before the first fix. */
  position: LatLon | null;
  headingDeg: number;
  speedKmh: number;
  chainageM: number;
  remainingM: number;
  gpsWeak: boolean;
  estimated: boolean;
  estimatingStopped: boolean;
  paused: boolean;
  wrongWay: boolean;
  /** The vehicle is following a side road, and is not yet deviated. */
  wrongTurn: boolean;
  overspeed: boolean;
  /** The lowest limit in force. */
  limitKmh: number | null;
  next: Upcoming | null;
  afterNext: Upcoming | null;
  /** `remainingM` is until the vehicle's rear has left the stretch. */
  inForce: { condition: Condition; remainingM: number }[];
  turn: { maneuver: Maneuver; distanceM: number } | null;
  /** The next one on the route, by the distance to where its lane begins. */
  restArea: { name: string; distanceM: number } | null;
  /** While deviated: where the route was left. */
  leftAt: (LatLon & Pointer & { chainageM: number }) | null;
  /** Until the trip begins: the route's start. */
  start: Pointer | null;
  /** Where "join here" would put the vehicle, while that is on offer. */
  joinAtM: number | null;
}

const pointer = (from: LatLon, to: LatLon): Pointer => ({
  distanceM: distanceM(from, to),
  bearingDeg: bearingDeg(from, to),
});

/** What the screen shows at a moment. It moves on smoothly between fixes. */
export function viewOf(route: GuidedRoute, state: GuidanceState, now: number): GuidanceView {
  const { status, reading, motion } = state;
  const m = placeOf(route, state, now);
  const onLine = placeAt(route.points, m);
  const wrongTurn = isWrongTurn(state);
  const isAway = wrongTurn || isPaused(state) || (state.offSince !== null && !reading?.jumped);
  const isOnLine = status === 'onRoute' && !isAway;
  const position = isOnLine ? onLine : reading;
  const wrongWay = isWrongWay(state);

  const first = firstFrom(route.conditions, m);
  const upcoming = (index: number) => {
    const condition = route.conditions[index];
    return condition && !isOver(state) ? { condition, distanceM: condition.chainageM - m } : null;
  };
  // A stretch shows from its estimated start, but only a real fix takes it down.
  const inForce = [...state.inForce];
  for (let index = state.nextCondition; index < first; index++) {
    if (route.conditions[index]!.endChainageM !== undefined) inForce.push(index);
  }
  const maneuver = route.maneuvers[firstFrom(route.maneuvers, m)];
  const restArea = route.restAreas.find(({ fromM }) => fromM >= m);
  const isMoving = now < motion.t + 1000 * motion.horizonS;
  const groundMps =
    reading && state.gps === 'good' && !reading.jumped ? groundSpeedMps(reading) : 0;

  return {
    status,
    position: position && { lat: position.lat, lon: position.lon },
    headingDeg: isOnLine
      ? (onLine.headingDeg + (wrongWay ? 180 : 0)) % 360
      : (reading?.headingDeg ?? onLine.headingDeg),
    speedKmh: (isOnLine && isMoving ? Math.abs(motion.v) : groundMps) / KMH,
    chainageM: m,
    remainingM: route.lengthM - m,
    gpsWeak: state.gps !== 'good',
    estimated: isEstimating(state),
    estimatingStopped: state.gps === 'lost',
    paused: isPaused(state),
    wrongWay,
    wrongTurn,
    overspeed: (state.overspeed?.warnedAt ?? null) !== null,
    limitKmh: strictest(route, inForce)?.speedLimitKmh ?? null,
    next: upcoming(first),
    afterNext: upcoming(first + 1),
    inForce: inForce.map((index) => {
      const condition = route.conditions[index]!;
      return { condition, remainingM: Math.max(0, clearedAtM(condition, state) - m) };
    }),
    turn: maneuver && status === 'onRoute' ? { maneuver, distanceM: maneuver.chainageM - m } : null,
    restArea:
      restArea && status === 'onRoute'
        ? { name: restArea.name, distanceM: restArea.fromM - m }
        : null,
    leftAt:
      status === 'deviated' && reading
        ? { lat: onLine.lat, lon: onLine.lon, chainageM: m, ...pointer(reading, onLine) }
        : null,
    start: status === 'toStart' && reading ? pointer(reading, route.points[0]!) : null,
    joinAtM: state.offer?.atM ?? null,
  };
}
