import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Spool, withSpool, type Chunk } from '../osm';
import { buildGraph } from '../routing/graph/build-graph';
import { FINDINGS } from '../search/findings';
import { PIECES } from '../search/gazetteer';
import { MAP_FEATURES } from '../tiles/cells';
import { planBuild, thisMachine, type Machine } from './budget';
import { publish, remove, withWorkFolder } from './cache';
import { Crew } from './crew';
import { LABEL_FILE, PART_FOLDERS, PLACES_FILE, ROADS_FILE, TILES_FILE, type Part } from './parts';
import { Progress, type Step } from './progress';
import { readExtracts, readFiles } from './read-extracts';

export interface RegionPlan {
  id: string;
  name: string;
  dataAt?: string;
  files: string[];
  parts: Part[];
  cacheDir: string;
  onProgress: (step: string) => void;
  machine?: Machine;
}

/** What the stages after reading work with. */
interface Site extends ReturnType<typeof readFiles> {
  crew: Crew;
  progress: Progress;
  workDir: string;
}

const STEPS: Record<Part | 'read', Step[]> = {
  read: ['survey', 'nodes', 'members', 'ways', 'relations', 'roadNodes'],
  index: ['findings', 'pieces', 'places', 'roads'],
  map: ['cells', 'tiles'],
  graph: ['graph'],
};

export const missingParts = (regionDir: string, parts: Part[]) =>
  parts.filter((part) => !existsSync(join(regionDir, PART_FOLDERS[part])));

/** Builds the parts that the region's folder lacks. A killed build goes on after its last stage. */
export async function buildRegion(plan: RegionPlan) {
  const { id, cacheDir, onProgress } = plan;
  const regionDir = join(cacheDir, id);
  const build = async (workDir: string) => {
    const parts = missingParts(regionDir, plan.parts);
    if (parts.length > 0) await buildParts({ ...plan, parts }, workDir, regionDir);
  };
  if (missingParts(regionDir, plan.parts).length > 0) {
    await withWorkFolder(cacheDir, id, build, onProgress);
  }
  return regionDir;
}

async function buildParts(plan: RegionPlan, workDir: string, regionDir: string) {
  const { id, name, dataAt, files, parts, onProgress } = plan;
  // The folder of a finished reading is named after the parts that it was done for.
  const folders = parts.map((part) => PART_FOLDERS[part]);
  const left = await readdir(workDir);
  const resumed = left.find(
    (folder) =>
      folder.startsWith('read+') && folders.every((one) => folder.split('+').includes(one)),
  );
  for (const folder of left) if (folder !== resumed) await remove(join(workDir, folder));
  const readDir = join(workDir, resumed ?? ['read', ...folders].join('+'));

  const sizes = await Promise.all(files.map(async (file) => (await stat(file)).size));
  const bytes = sizes.reduce((sum, size) => sum + size);
  const machine = plan.machine ?? (await thisMachine(workDir));
  const { threads, isTiny } = planBuild({ name, bytes, parts, isRead: !!resumed }, machine);

  const crew = new Crew(threads, isTiny);
  const stages = resumed ? parts : (['read', ...parts] as const);
  const progress = new Progress(
    stages.flatMap((stage) => STEPS[stage]),
    onProgress,
  );
  const site: Site = { crew, progress, workDir, ...readFiles(readDir) };
  async function make(part: Part, saying: string, fill: (dir: string) => Promise<unknown>) {
    if (!parts.includes(part)) return;
    onProgress(saying);
    await publish(join(workDir, part), join(regionDir, PART_FOLDERS[part]), fill);
  }

  try {
    onProgress(resumed ? `Resuming the build of ${name}` : `Reading ${name}`);
    if (!resumed) {
      await publish(join(workDir, 'reading'), readDir, (dir) =>
        readExtracts(files, parts, dir, crew, progress),
      );
    }
    // Side by side, since each has steps for one thread only.
    await allOrFirstFailure([
      make('index', 'Indexing roads and addresses', async (dir) => {
        await writeFile(join(dir, LABEL_FILE), JSON.stringify({ id, name, dataAt }));
        await buildIndex(site, dir);
      }),
      make('map', 'Drawing the map', (dir) => buildMap(site, dir)),
    ]);
    // The graph's builder needs the threads' memory.
    await crew.dismiss();
    await make('graph', 'Building the routing graph', (dir) =>
      progress.during('graph', () => buildGraph(site.roads, dir, threads)),
    );
  } finally {
    progress.end();
    await crew.dismiss();
  }
}

/** Waits for all, so that none is still writing when the work folder is removed. */
async function allOrFirstFailure(works: Promise<unknown>[]) {
  await Promise.allSettled(works);
  await Promise.all(works);
}

/** Lends a stage a spool of its own, so that it leaves what was read as it found it. */
async function withOwnSpool(
  file: string,
  use: (append: (chunks: Chunk[]) => void) => Promise<void>,
) {
  const spool = new Spool(file, { create: true });
  await use((chunks) => spool.append(chunks)).finally(() => spool.close());
  await remove(file);
}

const jobsByKey = (spool: string, topic: string) =>
  withSpool(spool, (from) => from.keys(topic)).map((key) => ({ spool, key }));

function buildIndex({ crew, progress, workDir, spool }: Site, dir: string) {
  const own = join(workDir, 'entries.sqlite');
  return allOrFirstFailure([
    progress.during('roads', () => crew.run('writeRoads', { spool, file: join(dir, ROADS_FILE) })),
    withOwnSpool(own, async (append) => {
      const cells = jobsByKey(spool, FINDINGS);
      const jobs = cells.map((job) => ({ ...job, names: Math.ceil(cells.length / 4) }));
      await progress.during('findings', (onShare) =>
        crew.each('locateFindings', jobs, append, onShare),
      );
      await progress.during('pieces', (onShare) =>
        crew.each('joinPieces', jobsByKey(own, PIECES), append, onShare),
      );
      await progress.during('places', () =>
        crew.run('writePlaces', { spool: own, file: join(dir, PLACES_FILE) }),
      );
    }),
  ]);
}

async function buildMap({ crew, progress, workDir, spool, ...read }: Site, dir: string) {
  const own = join(workDir, 'tiles.sqlite');
  const bounds = JSON.parse(await readFile(read.bounds, 'utf8'));
  await withOwnSpool(own, async (append) => {
    await progress.during('cells', (onShare) =>
      crew.each('drawCell', jobsByKey(spool, MAP_FEATURES), append, onShare),
    );
    await progress.during('tiles', () =>
      crew.run('writeMap', { spool: own, file: join(dir, TILES_FILE), bounds }),
    );
  });
}
