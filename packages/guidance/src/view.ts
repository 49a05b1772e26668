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
import { isOffRoute, isOver, isPaused, type GuidanceState } from './state';
import { groundSpeedMps } from './tracking/clean';
import { isWrongWay } from './tracking/decide';
import { isWrongTurn } from './tracking/forks';
import { clearedAtM } from './trip/progress';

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
  /** A pause can be ended by hand only on the route. Elsewhere it covers the way back. */
  canResume: boolean;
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

/** The part of the view that the voice goes by. It needs no geometry, and costs little. */
export type Vehicle = Pick<
  GuidanceView,
  'status' | 'chainageM' | 'speedKmh' | 'paused' | 'wrongWay' | 'inForce'
>;

const isOnLine = (state: GuidanceState) =>
  state.status === 'onRoute' &&
  !isWrongTurn(state) &&
  !isPaused(state) &&
  (state.offSince === null || !!state.reading?.jumped);

export function vehicleOf(route: GuidedRoute, state: GuidanceState, now: number): Vehicle {
  const { status, reading, motion } = state;
  const { conditions } = route;
  const m = placeOf(route, state, now);
  const stretches = state.inForce.map((index) => conditions[index]!);
  // A stretch shows from its estimated start, but only a real fix takes it down.
  for (let index = state.nextCondition; (conditions[index]?.chainageM ?? m) < m; index++) {
    if (conditions[index]!.endChainageM !== undefined) stretches.push(conditions[index]!);
  }
  const isMoving = now < motion.t + 1000 * motion.horizonS;
  const isMeasured = reading && state.gps === 'good' && !reading.jumped;
  const speedMps =
    isMoving && isOnLine(state) ? Math.abs(motion.v) : isMeasured ? groundSpeedMps(reading) : 0;
  return {
    status,
    chainageM: m,
    speedKmh: speedMps / KMH,
    paused: isPaused(state),
    wrongWay: isWrongWay(state),
    inForce: stretches.map((condition) => ({
      condition,
      remainingM: Math.max(0, clearedAtM(condition, state) - m),
    })),
  };
}

/** What the screen shows at a moment. It moves on smoothly between fixes. */
export function viewOf(route: GuidedRoute, state: GuidanceState, now: number): GuidanceView {
  const { reading } = state;
  const vehicle = vehicleOf(route, state, now);
  const { status, chainageM: m, wrongWay, inForce } = vehicle;
  const onLine = placeAt(route.points, m);
  const position = isOnLine(state) ? onLine : reading;
  const limitKmh = Math.min(...inForce.map(({ condition }) => condition.speedLimitKmh ?? Infinity));

  const first = firstFrom(route.conditions, m);
  const upcoming = (index: number) => {
    const condition = route.conditions[index];
    return condition && !isOver(state) ? { condition, distanceM: condition.chainageM - m } : null;
  };
  const maneuver = route.maneuvers[firstFrom(route.maneuvers, m)];
  const restArea = route.restAreas.find(({ fromM }) => fromM >= m);

  return {
    ...vehicle,
    position: position && { lat: position.lat, lon: position.lon },
    headingDeg: isOnLine(state)
      ? (onLine.headingDeg + (wrongWay ? 180 : 0)) % 360
      : (reading?.headingDeg ?? onLine.headingDeg),
    remainingM: route.lengthM - m,
    gpsWeak: state.gps !== 'good',
    estimated: isEstimating(state),
    estimatingStopped: state.gps === 'lost',
    wrongTurn: isWrongTurn(state),
    overspeed: (state.overspeed?.warnedAt ?? null) !== null,
    limitKmh: limitKmh < Infinity ? limitKmh : null,
    next: upcoming(first),
    afterNext: upcoming(first + 1),
    turn: maneuver && status === 'onRoute' ? { maneuver, distanceM: maneuver.chainageM - m } : null,
    restArea:
      restArea && status === 'onRoute'
        ? { name: restArea.name, distanceM: restArea.fromM - m }
        : null,
    canResume: isPaused(state) && !isOffRoute(state),
    leftAt:
      status === 'deviated' && reading
        ? { lat: onLine.lat, lon: onLine.lon, chainageM: m, ...pointer(reading, onLine) }
        : null,
    start: status === 'toStart' && reading ? pointer(reading, route.points[0]!) : null,
    joinAtM: state.offer?.atM ?? null,
  };
}
