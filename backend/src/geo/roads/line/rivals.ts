import type { LatLon, RouteDoubt } from '@otn/domain';
import { groupBy } from '../../search/nearby';
import { between, footOn } from '../plane';
import type { Span } from '../survey';
import { labelOf } from '../way';
import { UNREMARKED_STRAY_M, type Driven, type Visit } from './moves';
import type { Step } from './steps';

/** Ways that stay this close are lanes of one road. */
const SAME_ROAD_M = 22;
/** Another way fits too if it costs at most this much more than the piece that it replaces. */
const RIVAL = { more: 300, share: 1, roundaboutWayShare: 0.15 };
/** With no position for an end, nothing but length speaks for one way onto its street. */
const OPEN_END_RIVAL = 5_000;
/** A way over ramps that is this many times as long takes a loop more. */
const LOOP_FACTOR = 1.5;

const lengthM = (visits: Visit[]) => visits.reduce((sum, { edge }) => sum + edge.lengthM, 0);

/** Where the line keeps to the text, it takes a loop more, or leaves by one ramp to come back. */
const isRoundaboutWay = (rival: Visit[], chosen: Visit[]) =>
  chosen.every(({ standing }) => standing !== 'stray') &&
  rival.some(({ edge }) => edge.way.ramp) &&
  (lengthM(rival) > LOOP_FACTOR * lengthM(chosen) ||
    chosen.every(({ edge, step }) => !edge.way.ramp && step === chosen[0]!.step));

/** From the first to the last place at which a piece of the line is not on another way. */
function apartFrom(piece: Driven[], other: Visit[]): Span | undefined {
  const points = other.flatMap(({ edge }) => edge.points);
  const edges = new Set(other.map(({ edge }) => edge));
  const isOff = (place: LatLon) => footOn(points, place).offsetM > SAME_ROAD_M;
  const isApart = ({ visit: { edge } }: Driven) =>
    !edges.has(edge) &&
    edge.points.some(
      (point, at, all) => isOff(point) || (at > 0 && isOff(between(all[at - 1]!, point, 0.5))),
    );
  const first = piece.find(isApart);
  return first && { fromM: first.fromM, toM: piece.findLast(isApart)!.toM };
}

/** The pieces of the line for which another way fits the text about as well. */
export function rivalries(line: Driven[], steps: Step[], otherEnds: Visit[], hasStart: boolean) {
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
    const isFarFetched =
      !isOpen &&
      isRoundaboutWay(
        own,
        piece.map(({ visit }) => visit),
      );
    const share = isFarFetched ? RIVAL.roundaboutWayShare : RIVAL.share;
    const margin = (isFarFetched ? 0 : RIVAL.more) + share * (cost - (fork?.cost ?? 0));
    if (rival.cost - cost > Math.max(margin, isOpen ? OPEN_END_RIVAL : 0)) return [];
    if (own.some(({ fault, strayM }) => fault || (isOpen && strayM > UNREMARKED_STRAY_M)))
      return [];

    // Where on an end's street the route stops is a doubt of its own.
    const other = own.filter((visit) => fork || visit.step > 0).reverse();
    const apart = apartFrom(
      piece.filter(
        ({ visit }) => (fork || visit.step > 0) && !(isEnd && visit === line.at(-1)!.visit),
      ),
      [fork ?? own.at(-1)!, ...other],
    );
    if (!apart) return [];
    const { words } = steps[step]!.item;
    if (!isOpen) return [{ code: 'twoWays', ...apart, words }];
    // A house number would settle it, so it is a part of that end's doubt.
    return isEnd
      ? [{ code: 'end', fromM: apart.fromM, toM: Infinity, words }]
      : [{ code: 'start', fromM: 0, toM: apart.toM, words: steps[0]!.item.words }];
  });
}

/**
 * The pieces of the line that are a detour if the text leaves out a road.
 * @param other the cheapest way that may take one such road between any two steps
 */
export function shortcuts(line: Driven[], other: Visit[]): RouteDoubt[] {
  const passes = groupBy(line.keys(), (index) => line[index]!.visit.edge);
  const doubts: RouteDoubt[] = [];
  /** Where the two were last together, on each, and what the other had saved by then. */
  let [forkAt, from, saved] = [-1, 0, 0];
  for (const [index, visit] of other.entries()) {
    const isEnd = index === other.length - 1 && visit.step === line.at(-1)!.visit.step;
    const joinAt = isEnd ? line.length - 1 : passes.get(visit.edge)?.find((at) => at > forkAt);
    if (joinAt === undefined) continue;
    const own = other.slice(from, index + 1);
    const road = own.slice(1).find(({ omitted }) => omitted)?.omitted;
    const savedNow = line[joinAt]!.visit.cost - visit.cost;
    const apart = road && savedNow > saved && apartFrom(line.slice(forkAt + 1, joinAt + 1), own);
    if (apart) doubts.push({ code: 'shortcut', ...apart, words: labelOf(road) });
    [forkAt, from, saved] = [joinAt, index, savedNow];
  }
  return doubts;
}
