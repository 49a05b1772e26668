import type { Page } from '@playwright/test';
import { practicePermit } from '../backend/test/permits/examples';
import { printPermit } from '../backend/test/permits/invented-permit';
import { chooseFile, draftSaved, goToStep } from './support/editor';
import { installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import {
  button,
  DISPATCHER,
  downloadForOffline,
  DRIVER,
  expect,
  expectAccessible,
  signIn,
  test,
} from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

const bar = (page: Page) => page.getByTestId('check-bar');
const card = (page: Page) => page.getByTestId('check-card');

async function upload(page: Page, permit = practicePermit()) {
  await signIn(page, DISPATCHER, { at: '/office/permits' });
  await chooseFile(page, 'New from PDF', 'Umspannwerk.pdf', await printPermit(permit));
  await expect(card(page)).toBeVisible({ timeout: 30_000 });
  return /permits\/(\w+)\/edit/.exec(page.url())![1]!;
}

/** Presses one key for each item that is open. */
async function confirmAll(page: Page) {
  async function openCount() {
    const [, done, all] = /(\d+) of (\d+) checked/.exec(await bar(page).innerText())!;
    return Number(all) - Number(done);
  }
  for (let open = await openCount(); open > 0; open--) {
    await page.keyboard.press('Enter');
    await expect.poll(openCount).toBe(open - 1);
  }
  await expect(page.getByText('All checked')).toBeVisible();
}

async function release(page: Page) {
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: /transferred all/ }).click();
  await button(page, 'Release this revision').click();
  await expect(button(page, 'Share')).toBeVisible();
}

test('a permit of three parts goes from PDF to cab with no typing, and one key for each item', async ({
  page,
  server,
  browser,
}) => {
  const id = await upload(page);
  await expect(bar(page)).toContainText('5 of 5 placed');
  await expectAccessible(page);
  await goToStep(page, 'Release');
  await expect(button(page, 'Release this revision')).toBeDisabled();
  await page.getByRole('button', { name: 'Check what was read from the PDF' }).click();
  await confirmAll(page);
  await release(page);

  const cab = await browser.newPage({ baseURL: server.url, viewport: { width: 390, height: 844 } });
  const speech = await listenToSpeech(cab);
  const gps = await installGps(cab, { realMs: 40, burst: 5 });
  await signIn(cab, DRIVER, { at: `/permits/${id}` });
  await downloadForOffline(cab);
  await button(cab, 'Start trip').click();
  await cab.getByRole('radio', { name: /1\.2/ }).last().click();
  await button(cab, 'Start guidance').click();
  const bundle = await (await server.as(DRIVER))('GET', `/permits/${id}/bundle`);
  expect(bundle).toMatchObject({
    permit: { number: '20275550123_B_03', validTo: '2036-12-31' },
    parts: [{ label: '1.1', loaded: false }, { label: '1.2', loaded: true }, { label: '1.3' }],
    vehicleProfile: { heightM: 4.38, totalWeightT: 88.5 },
    contacts: [{ role: 'Straßenmeisterei Eschenfurt', phone: '+499900123456' }],
  });
  const bridge = bundle.conditions.find(({ speedLimitKmh }) => speedLimitKmh === 10);
  await gps.drive(bundle.routePoints, { speedKmh: 40, toM: bridge.chainageM });
  await expect
    .poll(async () => (await speech.texts()).join(' '))
    .toMatch(/Warten, bis die Polizei.*allein und mittig/s);
  await cab.close();
});

test('a new version shows what was added, changed and removed, and keeps a place set by hand', async ({
  page,
  server,
}) => {
  const first = practicePermit();
  first.conditions.push({
    part: '1.2',
    road: 'K 55',
    km: [3.2],
    text: 'Rundumleuchten einschalten.',
  });
  const id = await upload(page, first);
  await expect(bar(page)).toContainText('5 of 6 placed');
  await page.getByTestId('check-line').filter({ hasText: 'Rundumleuchten' }).click();
  await expect(button(page, 'Confirm (Enter)')).toBeDisabled();
  await page.getByLabel('Place', { exact: true }).fill('700');
  await page.getByLabel('Place', { exact: true }).press('Enter');
  await expect(bar(page)).toContainText('6 of 6 placed');
  await confirmAll(page);

  const second = { ...structuredClone(first), number: '20275550123_B_04' };
  second.conditions[1]!.text = 'Das Bauwerk ist allein und mittig mit 5 km/h zu befahren.';
  second.conditions.splice(2, 1, {
    part: '1.2',
    road: 'L 310',
    where: 'gesamter Abschnitt',
    text: 'Tempo 20.',
  });
  await chooseFile(
    page,
    'Replace',
    'Nachtrag.pdf',
    await printPermit(second, { conditions: 'numbered' }),
  );
  await expect(page.getByText('Added: 1, changed: 2, removed: 1')).toBeVisible();
  await expect(card(page)).toContainText(/Before: 20275550123_B_03.*Now: 20275550123_B_04/);
  await expect(page.getByText('In doubt (4)')).toBeVisible();
  await confirmAll(page);
  await draftSaved(page);
  await release(page);

  const { permit, conditions } = await (await server.as(DRIVER))('GET', `/permits/${id}/bundle`);
  expect(permit.number).toBe('20275550123_B_04');
  expect(conditions.slice(1)).toMatchObject([
    { text: 'Rundumleuchten einschalten.', chainageM: expect.closeTo(700, 0) },
    { text: expect.stringContaining('Polizei') },
    { speedLimitKmh: 5 },
    { text: expect.stringContaining('80 m') },
    { speedLimitKmh: 20 },
  ]);
});
