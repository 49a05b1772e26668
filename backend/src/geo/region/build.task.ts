import { createDatabase, firstIdsOf, withSpool, type Block } from '../osm';
import { buildRoadIndex } from '../roads';
import { ROAD_SHAPES } from './read-slice';

// Every job of a build. Each takes and returns plain data, and keeps nothing.

export { joinPieces, locateFindings } from '../search/gazetteer';
export { writePlaces } from '../search/places-file';
export { drawCell, writeMap } from '../tiles/draw-map';
export { listMembers, readNodes, readRelations, readRoadNodes, readWays } from './read-slice';

export const survey = (blocks: Block[]) =>
  blocks.map((block) => ({ ...block, ...firstIdsOf(block) }));

export function writeRoads({ spool, file }: { spool: string; file: string }) {
  const db = createDatabase(file);
  withSpool(spool, (from) => buildRoadIndex(from.read(ROAD_SHAPES), db));
  db.close();
}
