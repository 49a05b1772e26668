import type { Page, Route } from '@playwright/test';
import drive from '../frontend/src/locales/hu/drive.json' with { type: 'json' };
import common from '../frontend/src/locales/hu/common.json' with { type: 'json' };
import offline from '../frontend/src/locales/hu/offline.json' with { type: 'json' };
import permit from '../frontend/src/locales/hu/permit.json' with { type: 'json' };
import rules from '../packages/domain/locales/hu.json' with { type: 'json' };
import { fixAt, installGps } from './support/gps';
import { restate } from './support/rules';
import { listenToSpeech } from './support/speech';
import { button, DISPATCHER, DRIVER, expect, expectAccessible, signIn, test } from './support/test';

const PHONE = { width: 360, height: 740 };
const TABLET = { width: 1024, height: 768 };

test.use({ locale: 'hu-HU', viewport: PHONE, serviceWorkers: 'block' });

/** Runs in the page. A map's drawing and the box around a tab's label may exceed the window. */
function layoutFaults() {
  const faults = [];
  const TARGETS =
    'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  for (const element of document.querySelectorAll('body *')) {
    // A link in a table covers its whole row.
    const box = element.matches('[role=row] a') ? element.closest('[role=row]') : element;
    const { width, height, left, right } = box.getBoundingClientRect();
    if (!width || !height || element.closest('[aria-hidden=true], [data-testid=map]')) continue;
    const name = element.ariaLabel || element.textContent.slice(0, 40);
    const hasText = [...element.childNodes].some(
      (node) => node instanceof Text && node.data.trim(),
    );
    const isTarget = element.matches(TARGETS);
    if (isTarget && Math.round(Math.min(width, height)) < 48) faults.push(`small target: ${name}`);
    if (hasText && parseFloat(getComputedStyle(element).fontSize) < 12) {
      faults.push(`small text: ${name}`);
    }
    const isOutside = left < -1 || right > innerWidth + 1;
    if ((hasText || isTarget) && isOutside && !element.closest('[role=tab]')) {
      faults.push(`outside the window: ${name}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return faults;
}

async function expectSound(page: Page) {
  await expect(page.getByRole('heading').or(page.getByTestId('trip-status')).first()).toBeVisible();
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
  expect.soft(await page.evaluate(layoutFaults), page.url()).toEqual([]);
  await expectAccessible(page);
}

test('in Hungarian on a small phone, the screens fit, can be read and can be tapped', async ({
  page,
  server,
}) => {
  await listenToSpeech(page);
  const gps = await installGps(page);
  const bundle = await server.demoBundle();
  await signIn(page, DISPATCHER, { at: '/office/permits' });
  await expect(page.getByRole('table')).toBeVisible();
  await expectSound(page);
  await page.getByRole('link', { name: bundle.permit.title }).click();
  await expect(page.getByRole('heading', { name: bundle.permit.title })).toBeVisible();
  await expectSound(page);

  await page.goto('/');
  await expect(page.getByText(bundle.permit.title)).toBeVisible();
  await expectSound(page);
  await page.getByRole('tab').last().click();
  await expectSound(page);
  await page.setViewportSize(TABLET);
  await expectSound(page);
  await page.setViewportSize(PHONE);
  await page.getByRole('tab').first().click();
  await page.getByText(bundle.permit.title).click();
  for (const name of Object.values(permit.tabs).reverse()) {
    await page.getByRole('tab', { name }).click();
    await expectSound(page);
  }

  await button(page, offline.download).click();
  await expect(page.getByText(offline.ready.title).filter({ visible: true })).toBeVisible();
  await button(page, permit.actions.start).click();
  await expect(button(page, drive.depart.go)).toBeEnabled();
  await expectSound(page);
  await button(page, drive.depart.go).click();
  await gps.drive(bundle.routePoints, { toM: 60 });
  await expect(page.getByTestId('next-condition')).toBeVisible();
  await expectSound(page);
});

test('no card of Drive is hidden when stretches and banners pile up, and a key ends the trip', async ({
  page,
  server,
}) => {
  await listenToSpeech(page);
  const gps = await installGps(page, { burst: 10 });
  const { permit: demo, routePoints } = await server.demoBundle();
  const office = await server.as(DISPATCHER);
  const { draft, version } = await office('GET', `/permits/${demo.id}/draft`);
  const text = 'Das Bauwerk ist im Alleingang und mittig zu befahren. '.repeat(4);
  const model = draft.conditions.find(({ general }) => !general);
  for (const [chainageM, endChainageM] of [[60, 400], [90, 400], [350]]) {
    const { lat, lon } = fixAt(routePoints, chainageM);
    const place = { lat, lon, chainageM, endChainageM };
    draft.conditions.push(restate({ ...model, ...place, id: `at-${chainageM}` }, text));
  }
  const saved = await office('PUT', `/permits/${demo.id}/draft`, { draft, version });
  await office('POST', `/permits/${demo.id}/release`, { ...saved, allConditionsTransferred: true });

  await signIn(page, DRIVER, { at: `/permits/${demo.id}/depart` });
  await button(page, offline.download).click();
  await button(page, drive.depart.go).click();
  await gps.drive(routePoints, { toM: 120, speedKmh: 36 });
  await expect(page.getByTestId('in-force')).toHaveCount(2);
  await expect(page.getByTestId('next-condition')).toContainText(rules.alone);

  await gps.feed(Array(8).fill({ ...fixAt(routePoints, 150), accuracyM: 120 }));
  await expect(page.getByText(drive.gps.weak)).toBeVisible();
  for (const [width, height] of [
    [320, 568],
    [568, 320],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(page.getByTestId('drive-cards')).toBeInViewport({ ratio: 0.99 });
    await expect(button(page, drive.endTrip)).toBeInViewport({ ratio: 0.99 });
  }

  await button(page, drive.endTrip).press('Enter', { delay: 2_600 });
  await expect(page.getByRole('heading', { name: common.endedEarly })).toBeVisible();
});

test('a screen whose script is slow or lost says so, and then comes by itself', async ({
  page,
}) => {
  await signIn(page, DRIVER);
  const asked = new Promise<Route>((resolve) => page.route(/settings-.*js/, resolve, { times: 1 }));
  await page.getByRole('tab').last().click();
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await (await asked).abort();
  await expect(page.getByRole('heading', { name: common.notLoaded })).toBeVisible();
  await expect(page.getByRole('heading', { name: common.tabs.settings })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hu');
});
