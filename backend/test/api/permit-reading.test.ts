import { confirmCheck } from '@otn/domain/checking';
import { expect, test } from 'vitest';
import { companies } from '../../src/db/schema/accounts';
import { practicePermit } from '../permits/examples';
import { printPermit } from '../permits/invented-permit';
import { startTestServer } from '../support';
import { ok, outcome } from '../support/samples';

const server = await startTestServer();
const dispatcher = await server.signIn('dispatcher');

async function propose(pdf: Uint8Array, client = dispatcher) {
  const form = new FormData();
  form.set('file', new Blob([pdf]), 'permit.pdf');
  return client.post('/permit-files', form);
}
const upload = async (permit = practicePermit(), headers = {}) =>
  dispatcher.post('/permits/from-pdf', await printPermit(permit), headers);
const draftOf = async (id: string) => (await dispatcher.get(`/permits/${id}/draft`)).json();

test('proposes parts and places, and stores nothing', async () => {
  const permit = practicePermit();
  permit.conditions.push(
    { part: '1.2', road: 'A 77', km: [43, 42.5], text: 'Tempo 60.' },
    { part: '1.1', road: 'A 78', where: 'gesamter Abschnitt', text: 'Tempo 70.' },
  );
  const before = (await dispatcher.get('/permits')).json();
  const proposal = (await propose(await printPermit(permit))).json();
  expect(proposal).toMatchObject({
    number: permit.number,
    vehicle: { lengthM: 31.5, widthM: 3.45, heightM: 4.38, totalWeightT: 88.5 },
    parts: permit.parts.map(({ label, loaded }) => ({ label, loaded })),
    leftovers: permit.remarks,
  });
  const [general, , bridge, , , , byKm, elsewhere] = proposal.conditions;
  expect(general).toMatchObject({ general: true, part: null, chainageM: null });
  expect(bridge).toMatchObject({ part: '1.2', speedLimitKmh: 10, sourcePage: 2 });
  expect(bridge.endChainageM - bridge.chainageM).toBeCloseTo(120, -1);
  expect(byKm.endChainageM - byKm.chainageM).toBeCloseTo(500, -1);
  expect(elsewhere).toMatchObject({ part: '1.1', chainageM: null, doubt: 'otherPart' });
  expect((await dispatcher.get('/permits')).json()).toEqual(before);
});

test('a draft is named after its load and towns, not after its file', async () => {
  const permit = { ...practicePermit(), number: '20277770005_B_01' };
  expect(ok(await upload(permit)).title).toContain('Eschenfurt');
});

test('refuses what is no PDF, and a driver', async () => {
  expect((await propose(Buffer.from('no PDF'))).statusCode).toBe(422);
  expect((await propose(Buffer.from('no PDF'), await server.signIn('driver'))).statusCode).toBe(
    403,
  );
});

test('is released only once all is confirmed, and the server records by whom', async () => {
  const { id } = (await upload()).json();
  const { version, draft } = await draftOf(id);
  const release = (body) =>
    dispatcher.post(`/permits/${id}/release`, { ...body, allConditionsTransferred: true });
  expect((await release({ version })).json().blockers).toContainEqual({
    code: 'unchecked',
    count: draft.checks.length,
  });

  const forged = { userId: 'x', name: 'Somebody else', at: '2020-01-01T00:00:00Z' };
  const checked = {
    ...draft.checks.reduce(confirmCheck, draft),
    confirmations: { [draft.conditions[0].id]: forged },
  };
  const saved = (await dispatcher.put(`/permits/${id}/draft`, { version, draft: checked })).json();
  const records = Object.values<any>((await draftOf(id)).draft.confirmations);
  expect(records).toHaveLength(draft.conditions.length);
  expect(records).not.toContainEqual(expect.objectContaining({ name: forged.name }));
  expect((await release(saved)).json()).toMatchObject({ status: 'ready', revision: 1 });
});

test('warns of a number that exists and of a validity that has passed, but not of its own permit', async () => {
  const first = { ...practicePermit(), number: '20277770001_B_01' };
  const { id } = (await upload(first)).json();
  const second = {
    ...first,
    number: '20277770001_B_02',
    granted: ['01.01.2020', '31.01.2020'] as [string, string],
  };
  expect((await propose(await printPermit(second))).json().doubts).toEqual([
    'expired',
    'numberExists',
  ]);

  const path = `/permits/${id}/documents/second`;
  await dispatcher.put(`${path}?kind=permit&fileName=Nachtrag.pdf`, await printPermit(second));
  const read = (await dispatcher.post(`${path}/reading`)).json();
  expect(read).toMatchObject({ permitDocumentId: 'second', cover: { number: second.number } });
  expect(read.checks[0].doubts).toEqual(['expired']);
});

test('reports its progress to a caller that asks for it', async () => {
  const accept = { accept: 'application/x-ndjson' };
  const { body } = await upload({ ...practicePermit(), pages: 20 }, accept);
  const lines = body
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines[0]).toEqual({ progress: { step: 'pages', done: 1, of: 20 } });
  expect(lines.at(-1)).toMatchObject({ result: { status: 'draft' } });
  expect(
    (await dispatcher.post('/permits/from-pdf', Buffer.from('%PDF-1.4'), accept)).statusCode,
  ).toBe(422);
});

test("places a structure by the company's register, which replaces the last one whole", async () => {
  const permit = practicePermit();
  const { lat, lon, chainageM } = (await propose(await printPermit(permit))).json().conditions[2];
  async function register(first: number, count: number) {
    const rows = Array.from({ length: count }, (_, at) => `${first + at};${lat} ${lon}`);
    const form = new FormData();
    form.set('file', new Blob([['Bauwerksnummer;Koordinaten', ...rows].join('\n')]), 'a.csv');
    ok(await dispatcher.put('/structures/register', form));
    return ok(await dispatcher.get('/structures')).register;
  }
  expect([await register(4_800_000, 700), await register(4_800_600, 300)]).toEqual([700, 300]);

  const { part, road } = permit.conditions[1];
  const structure = ['4800650', '9999001', '9999002'];
  permit.conditions = [{ part, road, structure, text: 'Alleinfahrt.' }];
  const placed = (await propose(await printPermit(permit))).json().conditions.at(-1);
  expect(Math.abs(placed.chainageM - chainageM)).toBeLessThan(150);
});

test('an upload that is sent again finds its draft unread, even with the storage full', async () => {
  const pdf = await printPermit({ ...practicePermit(), number: '20277770009_B_01' });
  const send = (name: string, headers = {}) =>
    dispatcher.post(`/permits/from-pdf?fileName=${name}`, pdf, headers);
  const first = ok(await send('a.pdf'));

  await server.context.db.update(companies).set({ storageGb: 1e-6 });
  expect(outcome(await send('b.pdf'))).toBe('413 storageQuota');
  // With no line of progress before it.
  expect(ok(await send('a.pdf', { accept: 'application/x-ndjson' })).result.id).toBe(first.id);
});
