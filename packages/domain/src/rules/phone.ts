export const PHONE_PATTERN = /^\+\d{7,15}$/;

/**
 * A number as people write it, in the stored form. A national number stays as it is and fails
 * `PHONE_PATTERN`, because its country cannot be known.
 */
export function normalisePhone(typed: string): string {
  return typed
    .replace(/\(\s*0\s*\)/, '')
    .replace(/[\s\p{Cf}\p{Pd}()./]/gu, '')
    .replace(/^00/, '+');
}
