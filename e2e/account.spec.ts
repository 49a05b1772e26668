import { gzipSync } from 'node:zlib';
import {
  DISPATCHER,
  downloadForOffline,
  DRIVER,
  ESCORT,
  expect,
  expectAccessible,
  EXPIRED,
  goOffline,
  signIn,
  test,
} from './support/test';

const DAY_MS = 86_400_000;
const DEMO = 'Demo transformer transport';

test('a wrong password gives an inline error', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(` ${DRIVER.toUpperCase()} `);
  await page.getByLabel('Password').fill('not-the-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toContainText('The e-mail or the password is wrong.');
  await expectAccessible(page);
  await page.getByLabel('Password').fill('demo-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText(DEMO)).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance check 9: an expired subscription shows the blocking screen and no permit', async ({
  page,
  server,
}) => {
  const { permit } = await server.demoBundle();
  await signIn(page, EXPIRED, { at: `/permits/${permit.id}` });
  await expect(page.getByRole('heading', { name: 'Subscription required' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Sign out/]);
  await expect(page.getByText(permit.number)).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail')).toBeVisible();
});

test('the app starts cold with no network, for seven days', async ({ page, context }) => {
  await signIn(page, DRIVER);
  await page.getByText(DEMO).click();
  await downloadForOffline(page);
  await goOffline(page);
  await page.close();

  const cold = await context.newPage();
  await cold.clock.setSystemTime(Date.now() + 6 * DAY_MS);
  await cold.goto('/');
  await expect(cold.getByRole('button', { name: DEMO })).toContainText('Offline ready');
  await expect(cold.getByText('No connection.')).toBeVisible();

  await cold.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await cold.reload();
  await expect(cold.getByText('could not be checked for seven days')).toBeVisible();
  await context.setOffline(false);
  await expect(cold.getByText(DEMO)).toBeVisible();
});

test('a change in the office reaches an open Home by push', async ({ page, server }) => {
  await signIn(page, DRIVER);
  await expect(page.getByRole('button', { name: DEMO })).toContainText('Ready');
  const { permit } = await server.demoBundle();
  await (
    await server.as(DISPATCHER)
  )('POST', `/permits/${permit.id}/withdraw`);
  await expect(page.getByRole('button', { name: DEMO })).toContainText('Withdrawn');
});

test('settings last, storage is freed, and the next user sees nothing', async ({ page }) => {
  await signIn(page, DRIVER);
  await page.getByText(DEMO).click();
  await downloadForOffline(page);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
  await expectAccessible(page);

  await page.getByRole('button', { name: `Remove “${DEMO}”` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText(/^0\skB$/)).toBeVisible();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Abmelden' }).click();
  // Sign-in keeps the language, and the next user gets their own.
  await page.getByLabel('E-Mail').fill(ESCORT);
  await page.getByLabel('Passwort').fill('demo-password');
  await page.getByRole('button', { name: 'Anmelden' }).click();
  await expect(page.getByText('No permits yet')).toBeVisible();
  await expect(page.getByText(DEMO)).toHaveCount(0);
});

test('two tabs share one store', async ({ page, context }) => {
  await signIn(page, DRIVER, { at: '/settings' });
  const other = await context.newPage();
  await other.goto('/settings');
  await other.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
  await other.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail')).toBeVisible();
});

test('the sign-in page loads at most 700 kB of gzipped script', async ({ page }) => {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });
  await page.goto('/');
  await expect(page.getByLabel('E-mail')).toBeVisible();
  const bytes = (await Promise.all(scripts)).reduce((sum, body) => sum + gzipSync(body).length, 0);
  console.log(`Sign-in script: ${bytes} bytes gzipped`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(700_000);
});
