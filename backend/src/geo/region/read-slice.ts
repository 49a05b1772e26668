import {
  boundsOf,
  isArea,
  NodeReader,
  Outbox,
  packNodes,
  readSlice,
  restrictionOf,
  shapesOfRelation,
  shapesOfWay,
  withSpool,
  type NodeFile,
  type OsmNode,
  type OsmWay,
  type Restriction,
  type Shape,
  type Slice,
  type Spool,
  type Topic,
} from '../osm';
import { isForRoadIndex } from '../roads';
import { isCutPiece } from '../routing/graph/cut-way';
import {
  isDrivable,
  isForRouting,
  limitsOfNode,
  prepareNode,
  prepareWay,
} from '../routing/graph/prepare-roads';
import { fileFindings, isNamedExit } from '../search/findings';
import { fileFeature } from '../tiles/cells';
import { shortbreadFeatures } from '../tiles/shortbread';
import type { Part } from './parts';
import { osmBlocks } from './write-osm';

// The jobs that read the extracts. Each takes one slice, and sorts what it holds for later stages.

/** All under one key, so that they stay in the extract's order. */
export const ROAD_SHAPES: Topic<Shape | Restriction> = 'road shapes';
/** Nodes whose tags matter to the ways through them, by ID. */
const KEPT_NODES: Topic<OsmNode> = 'kept nodes';
/** The IDs of the ways that areas are made of, in runs, and then the nodes of each by its ID. */
const MEMBER_IDS: Topic<number> = 'member ids';
const MEMBER_REFS: Topic<number[]> = 'member refs';
const RUN_OF_IDS = 2 ** 20;

interface Job<Type extends Slice['type']> {
  slice: Slice<Type>;
  parts: Part[];
}

type LaterJob<Type extends Slice['type']> = Job<Type> & { spool: string; nodes: NodeFile };

/** Hands shapes to the parts that are being built. */
class Sorter {
  readonly outbox = new Outbox();
  /** Rivers, forests and railways may reach far beyond what an extract was cut to. */
  readonly roadBounds = boundsOf([]);

  constructor(
    private readonly parts: Part[],
    private readonly spool?: Spool,
  ) {}

  readonly keptNodes = (ids: number[]) => this.spool?.readAmong(KEPT_NODES, ids) ?? [];

  add(shape: Shape) {
    const isRoad = isForRoadIndex(shape);
    if (isRoad && shape.type === 'line') boundsOf(shape.line, this.roadBounds);
    if (this.parts.includes('index')) {
      if (isRoad) this.outbox.put(ROAD_SHAPES, [0], shape);
      fileFindings(shape, this.keptNodes, this.outbox);
    }
    if (this.parts.includes('map')) {
      for (const feature of shortbreadFeatures(shape)) fileFeature(feature, this.outbox);
    }
  }
}

function withNodes<Result>(file: NodeFile, use: (nodes: NodeReader) => Result): Result {
  const nodes = new NodeReader(file);
  try {
    return use(nodes);
  } finally {
    nodes.close();
  }
}

export function readNodes({ slice, parts }: Job<'node'>) {
  const nodes = readSlice(slice);
  const sorter = new Sorter(parts);
  for (const node of nodes) {
    const { id, tags, lon, lat } = node;
    if (!tags) continue;
    sorter.add({ type: 'point', id, tags, at: [lon, lat] });
    if (isNamedExit(tags) || limitsOfNode(tags)) sorter.outbox.put(KEPT_NODES, [id], node);
  }
  return { chunks: sorter.outbox.chunks(), positions: packNodes(nodes) };
}

/** Relations come last in a file, so this pass finds beforehand which ways they need. */
export function listMembers({ slice }: Job<'relation'>) {
  const outbox = new Outbox();
  for (const { type, ref } of readSlice(slice)
    .filter(isArea)
    .flatMap(({ members }) => members)) {
    if (type === 'way') outbox.put(MEMBER_IDS, [Math.floor(ref / RUN_OF_IDS)], ref);
  }
  return outbox.chunks();
}

export const readWays = ({ slice, parts, ...stores }: LaterJob<'way'>) =>
  withSpool(stores.spool, (spool) =>
    withNodes(stores.nodes, (nodes) => {
      const runs = [slice.fromId, slice.toId].map((id) => Math.floor(id / RUN_OF_IDS));
      const members = new Set(spool.readAmong(MEMBER_IDS, spool.keys(MEMBER_IDS, ...runs)));
      const sorter = new Sorter(parts, spool);
      const roads: OsmWay[] = [];
      for (const way of readSlice(slice)) {
        const { id, refs, tags } = way;
        if (members.has(id)) sorter.outbox.put(MEMBER_REFS, [id], refs);
        const shapes = shapesOfWay(way, nodes);
        for (const shape of shapes) sorter.add(shape);
        const [first] = shapes;
        if (!parts.includes('graph') || first?.type !== 'line' || !isDrivable(first.tags)) continue;
        roads.push(...prepareWay({ ...way, tags: tags! }, first.line[0]!, sorter.keptNodes(refs)));
        for (const ref of refs) nodes.mark(ref);
      }
      return {
        chunks: sorter.outbox.chunks(),
        roadBounds: sorter.roadBounds,
        forGraph: osmBlocks(roads.filter((road) => !isCutPiece(road))),
        cutPieces: osmBlocks(roads.filter(isCutPiece)),
      };
    }),
  );

export const readRelations = ({ slice, parts, ...stores }: LaterJob<'relation'>) =>
  withSpool(stores.spool, (spool) =>
    withNodes(stores.nodes, (nodes) => {
      const relations = readSlice(slice);
      const sorter = new Sorter(parts);
      const refsOf = (id: number) => spool.readAmong(MEMBER_REFS, [id])[0] ?? [];
      for (const relation of relations) {
        const restriction = restrictionOf(relation);
        if (restriction) sorter.outbox.put(ROAD_SHAPES, [0], restriction);
        if (!isArea(relation)) continue;
        for (const shape of shapesOfRelation(relation, refsOf, nodes)) sorter.add(shape);
      }
      return {
        chunks: sorter.outbox.chunks(),
        forGraph: osmBlocks(relations.filter(isForRouting)),
      };
    }),
  );

/** Once the ways have marked theirs. Valhalla is much quicker without all the others. */
export const readRoadNodes = ({ slice, nodes: file }: LaterJob<'node'>) =>
  withNodes(file, (nodes) =>
    osmBlocks(
      readSlice(slice)
        .filter(({ id }) => nodes.isMarked(id))
        .map(prepareNode),
    ),
  );
