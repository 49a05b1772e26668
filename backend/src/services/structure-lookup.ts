import { germany } from '../countries/de';
import type { KnownStructure } from '../geo/roads';

/** The helper of a task that places conditions. A company's whole register may hold 50,000. */
export interface StructureLookup {
  structuresNumbered(numbers: string[]): Promise<KnownStructure[]>;
}

export const structuresNamedIn = (texts: string[], { structuresNumbered }: StructureLookup) =>
  structuresNumbered(
    texts.flatMap((text) => germany.readPlaceWords(text)?.structure?.number ?? []),
  );
