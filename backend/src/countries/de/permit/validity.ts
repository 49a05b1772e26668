import { parseDay, type ReadingDoubt } from '@otn/domain';
import type { Line } from '@otn/domain/pages';

const MONTH = String.raw`\p{L}{3,}\.?`;
const DAY = String.raw`\d\d?[./] ?\d\d?[./] ?(?:\d{4}|\d\d)(?!\d)|\d{4}-\d\d-\d\d|\d\d?\. ?${MONTH} \d{4}`;
/** Takes its year, and perhaps its month, from the day that ends the period. */
const SHORT_DAY = String.raw`\d\d?\.(?: ?\d\d?\.| ?${MONTH})??(?=\s?(?:bis|[–—-]))`;
const TIME = String.raw`(?:,? \(?\d\d?[.:]\d\d(?: Uhr)?\)?)?`;
const WORD = String.raw`(?:(?!vo[mn]\s|ab\b)[\p{L}.]+[:,]?\s+)`;
/** In a table, only a gap stands between the two days. */
const UNTIL = String.raw`[,;]?\s+${WORD}{0,2}?(?:bis|\p{L}*ende|und|to|until):?\s+${WORD}{0,3}?|\s*[–—-]\s*${WORD}?|\s+`;
const PERIOD = new RegExp(
  String.raw`(?<![\d.])(?<from>${DAY}|${SHORT_DAY})${TIME}(?:${UNTIL})(?<to>${DAY})|(?:gilt|gültig)(?: nur)? am:? (?<only>${DAY})|(?<=(?:erlaubnis|bescheid|geltung|gültig)[^.\d]{0,60})\bbis:? ${WORD}{0,2}?(?<end>${DAY})`,
  'giu',
);
/** How much of the text before a period says whose it is. */
const LEAD_CHARS = 110;

/** What a period is, the surest first. */
const KINDS = [
  ['other', /baustelle|sperrung|ferien|§ ?70|versicherung|fahrverbot|nachtfahr|fahrzeit/i],
  ['granted', /erteilt|genehmigt|bewilligt|befristet|abweichend|sondern|festgesetzt/i],
  ['applied', /beantragt|antragszeitraum|gewünscht/i],
  ['valid', /valid|geltung|gültig|gilt\b|erlaubnis/i],
  ['asked', /für die zeit|zeitraum/i],
] as const;
const RANKS = { other: 0, applied: 1, asked: 2, valid: 3, granted: 4 };

function rankOf(lead: string) {
  // Only the last sentence or label counts, and the one before it if that says nothing.
  const [kind = 'other'] = [lead.slice(lead.lastIndexOf('\n') + 1), lead].flatMap(
    (words) => KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? [],
  );
  return RANKS[kind];
}

/** A German permit has the day first, whatever stands between. */
const dayOf = (text: string) => parseDay(text.replaceAll('/', '.')) ?? undefined;

function firstDay(text: string, last: string) {
  const [year, month] = last.split('-');
  const completed = [text, `${text} ${year}`, `${text}${month}.${year}`];
  return completed.map(dayOf).find(Boolean);
}

interface Period {
  validFrom?: string;
  validTo: string;
  rank: number;
  line: Line;
}

/** The periods that begin on a line. One without a first day only names an end. */
function periodsAt(line: Line, at: number, lines: readonly Line[]): Period[] {
  if (!/\d\.|\d[-/]\d|\bbis\b/.test(line.text)) return [];
  const before = `${lines[at - 1]?.text ?? ''}\n`;
  const text = `${before}${line.text}\n${lines[at + 1]?.text ?? ''}`;
  let leadStart = 0;
  return [...text.matchAll(PERIOD)].flatMap(({ 0: whole, index, groups }) => {
    const { from, to, only, end } = groups!;
    const lead = text.slice(Math.max(leadStart, index - LEAD_CHARS), index);
    const verb = /^[^.,;(\n]*/.exec(text.slice(index + whole.length))![0];
    if (index < before.length || index > before.length + line.text.length) return [];
    leadStart = index + whole.length;
    const rank = rankOf(`${lead} ${only ? whole : ''} ${verb}`);
    const validTo = dayOf((to ?? only ?? end)!);
    const validFrom = validTo && !end ? firstDay((from ?? only)!, validTo) : undefined;
    const isSound = validTo && (end || (validFrom && validFrom <= validTo));
    return isSound && rank ? [{ validFrom, validTo, rank, line }] : [];
  });
}

const surest = (periods: Period[]) =>
  periods.reduce((a, b) => (b.rank >= a!.rank ? b : a), periods[0]);

/** Granted dates go before those applied for, and of two alike the later one stands. */
export function validity(lines: readonly Line[]) {
  const periods = lines.flatMap(periodsAt);
  const best = surest(periods);
  if (!best) return undefined;
  const { validTo, rank, line } = best;
  const whole = surest(periods.filter(({ validFrom }) => validFrom));
  const validFrom = best.validFrom ?? whole?.validFrom;
  // What is granted may be shorter than a validity that is stated elsewhere, but not longer.
  const isRival = (other: Period) =>
    other.rank === rank
      ? (other.validFrom ?? validFrom) !== validFrom || other.validTo !== validTo
      : other.rank >= RANKS.valid && (other.validFrom! > validFrom! || other.validTo < validTo);
  const doubts: ReadingDoubt[] = [];
  if (periods.some(isRival) || (whole && whole.validTo !== validTo)) doubts.push('twoPeriods');
  else if (rank < RANKS.valid) doubts.push('appliedDates');
  return { values: { ...(validFrom && { validFrom }), validTo }, line, doubts };
}
