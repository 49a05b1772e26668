import { daySchema } from '../schemas/common';

/** Each month's name in English and German. Three letters or more of one are enough. */
const MONTHS = [
  'january januar jänner',
  'february februar',
  'march märz maerz mrz',
  'april',
  'may mai',
  'june juni',
  'july juli',
  'august',
  'september',
  'october oktober',
  'november',
  'december dezember',
].map((names) => names.split(' '));

const monthOf = (word: string) =>
  MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

/** As a spreadsheet's long date begins: "Mi,", "Mittwoch, den", "Wed". */
const WEEKDAY = /^(?:mo|di|mi|do|fr|sa|so|tu|we|th|su)\p{L}*\.?,? (?:den )?/u;
const YEAR_FIRST = /^(\d{4})[-./] ?(\d\d?)[-./] ?(\d\d?)\.?$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/;
const EITHER_ORDER = /^(\d\d?)[-/](\d\d?)[-/](\d{4})$/;
const DAY_THEN_NAME = /^(\d\d?)\.?[ -]?(\p{L}{3,})\.?[ -](\d{4})$/u;
const NAME_THEN_DAY = /^(\p{L}{3,})\.? (\d\d?),? (\d{4})$/u;

function yearMonthDay(text: string): number[] | null {
  let match;
  if ((match = YEAR_FIRST.exec(text))) return match.slice(1).map(Number);
  if ((match = DOTTED.exec(text)))
    return [match[3]!.padStart(4, '20'), match[2], match[1]].map(Number);
  if ((match = DAY_THEN_NAME.exec(text))) return [+match[3]!, monthOf(match[2]!), +match[1]!];
  if ((match = NAME_THEN_DAY.exec(text))) return [+match[3]!, monthOf(match[1]!), +match[2]!];
  if ((match = EITHER_ORDER.exec(text))) {
    const [first, second, year] = match.slice(1).map(Number) as [number, number, number];
    const [month, day] = [Math.min(first, second), Math.max(first, second)];
    return day > 12 || day === month ? [year, month, day] : null;
  }
  return null;
}

/**
 * A typed date as `YYYY-MM-DD`, or null. "6.1.2027", "06.01.27" and "2027-01-06" are the same day;
 * "06/01/2027" is refused, since it is in January to some and in June to others.
 */
export function parseDay(typed: string): string | null {
  const text = typed.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  const parts = yearMonthDay(text.replace(WEEKDAY, ''));
  const day = parts?.map((part) => String(part).padStart(2, '0')).join('-');
  return daySchema.safeParse(day).data ?? null;
}
