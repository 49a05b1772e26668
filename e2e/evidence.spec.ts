import { fixAt, installGps } from './support/gps';
import { restate } from './support/rules';
import { pdfFile } from './support/sample-files';
import { button, DISPATCHER, downloadForOffline, expect, signIn, test } from './support/test';

test('a certificate goes from the office into the cab, and holds for its revision', async ({
  page,
  server,
}) => {
  const gps = await installGps(page);
  const { permit, routePoints } = await server.demoBundle();
  const { id } = permit;
  const office = await server.as(DISPATCHER);
  const { version, draft } = await office('GET', `/permits/${id}/draft`);
  const general = draft.conditions.find((each) => each.general);
  draft.conditions.push(restate({ ...general, id: 'co-driver' }, 'Auflagen 21 und 36'));
  const saved = await office('PUT', `/permits/${id}/draft`, { version, draft });
  await office('POST', `/permits/${id}/release`, { ...saved, allConditionsTransferred: true });

  await signIn(page, DISPATCHER, { at: `/permits/${id}` });
  await downloadForOffline(page);
  await button(page, 'Start trip').click();
  await expect(page.getByText('It also has condition 36')).toBeVisible();
  await expect(page.getByText('No certificate for revision 2 is on this device')).toBeVisible();

  await page.goto(`/office/permits/${id}`);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Transfer record' }).first().click();
  expect((await download).suggestedFilename()).toMatch(/bertragungsprotokoll 2\.pdf$/);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add signed certificate').click();
  await (await chooser).setFiles(await pdfFile('Bescheinigung.pdf', 1));
  await expect(button(page, 'Function certificate')).toBeVisible();

  await page.goto(`/permits/${id}/depart`);
  await expect(page.getByText('A certificate for revision 2 is on this device')).toBeVisible();

  await button(page, 'Start guidance').click();
  await expect(page.getByTestId('trip-status')).toBeVisible();
  await gps.stand(fixAt(routePoints, 0), 3);
  await button(page, 'Show certificate').click();
  await expect(page.getByText('Blatt 1')).toBeAttached();
  await page.getByRole('switch', { name: 'Mark as superseded' }).click();
  await expect(page.getByText('Do not show it at a check.')).toBeVisible();
});
