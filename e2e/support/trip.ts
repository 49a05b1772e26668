import type { Page } from '@playwright/test';
import { button, downloadForOffline, DRIVER, expect, signIn, type StandIn } from './test';

/** Signs the driver in on the demo permit, downloads it and returns its bundle. */
export async function loadDemoPermit(page: Page, server: StandIn) {
  const bundle = await server.demoBundle();
  await signIn(page, DRIVER, { at: `/permits/${bundle.permit.id}` });
  await downloadForOffline(page);
  return bundle;
}

/** From a downloaded permit's screen to Drive. */
export async function startTrip(page: Page) {
  await button(page, 'Start trip').click();
  await button(page, 'Start guidance').click();
  await expect(page.getByTestId('trip-status')).toBeVisible();
}

export const holdEndTrip = (page: Page, heldMs = 2_600) =>
  button(page, 'End trip').click({ delay: heldMs });
