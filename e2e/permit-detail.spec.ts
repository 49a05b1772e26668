import { openPermit } from './support/permit-screens';
import { restate } from './support/rules';
import { button, downloadForOffline, expect, expectAccessible, test } from './support/test';

const TABS = ['Cover sheet', 'Vehicle', 'Route', 'Conditions', 'Documents', 'Contacts'];

test('shows six accessible tabs, each at an address that reloads', async ({ page, server }) => {
  await openPermit(page, server);
  for (const name of TABS) {
    const tab = page.getByRole('tab', { name });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await page.reload();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expectAccessible(page);
  }
});

test('Acceptance check 7: axle loads that miss the total weight are not saved', async ({
  page,
  server,
}) => {
  const { stored } = await openPermit(page, server, '/vehicle');
  await page.getByLabel('Total weight (t)').fill('40');
  while (await button(page, 'Remove axle 3').isVisible())
    await button(page, 'Remove axle 3').click();
  await page.getByLabel('Axle 1: load (t)').fill('7,5');
  await page.getByLabel('Axle 2: load (t)').fill('30.5');
  await button(page, 'Save vehicle').click();
  await expect(page.getByRole('alert').first()).toContainText(
    'add up to 38 t, but the total weight is 40 t',
  );
  await expect(page.getByText('Nothing was saved')).toBeVisible();
  expect((await stored()).vehicleEdit).toBeNull();

  await page.getByLabel('Axle 2: load (t)').fill('32,5');
  await button(page, 'Save vehicle').click();
  await expect
    .poll(async () => (await stored()).vehicleEdit?.axles.map((axle) => axle.loadT))
    .toEqual([7.5, 32.5]);
  const { vehicleProfile } = await stored();
  await expect(
    page.getByText(`Approved: ${vehicleProfile.totalWeightT}`, { exact: true }),
  ).toBeVisible();

  await button(page, 'Use the approved values').click();
  await button(page, 'Save vehicle').click();
  await expect.poll(async () => (await stored()).vehicleEdit).toBeNull();
});

test('Acceptance check 11: a new contact is listed, and tapping it opens the dialer', async ({
  page,
  server,
}) => {
  const { office, id, stored } = await openPermit(page, server, '/contacts');
  await expect(button(page, 'Add contact')).toBeVisible();
  for (const base of (await stored()).contacts) {
    await office('PUT', `/permits/${id}/contacts/${base.id}`, { value: null, base });
  }
  await page.reload();
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await button(page, 'Add contact').click();
  await page.getByLabel('Phone number').fill('+4930123456');
  await button(page, 'Save').click();

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const dialled = new Promise((resolve) =>
    browser.on('Page.frameRequestedNavigation', ({ url }) => resolve(url)),
  );
  await page.getByText('+4930123456').click();
  expect(await dialled).toBe('tel:+4930123456');
});

test('stores numbers in one form, and refuses one without a country', async ({ page, server }) => {
  const { stored } = await openPermit(page, server, '/contacts');
  const phoneOf = async () =>
    (await stored()).contacts.find(({ label }) => label === 'Gate')?.phone;
  await button(page, 'Add contact').click();
  await page.getByLabel('Name', { exact: true }).fill('Gate');
  await page.getByLabel('Phone number').fill('030 123456');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Phone number')).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Phone number').fill('+49 (0)30 123-456');
  await button(page, 'Save').click();
  await expect.poll(phoneOf).toBe('+4930123456');

  await button(page, 'Edit Gate').click();
  await page.getByLabel('Phone number').fill('0049 30 654321');
  await button(page, 'Save').click();
  await expect.poll(phoneOf).toBe('+4930654321');

  await button(page, 'Edit Gate').click();
  await button(page, 'Delete contact').click();
  await button(page, 'Delete').click();
  await expect.poll(phoneOf).toBeUndefined();
});

test('keeps typed notes across tabs, and asks before leaving them', async ({ page, server }) => {
  const { stored } = await openPermit(page, server);
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await notes.fill('Gate 4, ask for the crane');
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('tab', { name: 'Cover sheet' }).click();
  await button(page, 'Save notes').click();
  await expect.poll(async () => (await stored()).permit.notes).toBe('Gate 4, ask for the crane');

  await notes.fill('A second thought');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/');
});

test('says what a new revision changed, until the driver has read it', async ({ page, server }) => {
  const { id, office } = await openPermit(page, server);
  await downloadForOffline(page);
  const { version, draft } = await office('GET', `/permits/${id}/draft`);
  restate(draft.conditions.at(-1), 'Nur mit Polizeibegleitung.');
  const saved = await office('PUT', `/permits/${id}/draft`, { version, draft });
  await office('POST', `/permits/${id}/release`, { ...saved, allConditionsTransferred: true });

  await page.reload();
  await expect(page.getByText('Revision 2 has replaced revision 1.')).toBeVisible();
  await expect(page.getByText('Offline ready').last()).toBeVisible();
  await button(page, 'See what changed').click();
  await expect(page.getByText('Nur mit Polizeibegleitung.')).toBeVisible();
  await button(page, 'I have read this').click();
  await expect(button(page, 'See what changed')).toBeHidden();

  await office('POST', `/permits/${id}/withdraw`);
  await expect(page.getByText('This permit was withdrawn')).toBeVisible();
  await expect(button(page, 'Share')).toBeHidden();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('cuts no tab label short on a small phone', async ({ page, server }) => {
    await openPermit(page, server, '/documents');
    const labels = page.getByRole('tab').getByText(/^[A-Z][a-z]+$/);
    // At 320 px the bar is as crowded as it is in Hungarian at 360 px.
    for (const [width, labelCount] of [
      [360, 6],
      [320, 1],
    ]) {
      await page.setViewportSize({ width, height: 740 });
      await expect(labels).toHaveCount(labelCount);
      const cut = await labels.evaluateAll((all) =>
        all
          .filter((label) => label.scrollWidth > label.clientWidth)
          .map((label) => label.textContent),
      );
      expect(cut).toEqual([]);
    }
  });
});

test('a typed number replaces the old one whole, also on a busy page', async ({ page, server }) => {
  await openPermit(page, server, '/vehicle');
  const height = page.getByLabel('Height (m)');
  await height.click({ delay: 50 });
  await page.keyboard.type('4,35');
  await expect(height).toHaveValue('4,35');

  // A busy browser hands over a waiting key before it runs any timer.
  const weight = page.getByLabel('Total weight (t)');
  await weight.evaluate(async (input) => {
    input.focus();
    document.execCommand('insertText', false, '1');
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
  await page.keyboard.type('20');
  await expect(weight).toHaveValue('120');
});
