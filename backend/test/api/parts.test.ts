import { removePart } from '@otn/domain';
import { expect, test } from 'vitest';
import { readRouteFile } from '../../src/importers/route/read-route-file';
import { startTestServer } from '../support';
import { ok, outcome, releasedCopy, revise, share, tripRecord } from '../support/samples';

const { permitId: demoId, signIn } = await startTestServer();
const [dispatcher, driver] = [await signIn('dispatcher'), await signIn('driver')];
const detailsOf = async (id: string) => ok(await driver.get(`/permits/${id}`));
const bundleOf = async (id: string, query = '', caller = driver) =>
  ok(await caller.get(`/permits/${id}/bundle${query}`));

test('a bundle holds one part, by default the first loaded, and one code gives all', async () => {
  const escort = await signIn('escort');
  await share(dispatcher, escort, demoId);
  const loaded = await bundleOf(demoId, '', escort);
  expect(loaded).toMatchObject({
    format: 2,
    parts: [
      { label: '1.1', loaded: false },
      { label: '1.2', loaded: true },
      { label: '1.3', loaded: false },
    ],
    vehicleProfile: { totalWeightT: 68 },
  });
  expect(loaded.conditions).toContainEqual(expect.objectContaining({ chainageM: 1_000 }));

  const back = await bundleOf(demoId, '?part=1.3', escort);
  expect(back).toEqual(await bundleOf(demoId, '?part=return', escort));
  expect(back.vehicleProfile.totalWeightT).toBe(29);
  expect(back.conditions).toMatchObject([{ general: true }]);
  expect(back.routePoints.at(-1).chainageM).toBe(back.parts[2].lengthM);
  expect(outcome(await escort.get(`/permits/${demoId}/bundle?part=9`))).toBe('404 notFound');
});

test('a permit is completed when every loaded part was driven to its end', async () => {
  const id = await releasedCopy(dispatcher, demoId, (draft) => {
    draft.parts[2].loaded = true;
    return draft;
  });
  const { parts } = await detailsOf(id);
  async function drive(at: number, progressM = parts[at].lengthM - 40) {
    const record = tripRecord(id, { partId: parts[at].id, state: 'finished', progressM });
    ok(await driver.post('/trips', record));
    const { trip } = ok(await dispatcher.get(`/trips/${record.id}`));
    return [trip.part.label, trip.endedEarly, (await detailsOf(id)).permit.status];
  }
  expect(await drive(1)).toEqual(['1.2', false, 'ready']);
  expect(await drive(2, 300)).toEqual(['1.3', true, 'ready']);
  expect(await drive(2)).toEqual(['1.3', false, 'completed']);
  expect((await detailsOf(id)).parts.map(({ driven }) => driven)).toEqual([false, true, true]);
  expect(outcome(await driver.post('/trips', tripRecord(id, { partId: 'x' })))).toBe(
    '404 notFound',
  );
});

test('a revision outdates only the trips whose part or cover it changes', async () => {
  const id = await releasedCopy(dispatcher, demoId);
  const records = ['approach', 'main', 'return'].map((partId) => tripRecord(id, { partId }));
  for (const record of records) ok(await driver.post('/trips', record));
  async function outdatedBy(change) {
    ok(await revise(dispatcher, id, (draft) => change(draft) ?? draft));
    const reports = await Promise.all(records.map((each) => dispatcher.get(`/trips/${each.id}`)));
    return reports.map((report) => ok(report).trip.outdated);
  }
  expect(await outdatedBy((draft) => void (draft.parts.reverse()[0].name = 'Home'))).toEqual([
    false,
    false,
    false,
  ]);
  expect(await outdatedBy((draft) => void (draft.parts[1].vehicle.heightM = 4.4))).toEqual([
    false,
    true,
    false,
  ]);
  expect(await outdatedBy((draft) => removePart(draft, 'return'))).toEqual([false, true, true]);
  expect(await outdatedBy((draft) => void (draft.cover.number = '2'))).toEqual([true, true, true]);
});

test('a draft may still be saved in the unnumbered shape, and is a permit of one part', async () => {
  const id = await releasedCopy(
    dispatcher,
    demoId,
    ({ cover, permitDocumentId, parts, conditions }): any => ({
      cover,
      permitDocumentId,
      unchecked: [],
      vehicle: parts[1].vehicle,
      route: parts[1].route,
      conditions: conditions.map(({ partIds, ...condition }) => condition),
    }),
  );
  const [bundle, demo] = [await bundleOf(id), await bundleOf(demoId)];
  expect(bundle.parts).toMatchObject([{ label: '1', loaded: true }]);
  expect([bundle.routePoints, bundle.conditions]).toEqual([demo.routePoints, demo.conditions]);
});

test('GPX has a track for each part, or for the one that is named', async () => {
  const namesIn = async (query: string) =>
    readRouteFile((await driver.get(`/permits/${demoId}/route.gpx${query}`)).rawPayload)
      .lines.map(({ name }) => /1\.\d/.exec(name)?.[0])
      .filter(Boolean)
      .sort();
  expect(await namesIn('')).toEqual(['1.1', '1.2', '1.3']);
  expect(await namesIn('?part=1.3')).toEqual(['1.3']);
});
