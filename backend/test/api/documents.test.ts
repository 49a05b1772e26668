import { createHash } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DAY_MS } from '../../src/clock';
import { startTestServer } from '../support';
import { ok, outcome, pdfOfSize, releasedCopy, revise, tally } from '../support/samples';

const { context, permitId, signIn } = await startTestServer();
const [dispatcher, driver] = [await signIn('dispatcher'), await signIn('driver')];
const base = `/permits/${permitId}/documents`;
const { rawPayload: PERMIT_PDF } = await driver.get(`${base}/demo-permit-pdf`);
const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

test('a document comes back as it was sent, whole or in ranges', async () => {
  const bytes = pdfOfSize(300_000);
  const fileName = encodeURIComponent('C:\\Scans\\Prüfung "1"\r\n.pdf');
  const stored = ok(await driver.put(`${base}/a?kind=own&fileName=${fileName}`, bytes));
  const md5 = createHash('md5').update(bytes).digest('hex');
  expect(stored).toMatchObject({
    fileName: 'Prüfung "1".pdf',
    sizeBytes: 300_000,
    md5,
    protected: false,
  });

  const get = (headers?) => driver.get(stored.remoteRef.replace('/api/v1', ''), headers);
  const whole = await get();
  expect(whole.rawPayload.equals(bytes)).toBe(true);
  expect(whole.headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  const rest = await get({ range: 'bytes=1000-' });
  expect(rest.headers['content-range']).toBe('bytes 1000-299999/300000');
  expect(rest.rawPayload.equals(bytes.subarray(1000))).toBe(true);
  expect((await get({ range: 'bytes=1000-', 'if-range': '"other"' })).statusCode).toBe(200);
  expect((await get({ range: 'bytes=300000-' })).statusCode).toBe(416);
});

test('an upload sent twice is stored once, and replaces nothing', async () => {
  const removals = vi.spyOn(context.files, 'remove');
  const put = (bytes: Buffer) => driver.put(`${base}/twice?kind=own&fileName=b.pdf`, bytes);
  const bytes = pdfOfSize(5000);
  expect(tally(await Promise.all([put(bytes), put(bytes)]))).toEqual({ 200: 2 });
  expect(outcome(await put(pdfOfSize(5000)))).toBe('409 idTaken');
  expect(removals).toHaveBeenCalledTimes(2);
  expect((await driver.get(`${base}/twice`)).rawPayload.equals(bytes)).toBe(true);
});

test("a document's type is told by its content", async () => {
  const put = (who, id, kind, bytes) =>
    who.put(`${base}/${id}?kind=${kind}&fileName=x.pdf`, bytes, {
      'content-type': 'application/pdf',
    });
  expect(ok(await put(driver, 'photo', 'own', JPEG)).mimeType).toBe('image/jpeg');
  const padded = Buffer.concat([Buffer.from('\r\n\r\n'), pdfOfSize(99)]);
  expect(ok(await put(driver, 'padded', 'own', padded)).mimeType).toBe('application/pdf');
  expect(outcome(await put(driver, 'x', 'own', Buffer.from('<html></html>')))).toBe('422 fileType');
  expect(outcome(await put(driver, 'x', 'own', Buffer.alloc(0)))).toBe('422 fileType');
  expect(outcome(await put(dispatcher, 'x', 'permit', JPEG))).toBe('422 notPdf');
  expect(outcome(await put(dispatcher, 'x', 'permit', pdfOfSize(999)))).toBe('422 brokenPdf');
  expect(outcome(await put(driver, 'x', 'permit', pdfOfSize(99)))).toBe('403 forbidden');
});

test('a new permit PDF reaches drivers with its release, and the old one is kept', async () => {
  const id = await releasedCopy(dispatcher, permitId);
  const permitPdfs = async () =>
    ok(await driver.get(`/permits/${id}`)).documents.filter(({ kind }) => kind === 'permit');
  const use = (permitDocumentId) =>
    revise(dispatcher, id, (draft) => ({ ...draft, permitDocumentId }));
  ok(await dispatcher.put(`/permits/${id}/documents/v2?kind=permit&fileName=v2.pdf`, PERMIT_PDF));
  expect(await permitPdfs()).toMatchObject([{ superseded: false }]);
  expect(outcome(await driver.get(`/permits/${id}/documents/v2`))).toBe('404 notFound');
  expect(outcome(await use('missing'))).toBe('422 blocked');
  ok(await use('v2'));
  expect(await permitPdfs()).toMatchObject([
    { superseded: true, protected: true },
    { id: 'v2', superseded: false },
  ]);
});

test('a PDF that was replaced before its release never leaves the office', async () => {
  const { id } = ok(await dispatcher.post(`/permits/${permitId}/duplicate`));
  const seenBy = async (who) =>
    ok(await who.get(`/permits/${id}`)).documents.filter(({ kind }) => kind === 'permit');
  const path = `/permits/${id}/documents`;
  ok(await dispatcher.put(`${path}/right?kind=permit&fileName=a.pdf`, PERMIT_PDF));
  ok(await revise(dispatcher, id, (draft) => ({ ...draft, permitDocumentId: 'right' })));
  expect(await seenBy(driver)).toMatchObject([{ id: 'right', superseded: false }]);
  expect(outcome(await driver.get(`${path}/demo-permit-pdf`))).toBe('404 notFound');
  expect(await seenBy(dispatcher)).toMatchObject([
    { id: 'demo-permit-pdf', unreleased: true, superseded: false },
    { id: 'right', unreleased: false },
  ]);
});

test('an uploaded permit PDF makes a draft that nobody has checked', async () => {
  const permit = ok(await driver.post('/permits/from-pdf?fileName=Tour%207.pdf', PERMIT_PDF));
  expect(permit).toMatchObject({ status: 'draft', authority: 'Musterbehörde' });
  expect(ok(await driver.get(`/permits/${permit.id}`)).documents).toMatchObject([
    { kind: 'permit', protected: true },
  ]);
  const { blockers } = (await revise(dispatcher, permit.id)).json();
  expect(blockers).toContainEqual({ code: 'unchecked', count: expect.any(Number) });
  expect(outcome(await driver.post('/permits/from-pdf', pdfOfSize(999)))).toBe('422 brokenPdf');
});

test("deleting a copy leaves the original's files", async () => {
  ok(
    await dispatcher.delete(
      `/permits/${ok(await dispatcher.post(`/permits/${permitId}/duplicate`)).id}`,
    ),
  );
  expect(outcome(await driver.get(`${base}/demo-permit-pdf`))).toBe('200');
});

test('locked documents stay until expiry, and every deletion needs the name', async () => {
  ok(await driver.put(`${base}/70?kind=exemption70&fileName=70.jpg`, JPEG));
  ok(await driver.put(`${base}/own?kind=own&fileName=Tür.jpg`, JPEG));
  const remove = async (id: string, name: string) =>
    outcome(
      await (
        await signIn('driver')
      ).delete(`${base}/${id}?confirmName=${encodeURIComponent(name)}`),
    );
  expect(await remove('demo-permit-pdf', 'Sample permit.pdf')).toBe('409 protected');
  expect(await remove('70', '')).toBe('409 protected');
  expect(await remove('own', 'other.jpg')).toBe('422 confirmName');
  expect(await remove('own', ' tür.JPG'.normalize('NFD'))).toBe('204');
  context.clock.advance(92 * DAY_MS);
  expect(await remove('70', '')).toBe('422 confirmName');
  expect(await remove('70', '70.jpg')).toBe('204');
});
