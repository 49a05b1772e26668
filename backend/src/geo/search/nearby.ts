import { metresPerDegree } from '@otn/domain';
import type { Bounds, LonLat } from '../osm';

/** Good to a percent over the few kilometres that are compared here, and quick. */
export function roughDistanceM([lonA, latA]: LonLat, [lonB, latB]: LonLat) {
  const { east, north } = metresPerDegree(latA);
  return Math.hypot((lonA - lonB) * east, (latA - latB) * north);
}

export function least<Item>(items: Iterable<Item>, cost: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const itemCost = cost(item);
    if (itemCost < bestCost) [best, bestCost] = [item, itemCost];
  }
  return best;
}

export function pushTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Key, Item>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) pushTo(groups, keyOf(item), item);
  return groups;
}

const COLUMN = 1e6;

/** A number for the square of a grid in which a place lies. */
export const cellOf = ([lon, lat]: LonLat, cellDeg: number) =>
  Math.floor((lon + 180) / cellDeg) * COLUMN + Math.floor((lat + 90) / cellDeg);

/** A cell and its eight neighbours. */
export const cellsAround = (cell: number) =>
  [-COLUMN, 0, COLUMN].flatMap((east) => [cell + east - 1, cell + east, cell + east + 1]);

export function* cellsWithin([west, south, east, north]: Bounds, cellDeg: number) {
  const height = cellOf([west, north], cellDeg) - cellOf([west, south], cellDeg);
  const last = cellOf([east, south], cellDeg);
  for (let foot = cellOf([west, south], cellDeg); foot <= last; foot += COLUMN) {
    for (let cell = foot; cell <= foot + height; cell++) yield cell;
  }
}

/** Splits items into groups that hang together, with gaps of no more than one or two cells. */
export function clusters<Item extends { points: LonLat[] }>(items: Item[], cellDeg: number) {
  if (items.length === 1) return [items];
  const cellsOf = ({ points }: Item) => new Set(points.map((at) => cellOf(at, cellDeg)));
  const unvisited = new Map<number, Item[]>();
  for (const item of items) for (const cell of cellsOf(item)) pushTo(unvisited, cell, item);
  const unplaced = new Set(items);
  const groups: Item[][] = [];
  for (const first of unplaced) {
    unplaced.delete(first);
    const group = [first];
    for (const member of group) {
      for (const cell of [...cellsOf(member)].flatMap(cellsAround)) {
        for (const near of unvisited.get(cell) ?? []) if (unplaced.delete(near)) group.push(near);
        unvisited.delete(cell);
      }
    }
    groups.push(group);
  }
  return groups;
}
