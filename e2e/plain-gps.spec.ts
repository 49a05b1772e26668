import { browserGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import { expect, test } from './support/test';
import { loadDemoPermit, startTrip } from './support/trip';

test('Offline, bare browser positions that jump 100 m a second and repeat are followed', async ({
  page,
  context,
  server,
}) => {
  const speech = await listenToSpeech(page);
  const { routePoints } = await loadDemoPermit(page, server);
  const be = await browserGps(page, routePoints);
  await be(0);
  await startTrip(page);
  await be(0, 0, 3);
  await expect(page.getByTestId('trip-status')).toHaveText('On route');

  await context.setOffline(true);
  for (let chainageM = 100; chainageM <= 1_100; chainageM += 100) await be(chainageM);
  expect(await speech.texts()).toContain('Engstelle: Fahrbahnmitte benutzen.');
  const banner = page.getByTestId('deviation-banner');
  await expect(banner).toBeHidden();

  await be(1_100, 60, 6);
  await expect(banner).toBeVisible();
  await expect.poll(speech.texts).toContainEqual(expect.stringContaining('left the approved'));
  await be(1_100, 20, 2);
  await expect(banner).toBeHidden();
});
