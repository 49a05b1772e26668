import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import {
  ok,
  outcome,
  passedEvent,
  pdfOfSize,
  releasedCopy,
  revise,
  tripRecord,
} from '../support/samples';

const { permitId, signIn } = await startTestServer();
const [office, driver, escort, operator] = await Promise.all(
  ['dispatcher', 'driver', 'escort', 'operator'].map((who) => signIn(who)),
);
const { companyId } = ok(await office.get('/me'));
const listed = async (who, query = '') => ok(await who.get(`/permits${query}`)).map(({ id }) => id);
const withCover = (cover: object) => (draft) => ({ ...draft, cover: { ...draft.cover, ...cover } });

test.each([
  { startedAt: '0027-01-01T00:00:00Z' },
  { endedAt: '9999-12-31T23:59:59-10:00' },
  { events: [passedEvent(100_000)] },
])('a trip with %j is refused, and the list stays', async (fields) => {
  expect(outcome(await driver.post('/trips', tripRecord(permitId, fields)))).toBe('400 invalid');
  ok(await office.get('/trips'));
});

test('a permit can be valid without end, and is found as people type', async () => {
  const id = await releasedCopy(office, permitId);
  await revise(office, id, withCover({ validTo: '9999-12-31', title: 'Łódź – München' }));
  expect(await listed(driver, '?status=ready&q=munchen%20lodz')).toEqual([id]);
});

test('an unchanged list is not sent again', async () => {
  const headers = { 'if-none-match': (await driver.get('/permits')).headers.etag };
  expect(await driver.get('/permits', headers)).toMatchObject({ statusCode: 304, body: '' });
  await releasedCopy(office, permitId);
  expect((await driver.get('/permits', headers)).statusCode).toBe(200);
});

test('a permit that is over can be archived, until it is released again', async () => {
  const id = await releasedCopy(office, permitId);
  const archive = () => office.put(`/permits/${id}/archived`, { archived: true });
  expect(outcome(await archive())).toBe('409 inUse');
  ok(await office.post(`/permits/${id}/withdraw`));
  ok(await archive());
  expect(await listed(driver)).not.toContain(id);
  expect(await listed(office, '?archived=true')).toEqual([id]);
  await revise(office, id);
  expect(await listed(driver)).toContain(id);
});

test('opening Share again gives the same code, which only its maker or the office revokes', async () => {
  const id = await releasedCopy(office, permitId);
  const open = async (who) => ok(await who.post(`/permits/${id}/share?reuse=true`)).code;
  const [own, offices] = [await open(driver), await open(office)];
  expect([await open(driver), await open(office)]).toEqual([own, offices]);
  const revoke = async (code) =>
    outcome(await driver.delete(`/permits/${id}/sharing/codes/${code}`));
  expect([await revoke(offices), await revoke(own)]).toEqual(['403 forbidden', '204']);

  ok(await office.post(`/permits/${id}/withdraw`));
  const redeemed = await escort.post('/permits/redeem', { permitId: id, code: offices });
  expect(outcome(redeemed)).toBe('409 withdrawn');
});

test('an upload that is sent again makes no second draft', async () => {
  const { documents } = ok(await office.get(`/permits/${permitId}`));
  const { rawPayload } = await office.get(documents[0].remoteRef.replace('/api/v1', ''));
  const upload = async () =>
    ok(await office.post('/permits/from-pdf?fileName=a.pdf', rawPayload)).id;
  expect(await upload()).toBe(await upload());
});

test("the operator sets a company's storage", async () => {
  const company = ok(await operator.get('/operator/companies')).find(({ id }) => id === companyId);
  ok(await operator.put(`/operator/companies/${companyId}`, { ...company, storageGb: 1 / 1024 }));
  const add = async (id: string) =>
    outcome(
      await driver.put(
        `/permits/${permitId}/documents/${id}?kind=own&fileName=a.pdf`,
        pdfOfSize(600_000),
      ),
    );
  expect([await add('first'), await add('second')]).toEqual(['200', '413 storageQuota']);
});

test("the operator resets a company's dispatcher, and none of its drivers", async () => {
  const path = `/operator/companies/${companyId}/dispatchers`;
  const reset = (id: string) => operator.post(`${path}/${id}/reset-password`);
  const [{ id, email }, ...others] = ok(await operator.get(path));
  expect([email, others]).toEqual(['dispatcher@demo.example', []]);
  expect(outcome(await reset(ok(await driver.get('/me')).id))).toBe('404 notFound');
  ok(await (await signIn(email, ok(await reset(id)).password)).get('/permits'));
});
