import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read back an entry over 2 MB, so a long value is stored in parts. */
const PART_CHARS = 400_000;
const CONTINUED = '+';
const LAST = '.';

const partKey = (key: string, index: number) => (index === 0 ? key : `${key}#${index}`);

export async function readEntry(key: string): Promise<unknown> {
  let json = '';
  for (let index = 0; ; index++) {
    const part = await AsyncStorage.getItem(partKey(key, index));
    if (part === null) return undefined;
    json += part.slice(1);
    if (part.startsWith(LAST)) return JSON.parse(json);
  }
}

function partsOf(key: string, value: unknown): [string, string][] {
  // Escaped, so that a cut never falls between the halves of a surrogate pair.
  const json = JSON.stringify(value).replace(
    /[\ud800-\udfff]/g,
    (half) => `\\u${half.charCodeAt(0).toString(16)}`,
  );
  const count = Math.ceil(json.length / PART_CHARS);
  return Array.from({ length: count }, (_, index) => [
    partKey(key, index),
    (index < count - 1 ? CONTINUED : LAST) +
      json.slice(index * PART_CHARS, (index + 1) * PART_CHARS),
  ]);
}

/** Writes all entries in one call, which is one transaction on Android. */
export const writeEntries = (entries: [key: string, value: unknown][]) =>
  AsyncStorage.multiSet(entries.flatMap(([key, value]) => partsOf(key, value)));
