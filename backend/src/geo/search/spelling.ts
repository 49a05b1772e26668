const TITLES: Record<string, string> = { dr: 'doktor', prof: 'professor', bgm: 'burgermeister' };

/**
 * The words of a text in one spelling, for entries and queries alike: "Nürnberger Str. 12 a",
 * "nuernbergerstrasse 12A" and "Nurnberger-Straße 12a" give the same three words.
 */
export function foldWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replaceAll('ß', 'ss')
    .replaceAll('ł', 'l')
    .replace(/([aou])e+/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/str(asse)?(?= |\d|$)/g, ' strasse ')
    .replace(/pl(?= |$)/g, 'platz')
    .replace(/\bsankt\b/g, 'st')
    .replace(/\b(dr|prof|bgm)\b/g, (short) => TITLES[short]!)
    .replace(/\bbab ?(?=\d)/g, 'a')
    .replace(/(?<=^| )([abekls]|st) (?=\d{1,4}\b)/g, '$1')
    .replace(/(?<=\d) (?=[a-z]( |$))/g, '')
    .split(' ')
    .filter(Boolean);
}

export const isNumber = (word: string) => /^\d/.test(word);

/** Whether a word says much on its own. Nearly every name has "Straße", "am" or "der" in it. */
export const isTelling = (word: string) =>
  !isNumber(word) && /...|\d/.test(word) && !/^(strasse|der|des|dem|den|von|zum|zur)$/.test(word);

/** Each word, and each two neighbours written as one: "Markt Platz" is also "Marktplatz". */
export const withCompounds = (words: string[]) => [
  ...words,
  ...words.slice(1).map((word, index) => words[index] + word),
];

/** Every word that is one typo away, were it known. */
export function typosOf(word: string): string[] {
  const letters = ['', ...new Set(`abcdefghijklmnopqrstuvwxyz${word}`)];
  return Array.from({ length: word.length + 1 }, (_, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    return [
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...letters.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}

/** How far a typed word is from a known one: 0 if equal, about 1 for a typo, else Infinity. */
export function wordCost(typed: string, known: string): number {
  if (typed === known) return 0;
  if (/\d/.test(typed)) return Infinity;
  if (known.startsWith(typed)) return 0.4;
  if (typed.length < 4) return Infinity;
  if (isOneTypoApart(typed, known)) return 1;
  if (known.includes(typed)) return 1.2;
  return typed.length > 5 && isOneTypoApart(typed, known.slice(0, typed.length)) ? 1.5 : Infinity;
}

/** One letter wrong, missing or added, or two swapped. */
function isOneTypoApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restEquals = (skipA: number, skipB: number) => a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restEquals(2, 2);
  return restEquals(1, 1) || restEquals(1, 0) || restEquals(0, 1) || isSwap;
}
