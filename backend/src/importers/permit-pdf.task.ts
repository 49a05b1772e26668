import type { ReadingProgress } from '@otn/domain';
import { germany } from '../countries/de';
import { openRoads } from '../geo/roads';
import { structuresNamedIn, type StructureLookup } from '../services/structure-lookup';
import { readPermitFile } from './permit/permit-file';
import { proposeDraft } from './permit/propose';

interface Input {
  bytes: Uint8Array;
  roadsFile: string;
  placesFile: string;
}

interface Helpers extends StructureLookup {
  onProgress(progress: ReadingProgress): void;
}

export async function read({ bytes, roadsFile, placesFile }: Input, helpers: Helpers) {
  const report = (step: ReadingProgress['step'], done: number, of: number) =>
    helpers.onProgress({ step, done, of });
  const stated = germany.readPermit(await readPermitFile(bytes, germany.ocrModel, report));
  const places = stated.conditions.map(({ placeWords, text }) => placeWords || text);
  const structures = await structuresNamedIn(places, helpers);
  const map = { roads: openRoads(roadsFile), placesFile, structures };
  return proposeDraft(stated, germany, map, (done, of) => report('routes', done, of));
}
