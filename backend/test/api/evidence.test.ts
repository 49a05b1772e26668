import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import { pdfLines } from '../support/pdf-lines';
import { ok, outcome, pdfOfSize, releasedCopy, revise, withLongRoute } from '../support/samples';

const { context, permitId, signIn } = await startTestServer();
const [office, driver] = [await signIn('dispatcher'), await signIn('driver')];
const ofKind = async (who, id: string, kind: string) =>
  ok(await who.get(`/permits/${id}`)).documents.filter((each) => each.kind === kind);
const bytesOf = async ({ remoteRef }) =>
  (await driver.get(remoteRef.replace('/api/v1', ''))).rawPayload;
const recordText = async (id: string) =>
  (await pdfLines(await bytesOf((await ofKind(driver, id, 'transferRecord'))[0]))).join(' ');
const retitle = (draft) => ({ ...draft, cover: { ...draft.cover, title: 'Another' } });

test('a release records the PDF, each condition and who confirmed it', async () => {
  const id = await releasedCopy(office, permitId, (draft) => ({
    ...draft,
    conditions: draft.conditions.map((each) => ({ ...each, id: `${each.id}-2`, sourcePage: 77 })),
  }));
  const { draft } = ok(await office.get(`/permits/${id}/draft`));
  const pdf = await bytesOf((await ofKind(driver, id, 'permit'))[0]);
  const text = await recordText(id);
  expect(text).toContain(createHash('sha256').update(pdf).digest('hex'));
  expect(text).toContain(draft.cover.number);
  expect(text).toContain('keine Funktionsbescheinigung');
  const { conditions } = ok(await driver.get(`/permits/${id}/bundle`));
  for (const { text: words, general, lat } of conditions) {
    expect(text).toContain(`77\t${words.slice(0, 20)}`);
    if (!general) expect(text).toContain(lat.toFixed(5));
  }
  const { name } = draft.confirmations[conditions[0].id];
  expect(text.split(name).length).toBeGreaterThan(conditions.length);
});

test("a record gives the date of the software, and of the map's data if it has one", async () => {
  expect(await recordText(permitId)).toMatch(/Kartendaten\sDie Kartenquelle nennt keinen/);
  context.region.dataAt = '2026-11-30T20:21:02.000Z';
  const text = await recordText(await releasedCopy(office, permitId));
  expect(text).toMatch(/Kartendaten\s30\.11\.2026 21:21:02/);
  expect(text).toMatch(/Stand der Software\s\d\d\.\d\d\.20\d\d/);
});

test('a long record is whole', { timeout: 60_000 }, async () => {
  const id = await releasedCopy(office, permitId, (draft) => withLongRoute(draft, 2000, 80));
  const text = await recordText(id);
  const { conditions } = ok(await driver.get(`/permits/${id}/bundle`));
  expect(conditions.filter(({ lat }) => text.includes(lat.toFixed(5)))).toHaveLength(80);
});

test('a certificate and a record hold for one revision of one permit, and are protected', async () => {
  const id = await releasedCopy(office, permitId);
  const path = `/permits/${id}/documents`;
  const add = async (who, query: string) =>
    outcome(await who.put(`${path}/signed?fileName=a.pdf&${query}`, pdfOfSize(99)));
  expect(await add(driver, 'kind=certificate&revision=1')).toBe('403 forbidden');
  expect(await add(office, 'kind=certificate')).toBe('400 invalid');
  expect(await add(office, 'kind=certificate&revision=2')).toBe('404 notFound');
  expect(await add(office, 'kind=transferRecord')).toBe('400 invalid');
  expect(await add(office, 'kind=certificate&revision=1')).toBe('200');
  expect(await ofKind(driver, id, 'certificate')).toMatchObject([{ superseded: false }]);
  expect(outcome(await office.delete(`${path}/signed?confirmName=a.pdf`))).toBe('409 protected');

  ok(await revise(office, id, retitle));
  const [old, current] = [1, 2].map((revision) => ({ revision, superseded: revision === 1 }));
  expect(await ofKind(driver, id, 'certificate')).toMatchObject([old]);
  expect(await ofKind(driver, id, 'transferRecord')).toMatchObject([current]);
  expect(await ofKind(office, id, 'transferRecord')).toMatchObject([old, current]);
  const copy = ok(await office.post(`/permits/${id}/duplicate`));
  expect(ok(await office.get(`/permits/${copy.id}`)).documents).toMatchObject([{ kind: 'permit' }]);
});

test('an own file reaches another company only on purpose', async () => {
  const id = await releasedCopy(office, permitId);
  const escort = await signIn('escort');
  const { code } = ok(await office.post(`/permits/${id}/share`));
  ok(await escort.post('/permits/redeem', { code, permitId: id }));
  const path = `/permits/${id}/documents/invoice`;
  ok(await driver.put(`${path}?kind=own&fileName=a.pdf`, pdfOfSize(99)));
  const seen = async () => [
    (await ofKind(escort, id, 'own')).length,
    outcome(await escort.get(path)),
  ];
  expect(await seen()).toEqual([0, '404 notFound']);
  ok(await driver.patch(path, { shared: true }));
  expect(await seen()).toEqual([1, '200']);
  expect(outcome(await escort.patch(path, { shared: false }))).toBe('403 forbidden');
  ok(await office.patch(path, { shared: false }));
  expect(await seen()).toEqual([0, '404 notFound']);
});

test('a dispatcher marks a wrong exemption as superseded, and it stays protected', async () => {
  const path = `/permits/${permitId}/documents`;
  ok(await driver.put(`${path}/70?kind=exemption70&fileName=a.pdf`, pdfOfSize(99)));
  const mark = { superseded: true };
  expect(outcome(await driver.patch(`${path}/70`, mark))).toBe('403 forbidden');
  expect(outcome(await office.patch(`${path}/demo-permit-pdf`, mark))).toBe('400 invalid');
  ok(await office.patch(`${path}/70`, mark));
  expect(await ofKind(driver, permitId, 'exemption70')).toMatchObject([
    { superseded: true, protected: true },
  ]);
});
