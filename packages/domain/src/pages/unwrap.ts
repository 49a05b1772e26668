/** A line-end hyphen before one of these belongs to the words: "Zu- und Abfahrt". */
const CONJUNCTION = String.raw`(?:und|oder|bzw|sowie|and|or)\b`;
/** "Oskar-von-Miller" keeps its hyphens wherever it breaks. */
const PARTICLE = String.raw`(?:von|van|vom|de[nr]?|am|an|zu|im)-`;
const BROKEN_WORD = new RegExp(
  String.raw`(?<=\p{Ll})[-\u00ad]\s*\n\s*(?!${CONJUNCTION}|${PARTICLE})(?=\p{Ll})`,
  'gu',
);
const BROKEN_COMPOUND = new RegExp(
  String.raw`(?<=[\p{L}.]-)\s*\n\s*(?=\p{Lu}|${PARTICLE})|(?<=\d-)\s*\n\s*(?!\s|${CONJUNCTION})|(?<=\p{L}-)\s*\n\s*(?=\d)|(?<=\p{L}/)\s*\n\s*`,
  'gu',
);

/** Text from a PDF without the page's line breaks. No word is changed. */
export const unwrapText = (lines: string): string =>
  lines
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(BROKEN_WORD, '')
    .replace(BROKEN_COMPOUND, '')
    .replace(/\s+/g, ' ')
    .trim();
