import type { Condition } from '../../schemas/route';
import { spellOut } from '../patterns';
import { citedNumbers } from './standard-conditions';

const CO_DRIVER = /\bbeifahrer(?:s|n|in)?\b|\bco-?driver\b/;
const DIGITAL = /\b(?:digital|elec?k?troni)\w* (?:beifahrer|fahrassisten|co-?driver)/;
const DENIED = /\b(?:nicht|kein\w*|unzulaessig|ausgeschlossen|untersagt|not|no)\b/;

/**
 * Whether a permit asks for a co-driver (RGST condition 21), and allows a digital one (36). Taking
 * 36 for granted would send a driver off alone, so a condition with any denial in it does not count.
 */
export function coDriverTerms(conditions: readonly Pick<Condition, 'text'>[]) {
  const texts = conditions.map(({ text }) => spellOut(text.toLowerCase()).replace(/\s+/g, ' '));
  const cites = (text: string, number: string) => citedNumbers(text).includes(number);
  const allowsDigital = texts.some(
    (text) => cites(text, '36') || (DIGITAL.test(text) && !DENIED.test(text)),
  );
  const isRequired =
    allowsDigital || texts.some((text) => cites(text, '21') || CO_DRIVER.test(text));
  return { isRequired, allowsDigital };
}
