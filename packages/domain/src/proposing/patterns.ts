const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** So that `\b` and `\w` work, and "höchstens" is "hoechstens". */
export const spellOut = (text: string): string =>
  text.replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter]!);

/** The website's minifier writes the "ü" of a pattern as `\xfc`. */
const unescaped = (source: string) =>
  source.replace(/\\x([c-f][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(spellOut(patterns.map(({ source }) => unescaped(source)).join('|')) || '(?!)');

/** A pattern made of others, each of which counts as one group. */
export const pattern = (parts: TemplateStringsArray, ...inner: RegExp[]): RegExp =>
  new RegExp(String.raw(parts, ...inner.map(({ source }) => `(?:${source})`)));

export const everywhere = ({ source }: RegExp): RegExp => new RegExp(source, 'g');
