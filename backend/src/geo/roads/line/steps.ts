import { LIMITS, type RouteDoubt } from '@otn/domain';
import { bestFitting, junctionsNamed, misfitOf, PLAIN_MISFIT, type Junction } from '../junctions';
import { misspeltKeys } from '../misspelt';
import { cellsAround } from '../plane';
import type { Roads } from '../roads';
import { labelKey } from '../way';
import type { Manoeuvre, Named, RouteWords } from '../words.types';
import { gapM, meeting } from './guide';

/** A road or junction of the text that the map has, near those before and after it. */
export interface Step {
  item: Named;
  /** For a junction, those of the road that leads to it. */
  keys: Set<string>;
  /** Several where namesakes fit equally. None for a road. */
  junctions: Junction[];
  cells: Set<number>;
  /** It was found under another spelling. */
  isRespelt: boolean;
  /** What the text has between this step and the next, and the map has not. */
  after: Aside[];
}

export interface Aside {
  code: RouteDoubt['code'];
  words: string;
  allows?: Manoeuvre['allows'];
}

/** A first or last street may lie this far from the road that the text names next to it. */
const END_GAP_M = 15_000;

/** A text with more names that the map lacks there is no route on it. */
const MOST_UNKNOWN = 50;

const keysOf = ({ labels }: Named) => labels.map(labelKey);

const isKnown = (roads: Roads, item: Named): boolean =>
  keysOf(item).some((key) => roads.hasLabel(key)) ||
  (item.junction !== undefined &&
    roads.junctionNames().some((each) => item.junction!.misfit(each) <= PLAIN_MISFIT));

/** Parts names that ran together, where the map knows the parts and not the whole. */
function separate(roads: Roads, item: Named): Named[] {
  if (isKnown(roads, item)) return [item];
  const cuts = item.cuts?.() ?? [];
  const cut = cuts.find(({ head }) => isKnown(roads, head));
  if (cut) {
    const rest = separate(roads, cut.tail);
    if (cut.atPunctuation || rest[0]!.isRoad || isKnown(roads, rest[0]!)) {
      return [cut.head, ...rest];
    }
  }
  const first = cuts.findLast(({ atPunctuation }) => atPunctuation);
  const rest = first ? separate(roads, first.tail) : [];
  const last = cuts.findLast(({ head, tail }) => head.isRoad && isKnown(roads, tail));
  if (rest.some((each) => isKnown(roads, each))) return [first!.head, ...rest];
  return last ? [last.head, last.tail] : [item];
}

/** The text's items, with the streets of the two addresses where it does not repeat them. */
function itemsOf(roads: Roads, { start, items, end }: RouteWords) {
  const all = items.flatMap<Named | Manoeuvre>((item) =>
    item.kind === 'named' ? separate(roads, item) : item,
  );
  const named = all.filter((item) => item.kind === 'named');
  const isNew = (street: Named | undefined, beside: Named | undefined): street is Named =>
    street !== undefined &&
    isKnown(roads, street) &&
    !(beside && keysOf(street).some((key) => keysOf(beside).includes(key)));
  if (isNew(start.street, named[0])) all.unshift(start.street);
  if (isNew(end.street, named.at(-1))) all.push(end.street);
  return all;
}

const stepOf = (item: Named, found: Partial<Step>): Step => ({
  item,
  keys: new Set(),
  junctions: [],
  cells: new Set(),
  isRespelt: false,
  after: [],
  ...found,
});

function roadStep(roads: Roads, item: Named, keys: string[]): Step {
  const known = keys.filter((key) => roads.hasLabel(key));
  return stepOf(item, {
    keys: new Set(known),
    cells: new Set(known.flatMap((key) => roads.cellsOf(key))),
  });
}

const cellsOfJunction = (junction: Junction) => cellsAround(junction, junction.radiusM);

function junctionStep(item: Named, candidates: Junction[]): Step {
  const misfit = (junction: Junction) => misfitOf(item.junction!, junction);
  const junctions = bestFitting(candidates, misfit);
  return stepOf(item, {
    junctions,
    cells: new Set(junctions.flatMap(cellsOfJunction)),
    isRespelt: junctions.some((junction) => misfit(junction) > PLAIN_MISFIT),
  });
}

/** What the map has under an item's own spelling, wherever that is. */
function firstReading(roads: Roads, item: Named): Step {
  const road = roadStep(roads, item, keysOf(item));
  if (road.cells.size > 0 || !item.junction) return road;
  return junctionStep(item, junctionsNamed(roads, item.junction));
}

/** The reading of an item that fits its neighbours, if any does. */
function fittingReading(roads: Roads, step: Step, sides: (Step | undefined)[]): Step | undefined {
  const { item } = step;
  const neighbours = sides.filter((side): side is Step => (side?.cells.size ?? 0) > 0);
  const touches = (cells: Set<number>) =>
    neighbours.filter((each) => meeting(each.cells, cells).length > 0).length;
  const isRoad = step.junctions.length === 0 && step.cells.size > 0;
  if (isRoad && touches(step.cells) > 0) return step;

  if (item.junction) {
    const all = junctionsNamed(roads, item.junction);
    const near = bestFitting(all, (junction) => -touches(new Set(cellsOfJunction(junction))));
    const isOnRoad = near.some((junction) => touches(new Set(cellsOfJunction(junction))) > 0);
    const hasNoRoad = neighbours.length < 2 || neighbours.some((each) => each.junctions.length > 0);
    // In a list of junctions, nothing says which road each lies on.
    const found = junctionStep(item, hasNoRoad ? all : near);
    // Between two roads, a guess at the junction would only bend the line towards it.
    if (
      found.cells.size > 0 &&
      (hasNoRoad ? !found.isRespelt || isOnRoad : isOnRoad && !found.isRespelt)
    )
      return found;
  }
  const respelt = roadStep(roads, item, item.labels.flatMap(misspeltKeys));
  if (touches(respelt.cells) > 0) return { ...respelt, isRespelt: true };
  return undefined;
}

function asideOf(roads: Roads, item: Named | Manoeuvre, towns: string[]): Aside[] {
  const { words } = item;
  if (item.kind === 'manoeuvre') return [{ code: 'manoeuvre', words, allows: item.allows }];
  if (item.labels.length === 0) return [{ code: 'junction', words }];
  if (item.isRoad) return [{ code: 'unknownRoad', words, allows: 'anyRoad' }];
  const isTown = (key: string) => towns.includes(key) || roads.marksNamed('town', key).length > 0;
  return keysOf(item).some(isTown) ? [] : [{ code: 'unknownRoad', words }];
}

/** Holds a text against the map. `before` is what comes ahead of the first step. */
export function findSteps(roads: Roads, words: RouteWords): { before: Aside[]; steps: Step[] } {
  const all = itemsOf(roads, words);
  const items = all.length > LIMITS.routeItems ? [] : all;
  const named = items.filter((item) => item.kind === 'named');
  const first = named.map((item) => firstReading(roads, item));
  const readings: (Step | undefined)[] = [];
  for (const [index, step] of first.entries()) {
    const sides = [
      readings.findLast(Boolean),
      first.slice(index + 1).find(({ cells }) => cells.size),
    ];
    readings.push(fittingReading(roads, step, sides));
    if (readings.filter((each) => !each).length > MOST_UNKNOWN) return { before: [], steps: [] };
  }
  // An end has one neighbour, and a road between the two may be missing or misnamed.
  for (const [index, side] of [
    [0, readings.find(Boolean) ?? first.at(-1)],
    [first.length - 1, readings.findLast(Boolean) ?? first[0]],
  ] as const) {
    const end = first[index];
    if (end && side && !readings[index] && !end.isRespelt) {
      if (gapM(end.cells, side.cells) < END_GAP_M) readings[index] = end;
    }
  }

  const towns = [words.start.town, words.end.town].map((town) => labelKey(town ?? ''));
  const before: Aside[] = [];
  const steps: Step[] = [];
  for (const item of items) {
    const step = item.kind === 'named' ? readings[named.indexOf(item)] : undefined;
    const last = steps.at(-1);
    if (!step) (last?.after ?? before).push(...asideOf(roads, item, towns));
    else if (step.junctions.length > 0) steps.push({ ...step, keys: last?.keys ?? new Set() });
    else if (!last || !repeats(last, step)) steps.push(step);
  }
  return { before, steps };
}

/** The same road named again, as after a town, with no turn between. */
const repeats = (last: Step, step: Step) =>
  last.junctions.length === 0 &&
  last.after.length === 0 &&
  !step.item.turn &&
  [...step.keys].every((key) => last.keys.has(key));
