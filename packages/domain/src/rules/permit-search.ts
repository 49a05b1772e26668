import type { CoverSheet } from '../schemas/permit';

/** Letters whose stroke Unicode does not count as an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', đ: 'd' };

/** Folded so that "Nürnberg" and "nuernberg", "Łódź" and "lodz", or "B-14" and "b14" find each other. */
export const searchWords = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/([aou])e/g, '$1')
    .replace(/[ßłøđ]/g, (letter) => PLAIN_LETTERS[letter]!)
    .split(/\s+/)
    .filter(Boolean);

/** A permit is found by a search whose every word stands somewhere in this. */
export function searchTextOf(id: string, cover: CoverSheet) {
  const { title, number, authority, haulier, startAddress, endAddress, loadDescription } = cover;
  const fields = [id, title, number, authority, haulier, startAddress, endAddress, loadDescription];
  return searchWords(fields.join(' ')).join(' ');
}
