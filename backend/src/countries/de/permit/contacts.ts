import { LIMITS, normalisePhone, PHONE_PATTERN } from '@otn/domain';
import { pitchOf, type Line } from '@otn/domain/pages';
import type { StatedPermit } from '../../stated-permit.types';

const PHONE =
  /(?:\b(?:Tel(?:efon(?:nummer|isch)?)?|Mobil|Handy|Fon|Ruf(?:nummer)?|unter)\b\.?(?:-Nr\.)?:?\s*(?=\(?0)|(?=\+\d))(\+?[\d(][\d ()/–-]{5,}\d)/gi;
const WHO =
  /(?:\p{Lu}[\p{L}-]*)?(?:[pP]olizei\p{L}*|meisterei|amt|behörde|zentrale|leitstelle|Disponent(?:in)?|Sachbearbeiter(?:in)?|Ansprechpartner(?:in)?|Firma|Bauleitung)(?!\p{L}):?(?: (?!Tel|Mobil|Fon)\p{Lu}[\p{L}-]+){0,3}/gu;

/** Phone numbers, each under the name of the office that was last named before it. */
export function printedContacts(lines: readonly Line[]): StatedPermit['contacts'] {
  const contacts = new Map<string, StatedPermit['contacts'][number]>();
  lines.forEach((line, at) => {
    const [previous, next] = [lines[at - 1], lines[at + 1]];
    const above = previous && pitchOf(previous, line)! < 2 ? `${previous.text} ` : '';
    // A number may wrap, and may stand on the line after its label.
    const below =
      next && pitchOf(line, next)! < 2 ? (/^\d[\d /-]*(?![\d.)])/.exec(next.text)?.[0] ?? '') : '';
    const text = `${line.text} ${below}`;
    for (const { 1: digits, index } of text.matchAll(PHONE)) {
      const before = above + text.slice(0, index);
      const phone = normalisePhone(digits!).replace(/^0/, '+49');
      if (/fax\W*$/i.test(before) || !PHONE_PATTERN.test(phone) || contacts.has(phone)) continue;
      const who = before.match(WHO)?.at(-1) ?? '';
      const [role = '', label = ''] = who.includes(':') ? who.split(/: ?/) : [who];
      contacts.set(phone, { role, label, phone, lines: [line] });
    }
  });
  return [...contacts.values()].slice(0, LIMITS.contacts);
}
