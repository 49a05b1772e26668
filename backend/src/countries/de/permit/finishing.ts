import type { ReadingDoubt } from '@otn/domain';
import type { StatedCondition } from '../../stated-permit.types';
import { CITATION } from './paragraphs';
import { dangles, hasLocator, hasRoad, hasTwoRoads } from './vocabulary';

const FIGURE = String.raw`\d{1,3}[.,]\d{1,3}(?![\d.,]?\d| ?(?:km/h|m\b|t\b|Uhr))`;
const SPAN = `${FIGURE}(?: ?(?:[–-]|bis) ?(?:km )?${FIGURE})?`;
const AND = String.raw` (?:und|sowie|u\.) `;
/** What one entry may name several of. After a structure, a bare number is more often a network node. */
const LISTS = [
  ['km ', SPAN, `(?:[,;] |${AND})(?:bei )?(?:km )?`],
  ['BW ', String.raw`\d{7}`, String.raw`(?:[,;] BW |${AND}(?:BW )?|, (?=\d{7}(?:, \d{7})*${AND}))`],
].map(([label, item, joint]) => ({
  label: label!,
  item: new RegExp(item!, 'g'),
  list: new RegExp(`(?<![Zz]wischen |zw\\. )${label}${item}(?:${joint}${item})+`),
}));
/** May as well be the two ends of one stretch, from columns without headings. */
const TWO_FIGURES = new RegExp(`^km ${FIGURE}[,;] (?:km )?${FIGURE}$`);

/** "A6, BW 6517512 und BW 6517513" is two places. */
function placesIn(placeWords: string): string[] {
  const [only, other] = LISTS.filter(({ list }) => list.test(placeWords));
  const listed = only?.list.exec(placeWords)![0];
  if (!listed || other || TWO_FIGURES.test(listed)) return [placeWords];
  return listed.match(only.item)!.map((item) => placeWords.replace(listed, only.label + item));
}

const REFERS = /^(?:siehe|wie|s\.|vgl\.) (?:lfd\. )?(?:Nr|Ziff|Auflage|Anlage|Pos)/i;

/** A slip in telling one condition from the next shows in words that break off, or in two places. */
function doubtsOf({ text, placeWords }: StatedCondition): ReadingDoubt[] {
  const isBalanced = text.split('(').length === text.split(')').length;
  const isRepeated =
    (placeWords.match(/\bBW \d/g) ?? []).length > 1 ||
    LISTS.some(({ list }) => list.test(placeWords));
  const isApart = placeWords && !placeWords.includes(text) && !text.includes(placeWords);
  const namesAnother =
    isApart && !CITATION.test(text) && hasRoad(text) && hasLocator(text) && hasLocator(placeWords);
  return [
    ...(dangles(text) || !isBalanced ? (['fragment'] as const) : []),
    ...(hasTwoRoads(placeWords) || isRepeated || namesAnother ? (['twoPlaces'] as const) : []),
    ...(REFERS.test(text) ? (['rulesUnclear'] as const) : []),
  ];
}

/** One condition for each place, once even if a summary states it again, and with its doubts. */
export function finished(conditions: StatedCondition[]): StatedCondition[] {
  const found = new Map<string, StatedCondition>();
  for (const condition of conditions) {
    for (const placeWords of placesIn(condition.placeWords)) {
      const each = { ...condition, placeWords };
      // Without a clear place, the same words may be meant for two.
      const isClear = each.doubts.length === 0 && (!placeWords || hasLocator(placeWords));
      const key = JSON.stringify(isClear ? [each.text, each.parts, placeWords] : found.size);
      if (!found.has(key)) found.set(key, { ...each, doubts: [...each.doubts, ...doubtsOf(each)] });
    }
  }
  return [...found.values()];
}
