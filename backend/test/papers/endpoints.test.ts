import { formatPermitId } from '@otn/domain';
import { expect, it } from 'vitest';
import { pdfLines } from '../support/pdf-lines';
import { readRouteFile } from '../../src/importers/route/read-route-file';
import { shareQrSvg } from '../../src/papers/qr';
import { startTestServer } from '../support';

const { signIn, permitId } = await startTestServer();
const [dispatcher, driver, escort] = await Promise.all(
  ['dispatcher', 'driver', 'escort'].map((who) => signIn(who)),
);
const path = `/permits/${permitId}`;
const { permit, conditions } = (await dispatcher.get(`${path}/bundle`)).json();
const textOf = async (answer) => (await pdfLines(answer.rawPayload)).join(' ');

it('exports the released route as GPX, and nothing of a draft', async () => {
  const [line] = readRouteFile((await driver.get(`${path}/route.gpx`)).rawPayload).lines;
  expect(line.lengthM).toBeCloseTo(permit.lengthM, 0);
  const draft = (await dispatcher.post('/permits')).json();
  expect((await dispatcher.get(`/permits/${draft.id}/route.gpx`)).statusCode).toBe(404);
});

it('prints a code only when asked, and only for the owner while it works', async () => {
  const { code } = (await dispatcher.post(`${path}/share`)).json();
  await dispatcher.put(`${path}/notes`, { base: permit.notes, value: 'Our price' });
  expect(await textOf(await dispatcher.get(`${path}/handout.pdf`))).toContain('Our price');
  const withCode = [`${path}/handout.pdf?code=${code}`, `${path}/share/${code}/qr.svg`];
  const text = await textOf(await dispatcher.get(withCode[0]));
  expect(text).toContain(code);
  expect(text).not.toContain('Our price');
  expect(text).toContain(formatPermitId(permitId));
  expect((await dispatcher.get(withCode[1])).body).toBe(await shareQrSvg(permitId, code));

  await escort.post('/permits/redeem', { permitId, code });
  const plain = await textOf(await escort.get(`${path}/handout.pdf`));
  expect(plain).toContain(permit.number);
  expect(plain).not.toContain(code);
  for (const url of withCode) expect((await escort.get(url)).statusCode).toBe(403);

  await dispatcher.delete(`${path}/sharing/codes/${code}`);
  for (const url of withCode) expect((await dispatcher.get(url)).statusCode).toBe(404);
});

it('serves the report of a trip as PDF and CSV', async () => {
  const at = '2027-01-06T07:00:00Z';
  await driver.post('/trips', {
    id: 'trip-1',
    permitId,
    mode: 'transport',
    state: 'finished',
    startedAt: at,
    announcedConditionIds: [],
    deviationCount: 0,
    events: [{ seq: 0, at, type: 'missed', conditionId: conditions.at(-1).id }],
  });
  expect(await textOf(await dispatcher.get('/trips/trip-1/report.pdf'))).toContain(
    '06/01/2027 08:00:00',
  );
  const csv = await dispatcher.get('/trips/trip-1/report.csv?language=de');
  expect(csv.headers['content-disposition']).toMatch(/^attachment; .*\.csv/);
  expect(csv.body.match(/"Verpasst"/g)).toHaveLength(1);
});

it("prints each part's vehicle and conditions under its name, or one part alone", async () => {
  const print = async (query: string) => textOf(await driver.get(`${path}/handout.pdf${query}`));
  expect(await print('')).toMatch(
    /1\.1 · Empty.*29 t.*1\.2 · Loaded.*68 t.*Engstelle.*1\.3 · Empty/,
  );
  const back = await print('?part=1.3');
  expect(back).toContain('1.3 · Empty');
  expect(back).not.toMatch(/68 t|Engstelle/);
});
