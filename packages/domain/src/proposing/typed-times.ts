import type { Season } from '../schemas/driving-time';
import { plainText } from './clauses';
import { timeWord } from './languages';
import { pattern } from './patterns';
import { readSeasons, SEASONS } from './time-tokens';

const CLOCK_TIME = pattern`^(\d\d?)(?:[.:,]?(\d\d))? ?${timeWord((words) => words.oClock)}?$`;
const ONLY_SEASONS = pattern`^${SEASONS}$`;

/** "6", "0600" or "6.00 Uhr" as `06:00`. Whether that is a time of day is for its schema to say. */
export function parseClockTime(typed: string): string | undefined {
  const [, hour, minute = '00'] = CLOCK_TIME.exec(plainText(typed)) ?? [];
  return hour && `${hour.padStart(2, '0')}:${minute}`.replace('24:00', '00:00');
}

/** A list of dates and spans of dates, each with the day first, or null. */
export function parseDates(typed: string): Season[] | null {
  const text = plainText(typed)
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')
    .replace(/(?<![\d.])(\d\d?)[./](\d\d?)(?:\/|(?![\d.]))/g, '$1.$2.')
    .replace(/;/g, ',');
  if (!text) return [];
  return ONLY_SEASONS.test(text) ? readSeasons(text) : null;
}

const typedDate = (date: string) => {
  const [day, month, year = ''] = date.split('-').reverse();
  return `${day}.${month}.${year}`;
};

export const typedDates = (dates: readonly Extract<Season, object>[]): string =>
  dates.map(({ from, to }) => [...new Set([from, to])].map(typedDate).join(' – ')).join(', ');
