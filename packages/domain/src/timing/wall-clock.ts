/*
 * A wall time is what a zone's clocks show, counted in milliseconds as if it were UTC. Every day
 * has 24 hours in it, so spans are worked out there and only their ends become instants.
 */

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const clocks = new Map<string, Intl.DateTimeFormat>();

export function wallTime(timeZone: string, atMs: number): number {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const digits = '2-digit';
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      hourCycle: 'h23',
    });
    clocks.set(timeZone, clock);
  }
  const [month, day, year, hour, minute] = clock.format(atMs).match(/\d+/g)!.map(Number);
  return Date.UTC(year!, month! - 1, day, hour, minute) + (atMs % MINUTE_MS);
}

/** Asking `Intl` is slow on a phone, and a timetable has hundreds of times on the same days. */
const offsets = new Map<string, number>();

function offsetOnDay(timeZone: string, day: number): number {
  const key = `${timeZone} ${day}`;
  if (!offsets.has(key)) offsets.set(key, wallTime(timeZone, day * DAY_MS) - day * DAY_MS);
  return offsets.get(key)!;
}

/** A time that the clocks skip is read as an hour later, and one that comes twice as its second. */
export function instantOf(timeZone: string, wallMs: number): number {
  const day = Math.floor(wallMs / DAY_MS);
  const early = wallMs - offsetOnDay(timeZone, day - 1);
  const late = wallMs - offsetOnDay(timeZone, day + 2);
  return early === late || wallTime(timeZone, late) === wallMs ? late : early;
}

/** `YYYY-MM-DD` */
export const wallDate = (wallMs: number): string => new Date(wallMs).toISOString().slice(0, 10);

/** 1 is Monday. */
export const wallWeekday = (wallMs: number): number => new Date(wallMs).getUTCDay() || 7;
