import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  button,
  DISPATCHER,
  DRIVER,
  ESCORT,
  expect,
  expectAccessible,
  PASSWORD,
  signIn,
  test,
} from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

/** Over another dialog, give its title: the one below stays the page's dialog for a moment. */
const dialogButton = (page: Page, name: string, title?: string) =>
  page.getByRole('dialog', { name: title }).getByRole('button', { name, exact: true });
const rows = (page: Page, table: string) =>
  page
    .getByRole('table', { name: table })
    .getByRole('row')
    .filter({ has: page.getByRole('cell') });

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await file.path());
}

async function drop(page: Page, content: Buffer) {
  const dataTransfer = await page.evaluateHandle((base64) => {
    const transfer = new DataTransfer();
    const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    transfer.items.add(new File([bytes], 'Bescheid.pdf'));
    return transfer;
  }, content.toString('base64'));
  await page.getByRole('main').dispatchEvent('dragover', { dataTransfer });
  await expect(page.getByText('Drop the permit PDF to start a draft')).toBeVisible();
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });
}

test('the permit list pages, filters by keyboard and reloads with its filters', async ({
  page,
  server,
}) => {
  const { permit } = await server.demoBundle();
  const call = await server.as(DISPATCHER);
  for (let count = 0; count < 26; count++) await call('POST', '/permits');
  await signIn(page, DISPATCHER, { at: '/office/permits' });
  await expect(rows(page, 'Permits')).toHaveCount(25);
  await button(page, 'Show more').click();
  await expect(rows(page, 'Permits')).toHaveCount(27);

  await page.keyboard.press('/');
  await page.keyboard.type(permit.number);
  await expect(rows(page, 'Permits')).toHaveCount(1);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(page).toHaveURL(/status=draft/);
  await page.reload();
  await expect(page.getByText('No permit matches')).toBeVisible();
  await expect(page.getByLabel('Search permits')).toHaveValue(permit.number);
  await button(page, 'Clear the filters').click();

  await rows(page, 'Permits').first().click();
  await button(page, 'Delete draft').click();
  await dialogButton(page, 'Delete draft').click();
  await expect(page).toHaveURL(/permits$/);
  expect(await call('GET', '/permits?status=draft')).toHaveLength(25);
});

test("the list follows what others do, and takes no hotspot's answer for the server's", async ({
  page,
  context,
  server,
}) => {
  const { permit } = await server.demoBundle();
  const call = await server.as(DISPATCHER);
  await signIn(page, DISPATCHER, { at: '/office/permits' });
  await expect(rows(page, 'Permits')).toHaveCount(1);
  await call('POST', '/permits');
  await call('POST', `/permits/${permit.id}/withdraw`);
  await expect(rows(page, 'Permits')).toHaveCount(2);
  await expect(page.getByRole('table')).toContainText('Withdrawn');

  await context.route('**/api/v1/**', (route) => route.fulfill({ json: [{ hotspot: true }] }));
  await expect(page.getByText('the server cannot be reached')).toBeVisible();
  await expect(rows(page, 'Permits')).toHaveCount(2);
});

test('a permit is shared, printed, revoked and withdrawn, and a dropped PDF opens a draft', async ({
  page,
  server,
}) => {
  const { permit } = await server.demoBundle();
  await signIn(page, DISPATCHER, { at: `/office/permits/${permit.id}` });
  await expect(rows(page, 'Revisions')).toHaveCount(1);
  await expectAccessible(page);
  expect(String(await download(page, 'Export GPX'))).toContain('<trkpt');

  await button(page, 'Share').click();
  await button(page, 'New code').click();
  await expect(page.getByRole('img', { name: /QR code/ })).toBeAttached();
  const code = await page.getByText(/^\d{3} \d{3}$/).innerText();
  const handout = await download(page, 'Hand-out with this code');
  const escort = await server.as(ESCORT);
  await escort('POST', '/permits/redeem', { permitId: permit.id, code });
  await button(page, 'Revoke').click();
  await dialogButton(page, 'Revoke', 'Take the permit').click();
  await expect(page.getByText('Nobody from another company')).toBeVisible();
  expect(await escort('GET', '/permits')).toEqual([]);
  await button(page, 'Revoke code').click();
  await expect(page.getByText(code)).toBeHidden();
  await page.keyboard.press('Escape');

  await button(page, 'Withdraw').click();
  await dialogButton(page, 'Withdraw').click();
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();

  await page.getByRole('navigation').getByRole('link', { name: 'Permits' }).click();
  await expect(rows(page, 'Permits')).toHaveCount(1);
  await drop(page, handout.subarray(0, 500));
  await expect(page.getByRole('alert')).toContainText('PDF');
  await drop(page, handout);
  await expect(page).toHaveURL(/permits\/\w+\/edit/);
});

test('a running trip follows its records, and ends in a report', async ({ page, server }) => {
  const { permit, conditions } = await server.demoBundle();
  const driver = await server.as(DRIVER);
  const at = new Date().toISOString();
  const trip = {
    id: 'trip-1',
    permitId: permit.id,
    mode: 'transport',
    startedAt: at,
    announcedConditionIds: [],
    deviationCount: 1,
  };
  await signIn(page, DISPATCHER, { at: '/office/trips' });
  await expect(page.getByText('Nobody is on the road')).toBeVisible();

  const events = [
    { seq: 0, at, type: 'deviated', chainageM: 800 },
    { seq: 1, at, type: 'missed', conditionId: conditions.at(-1).id },
  ];
  await driver('POST', '/trips', { ...trip, state: 'deviated', progressM: 800, events });
  await expect(rows(page, 'Trips')).toContainText([/Off the route.*1 deviation.*800/]);
  await rows(page, 'Trips').click();
  await expect(rows(page, 'Deviations')).toContainText(['Left the route']);
  await expect(rows(page, 'Conditions').last()).toContainText('Missed');

  await driver('POST', '/trips', { ...trip, state: 'finished', endedAt: at, version: 1 });
  await expect(page.getByText('Finished')).toBeVisible();
  await page.reload();
  await expect(page.locator('[data-testid=map][data-tiles]')).toBeVisible();
  await expectAccessible(page);
  expect(String(await download(page, 'Report (CSV)'))).toContain('"Left the route",800');
  expect(String(await download(page, 'Report (PDF)'))).toMatch(/^%PDF/);
});

test('a dispatcher manages users and passwords, and a driver is kept out', async ({
  page,
  server,
}) => {
  const issuedPassword = () =>
    page.getByText('Password', { exact: true }).locator('+ *').innerText();
  await signIn(page, DISPATCHER, { at: '/office/company' });
  await button(page, 'Add user').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(' New@Demo.example');
  await page.keyboard.press('Enter');
  const first = await issuedPassword();
  await server.as('new@demo.example', first);
  await dialogButton(page, 'Close').click();
  await expectAccessible(page);

  const row = rows(page, 'Users').filter({ hasText: 'new@demo.example' });
  await row.getByRole('button', { name: 'Reset password' }).click();
  await dialogButton(page, 'Reset password').click();
  await server.as('new@demo.example', await issuedPassword());
  await expect(server.as('new@demo.example', first)).rejects.toThrow('401');
  await dialogButton(page, 'Close').click();

  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('a longer password');
  await page.keyboard.press('Enter');
  await dialogButton(page, 'Close').click();
  await server.as(DISPATCHER, 'a longer password');
  await row.getByRole('button', { name: /^Remove/ }).click();
  await dialogButton(page, 'Remove').click();
  await expect(row).toBeHidden();

  await button(page, 'Sign out').click();
  await expect(page.locator('input[autocomplete=email]')).toBeVisible();
  await signIn(page, DRIVER, { at: '/office/company' });
  await expect(page).toHaveURL('/');
});

test('the operator adds a company, and a mistyped day is not saved', async ({ page }) => {
  await signIn(page, 'operator@demo.example');
  await expect(page.getByText('What a power cut can cost')).toBeVisible();
  await button(page, 'Add company').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nord Schwerlast');
  await page.getByLabel('E-mail of the first dispatcher').fill('office@nord.example');
  const lastDay = page.getByRole('textbox', { name: 'Last day of subscription' });
  await lastDay.fill('06/01/2099');
  await lastDay.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await lastDay.fill('6.1.99');
  await lastDay.press('Enter');
  await dialogButton(page, 'Close').click();
  await expect(rows(page, 'Companies').filter({ hasText: 'Nord' })).toContainText(
    'Active6 Jan 2099',
  );
  await expectAccessible(page);
});
