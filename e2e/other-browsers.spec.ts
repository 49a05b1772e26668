import { Key, Origin, type WebDriver } from 'selenium-webdriver';
import { findProgram } from '../scripts/browser.js';
import { installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import { DISPATCHER, expect, PASSWORD, test } from './support/test';
import { asPage, BROWSERS, shown, withBrowser } from './support/web-driver';

const FIRST_TEXT = 'Engstelle: Fahrbahnmitte benutzen.';

const press = async (driver: WebDriver, label: string) =>
  (await shown(driver, '[role=button]', label)).click();

async function selectFirstLine(driver: WebDriver) {
  const line = await shown(driver, '.page:first-child .textLayer span', 'Transformator');
  const { x, y, width, height } = await driver.executeScript<DOMRect>((line: HTMLElement) => {
    line.scrollIntoView({ block: 'center' });
    return line.getBoundingClientRect().toJSON();
  }, line);
  const at = (px: number) => ({
    origin: Origin.VIEWPORT,
    x: Math.round(px),
    y: Math.round(y + height / 2),
  });
  await driver
    .actions()
    .move(at(x + 1))
    .press()
    .move(at(x + width / 2))
    .move(at(x + width - 1))
    .release()
    .perform();
}

for (const [name, browser] of Object.entries(BROWSERS)) {
  const missing = browser.needs.filter((program) => !findProgram(program)).join(' and ');
  if (missing) {
    test.skip(`${name} is left out, for lack of ${missing}`, () => {});
    continue;
  }

  test(`${name} shows the PDF, quotes from it, and guides with speech`, ({ server }) =>
    withBrowser(browser, async (driver) => {
      const { permit, routePoints } = await server.demoBundle();
      await driver.get(`${server.url}/permits/${permit.id}/document/demo-permit-pdf`);
      await (await shown(driver, '[autocomplete=email]')).sendKeys(DISPATCHER);
      await (await shown(driver, '[autocomplete=current-password]')).sendKeys(PASSWORD, Key.ENTER);
      await shown(driver, '.textLayer span', 'Transformator');

      await driver.get(`${server.url}/office/permits/${permit.id}/edit?step=conditions`);
      await selectFirstLine(driver);
      await shown(driver, '[data-testid=quote]', 'Transformator');

      await driver.get(`${server.url}/permits/${permit.id}`);
      const speech = await listenToSpeech(asPage(driver), { lettersPerS: 15 });
      const gps = await installGps(asPage(driver), { burst: 5 });
      await gps.stand(routePoints[0]);
      await press(driver, 'Download for offline');
      // WebKit speaks only once an utterance has begun inside a tap.
      expect(await speech.texts()).toEqual(name === 'WebKit' ? [''] : []);
      await shown(driver, 'div', 'Offline ready');
      await press(driver, 'Start trip');
      await press(driver, 'Start guidance');
      await shown(driver, '[data-testid=trip-status]');
      await gps.drive(routePoints, { toM: 1_000 });
      await expect
        .poll(speech.utterances)
        .toContainEqual(expect.objectContaining({ text: FIRST_TEXT, language: 'de' }));
    }));
}
