import { distanceM, measureRoute, placeAt } from '@otn/domain';
import type { LatLon, RestArea, RoutePoint } from '@otn/domain';
import { branchesAt, type Branch } from './branches';
import type { Fork } from './forks';
import type { MatchedRoad } from './match';
import { nearestChainage } from './project';
import type { Valhalla } from './valhalla/client';

export type NamedPlace = LatLon & { name: string };
/** The map's rest areas near a line, on either side of it. */
export type RestPlaces = (line: readonly LatLon[], withinM: number) => NamedPlace[];

const BESIDE_ROUTE_M = 300;
/** The slip roads of a large service area begin and end within this distance of its middle. */
const REACH_M = 900;
/** Its middle is this near to one of its lanes. */
const AMONG_LANES_M = 80;
const MOST_LANES = 300;

const keyOf = ({ lat, lon }: LatLon) => `${lat},${lon}`;
const startOf = ({ line }: Pick<Branch, 'line'>) => keyOf(line[0]!);
const endOf = ({ line }: Branch) => keyOf(line.at(-1)!);

/** Asked of every fork and place, so latitudes are compared first. */
const isInReach = (a: LatLon, b: LatLon) =>
  Math.abs(a.lat - b.lat) < 0.01 && distanceM(a, b) < REACH_M;

function offsetM(line: readonly RoutePoint[], place: LatLon, near?: Fork) {
  const expected = near && { atM: near.chainageM, reachM: REACH_M };
  return distanceM(place, placeAt(line, nearestChainage(line, place, expected)));
}

/** The slip and service roads around a place that can be reached from a fork, up to the route. */
async function lanesFrom(
  valhalla: Valhalla,
  fork: Fork,
  place: LatLon,
  joins: Map<string, number>,
) {
  const lanes = new Map<number, Branch>();
  const isLane = ({ id, use, line }: Branch) =>
    !lanes.has(id) && use !== 'road' && isInReach(line.at(-1)!, place);
  for (let next = fork.others; next.length > 0 && lanes.size < MOST_LANES;) {
    const added = next.filter((lane) => isLane(lane) && lanes.set(lane.id, lane));
    const ends = added.filter((lane) => !joins.has(endOf(lane))).map(({ line }) => line.at(-1)!);
    next = (await branchesAt(valhalla, ends)).flat();
  }
  return [...lanes.values()];
}

/** Those from which the route can be reached again. The others are ways out, and get a warning. */
function leadingBack(lanes: Branch[], joins: Map<string, number>): Branch[] {
  const reaching = new Set(joins.keys());
  for (const junction of reaching) {
    for (const lane of lanes) if (endOf(lane) === junction) reaching.add(startOf(lane));
  }
  return lanes.filter((lane) => reaching.has(endOf(lane)));
}

/** The rest areas that a vehicle can drive into from the route, and out of onto it again. */
export async function findRestAreas(
  valhalla: Valhalla,
  restPlaces: RestPlaces,
  { route, roads, forks }: { route: readonly RoutePoint[]; roads: MatchedRoad[]; forks: Fork[] },
): Promise<RestArea[]> {
  const places = restPlaces(route, BESIDE_ROUTE_M);
  const areas: RestArea[] = [];
  for (const fork of forks) {
    const fromM = fork.chainageM;
    if (fromM < (areas.at(-1)?.toM ?? 0)) continue;
    const here = fork.after.line[0]!;
    for (const place of places.filter((each) => isInReach(each, here))) {
      const onward = roads.filter((road) => road.fromM > fromM && road.fromM < fromM + 2 * REACH_M);
      const joins = new Map(onward.map((road) => [startOf(road), road.fromM]));
      const lanes = leadingBack(await lanesFrom(valhalla, fork, place, joins), joins);
      const nearestM = Math.min(...lanes.map(({ line }) => offsetM(measureRoute(line), place)));
      // The area of the other carriageway is nearer to the route than to these lanes.
      if (nearestM > Math.min(AMONG_LANES_M, offsetM(route, place, fork))) continue;

      const toM = Math.max(...lanes.map((lane) => joins.get(endOf(lane)) ?? 0));
      areas.push({ name: place.name, fromM, toM, lanes: lanes.map(({ line }) => line) });
      break;
    }
  }
  return areas;
}
