import { execFileSync, spawnSync } from 'node:child_process';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { cleanUp, runCommand, scratchFolder, startProcess } from '../support/process';
import { ok, outcome } from '../support/samples';

afterAll(cleanUp);
const DATA_DIR = scratchFolder();
const RATE_LIMIT = 30;
const server = await startProcess({ DATA_DIR, RATE_LIMIT: String(RATE_LIMIT) });
const office = await server.signIn('dispatcher@demo.example');
const hasPrlimit = spawnSync('prlimit', ['--version']).status === 0;

// A limit on the size of files makes writes fail as a full disk does, and needs no root.
test.runIf(hasPrlimit)('a disk that takes nothing gives 503, and then loses nothing', async () => {
  const limitFiles = (size: string) =>
    execFileSync('prlimit', ['--pid', String(server.child.pid), `--fsize=${size}:`]);
  const kept = ok(await office.post('/permits'));

  limitFiles('1');
  onTestFinished(() => void limitFiles('unlimited'));
  expect(outcome(await office.post('/permits'))).toBe('503 unavailable');
  expect(outcome(await server.as().get('/health'))).toBe('503 unavailable');
  expect(server.output()).toContain('could not write');

  limitFiles('unlimited');
  ok(await server.as().get('/health'));
  expect(ok(await office.get(`/permits/${kept.id}`)).permit.id).toBe(kept.id);
  ok(await office.post('/permits'));
});

test('a suspended server keeps its folder', async () => {
  server.child.kill('SIGSTOP');
  const second = await runCommand(['serve'], { DATA_DIR }).finally(() =>
    server.child.kill('SIGCONT'),
  );
  expect(second).toEqual({ status: 1, output: expect.stringContaining('in use by another') });
});

test('too many requests are refused for that user alone, and never their trip records', async () => {
  const driver = await server.signIn('driver@demo.example');
  for (let count = 0; count < RATE_LIMIT; count++) ok(await driver.get('/company/subscription'));
  const refused = await driver.get('/permits');
  expect(outcome(refused)).toBe('429 tooOften');
  expect(refused.json().retryAfterS).toBeGreaterThan(0);
  expect(outcome(await driver.post('/trips', {}))).toBe('400 invalid');
  ok(await office.get('/permits'));
});
