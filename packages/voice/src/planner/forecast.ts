import type { ManeuverKind } from '@otn/domain';
import { firstFrom, KMH, type Vehicle, type GuidedRoute } from '@otn/guidance';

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

/** Where the speed that is driven stops being a guide: at each turn, and where a faster road begins. */
export function changesOfRoad({ maneuvers, roadClasses }: GuidedRoute): { chainageM: number }[] {
  const faster = roadClasses
    .filter(({ speedKmh }, i) => speedKmh > (roadClasses[i - 1]?.speedKmh ?? Infinity))
    .map(({ fromM }) => ({ chainageM: fromM }));
  return [...maneuvers, ...faster].sort((a, b) => a.chainageM - b.chainageM);
}

/** Top speeds, each on its stretch. */
function ceilingsOf(route: GuidedRoute, view: Vehicle, steadyToM: number, untilM: number) {
  const { chainageM: m, inForce } = view;
  const v = view.speedKmh * KMH;
  const ceilings: { fromM: number; toM: number; top: number }[] = [];
  for (const { condition, remainingM } of inForce) {
    const limitMps = (condition.speedLimitKmh ?? 0) * KMH;
    if (limitMps) ceilings.push({ fromM: m, toM: m + remainingM, top: Math.max(v, limitMps) });
  }
  // A limit explains a steady speed, and says where that ends.
  if (steadyToM > m && ceilings.length === 0) {
    ceilings.push({ fromM: m, toM: steadyToM, top: 1.1 * v + 0.5 });
  }
  const { maneuvers } = route;
  for (let i = Math.max(1, firstFrom(maneuvers, m)); i < maneuvers.length; i++) {
    const from = maneuvers[i - 1]!;
    const to = maneuvers[i]!;
    if (from.chainageM > untilM) break;
    if (!CORNERS.has(from.kind) || !CORNERS.has(to.kind)) continue;
    const top = Math.max(topBetween(to.chainageM - from.chainageM), from.chainageM < m ? v : 0);
    ceilings.push({ fromM: from.chainageM, toM: to.chainageM, top });
  }
  return ceilings;
}

/**
 * The fastest that the way up to `untilM` is likely to be driven. The driver keeps the present
 * speed up to `steadyToM`, and otherwise speeds up. Nobody is trusted to brake for a limit.
 */
export class Forecast {
  private readonly legs: Leg[] = [];

  constructor(route: GuidedRoute, view: Vehicle, steadyToM: number, untilM: number) {
    const v = view.speedKmh * KMH;
    const ceilings = ceilingsOf(route, view, steadyToM, untilM);
    let last: Leg | undefined;
    for (let fromM = view.chainageM, toM = fromM; !last || fromM < untilM; fromM = toM) {
      let top = Math.max(CRUISING_MPS, v);
      toM = Infinity;
      for (const ceiling of ceilings) {
        if (ceiling.toM <= fromM) continue;
        if (ceiling.fromM <= fromM) top = Math.min(top, ceiling.top);
        toM = Math.min(toM, ceiling.fromM > fromM ? ceiling.fromM : ceiling.toM);
      }
      const entry = Math.min(top, last ? speedOn(last, fromM) : v);
      last = { fromM, fromS: last ? secondsOn(last, fromM) : 0, v: entry, top };
      this.legs.push(last);
    }
  }

  /** How soon the vehicle can be at a place. Negative behind it. */
  msTo(atM: number): number {
    const { fromM, v } = this.legs[0]!;
    return 1000 * (atM > fromM ? secondsOn(this.legAt(atM), atM) : (atM - fromM) / Math.max(v, 1));
  }

  speedAt(atM: number): number {
    return speedOn(this.legAt(atM), atM);
  }

  /** Where a lead before a place is reached, if the lead depends on the speed there. */
  leadReachedM(placeM: number, leadM: (speedMps: number) => number): number {
    return placeM - leadM(this.speedAt(placeM - leadM(this.speedAt(placeM))));
  }

  private legAt(atM: number) {
    let i = this.legs.length - 1;
    while (i > 0 && this.legs[i]!.fromM >= atM) i--;
    return this.legs[i]!;
  }
}
