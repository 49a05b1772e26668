import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { extract } from 'tar';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { restoreBackup, writeBackup } from '../../src/backup/backup';
import { readConfig } from '../../src/config';
import { openEmbedded } from '../../src/db/embedded';
import { migrate, migrations } from '../../src/db/migrate';
import { memoryStore } from '../../src/storage/memory-store';
import { openStores, upgradeSchema } from '../../src/stores';
import { everythingSeenBy } from '../support/everything';
import { cleanUp, scratchFolder, startProcess } from '../support/process';

vi.setConfig({ testTimeout: 180_000 });
afterAll(cleanUp);

const FIXTURES = join(import.meta.dirname, '../fixtures');
const releases = readdirSync(FIXTURES).filter((name) => name.endsWith('.tar.br'));

async function unpack(release: string) {
  const cwd = scratchFolder();
  await extract({ file: join(FIXTURES, release), cwd, brotli: true });
  return cwd;
}

test.each(releases)('the data folder in %s opens with all that it held', async (release) => {
  const DATA_DIR = await unpack(release);
  const { password, seen } = JSON.parse(readFileSync(join(DATA_DIR, 'expected.json'), 'utf8'));
  const server = await startProcess({ DATA_DIR });
  const office = await server.signIn('dispatcher@demo.example', password);
  for (const { draft: stored } of Object.values<any>(seen)) {
    if (!stored || stored.draft.format) continue;
    const { vehicle, route, unchecked, ...rest } = stored.draft;
    stored.draft = {
      ...rest,
      checks: unchecked,
      parts: [{ label: '1', loaded: true, vehicle, route }],
    };
  }
  expect(await everythingSeenBy(office)).toMatchObject(seen);
});

test('a backup of 0.1.1 restores with its vehicles and trips on one route part', async () => {
  const source = await openStores(readConfig({ DATA_DIR: await unpack('data-0.1.1.tar.br') }));
  const target = openEmbedded({});
  onTestFinished(async () => void (await Promise.all([source.close(), target.close()])));
  const folder = scratchFolder();
  await source.db.transaction((tx) => writeBackup(tx, folder, source.files));
  await restoreBackup(target.db, memoryStore(), folder);

  const before = await source.db.execute(sql`select vehicle_profile, vehicle_edit, length_m,
    (select count(*) from trips where permit_id = permits.id) as trips from permits order by id`);
  const after = await target.db
    .execute(sql`select parts -> 0 -> 'vehicleProfile' as vehicle_profile,
    parts -> 0 -> 'vehicleEdit' as vehicle_edit, parts -> 0 -> 'lengthM' as length_m,
    (select count(*) from trips where permit_id = permits.id and part_id = parts -> 0 ->> 'id') as trips
    from permits order by id`);
  expect(before.rows.some((row) => Number(row.trips) > 0)).toBe(true);
  expect(after.rows).toEqual(before.rows);
});

test('a PDF that 0.1.0 stored but never released is kept from drivers', async () => {
  const { db, close } = await openStores(readConfig({ DATA_DIR: await unpack(releases[0]) }));
  onTestFinished(close);
  await db.execute(sql`insert into documents
    select permit_id, 'mistake', kind, file_name, mime_type, size_bytes, md5, documents.file_key, null, false, added_at
    from documents join revisions using (permit_id) where id = permit_document_id limit 1`);
  await migrate(db);
  const { rows } = await db.execute(sql`select documents.id from documents
    join permits on permits.id = permit_id where pending and permits.revision > 0`);
  expect(rows).toEqual([{ id: 'mistake' }]);
});

test('a migration is all or nothing, and follows a backup that restores', async () => {
  const config = readConfig({ DATA_DIR: await unpack(releases.at(-1)!) });
  const { db, files, close } = await openStores(config);
  const target = openEmbedded({});
  onTestFinished(async () => void (await Promise.all([close(), target.close()])));
  await migrate(db);
  const eventsIn = async (database) =>
    (await database.execute(sql`select * from trip_events`)).rows;
  const before = await eventsIn(db);
  expect(before).not.toEqual([]);

  let backup = '';
  const upgradeWith = (...statements: string[]) => {
    migrations.push({ ...migrations[0], sql: statements });
    const report = (message: string) => (backup = message.split(' is in ')[1]);
    return upgradeSchema(db, config, report).finally(() => migrations.pop());
  };
  await expect(upgradeWith('delete from trip_events', 'not sql')).rejects.toThrow();
  expect(await eventsIn(db)).toEqual(before);
  await upgradeWith('delete from trip_events');
  expect(await eventsIn(db)).toEqual([]);
  await expect(migrate(db)).rejects.toThrow('newer release');

  await restoreBackup(target.db, files, backup);
  expect(await eventsIn(target.db)).toEqual(before);
});
