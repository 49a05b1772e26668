import { browserGps, fixAt, installGps } from './support/gps';
import { restate } from './support/rules';
import { listenToSpeech } from './support/speech';
import { button, DISPATCHER, expect, expectAccessible, goOffline, test } from './support/test';
import { holdEndTrip, loadDemoPermit, startTrip } from './support/trip';

const FIRST_TEXT = 'Engstelle: Fahrbahnmitte benutzen.';
const WARNING = 'Warning. You have left the approved route. Stop safely.';
const TILES = '[data-testid=map][data-tiles=drawn]';

const officeTrips = async (server) => (await server.as(DISPATCHER))('GET', '/trips');

test('Acceptance check 3: the simulation speaks at 700 m and at 950 m, once each', async ({
  page,
  server,
}) => {
  const speech = await listenToSpeech(page);
  await loadDemoPermit(page, server);
  await button(page, 'Simulate tour').click();
  await page.getByRole('radio', { name: '16×' }).click();
  const chainageM = async () =>
    Number((await page.getByTestId('chainage').innerText()).replace(/\D/g, ''));
  await expect.poll(chainageM, { timeout: 90_000, intervals: [100] }).toBeGreaterThan(1_050);
  await button(page, 'Pause').click();

  const heard = await speech.utterances();
  const hearings = heard.flatMap(({ text, language }, index) =>
    text === FIRST_TEXT ? [[heard[index - 1].text, language]] : [],
  );
  expect(hearings).toEqual([
    ['In 300 metres, drive in the middle.', 'de'],
    ['In 50 metres, drive in the middle.', 'de'],
  ]);
  await expect(page.getByTestId('announced-at')).toHaveText(/^Announced at 700\sm · 950\sm/);
  await expectAccessible(page);

  const slider = page.getByRole('slider');
  await slider.click({ position: { x: 12, y: (await slider.boundingBox()).height / 2 } });
  await expect.poll(chainageM).toBeLessThan(700);
  expect(await officeTrips(server)).toEqual([]);
});

test("Acceptance check 4: a deviation warns, in real time on the browser's own geolocation", async ({
  page,
  server,
}) => {
  const speech = await listenToSpeech(page);
  const { routePoints } = await loadDemoPermit(page, server);
  const be = await browserGps(page, routePoints, 5);
  let chainageM = 0;
  async function drive(seconds: number, offsetM: number) {
    for (let second = 0; second < seconds; second++) await be((chainageM += 5), offsetM);
  }
  await drive(1, 0);
  await startTrip(page);
  await drive(4, 0);
  await expect(page.getByTestId('trip-status')).toHaveText('On route');

  await drive(6, 60);
  const banner = page.getByTestId('deviation-banner');
  await expect(banner).toBeVisible();
  await expect(banner).toHaveCSS('background-color', 'rgb(220, 38, 38)');
  await expect(banner.getByRole('button')).toHaveText(/\+49\d+/);
  expect(await speech.texts()).toContain(WARNING);

  await drive(3, 20);
  await expect(banner).toBeHidden();
  await expect
    .poll(() => officeTrips(server))
    .toMatchObject([{ state: 'onRoute', deviationCount: 1 }]);
});

test('Acceptance check 5: offline, also after a reload, announcements and warnings go on', async ({
  page,
  context,
  server,
}) => {
  const speech = await listenToSpeech(page);
  const gps = await installGps(page);
  const { routePoints } = await loadDemoPermit(page, server);
  await startTrip(page);
  await gps.drive(routePoints, { toM: 300 });
  await goOffline(page);
  await gps.drive(routePoints, { fromM: 315, toM: 795 });
  await expect.poll(speech.texts).toContain(FIRST_TEXT);
  await button(page, 'Documents').click();
  await expect(page.getByText('Sample permit.pdf')).toBeVisible();

  await speech.clear();
  await page.goto('/');
  await expect(page.getByTestId('trip-status')).toHaveText('On route');
  await expect(page.locator(TILES)).toBeVisible();
  expect(await speech.texts()).toEqual([]);

  await button(page, 'Documents').click();
  await page.getByText('Sample permit.pdf').filter({ visible: true }).click();
  await expect(page.locator('.pdfViewer canvas').first()).toBeVisible();
  await gps.drive(routePoints, { fromM: 810, toM: 1_050 });
  await expect.poll(speech.texts).toEqual([expect.stringMatching(/^In [45]0 metres/), FIRST_TEXT]);
  await page.goBack();
  await page.goBack();

  await gps.drive(routePoints, { fromM: 1_065, toM: 1_170, offsetM: 60 });
  await expect(page.getByTestId('deviation-banner')).toBeVisible();
  await expect.poll(speech.texts).toContain(WARNING);
  await expectAccessible(page);

  await holdEndTrip(page, 1_000);
  await expect(page.getByTestId('deviation-banner')).toBeVisible();
  await holdEndTrip(page);
  await expect(page.getByTestId('summary-deviations')).toContainText('1');
  await context.setOffline(false);
  await expect
    .poll(() => officeTrips(server), { timeout: 60_000 })
    .toMatchObject([{ state: 'finished', deviationCount: 1 }]);
});

test('Acceptance check 10: with location denied, Start trip explains and Drive stays shut', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions([]);
  await loadDemoPermit(page, server);
  await button(page, 'Start trip').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Guidance needs your position');
  await dialog.getByRole('link', { name: 'Open settings' }).click();
  await expect(dialog).toContainText('open the site settings');
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await expect(button(page, 'Start trip')).toBeVisible();
  await expect(page.getByTestId('trip-status')).toHaveCount(0);
  expect(await officeTrips(server)).toEqual([]);
});

test('the demo permit is driven to its end, and every condition is heard', async ({
  page,
  server,
}) => {
  const speech = await listenToSpeech(page);
  const gps = await installGps(page, { realMs: 40, burst: 5 });
  const { routePoints, conditions } = await loadDemoPermit(page, server);
  await button(page, 'Start trip').click();
  await button(page, 'Play sound check').click();
  await button(page, 'Yes, I did').click();
  await expect(page.getByText('Heard: English, Deutsch')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start guidance').click();
  await gps.drive(routePoints, { speedKmh: 72 });

  await expect(page.getByRole('heading', { name: 'Trip finished' })).toBeVisible();
  await expect(page.getByTestId('summary-spoken')).toContainText(
    `${conditions.length} / ${conditions.length}`,
  );
  const german = (await speech.utterances()).filter(({ language }) => language === 'de');
  expect(new Set(german.map(({ text }) => text)).size).toBe(conditions.length);
  expect(german.map(({ text }) => text).join()).not.toMatch(/km\/h|BW/);
  await expect.poll(speech.texts).toContain('You have arrived.');
  await expectAccessible(page);
  await expect
    .poll(() => officeTrips(server))
    .toMatchObject([{ state: 'finished', deviationCount: 0 }]);
});

test('a new revision is spoken at once, and taken at standstill', async ({ page, server }) => {
  const speech = await listenToSpeech(page);
  const gps = await installGps(page);
  const { permit, routePoints } = await loadDemoPermit(page, server);
  await startTrip(page);
  await gps.drive(routePoints, { toM: 300 });

  const office = await server.as(DISPATCHER);
  const { draft, version } = await office('GET', `/permits/${permit.id}/draft`);
  restate(
    draft.conditions.find(({ text }) => text === FIRST_TEXT),
    'Rechte Spur benutzen.',
  );
  draft.parts.find(({ id }) => id === 'main').vehicle.heightM = 4.45;
  const saved = await office('PUT', `/permits/${permit.id}/draft`, { draft, version });
  await office('POST', `/permits/${permit.id}/release`, {
    ...saved,
    allConditionsTransferred: true,
  });
  await expect.poll(speech.texts).toContain('The permit has changed. Stop safely.');
  await expect(button(page, 'See the changes')).toBeHidden();

  await gps.stand(fixAt(routePoints, 310), 6);
  await button(page, 'See the changes').click();
  await expect(page.getByRole('dialog')).toContainText('Rechte Spur benutzen.');
  await expect(page.getByRole('dialog')).toContainText('Height (m): 4.2 → 4.45');
  await button(page, 'Take this revision').click();
  await gps.drive(routePoints, { fromM: 315, toM: 800 });
  await expect.poll(speech.texts).toContain('Rechte Spur benutzen.');
  await expect(page.getByText('The permit has changed')).toBeHidden();
  await expect.poll(() => officeTrips(server)).toMatchObject([{ revision: 2, state: 'onRoute' }]);
});

test('a second window takes the trip over, so that only one guides', async ({
  page,
  context,
  server,
}) => {
  await listenToSpeech(page);
  const gps = await installGps(page);
  const { routePoints } = await loadDemoPermit(page, server);
  await startTrip(page);
  await gps.drive(routePoints, { toM: 60 });

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByTestId('trip-status')).toHaveText('On route');
  await expect(page.getByText('This trip is being guided in another window')).toBeVisible();
  await second.close();
  await button(page, 'Go on here').click();
  await expect(page.getByTestId('trip-status')).toHaveText('On route');
});
