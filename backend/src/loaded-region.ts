import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import type { Config } from './config';
import { openRegion } from './geo/region';
import { isAddress, splitSources } from './geo/region/extract';
import { folderStore } from './storage/folder-store';

const CHOICE_FILE = 'region.json';
const choiceSchema = z.object({ format: z.literal(1), source: z.string() });

async function chosenSource(dataDir: string) {
  const path = join(dataDir, CHOICE_FILE);
  if (!existsSync(path)) return undefined;
  return choiceSchema.parse(JSON.parse(await readFile(path, 'utf8'))).source;
}

/** `REGION`, or else the one that was loaded into the data folder, or else the practice region. */
export const openLoadedRegion = async (
  { region, dataDir }: Config,
  onProgress: (step: string) => void,
) =>
  openRegion({
    ...region,
    source: region.source ?? (await chosenSource(dataDir)),
    cacheDir: join(dataDir, 'regions'),
    onProgress,
  });

/** Builds a region, which a running server does not notice, and chooses it for the next start. */
export async function loadRegion(
  config: Config,
  from: string[],
  onProgress: (step: string) => void,
) {
  const source = from
    .flatMap(splitSources)
    .map((one) => (isAddress(one) ? one : resolve(one)))
    .join();
  const region = await openLoadedRegion(
    { ...config, region: { ...config.region, source } },
    onProgress,
  );
  await region.close();
  await folderStore(config.dataDir).put(
    CHOICE_FILE,
    Buffer.from(JSON.stringify({ format: 1, source })),
  );
  return region;
}
