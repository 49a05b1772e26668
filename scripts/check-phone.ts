// Exports the iOS and Android bundles, which fails on any import that only the web accepts, and
// checks that nothing of the office is in them.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO } from './expo';

const OFFICE =
  /\/features\/(office|editor)\/[^/]+\/|\/(office|editor)\.json$|^(?!.*node_modules).*\.web\.tsx?$|node_modules\/(maplibre-gl|pdfjs-dist|idb-keyval)\//;

const out = mkdtempSync(join(tmpdir(), 'phone-bundles-'));
try {
  const options = [
    '-p',
    'ios',
    '-p',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    out,
  ];
  execFileSync(process.execPath, [EXPO.cli, 'export', ...options], EXPO.options);
  for (const platform of ['ios', 'android']) {
    const folder = join(out, '_expo/static/js', platform);
    const map = readdirSync(folder).find((name) => name.endsWith('.map'))!;
    const { sources } = JSON.parse(readFileSync(join(folder, map), 'utf8')) as {
      sources: string[];
    };
    const strays = sources.filter((source) => OFFICE.test(source));
    console.log(`${platform}: ${sources.length} modules, ${strays.length} of the website's`);
    if (strays.length > 0) throw new Error(`Not for a phone:\n${strays.join('\n')}`);
  }
} finally {
  rmSync(out, { recursive: true });
}
