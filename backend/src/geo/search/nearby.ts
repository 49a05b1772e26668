import type { LonLat } from '../osm';

const METRES_PER_DEGREE = 111_200;

/** Good to a percent over the few kilometres that are compared here, and quick. */
export const roughDistanceM = ([lonA, latA]: LonLat, [lonB, latB]: LonLat) =>
  METRES_PER_DEGREE * Math.hypot((lonA - lonB) * Math.cos((latA * Math.PI) / 180), latA - latB);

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

/** Finds what lies within about one cell of a place. */
export class Grid<Item> {
  private readonly cells = new Map<number, Item[]>();

  constructor(private readonly cellDeg: number) {}

  add(item: Item, points: LonLat[]) {
    for (const cell of new Set(points.map((at) => this.cellOf(at, 0, 0)))) {
      pushTo(this.cells, cell, item);
    }
  }

  around(points: LonLat[]): Set<Item> {
    const cells = new Set<number>();
    for (const at of points) {
      for (const east of [-1, 0, 1]) {
        for (const north of [-1, 0, 1]) cells.add(this.cellOf(at, east, north));
      }
    }
    return new Set([...cells].flatMap((cell) => this.cells.get(cell) ?? []));
  }

  private cellOf([lon, lat]: LonLat, east: number, north: number) {
    return (Math.floor(lon / this.cellDeg) + east) * 1e6 + Math.floor(lat / this.cellDeg) + north;
  }
}

/** Splits items into groups that hang together, with gaps of no more than one or two cells. */
export function clusters<Item extends { points: LonLat[] }>(items: Item[], cellDeg: number) {
  const grid = new Grid<Item>(cellDeg);
  for (const item of items) grid.add(item, item.points);
  const unplaced = new Set(items);
  const groups: Item[][] = [];
  for (const first of unplaced) {
    unplaced.delete(first);
    const group = [first];
    for (const member of group) {
      for (const near of grid.around(member.points)) if (unplaced.delete(near)) group.push(near);
    }
    groups.push(group);
  }
  return groups;
}
