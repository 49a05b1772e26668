import { ruleKey } from '../conditions/rule-list';
import type { DrivingTime } from '../schemas/driving-time';
import { barredTimes } from './barred-times';
import { type Forecast, forecastOf, type TimedRoute, timeToM, unknownRoads } from './forecast';
import { countWhile, indexFrom, type Interval, merged, within } from './intervals';
import { DAY_MS } from './wall-clock';

/** Driving times at a mere point are taken to cover this much, so that a fix falls on it. */
const POINT_M = 100;
/** Barred times are worked out far ahead, and again once they are this old. */
const FRESH_MS = 7 * DAY_MS;

/** Some driving times with all the places where they hold. */
interface Restriction {
  rules: DrivingTime[];
  stretches: Interval[];
  /** Who imposed it, by chainage. */
  conditions: { id: string; fromM: number }[];
  barred?: { sinceMs: number; times: Interval[] };
}

export interface Timetable {
  timeZone: string;
  lengthM: number;
  forecast: Forecast;
  /** The kind of road is unknown for much of the route, so the forecast is rough. */
  rough: boolean;
  restrictions: Restriction[];
}

/** Where the kind of road is unknown, the times of both kinds hold. */
export function timetableOf(route: TimedRoute, timeZone: string): Timetable {
  const { lengthM, roadClasses, conditions } = route;
  const unknown = unknownRoads(route);
  const byRules = new Map<string, Restriction>();
  for (const roads of ['motorway', 'other'] as const) {
    const known = roadClasses.filter(({ motorway }) => motorway === (roads === 'motorway'));
    const ofKind = merged([...unknown, ...known.map(({ fromM, toM }): Interval => [fromM, toM])]);
    for (const { id, general, chainageM, endChainageM, rules: all = [] } of conditions) {
      const rules = all.filter(
        (rule): rule is DrivingTime =>
          rule.kind === 'drivingTime' && (rule.roads === 'all' || rule.roads === roads),
      );
      if (rules.length === 0) continue;
      const key = rules.map(ruleKey).join();
      const restriction = byRules.get(key) ?? { rules, stretches: [], conditions: [] };
      const toM = general ? lengthM : (endChainageM ?? chainageM + POINT_M);
      restriction.stretches.push(...within(ofKind, [chainageM, toM]));
      restriction.conditions.push({ id, fromM: chainageM });
      byRules.set(key, restriction);
    }
  }
  const restrictions = [...byRules.values()]
    .map((each) => ({
      ...each,
      stretches: merged(each.stretches),
      conditions: each.conditions.sort((a, b) => a.fromM - b.fromM),
    }))
    .filter(({ stretches }) => stretches.length > 0);
  const rough = unknown.reduce((sum, [fromM, toM]) => sum + toM - fromM, 0) > lengthM / 10;
  return { timeZone, lengthM, forecast: forecastOf(route), rough, restrictions };
}

function barredAround(restriction: Restriction, timeZone: string, nowMs: number): Interval[] {
  const ageMs = nowMs - (restriction.barred?.sinceMs ?? Infinity);
  if (ageMs < -DAY_MS || ageMs > FRESH_MS) {
    restriction.barred = { sinceMs: nowMs, times: barredTimes(restriction.rules, timeZone, nowMs) };
  }
  return restriction.barred!.times;
}

export interface Closure {
  conditionId: string;
  /** When the vehicle would be barred, or for a span that it escapes, when that begins. */
  atMs: number;
  /** When the span ends. Infinity if that is too far off to say. */
  untilMs: number;
  /** By the forecast, the vehicle is on a barred stretch at that time. */
  overrun: boolean;
}

export interface Outlook {
  nowMs: number;
  arrivalMs: number;
  /** Driving is forbidden at this place now. */
  barred: Closure | null;
  /** The first barred span that the vehicle runs into, or else the first that it escapes. */
  closing: Closure | null;
}

/** @param startMs when the route's start would have been left, to be where the vehicle is now */
function closureOf(
  { timeZone, forecast }: Timetable,
  restriction: Restriction,
  [startMs, nowMs, atM]: [number, number, number],
): Closure | null {
  const { stretches, conditions } = restriction;
  const lastM = stretches.at(-1)![1];
  if (lastM <= atM) return null;
  const reachedMs = (placeM: number) => startMs + timeToM(forecast, placeM);
  const imposedBy = (placeM: number) =>
    conditions[countWhile(conditions, ({ fromM }) => fromM <= placeM) - 1]!.id;
  const times = barredAround(restriction, timeZone, nowMs);
  for (let index = indexFrom(times, nowMs); index < times.length; index++) {
    const [fromMs, untilMs] = times[index]!;
    const sinceMs = Math.max(fromMs, nowMs);
    const stretch = stretches[countWhile(stretches, ([, toM]) => reachedMs(toM) <= sinceMs)];
    if (!stretch) return { conditionId: imposedBy(lastM), atMs: sinceMs, untilMs, overrun: false };
    const atMs = stretch[0] <= atM ? sinceMs : Math.max(sinceMs, reachedMs(stretch[0]));
    if (atMs < untilMs) return { conditionId: imposedBy(stretch[0]), atMs, untilMs, overrun: true };
  }
  return null;
}

/** What lies ahead of a vehicle that drives on from `atM` at `nowMs`. */
export function outlookAt(timetable: Timetable, atM: number, nowMs: number): Outlook {
  const { forecast, lengthM, restrictions } = timetable;
  const startMs = nowMs - timeToM(forecast, atM);
  const closures = restrictions
    .flatMap((each) => closureOf(timetable, each, [startMs, nowMs, atM]) ?? [])
    .sort((a, b) => +b.overrun - +a.overrun || a.atMs - b.atMs || (a.untilMs < b.untilMs ? 1 : -1));
  const first = closures[0] ?? null;
  const isBarred = first?.overrun && first.atMs <= nowMs;
  return {
    nowMs,
    arrivalMs: startMs + timeToM(forecast, lengthM),
    barred: isBarred ? first : null,
    closing: isBarred ? null : first,
  };
}

/** Spans of several conditions can follow on each other. Past this many, no opening is named. */
const MOST_SPANS = 100;

/** The first moment from `nowMs` at which driving is allowed at a place, or Infinity. */
export function opensAt(timetable: Timetable, atM: number, nowMs: number): number {
  let atMs = nowMs;
  for (let spans = 0; spans < MOST_SPANS && atMs < Infinity; spans++) {
    const { barred } = outlookAt(timetable, atM, atMs);
    if (!barred) return atMs;
    atMs = barred.untilMs;
  }
  return Infinity;
}
