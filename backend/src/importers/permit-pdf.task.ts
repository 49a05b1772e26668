import type { ReadingProgress } from '@otn/domain';
import { germany } from '../countries/de';
import { openRoads, type KnownStructure } from '../geo/roads';
import { readPermitFile } from './permit/permit-file';
import { proposeDraft } from './permit/propose';

interface Input {
  bytes: Uint8Array;
  roadsFile: string;
  placesFile: string;
  structures: KnownStructure[];
}

export const read = async (
  { bytes, roadsFile, ...known }: Input,
  onProgress: (progress: ReadingProgress) => void,
) => {
  const report = (step: ReadingProgress['step'], done: number, of: number) =>
    onProgress({ step, done, of });
  const file = await readPermitFile(bytes, germany.ocrModel, report);
  const map = { roads: openRoads(roadsFile), ...known };
  return proposeDraft(germany.readPermit(file), germany, map, (done, of) =>
    report('routes', done, of),
  );
};
