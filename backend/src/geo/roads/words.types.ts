import type { LatLon } from '@otn/domain';
import type { Mark } from './roads';

// What a country's reader makes of a permit's words. Nothing past this point knows a language.

export interface JunctionName {
  words: string;
  /** 0 if the map's junction is plainly the one named, 1 if it may well be, or Infinity. */
  misfit(junction: Pick<Mark, 'name' | 'number'>): number;
}

/** A road or junction. Words such as "Am Kreuz" can be either, and the map decides. */
export interface Named {
  kind: 'named';
  words: string;
  /** Numbers and names, any of which it may have on the map. */
  labels: string[];
  junction?: JunctionName;
  /** It has a number or ends as streets do, so it is no town or remark. */
  isRoad?: boolean;
  turn?: 'left' | 'right';
  /** The ways to read the words as two, in case a separator is missing. Longest head first. */
  cuts?: () => { head: Named; tail: Named; atPunctuation: boolean }[];
}

/** Something that ordinary traffic does not do, so that the map may not have the way. */
export interface Manoeuvre {
  kind: 'manoeuvre';
  words: string;
  allows: 'contraflow' | 'turningRound' | 'anyRoad';
}

export interface RouteEnd {
  at?: LatLon;
  town?: string;
  street?: Named;
  /** The street with its house number. */
  house?: string;
}

export interface RouteWords {
  start: RouteEnd;
  items: (Named | Manoeuvre)[];
  end: RouteEnd;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface PlaceWords {
  road?: Named;
  /** The road's own kilometres: one, or the two ends of a stretch. */
  km?: number[];
  /** Of a stretch that begins at the one kilometre. */
  lengthM?: number;
  /** The kilometres may count from a network node, and not from the road's start. */
  kmMayBeLocal?: boolean;
  /** Junctions or side roads: one for a corner, two for the stretch between them. */
  at?: Named[];
  /** The one place of `at` is where a stretch along the road begins or ends. */
  open?: 'from' | 'until';
  /** All of the road is meant. */
  whole?: boolean;
  position?: LatLon;
  town?: string;
  /** The words speak of a bridge, tunnel or the like, perhaps by name. */
  structure?: { name?: string; number?: string };
  /** The place lies on these map sheets. */
  sheets?: Bounds[];
  /** Words that seem to narrow the place, and were not understood. */
  isVague?: boolean;
}

/** Where a person once placed a numbered structure, or where a register has it. */
export interface KnownStructure {
  number: string;
  from: LatLon;
  to?: LatLon;
}
