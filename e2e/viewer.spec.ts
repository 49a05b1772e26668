import { openPermit } from './support/permit-screens';
import { button, expect, test } from './support/test';

test.use({ serviceWorkers: 'block' });

test('a permit opens on the next try after the viewer failed to load', async ({ page, server }) => {
  await openPermit(page, server, '/documents');
  await page.route('**/vendor/pdf.mjs', (route) => route.abort(), { times: 1 });
  await page
    .getByText(/\.pdf$/)
    .first()
    .click();
  await button(page, 'Try again').click();
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
});
