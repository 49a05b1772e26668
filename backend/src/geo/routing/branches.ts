import type { LatLon } from '@otn/domain';
import { WITH_THE_TRAFFIC } from './trace';
import type { Candidate } from './valhalla/answers.types';
import { decodeShape, type Valhalla } from './valhalla/client';

/** A road from one junction to the next, in one direction. */
export interface Branch {
  id: number;
  line: LatLon[];
  use: string;
  roadClass: string;
  laneCount: number;
  names: string[];
}

/** Small enough for other requests to get their turn between two. */
const JUNCTIONS_PER_CALL = 200;

function toBranch({ edge_id, edge, edge_info }: Candidate): Branch {
  const line = decodeShape(edge_info.shape);
  return {
    id: edge_id.value,
    line: edge.forward ? line : line.reverse(),
    use: edge.classification.use,
    roadClass: edge.classification.classification,
    laneCount: edge.lane_count,
    names: edge_info.names ?? [],
  };
}

/** For each junction, the roads on which a vehicle can drive away from it. */
export async function branchesAt(valhalla: Valhalla, junctions: LatLon[]): Promise<Branch[][]> {
  const branches: Branch[][] = [];
  while (branches.length < junctions.length) {
    const locations = junctions
      .slice(branches.length, branches.length + JUNCTIONS_PER_CALL)
      .map(({ lat, lon }) => ({
        lat,
        lon,
        search_cutoff: 2,
        node_snap_tolerance: 1,
        minimum_reachability: 0,
      }));
    const found = await valhalla('locate', { ...WITH_THE_TRAFFIC, locations, verbose: true });
    for (const { edges } of found) {
      branches.push((edges ?? []).filter((road) => road.percent_along === 0).map(toBranch));
    }
  }
  return branches;
}
