import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { watchForFaults } from './faults';
import { PASSWORD, startStandIn, type StandIn } from './stand-in';

export { expect };
export * from './stand-in';

/** Each test gets a stand-in of its own, and fails on a fault in any page that it opens. */
export const test = base.extend<{ server: StandIn; faultless: void }>({
  server: async ({}, use) => {
    const server = await startStandIn();
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  faultless: [
    async ({ browser, server }, use) => {
      const watches: (() => string[])[] = [];
      const watch = (context: BrowserContext) => watches.push(watchForFaults(context, server.url));
      browser.on('context', watch);
      await use();
      browser.off('context', watch);
      expect(watches.flatMap((faults) => faults())).toEqual([]);
    },
    { auto: true },
  ],
});

/** A button of the screen or dialog that is on top. */
export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();

/** Signs in at an address, in any language, and waits for the form to go. */
export async function signIn(page: Page, email: string, { at = '/', password = PASSWORD } = {}) {
  await page.goto(at);
  await page.locator('input[autocomplete=email]').fill(email);
  const field = page.locator('input[autocomplete=current-password]');
  await field.fill(password);
  await field.press('Enter');
  await expect(page.locator('input[autocomplete=email]')).toBeHidden();
}

/** From a permit's screen, in English. */
export async function downloadForOffline(page: Page) {
  await page.getByRole('button', { name: 'Download for offline' }).click();
  await expect(page.getByText('Offline ready').filter({ visible: true }).first()).toBeVisible({
    timeout: 60_000,
  });
}

/** Takes the network away, once the site is stored and could start without it. */
export async function goOffline(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    { timeout: 90_000 },
  );
  await page.context().setOffline(true);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(serious).toEqual([]);
}
