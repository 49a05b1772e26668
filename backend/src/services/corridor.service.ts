import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { CorridorInfo } from '@otn/domain';
import type { Context } from '../context';
import { findPermit } from './permit.service';
import { findRevision, revisionTask, storedRevision } from './revision.service';
import type { Caller } from './session.service';

type StoredCorridor = CorridorInfo & { fileKey: string };

/** Raise it when `writeCorridor` writes something else, so that stored ones are cut again. */
const CORRIDOR_FORMAT = 3;

const inProgress = new Map<string, Promise<StoredCorridor>>();

/** The map along all parts of a released route. It is cut once for each revision and map, then kept. */
export async function corridorOf(
  context: Context,
  caller: Caller,
  permitId: string,
  wantedRevision?: number,
): Promise<StoredCorridor> {
  const permit = await findPermit(context, caller, permitId);
  const { revision } = await findRevision(context, permit, wantedRevision);
  const { files, region } = context;
  const key = `corridors/${permit.id}-${revision}-${region.tiles.id}-${CORRIDOR_FORMAT}`;
  const infoKey = `${key}.json`;

  async function findOrCut(): Promise<StoredCorridor> {
    if (await files.size(infoKey)) return (await json(await files.read(infoKey))) as StoredCorridor;
    const stored = await storedRevision(context, { id: permit.id, revision });
    const folder = await mkdtemp(join(tmpdir(), 'corridor-'));
    try {
      const file = join(folder, 'corridor.pmtiles');
      const { uncovered } = await revisionTask('corridor', {
        revision: stored,
        tilesFile: region.tilesFile,
        into: file,
      });
      const md5 = await md5Of(file);
      // Named by content and stored before its record, so that two processes cannot mix theirs.
      const fileKey = `${key}-${md5}.pmtiles`;
      await files.put(fileKey, createReadStream(file));
      const corridor = { fileKey, md5, sizeBytes: (await stat(file)).size, uncovered };
      await files.put(infoKey, Buffer.from(JSON.stringify(corridor)));
      return corridor;
    } finally {
      await rm(folder, { recursive: true });
    }
  }

  const corridor = inProgress.get(key) ?? findOrCut().finally(() => inProgress.delete(key));
  inProgress.set(key, corridor);
  return corridor;
}

async function md5Of(file: string): Promise<string> {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}
