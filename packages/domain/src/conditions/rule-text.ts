import type { DrivingTime, Season } from '../schemas/driving-time';
import type { Rule } from '../schemas/rule';

/** How rules are written in one language. */
export interface RuleWriter {
  locale: string;
  /** Looks a key up in that language's file of `locales/`. */
  say(key: string, values?: Record<string, string>): string;
  speed(kmh: number): string;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function dateText(locale: string, atMs: number, options: Intl.DateTimeFormatOptions) {
  const key = `${locale} ${Object.keys(options).join()}`;
  if (!formats.has(key)) {
    formats.set(key, new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
  }
  return formats.get(key)!.format(atMs);
}

/** 1 is Monday, as was 1 January 2024. */
export const weekdayName = (locale: string, day: number): string =>
  dateText(locale, Date.UTC(2024, 0, day), { weekday: 'short' });

/** Such as "Mon–Thu, Sat". Nothing for every day. */
function daysText(locale: string, days: readonly number[]): string {
  if (new Set(days).size === 7) return '';
  const firsts = [...new Set(days)].sort().filter((day) => !days.includes(day - 1));
  return firsts
    .map((first) => {
      let last = first;
      while (days.includes(last + 1)) last++;
      return [...new Set([first, last])].map((day) => weekdayName(locale, day)).join('–');
    })
    .join(', ');
}

function seasonText(season: Season, { locale, say }: RuleWriter): string {
  if (typeof season === 'string') return say(`feast.${season}`);
  const text = (date: string) => {
    const hasYear = date.length > 'MM-DD'.length;
    // A leap year, so that 29 February is a date.
    const atMs = Date.parse(hasYear ? date : `2024-${date}`);
    return dateText(locale, atMs, {
      day: 'numeric',
      month: 'short',
      ...(hasYear && { year: 'numeric' }),
    });
  };
  return [...new Set([season.from, season.to])].map(text).join(' – ');
}

function drivingTimeText(rule: DrivingTime, writer: RuleWriter): string {
  const { locale, say } = writer;
  const { mode, roads, days, from, to, toDay, holidays, seasons = [] } = rule;
  const isWholeDay = from === '00:00' && to === from;
  const hours = isWholeDay ? '' : `${from}–${to === '00:00' ? '24:00' : to}`;
  const span = toDay ? `${from} – ${weekdayName(locale, toDay)} ${to}` : hours;
  const when = [
    ...seasons.map((season) => seasonText(season, writer)),
    `${daysText(locale, days)} ${span}`.trim(),
    holidays && say(`holidays.${days.length === 0 ? 'only' : holidays}`),
    roads !== 'all' && say(`roads.${roads}`),
  ];
  return say(`drivingTime.${mode}`, { when: when.filter(Boolean).join(', ') || say('everyDay') });
}

const numberFormats = new Map<string, Intl.NumberFormat>();

export function figureText(locale: string, value: number): string {
  if (!numberFormats.has(locale)) {
    numberFormats.set(
      locale,
      new Intl.NumberFormat(locale, { maximumFractionDigits: 2, useGrouping: false }),
    );
  }
  return numberFormats.get(locale)!.format(value);
}

/** A rule in a few words, to stand beside its pictogram. */
export function ruleText(rule: Rule, writer: RuleWriter): string {
  const { say, locale, speed } = writer;
  const length = (metres: number) => ({ length: `${figureText(locale, metres)}\u00a0m` });
  switch (rule.kind) {
    case 'speedLimit':
      return say(rule.kind, { speed: speed(rule.kmh) });
    case 'lane':
      return say(`lane.${rule.lane}`);
    case 'showSign':
      return say(`showSign.${rule.sign}`);
    case 'gap':
    case 'clearHeight':
    case 'clearWidth':
      return say(rule.kind, length(rule.metres));
    case 'lowerLoad':
      return rule.metres ? say('lowerLoadTo', length(rule.metres)) : say(rule.kind);
    case 'phone':
      return rule.phone ? say('phoneNumber', { phone: rule.phone }) : say(rule.kind);
    case 'drivingTime':
      return drivingTimeText(rule, writer);
    default:
      return say(rule.kind);
  }
}
