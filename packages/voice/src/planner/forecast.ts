import type { ManeuverKind, RoadClass } from '@otn/domain';
import { firstFrom, KMH, type GuidanceView, type GuidedRoute } from '@otn/guidance';

/** A little more than a loaded transport manages, so that it is never there sooner than forecast. */
const ACCELERATION_MPS2 = 0.55;
const CRUISING_MPS = 80 * KMH;
/** No lorry takes one of these faster than `CORNER_MPS`. */
const CORNERS = new Set<ManeuverKind>([
  'left',
  'right',
  'sharpLeft',
  'sharpRight',
  'uTurn',
  'roundabout',
]);
const CORNER_MPS = 25 * KMH;
/** Between two corners the top speed is that of braking as hard as accelerating. */
const topBetween = (lengthM: number) => Math.sqrt(CORNER_MPS ** 2 + 0.7 * lengthM);

/** From `fromM` on, the vehicle speeds up from `v` to `top` and keeps that. */
interface Leg {
  fromM: number;
  fromS: number;
  v: number;
  top: number;
}

const speedOn = ({ fromM, v, top }: Leg, m: number) =>
  Math.min(top, Math.sqrt(v * v + 2 * ACCELERATION_MPS2 * Math.max(0, m - fromM)));

function secondsOn(leg: Leg, m: number) {
  const { fromM, fromS, v, top } = leg;
  const reached = speedOn(leg, m);
  const risingM = (reached * reached - v * v) / (2 * ACCELERATION_MPS2);
  return fromS + (reached - v) / ACCELERATION_MPS2 + (m - fromM - risingM) / top;
}

/** Where the speed that is driven now stops being a guide: a turn, or a faster kind of road. */
function changeOfRoadM(
  { maneuvers, roadClasses = [] }: GuidedRoute & { roadClasses?: readonly RoadClass[] },
  m: number,
  untilM: number,
) {
  const turnM = maneuvers[firstFrom(maneuvers, m)]?.chainageM ?? Infinity;
  const ahead = roadClasses.filter(({ fromM, toM }) => toM > m && fromM < untilM);
  const faster = ahead.find(({ speedKmh }) => speedKmh > ahead[0]!.speedKmh);
  return Math.min(turnM, faster?.fromM ?? Infinity);
}

/** Top speeds, each holding up to its `toM`. */
function ceilingsOf(route: GuidedRoute, view: GuidanceView, steady: boolean, untilM: number) {
  const { chainageM: m, inForce } = view;
  const v = view.speedKmh * KMH;
  const ceilings = inForce.flatMap(({ condition: { speedLimitKmh }, remainingM }) =>
    speedLimitKmh ? { fromM: m, toM: m + remainingM, top: Math.max(v, speedLimitKmh * KMH) } : [],
  );
  // A limit explains a steady speed, and says where that ends.
  if (steady && ceilings.length === 0) {
    ceilings.push({ fromM: m, toM: changeOfRoadM(route, m, untilM), top: 1.1 * v + 0.5 });
  }
  const { maneuvers } = route;
  for (let i = Math.max(1, firstFrom(maneuvers, m)); i < maneuvers.length; i++) {
    const [from, to] = [maneuvers[i - 1]!, maneuvers[i]!];
    if (from.chainageM > untilM) break;
    if (!CORNERS.has(from.kind) || !CORNERS.has(to.kind)) continue;
    const top = Math.max(topBetween(to.chainageM - from.chainageM), from.chainageM < m ? v : 0);
    ceilings.push({ fromM: from.chainageM, toM: to.chainageM, top });
  }
  return ceilings;
}

export interface Forecast {
  /** How soon the vehicle can be at a place. Negative behind it. */
  msTo(chainageM: number): number;
  speedAt(chainageM: number): number;
}

/**
 * The fastest that the way up to `untilM` is likely to be driven. A driver who keeps a `steady`
 * speed is taken to go on so, and any other to speed up. Nobody is trusted to brake for a limit.
 */
export function forecastOf(
  route: GuidedRoute,
  view: GuidanceView,
  steady: boolean,
  untilM: number,
): Forecast {
  const { chainageM: m } = view;
  const v = view.speedKmh * KMH;
  const ceilings = ceilingsOf(route, view, steady, untilM);
  const edges = ceilings.flatMap(({ fromM, toM }) => [fromM, toM]);
  const legs: Leg[] = [];
  for (const fromM of [m, ...edges.filter((e) => e > m && e < untilM).sort((a, b) => a - b)]) {
    let top = Math.max(CRUISING_MPS, v);
    for (const ceiling of ceilings) {
      if (ceiling.fromM <= fromM && fromM < ceiling.toM) top = Math.min(top, ceiling.top);
    }
    const last = legs.at(-1);
    const entry = Math.min(top, last ? speedOn(last, fromM) : v);
    legs.push({ fromM, fromS: last ? secondsOn(last, fromM) : 0, v: entry, top });
  }
  const legAt = (atM: number) => {
    let i = legs.length - 1;
    while (i > 0 && legs[i]!.fromM >= atM) i--;
    return legs[i]!;
  };
  return {
    msTo: (atM) => 1000 * (atM > m ? secondsOn(legAt(atM), atM) : (atM - m) / Math.max(v, 1)),
    speedAt: (atM) => speedOn(legAt(atM), atM),
  };
}
