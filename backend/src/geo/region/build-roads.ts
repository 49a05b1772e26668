import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { readShapes, type Shape } from '../osm';
import { buildRoadIndex, isForRoadIndex } from '../roads';

export const ROADS_FILE = 'roads.sqlite';

export async function buildRoads(extract: string, dir: string) {
  const shapes: Shape[][] = [];
  for await (const block of readShapes(extract)) shapes.push(block.filter(isForRoadIndex));
  const db = new Sqlite(join(dir, ROADS_FILE));
  buildRoadIndex(shapes.flat(), db);
  db.close();
}
