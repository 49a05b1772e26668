// Applies frontend/patches/<package>.patch to the installed packages. It may run any number of times.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';

const PATCHES = join(import.meta.dirname, '../frontend/patches');
const require = createRequire(join(PATCHES, '../package.json'));
/** @type {typeof import('diff')} */
const { applyPatch, parsePatch, reversePatch } = require('diff');

/**
 * @param {string} file
 * @param {import('diff').StructuredPatch} patch
 */
function apply(file, patch) {
  const source = existsSync(file) ? readFileSync(file, 'utf8') : '';
  if (applyPatch(source, reversePatch(patch)) !== false) return;
  const patched = applyPatch(patch.oldFileName === '/dev/null' ? '' : source, patch);
  if (patched === false) throw new Error(`The patch for ${file} no longer applies.`);
  mkdirSync(dirname(file), { recursive: true });
  // Some installers link a file to their cache, which must stay as it is.
  rmSync(file, { force: true });
  writeFileSync(file, patched);
}

for (const name of readdirSync(PATCHES)) {
  const folder = dirname(require.resolve(`${basename(name, '.patch')}/package.json`));
  for (const patch of parsePatch(readFileSync(join(PATCHES, name), 'utf8'))) {
    apply(join(folder, patch.newFileName), patch);
  }
}
