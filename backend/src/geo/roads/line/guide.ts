import type { LatLon } from '@otn/domain';
import { apartM, cellOf, cellsBeside, middleOfCell } from '../plane';

/** Roads whose cells lie this many apart may still be joined by a ramp. */
const MEETING_CELLS = 2;
/** Targets are thinned to one in about 2 km. */
const TARGETS_PER_DEGREE = 50;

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
  let leastM = targets.length > 0 ? Infinity : 0;
  for (const target of targets) {
    if (target.restM < leastM) leastM = Math.min(leastM, apartM(place, target) + target.restM);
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

/**
 * For each step, where the next may begin. This keeps the search from following a long road the
 * wrong way, so that its cost grows with the route and not with the map.
 */
export function guidesOf(steps: readonly { cells: Set<number> }[], end?: LatLon): Guide[] {
  const guides: Guide[] = [{ targets: end ? [{ ...end, restM: 0 }] : [], meetsNext: true }];
  for (let index = steps.length - 2; index >= 0; index--) {
    const next = steps[index + 1]!.cells;
    const met = meeting(steps[index]!.cells, next);
    const later = guides[0]!.targets;
    guides.unshift({
      targets: thinned(met.length > 0 ? met : next)
        .map((place) => ({ ...place, restM: restFrom(place, later) }))
        .sort((a, b) => a.restM - b.restM),
      meetsNext: met.length > 0,
    });
  }
  return guides;
}
