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
import type { Driven, Visit } from './moves';
import { searchSteps, type EndHint } from './search';
import { findSteps } from './steps';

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

/** The line that keeps to a text's roads in their order, and what a person has to check on it. */
export function findLine(roads: Roads, words: RouteWords): LineFromWords {
  const found = findSteps(roads, words);
  const { steps } = found;
  const [start, end] = [hintOf(roads, words.start), hintOf(roads, words.end)];
  const [last, ...otherEnds] = steps[0] ? searchSteps(new Network(roads), steps, start, end) : [];
  const visits: Visit[] = [];
  for (let visit = last; visit; visit = visit.previous) visits.push(visit);
  visits.reverse();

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
  if (points.length < 2 || points.length > LIMITS.routePoints) {
    return { points: [], doubts: [noLine('')] };
  }
  const route = measureRoute(points);
  const lengthM = routeLengthM(route);
  const line = visits.map((visit, index): Driven => ({
    visit,
    fromM: route[ends[index - 1] ?? 0]!.chainageM,
    toM: route[ends[index]!]!.chainageM,
  }));

  const doubts = doubtsOf(line, found, end.at ? [] : otherEnds, start.at !== undefined);
  const isMissed = ({ at }: EndHint, point: LatLon) => !at || apartM(at, point) > END_REACH_M;
  if (isMissed(start, points[0]!)) {
    const toM = Math.max(END_DOUBT_M, line.findLast(({ visit }) => visit.step === 0)?.toM ?? 0);
    doubts.push({ code: 'start', fromM: 0, toM, words: steps[0]!.item.words });
  }
  const lastStreetM = line.find(({ visit }) => visit.step === last!.step)!.fromM;
  const atEnd = { fromM: Math.min(lastStreetM, lengthM - END_DOUBT_M), toM: lengthM };
  if (unreached) doubts.push({ ...noLine(unreached.item.words), ...atEnd });
  else if (isMissed(end, points.at(-1)!)) {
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
