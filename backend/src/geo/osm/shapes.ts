import type { LonLat, OsmRelation, OsmWay, Tags } from './elements.types';
import { PER_DEGREE, type NodeReader } from './node-store';

/** An outer ring, then its holes. */
export type Rings = LonLat[][];

/** `id` is that of the node, way or relation. A line has one of `refs` for each of its points. */
export type Shape = { id: number; tags: Tags } & (
  | { type: 'point'; at: LonLat }
  | { type: 'line'; line: LonLat[]; refs: number[] }
  | { type: 'area'; rings: Rings }
);

/** A turn at the node `via` between two ways, which `tags` forbid or prescribe. */
export interface Restriction {
  type: 'restriction';
  id: number;
  tags: Tags;
  from: number;
  via: number;
  to: number;
}

/**
 * A closed way comes as a line and as an area, since only its tags say which is meant. Where
 * nodes are missing, a line is cut there and not bridged.
 */
export function shapesOfWay({ id, tags, refs }: OsmWay, nodes: NodeReader): Shape[] {
  if (!tags) return [];
  const points = refs.map((ref) => nodes.get(ref));
  const shapes: Shape[] = [];
  for (let start = 0, end = 0; start < refs.length; start = ++end) {
    while (points[end]) end++;
    if (end - start < 2) continue;
    const line = points.slice(start, end) as LonLat[];
    shapes.push({ type: 'line', id, tags, line, refs: refs.slice(start, end) });
  }
  const ring = ringOf(refs, points);
  if (ring) shapes.push({ type: 'area', id, tags, rings: [ring] });
  return shapes;
}

/** A German city that is its own district or state has a higher level, but a municipality's key. */
export const isMunicipality = (tags: Tags) =>
  tags.boundary === 'administrative' &&
  (tags.admin_level === '8' || tags['de:amtlicher_gemeindeschluessel']?.length === 8);

/** Other boundaries are of no use, and very large. */
export const isArea = ({ tags = {} }: OsmRelation) =>
  tags.type === 'multipolygon' || isMunicipality(tags);

/** One area for each outer ring. */
export function shapesOfRelation(
  { id, members, tags = {} }: OsmRelation,
  refsOf: (wayId: number) => number[],
  nodes: NodeReader,
): Shape[] {
  const ringsOf = (isHole: boolean) =>
    joinWays(
      members
        .filter(({ type, role }) => type === 'way' && (role === 'inner') === isHole)
        .map(({ ref }) => refsOf(ref)),
    )
      .map((refs) =>
        ringOf(
          refs,
          refs.map((ref) => nodes.get(ref)),
        ),
      )
      .filter((ring) => ring !== undefined);
  const holes = ringsOf(true);
  return ringsOf(false).map((outer) => {
    const rings = [outer, ...holes.filter((hole) => isInside(hole[0]!, outer))];
    return { type: 'area', id, tags, rings };
  });
}

export function restrictionOf({ id, members, tags }: OsmRelation): Restriction | undefined {
  if (!tags?.type?.startsWith('restriction')) return undefined;
  const [from, via, to] = ['from way', 'via node', 'to way'].map(
    (wanted) => members.find(({ role, type }) => `${role} ${type}` === wanted)?.ref,
  );
  return from && via && to ? { type: 'restriction', id, tags, from, via, to } : undefined;
}

/** A ring that the extract's edge has cut is closed straight across the gap. */
function ringOf(refs: number[], points: (LonLat | undefined)[]): LonLat[] | undefined {
  if (refs[0] !== refs.at(-1)) return undefined;
  const corners = points.slice(1).filter((at) => at !== undefined);
  return corners.length < 3 ? undefined : [corners.at(-1)!, ...corners];
}

/** Chains lines that share an end, turning them round where needed. */
export function joinWays<Point>(
  ways: Point[][],
  keyOf: (point: Point) => unknown = (point) => point,
): Point[][] {
  const unused = new Set(ways.filter((way) => way.length > 1));
  const byEnd = new Map<unknown, Point[][]>();
  for (const way of unused) {
    for (const end of [keyOf(way[0]!), keyOf(way.at(-1)!)]) {
      byEnd.set(end, [...(byEnd.get(end) ?? []), way]);
    }
  }
  const extend = (chain: Point[]) => {
    for (let end = keyOf(chain.at(-1)!); end !== keyOf(chain[0]!); end = keyOf(chain.at(-1)!)) {
      const next = byEnd.get(end)!.find((way) => unused.has(way));
      if (!next) break;
      unused.delete(next);
      chain.push(...(keyOf(next[0]!) === end ? next : next.toReversed()).slice(1));
    }
    return chain;
  };
  const chains: Point[][] = [];
  for (const way of unused) {
    unused.delete(way);
    chains.push(extend(extend(way.toReversed()).reverse()));
  }
  return chains;
}

export function isInside([lon, lat]: LonLat, ring: LonLat[]): boolean {
  let inside = false;
  for (let index = 1; index < ring.length; index++) {
    const [lonA, latA] = ring[index - 1]!;
    const [lonB, latB] = ring[index]!;
    if (latA > lat === latB > lat) continue;
    if (lon < lonA + ((lat - latA) / (latB - latA)) * (lonB - lonA)) inside = !inside;
  }
  return inside;
}

/** A point, a line's middle vertex, or the mean of an area's corners. */
export function middleOf(shape: Shape): LonLat {
  if (shape.type === 'point') return shape.at;
  if (shape.type === 'line') return shape.line[shape.line.length >> 1]!;
  return meanOf(shape.rings[0]!.slice(1));
}

export function meanOf(points: LonLat[]): LonLat {
  const mean = (axis: 0 | 1) =>
    Math.round((points.reduce((sum, at) => sum + at[axis], 0) / points.length) * PER_DEGREE) /
    PER_DEGREE;
  return [mean(0), mean(1)];
}

/** West, south, east, north. */
export type Bounds = [number, number, number, number];

/** Without points, west lies east of east. */
export function boundsOf(points: LonLat[], bounds: Bounds = [180, 90, -180, -90]): Bounds {
  for (const [lon, lat] of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export const contains = ([west, south, east, north]: Bounds, [lon, lat]: LonLat) =>
  lon >= west && lon <= east && lat >= south && lat <= north;
