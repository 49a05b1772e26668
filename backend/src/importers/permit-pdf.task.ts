import type { ReadingProgress } from '@otn/domain';
import { germany } from '../countries/de';
import { openRoads, type KnownStructure } from '../geo/roads';
import type { Reporting } from '../workers/pool';
import { readPermitFile } from './permit/permit-file';
import { proposeDraft } from './permit/propose';
import { asTask } from './refusal';

interface Input extends Reporting {
  bytes: Uint8Array;
  roadsFile: string;
  placesFile: string;
  structures: KnownStructure[];
}

export default asTask(async ({ bytes, roadsFile, progress, ...known }: Input) => {
  const report = (step: ReadingProgress['step'], done: number, of: number) =>
    progress?.postMessage({ step, done, of } satisfies ReadingProgress);
  const file = await readPermitFile(bytes, germany.ocrModel, report);
  const map = { roads: openRoads(roadsFile), ...known };
  const draft = proposeDraft(germany.readPermit(file), germany, map, (done, of) =>
    report('routes', done, of),
  );
  return { draft, hasText: file.lines.some(({ sheet }) => !sheet.scanned) };
});
