import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { PASSWORD, startStandIn, type StandIn } from './stand-in';

export { expect };
export * from './stand-in';

/**
 * Each test gets a stand-in of its own. Each also fails if its pages throw, or ask any host but
 * that server for anything.
 */
export const test = base.extend<{ server: StandIn }>({
  server: async ({}, use) => {
    const server = await startStandIn();
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  context: async ({ context, server }, use) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    context.on('request', (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(server.url)) faults.push(`Asked for ${url}`);
    });
    context.on('console', (message) => {
      if (/Content Security Policy.*https?:/s.test(message.text())) faults.push(message.text());
    });
    await use(context);
    expect(faults).toEqual([]);
  },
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
