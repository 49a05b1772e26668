import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { writeOsm } from '../../region/write-osm';
import { GRAPH_TILES, valhallaConfig } from '../valhalla/config';
import { prepareRoads } from './prepare-roads';

/** Raise it when the same extract would give another graph, so that stored ones are rebuilt. */
export const GRAPH_FORMAT = 4;

/** Builds the routing graph into `dir`, beside a `valhalla.json` for a service that runs there. */
export async function buildGraph(extract: string, dir: string, onProgress: (step: string) => void) {
  const roads = join(dir, 'roads.osm.pbf');
  onProgress('Reading roads and their limits');
  await writeOsm(roads, prepareRoads(extract));

  onProgress('Building the routing graph');
  await writeFile(join(dir, 'valhalla.json'), JSON.stringify(valhallaConfig('.'), null, 2));
  // The package's own launcher reports success when the builder is killed for want of memory.
  const packageDir = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const builder = join(packageDir, process.platform, process.arch, 'valhalla_build_tiles');
  const failure = `No routing graph could be built from ${basename(extract)}. Does it hold roads?`;
  await promisify(execFile)(builder, ['--config', 'valhalla.json', roads], { cwd: dir }).catch(
    (cause: unknown) => {
      throw new Error(failure, { cause });
    },
  );
  if (!existsSync(join(dir, GRAPH_TILES))) throw new Error(failure);
  await rm(roads);
}
