import type { Page } from '@playwright/test';
import drive from '../frontend/src/locales/hu/drive.json' with { type: 'json' };
import offline from '../frontend/src/locales/hu/offline.json' with { type: 'json' };
import permit from '../frontend/src/locales/hu/permit.json' with { type: 'json' };
import { installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import { DISPATCHER, expect, expectAccessible, signIn, test } from './support/test';
import { button } from './support/trip';

test.use({ locale: 'hu-HU', viewport: { width: 360, height: 740 }, serviceWorkers: 'block' });

/** Runs in the page. A map's drawing and the box around a tab's label may exceed the window. */
function layoutFaults() {
  const faults = [];
  const TARGETS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  for (const element of document.querySelectorAll('body *')) {
    const { width, height, left, right } = element.getBoundingClientRect();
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

  await page.goto('/');
  await expect(page.getByText(bundle.permit.title)).toBeVisible();
  await expectSound(page);
  await page.getByRole('tab').last().click();
  await expectSound(page);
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
