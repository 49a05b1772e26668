import type { Feast, Season } from '../schemas/driving-time';
import { DAY_MS, wallDate } from './wall-clock';

/** Days from Easter Sunday of the same year, by Lichtenberg's form of Gauss's rule. */
export function daysFromEaster(dayMs: number): number {
  const year = new Date(dayMs).getUTCFullYear();
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const moonShift = 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25);
  const cycle = year % 19;
  const seed = (19 * cycle + moonShift) % 30;
  const fullMoon = 21 + seed - Math.floor((seed + Math.floor(cycle / 11)) / 29);
  const sunday = fullMoon + 7 - new Date(Date.UTC(year, 2, fullMoon)).getUTCDay();
  return (dayMs - Date.UTC(year, 2, sunday)) / DAY_MS;
}

/** The same in the Julian calendar, by Meeus's rule. Until 2099 that calendar is 13 days behind. */
export function daysFromOrthodoxEaster(dayMs: number): number {
  const year = new Date(dayMs).getUTCFullYear();
  const toFullMoon = (19 * (year % 19) + 15) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) - toFullMoon + 34) % 7;
  return (dayMs - Date.UTC(year, 2, 22 + toFullMoon + toSunday + 13)) / DAY_MS;
}

/** The first and last day, from Easter Sunday. */
const FEAST_DAYS: Record<Feast, [number, number]> = { easter: [-3, 2], whitsun: [47, 51] };

export function isInSeason(season: Season, dayMs: number): boolean {
  if (typeof season === 'string') {
    const [first, last] = FEAST_DAYS[season];
    return daysFromEaster(dayMs) >= first && daysFromEaster(dayMs) <= last;
  }
  const { from, to } = season;
  const date = wallDate(dayMs);
  const [begun, notOver] = [date.slice(-from.length) >= from, date.slice(-to.length) <= to];
  const overNewYear = from.length === to.length && from > to;
  return overNewYear ? begun || notOver : begun && notOver;
}
