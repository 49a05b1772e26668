import { distanceM, type LatLon } from '@otn/domain';
import { branchesAt, type Branch } from './branches';
import type { MatchedRoad } from './match';
import type { Valhalla } from './valhalla/client';

/** A junction on the route at which a vehicle could take another road. */
export interface Fork {
  chainageM: number;
  before: MatchedRoad;
  after: MatchedRoad;
  others: Branch[];
}

const SAME_POINT_M = 0.5;

/** Whether a branch leads back along the road that passed `previous` just before the junction. */
export const leadsBack = ({ line }: Branch, previous: LatLon) =>
  distanceM(line[1]!, previous) < SAME_POINT_M;

/** The forks along roads that follow one another. */
export async function findForks(valhalla: Valhalla, roads: MatchedRoad[]): Promise<Fork[]> {
  const junctions = roads.flatMap((before, index) => {
    const after = roads[index + 1];
    // A road that a chunk's end cut in two is listed twice.
    const isJunction = after && after.id !== before.id && before.end_node?.intersecting_edges;
    return isJunction ? [{ chainageM: before.toM, before, after }] : [];
  });
  const branches = await branchesAt(
    valhalla,
    junctions.map(({ before }) => before.line.at(-1)!),
  );
  return junctions.flatMap((junction, index) => {
    const { before, after } = junction;
    const others = branches[index]!.filter(
      (branch) => branch.id !== after.id && !leadsBack(branch, before.line.at(-2)!),
    );
    return others.length > 0 ? [{ ...junction, others }] : [];
  });
}
