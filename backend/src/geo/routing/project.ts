import {
  distanceM,
  metresPerDegree,
  projectOntoSegment,
  routeLengthM,
  segmentAt,
  type LatLon,
  type RoutePoint,
} from '@otn/domain';

/** How far a matched line may run ahead of or behind the given one from one point to the next. */
const DRIFT_M = 80;
/** Where a route passes a place twice, the pass nearer the expected chainage wins by this much. */
const OFFSET_PER_DRIFT = 0.05;

/** The chainage of a route's point nearest to a place, within `reachM` of where it is expected. */
export function nearestChainage(
  route: readonly RoutePoint[],
  place: LatLon,
  expected?: { atM: number; reachM: number },
): number {
  const first = expected ? segmentAt(route, expected.atM - expected.reachM) : 0;
  const last = segmentAt(route, expected ? expected.atM + expected.reachM : routeLengthM(route));
  const scale = metresPerDegree(place.lat);
  let best = { cost: Infinity, chainageM: 0 };
  for (let index = first; index <= last; index++) {
    const from = route[index]!;
    const to = route[index + 1]!;
    const { share, offsetM } = projectOntoSegment(place, from, to, scale);
    const chainageM = from.chainageM + share * (to.chainageM - from.chainageM);
    const driftM = expected ? Math.abs(chainageM - expected.atM) : 0;
    const cost = offsetM + driftM * OFFSET_PER_DRIFT;
    if (cost < best.cost) best = { cost, chainageM };
  }
  return best.chainageM;
}

/** For each point of a line that was matched to a route from `fromM` on, the route's chainage. */
export function chainagesAlong(
  route: readonly RoutePoint[],
  matched: readonly LatLon[],
  fromM: number,
): number[] {
  let atM = fromM;
  let furthestM = fromM;
  return matched.map((place, index) => {
    const stepM = distanceM(matched[index - 1] ?? place, place);
    atM = nearestChainage(route, place, { atM: atM + stepM, reachM: DRIFT_M + stepM / 2 });
    furthestM = Math.max(furthestM, atM);
    return furthestM;
  });
}
