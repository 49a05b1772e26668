import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { packagePath } from './src/paths';
import { bundledName } from './src/workers/launch';

const sources = packagePath('backend/src');
const outdir = packagePath('dist/server');

const entries = (await readdir(sources, { recursive: true })).filter((path) =>
  /^cli\.ts$|\.(task|worker)\.ts$/.test(path),
);

await rm(outdir, { recursive: true, force: true });
// The workspace's packages go into the bundle, since `npm pack` leaves them out.
await build({
  entryPoints: entries.map((path) => ({
    in: `${sources}/${path}`,
    out: bundledName(path.replace(/\.ts$/, '')),
  })),
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
