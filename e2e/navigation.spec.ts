import { measureRoute, placeAt, type RoutePoint } from '@otn/domain';
import type { Page } from '@playwright/test';
import { toLatLon } from '../backend/src/geo/practice/sketch';
import { corner } from '../backend/src/geo/practice/town';
import { installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import { button, DISPATCHER, DRIVER, expect, expectAccessible, signIn, test } from './support/test';
import { loadDemoPermit } from './support/trip';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const SOUTH_OF_TOWN = toLatLon([20, -1400]);

/** Every request for a route, and the answers that came. */
function watchRoutes(page: Page) {
  const asked: any[] = [];
  const answers: { routePoints: RoutePoint[]; lengthM: number }[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/v1/route') && asked.push(request.postDataJSON()),
  );
  page.on('response', async (response) => {
    if (response.url().endsWith('/v1/route') && response.ok()) answers.push(await response.json());
  });
  return { asked, answers };
}

async function chooseDestination(page: Page, typed: string) {
  await page.getByLabel('Destination', { exact: true }).fill(typed);
  await page
    .getByRole('button', { name: new RegExp(`^${typed}`) })
    .first()
    .click();
}

async function start(page: Page, gps, from) {
  const answer = page.waitForResponse('**/v1/route');
  await button(page, 'Start navigation').click();
  await page.waitForFunction(() => (window as any).gpsWatchers.size > 0);
  await gps.stand(from);
  const { routePoints } = await (await answer).json();
  await expect(page).toHaveURL(/\/navigation$/);
  return routePoints as RoutePoint[];
}

test('Acceptance check 8: 45 t gets the 40 t limit explained, and no route', async ({ page }) => {
  const { asked } = watchRoutes(page);
  await signIn(page, DRIVER, { at: '/navigate' });
  await chooseDestination(page, 'Marktstraße 5');
  await expect(button(page, 'Start navigation')).toBeEnabled();

  await page.getByLabel('Total weight (t)').fill('45');
  await expect(page.getByRole('alert')).toContainText('Truck navigation ends at 40 t');
  await expect(button(page, 'Start navigation')).toBeDisabled();
  await expectAccessible(page);
  expect(asked).toEqual([]);
});

test('free navigation speaks the turns to an address, and remembers the truck', async ({
  page,
}) => {
  const [gps, speech] = [await installGps(page), await listenToSpeech(page)];
  const { asked } = watchRoutes(page);
  await signIn(page, DRIVER, { at: '/navigate' });
  await chooseDestination(page, 'Marktstraße 5');
  await page.getByLabel('Height (m)').fill('3,8');
  await page.getByRole('switch', { name: 'Avoid motorways' }).click();
  const route = await start(page, gps, SOUTH_OF_TOWN);
  expect(asked[0].options).toMatchObject({
    heightM: 3.8,
    avoidMotorways: true,
    axles: [{ loadT: 11.5 }],
  });
  await expect(shown(page, 'Not an approved route')).toBeVisible();

  await gps.drive(route, { speedKmh: 60 });
  await expect.poll(speech.texts).toContain('You have arrived.');
  expect((await speech.texts()).join(' ')).toMatch(/roundabout.*turn left/is);
  expect(asked).toHaveLength(1);
  await button(page, 'Close').click();
  await page.reload();
  await expect(page.getByLabel('Height (m)')).toHaveValue('3.8');
});

test('a corrected height gets a new way, and navigation shows it', async ({ page }) => {
  const gps = await installGps(page);
  const { asked } = watchRoutes(page);
  await signIn(page, DRIVER, { at: '/navigate' });
  await chooseDestination(page, 'Marktstraße 5');
  await page.getByLabel('Height (m)').fill('3.5');
  await start(page, gps, SOUTH_OF_TOWN);
  await page.goBack();
  await page.getByLabel('Height (m)').fill('0.4');
  await expect(button(page, 'Start navigation')).toBeDisabled();
  await page.getByLabel('Height (m)').fill('4');
  await button(page, 'Back to navigation').click();
  await expect(shown(page, /× 4\sm/)).toBeVisible();
  expect(asked.map(({ options }) => options.heightM)).toEqual([3.5, 4]);
});

test('off the route, the old one stays while offline and a new one comes when online', async ({
  page,
  server,
}) => {
  const [gps, speech] = [await installGps(page), await listenToSpeech(page)];
  const { answers } = watchRoutes(page);
  await signIn(page, DRIVER, { at: '/navigate' });
  await chooseDestination(page, 'Lindenallee 9');
  const from = toLatLon(corner(0, 1));
  await start(page, gps, from);
  const call = await server.as(DISPATCHER);
  const { points } = await call('POST', '/route/leg', { from, to: toLatLon(corner(6, 1)) });
  const astray = measureRoute(points);

  await page.context().setOffline(true);
  await gps.drive(astray, { toM: 400, speedKmh: 30 });
  await expect(shown(page, 'No new route. The old one stays.')).toBeVisible();
  await expect(page.getByTestId('deviation-banner')).toBeHidden();
  expect(answers).toHaveLength(1);

  await page.context().setOffline(false);
  await gps.stand(placeAt(astray, 400), 10);
  await expect.poll(speech.texts).toContain('Follow the new route.');
  await expect(shown(page, 'No new route')).toBeHidden();
  expect(placeAt(answers[1].routePoints, 0).headingDeg).toBeCloseTo(90, -2);
  await gps.drive(answers[1].routePoints);
  await expect.poll(speech.texts).toContain('You have arrived.');
  const heard = await speech.texts();
  expect(heard.filter((text) => text.startsWith('No new route'))).toHaveLength(1);
  expect(heard.join(' ')).not.toContain('Stop safely');
});

test('a destination that the truck cannot reach says so', async ({ page }) => {
  const gps = await installGps(page);
  await signIn(page, DRIVER, { at: '/navigate' });
  await chooseDestination(page, 'Marktstraße 5');
  await button(page, 'Start navigation').click();
  await page.waitForFunction(() => (window as any).gpsWatchers.size > 0);
  await gps.stand({ lat: 48, lon: 11 });
  await expect(page.getByRole('alert')).toContainText('outside the map');
  await expect.poll(() => page.evaluate(() => (window as any).gpsWatchers.size)).toBe(0);
});

test('an escort is routed to the start as their own vehicle, and the trip takes over untouched', async ({
  page,
  server,
}) => {
  const [gps, speech] = [await installGps(page), await listenToSpeech(page)];
  const { asked } = watchRoutes(page);
  await loadDemoPermit(page, server);
  const { routePoints, conditions } = await server.demoBundle();
  await button(page, 'Navigate to start').click();
  await page.getByRole('radio', { name: 'Escort' }).click();
  await page.getByRole('button', { name: 'Escort vehicle' }).click();
  await page.getByLabel('Height (m)').fill('2,9 m');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  const approach = await start(page, gps, toLatLon([-2750, -1350]));
  expect(asked[0].options).toMatchObject({ heightM: 2.9, totalWeightT: 3.5 });

  await gps.drive(approach, { speedKmh: 40 });
  await expect(page).toHaveURL(/\/drive$/);
  await gps.drive(routePoints, { toM: 800, speedKmh: 40 });
  await expect(page.getByTestId('trip-status')).toHaveText('On route');
  const { text } = conditions.find(({ chainageM }) => chainageM === 1000);
  await expect.poll(speech.texts).toContain(text);
  expect(await speech.texts()).not.toContain('You have arrived.');
  const call = await server.as(DISPATCHER);
  await expect.poll(() => call('GET', '/trips')).toMatchObject([{ mode: 'escort' }]);
});

test('at the start of a permit that is not downloaded, the driver hears that no trip began', async ({
  page,
  server,
}) => {
  const [gps, speech] = [await installGps(page), await listenToSpeech(page)];
  const { permit } = await server.demoBundle();
  await signIn(page, DRIVER, { at: `/permits/${permit.id}/to-start` });
  await page.getByRole('radio', { name: 'Escort' }).click();
  await gps.drive(await start(page, gps, toLatLon([-2750, -1350])));
  await expect(page.getByRole('alert')).toContainText('Download the permit');
  await expect
    .poll(async () => (await speech.texts()).join(' '))
    .toContain('The permit trip cannot start.');
});

test('over 40 t, the way to the start is only a distance and a direction', async ({
  page,
  server,
}) => {
  const gps = await installGps(page);
  const { asked } = watchRoutes(page);
  await loadDemoPermit(page, server);
  const { routePoints } = await server.demoBundle();
  await button(page, 'Navigate to start').click();
  await expect(shown(page, 'No route over 40 t')).toBeVisible();
  const away = measureRoute([toLatLon([-2150, -1970]), routePoints[0]]);
  await gps.drive(away, { toM: 0 });
  await expect(shown(page, /^80\d\sm to the north$/)).toBeVisible();
  await expect(button(page, 'Start navigation')).toBeHidden();

  await button(page, 'Go by distance and direction').click();
  await expect(page.getByTestId('trip-status')).toHaveText('To the start');
  await gps.drive(away);
  await expect(page.getByTestId('trip-status')).toHaveText('On route');
  expect(asked).toEqual([]);
});
