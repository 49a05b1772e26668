import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { placeAt } from '@otn/domain';
import { prepareRoute, step } from '@otn/guidance';
import { boot, md5, newDevice } from './phone';

// Each was saved by the released app: offline, 800 m into a trip, with notes not yet sent.
// Never regenerate one. A new format adds a folder.
const FIXTURES = join(__dirname, 'fixtures');

function deviceOf(name: string) {
  const root = join(FIXTURES, name, 'files');
  const files = readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => [relative(root, path), readFileSync(path)]);
  const storage = JSON.parse(readFileSync(join(FIXTURES, name, 'storage.json'), 'utf8'));
  return newDevice({
    files,
    [name === 'format-1' ? 'oldStorage' : 'storage']: Object.entries(storage),
  });
}

test.each(readdirSync(FIXTURES))('a device store of %s opens whole', async (name) => {
  const device = deviceOf(name);
  const app = await boot(device, '');
  app.life.cutAt = 0;
  await app.verifyCopies();
  const { account, trip, outbox } = app.state();
  const { permitId, revision, partId, guidance } = trip.latest;
  expect(account.user.email).toBe('driver@demo.example');
  expect(app.selectIsOfflineReady(app.state(), permitId)).toBe(true);

  const { permit, parts, vehicleProfile, documents } = app.selectPermitDetails(
    app.state(),
    permitId,
  );
  expect(vehicleProfile.totalWeightT).toBe(68);
  expect(parts).toContainEqual(expect.objectContaining({ id: partId, lengthM: permit.lengthM }));
  expect(permit.notes).toBe('Tor 3, Pförtner anrufen');
  const uri = await app.openDocument(documents[0]);
  expect(md5(device.files.get(uri.replace(`${device.home}/`, ''))!)).toBe(documents[0].md5);
  expect(outbox.records[0].record.events).toEqual(trip.latest.events);

  // The trip goes on with the reminder at 950 m, and does not repeat what it said at 700 m.
  const route = prepareRoute(await app.loadApprovedRoute(permitId, revision, partId));
  const startMs = Date.parse(trip.latest.events.at(-1).at) + 20_000;
  const stages: string[] = [];
  for (let second = 0, state = guidance; second < 20; second++) {
    const now = startMs + 1_000 * second;
    const fix = { ...placeAt(route.points, 810 + 10 * second), t: now, speedMps: 10, accuracyM: 5 };
    const result = step(route, state, { type: 'fixes', fixes: [fix], now });
    state = result.state;
    stages.push(
      ...result.events.flatMap((event) => (event.type === 'condition' ? event.stage : [])),
    );
  }
  expect(stages).toEqual(['reminder']);
});

test('format 1 moves whole, long entries too, wherever the app is killed', async () => {
  const released = deviceOf('format-1');
  const key = [...released.oldStorage.keys()].find((each) => each.endsWith('/outbox'))!;
  const json = released.oldStorage.get(key)!.slice(1);
  released.oldStorage.set(key, `+${json.slice(0, 100)}`).set(`${key}#1`, `.${json.slice(100)}`);
  const { outbox, trip } = (await boot(deviceOf('format-1'), '')).state();

  for (let killAt = 1, isKilled = true; isKilled; killAt++) {
    const device = newDevice(released);
    isKilled = await boot(device, '', killAt).then(
      () => false,
      () => true,
    );
    expect((await boot(device, '')).state()).toMatchObject({ outbox, trip });
    expect(device.oldStorage.get('format')).toBe('.2');
  }
});
