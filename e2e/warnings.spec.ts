import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { fixAt, installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import { button, DISPATCHER, expect, expectAccessible, signIn, test } from './support/test';
import { holdEndTrip, loadDemoPermit, startTrip } from './support/trip';

test('a deviation shows over Documents, what it bypassed is named, and the drive is exported', async ({
  page,
  server,
}) => {
  const speech = await listenToSpeech(page);
  const gps = await installGps(page, { burst: 5 });
  const { routePoints } = await loadDemoPermit(page, server);
  await startTrip(page);
  await gps.drive(routePoints, { toM: 300 });
  await expect(button(page, 'Call')).toBeVisible();

  await button(page, 'Documents').click();
  await gps.drive(routePoints, { fromM: 315, toM: 600, offsetM: 60 });
  const alarm = page.getByTestId('trip-alarm');
  await expect(alarm).toContainText('Off the approved route');
  await expectAccessible(page);
  await alarm.getByRole('button', { name: 'Back to the trip' }).click();
  await expect(page.getByTestId('deviation-banner')).toBeVisible();
  await expect(alarm).toBeHidden();

  await gps.drive(routePoints, { fromM: 615, toM: 1_290, offsetM: 60 });
  await gps.drive(routePoints, { fromM: 1_305, toM: 1_400 });
  await expect(page.getByTestId('missed-banner')).toContainText(
    /missed 1 condition.*Lane · 1,000\sm/s,
  );
  await expect
    .poll(speech.texts)
    .toContainEqual(expect.stringMatching(/metres back, lane rule\.$/));

  await gps.drive(routePoints, { fromM: 1_410, toM: 1_500, offsetM: 60 });
  await gps.stand(fixAt(routePoints, 1_505, 60), 3);
  await button(page, 'Rest').click();
  await holdEndTrip(page);
  await expect(page.getByText('Left the route for a rest')).toBeVisible();

  await button(page, 'Done').click();
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await button(page, 'Export the recording').click();
  const files = unzipSync(readFileSync(await (await download).path()));
  expect(Object.keys(files)).toEqual(['bundle.json', 'track.jsonl', 'events.jsonl']);
  expect(Buffer.from(files['track.jsonl']).toString()).toContain('"command":"pause"');
});

test("a dispatcher's number becomes a contact of the company's permits", async ({
  page,
  server,
}) => {
  await signIn(page, DISPATCHER, { at: '/office/company' });
  await page.getByLabel('Phone number').fill('0049 30 555 0100');
  await button(page, 'Save the number').click();
  await expect(page.getByLabel('Phone number')).toHaveValue('+49305550100');
  const { contacts } = await server.demoBundle();
  expect(contacts.at(-1)).toMatchObject({ role: 'Dispatcher', phone: '+49305550100' });
});
