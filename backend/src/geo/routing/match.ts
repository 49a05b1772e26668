import { Readable } from 'node:stream';
import { distanceM, placeAt, routeLengthM, type LatLon, type RoutePoint } from '@otn/domain';
import { MAX_ROUTE_M, RoutingError } from './routing-error';
import { bestMatch } from './trace';
import type { MatchAnswer, MatchedEdge } from './valhalla/answers.types';
import type { Valhalla } from './valhalla/client';

const SAMPLE_M = 25;
const CLOSEST_SAMPLE_M = 10;
/** A stretch is straight if its ends are this share of its length apart. */
const STRAIGHT = 0.98;
/** Far under Valhalla's 200 km, and quick enough for other requests to get their turn. */
const CHUNK_M = 20_000;
const CHUNKS_AT_ONCE = 2;
/** Matched beyond both ends of a chunk, so that a junction at its end is seen whole. */
const OVERLAP_M = 1_000;
/** Anything shorter is a road that the line only crosses. */
const MIN_SAMPLES = 4;

export interface Span {
  fromM: number;
  toM: number;
}

export interface MatchedRoad extends MatchedEdge, Span {
  /** As the map draws it. */
  line: LatLon[];
}

/** A stretch of the line that follows connected roads. */
export interface Piece extends Span {
  roads: MatchedRoad[];
  /** The request that matches it, and the chainage at which that request's shape starts. */
  query: object;
  queryFromM: number;
}

/**
 * Samples from `fromM` up to `toM`, closer where the line bends: a small roundabout must hold
 * enough of them to tell which way round the line goes.
 */
function samplesBetween(route: readonly RoutePoint[], fromM: number, toM: number): number[] {
  const chordM = distanceM(placeAt(route, fromM), placeAt(route, toM));
  if (toM - fromM < 2 * CLOSEST_SAMPLE_M || chordM > STRAIGHT * (toM - fromM)) return [fromM];
  const middleM = (fromM + toM) / 2;
  return [...samplesBetween(route, fromM, middleM), ...samplesBetween(route, middleM, toM)];
}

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
  const answer = await bestMatch(valhalla, route, samplesM);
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
  const { line, chainagesM, query } = answer;
  const roads = answer.edges.map((edge) => {
    const { begin_shape_index: begin, end_shape_index: end } = edge;
    return {
      ...edge,
      fromM: chainagesM[begin]!,
      toM: chainagesM[end]!,
      line: line.slice(begin, end + 1),
    };
  });
  return [{ fromM, toM, roads, query, queryFromM: fromM }];
}

function clip<Part extends Span>(parts: Part[], { fromM, toM }: Span): Part[] {
  return parts
    .map((part) => ({ ...part, fromM: Math.max(fromM, part.fromM), toM: Math.min(toM, part.toM) }))
    .filter((part) => part.toM > part.fromM);
}

async function matchChunk(valhalla: Valhalla, route: readonly RoutePoint[], fromM: number) {
  const lengthM = routeLengthM(route);
  const chunk = { fromM, toM: Math.min(lengthM, fromM + CHUNK_M) };
  const firstM = Math.max(0, chunk.fromM - OVERLAP_M);
  const spanM = Math.min(lengthM, chunk.toM + OVERLAP_M) - firstM;
  const steps = Math.ceil(spanM / SAMPLE_M);
  const atStep = (step: number) => firstM + (spanM * step) / steps;
  const samplesM = Array.from({ length: steps }, (_, step) =>
    samplesBetween(route, atStep(step), atStep(step + 1)),
  ).flat();
  samplesM.push(atStep(steps));
  const pieces = clip(await matchSamples(valhalla, route, samplesM), chunk);
  return {
    ...chunk,
    pieces: pieces.map((piece) => ({ ...piece, roads: clip(piece.roads, piece) })),
  };
}

/**
 * A line in chunks, each with its stretches that follow the map's roads, at the line's chainage.
 * The next ones are matched while the caller works on one.
 */
export function matchLine(
  valhalla: Valhalla,
  route: readonly RoutePoint[],
): AsyncIterable<Span & { pieces: Piece[] }> {
  const lengthM = routeLengthM(route);
  if (!(lengthM <= MAX_ROUTE_M)) throw new RoutingError('tooLong');
  const startsM = Array.from(
    { length: Math.ceil(lengthM / CHUNK_M) },
    (_, index) => index * CHUNK_M,
  );
  return Readable.from(startsM).map((fromM: number) => matchChunk(valhalla, route, fromM), {
    concurrency: CHUNKS_AT_ONCE,
  });
}
