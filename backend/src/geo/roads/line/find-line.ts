import {
  LIMITS,
  measureRoute,
  routeLengthM,
  type LatLon,
  type LineFromWords,
  type RouteDoubt,
} from '@otn/domain';
import { Network } from '../network';
import { apartM, footOn } from '../plane';
import type { Roads } from '../roads';
import { labelKey } from '../way';
import type { RouteEnd, RouteWords } from '../words.types';
import { doubtsOf, tidyDoubts } from './doubts';
import { wayTo, type Driven, type Visit } from './moves';
import { shortcuts } from './rivals';
import { searchOf, type EndHint } from './search';
import { findSteps, type Step } from './steps';

/** A yard's coordinates lie beside its street. */
const END_REACH_M = 150;
/** An end whose place is not known has its street marked, and at least this much. */
const END_DOUBT_M = 50;

const hintOf = (roads: Roads, { at, town }: RouteEnd): EndHint => ({
  at,
  towns: town ? roads.marksNamed('town', labelKey(town)) : [],
});

const noLine = (words: string): RouteDoubt => ({ code: 'noLine', fromM: 0, toM: 0, words });

/** Each visit's points, with the first and last cut at the route's ends. */
function piecesOf(visits: Visit[], start?: LatLon, end?: LatLon): LatLon[][] {
  const pieces = visits.map(({ edge }) => edge.points);
  if (start) {
    const { index, lat, lon } = footOn(pieces[0]!, start);
    pieces[0] = [{ lat, lon }, ...pieces[0]!.slice(index + 1)];
  }
  if (end) {
    const { index, lat, lon } = footOn(pieces.at(-1)!, end);
    pieces.push([...pieces.pop()!.slice(0, index + 1), { lat, lon }]);
  }
  return pieces;
}

/** The line that keeps to the steps in their order, with the search that found it. */
export function traceLine(network: Network, steps: Step[], { start, end }: RouteWords) {
  const { roads } = network;
  const search = searchOf(network, steps, hintOf(roads, start), hintOf(roads, end));
  const [last, ...otherEnds] = search(false);
  const visits = wayTo(last);
  const unreached = steps[(last?.step ?? -1) + 1];
  const points: LatLon[] = [];
  const ends = piecesOf(visits, last && start.at, last && !unreached ? end.at : undefined).map(
    (piece) => {
      for (const point of piece) {
        if (points.length === 0 || apartM(points.at(-1)!, point) > 0) points.push(point);
      }
      return points.length - 1;
    },
  );
  if (points.length < 2 || points.length > LIMITS.routePoints) return undefined;
  const route = measureRoute(points);
  const line = visits.map((visit, index): Driven => ({
    visit,
    fromM: route[ends[index - 1] ?? 0]!.chainageM,
    toM: route[ends[index]!]!.chainageM,
  }));
  return { points, route, line, unreached, otherEnds, search };
}

/** An end has no position, or the line stops further from it than its street does. */
function isMissed(network: Network, { keys }: Step, { at }: RouteEnd, point: LatLon): boolean {
  if (!at || apartM(at, point) > END_REACH_M) return true;
  const nearer = network.waysNear(at, Math.max(0, apartM(at, point) - END_DOUBT_M));
  return nearer.some(({ way }) => way.keys.some((key) => keys.has(key)));
}

/** The line that keeps to a text's roads in their order, and what a person has to check on it. */
export function findLine(roads: Roads, words: RouteWords): LineFromWords {
  const found = findSteps(roads, words);
  const { steps } = found;
  const network = new Network(roads);
  const traced = traceLine(network, steps, words);
  if (!traced) return { points: [], doubts: [noLine('')] };
  const { points, route, line, unreached, otherEnds, search } = traced;
  const lengthM = routeLengthM(route);

  const doubts = doubtsOf(line, found, otherEnds, words.start.at !== undefined);
  if (!unreached) doubts.push(...shortcuts(line, wayTo(search(true)[0])));
  if (isMissed(network, steps[0]!, words.start, points[0]!)) {
    const toM = Math.max(END_DOUBT_M, line.findLast(({ visit }) => visit.step === 0)?.toM ?? 0);
    doubts.push({ code: 'start', fromM: 0, toM, words: steps[0]!.item.words });
  }
  const lastStreetM = line.find(({ visit }) => visit.step === line.at(-1)!.visit.step)!.fromM;
  const atEnd = { fromM: Math.min(lastStreetM, lengthM - END_DOUBT_M), toM: lengthM };
  if (unreached) doubts.push({ ...noLine(unreached.item.words), ...atEnd });
  else if (isMissed(network, steps.at(-1)!, words.end, points.at(-1)!)) {
    doubts.push({ code: 'end', ...atEnd, words: steps.at(-1)!.item.words });
  }
  return {
    points,
    doubts: tidyDoubts(doubts, lengthM).map((doubt) => ({
      ...doubt,
      words: doubt.words.slice(0, LIMITS.lineChars),
    })),
  };
}
