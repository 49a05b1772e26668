import { open, writeFile } from 'node:fs/promises';
import type { PlaceEntry } from './gazetteer';

const BATCH = 500;

export function writePlaces(file: string, entries: PlaceEntry[]): Promise<void> {
  function* lines() {
    for (let first = 0; first < entries.length; first += BATCH) {
      const batch = entries.slice(first, first + BATCH);
      yield `${JSON.stringify(batch)}\n`;
    }
  }
  return writeFile(file, lines());
}

/** Each line of the file is a batch small enough for one insert. */
export async function* readPlaces(file: string): AsyncGenerator<PlaceEntry[]> {
  for await (const line of (await open(file)).readLines()) yield JSON.parse(line);
}
