import Sqlite from 'better-sqlite3';
import { germany } from '../../src/countries/de';
import { toLatLon } from '../../src/geo/practice/sketch';
import { buildRoadIndex, findLine } from '../../src/geo/roads';
import { readRoads } from '../../src/geo/roads/roads';

// Small maps, drawn in metres east and north.

export const lonLat = (spot) => [toLatLon(spot).lon, toLatLon(spot).lat];
export const road = (id, tags, ...spots) => ({
  type: 'line',
  id,
  tags: { highway: 'secondary', ...tags },
  line: spots.map(lonLat),
});

export function mapOf(...shapes) {
  const db = new Sqlite(':memory:');
  buildRoadIndex(shapes, db);
  return readRoads(db);
}
export const lineOf = (roads, words, ends = {}) =>
  findLine(roads, germany.readRouteWords({ words, ...ends }));
export const inner = ({ doubts }) =>
  doubts.filter(({ code }) => code !== 'start' && code !== 'end');
