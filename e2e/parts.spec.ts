import { placeAt } from '@otn/domain';
import type { Page } from '@playwright/test';
import { withOnePart } from '../backend/test/support/samples';
import { draftSaved, goToStep, search } from './support/editor';
import { installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import {
  button,
  DISPATCHER,
  downloadForOffline,
  DRIVER,
  expect,
  expectAccessible,
  goOffline,
  signIn,
  test,
} from './support/test';
import { holdEndTrip, loadDemoPermit, startTrip } from './support/trip';

test.use({ viewport: { width: 1440, height: 900 } });

const FOR_ALL = 'Bei Nebel ist die Fahrt zu unterbrechen.';
const LOADED_ONLY = 'Rundumlicht einschalten.';
const ON_APPROACH = 'Tor drei benutzen.';
const ON_LOADED = 'Fahrbahnmitte benutzen.';

const part = (page: Page, label: string) =>
  page.getByRole('radio', { name: label }).filter({ visible: true });

async function addCondition(page: Page, text: string, atM?: number) {
  await button(page, 'Type a condition').click();
  await page.getByLabel('Official wording').fill(text);
  if (atM === undefined)
    return page.getByRole('switch', { name: 'Holds for the whole trip' }).click();
  await page.getByLabel('Place', { exact: true }).fill(String(atM));
  await page.getByLabel('Place', { exact: true }).press('Enter');
}

test('three parts go from the editor to the cab as one permit, and two are driven offline', async ({
  page,
  server,
  browser,
}) => {
  const demo = await server.demoBundle();
  const office = await server.as(DISPATCHER);
  const { id } = await office('POST', `/permits/${demo.permit.id}/duplicate`);
  const path = `/permits/${id}`;
  const copy = await office('GET', `${path}/draft`);
  const begun = { ...withOnePart(copy.draft), conditions: [] };
  begun.parts[0].route = { vias: [], legs: [] };
  await office('PUT', `${path}/draft`, { ...copy, draft: begun });

  await signIn(page, DISPATCHER, { at: `/office${path}/edit?step=route` });
  await button(page, 'Add route part').click();
  await button(page, 'Add route part').click();
  const rows = page.getByTestId('draft-part');
  await rows.nth(1).getByRole('button', { name: 'Move up' }).click();
  for (const [at, name] of ['To the works', 'Transformer', 'Home'].entries()) {
    await rows
      .nth(at)
      .getByLabel('Number')
      .fill(`1.${at + 1}`);
    await rows.nth(at).getByLabel('Name').fill(name);
  }
  await expectAccessible(page);
  await button(page, 'Done').click();

  const stretchesM = { '1.1': [0, 900], '1.2': [900, 1_900], '1.3': [1_900, 2_400] };
  for (const [label, [fromM, toM]] of Object.entries(stretchesM)) {
    await part(page, label).click();
    await search(page, 'Start at', placeAt(demo.routePoints, fromM));
    await search(page, 'Go on to', placeAt(demo.routePoints, toM));
    await expect(page.getByTestId('roads')).toBeVisible();
  }
  await goToStep(page, 'Release');
  await page.getByRole('button', { name: /Complete the vehicle.*1\.1/ }).click();
  for (const label of ['1.1', '1.3']) {
    await part(page, label).click();
    await button(page, 'Copy the vehicle of 1.2').click();
    await page.getByRole('textbox', { name: 'Height' }).fill('3.8');
  }
  await button(page, 'Edit route parts').click();
  for (const at of [0, 2]) await rows.nth(at).getByRole('radio', { name: 'Empty' }).click();
  await button(page, 'Done').click();

  await goToStep(page, 'Conditions');
  await part(page, '1.2').click();
  await addCondition(page, FOR_ALL);
  await button(page, 'Done').click();
  await addCondition(page, LOADED_ONLY);
  await page.getByRole('switch', { name: 'Holds for all parts' }).click();
  await button(page, 'Done').click();
  for (const [text, atM] of [
    [ON_LOADED, 600],
    [ON_APPROACH, 200],
    ['Doppelt eins', 300],
    ['Doppelt zwei', 400],
  ]) {
    await addCondition(page, text, atM);
    await button(page, 'Done').click();
  }
  for (const [texts, action] of [
    [['Doppelt eins', 'Doppelt zwei'], 'Delete'],
    [[ON_APPROACH], 'Move to 1.1'],
  ]) {
    await button(page, 'Select').click();
    for (const name of texts) await page.getByRole('checkbox', { name }).click();
    await expectAccessible(page);
    await button(page, action).click();
  }
  const listed = page.getByTestId('draft-condition');
  await expect(listed).toHaveText([FOR_ALL, LOADED_ONLY, ON_LOADED].map((text) => RegExp(text)));
  await part(page, '1.1').click();
  await listed.filter({ hasText: 'Off the route' }).click();
  await page.getByLabel('Place', { exact: true }).fill('500');
  await page.getByLabel('Place', { exact: true }).press('Enter');
  await button(page, 'Done').click();
  await draftSaved(page);

  await goToStep(page, 'Release');
  await button(page, 'Confirm the rules shown').click();
  await page.getByRole('checkbox', { name: /transferred all/ }).click();
  await button(page, 'Release this revision').click();
  await expect(page.getByText('3 route parts')).toBeVisible();
  await expectAccessible(page);

  const phone = await browser.newContext({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
  });
  const cab = await phone.newPage();
  const speech = await listenToSpeech(cab);
  const gps = await installGps(cab, { realMs: 40, burst: 5 });
  await signIn(cab, DRIVER, { at: path });
  await downloadForOffline(cab);
  await expectAccessible(cab);
  await goOffline(cab);
  for (const [label, texts] of [
    ['1.1', [FOR_ALL, ON_APPROACH]],
    ['1.2', [FOR_ALL, LOADED_ONLY, ON_LOADED]],
  ]) {
    await cab.goto(path);
    await speech.clear();
    await button(cab, 'Start trip').click();
    await expect(part(cab, label)).toBeChecked();
    await button(cab, 'Start guidance').click();
    await gps.drive((await office('GET', `${path}/bundle?part=${label}`)).routePoints, {
      speedKmh: 40,
    });
    await expect(cab.getByRole('heading', { name: 'Trip finished' })).toBeVisible();
    const german = (await speech.utterances()).filter(({ language }) => language === 'de');
    expect([...new Set(german.map(({ text }) => text))]).toEqual(texts);
  }
  await cab.goto(`${path}/vehicle`);
  await expect(part(cab, '1.3')).toBeChecked();
  await expect(cab.getByRole('textbox', { name: 'Height' })).toHaveValue('3.8');
  await part(cab, '1.2').click();
  await expect(cab.getByRole('textbox', { name: 'Height' })).toHaveValue('4.2');

  await phone.setOffline(false);
  await expect
    .poll(() => office('GET', path), { timeout: 60_000 })
    .toMatchObject({
      permit: { status: 'completed' },
      parts: [{ driven: true }, { driven: true }, { driven: false }],
    });
  await page.goto('/office/trips');
  await expect(page.getByRole('row').filter({ hasText: 'Finished' })).toContainText([
    '1.2 · Loaded · Transformer',
    '1.1 · Empty · To the works',
  ]);
  await phone.close();
});

test('a revision of another part does not stop the driver, and an early end completes nothing', async ({
  page,
  server,
}) => {
  const speech = await listenToSpeech(page);
  const gps = await installGps(page);
  const { permit, routePoints } = await loadDemoPermit(page, server);
  const path = `/permits/${permit.id}`;
  await startTrip(page);
  await gps.drive(routePoints, { toM: 150 });

  const office = await server.as(DISPATCHER);
  const { draft, version } = await office('GET', `${path}/draft`);
  draft.parts[2].vehicle.heightM = 3.9;
  const saved = await office('PUT', `${path}/draft`, { draft, version });
  const fetched = page.waitForResponse(/corridor\/info\?revision=2/);
  await office('POST', `${path}/release`, { ...saved, allConditionsTransferred: true });
  await fetched;
  await gps.drive(routePoints, { fromM: 165, toM: 300 });
  expect((await speech.texts()).join()).not.toContain('changed');
  await expect(page.getByText('The permit has changed')).toBeHidden();

  await holdEndTrip(page);
  await expect(page.getByRole('heading', { name: 'Ended early' })).toBeVisible();
  await expect
    .poll(() => office('GET', '/trips'))
    .toMatchObject([{ state: 'finished', endedEarly: true, outdated: false }]);
  expect((await office('GET', path)).permit.status).toBe('ready');
  await page.goto(`${path}/depart`);
  await expect(part(page, '1.2')).toBeChecked();
});
