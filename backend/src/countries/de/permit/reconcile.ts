import { lettersOf } from '@otn/domain';
import type { StatedCondition, StatedPart } from '../../stated-permit.types';

/** The routes of the XML, which are those applied for, unless the pages state another. */
export function reconcileParts(embedded: StatedPart[], printed: StatedPart[]): StatedPart[] {
  const merged = embedded.map((part): StatedPart => {
    const onPage = printed.find(({ label }) => label === part.label);
    if (!onPage) return part;
    if (!part.words || onPage.doubts.includes('routeReplaced')) return onPage;
    const isSame = lettersOf(onPage.words) === lettersOf(part.words);
    return { ...part, lines: onPage.lines, doubts: isSame ? [] : ['differs'] };
  });
  const isEmbedded = (part: StatedPart) => embedded.some(({ label }) => label === part.label);
  return [...merged, ...printed.filter((part) => !isEmbedded(part))];
}

/** A place's names and numbers, with "560,300" and "560.3" alike. */
const signsOf = (placeWords: string) =>
  new Set(
    (placeWords.match(/\d+(?:[.,]\d+)?|\p{Lu}\p{Ll}{2,}/gu) ?? []).map((sign) =>
      /^\d/.test(sign) ? Number(sign.replace(',', '.')) : sign,
    ),
  );

function keyed(condition: StatedCondition) {
  return { condition, letters: lettersOf(condition.text), signs: signsOf(condition.placeWords) };
}
type Keyed = ReturnType<typeof keyed>;

/** From 0 to 1. Two conditions of different parts are never the same. */
function likeness(a: Keyed, b: Keyed) {
  const [partsA, partsB] = [a.condition.parts, b.condition.parts];
  if (partsA && partsB && !partsA.some((label) => partsB.includes(label))) return -1;
  let shared = 0;
  for (const sign of a.signs) if (b.signs.has(sign)) shared++;
  return (2 * shared + 0.01) / (a.signs.size + b.signs.size + 0.01);
}

/** Places this alike are the same, even under other words. */
const SAME_PLACE = 0.75;

/**
 * The XML's conditions, each with its lines on the page, and then those that are only printed.
 * The printed words are what the driver must keep to, so they stand where the two differ.
 */
export function reconcileConditions(embedded: StatedCondition[], printed: StatedCondition[]) {
  const entries = embedded.map(keyed);
  const unpaired = new Set(printed.map(keyed));
  const pairs = new Map<Keyed, Keyed>();
  function pair(test: (entry: Keyed, onPage: Keyed) => boolean, least: number) {
    for (const entry of entries.filter((each) => !pairs.has(each))) {
      let best: { onPage: Keyed; score: number } | undefined;
      for (const onPage of unpaired) {
        const score = test(entry, onPage) ? likeness(entry, onPage) : -1;
        if (score >= least && score > (best?.score ?? -1)) best = { onPage, score };
        if (score === 1) break;
      }
      if (!best) continue;
      pairs.set(entry, best.onPage);
      unpaired.delete(best.onPage);
    }
  }
  const holds = (entry: Keyed, onPage: Keyed) => onPage.letters.includes(entry.letters);
  pair(holds, 1);
  pair(holds, SAME_PLACE);
  pair((entry, onPage) => !!entry.letters && holds(entry, onPage), 0);
  pair((entry) => entry.signs.size > 1, SAME_PLACE);

  const lone = entries.filter((entry) => !pairs.has(entry));
  const merged = entries.map((entry): StatedCondition => {
    const { condition } = entry;
    const onPage = pairs.get(entry);
    if (!onPage)
      return { ...condition, text: condition.text || condition.placeWords, doubts: ['notPrinted'] };
    // Two rows that were read as one are told apart by the XML.
    const isJoined = lone.some((other) => other.letters && holds(other, onPage));
    const isSentence =
      !!onPage.condition.placeWords &&
      onPage.condition.text.includes(onPage.condition.placeWords) &&
      holds(entry, onPage) &&
      !!entry.letters;
    const isSame = holds(entry, onPage) && (isSentence || likeness(entry, onPage) >= 0.5);
    return {
      ...condition,
      parts: condition.parts ?? onPage.condition.parts,
      placeWords: condition.placeWords || onPage.condition.placeWords,
      text: isJoined ? condition.text : onPage.condition.text,
      lines: onPage.condition.lines,
      doubts: isSame && !isJoined ? [] : ['differs'],
    };
  });
  const onlyPrinted = [...unpaired].map(({ condition }): StatedCondition =>
    condition.placeWords && embedded.length > 0
      ? { ...condition, doubts: [...condition.doubts, 'onlyPrinted'] }
      : condition,
  );
  return [
    ...onlyPrinted.filter(({ placeWords }) => !placeWords),
    ...merged,
    ...onlyPrinted.filter(({ placeWords }) => placeWords),
  ];
}
