import type { DrivingTime } from '../schemas/driving-time';
import { isInSeason } from './calendar';
import { holidayOn } from './holidays';
import { gapsOf, type Interval, merged, within } from './intervals';
import { DAY_MS, instantOf, MINUTE_MS, wallTime, wallWeekday } from './wall-clock';

/** A span lasts a week at most, so none that began earlier still runs. */
const DAYS_BACK = 8;
/** Past the summer holidays, the longest usual ban. */
const DAYS_AHEAD = 70;

const sinceMidnightMs = (time: string) =>
  (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS;

function beginsOn({ mode, days, holidays }: DrivingTime, dayMs: number, timeZone: string): boolean {
  const byWeekday = days.includes(wallWeekday(dayMs));
  const holiday = holidays && holidayOn(timeZone, dayMs);
  if (!holiday) return byWeekday;
  const byHoliday = holidays === 'also';
  if (holiday === 'everywhere') return byHoliday;
  // It may or may not be a holiday here, so the stricter reading holds.
  return mode === 'barred' ? byWeekday || byHoliday : byWeekday && byHoliday;
}

function spanFrom({ from, to, toDay }: DrivingTime, dayMs: number): Interval {
  const days = toDay === undefined ? 0 : (toDay - wallWeekday(dayMs) + 7) % 7;
  const repeatsAfter = toDay === undefined ? 1 : 7;
  const lastDayMs = dayMs + (days === 0 && to <= from ? repeatsAfter : days) * DAY_MS;
  return [dayMs + sinceMidnightMs(from), lastDayMs + sinceMidnightMs(to)];
}

/** The instants at which one condition's driving times forbid driving, around `nowMs`. */
export function barredTimes(
  rules: readonly DrivingTime[],
  timeZone: string,
  nowMs: number,
): Interval[] {
  const todayMs = Math.floor(wallTime(timeZone, nowMs) / DAY_MS) * DAY_MS;
  const days = Array.from(
    { length: DAYS_BACK + DAYS_AHEAD },
    (_, index) => todayMs + (index - DAYS_BACK) * DAY_MS,
  );
  const inForce = ({ seasons }: DrivingTime) =>
    merged(
      days
        .filter((dayMs) => seasons?.some((season) => isInSeason(season, dayMs)) ?? true)
        .map((dayMs) => [dayMs, dayMs + DAY_MS]),
    );
  const spansOf = (rule: DrivingTime) => {
    const seasons = inForce(rule);
    return days
      .filter((dayMs) => beginsOn(rule, dayMs, timeZone))
      .flatMap((dayMs) => within(seasons, spanFrom(rule, dayMs)));
  };

  const allowing = rules.filter(({ mode }) => mode === 'allowed');
  const notAllowed = gapsOf(merged(allowing.flatMap(spansOf)));
  const barred = merged([
    ...allowing.flatMap(inForce).flatMap((season) => within(notAllowed, season)),
    ...rules.filter(({ mode }) => mode === 'barred').flatMap(spansOf),
  ]);
  const horizonMs = todayMs + DAYS_AHEAD * DAY_MS;
  return merged(
    barred.map(([from, to]) => [
      instantOf(timeZone, from),
      to < horizonMs ? instantOf(timeZone, to) : Infinity,
    ]),
  );
}
