import type { Condition } from '../schemas/route';
import type { RoadClass } from '../schemas/route-guidance';
import type { RuleKind } from '../schemas/rule';
import { countWhile, gapsOf, merged, within } from './intervals';
import { MINUTE_MS } from './wall-clock';

/** Off the map, and in revisions that do not know their roads. */
const UNKNOWN_ROAD_KMH = 50;
/** What a limit with no stretch is taken to cover. */
const POINT_LIMIT_M = 50;
/** Allowed for a halt at which somebody has to act. */
const HALT_MS = 5 * MINUTE_MS;
const HALTS: readonly RuleKind[] = ['stopAndWait', 'police', 'lowerLoad'];

export interface TimedRoute {
  lengthM: number;
  roadClasses: readonly RoadClass[];
  conditions: readonly Condition[];
}

/** A place, and the driving time from the start to it. Between two, the pace is even. */
interface Mark {
  atM: number;
  afterMs: number;
}
export type Forecast = readonly Mark[];

interface Pace {
  fromM: number;
  toM: number;
  speedKmh: number;
}

export const unknownRoads = ({ lengthM, roadClasses }: TimedRoute) =>
  within(gapsOf(merged(roadClasses.map(({ fromM, toM }) => [fromM, toM]))), [0, lengthM]);

function pacesOf(route: TimedRoute): Pace[] {
  const limits = route.conditions.flatMap(({ general, chainageM, endChainageM, speedLimitKmh }) => {
    const toM = general ? route.lengthM : (endChainageM ?? chainageM + POINT_LIMIT_M);
    return speedLimitKmh ? [{ fromM: chainageM, toM, speedKmh: speedLimitKmh }] : [];
  });
  const unknown = unknownRoads(route).map(([fromM, toM]) => ({
    fromM,
    toM,
    speedKmh: UNKNOWN_ROAD_KMH,
  }));
  return [...route.roadClasses, ...unknown, ...limits].sort((a, b) => a.fromM - b.fromM);
}

/** How long a route takes, from its roads, limits and halts. Rests and traffic are not in it. */
export function forecastOf(route: TimedRoute): Forecast {
  const paces = pacesOf(route);
  const halts = new Set(
    route.conditions
      .filter(({ general, rules }) => !general && rules?.some(({ kind }) => HALTS.includes(kind)))
      .map(({ chainageM }) => chainageM),
  );
  const places = new Set([
    route.lengthM,
    ...halts,
    ...paces.flatMap(({ fromM, toM }) => [fromM, toM]),
  ]);
  const marks: Mark[] = [{ atM: 0, afterMs: 0 }];
  let inForce: Pace[] = [];
  let next = 0;
  for (const atM of [...places].filter((m) => m <= route.lengthM).sort((a, b) => a - b)) {
    const last = marks.at(-1)!;
    while (paces[next] && paces[next]!.fromM <= last.atM) inForce.push(paces[next++]!);
    inForce = inForce.filter(({ toM }) => toM > last.atM);
    const speedKmh = inForce.reduce((least, pace) => Math.min(least, pace.speedKmh), Infinity);
    const afterMs = last.afterMs + ((atM - last.atM) / speedKmh) * 3600;
    marks.push({ atM, afterMs });
    if (halts.has(atM)) marks.push({ atM, afterMs: afterMs + HALT_MS });
  }
  return marks;
}

/** The driving time from the start to a place, before any halt there. */
export function timeToM(forecast: Forecast, atM: number): number {
  const index = countWhile(forecast, (mark) => mark.atM < atM);
  const [before, after] = [forecast[index - 1], forecast[index]];
  if (!before || !after) return (before ?? after)!.afterMs;
  const share = (atM - before.atM) / (after.atM - before.atM);
  return before.afterMs + share * (after.afterMs - before.afterMs);
}
