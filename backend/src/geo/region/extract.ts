import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { listBlocks } from '../osm';
import { drawPracticeRegion, PRACTICE_NAME } from '../practice';
import { buildOnce } from './cache';
import { writeOsm } from './write-osm';

/** A map extract on disk. */
export interface Extract {
  /** Follows from the content, so that a changed file is built anew. */
  id: string;
  name: string;
  file: string;
}

const FILE_NAME = 'extract.osm.pbf';
const ID_LENGTH = 16;
const BYTES_PER_REPORT = 50e6;

async function digest(content: Iterable<string> | AsyncIterable<Buffer>) {
  const hash = createHash('sha256');
  for await (const chunk of content) hash.update(chunk);
  return hash.digest('hex').slice(0, ID_LENGTH);
}

const nameOf = (path: string) => basename(path).replace(/(\.osm)?\.pbf$/i, '');

async function download(url: URL, file: string, onProgress: (step: string) => void) {
  const name = basename(url.pathname);
  onProgress(`Downloading ${name}`);
  const response = await fetch(url).catch((cause: unknown) => {
    throw new Error(`${name} could not be downloaded: ${url.host} cannot be reached.`, { cause });
  });
  if (!response.ok || !response.body) {
    throw new Error(`${name} could not be downloaded: ${url.host} answered ${response.status}.`);
  }
  async function* reported(body: AsyncIterable<Uint8Array>) {
    let bytes = 0;
    for await (const chunk of body) {
      bytes += chunk.length;
      if (bytes % BYTES_PER_REPORT < chunk.length) {
        onProgress(`Downloading ${name}: ${Math.floor(bytes / 1e6)} MB`);
      }
      yield chunk;
    }
  }
  await pipeline(reported(response.body), createWriteStream(file));
  // A portal's error page is refused here, before it is kept as this address's map.
  try {
    listBlocks(file);
  } catch (cause) {
    throw new Error(`${name} is not an .osm.pbf file.`, { cause });
  }
}

/** Several extracts are listed with commas, which a name or an address may also have in it. */
export const splitSources = (sources: string) =>
  sources
    .trim()
    .split(/(?<=\.pbf)\s*,\s*|\s*,\s*(?=https?:\/\/)/i)
    .filter(Boolean);

export const isAddress = (source: string) => /^https?:\/\//i.test(source);

/** The ID of one extract is also that of its region. */
export const regionIdOf = async (extracts: Extract[]) =>
  extracts.length === 1 ? extracts[0]!.id : digest(extracts.map(({ id }) => id));

/** Finds the extract that `source` names: a file, an address, or else the practice region. */
export async function obtainExtract(
  source: string | undefined,
  cacheDir: string,
  onProgress: (step: string) => void,
): Promise<Extract> {
  const stored = async (key: string, write: (file: string) => Promise<void>) =>
    join(
      await buildOnce(cacheDir, key, (dir) => write(join(dir, FILE_NAME)), onProgress),
      FILE_NAME,
    );
  const described = async (file: string, name: string) => ({
    id: await digest(createReadStream(file, { highWaterMark: 1 << 20 })),
    name,
    file,
  });

  if (!source) {
    const elements = drawPracticeRegion();
    const key = `practice-${await digest([JSON.stringify(elements)])}`;
    return described(await stored(key, (file) => writeOsm(file, [elements])), PRACTICE_NAME);
  }
  if (isAddress(source)) {
    const url = new URL(source);
    const key = `download-${await digest([url.href])}`;
    const file = await stored(key, (target) => download(url, target, onProgress));
    return described(file, nameOf(url.pathname));
  }
  if (!existsSync(source)) throw new Error(`The map extract ${source} does not exist.`);
  return described(source, nameOf(source));
}
