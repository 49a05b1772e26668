import { installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import { button, expect, test } from './support/test';
import { loadDemoPermit, startTrip } from './support/trip';

const INTERRUPTED = 'Guidance was interrupted. Keep this page open and the screen on.';

test('the website can be installed', async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  const sizeOf = async (src: string) => {
    const { width, height } = await createImageBitmap(await (await fetch(src)).blob());
    return `${width}x${height}`;
  };
  expect(icons).toHaveLength(2);
  for (const { src, sizes } of icons) expect(await page.evaluate(sizeOf, src)).toBe(sizes);
});

test('the driver is told where a browser falls short', async ({ page, server }) => {
  const speech = await listenToSpeech(page);
  const gps = await installGps(page);
  await page.addInitScript(() => {
    navigator.storage.persist = async () => false;
    // Safari's answer also after a yes.
    navigator.permissions.query = async () => ({ state: 'prompt' }) as PermissionStatus;
  });
  const { routePoints } = await loadDemoPermit(page, server);
  await expect(page.getByText('This browser may delete the download')).toBeVisible();
  await gps.stand(routePoints[0]);
  await startTrip(page);
  await gps.drive(routePoints, { toM: 100 });

  const hideFor = async (seconds: number) => {
    const show = (hidden: boolean) => {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    await page.evaluate(show, true);
    await gps.feed(Array(seconds).fill(null));
    await page.evaluate(show, false);
  };
  await hideFor(1);
  await hideFor(8);
  const banner = page.getByTestId('absence-banner');
  await expect(banner).toContainText('This page was out of view');
  await expect
    .poll(async () => (await speech.texts()).filter((text) => text === INTERRUPTED))
    .toHaveLength(1);
  await button(page, 'Understood').click();
  await expect(banner).toBeHidden();

  await page.reload();
  const silent = page.getByText('Tap the screen to switch the sound on');
  await silent.waitFor();
  await silent.click();
  await expect(silent).toBeHidden();
});
