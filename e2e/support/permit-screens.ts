import type { Page } from '@playwright/test';
import { DISPATCHER, DRIVER, signIn, type StandIn } from './test';

/** Signs the driver in at a tab of the demo permit. `stored` reads what the server holds of it. */
export async function openPermit(page: Page, server: StandIn, tab = '') {
  const { id } = (await server.demoBundle()).permit;
  const office = await server.as(DISPATCHER);
  await signIn(page, DRIVER, { at: `/permits/${id}${tab}` });
  return { id, office, stored: () => office('GET', `/permits/${id}`) };
}
