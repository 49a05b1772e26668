import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { GRAPH_TILES, valhallaConfig } from '../valhalla/config';

/** Raise it when the same extract would give another graph, so that stored ones are rebuilt. */
export const GRAPH_FORMAT = 5;

/** The package's own launcher reports success when the builder is killed for want of memory. */
export const graphBuilder = () => {
  const packageDir = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  return join(packageDir, process.platform, process.arch, 'valhalla_build_tiles');
};

/**
 * Builds the routing graph into `dir`, beside a `valhalla.json` for a service that runs there.
 * @param roads an `.osm.pbf` of prepared roads
 */
export async function buildGraph(roads: string, dir: string, threads: number) {
  await writeFile(join(dir, 'valhalla.json'), JSON.stringify(valhallaConfig('.'), null, 2));
  const options = ['--config', 'valhalla.json', '--concurrency', String(threads)];
  await promisify(execFile)(graphBuilder(), [...options, roads], { cwd: dir }).catch(
    (cause: Error & { signal?: string }) => {
      const reason = cause.signal === 'SIGKILL' ? ' It was killed, as when memory runs out.' : '';
      throw new Error(`The builder of the routing graph failed.${reason}`, { cause });
    },
  );
  if (!existsSync(join(dir, GRAPH_TILES))) throw new Error('The routing graph has no roads.');
}
