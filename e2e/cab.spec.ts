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
import { loadDemoPermit, startTrip } from './support/trip';

async function editAxle(server) {
  const { permit, vehicleProfile: value } = await server.demoBundle();
  const driver = await server.as(DRIVER);
  value.axles[0].loadT += 0.3;
  await driver('PUT', `/permits/${permit.id}/vehicle-edit`, { value, base: null });
  return { permit, driver };
}

test('a revision names the old and the new height, which replaces the old', async ({
  page,
  server,
}) => {
  const { permit } = await editAxle(server);
  const path = `/permits/${permit.id}`;
  await signIn(page, DRIVER, { at: path });
  await downloadForOffline(page);

  const office = await server.as(DISPATCHER);
  const { draft, version } = await office('GET', `${path}/draft`);
  draft.parts.find(({ id }) => id === 'main').vehicle.heightM = 4.45;
  const saved = await office('PUT', `${path}/draft`, { draft, version });
  await office('POST', `${path}/release`, { ...saved, allConditionsTransferred: true });

  await button(page, 'See what changed').click();
  await expect(page.getByText('Height (m): 4.2 → 4.45')).toBeVisible();
  await page.goto(`${path}/vehicle`);
  await expect(page.getByLabel('Height (m)')).toHaveValue('4.45');
});

test('the office sees what the cab entered, is warned of a trip, and closes it', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const { permit, driver } = await editAxle(server);
  await driver('PUT', `/permits/${permit.id}/notes`, {
    value: 'Gate 3 is shut',
    base: permit.notes,
  });
  await driver('POST', '/trips', {
    ...{ id: 'silent', permitId: permit.id, mode: 'transport', state: 'onRoute', progressM: 900 },
    ...{ startedAt: new Date().toISOString(), announcedConditionIds: [], deviationCount: 0 },
    events: [{ seq: 0, at: new Date().toISOString(), type: 'joined', chainageM: 700 }],
  });
  await page.clock.install({ time: Date.now() + 10 * 60_000 });
  await signIn(page, DISPATCHER, { at: `/office/permits/${permit.id}` });
  await expect(page.getByText('Gate 3 is shut')).toBeVisible();
  await expect(page.getByText(/^Axle 1: load \(t\): .+\s→\s/)).toBeVisible();

  await page.goto('/office/company');
  await page.getByRole('row').filter({ hasText: DRIVER }).getByText('Reset password').click();
  await expect(page.getByText('is on a trip')).toBeVisible();

  await page.goto('/office/trips/silent');
  await expect(page.getByText(/Joined the route at 700/)).toBeVisible();
  await button(page, 'Close trip').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close trip' }).click();
  await expect(page.getByText('Closed by the office')).toBeVisible();
  await expectAccessible(page);
});

test('Drive names its part, and after a reset the driver signs in on the way', async ({
  page,
  server,
}) => {
  const [gps, speech] = [await installGps(page), await listenToSpeech(page)];
  const { routePoints } = await loadDemoPermit(page, server);
  await startTrip(page);
  await gps.stand(routePoints[0]);
  await expect(page.getByText('1.2 · Loaded').filter({ visible: true })).toBeVisible();

  const office = await server.as(DISPATCHER);
  const { id } = (await office('GET', '/company/users')).find(({ email }) => email === DRIVER);
  const { password } = await office('POST', `/company/users/${id}/reset-password`);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  const banner = page.getByText('No contact with the office');
  await expect(banner).toBeVisible();
  await gps.stand(routePoints[0]);
  await expect.poll(async () => (await speech.texts()).join()).toContain('You were signed out');

  await button(page, 'Sign in').click();
  await page.getByLabel('Password').fill(password);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign in' }).click();
  await expect(banner).toBeHidden();
  await expect(page.getByTestId('trip-status')).toBeVisible();
});

test('Home drops "No connection" by itself, and reaches down to the tab bar', async ({ page }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  await signIn(page, DRIVER);
  await expect(page.getByText('Demo transformer transport')).toBeVisible();
  const list = '**/permits?limit=100';
  await page
    .context()
    .route(list, (route) => route.fulfill({ contentType: 'text/html', body: 'Log in' }));
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await page.context().unroute(list);
  await expect(page.getByText('No connection')).toBeHidden({ timeout: 15_000 });

  await page.goto('/settings');
  const content = await page
    .locator('[tabindex="0"]', { hasText: 'Offline storage' })
    .first()
    .boundingBox();
  const bar = await page.getByRole('tablist').boundingBox();
  expect(bar.y - (content.y + content.height)).toBeLessThan(10);
});
