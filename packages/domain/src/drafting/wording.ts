import type { DraftCondition } from '../schemas/draft';
import type { ConditionCategory } from '../schemas/route';

/** A line-end hyphen before one of these belongs to the words: "Zu- und Abfahrt". */
const CONJUNCTION = String.raw`(?:und|oder|bzw|sowie|and|or)\b`;
const BROKEN_WORD = new RegExp(
  String.raw`(?<=\p{Ll})[-\u00ad]\s*\n\s*(?!${CONJUNCTION})(?=\p{Ll})`,
  'gu',
);
const BROKEN_COMPOUND = /(?<=\p{L}-)\s*\n\s*(?=\p{Lu})/gu;

/** Text selected in a PDF without the page's line breaks. No word is changed. */
export const unwrapText = (selected: string): string =>
  selected
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(BROKEN_WORD, '')
    .replace(BROKEN_COMPOUND, '')
    .replace(/\s+/g, ' ')
    .trim();

/** In German and English. The first that matches wins, so the kind of place comes before the rule. */
const CATEGORY_WORDS: [ConditionCategory, RegExp][] = [
  [
    'bridge',
    /brücke(?!n?stra)|bauwerk|\bbw\b|(?:über|unter)führung|viadu[ck]t|bridge|(?:over|under)pass/i,
  ],
  ['stop', /\b(?:an|anzu)halten\b|\bhalt\b|warten\b|\bstopp?\b|\bwait\b/i],
  ['escort', /begleit|polizei|\bbf ?[234]\b|escort|police/i],
  ['lane', /fahrstreifen|spur\b|mittig|fahrbahnmitte|gegenfahrbahn|\blanes?\b|\bcent(?:re|er)\b/i],
];

const SPEED =
  /(?<![\d.,])(\d{1,3}(?:[.,]\d)?)\s*(?:km\s*\/\s*(?:h|std)|kmh|kph)\b|\btempo\s+(\d{1,3})\b/gi;
const MINIMUM_SPEED =
  /mindestgeschwindigkeit|minimum speed|(?:mindestens|at least|min\.)\s*\d+\s*km/i;
const WALKING_PACE = /schritt(?:geschwindigkeit|tempo)|walking (?:pace|speed)/i;
const WALKING_PACE_KMH = 5;
const FASTEST_KMH = 130;

function speedLimitIn(text: string): number | undefined {
  if (MINIMUM_SPEED.test(text)) return undefined;
  const speeds = new Set(
    [...text.matchAll(SPEED)].map(([, unit, tempo]) => Number((unit ?? tempo)!.replace(',', '.'))),
  );
  if (speeds.size === 0 && WALKING_PACE.test(text)) return WALKING_PACE_KMH;
  const [speed] = speeds;
  // Of two different speeds, only a reader knows which holds here.
  return speeds.size === 1 && speed! > 0 && speed! <= FASTEST_KMH ? speed : undefined;
}

/** What a condition's words suggest. A person sees it before it is released. */
export function suggestFromText(text: string): Pick<DraftCondition, 'category' | 'speedLimitKmh'> {
  const speedLimitKmh = speedLimitIn(text);
  const named = CATEGORY_WORDS.find(([, words]) => words.test(text))?.[0];
  if (speedLimitKmh === undefined) return { category: named ?? 'other' };
  return { category: named ?? 'speed', speedLimitKmh };
}
