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

/** A time that the clocks skip is read as an hour later, and one that comes twice as its second. */
export function instantOf(timeZone: string, wallMs: number): number {
  const offsetAt = (atMs: number) => wallTime(timeZone, atMs) - atMs;
  const byLaterOffset = wallMs - offsetAt(wallMs + DAY_MS);
  if (wallTime(timeZone, byLaterOffset) === wallMs) return byLaterOffset;
  return wallMs - offsetAt(wallMs - DAY_MS);
}

/** `YYYY-MM-DD` */
export const wallDate = (wallMs: number): string => new Date(wallMs).toISOString().slice(0, 10);

/** 1 is Monday. */
export const wallWeekday = (wallMs: number): number => new Date(wallMs).getUTCDay() || 7;
