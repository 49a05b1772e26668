export const PHONE_PATTERN = /^\+\d{7,15}$/;

/**
 * The 0 (in Hungary 06) that is dialled only at home, left in after a European country code. In
 * Italy (39), San Marino (378) and the Vatican (379) it belongs to the number.
 */
const TRUNK_PREFIX = /^(\+36)06|^(\+(?:3[0-4]|4[013-9]|35\d|37[0-7]|38\d|42\d))0/;

/**
 * A number as people write it, in the stored form. A national number stays as it is and fails
 * `PHONE_PATTERN`, because its country cannot be known.
 */
export function normalisePhone(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\(\s*0\s*\)/, '')
    .replace(/[\s\p{Cf}\p{Pd}()./]/gu, '')
    .replace(/^tel:?/i, '')
    .replace(/^00/, '+')
    .replace(TRUNK_PREFIX, '$1$2');
}
