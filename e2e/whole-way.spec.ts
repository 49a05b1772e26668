import { placeAt } from '@otn/domain';
import { samplePermitPdf } from '../backend/src/papers/sample-permit';
import { centreOn, chooseFile, draftSaved, goToStep, search, selectInPdf } from './support/editor';
import { installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import {
  button,
  DISPATCHER,
  downloadForOffline,
  ESCORT,
  expect,
  expectAccessible,
  signIn,
  test,
} from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

const GENERAL = 'Bei Nebel nicht fahren.';
const BRIDGE = 'Brücke im Alleingang mit 30 km/h befahren.';
const LANE = 'Rechten Fahrstreifen benutzen.';

test('from the PDF to the cab of another company, and back as a report', async ({
  page,
  server,
  browser,
}) => {
  const demo = await server.demoBundle();
  const at = (chainageM: number) => placeAt(demo.routePoints, chainageM);
  const pdf = await samplePermitPdf({
    cover: { ...demo.permit, number: '20270004711_B_01' },
    parts: [{ label: '1', loaded: true, vehicle: demo.vehicleProfile, roads: demo.roads }],
    conditions: [{ text: GENERAL, general: true }, { text: BRIDGE }, { text: LANE }],
  });

  await signIn(page, DISPATCHER, { at: '/office/permits' });
  await chooseFile(page, 'New from PDF', 'Bescheid.pdf', Buffer.from(pdf));
  await expect(page.getByTestId('check-bar')).toBeVisible();
  await goToStep(page, 'Cover sheet');
  await expect(page.getByLabel('Permit number')).toHaveValue('20270004711_B_01');
  const permitId = /permits\/(\w+)\/edit/.exec(page.url())![1];
  await page.getByLabel('Title').fill('Turbine to the harbour');
  await expectAccessible(page);

  // This dispatcher throws the proposal away, and enters route and conditions by hand.
  await goToStep(page, 'Conditions');
  await button(page, 'Select').click();
  await page.getByText('Select all').click();
  await button(page, 'Delete').click();
  await goToStep(page, 'Route');
  await button(page, 'Clear the route').click();
  await search(page, 'Start at', at(0));
  const end = await centreOn(page, at(2_000));
  await page.mouse.click(end.x, end.y);
  await expect(page.getByTestId('route-length')).toHaveText(/^2\skm$/);
  await expect(page.getByTestId('roads')).toContainText(demo.roads[0].name);
  await expectAccessible(page);

  await goToStep(page, 'Conditions');
  await selectInPdf(page, GENERAL);
  await button(page, 'Holds for the whole trip').click();
  const bridge = await centreOn(page, at(900));
  await selectInPdf(page, BRIDGE);
  await page.mouse.click(bridge.x, bridge.y);
  await expect(page.getByRole('radio', { name: 'Bridge' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Speed limit' })).toHaveValue('30');
  await expectAccessible(page);
  await selectInPdf(page, LANE);
  const place = page.getByLabel('Place', { exact: true });
  await place.fill('km 1,5');
  await place.press('Enter');
  await expect(page.getByRole('alert')).toContainText('the road’s own marker');
  await place.fill('1500');
  await place.press('Enter');
  await button(page, 'Done').click();
  await expect(page.getByTestId('draft-condition')).toContainText([GENERAL, BRIDGE, LANE]);
  expect(await page.evaluate(() => CSS.highlights.get('taken')!.size)).toBe(3);
  await draftSaved(page);

  await goToStep(page, 'Check');
  for (let left = 3; left > 0; left--) await button(page, 'Confirm (Enter)').click();
  await button(page, 'On to release').click();
  await button(page, 'Confirm the rules shown').click();
  await page.getByRole('checkbox', { name: /transferred all/ }).click();
  await expectAccessible(page);
  await button(page, 'Release this revision').click();
  await button(page, 'Share').click();
  await button(page, 'New code').click();
  const code = await page.getByText(/^\d{3} \d{3}$/).innerText();

  const cab = await browser.newPage({ baseURL: server.url, viewport: { width: 390, height: 844 } });
  const speech = await listenToSpeech(cab);
  const gps = await installGps(cab, { realMs: 40, burst: 5 });
  await signIn(cab, ESCORT, { at: '/add-shared' });
  await cab.getByLabel('Permit ID').fill(permitId!);
  await cab.getByLabel('6-digit code').fill(code);
  await button(cab, 'Add permit').click();
  await cab.getByText('Turbine to the harbour').click();
  await downloadForOffline(cab);
  await button(cab, 'Start trip').click();
  await cab.getByRole('radio', { name: /Escort/ }).click();
  await button(cab, 'Start guidance').click();
  const released = await (await server.as(ESCORT))('GET', `/permits/${permitId}/bundle`);
  expect(released.conditions.map(({ chainageM }) => chainageM)).toEqual([
    0,
    expect.closeTo(900, -1),
    expect.closeTo(1500, 1),
  ]);
  await gps.drive(released.routePoints, { speedKmh: 50 });
  await expect(cab.getByRole('heading', { name: 'Trip finished' })).toBeVisible();
  // The transport sets off at once, so the briefing waits for a silence.
  const heard = (await speech.texts()).join(' ');
  expect(heard).toMatch(/Brücke im Alleingang.*Rechten Fahrstreifen/s);
  expect(heard).toContain(GENERAL);

  await page.goto('/office/trips');
  await page.getByText('Turbine to the harbour').click();
  await expect(page.getByText('Finished')).toBeVisible();
  const report = page.getByRole('table', { name: 'Conditions' });
  await expect(report.getByRole('row').filter({ hasText: BRIDGE })).toContainText(
    /50\skm\/h.*Spoken.*Over the limit/,
  );
  await cab.close();
});
