import type { RouteDoubt } from '@otn/domain';
import { footOn } from '../plane';
import { labelOf } from '../way';
import type { Visit } from './moves';
import type { Aside, Step } from './steps';

/** A visit of the line that was chosen, with its chainage. */
export interface Driven {
  visit: Visit;
  fromM: number;
  toM: number;
}

/** Texts leave out a few metres of a square or a crossing. */
const UNREMARKED_STRAY_M = 250;
/** A doubt about one spot covers this much to each side. */
const SPOT_M = 60;
/** Ways that stay this close are lanes of one road. */
const SAME_ROAD_M = 22;
/** Another way fits too if it costs at most this much more than the piece that it replaces. */
const RIVAL = { more: 60, share: 0.2 };
/** With no position for an end, nothing but length speaks for one way onto its street. */
const OPEN_END_RIVAL = 1_500;

function strays(line: Driven[]): RouteDoubt[] {
  const doubts: RouteDoubt[] = [];
  let run: Driven[] = [];
  for (const driven of [...line, undefined]) {
    if (driven?.visit.standing === 'stray') run.push(driven);
    if (driven && driven.visit.standing !== 'named') continue;
    if (run.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0) > UNREMARKED_STRAY_M) {
      const labels = new Set(run.map(({ visit }) => labelOf(visit.edge.way)).filter(Boolean));
      const words = [...labels].join(', ');
      doubts.push({ code: 'unnamedRoad', fromM: run[0]!.fromM, toM: run.at(-1)!.toM, words });
    }
    run = [];
  }
  return doubts;
}

/** The pieces of the line for which another way fits the text about as well. */
function rivalries(line: Driven[], steps: Step[], otherEnds: Visit[], hasStart: boolean) {
  const indexOf = new Map(line.map(({ visit }, index) => [visit, index]));
  const contests = line.flatMap(({ visit }, index) =>
    (visit.rivals ?? []).map((rival) => ({ rival, index, isEnd: false })),
  );
  contests.push(...otherEnds.map((rival) => ({ rival, index: line.length - 1, isEnd: true })));

  return contests.flatMap(({ rival, index, isEnd }): RouteDoubt[] => {
    const own: Visit[] = [];
    let fork: Visit | undefined = rival;
    for (; fork && !indexOf.has(fork); fork = fork.previous) own.push(fork);
    const piece = line.slice(fork ? indexOf.get(fork)! + 1 : 0, index + 1);
    if (piece.length === 0) return [];
    const { cost, step } = line[index]!.visit;
    const isOpen = isEnd || (!fork && !hasStart);
    const margin = RIVAL.more + RIVAL.share * (cost - (fork?.cost ?? 0));
    if (rival.cost - cost > Math.max(margin, isOpen ? OPEN_END_RIVAL : 0)) return [];
    if (own.some(({ fault, standing }) => fault || (isOpen && standing === 'stray'))) return [];

    // Where on an end's street the route stops is a doubt of its own.
    const other = own.filter((visit) => fork || visit.step > 0).reverse();
    const points = [...(fork ? [fork] : own.slice(-1)), ...other].flatMap(
      ({ edge }) => edge.points,
    );
    const apart = piece.filter(
      ({ visit }) =>
        (fork || visit.step > 0) &&
        !(isEnd && visit === line.at(-1)!.visit) &&
        visit.edge.points.some((point) => footOn(points, point).offsetM > SAME_ROAD_M),
    );
    if (apart.length === 0) return [];
    const { words } = steps[step]!.item;
    return [{ code: 'twoWays', fromM: apart[0]!.fromM, toM: apart.at(-1)!.toM, words }];
  });
}

function asideDoubts(line: Driven[], steps: Step[], index: number, asides: Aside[]): RouteDoubt[] {
  const own = line.filter(({ visit }) => visit.step === index);
  const next = line.filter(({ visit }) => visit.step === index + 1);
  const lastNamed = own.findLast(({ visit }) => visit.standing === 'named') ?? own[0];
  const [leftM, joinedM] = [lastNamed?.toM ?? 0, own.at(-1)?.toM ?? 0];
  return asides.map(({ code, words, allows }) => {
    if (allows !== 'anyRoad' || code !== 'unknownRoad') {
      return { code, words, fromM: leftM - SPOT_M, toM: joinedM + SPOT_M };
    }
    // A missing road may leave the one before it anywhere, and join the next one anywhere.
    const isJunction = (steps[index + 1]?.junctions.length ?? 0) > 0;
    const toM = (isJunction ? next[0] : next.at(-1))?.toM ?? joinedM;
    return { code, words, fromM: own[0]?.fromM ?? 0, toM };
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
  const guesses = [...strays(line), ...rivalries(line, steps, otherEnds, hasStart)];
  return [...faults, ...respelt, ...asides, ...guesses.filter((doubt) => !isExplained(doubt))];
}
