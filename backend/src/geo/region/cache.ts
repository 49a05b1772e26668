import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { flush } from '../../storage/flush';

// Everything is made in one folder and then moved to its place, so it is there whole or not at
// all. One process builds at a time, so whatever it finds in that folder was left by a dead one.

const UNFINISHED = 'unfinished';
const POLL_MS = 200;

export const remove = (path: string) => rm(path, { recursive: true, force: true, maxRetries: 5 });

/** SQLite's lock is the system's own: it needs no renewing, and ends with its process. */
async function lock(file: string, onProgress: (step: string) => void) {
  const db = new Database(file, { timeout: 0 });
  for (let tries = 0; ; tries++) {
    try {
      return db.exec('pragma journal_mode = memory; begin exclusive');
    } catch (error) {
      if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
      if (tries === 0) onProgress('Waiting for another process that is building a region');
      await sleep(POLL_MS);
    }
  }
}

/**
 * Runs `build` with a work folder, which is removed afterwards. It holds what a killed build of
 * the same `key` left, and what any other left is removed first.
 */
export async function withWorkFolder(
  cacheDir: string,
  key: string,
  build: (workDir: string) => Promise<void>,
  onProgress: (step: string) => void,
) {
  const unfinished = join(cacheDir, UNFINISHED);
  await mkdir(cacheDir, { recursive: true, mode: 0o700 });
  const held = await lock(join(cacheDir, 'lock'), onProgress);
  try {
    await mkdir(join(unfinished, key), { recursive: true });
    for (const left of await readdir(unfinished)) {
      if (left !== key) await remove(join(unfinished, left));
    }
    await build(join(unfinished, key));
  } finally {
    await remove(unfinished).finally(() => held.close());
  }
}

/** Fills `draft`, and moves it to `target` once it would survive a power cut. */
export async function publish(
  draft: string,
  target: string,
  fill: (dir: string) => Promise<unknown>,
) {
  await remove(draft);
  await mkdir(draft);
  await fill(draft);
  for (const path of await readdir(draft, { recursive: true })) await flush(join(draft, path));
  await mkdir(dirname(target), { recursive: true });
  await rename(draft, target);
}

/** Fills the folder `key` of the cache, unless it exists. */
export async function buildOnce(
  cacheDir: string,
  key: string,
  fill: (dir: string) => Promise<void>,
  onProgress: (step: string) => void,
) {
  const target = join(cacheDir, key);
  const build = async (workDir: string) => {
    if (!existsSync(target)) await publish(join(workDir, 'draft'), target, fill);
  };
  if (!existsSync(target)) await withWorkFolder(cacheDir, key, build, onProgress);
  return target;
}
