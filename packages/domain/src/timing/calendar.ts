import type { Feast, Season } from '../schemas/driving-time';
import { DAY_MS, wallDate } from './wall-clock';

/** Days from Easter Sunday of the same year, by Lichtenberg's form of Gauss's rule. */
function daysFromEaster(dayMs: number): number {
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

/** `MM-DD`, or days from Easter Sunday. */
type Holiday = string | number;

interface Holidays {
  everywhere: Holiday[];
  /** Kept only in some of the country's states, which the route does not tell. */
  regional: Holiday[];
}

const BY_TIME_ZONE: Record<string, Holidays> = {
  'Europe/Berlin': {
    everywhere: ['01-01', -2, 1, '05-01', 39, 50, '10-03', '12-25', '12-26'],
    // Those on which lorries are banned: Corpus Christi, Reformation Day and All Saints' Day.
    regional: [60, '10-31', '11-01'],
  },
};
const ELSEWHERE: Holidays = {
  everywhere: ['01-01', '12-25'],
  regional: [-2, 1, '05-01', 39, 50, '12-26'],
};

export function holidayOn(timeZone: string, dayMs: number): keyof Holidays | null {
  const { everywhere, regional } = BY_TIME_ZONE[timeZone] ?? ELSEWHERE;
  const names = [wallDate(dayMs).slice(5), daysFromEaster(dayMs)];
  if (names.some((name) => everywhere.includes(name))) return 'everywhere';
  return names.some((name) => regional.includes(name)) ? 'regional' : null;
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
