/** A line-end hyphen before one of these belongs to the words: "Zu- und Abfahrt". */
const CONJUNCTION = String.raw`(?:und|oder|bzw|sowie|and|or)\b`;
const BROKEN_WORD = new RegExp(
  String.raw`(?<=\p{Ll})[-\u00ad]\s*\n\s*(?!${CONJUNCTION})(?=\p{Ll})`,
  'gu',
);
const BROKEN_COMPOUND = /(?<=\p{L}-)\s*\n\s*(?=\p{Lu})/gu;

/** Text selected in a PDF without the page's line breaks. No word is changed. */
export const unwrapText = (selected: string): string =>
  selected
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(BROKEN_WORD, '')
    .replace(BROKEN_COMPOUND, '')
    .replace(/\s+/g, ' ')
    .trim();
