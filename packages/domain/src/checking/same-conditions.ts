import { lettersOf } from '../drafting/passages';
import type { DraftCondition } from '../schemas/draft';

/** "km 12,350" and "km 12,35", or "bis" and a dash, are the same place. */
export const placeKey = (words = ''): string =>
  (words.match(/\d+(?:[.,]\d+)?|\p{L}+/gu) ?? [])
    .filter((sign) => !/^(?:\p{Ll}+|NK|BW)$/u.test(sign))
    .map((sign) => (/^\d/.test(sign) ? Number(sign.replace(',', '.')) : lettersOf(sign)))
    .join(' ');

/** Unlike `lettersOf`, it tells "4,20" from "42,0". */
export const wordsKey = (text: string): string =>
  lettersOf(text.replace(/(?<=\d)[.,](?=\d)/g, 'd'));

/** Places that were found in different ways are the same within this. */
const SAME_PLACE_M = 100;

export const isNear = (a: DraftCondition, b: DraftCondition): boolean =>
  a.placement === 'placed' &&
  b.placement === 'placed' &&
  Math.abs(a.chainageM - b.chainageM) <= SAME_PLACE_M;

/**
 * Pairs each condition of a new version with the one that it succeeds: first by words and place,
 * then by place alone, and last by words alone where that leaves no choice.
 */
export function predecessors(earlier: readonly DraftCondition[], later: readonly DraftCondition[]) {
  const pairs = new Map<DraftCondition, DraftCondition>();
  const left = new Set(earlier);
  function pairBy(
    keyOf: (condition: DraftCondition) => string,
    fits: (a: DraftCondition, b: DraftCondition, rivals: number) => boolean,
  ) {
    const groups = new Map<string, [DraftCondition[], DraftCondition[]]>();
    [[...left], later.filter((each) => !pairs.has(each))].forEach((conditions, side) => {
      for (const condition of conditions) {
        const own = keyOf(condition);
        const key = `${condition.general ? '' : condition.partIds} ${own}`;
        if (!own) continue;
        if (!groups.has(key)) groups.set(key, [[], []]);
        groups.get(key)![side]!.push(condition);
      }
    });
    for (const [olds, news] of groups.values()) {
      for (const next of news) {
        const old = olds.find(
          (each) => left.has(each) && fits(each, next, olds.length + news.length - 2),
        );
        if (old && left.delete(old)) pairs.set(next, old);
      }
    }
  }
  const isAlone = (_a: unknown, _b: unknown, rivals: number) => rivals === 0;
  pairBy(
    ({ text, placeWords }) => `${wordsKey(text)} ${placeKey(placeWords)}`,
    (a, b, rivals) => !!a.general === !!b.general || rivals === 0,
  );
  pairBy(({ text }) => wordsKey(text), isNear);
  pairBy(({ placeWords }) => placeKey(placeWords), isAlone);
  // A general condition's place is its number: "Auflage 35: …".
  pairBy(({ general, text }) => (general && /^[^:]{0,20}\d:/.exec(text)?.[0]) || '', isAlone);
  pairBy(({ text }) => wordsKey(text), isAlone);
  return pairs;
}
