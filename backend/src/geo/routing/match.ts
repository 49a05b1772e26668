import { placeAt, routeLengthM, type LatLon, type RoutePoint } from '@otn/domain';
import pLimit from 'p-limit';
import { chainagesAlong } from './project';
import { MAX_ROUTE_M, RoutingError } from './routing-error';
import type { MatchAnswer, MatchedEdge } from './valhalla/answers.types';
import { decodeShape, type Valhalla } from './valhalla/client';

const SAMPLE_M = 25;
/** Far under Valhalla's 200 km, and quick enough for other requests to get their turn. */
const CHUNK_M = 20_000;
/** Matched beyond both ends of a chunk, so that a junction at its end is seen whole. */
const OVERLAP_M = 1_000;
/** Anything shorter is a road that the line only crosses. */
const MIN_SAMPLES = 4;

/** The authority has approved the line, whatever the map says against it. */
export const APPROVED = {
  costing: 'truck',
  costing_options: {
    truck: { ignore_restrictions: true, ignore_access: true, ignore_oneways: true },
  },
};
const MATCHING = {
  ...APPROVED,
  shape_match: 'map_snap',
  trace_options: { search_radius: 20, gps_accuracy: 5 },
};
const ATTRIBUTES = [
  'shape',
  'matched.type',
  'matched.begin_route_discontinuity',
  ...['id', 'way_id', 'names', 'use', 'bridge', 'roundabout'].map((name) => `edge.${name}`),
  'edge.begin_shape_index',
  'edge.end_shape_index',
];

/** Matching gets two of Node's four I/O threads at most. Routes and files need the others. */
export const inTurn = pLimit(2);

export interface Span {
  fromM: number;
  toM: number;
}

export interface MatchedRoad extends MatchedEdge, Span {
  /** A place on the road itself, away from its junctions. */
  middle: LatLon;
}

/** A stretch of the line that follows connected roads. */
export interface Piece extends Span {
  roads: MatchedRoad[];
  /** The request that matches it, and the chainage at which that request's shape starts. */
  query: object;
  queryFromM: number;
}

/** Gives `undefined` where the line follows no road of the map. */
export const unlessUnmatched = (error: unknown) => {
  if (error instanceof RoutingError && error.code !== 'unavailable') return undefined;
  throw error;
};

function connectedRuns(samplesM: number[], points: MatchAnswer['matched_points']): number[][] {
  const runs: number[][] = [[]];
  points.forEach(({ type, begin_route_discontinuity: breaksAfter }, index) => {
    if (type !== 'unmatched') runs.at(-1)!.push(samplesM[index]!);
    if (type === 'unmatched' || breaksAfter) runs.push([]);
  });
  return runs;
}

async function matchSamples(
  valhalla: Valhalla,
  route: readonly RoutePoint[],
  samplesM: number[],
): Promise<Piece[]> {
  const shape = samplesM.map((atM) => placeAt(route, atM)).map(({ lat, lon }) => ({ lat, lon }));
  const query = { ...MATCHING, shape };
  const filters = { action: 'include', attributes: ATTRIBUTES };
  const answer = await inTurn(() => valhalla('trace_attributes', { ...query, filters })).catch(
    unlessUnmatched,
  );
  if (!answer) return [];

  const runs = connectedRuns(samplesM, answer.matched_points);
  if (runs[0]!.length < samplesM.length) {
    const pieces: Piece[] = [];
    for (const run of runs.filter(({ length }) => length >= MIN_SAMPLES)) {
      pieces.push(...(await matchSamples(valhalla, route, run)));
    }
    return pieces;
  }

  const [fromM, toM] = [samplesM[0]!, samplesM.at(-1)!];
  const line = decodeShape(answer.shape);
  const chainagesM = chainagesAlong(route, line, fromM);
  const roads = answer.edges.map((edge) => {
    const { begin_shape_index: begin, end_shape_index: end } = edge;
    const index = Math.floor((begin + end - 1) / 2);
    const [a, b] = [line[Math.max(begin, index)]!, line[index + 1]!];
    const middle = { lat: (a.lat + b.lat) / 2, lon: (a.lon + b.lon) / 2 };
    return { ...edge, fromM: chainagesM[begin]!, toM: chainagesM[end]!, middle };
  });
  return [{ fromM, toM, roads, query, queryFromM: fromM }];
}

function clip<Part extends Span>(parts: Part[], { fromM, toM }: Span): Part[] {
  return parts
    .map((part) => ({ ...part, fromM: Math.max(fromM, part.fromM), toM: Math.min(toM, part.toM) }))
    .filter((part) => part.toM > part.fromM);
}

/** A line in chunks, each with its stretches that follow the map's roads, at the line's chainage. */
export async function* matchLine(valhalla: Valhalla, route: readonly RoutePoint[]) {
  const lengthM = routeLengthM(route);
  if (!(lengthM <= MAX_ROUTE_M)) throw new RoutingError('tooLong');
  for (let fromM = 0; fromM < lengthM; fromM += CHUNK_M) {
    const chunk = { fromM, toM: Math.min(lengthM, fromM + CHUNK_M) };
    const firstM = Math.max(0, chunk.fromM - OVERLAP_M);
    const spanM = Math.min(lengthM, chunk.toM + OVERLAP_M) - firstM;
    const steps = Math.ceil(spanM / SAMPLE_M);
    const samplesM = Array.from(
      { length: steps + 1 },
      (_, step) => firstM + (spanM * step) / steps,
    );
    const pieces = clip(await matchSamples(valhalla, route, samplesM), chunk);
    yield {
      ...chunk,
      pieces: pieces.map((piece) => ({ ...piece, roads: clip(piece.roads, piece) })),
    };
  }
}
