import { passedEvent, tripRecord } from '../backend/test/support/samples';
import { goToStep } from './support/editor';
import {
  button,
  DISPATCHER,
  DRIVER,
  expect,
  expectAccessible,
  goOffline,
  signIn,
  test,
} from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

test('a driver sees an assigned permit first, also offline', async ({ page, browser, server }) => {
  const { permit } = await server.demoBundle();
  await signIn(page, DISPATCHER, { at: `/office/permits/${permit.id}` });
  await button(page, 'Assign drivers').click();
  const driver = page.getByRole('checkbox', { name: DRIVER });
  await driver.click();
  await expect(driver).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(page.getByText('Not assigned to anyone.')).toBeHidden();

  const office = await server.as(DISPATCHER);
  const path = `/permits/${(await office('POST', `/permits/${permit.id}/duplicate`)).id}`;
  const { draft, version } = await office('GET', `${path}/draft`);
  draft.cover.title = 'A later load';
  const saved = await office('PUT', `${path}/draft`, { draft, version });
  await office('POST', `${path}/release`, { ...saved, allConditionsTransferred: true });

  const cab = await browser.newPage({ baseURL: server.url, viewport: { width: 390, height: 844 } });
  await signIn(cab, DRIVER);
  await expect(cab.getByText('A later load')).toBeVisible();
  await goOffline(cab);
  await cab.reload();
  await expect(cab.locator('body')).toContainText(
    new RegExp(`${permit.title}.*Assigned to you.*A later load`, 's'),
  );
  await expect(cab.getByText('Assigned to you')).toHaveCount(1);
  await cab.close();
});

test('a vehicle is saved, used on another permit and deleted', async ({ page, server }) => {
  const { permit } = await server.demoBundle();
  await signIn(page, DISPATCHER, { at: `/office/permits/${permit.id}/edit?step=vehicle` });
  const height = page.getByLabel('Height (m)');
  const savedHeight = await height.inputValue();
  await button(page, 'Save this vehicle').click();
  await page.getByLabel('Name of the vehicle').fill('Low loader');
  await button(page, 'Save').click();
  await expect(page.getByText('The vehicle is saved.')).toBeVisible();

  const { id } = await (await server.as(DISPATCHER))('POST', '/permits');
  await page.goto(`/office/permits/${id}/edit`);
  await goToStep(page, 'Vehicle');
  await height.fill('3.9');
  await button(page, 'Saved vehicles').click();
  await expectAccessible(page);
  await page.getByText('Low loader').click();
  await expect(page.getByText(`Height (m): 3.9 → ${savedHeight}`)).toBeVisible();
  await button(page, 'Replace').click();
  await expect(height).toHaveValue(savedHeight);
  await expect(page.getByText(/from “Low loader”, not from the permit/)).toBeVisible();
  await page.getByRole('button', { name: /^Undo/ }).click();
  await expect(height).toHaveValue('3.9');

  await button(page, 'Saved vehicles').click();
  await button(page, 'Delete Low loader').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No saved vehicles yet')).toBeVisible();
});

test('the office shows a rest beside the route as a rest, and counts only the deviation before it', async ({
  page,
  server,
}) => {
  const { permit } = await server.demoBundle();
  const types = ['deviated', 'deviated', 'restStop'] as const;
  const events = types.map((type, seq) => ({ ...passedEvent(seq), type }));
  const driver = await server.as(DRIVER);
  const record = tripRecord(permit.id, { state: 'deviated', deviationCount: 2, events });
  await driver('POST', '/trips', record);
  await signIn(page, DISPATCHER, { at: '/office/trips' });
  await expect(page.getByRole('row').filter({ hasText: 'Resting' })).toContainText('1 deviation');
});
