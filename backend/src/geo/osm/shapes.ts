import { NodeIndex, type LonLat } from './node-index';
import { readOsm, type OsmRelation, type Tags } from './read-osm';

/** An outer ring, then its holes. */
export type Rings = LonLat[][];

/** `id` is that of the node, way or relation. A line has one of `refs` for each of its points. */
export type Shape = { id: number; tags: Tags } & (
  | { type: 'point'; at: LonLat }
  | { type: 'line'; line: LonLat[]; refs: number[] }
  | { type: 'area'; rings: Rings }
);

/**
 * Every tagged thing of an extract with its geometry. A closed way comes as a line and as an
 * area, since only its tags say which is meant. Where nodes are missing, a line is cut there
 * and not bridged.
 */
export async function* readShapes(file: string): AsyncGenerator<Shape[]> {
  const relations = await readAreaRelations(file);
  const memberRefs = new Map<number, number[]>(
    relations.flatMap(({ members }) => members.map(({ ref }) => [ref, []] as [number, number[]])),
  );
  const nodes = new NodeIndex();
  for await (const block of readOsm(file)) {
    const shapes: Shape[] = [];
    for (const element of block) {
      const { id, tags } = element;
      if (element.type === 'node') {
        nodes.add(element);
        if (tags) shapes.push({ type: 'point', tags, at: [element.lon, element.lat], id });
      } else if (element.type === 'way') {
        const { refs } = element;
        if (memberRefs.has(id)) memberRefs.set(id, refs);
        if (!tags) continue;
        for (const piece of unbrokenLines(refs, nodes))
          shapes.push({ type: 'line', id, tags, ...piece });
        const ring = ringOf(refs, nodes);
        if (ring) shapes.push({ type: 'area', id, tags, rings: [ring] });
      }
    }
    yield shapes;
  }
  yield relations.flatMap(({ id, members, tags = {} }) => {
    const ringsOf = (isHole: boolean) =>
      joinWays(
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === isHole)
          .map(({ ref }) => memberRefs.get(ref)!),
      )
        .map((refs) => ringOf(refs, nodes))
        .filter((ring) => ring !== undefined);
    const holes = ringsOf(true);
    return ringsOf(false).map((outer): Shape => {
      const rings = [outer, ...holes.filter((hole) => isInside(hole[0]!, outer))];
      return { type: 'area', id, tags, rings };
    });
  });
}

/** Relations come last in a file, so a first pass finds which ways they need. */
async function readAreaRelations(file: string): Promise<OsmRelation[]> {
  const relations: OsmRelation[] = [];
  for await (const block of readOsm(file)) {
    for (const element of block) {
      if (element.type !== 'relation') continue;
      const type = element.tags?.type;
      if (type === 'multipolygon' || type === 'boundary') relations.push(element);
    }
  }
  return relations;
}

function unbrokenLines(refs: number[], nodes: NodeIndex) {
  const pieces = [{ line: [] as LonLat[], refs: [] as number[] }];
  for (const ref of refs) {
    const at = nodes.get(ref);
    if (at) {
      pieces.at(-1)!.line.push(at);
      pieces.at(-1)!.refs.push(ref);
    } else {
      pieces.push({ line: [], refs: [] });
    }
  }
  return pieces.filter(({ line }) => line.length > 1);
}

/** A ring that the extract's edge has cut is closed straight across the gap. */
function ringOf(refs: number[], nodes: NodeIndex): LonLat[] | undefined {
  if (refs[0] !== refs.at(-1)) return undefined;
  const corners = refs
    .slice(1)
    .map((ref) => nodes.get(ref))
    .filter((at) => at !== undefined);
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
  const mean = (axis: 0 | 1) => points.reduce((sum, at) => sum + at[axis], 0) / points.length;
  return [mean(0), mean(1)];
}
