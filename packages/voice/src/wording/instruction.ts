import { rulesOf, type Condition, type Rule } from '@otn/domain';
import { HERE_M, sentence, sentences, type Phrasebook } from './phrasebook';

/** Heights, widths and gaps stay metric, as the permit and the road signs state them. */
function ruleWords({ t, speed }: Phrasebook, rule: Rule): string {
  switch (rule.kind) {
    case 'speedLimit':
      return t('rule.speedLimit', { speed: speed(rule.kmh) });
    case 'lane':
      return t(`rule.lane.${rule.lane}`);
    case 'showSign':
      return t(`rule.showSign.${rule.sign}`);
    case 'lowerLoad':
      return rule.metres ? t('rule.lowerLoadTo', { count: rule.metres }) : t('rule.lowerLoad');
    case 'gap':
    case 'clearHeight':
    case 'clearWidth':
      return t(`rule.${rule.kind}`, { count: rule.metres });
    default:
      return t(`rule.${rule.kind}`);
  }
}

function whereWords({ t, place }: Phrasebook, condition: Condition, vehicleM?: number) {
  const { general, chainageM, endChainageM = chainageM } = condition;
  if (general) return t('general');
  if (vehicleM === undefined) return undefined;
  const isInside = vehicleM > chainageM + HERE_M && vehicleM <= endChainageM;
  return isInside ? t('inForce') : place(chainageM - vehicleM);
}

/**
 * What a condition asks, from its rules. Without `vehicleM` it names no place. The `brief` form
 * is for a driver who has had the full one, and may be held to `mostRules` beside the speed limit.
 */
export function instruction(
  book: Phrasebook,
  condition: Condition,
  vehicleM?: number,
  brief = false,
  mostRules = Infinity,
): string {
  const { t, distance } = book;
  const { category, general, chainageM, endChainageM = chainageM } = condition;
  const where = whereWords(book, condition, vehicleM);
  const named = rulesOf(condition).filter(({ kind }, i) => i < mostRules || kind === 'speedLimit');
  const rules = [...new Set(named.map((rule) => ruleWords(book, rule)))];
  const lengthM = endChainageM - Math.max(chainageM, vehicleM ?? 0);
  const length = !brief && lengthM >= 1 && distance('length', lengthM);
  const kind = !(general && category === 'other') && t(`category.${category}`);

  if (rules.length === 0) return sentences(sentence(where, kind, length), !brief && t('noRule'));
  // A bridge is a place to look out for. The other categories only hint at what the rules say.
  return category === 'bridge'
    ? sentences(sentence(where, kind), sentence(...rules, length))
    : sentence(where, ...rules, length);
}

/** Which condition is meant: how far back it lies, and what kind it is. */
export const naming = ({ t, place }: Phrasebook, condition: Condition, vehicleM: number): string =>
  sentence(place(condition.chainageM - vehicleM), t(`category.${condition.category}`));

/** An early word on the rules that take time to meet. */
export const preparation = (book: Phrasebook, rules: readonly Rule[], aheadM: number): string =>
  sentences(
    book.t('prepare'),
    sentence(book.place(aheadM), ...rules.map((rule) => ruleWords(book, rule))),
  );
