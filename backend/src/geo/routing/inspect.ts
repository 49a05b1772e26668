import { routeLengthM } from '@otn/domain';
import type { Inspection, InspectionRequest, LatLon } from '@otn/domain';
import { exceededLimits, type Load } from './limits';
import { matchLine, type MatchedRoad } from './match';
import { measureInSlices } from './measure';
import { joinTouching, roadChain, structures, toSection } from './sections';
import { APPROVED, inTurn } from './trace';
import type { Valhalla } from './valhalla/client';

/** A place on the road itself, away from its junctions. */
function middleOf({ line }: MatchedRoad): LatLon {
  const index = (line.length - 2) >> 1;
  const [a, b] = [line[index]!, line[index + 1]!];
  return { lat: (a.lat + b.lat) / 2, lon: (a.lon + b.lon) / 2 };
}

/** Map matching does not tell a road's limits, so each road is looked up at its middle. */
async function limitsOn(valhalla: Valhalla, roads: MatchedRoad[], load: Load) {
  if (roads.length === 0 || Object.keys(load).length === 0) return [];
  const locations = roads.map((road) => ({
    ...middleOf(road),
    radius: 2,
    search_cutoff: 5,
    node_snap_tolerance: 0,
    minimum_reachability: 0,
  }));
  const found = await inTurn(() => valhalla('locate', { ...APPROVED, locations, verbose: true }));
  return roads.flatMap((road, index) => {
    const candidate = found[index]?.edges?.find(({ edge_id }) => edge_id.value === road.id);
    const limits = candidate ? exceededLimits(candidate, load) : [];
    return limits.map(({ kind, limit }) => ({ ...toSection(road), kind, limit }));
  });
}

/** The roads and bridges along a line, and the map's limits that a load exceeds on it. */
export async function inspectRoute(
  valhalla: Valhalla,
  { points, vehicle }: InspectionRequest,
): Promise<Inspection> {
  const route = await measureInSlices(points);
  const roads: MatchedRoad[] = [];
  const limits: Inspection['exceeded'] = [];
  for await (const { pieces } of matchLine(valhalla, route)) {
    const matched = pieces.flatMap((piece) => piece.roads);
    roads.push(...matched);
    limits.push(...(await limitsOn(valhalla, matched, vehicle)));
  }

  const byKind = limits.sort((a, b) => a.kind.localeCompare(b.kind));
  return {
    roads: roadChain(roads, routeLengthM(route)),
    bridges: structures(roads, 'bridge'),
    exceeded: joinTouching(byKind, (a, b) => a.kind === b.kind && a.limit === b.limit).sort(
      (a, b) => a.fromM - b.fromM,
    ),
  };
}
