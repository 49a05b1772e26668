import { type DrivingTime, FEASTS, type Season } from '../schemas/driving-time';
import { LANGUAGES, ruleWord, timeWord } from './languages';
import { anyOf, everywhere, pattern } from './patterns';

export type Days = Pick<DrivingTime, 'days' | 'holidays'>;
export type Span = Pick<DrivingTime, 'from' | 'to'> & Partial<Pick<DrivingTime, 'days' | 'toDay'>>;

export const AND = ruleWord((words) => words.and);
const TO = pattern` ?- ?| ${timeWord((words) => words.to)} `;
const FILLERS = pattern`(?:${timeWord((words) => words.filler)} )*`;
const listOf = (item: RegExp) => pattern`${item}(?:-?(?:,? ${AND} |, ?| ?/ ?)${FILLERS}${item})*`;
const indexIn = (names: RegExp[], text: string) => names.findIndex((name) => name.test(text)) + 1;
const twoDigits = (value: number) => String(value).padStart(2, '0');

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6].map(
  (index) => pattern`\b${timeWord((words) => words.weekdays[index])}`,
);
const WEEKDAY = anyOf(...WEEKDAYS);
const NIGHT = pattern`${WEEKDAY}(?: ${timeWord((words) => words.overnightTo)} ${WEEKDAY})?`;
const MORNING = timeWord((words) => words.morning);
const DAY_SETS = LANGUAGES.flatMap(({ times }) => times.daySets).map((set) => ({
  ...set,
  words: pattern`\b${anyOf(set.words)}`,
}));
const DAY_ITEM = pattern`${anyOf(...DAY_SETS.map(({ words }) => words))}|${NIGHT}(?:${TO}${NIGHT}(?: ${MORNING})?)?`;
export const DAYS = listOf(DAY_ITEM);

const firstWeekday = (text: string) => indexIn(WEEKDAYS, WEEKDAY.exec(text)?.[0] ?? '');

function daysOfItem(item: string): Days {
  const set = DAY_SETS.find(({ words }) => words.test(item));
  if (set) return set;
  const [first, last = first] = item.split(TO).map(firstWeekday) as [number, number?];
  // The night that ends on Friday morning begins on Thursday.
  const count = ((last - first + 7) % 7) + (last !== first && MORNING.test(item) ? 0 : 1);
  return { days: Array.from({ length: count }, (_, index) => ((first - 1 + index) % 7) + 1) };
}

const EACH_DAY_ITEM = everywhere(DAY_ITEM);

export function readDays(list: string): Days {
  const items = list.match(EACH_DAY_ITEM)!.map(daysOfItem);
  const holidays = items.findLast((item) => item.holidays)?.holidays;
  // "On working days, Monday to Friday" narrows the working days down.
  const narrowed = items.filter((item) => item.holidays !== 'never' && item.days.length > 0);
  const days = (narrowed.length > 0 ? narrowed : items).flatMap((item) => item.days);
  return { days: [...new Set(days)].sort(), ...(holidays && { holidays }) };
}

const CLOCK_UNIT = pattern` ?(?:${timeWord((words) => words.oClock)}\b|[ap]\.?m\b\.?)`;
const HOUR = /(?<!\d|\d[.,:]|km )(?:2[0-4]|[01]?\d)/;
const BARE_TIME = pattern`${HOUR}(?:[.:][0-5]\d)?(?!\d|[.,]\d)`;
/** "6 to 9" might be anything, so the second time needs a colon, a unit or a leading zero. */
const SURE_TIME = pattern`${BARE_TIME}${CLOCK_UNIT}|(?=\d\d?:\d\d|0\d\.\d\d(?!\.))${BARE_TIME}`;
const TIME = pattern`${BARE_TIME}${CLOCK_UNIT}?`;
const BETWEEN = timeWord((words) => words.between);
const SPAN = pattern`${WEEKDAY},? ${TIME},?${TO}${WEEKDAY},? ${SURE_TIME}|${BETWEEN} ${TIME} ${AND} ${SURE_TIME}|${TIME}${TO}${SURE_TIME}`;
/** A span over several days brings its own days, so it continues no list. */
export const SPANS = listOf(SPAN);

function clockTime([, hour, minute = '00', half]: RegExpMatchArray): string {
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour) % 24;
  return `${twoDigits(hours)}:${minute}`;
}

const EACH_SPAN = everywhere(SPAN);
const EACH_WEEKDAY = everywhere(WEEKDAY);

export const readSpans = (list: string): Span[] =>
  list.match(EACH_SPAN)!.map((span) => {
    const [from, to] = [...span.matchAll(/(\d+)(?:[.:](\d\d))?(?: ?([ap])\.?m\b)?/g)].map(
      clockTime,
    );
    const [day, lastDay] = (span.match(EACH_WEEKDAY) ?? []).map(firstWeekday);
    // Friday 24:00 is Saturday 00:00.
    const toDay = lastDay && (/\b24\b\D*(?:00\D*)?$/.test(span) ? (lastDay % 7) + 1 : lastDay);
    return { from: from!, to: to!, ...(day && { days: [day], toDay }) };
  });

const MONTHS = Array.from(
  { length: 12 },
  (_, index) => pattern`\b${timeWord((words) => words.months[index])}\b`,
);
const DATE = pattern`(?<![\d.])\d\d?(?:\.(?:0?[1-9]|1[0-2])\.(?:20\d\d)?(?!\d)|\.? ${anyOf(...MONTHS)}(?: 20\d\d)?)`;
const FEAST_WORDS = FEASTS.map((feast) => timeWord((words) => words.feasts[feast]));
const SEASON = pattern`\b${anyOf(...FEAST_WORDS)}|${DATE}(?:${TO}${DATE})?`;
export const SEASONS = listOf(SEASON);

const EACH_SEASON = everywhere(SEASON);
const EACH_DATE = everywhere(DATE);

export const readSeasons = (list: string): Season[] =>
  list.match(EACH_SEASON)!.map((season) => {
    const feast = FEASTS[indexIn(FEAST_WORDS, season) - 1];
    if (feast) return feast;
    const years = season.match(/20\d\d/g) ?? [];
    const [from, to = from] = season.match(EACH_DATE)!.map((date) => {
      const [day, month] = date.match(/\d+/g)!.map(Number);
      return `${twoDigits(indexIn(MONTHS, date) || month!)}-${twoDigits(day!)}`;
    }) as [string, string?];
    if (!years[0]) return { from, to };
    // One year, at the end, stands for both dates, unless New Year lies between them.
    const firstYear = Number(years[0]) - (years.length === 1 && from > to ? 1 : 0);
    return { from: `${firstYear}-${from}`, to: `${years.at(-1)}-${to}` };
  });
