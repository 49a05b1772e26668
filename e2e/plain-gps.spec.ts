import { fixAt } from './support/gps';
import { listenToSpeech } from './support/speech';
import { expect, test } from './support/test';
import { loadDemoPermit, startTrip } from './support/trip';

test('Offline, bare browser positions that jump 100 m a second and repeat are followed', async ({
  page,
  context,
  server,
}) => {
  const speech = await listenToSpeech(page);
  await context.grantPermissions(['geolocation']);
  const { routePoints } = await loadDemoPermit(page, server);
  async function be(chainageM: number, offsetM = 0, seconds = 1) {
    const { lat, lon } = fixAt(routePoints, chainageM, offsetM);
    for (let second = 0; second < seconds; second++) {
      await context.setGeolocation({ latitude: lat, longitude: lon });
      await page.waitForTimeout(1_000);
    }
  }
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
