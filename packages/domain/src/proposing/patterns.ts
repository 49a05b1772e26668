const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** So that `\b` and `\w` work, and "höchstens" is "hoechstens". */
export const spellOut = (text: string): string =>
  text.replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter]!);

export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(spellOut(patterns.map(({ source }) => source).join('|')) || '(?!)');

/** A pattern made of others, each of which counts as one group. */
export const pattern = (parts: TemplateStringsArray, ...inner: RegExp[]): RegExp =>
  new RegExp(String.raw(parts, ...inner.map(({ source }) => `(?:${source})`)));

export const everywhere = ({ source }: RegExp): RegExp => new RegExp(source, 'g');
