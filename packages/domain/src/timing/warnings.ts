import type { TripEvent } from '../schemas/trip';
import type { Outlook } from './timetable';
import { MINUTE_MS } from './wall-clock';

/** Minutes before a window closes on the vehicle. */
const WARN_AT_MINUTES = [10, 30, 60];
/** Later than this after a warning, another is about a new window. */
const SAME_WINDOW_MS = 90 * MINUTE_MS;
const BARRED_REPEAT_MS = 15 * MINUTE_MS;
/** Slower than this, a vehicle stands. */
const DRIVING_KMH = 3;

/** As the trip's record keeps it, which is also all the memory that the warnings need. */
export type TimeWarning = Pick<
  TripEvent,
  'type' | 'at' | 'conditionId' | 'minutesLeft' | 'speedKmh'
>;

export const isTimeWarning = ({ type }: TimeWarning): boolean =>
  type === 'windowClosing' || type === 'barredTime';

export const wasDriving = ({ speedKmh = 0 }: Pick<TimeWarning, 'speedKmh'>): boolean =>
  speedKmh >= DRIVING_KMH;

/** The minutes until the vehicle is barred, once that is near enough to warn of. */
export function minutesToOverrun({ closing, nowMs }: Outlook): number | null {
  const minutes = closing?.overrun ? Math.ceil((closing.atMs - nowMs) / MINUTE_MS) : Infinity;
  return minutes <= WARN_AT_MINUTES.at(-1)! ? minutes : null;
}

const stageOf = (minutes = Infinity) => WARN_AT_MINUTES.find((at) => minutes <= at) ?? Infinity;

/**
 * What to warn of now. A closing window is named once at each stage. A barred span is named once
 * to a vehicle that stands, and again and again to one that drives.
 */
export function timeWarning(
  outlook: Outlook,
  speedKmh: number,
  last: TimeWarning | undefined,
): TimeWarning | null {
  const { barred, closing, nowMs } = outlook;
  const at = new Date(nowMs).toISOString();
  const sinceMs = last ? Math.abs(nowMs - Date.parse(last.at)) : Infinity;
  if (barred) {
    const isKnown =
      last?.type === 'barredTime' &&
      (!wasDriving({ speedKmh }) || (wasDriving(last) && sinceMs < BARRED_REPEAT_MS));
    return isKnown ? null : { type: 'barredTime', at, conditionId: barred.conditionId, speedKmh };
  }
  const minutesLeft = minutesToOverrun(outlook);
  if (!closing || minutesLeft === null) return null;
  const { conditionId } = closing;
  const isKnown =
    last?.conditionId === conditionId &&
    sinceMs < SAME_WINDOW_MS &&
    stageOf(last.minutesLeft) <= stageOf(minutesLeft);
  return isKnown ? null : { type: 'windowClosing', at, conditionId, minutesLeft, speedKmh };
}

/** `standing` and `driving` say what the vehicle did inside a barred span. */
export type RecordedTimeWarning = TripEvent & { kind: 'closing' | 'standing' | 'driving' };

export const recordedTimeWarnings = (events: readonly TripEvent[]): RecordedTimeWarning[] =>
  events.filter(isTimeWarning).map((event) => ({
    ...event,
    kind: event.type === 'windowClosing' ? 'closing' : wasDriving(event) ? 'driving' : 'standing',
  }));
