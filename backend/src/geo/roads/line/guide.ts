import { metresPerDegree, type LatLon } from '@otn/domain';
import { apartM, cellOf, cellsBeside, middleOfCell } from '../plane';

/** Roads whose cells lie this many apart may still be joined by a ramp. */
const MEETING_CELLS = 2;
/** Targets are thinned to one in about 2 km. */
const TARGETS_PER_DEGREE = 50;

/** No street without a number is longer than this many cells, which is about 15 km. */
const STREET_CELLS = 40;
/** Of targets of one step and the next. Two whole motorways that do not meet make 250,000. */
const MOST_PAIRS = 5_000_000;

/** A place where the next road may be taken, and the least that is left to drive from there. */
export interface Target extends LatLon {
  restM: number;
}

/** The cells of `to` that lie at or beside one of `from`. */
export function meeting(from: Set<number>, to: Set<number>): number[] {
  const beside = (cell: number) => cellsBeside(cell, MEETING_CELLS);
  if (to.size <= from.size) {
    return [...to].filter((cell) => beside(cell).some((near) => from.has(near)));
  }
  return [...new Set([...from].flatMap((cell) => beside(cell).filter((near) => to.has(near))))];
}

function thinned(cells: Iterable<number>): LatLon[] {
  const coarse = (degrees: number) => Math.floor(degrees * TARGETS_PER_DEGREE) / TARGETS_PER_DEGREE;
  const places = [...cells].map(middleOfCell);
  return [
    ...new Map(
      places.map((place) => [cellOf({ lat: coarse(place.lat), lon: coarse(place.lon) }), place]),
    ).values(),
  ];
}

/** The least that is left to drive from a place, as the crow flies from target to target. */
export function restFrom(place: LatLon, targets: readonly Target[]): number {
  const { north } = metresPerDegree(place.lat);
  let leastM = targets.length > 0 ? Infinity : 0;
  for (const target of targets) {
    if (target.restM + north * Math.abs(target.lat - place.lat) >= leastM) continue;
    leastM = Math.min(leastM, apartM(place, target) + target.restM);
  }
  return leastM;
}

/** About how far two roads lie apart. Infinity if either is nowhere. */
export function gapM(a: Set<number>, b: Set<number>): number {
  if (b.size === 0) return Infinity;
  const targets = thinned(b).map((place) => ({ ...place, restM: 0 }));
  return thinned(a).reduce((least, place) => Math.min(least, restFrom(place, targets)), Infinity);
}

export interface Guide {
  targets: Target[];
  /** The step's road comes near the next one's. */
  meetsNext: boolean;
}

/** Those of some places that lie within one or two street lengths of one of the others, if any do. */
function nearAny(places: LatLon[], others: LatLon[]): LatLon[] {
  const squareOf = ({ lat, lon }: LatLon) =>
    cellOf({ lat: lat / STREET_CELLS, lon: lon / STREET_CELLS });
  const squares = new Set(others.flatMap((other) => cellsBeside(squareOf(other), 1)));
  const near = places.filter((place) => squares.has(squareOf(place)));
  return near.length > 0 ? near : places;
}

/**
 * For each step, where the next may begin. This keeps the search from following a long road the
 * wrong way, so that its cost grows with the route and not with the map. There are none for
 * a text of names that meet all over the map.
 */
export function guidesOf(
  steps: readonly { cells: Set<number>; keys: Set<string> }[],
  starts: LatLon[],
  end?: LatLon,
): Guide[] | undefined {
  const changes = steps.slice(1).map((next, index) => {
    const met = meeting(steps[index]!.cells, next.cells);
    return { places: thinned(met.length > 0 ? met : next.cells), meetsNext: met.length > 0 };
  });
  // Every town has a high street. One is left near where it is entered, which rules out the rest.
  const streets = [...changes.keys()].filter(
    (index) => changes[index]!.meetsNext && !/\d/.test([...steps[index]!.keys].join()),
  );
  for (const index of streets) {
    changes[index]!.places = nearAny(changes[index]!.places, changes[index - 1]?.places ?? starts);
  }
  for (const index of streets.filter((each) => each > 0).reverse()) {
    changes[index - 1]!.places = nearAny(changes[index - 1]!.places, changes[index]!.places);
  }

  const counts = changes.map(({ places }) => places.length);
  const pairs = counts.reduce((sum, count, index) => sum + count * (counts[index + 1] ?? 1), 0);
  if (pairs > MOST_PAIRS) return undefined;

  const guides: Guide[] = [{ targets: end ? [{ ...end, restM: 0 }] : [], meetsNext: true }];
  for (const { places, meetsNext } of changes.reverse()) {
    const later = guides[0]!.targets;
    const targets = places.map((place) => ({ ...place, restM: restFrom(place, later) }));
    guides.unshift({ targets: targets.sort((a, b) => a.restM - b.restM), meetsNext });
  }
  return guides;
}
