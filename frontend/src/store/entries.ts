import { readValue, writeValues } from './key-values';

export async function readEntry(key: string): Promise<unknown> {
  const json = await readValue(key);
  return json === null ? undefined : JSON.parse(json);
}

export const writeEntries = (entries: [key: string, value: unknown][]) =>
  writeValues(entries.map(([key, value]) => [key, JSON.stringify(value)]));
