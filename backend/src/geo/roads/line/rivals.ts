import { turnDeg, type RouteDoubt } from '@otn/domain';
import { footOn, headingDeg } from '../plane';
import { UNREMARKED_STRAY_M, type Driven, type Visit } from './moves';
import type { Step } from './steps';

/** Ways that stay this close are lanes of one road. */
const SAME_ROAD_M = 22;
/** Another way fits too if it costs at most this much more than the piece that it replaces. */
const RIVAL = { more: 300, share: 1, roundaboutWayShare: 0.15 };
/** With no position for an end, nothing but length speaks for one way onto its street. */
const OPEN_END_RIVAL = 5_000;

const windingDeg = (visits: Visit[]) =>
  visits.reduce(
    (sum, { edge, previous }) =>
      edge.points.slice(1).reduce(
        ({ deg, total }, point, index) => {
          const next = headingDeg(edge.points[index]!, point);
          return { deg: next, total: total + turnDeg(deg, next) };
        },
        { deg: previous?.edge.endDeg ?? edge.startDeg, total: sum },
      ).total,
    0,
  );

/** It takes a loop more, or leaves the road by one ramp to come back by another. */
const isRoundaboutWay = (rival: Visit[], chosen: Visit[]) =>
  Math.abs(windingDeg(rival)) > Math.abs(windingDeg(chosen)) + 270 ||
  (rival.some(({ edge }) => edge.way.ramp) &&
    chosen.every(({ edge, step }) => !edge.way.ramp && step === chosen[0]!.step));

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
        own.toReversed(),
        piece.map(({ visit }) => visit),
      );
    const share = isFarFetched ? RIVAL.roundaboutWayShare : RIVAL.share;
    const margin = (isFarFetched ? 0 : RIVAL.more) + share * (cost - (fork?.cost ?? 0));
    if (rival.cost - cost > Math.max(margin, isOpen ? OPEN_END_RIVAL : 0)) return [];
    if (own.some(({ fault, strayM }) => fault || (isOpen && strayM > UNREMARKED_STRAY_M)))
      return [];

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
