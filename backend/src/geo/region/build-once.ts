import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/**
 * Fills a folder unless it exists. It appears whole or not at all, so that an interrupted build
 * is never used, and of two processes that build at once the first one's result stands.
 */
export async function buildOnce(
  dir: string,
  build: (workDir: string) => Promise<void>,
): Promise<string> {
  if (existsSync(dir)) return dir;
  await mkdir(dirname(dir), { recursive: true, mode: 0o700 });
  const workDir = await mkdtemp(`${dir}.unfinished-`);
  try {
    await build(workDir);
    await rename(workDir, dir).catch((error: unknown) => {
      if (!existsSync(dir)) throw error;
    });
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
  return dir;
}
