import type { OsmWay, Tags } from '../../osm';

/** Above every id of OpenStreetMap, whose ways have at most 2,000 nodes. */
const FIRST_PIECE_ID = 1e12;
const MOST_NODES = 2_000;

export const isCutPiece = ({ id }: Pick<OsmWay, 'id'>) => id >= FIRST_PIECE_ID;

/**
 * A way in pieces, so that a limit on a node binds only the segments that touch it, and not a
 * street that merely ends at a low bridge. Valhalla files limits by way id, so each such piece
 * has an id of its own. The others keep the way's, by which turn restrictions name them.
 */
export function cutAtLimits(way: OsmWay, limitsAt: (nodeId: number) => Tags | undefined) {
  const limits = way.refs.map(limitsAt);
  const pieces: { id: number; refs: number[]; nodeTags: Tags[] }[] = [];
  for (let index = 1; index < way.refs.length; index++) {
    const nodeTags = [limits[index - 1], limits[index]].filter((tags) => tags !== undefined);
    const id = nodeTags.length > 0 ? FIRST_PIECE_ID + way.id * MOST_NODES + index : way.id;
    const last = pieces.at(-1);
    if (last?.id === id) last.refs.push(way.refs[index]!);
    else pieces.push({ id, refs: way.refs.slice(index - 1, index + 1), nodeTags });
  }
  return pieces;
}
