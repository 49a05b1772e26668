import { gunzipSync } from 'node:zlib';
import { bundleSchema } from '@otn/domain';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support';
import { newCompany, ok, outcome, releasedCopy, revise, share, tally } from '../support/samples';

const { context, permitId, signIn } = await startTestServer();
const [dispatcher, driver] = [await signIn('dispatcher'), await signIn('driver')];
const withCover = (cover) => (draft) => ({ ...draft, cover: { ...draft.cover, ...cover } });
const idsOf = (answer) => ok(answer).map(({ id }) => id);

test('a bundle fits its schema, and is the same compressed', async () => {
  const plain = await driver.get(`/permits/${permitId}/bundle`);
  expect(bundleSchema.parse(plain.json())).toEqual(plain.json());
  expect(plain.json().conditions.some(({ chainageM }) => Math.abs(chainageM - 1000) < 0.01)).toBe(
    true,
  );
  const packed = await driver.get(`/permits/${permitId}/bundle`, { 'accept-encoding': 'br, gzip' });
  expect(packed.rawPayload.length).toBeLessThan(plain.rawPayload.length / 2);
  expect(String(gunzipSync(packed.rawPayload))).toBe(plain.body);
});

describe('drafts and revisions', () => {
  test('an empty draft says what blocks its release, and can be deleted', async () => {
    const { id } = ok(await dispatcher.post('/permits'));
    expect(ok(await driver.get(`/permits/${id}/bundle`)).routePoints).toEqual([]);
    const refused = await revise(dispatcher, id);
    expect(outcome(refused)).toBe('422 blocked');
    expect(refused.json().blockers).toContainEqual({ code: 'noRoute', partId: 'main' });
    ok(await dispatcher.delete(`/permits/${id}`));
    expect(outcome(await dispatcher.get(`/permits/${id}`))).toBe('404 notFound');
    expect(outcome(await dispatcher.delete(`/permits/${permitId}`))).toBe('409 released');
  });

  test('of several saves of one version, one wins', async () => {
    const path = `/permits/${ok(await dispatcher.post('/permits')).id}/draft`;
    const { version, draft } = ok(await dispatcher.get(path));
    const save = (title) => dispatcher.put(path, { version, draft: withCover({ title })(draft) });
    const answers = await Promise.all(['0', '1', '2', '3'].map(save));
    expect(tally(answers)).toEqual({ 200: 1, '409 conflict': 3 });
    const winner = answers.findIndex(({ statusCode }) => statusCode === 200);
    expect(ok(await dispatcher.get(path)).draft.cover.title).toBe(String(winner));
  });

  test('drivers see a change only once it is released, and releasing twice makes one revision', async () => {
    const path = `/permits/${await releasedCopy(dispatcher, permitId)}`;
    const before = ok(await driver.get(`${path}/bundle`));
    const stored = ok(await dispatcher.get(`${path}/draft`));
    const draft = { ...withCover({ title: 'Changed' })(stored.draft), conditions: [] };
    const { version } = ok(await dispatcher.put(`${path}/draft`, { ...stored, draft }));
    expect(ok(await driver.get(`${path}/bundle`))).toEqual(before);

    const release = (version) =>
      dispatcher.post(`${path}/release`, { version, allConditionsTransferred: true });
    expect(outcome(await release(stored.version))).toBe('409 conflict');
    expect(tally(await Promise.all([release(version), release(version)]))).toEqual({ 200: 2 });
    expect(ok(await driver.get(`${path}/bundle`))).toMatchObject({
      permit: { title: 'Changed', revision: 2 },
      conditions: [],
    });
    expect(ok(await dispatcher.get(`${path}/revisions`))).toMatchObject([
      { revision: 2, releasedBy: 'Demo Dispatcher', editedSince: false },
      { revision: 1, editedSince: true },
    ]);
  });
});

describe('edits from the cab', () => {
  test('may be sent twice, and report a conflict with the current value', async () => {
    const path = `/permits/${await releasedCopy(dispatcher, permitId)}`;
    const before = ok(await driver.get(path)).permit.updatedAt;
    const edit = { base: '', value: 'Gate 3' };
    const saved = ok(await driver.put(`${path}/notes`, edit));
    expect(saved.permit.updatedAt > before).toBe(true);
    expect(ok(await driver.put(`${path}/notes`, edit))).toEqual(saved);
    const late = await dispatcher.put(`${path}/notes`, { base: '', value: 'Gate 4' });
    expect(late.json()).toMatchObject({ code: 'conflict', current: 'Gate 3' });
    expect(outcome(await driver.put(`${path}/notes`, { base: 'Gate 3', value: 'a\0' }))).toBe(
      '400 invalid',
    );
  });

  test('keep all contacts that are added at once', async () => {
    const path = `/permits/${ok(await dispatcher.post('/permits')).id}`;
    const contacts = ['a', 'b', 'c'].map((id) => ({
      id,
      role: '',
      label: id,
      phone: '+4930123456',
    }));
    await Promise.all(
      contacts.map((value) => driver.put(`${path}/contacts/${value.id}`, { base: null, value })),
    );
    const left = ok(await driver.put(`${path}/contacts/b`, { base: contacts[1], value: null }));
    expect(left.contacts.map(({ id }) => id).sort()).toEqual(['a', 'c']);
  });

  test('leave the approved vehicle alone, and must add up', async () => {
    const path = `/permits/${permitId}/vehicle-edit`;
    const approved = ok(await driver.get(`/permits/${permitId}`)).vehicleProfile;
    const put = (change) => driver.put(path, { base: null, value: { ...approved, ...change } });
    expect(outcome(await put({ totalWeightT: approved.totalWeightT + 2 }))).toBe('400 invalid');
    expect(ok(await put({ heightM: 4.3 }))).toMatchObject({
      vehicleProfile: approved,
      vehicleEdit: { heightM: 4.3 },
    });
  });
});

describe('the list', () => {
  test('pages through own and held permits without gap or repeat', async () => {
    const other = await signIn(...(await newCompany(await signIn('operator'))));
    const create = async () => ok(await other.post('/permits')).id;
    await Promise.all([create(), create(), create()]);
    await share(dispatcher, other, await releasedCopy(dispatcher, permitId));
    await Promise.all([create(), create(), create()]);
    const seen: string[] = [];
    for (let path: string | undefined = '/permits?limit=2'; path;) {
      const page = await other.get(path);
      seen.push(...idsOf(page));
      path = /^<\/api\/v1(.+)>; rel="next"$/.exec(String(page.headers.link))?.[1];
    }
    expect(seen).toHaveLength(7);
    expect(seen).toEqual(idsOf(await other.get('/permits')));
  });

  test('finds words however they are spelled', async () => {
    const id = await releasedCopy(
      dispatcher,
      permitId,
      withCover({ title: 'Nürnberg, Hafenstraße B-14' }),
    );
    for (const q of ['NUERNBERG', 'hafenstrasse nürn', 'b14', id.toLowerCase()]) {
      expect(idsOf(await driver.get(`/permits?q=${encodeURIComponent(q)}`))).toEqual([id]);
    }
    expect(idsOf(await driver.get('/permits?q=rn%25strasse'))).toEqual([]);
  });

  test("knows that a permit expires at midnight in the permit's own zone", async () => {
    const year = context.clock.now().getUTCFullYear();
    const validTo = new Date(context.clock.now().getTime() + 3 * 86_400_000)
      .toISOString()
      .slice(0, 10);
    const cover = { validFrom: `${year - 1}-01-01`, validTo, timeZone: 'Europe/Istanbul' };
    const id = await releasedCopy(dispatcher, permitId, withCover(cover));
    expect(idsOf(await driver.get('/permits?expiresWithinDays=7'))).toEqual([id]);
    expect(idsOf(await driver.get('/permits?expiresWithinDays=1'))).toEqual([]);

    context.clock.advance(Date.parse(`${validTo}T23:59:00+03:00`) - context.clock.now().getTime());
    const night = await signIn('driver');
    expect(idsOf(await night.get('/permits?status=ready'))).toContain(id);
    context.clock.advance(60_000);
    expect(ok(await night.get('/permits?status=expired'))).toMatchObject([
      { id, status: 'expired' },
    ]);
  });
});
