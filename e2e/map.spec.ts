import { downloadForOffline, DRIVER, expect, signIn, test } from './support/test';

const TILES = '**/api/v1/map/tiles/**';

test.use({ serviceWorkers: 'block' });

test('The map draws from the server, recovers from failing tiles, and then draws from the download', async ({
  page,
  server,
}) => {
  const { permit } = await server.demoBundle();
  const routeTab = `/permits/${permit.id}/route`;
  const map = page.getByTestId('map');
  await signIn(page, DRIVER, { at: routeTab });
  await expect(map).toHaveAttribute('data-tiles', 'drawn');
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();

  await page.route(TILES, (route) => route.abort());
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(map).toHaveAttribute('data-tiles', 'empty');

  await page.unroute(TILES);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(map).toHaveAttribute('data-tiles', 'drawn');
  await page.route(TILES, (route) => route.abort());

  await page.goto(`/permits/${permit.id}`);
  await downloadForOffline(page);
  await page.goto(routeTab);
  await expect(map).toHaveAttribute('data-tiles', 'drawn');
});
