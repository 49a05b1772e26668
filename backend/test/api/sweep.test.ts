import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/clock';
import { documents } from '../../src/db/schema/permits';
import { sweepFiles } from '../../src/services/sweep.service';
import { startTestServer } from '../support';
import { ok } from '../support/samples';

const { context, permitId, signIn } = await startTestServer();
const { db, files, clock } = context;
const beganAt = (ms: number) => db.update(documents).set({ addedAt: new Date(Date.now() + ms) });

async function stored() {
  const keys: string[] = [];
  for (const folder of ['documents', 'revisions', 'corridors']) {
    for await (const { key } of files.list(folder)) keys.push(key);
  }
  return keys.sort();
}

test('files that nothing needs go after two days, unless they are older than the database', async () => {
  const driver = await signIn('driver');
  expect((await driver.get(`/permits/${permitId}/corridor`)).statusCode).toBe(200);
  const needed = await stored();
  const stale = ['documents/orphan', 'revisions/orphan.json', `corridors/${permitId}-0-map-3.json`];
  for (const key of stale) await files.put(key, Buffer.from('x'));
  const all = [...needed, ...stale].sort();

  await beganAt(-DAY_MS);
  await sweepFiles(context);
  expect(await stored()).toEqual(all);

  clock.advance(3 * DAY_MS);
  await beganAt(DAY_MS);
  await sweepFiles(context);
  expect(await stored()).toEqual(all);

  await beganAt(-DAY_MS);
  await sweepFiles(context);
  expect(await stored()).toEqual(needed);
  ok(await (await signIn('driver')).get(`/permits/${permitId}/bundle`));
});
