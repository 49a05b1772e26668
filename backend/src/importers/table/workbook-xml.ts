import sax from 'sax';

/** The start tags of a name, whatever its namespace. */
export const tags = (name: string) => new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g');

export function attributesOf(tag: string): Record<string, string | undefined> {
  const found: Record<string, string> = {};
  const parser = sax.parser(true);
  parser.onerror = () => void parser.resume();
  parser.onattribute = ({ name, value }) => (found[name.replace(/^\w+:/, '')] = value);
  parser.write(tag);
  return found;
}

export const elements = (xml: Buffer | string | undefined, name: string) =>
  (String(xml).match(tags(name)) ?? []).map(attributesOf);

/** From 1, for "A". */
export const columnOf = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
