import { angleBetween, type RouteDoubt } from '@otn/domain';
import { groupBy } from '../../search/nearby';
import type { Edge } from '../network';
import { apartM, footOn } from '../plane';
import { labelOf } from '../way';
import { carries, UNREMARKED_STRAY_M, type Driven, type Visit } from './moves';
import { rivalries } from './rivals';
import type { Aside, Step } from './steps';

/** A doubt about one spot covers this much to each side. */
const SPOT_M = 60;
/** Out and back on one road: its two passes lie this near, for at least this long. */
const DOUBLING = { apartM: 45, lengthM: 250 };

/** Between two junctions, their motorway is as good as named. */
const isOnText = ({ visit: { standing, edge } }: Driven) =>
  standing === 'named' || (standing === 'link' && edge.way.rank === 0 && !edge.way.ramp);

/**
 * All that a gap in the text after a step leaves open. A missing road may leave that step's road
 * anywhere, in either direction, and join the next one anywhere.
 */
function aroundGap(line: Driven[], steps: Step[], step: number) {
  const isRoad = (each: Driven) => isOnText(each) && !each.visit.edge.way.ramp;
  const isJunction = (index: number) => (steps[index]?.junctions.length ?? 0) > 0;
  // On a way with two of the text's names, the step may have begun already.
  const isOwn = ({ visit }: Driven) =>
    step >= 0 && !isJunction(step) && carries(steps[step]!, visit.edge);
  const before = line.findLast((each) => each.visit.step < step && isRoad(each) && !isOwn(each));
  const after = line.find(
    (each) => each.visit.step > step + (isJunction(step + 1) ? 0 : 1) && isRoad(each),
  );
  return { fromM: before?.toM ?? 0, toM: after?.fromM ?? line.at(-1)!.toM };
}

/** The steps on which the line turns back, though the text does not say so. */
function doublings(line: Driven[], steps: Step[]): RouteDoubt[] {
  return [...groupBy(line, ({ visit }) => visit.step)].flatMap(([step, own]): RouteDoubt[] => {
    const edges = own.map(({ visit }) => visit.edge).filter(({ way }) => !way.ramp);
    const lengthM = (some: Edge[]) => some.reduce((sum, edge) => sum + edge.lengthM, 0);
    const crowM = edges[0] ? apartM(edges[0].points[0]!, edges.at(-1)!.points.at(-1)!) : 0;
    if (lengthM(edges) < 1.3 * crowM + 2 * DOUBLING.lengthM) return [];
    const isOpposite = (edge: Edge, other: Edge) =>
      edge.way !== other.way &&
      angleBetween(edge.startDeg, other.endDeg) > 150 &&
      [edge.points[0]!, edge.points.at(-1)!].some(
        (end) => footOn(other.points, end).offsetM < DOUBLING.apartM,
      );
    const back = edges.filter(
      (edge) => edge.way.oneWay && edges.some((other) => isOpposite(edge, other)),
    );
    if (lengthM(back) < 2 * DOUBLING.lengthM) return [];
    return [
      { code: 'turningBack', words: steps[step]!.item.words, ...aroundGap(line, steps, step) },
    ];
  });
}

function strays(line: Driven[], steps: Step[]): RouteDoubt[] {
  const doubts: RouteDoubt[] = [];
  let run: Driven[] = [];
  for (const driven of [...line, undefined]) {
    if (driven?.visit.standing === 'stray') run.push(driven);
    if (driven && !isOnText(driven)) continue;
    if (run.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0) > UNREMARKED_STRAY_M) {
      const labels = new Set(run.map(({ visit }) => labelOf(visit.edge.way)).filter(Boolean));
      const words = [...labels].join(', ');
      doubts.push({ code: 'unnamedRoad', words, ...aroundGap(line, steps, run[0]!.visit.step) });
    }
    run = [];
  }
  return doubts;
}

function asideDoubts(line: Driven[], steps: Step[], index: number, asides: Aside[]): RouteDoubt[] {
  const own = line.filter(({ visit }) => visit.step === index);
  const joinedM = line.findLast(({ visit }) => visit.step <= index)?.toM ?? 0;
  const leftM =
    own.findLast(({ visit }) => visit.standing === 'named')?.toM ?? own[0]?.fromM ?? joinedM;
  return asides.map(({ code, words, allows }) => {
    if (allows !== 'anyRoad' || code !== 'unknownRoad') {
      return { code, words, fromM: leftM - SPOT_M, toM: joinedM + SPOT_M };
    }
    return { code, words, ...aroundGap(line, steps, index) };
  });
}

/** Joins doubts of one kind that overlap, and holds all to the line. */
export function tidyDoubts(doubts: RouteDoubt[], lengthM: number): RouteDoubt[] {
  const onLine = (metres: number) => Math.min(lengthM, Math.max(0, metres));
  const tidy: RouteDoubt[] = [];
  for (const doubt of doubts.toSorted((a, b) => a.fromM - b.fromM)) {
    const [fromM, toM] = [onLine(doubt.fromM), onLine(doubt.toM)];
    const same = tidy.findLast(
      ({ code, words }) => code === doubt.code && (code === 'twoWays' || words === doubt.words),
    );
    if (same && same.toM >= fromM) same.toM = Math.max(same.toM, toM);
    else tidy.push({ ...doubt, fromM, toM });
  }
  return tidy;
}

/** @param otherEnds the other ways onto the last street, if the route's end has no position */
export function doubtsOf(
  line: Driven[],
  { before, steps }: { before: Aside[]; steps: Step[] },
  otherEnds: Visit[],
  hasStart: boolean,
): RouteDoubt[] {
  const faults = line.flatMap(({ visit: { fault, step }, fromM, toM }): RouteDoubt[] => {
    const isStated = [step - 1, step].some((at) => steps[at]?.after.some(({ allows }) => allows));
    if (!fault || (fault === 'manoeuvre' && isStated)) return [];
    const { words } = steps[step]!.item;
    if (fault === 'turn') {
      // The line may have come from the wrong side, having joined the road before at a wrong place.
      const [joined, turned] = [2, 1].map((back) => aroundGap(line, steps, step - back));
      return [{ code: fault, words, fromM: joined!.fromM, toM: turned!.toM }];
    }
    return [{ code: fault, words, fromM: fromM - SPOT_M, toM: Math.min(toM, fromM + 500) }];
  });
  const respelt = steps.flatMap(({ isRespelt, item: { words } }, index): RouteDoubt[] => {
    const own = line.filter(({ visit }) => visit.step === index);
    if (!isRespelt || own.length === 0) return [];
    const fromM = own[0]!.fromM;
    return [{ code: 'spelling', words, fromM, toM: Math.min(own.at(-1)!.toM, fromM + 500) }];
  });
  const asides = [before, ...steps.map(({ after }) => after)].flatMap((each, index) =>
    asideDoubts(line, steps, index - 1, each),
  );
  const isExplained = ({ fromM, toM }: RouteDoubt) =>
    asides.some((aside) => aside.fromM <= fromM && aside.toM >= toM);
  const guesses = [
    ...strays(line, steps),
    ...doublings(line, steps),
    ...rivalries(line, steps, otherEnds, hasStart),
  ];
  return [...faults, ...respelt, ...asides, ...guesses.filter((doubt) => !isExplained(doubt))];
}
