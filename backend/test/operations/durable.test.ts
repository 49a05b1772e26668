import { fstatSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { durableFolder } from '../../src/db/durable-folder';
import { cleanUp, scratchFolder } from '../support/process';

const flushed = vi.hoisted(() => new Set<number>());
vi.mock('node:fs', async (original) => ({
  ...(await original()),
  fsyncSync: (descriptor: number) => void flushed.add(fstatSync(descriptor).ino),
}));
afterAll(cleanUp);

test('a commit flushes the log, and a checkpoint the table', { timeout: 120_000 }, async () => {
  const folder = scratchFolder();
  const db = await PGlite.create(durableFolder(folder));
  onTestFinished(() => db.close());
  const isFlushed = (path: string) => flushed.has(statSync(join(folder, path)).ino);
  await db.exec('create table notes (text text)');

  flushed.clear();
  await db.exec('select * from notes');
  expect(flushed.size).toBe(0);
  await db.exec(`insert into notes values ('kept')`);
  const logs = readdirSync(join(folder, 'pg_wal')).filter((name) => /^[0-9A-F]{24}$/.test(name));
  expect(logs.some((name) => isFlushed(`pg_wal/${name}`))).toBe(true);

  await db.exec('checkpoint');
  const { rows } = await db.query<{ path: string }>(`select pg_relation_filepath('notes') as path`);
  expect([rows[0].path, 'global/pg_control'].map(isFlushed)).toEqual([true, true]);
});
