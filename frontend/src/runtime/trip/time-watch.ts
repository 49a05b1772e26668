import {
  isTimeWarning,
  outlookAt,
  routeLengthM,
  timetableOf,
  timeWarning,
  wasDriving,
  type ApprovedRoute,
  type Outlook,
  type Timetable,
  type TimeWarning,
} from '@otn/domain';
import type { GuidanceView } from '@otn/guidance';
import type { Wording } from '@otn/voice';
import { observable } from '@/lib/observable';

/** Times are shown and spoken to the minute. */
const LOOK_EVERY_MS = 5_000;

export const routeTimetable = (
  { routePoints, conditions, roadClasses = [] }: ApprovedRoute,
  timeZone: string,
): Timetable =>
  timetableOf({ conditions, roadClasses, lengthM: routeLengthM(routePoints) }, timeZone);

export const warningWords = (warning: TimeWarning) => (words: Wording) =>
  warning.minutesLeft === undefined
    ? words.t(wasDriving(warning) ? 'drivingTime.barredStop' : 'drivingTime.barred')
    : words.t('drivingTime.closing', { count: warning.minutesLeft });

export type TimeScene = Outlook & Pick<Timetable, 'timeZone' | 'rough'>;

/** Keeps a trip's forecast up to date, and holds it against the permit's driving times. */
export class TimeWatch {
  readonly scene = observable<TimeScene | null>(null);
  private planned?: { route: ApprovedRoute; timetable: Timetable };
  private last: TimeWarning | undefined;

  /** @param record the trip's events so far, so that a restart repeats no warning */
  constructor(record: readonly TimeWarning[]) {
    this.last = record.filter(isTimeWarning).at(-1);
  }

  /** After every step of the engine. A driver who rests is left in peace. */
  look(route: ApprovedRoute, timeZone: string, view: GuidanceView): TimeWarning | null {
    const nowMs = Date.now();
    if (Math.abs(nowMs - (this.scene.get()?.nowMs ?? -Infinity)) < LOOK_EVERY_MS) return null;
    if (this.planned?.route !== route || this.planned.timetable.timeZone !== timeZone) {
      this.planned = { route, timetable: routeTimetable(route, timeZone) };
    }
    const { timetable } = this.planned;
    const outlook = outlookAt(timetable, Math.max(0, view.chainageM), nowMs);
    this.scene.set({ ...outlook, timeZone, rough: timetable.rough });
    if (view.paused) return null;
    // The way to the start is no part of the permit.
    const warning = timeWarning(outlook, view.status === 'toStart' ? 0 : view.speedKmh, this.last);
    this.last = warning ?? this.last;
    return warning;
  }
}
