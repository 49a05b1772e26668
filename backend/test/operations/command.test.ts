import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { freshClusterSettings, hasCluster } from '../support/cluster';
import { everythingSeenBy } from '../support/everything';
import { cleanUp, runCommand, scratchFolder, startProcess } from '../support/process';
import {
  newCompany,
  ok,
  outcome,
  passedEvent,
  pdfOfSize,
  revise,
  share,
  tripRecord,
} from '../support/samples';

vi.setConfig({ testTimeout: 240_000 });
afterAll(cleanUp);

const settings = { DATA_DIR: scratchFolder() };
const server = await startProcess(settings);
const DISPATCHER = 'dispatcher@demo.example';
const refusal = (words: string) => ({ status: 1, output: expect.stringContaining(words) });

test('a first start has generated passwords, loopback only, and no stand-in', async () => {
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(new Set(Object.values(server.passwords)).size).toBe(3);
  await expect(server.signIn(DISPATCHER, 'demo-password')).rejects.toThrow('credentials');
  expect(outcome(await server.as().post('/stand-in/clock', { advanceMs: 1 }))).toBe('404 notFound');
  const driver = await server.signIn('driver@demo.example');
  expect(ok(await driver.get('/permits'))).toMatchObject([{ status: 'ready' }]);
  const operator = await server.signIn('operator@demo.example');
  expect(ok(await operator.get('/operator/system')).durableWrites).toBe(true);
});

test('mistakes are refused in words', async () => {
  const answers = await Promise.all([
    runCommand(['serve'], settings),
    runCommand(['serve'], { PORT: 'eighty' }),
    runCommand(['backup', scratchFolder()], { DATA_DIR: scratchFolder() }),
    runCommand(['load-region', 'missing.osm.pbf'], { DATA_DIR: scratchFolder() }),
  ]);
  expect(answers).toEqual(
    ['in use by another process', 'PORT', 'There is no data', 'missing.osm.pbf'].map(refusal),
  );
});

test('a restored backup is whole, and a damaged one is refused', async () => {
  const office = await server.signIn(DISPATCHER);
  const guest = await server.signIn(
    ...(await newCompany(await server.signIn('operator@demo.example'))),
  );
  const [{ id }] = ok(await office.get('/permits'));
  const title = 'Brücke "7"\\\n\0🚚';
  ok(await revise(office, id, (draft) => ({ ...draft, cover: { ...draft.cover, title } })));
  ok(await office.put(`/permits/${id}/notes`, { base: '', value: 'a\tb\r\n\u2028null' }));
  ok(await office.put(`/permits/${id}/documents/a?kind=own&fileName=a.pdf`, pdfOfSize(6e6)));
  await share(office, guest, id);
  const events = Array.from({ length: 1500 }, (_, seq) => passedEvent(seq));
  ok(await guest.post('/trips', tripRecord(id, { revision: 2, progressM: 0.1 + 0.2, events })));
  ok(
    await office.put(`/permits/${id}/drivers/${ok(await office.get('/me')).id}`, {
      assigned: true,
    }),
  );
  const { vehicleProfile: vehicle } = ok(await office.get(`/permits/${id}`));
  const lorry = ok(await office.post('/vehicles', { name: 'Tieflader "7"', vehicle }));
  const before = await everythingSeenBy(office);
  await server.stop();
  expect(server.child.exitCode).toBe(0);

  const [backup, damaged] = [scratchFolder(), scratchFolder()];
  expect(await runCommand(['backup', backup], settings)).toMatchObject({ status: 0 });
  cpSync(backup, damaged, { recursive: true });
  appendFileSync(join(damaged, 'tables/users.ndjson'), ' ');
  const target = { DATA_DIR: scratchFolder(), ...(hasCluster && (await freshClusterSettings())) };
  expect(
    await Promise.all([
      runCommand(['restore', backup], settings),
      runCommand(['restore', damaged], target),
    ]),
  ).toEqual([refusal('holds data'), refusal('users.ndjson is missing or damaged')]);
  expect(await runCommand(['restore', backup], target)).toMatchObject({ status: 0 });

  const { output } = await runCommand(['reset-password', 'Driver@demo.example'], target);
  const restored = await startProcess(target);
  expect(restored.passwords).toEqual({});
  expect(await everythingSeenBy(restored.as(office.token))).toEqual(before);
  expect(ok(await restored.as(office.token).get('/vehicles'))).toEqual([lorry]);
  expect(ok(await restored.as(office.token).get('/permits?assigned=true'))).toHaveLength(1);
  const driver = await restored.signIn(
    'driver@demo.example',
    /password for .+: (\S+)/.exec(output)![1],
  );
  expect(outcome(await driver.post(`/permits/${id}/share`))).toBe('200');

  // A device may hold a revision 3 that came after the backup.
  expect(ok(await revise(restored.as(office.token), id))).toMatchObject({ revision: 101 });
  expect(outcome(await driver.post('/trips', tripRecord(id, { revision: 3 })))).toBe(
    '404 notFound',
  );
});
