import {
  routeLengthM,
  type Condition,
  type Maneuver,
  type RestArea,
  type RoadClass,
  type RouteGuidance,
  type RoutePoint,
  type SideRoad,
} from '@otn/domain';
import { buildGrid, type Grid } from './grid';
import { headingOf, offsetOf } from './plane';

export const REMINDER_M = 50;

/** A place at which a condition is to be spoken. */
export interface Cue {
  atM: number;
  /** Into `GuidedRoute.conditions`. */
  index: number;
  stage: 'advance' | 'reminder';
}

/** A route with its look-up tables. It is never stored: prepare it again after a restart. */
export interface GuidedRoute {
  points: readonly RoutePoint[];
  lengthM: number;
  /** Of each segment. One of no length has that of its neighbour. */
  headingsDeg: Float32Array;
  /** Those that have a place, in driving order. */
  conditions: readonly Condition[];
  maneuvers: readonly Maneuver[];
  sideRoads: readonly SideRoad[];
  tunnels: RouteGuidance['tunnels'];
  restAreas: readonly RestArea[];
  roadClasses: readonly RoadClass[];
  cues: readonly Cue[];
  grid: Grid;
}

/** Only the line is needed. What the map knows of it is missing off the map, and in old revisions. */
type RouteSource = { routePoints: readonly RoutePoint[] } & Partial<
  Pick<
    GuidedRoute,
    'conditions' | 'maneuvers' | 'sideRoads' | 'tunnels' | 'restAreas' | 'roadClasses'
  >
>;

const byChainage = <Item extends { chainageM: number }>(items: readonly Item[] = []) =>
  [...items].sort((a, b) => a.chainageM - b.chainageM);

function headingsOf(points: readonly RoutePoint[]): Float32Array {
  const headings = new Float32Array(points.length - 1);
  for (let segment = 0; segment < headings.length; segment++) {
    const from = points[segment]!;
    const to = points[segment + 1]!;
    if (to.chainageM === from.chainageM) headings[segment] = headings[segment - 1] ?? 0;
    else {
      headings[segment] = headingOf(offsetOf(from, to));
      if (from.chainageM === 0) headings.fill(headings[segment]!, 0, segment);
    }
  }
  return headings;
}

export function prepareRoute(source: RouteSource): GuidedRoute {
  const points = source.routePoints;
  if (points.length < 2) throw new RangeError('A route needs at least two points.');
  const lengthM = routeLengthM(points);
  const conditions = (source.conditions ?? [])
    .filter(({ general }) => !general)
    .sort((a, b) => a.chainageM - b.chainageM || a.order - b.order);

  const cues: Cue[] = [];
  conditions.forEach(({ chainageM, triggerBeforeM }, index) => {
    const placeM = Math.min(chainageM, lengthM);
    cues.push(
      { atM: placeM - Math.max(triggerBeforeM, REMINDER_M), index, stage: 'advance' },
      { atM: placeM - REMINDER_M, index, stage: 'reminder' },
    );
  });
  cues.sort((a, b) => a.atM - b.atM || a.index - b.index || a.stage.localeCompare(b.stage));

  return {
    points,
    lengthM,
    headingsDeg: headingsOf(points),
    conditions,
    maneuvers: byChainage(source.maneuvers),
    sideRoads: byChainage(source.sideRoads),
    tunnels: source.tunnels ?? [],
    restAreas: source.restAreas ?? [],
    roadClasses: source.roadClasses ?? [],
    cues,
    grid: buildGrid(points),
  };
}

/** The index of the first item at or after a chainage. */
export function firstFrom(items: readonly { chainageM: number }[], chainageM: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle]!.chainageM < chainageM) low = middle + 1;
    else high = middle;
  }
  return low;
}
