import type { LatLon } from '@otn/domain';
import TinyQueue from 'tinyqueue';
import { least } from '../../search/nearby';
import { isReverse, type Edge, type Network } from '../network';
import { apartM, footOn, lengthBeyondM, middleOfCell } from '../plane';
import { guidesOf, restFrom, type Guide, type Target } from './guide';
import {
  begins,
  carries,
  isFree,
  isTooSmall,
  move,
  plainCostPerM,
  type Stage,
  type Visit,
} from './moves';
import type { Step } from './steps';

/** What is known of where the route begins or ends. */
export interface EndHint {
  at?: LatLon;
  /** The towns of the address's name, to tell streets of one name apart. */
  towns: LatLon[];
}

/** A stage goes on until its ways cost this much more than the best one to the next step. */
const BEAM = 6_000;
const FREE_BEAM = 2_000;
/**
 * A search that needs more has lost its way. A kilometre of named roads takes about 110,
 * and twice that where roads may be left out.
 */
const MOST_VISITS = 250_000;
const MOST_TARGETS = 48;
const MOST_FIRST_CELLS = 150;
/** With no position for the start, streets of its name are tried this much further away… */
const NAMESAKE_M = 20_000;
/** …and this share of the longer way is forgiven, since the text is as true of them. */
const NAMESAKE_SHARE = 0.7;
/** A text that names an end's street apart from the next road hardly means a part of that road. */
const SAME_ROAD_COST = 6_000;
const TOWN_RADIUS_M = 8_000;
/** For each metre between a line's end and the stated one. Less than straying there would cost. */
const MISS_COST_PER_M = 4;

const endOf = ({ edge }: Visit) => edge.points.at(-1)!;

function missCost({ at, towns }: EndHint, points: readonly LatLon[]): number {
  if (at) return MISS_COST_PER_M * footOn(points, at).offsetM;
  const town = least(towns, (each) => apartM(each, points[0]!));
  return town ? MISS_COST_PER_M * Math.max(0, apartM(town, points[0]!) - TOWN_RADIUS_M) : 0;
}

function lowest<Item>(items: Iterable<Item>, cost: (item: Item) => number, within: number) {
  const ranked = [...items]
    .map((item) => ({ item, cost: cost(item) }))
    .sort((a, b) => a.cost - b.cost);
  return ranked.filter(({ cost }) => cost <= ranked[0]!.cost + within).map(({ item }) => item);
}

function firstVisits(
  network: Network,
  { step, next }: Stage,
  { targets }: Guide,
  start: EndHint,
): Visit[] {
  const promise = (cell: number) => {
    const middle = middleOfCell(cell);
    return restFrom(middle, targets) + missCost(start, [middle, middle]);
  };
  const cells = lowest(step.cells, promise, start.at ? BEAM : NAMESAKE_M).slice(
    0,
    MOST_FIRST_CELLS,
  );
  const ways = new Set(cells.flatMap((cell) => network.waysIn(cell)));
  return [...ways]
    .filter((way) => step.junctions.length > 0 || way.keys.some((key) => step.keys.has(key)))
    .flatMap((way) => network.edgesOf(way))
    .filter((edge) => !edge.against && begins(step, edge))
    .map((edge) => {
      const end = edge.points.at(-1)!;
      const isNext = next?.junctions.length === 0 && carries(next, edge);
      const cost =
        missCost(start, edge.points) +
        (start.at
          ? lengthBeyondM(edge.points, start.at) * plainCostPerM(edge)
          : (isNext ? SAME_ROAD_COST : 0) - NAMESAKE_SHARE * restFrom(end, targets));
      return { edge, step: 0, cost, standing: 'named', strayM: 0, sinceM: 0, turnedDeg: 0 };
    });
}

/** Keeps the cheaper of two visits to an edge, and the other as its rival. */
function keep(visits: Map<Edge, Visit>, visit: Visit): boolean {
  const known = visits.get(visit.edge);
  if (known && known.cost <= visit.cost) {
    (known.rivals ??= []).push(visit);
    return false;
  }
  if (known) visit.rivals = [known, ...(known.rivals ?? [])];
  visits.set(visit.edge, visit);
  return true;
}

/** Best first from a step's beginnings, until `promiseOf` has judged all that could still win. */
function explore(
  network: Network,
  stage: Stage,
  entries: Visit[],
  allTargets: Target[],
  promiseOf: (visit: Visit) => number,
) {
  const from = endOf(least(entries, ({ cost }) => cost)!);
  const targets = lowest(allTargets, (each) => apartM(from, each) + each.restM, Infinity).slice(
    0,
    MOST_TARGETS,
  );
  const visits = new Map(entries.map((visit) => [visit.edge, visit]));
  const ranked = (visit: Visit) => ({ visit, rank: visit.cost + restFrom(endOf(visit), targets) });
  const queue = new TinyQueue(entries.map(ranked), (a, b) => a.rank - b.rank);
  const beam = isFree(stage) ? FREE_BEAM : BEAM;
  let limit = Infinity;
  for (let top = queue.pop(); top && top.rank <= limit; top = queue.pop()) {
    const { visit } = top;
    if (visits.get(visit.edge) !== visit) continue;
    limit = Math.min(limit, promiseOf(visit) + beam);
    if (visits.size > stage.budget.visits) break;
    for (const edge of network.edgesFrom(visit.edge.to)) {
      const moved = move(network, stage, visit, edge, false);
      if (moved && !isTooSmall(moved, targets) && keep(visits, moved)) queue.push(ranked(moved));
    }
  }
  stage.budget.visits -= visits.size;
}

function stageOf(steps: Step[], index: number, { meetsNext }: Guide) {
  const [step, next] = [steps[index]!, steps[index + 1]];
  const allows = new Set(step.after.flatMap((aside) => aside.allows ?? []));
  // "Against the traffic" stands before the road that is entered so.
  if (steps[index - 1]?.after.some((aside) => aside.allows === 'contraflow')) {
    allows.add('contraflow');
  }
  if (!meetsNext || (step.junctions.length > 0 && next?.junctions.length)) allows.add('anyRoad');
  return { index, previous: steps[index - 1], step, next, allows, isLastResort: false };
}

/** The ways onto the next step. */
function advance(network: Network, stage: Stage, entries: Visit[], [own, next]: Guide[]) {
  const exits = new Map<Edge, Visit>();
  // One edge can pass a junction and be all that is driven of the road after it.
  if (stage.step.junctions.length > 0 && stage.next!.junctions.length === 0) {
    for (const visit of entries.filter(({ edge }) => begins(stage.next!, edge))) {
      exits.set(visit.edge, {
        ...visit,
        step: visit.step + 1,
        standing: 'named',
        strayM: 0,
        rivals: visit.rivals?.slice(),
      });
    }
  }
  explore(network, stage, entries, own!.targets, (visit) => {
    let promise = Infinity;
    for (const edge of network.edgesFrom(visit.edge.to)) {
      const moved = begins(stage.next!, edge) && move(network, stage, visit, edge, true);
      if (moved && keep(exits, moved)) {
        promise = Math.min(promise, moved.cost + restFrom(endOf(moved), next!.targets));
      }
    }
    return promise;
  });
  return [...exits.values()];
}

/** The visits at which the route may end, best first. */
function finish(network: Network, stage: Stage, entries: Visit[], end: EndHint): Visit[] {
  const ends: Visit[] = [];
  const note = (visit: Visit) => {
    const { points } = visit.edge;
    const spareM = end.at ? lengthBeyondM(points, end.at) : visit.edge.lengthM;
    const isLast =
      !end.at && stage.previous?.junctions.length === 0 && carries(stage.previous, visit.edge);
    const cost =
      visit.cost -
      spareM * plainCostPerM(visit.edge) +
      missCost(end, points) +
      (isLast ? SAME_ROAD_COST : 0);
    ends.push({
      ...visit,
      cost,
      rivals: visit.rivals?.map((rival) => ({ ...rival, cost: rival.cost + cost - visit.cost })),
    });
    return cost;
  };
  if (end.at) explore(network, stage, entries, [{ ...end.at, restM: 0 }], note);
  else entries.forEach(note);
  const [best, ...others] = ends.sort((a, b) => a.cost - b.cost);
  if (!best || !end.at) return ends;
  // A position can be reached from either side, and the two ways then share none of its edge.
  const rivals = others.flatMap(({ edge, previous, cost }) =>
    previous && isReverse(best.edge, edge) ? { ...previous, cost } : [],
  );
  return [{ ...best, rivals: [...(best.rivals ?? []), ...rivals] }];
}

/**
 * Gives the cheapest ways that drive each step in its order, best first. Where no way leads on,
 * they end at an earlier step.
 */
export function searchOf(network: Network, steps: Step[], start: EndHint, end: EndHint) {
  const guides = guidesOf(steps, start.at ? [start.at] : start.towns, end.at);
  return (mayOmit: boolean): Visit[] => {
    if (!steps[0] || !guides) return [];
    const budget = { visits: mayOmit ? 2 * MOST_VISITS : MOST_VISITS };
    const stageAt = (index: number) => ({
      ...stageOf(steps, index, guides[index]!),
      mayOmit,
      budget,
    });
    let visits = firstVisits(network, stageAt(0), guides[0]!, start);
    for (let index = 0; visits.length > 0; index++) {
      const stage = stageAt(index);
      if (!stage.next) return finish(network, stage, visits, end);
      const ahead = guides.slice(index, index + 2);
      let exits = advance(network, stage, visits, ahead);
      if (exits.length === 0) {
        exits = advance(network, { ...stage, isLastResort: true }, visits, ahead);
      }
      if (exits.length === 0 || budget.visits < 0)
        return finish(network, stage, visits, { towns: [] });
      visits = exits;
    }
    return [];
  };
}
