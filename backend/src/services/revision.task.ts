import { openTiles, writeCorridor } from '../geo/tiles';
import { toJson } from '../json-bytes';
import { approvedParts, type StoredRevision } from './revision-file';

const firstRoute = (revision: StoredRevision) => approvedParts(revision)[0]!.route;

export const route = (revision: StoredRevision) => toJson(firstRoute(revision));

export const conditions = (revision: StoredRevision) => toJson(firstRoute(revision).conditions);

export async function corridor(cut: { revision: StoredRevision; tilesFile: string; into: string }) {
  const lines = new Map(
    approvedParts(cut.revision).map(({ id, route }) => [id, route.routePoints]),
  );
  const tiles = await openTiles(cut.tilesFile);
  return writeCorridor(tiles, lines, cut.into).finally(() => tiles.close());
}
