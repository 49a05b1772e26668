import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import { openPermit } from './support/permit-screens';
import {
  button,
  downloadForOffline,
  DRIVER,
  expect,
  expectAccessible,
  goOffline,
  signIn,
  test,
} from './support/test';
import { pdfFile } from './support/sample-files';

async function choose(page: Page, label: string, file: Awaited<ReturnType<typeof pdfFile>>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}
const row = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
const drawnPages = (page: Page) => page.locator('.page[data-loaded] canvas');
const permitPdfOf = ({ documents }) => documents.find(({ kind }) => kind === 'permit');

test('Acceptance check 6: the permit PDF cannot be deleted, and the app says why', async ({
  page,
  server,
}) => {
  const { stored } = await openPermit(page, server, '/documents');
  const { fileName } = permitPdfOf(await stored());
  await expect(row(page, fileName)).toContainText('Protected');
  await button(page, `Delete ${fileName}`).click();
  await expect(page.getByRole('dialog')).toContainText(
    'cannot be deleted until the permit has expired',
  );
  await button(page, 'Close').click();
  await expect(row(page, fileName)).toBeVisible();
  expect(permitPdfOf(await stored())).toBeDefined();
});

test('downloads the permit PDF under its own name', async ({ page, server }) => {
  const { stored } = await openPermit(page, server, '/documents');
  const download = page.waitForEvent('download');
  await button(page, 'Download permit PDF').click();
  expect((await download).suggestedFilename()).toBe(permitPdfOf(await stored()).fileName);
});

test('opens the PDF after a reload with no network, and sends an added file later', async ({
  page,
  server,
  context,
}) => {
  const { stored } = await openPermit(page, server);
  const { fileName } = permitPdfOf(await stored());
  await downloadForOffline(page);
  await goOffline(page);
  await page.reload();

  await page.getByRole('tab', { name: 'Documents' }).click();
  await row(page, fileName).click();
  await expect(drawnPages(page).first()).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show full-screen').click();
  await expect(button(page, 'Back')).toBeHidden();
  await button(page, 'Leave full screen').click();
  await button(page, 'Back').click();

  await button(page, 'Add document').click();
  await page.getByRole('radio', { name: '§ 70 exemption' }).click();
  await choose(page, 'Choose a PDF or image', await pdfFile('Ausnahme.pdf', 150));
  await expect(row(page, 'Ausnahme.pdf')).toContainText('Waiting to be sent');
  await expect(row(page, 'Ausnahme.pdf')).toContainText('Protected');
  await row(page, 'Ausnahme.pdf').click();
  await expect(page.getByText('Page 1 of 150')).toBeVisible();
  await page.locator('[data-page-number="150"]').scrollIntoViewIfNeeded();
  await expect(page.getByText('Blatt 150')).toBeAttached();
  expect(await drawnPages(page).count()).toBeLessThan(12);
  await button(page, 'Back').click();

  await context.setOffline(false);
  await expect(row(page, 'Ausnahme.pdf')).not.toContainText('Waiting to be sent');
  expect((await stored()).documents).toContainEqual(
    expect.objectContaining({ fileName: 'Ausnahme.pdf', kind: 'exemption70', protected: true }),
  );
});

test('shows an own photo, and deletes it only for its typed name', async ({ page, server }) => {
  const { stored } = await openPermit(page, server, '/documents');
  const name = 'Brücke.png';
  const isStored = async () => (await stored()).documents.some(({ fileName }) => fileName === name);
  await button(page, 'Add document').click();
  await choose(page, 'Choose a PDF or image', {
    name: 'a.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('a'),
  });
  await expect(page.getByRole('alert')).toContainText('PDF');
  await choose(page, 'Choose a photo', {
    name,
    mimeType: 'image/png',
    buffer: await QRCode.toBuffer(name),
  });
  await expect.poll(isStored).toBe(true);
  await row(page, name).click();
  await expect(page.getByRole('img', { name })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, `Delete ${name}`).click();
  await page.getByLabel('Document name').fill('Brücke');
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('not the document’s name');
  await page.getByLabel('Document name').fill('bru\u0308cke.png ');
  await button(page, 'Delete').click();
  await expect.poll(isStored).toBe(false);
});

test('makes a draft of an uploaded permit PDF', async ({ page }) => {
  await signIn(page, DRIVER);
  await button(page, 'Upload permit PDF').click();
  await choose(page, 'Choose a PDF', {
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('no PDF'),
  });
  await expect(page.getByRole('alert')).toContainText('PDF');
  await expectAccessible(page);
  await choose(page, 'Choose a PDF', await pdfFile('Bescheid.pdf', 2));
  await expect(page.getByText('This is a draft')).toBeVisible();
  await expect(button(page, 'Start trip')).toBeHidden();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(row(page, 'Bescheid.pdf')).toContainText('Protected');
});

test('marks a permit PDF that a later revision replaced', async ({ page, server }) => {
  const { id, office } = await openPermit(page, server, '/documents');
  await expect(button(page, 'Add document')).toBeVisible();
  const { buffer } = await pdfFile('Nachtrag.pdf', 1);
  await office('PUT', `/permits/${id}/documents/second?kind=permit&fileName=Nachtrag.pdf`, buffer);
  const { version, draft } = await office('GET', `/permits/${id}/draft`);
  const saved = await office('PUT', `/permits/${id}/draft`, {
    version,
    draft: { ...draft, permitDocumentId: 'second' },
  });
  await office('POST', `/permits/${id}/release`, { ...saved, allConditionsTransferred: true });
  await page.reload();
  await expect(row(page, 'Nachtrag.pdf')).not.toContainText('Superseded');
  await page.getByText('Superseded').click();
  await expect(page.getByText('Do not show it at a check.')).toBeVisible();
});
