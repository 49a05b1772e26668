import { placeAt, routeLengthM, type RoutePoint } from '@otn/domain';
import type { Span } from './match';
import { APPROVED } from './trace';
import type { Candidate } from './valhalla/answers.types';
import type { Valhalla } from './valhalla/client';

/** Matching pulls an end back to a junction from up to this far. */
const PULLED_BACK_M = 25;
const ON_ROAD_M = 5;

/** The roads under the first and last metres of a line, where matching has left those out. */
export async function endRoads(valhalla: Valhalla, route: readonly RoutePoint[], matched: Span) {
  const lengthM = routeLengthM(route);
  const ends = [
    { fromM: 0, toM: matched.fromM, atM: 0 },
    { fromM: matched.toM, toM: lengthM, atM: lengthM },
  ].filter(({ fromM, toM }) => toM - fromM > 0.5 && toM - fromM < PULLED_BACK_M);
  if (ends.length === 0) return [];

  const locations = ends.map(({ atM }) => {
    const { lat, lon, headingDeg } = placeAt(route, atM);
    const exactly = { search_cutoff: ON_ROAD_M, node_snap_tolerance: 0, minimum_reachability: 0 };
    return { lat, lon, heading: Math.round(headingDeg) % 360, ...exactly };
  });
  const found = await valhalla('locate', { ...APPROVED, locations, verbose: true });
  return ends.flatMap(({ fromM, toM }, index): (Span & { road: Candidate })[] => {
    const road = found[index]?.edges?.[0];
    return road ? [{ fromM, toM, road }] : [];
  });
}
