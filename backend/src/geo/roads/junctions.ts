import type { LatLon } from '@otn/domain';
import { apartM, centreOf } from './plane';
import type { Mark, Roads } from './roads';
import type { JunctionName } from './words.types';

/** All of a junction: the circle that holds its ramps on every carriageway. */
export interface Junction extends LatLon {
  name: string;
  radiusM: number;
  /** The points at which its ramps leave a carriageway. */
  exits: Mark[];
}

/** Exits of one name that lie further apart are namesakes. */
const WIDEST_M = 3_000;
/** The map marks exits only. Entries join about this much further out. */
const RAMPS_M = 450;
/** With one exit marked, the junction's middle is a ramp's length away. */
const LEAST_RADIUS_M = 700;

export function groupExits(marks: readonly Mark[]): Junction[] {
  const groups: Mark[][] = [];
  for (const mark of marks) {
    const group = groups.find(
      ([first]) => first!.name === mark.name && apartM(first!, mark) < WIDEST_M,
    );
    if (group) group.push(mark);
    else groups.push([mark]);
  }
  return groups.map((exits) => {
    const centre = centreOf(exits);
    const spreadM = Math.max(...exits.map((exit) => apartM(exit, centre)));
    const radiusM = Math.max(spreadM + RAMPS_M, LEAST_RADIUS_M);
    return { ...centre, name: exits[0]!.name, radiusM, exits };
  });
}

export const misfitOf = (name: JunctionName, { exits }: Junction): number =>
  Math.min(...exits.map((exit) => name.misfit(exit)));

/** Every junction of the map that a name may mean. */
export function junctionsNamed(roads: Roads, name: JunctionName): Junction[] {
  const fitting = roads.junctionNames().filter((each) => name.misfit(each) < Infinity);
  return [...new Set(fitting.map(({ key }) => key))]
    .flatMap((key) => groupExits(roads.marksNamed('junction', key)))
    .filter((junction) => misfitOf(name, junction) < Infinity);
}

/** Those that fit a name as well as any of them does. */
export function bestFitting<Item>(items: readonly Item[], misfit: (item: Item) => number): Item[] {
  const best = Math.min(...items.map(misfit));
  return items.filter((item) => best < Infinity && misfit(item) <= best + 0.05);
}

/** A name that fits worse than this is shown to a person. */
export const PLAIN_MISFIT = 0.5;
