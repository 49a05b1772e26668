export const SHARE_CODE = {
  digits: 6,
  validHours: 24,
  uses: 10,
  wrongAttempts: 5,
  lockMinutes: 15,
} as const;

/** Crockford's base 32, which has no letters that read or sound like digits. */
export const PERMIT_ID_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 45 bits, said as three groups of three. */
export const PERMIT_ID_LENGTH = 9;

export const normaliseShareCode = (typed: string) => typed.replace(/[\s\p{Cf}\p{Pd}]/gu, '');

export const normalisePermitId = (typed: string) =>
  normaliseShareCode(typed).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');

export const formatPermitId = (id: string) => id.replace(/(.{3})(?=.)/g, '$1-');

/** What a QR code holds. It is the app's own link, so a phone's camera opens the form as well. */
export const shareLink = (permitId: string, code: string) =>
  `oversizenav://add-shared?permitId=${permitId}&code=${code}`;

export function parseShareLink(text: string): { permitId: string; code: string } | null {
  const [, permitId, code] =
    /^oversizenav:\/\/add-shared\?permitId=(\w+)&code=(\d+)$/.exec(text.trim()) ?? [];
  return permitId && code ? { permitId, code } : null;
}
