import { measureRoute, routeLengthM } from '@otn/domain';
import type { Inspection, InspectionRequest, LatLon, RouteSection } from '@otn/domain';
import { endRoads } from './end-roads';
import { exceededLimits, type Load } from './limits';
import { matchLine, type MatchedRoad, type Span } from './match';
import { roadName } from './maneuvers';
import { joinTouching, roadChain, structures, toSection } from './sections';
import { APPROVED } from './trace';
import type { Candidate } from './valhalla/answers.types';
import type { Valhalla } from './valhalla/client';

/** A place on the road itself, away from its junctions. */
function middleOf({ line }: MatchedRoad): LatLon {
  const index = (line.length - 2) >> 1;
  const [a, b] = [line[index]!, line[index + 1]!];
  return { lat: (a.lat + b.lat) / 2, lon: (a.lon + b.lon) / 2 };
}

const exceededOn = (section: RouteSection, road: Candidate, load: Load) =>
  exceededLimits(road, load).map(({ kind, limit }) => ({ ...section, kind, limit }));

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
  const found = await valhalla('locate', { ...APPROVED, locations, verbose: true });
  return roads.flatMap((road, index) => {
    const candidate = found[index]?.edges?.find(({ edge_id }) => edge_id.value === road.id);
    return candidate ? exceededOn(toSection(road), candidate, load) : [];
  });
}

/** The roads and bridges along a line, and the map's limits that a load exceeds on it. */
export async function inspectRoute(
  valhalla: Valhalla,
  { points, vehicle }: InspectionRequest,
): Promise<Inspection> {
  const route = measureRoute(points);
  const roads: MatchedRoad[] = [];
  const limits: Inspection['exceeded'] = [];
  for await (const { pieces } of matchLine(valhalla, route)) {
    const matched = pieces.flatMap((piece) => piece.roads);
    roads.push(...matched);
    limits.push(...(await limitsOn(valhalla, matched, vehicle)));
  }

  const bridges = structures(roads, 'bridge');
  const matched = { fromM: roads[0]?.fromM ?? 0, toM: roads.at(-1)?.toM ?? routeLengthM(route) };
  for (const { road, ...span } of await endRoads(valhalla, route, matched)) {
    const section = { name: roadName(road.edge_info.names) ?? '', ...span };
    if (road.edge.bridge) bridges.push(section);
    limits.push(...exceededOn(section, road, vehicle));
  }

  const byStart = (a: Span, b: Span) => a.fromM - b.fromM;
  const byKind = limits.sort((a, b) => a.kind.localeCompare(b.kind) || byStart(a, b));
  return {
    roads: roadChain(roads, routeLengthM(route)),
    bridges: joinTouching(bridges.sort(byStart), () => true),
    exceeded: joinTouching(byKind, (a, b) => a.kind === b.kind && a.limit === b.limit).sort(
      byStart,
    ),
  };
}
