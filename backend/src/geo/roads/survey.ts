import {
  angleBetween,
  measureRoute,
  type LatLon,
  type RouteDoubt,
  type RoutePoint,
  type RouteSection,
} from '@otn/domain';
import { least } from '../search/nearby';
import { groupExits, type Junction } from './junctions';
import { Network } from './network';
import { between, cellsAlong, footOn, headingDeg } from './plane';
import type { Roads } from './roads';
import { labelOf, type Way } from './way';

export interface Span {
  fromM: number;
  toM: number;
}

/** A piece of a line that lies on one way of the map. */
export interface Run extends Span {
  way: Way;
}

/** A line with what the map has along it. */
export interface Survey {
  network: Network;
  route: RoutePoint[];
  /** In driving order. There is none where the line is off the map's roads. */
  runs: Run[];
  junctions: Junction[];
  /** The cells within a junction's reach of the line. */
  cells: Set<number>;
  /** The pieces that may yet be moved, and with them what lies there. */
  unsure: readonly Span[];
}

const SAMPLE_M = 40;
/** How far a recorded track may lie from the map's road. */
const REACH_M = 25;
/** A line that was made on this map. */
const EXACT_M = 0.3;
const MATCH = { widestDeg: 50, metresPerDeg: 0.15, againstM: 8, sameWayShare: 0.6 };
const JUNCTION_REACH_M = 1_200;

function wayAt(network: Network, place: LatLon, lineDeg: number, last?: Way): Way | undefined {
  if (last && footOn(last.points, place).offsetM < EXACT_M) return last;
  const best = least(network.waysNear(place, REACH_M), ({ way, foot: { index, offsetM } }) => {
    const offDeg = angleBetween(lineDeg, headingDeg(way.points[index]!, way.points[index + 1]!));
    const acrossDeg = Math.min(offDeg, 180 - offDeg);
    if (acrossDeg > MATCH.widestDeg) return Infinity;
    const againstM = way.oneWay && offDeg > 90 ? MATCH.againstM : 0;
    const cost = offsetM + acrossDeg * MATCH.metresPerDeg + againstM;
    return way === last ? cost * MATCH.sameWayShare : cost;
  });
  return best?.way;
}

/** Finds the roads of any line: one read from words, a clicked one or a recorded one. */
export function surveyLine(
  roads: Roads,
  points: readonly LatLon[],
  doubts: readonly RouteDoubt[] = [],
): Survey {
  const network = new Network(roads);
  const route = measureRoute(points);
  const runs: Run[] = [];
  for (const [index, to] of route.entries()) {
    const from = route[index - 1];
    if (!from) continue;
    const lengthM = to.chainageM - from.chainageM;
    const [count, lineDeg] = [Math.ceil(lengthM / SAMPLE_M), headingDeg(from, to)];
    for (let sample = 0; sample < count; sample++) {
      const last = runs.at(-1);
      const way = wayAt(network, between(from, to, (sample + 0.5) / count), lineDeg, last?.way);
      const fromM = from.chainageM + (lengthM * sample) / count;
      const toM = fromM + lengthM / count;
      if (last && last.way === way && fromM - last.toM < SAMPLE_M) last.toM = toM;
      else if (way) runs.push({ way, fromM, toM });
    }
  }
  const waymarks = route.filter(
    ({ chainageM }, index) =>
      Math.floor(chainageM / 500) !== Math.floor((route[index + 1]?.chainageM ?? -1) / 500),
  );
  // Mending a spelling moves nothing.
  const unsure = doubts.filter(({ code }) => code !== 'spelling');
  const cells = cellsAlong([...route.slice(0, 1), ...waymarks], JUNCTION_REACH_M);
  return {
    network,
    route,
    runs,
    cells,
    unsure,
    junctions: groupExits(roads.marksIn('junction', cells)),
  };
}

/** Joins spans in driving order that are at most `gapM` apart. */
export function joinSpans<Piece extends Span>(pieces: readonly Piece[], gapM: number): Piece[] {
  const joined: Piece[] = [];
  for (const piece of pieces) {
    const last = joined.at(-1);
    if (last && piece.fromM - last.toM <= gapM) last.toM = Math.max(last.toM, piece.toM);
    else joined.push({ ...piece });
  }
  return joined;
}

export const overlap = (a: Span, b: Span, marginM = 0): boolean =>
  a.fromM <= b.toM + marginM && b.fromM <= a.toM + marginM;

/** A road goes on through a roundabout or a square that has a name of its own. */
const SAME_ROAD_GAP_M = 300;

/** Where the line keeps to a road, by any of its numbers and names. */
export function stretchesOn({ runs }: Survey, keys: Iterable<string>): Span[] {
  const wanted = new Set(keys);
  const isOwn = ({ way }: Run) => way.keys.some((key) => wanted.has(key));
  const own = runs.filter((run) => isOwn(run) || run.way.ramp || run.way.keys.length === 0);
  // A ramp has the number of the road that it leads to. Like a nameless way, it only joins pieces.
  const main = own.filter((run) => isOwn(run) && !run.way.ramp);
  return joinSpans(own, SAME_ROAD_GAP_M).flatMap((span) => {
    const pieces = (main.length > 0 ? main : own.filter(isOwn)).filter((run) => overlap(run, span));
    return pieces[0] ? { fromM: pieces[0].fromM, toM: pieces.at(-1)!.toM } : [];
  });
}

/** The bridges and tunnels of the line, under their own name or else their road's. */
export const structuresOn = ({ runs }: Survey): RouteSection[] =>
  joinSpans(
    runs.filter(({ way }) => way.bridge || way.tunnel),
    1,
  ).map(({ way, fromM, toM }) => ({ name: way.structure || labelOf(way), fromM, toM }));
