import type { LatLon } from '@otn/domain';
import type { Page } from '@playwright/test';
import { expect } from './test';

type Pixel = { x: number; y: number };

export const goToStep = (page: Page, name: string) =>
  page.getByRole('radiogroup', { name: 'Steps' }).getByRole('radio', { name }).click();

export const draftSaved = (page: Page) => expect(page.getByText('Draft saved')).toBeVisible();

export async function search(page: Page, label: string, place: LatLon | string) {
  const field = page.getByLabel(label, { exact: true }).first();
  await field.fill(
    typeof place === 'string' ? place : `${place.lat.toFixed(6)}, ${place.lon.toFixed(6)}`,
  );
  await field.press('Enter');
  await expect(
    page.getByLabel(label === 'Start at' ? 'Go on to' : label, { exact: true }),
  ).toHaveValue('');
}

/** Centres the map on a place, and gives that pixel. */
export async function centreOn(page: Page, place: LatLon) {
  const map = page.locator('[data-testid=map][data-tiles]');
  await map.waitFor();
  await search(page, 'Find on the map', place);
  const { x, y, width, height } = (await map.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses on a pixel, once the map has drawn something there that can be moved. */
export async function grab(page: Page, from: Pixel) {
  await expect(async () => {
    await page.mouse.move(from.x + 1, from.y);
    await page.mouse.move(from.x, from.y);
    await expect(page.locator('[data-testid=map] canvas')).toHaveCSS('cursor', 'move', {
      timeout: 300,
    });
  }).toPass();
  await page.mouse.down();
}

export async function drag(page: Page, from: Pixel, dx: number, dy: number) {
  await grab(page, from);
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 4 });
  await page.mouse.up();
}

/** Selects a line of the PDF with the mouse. */
export async function selectInPdf(page: Page, text: string) {
  const line = page.locator('.textLayer span', { hasText: text }).first();
  await expect(async () => {
    if (!(await line.count())) await page.getByRole('document', { name: 'PDF' }).press('PageDown');
    await line.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass();
  const { x, y, width, height } = (await line.boundingBox())!;
  await page.mouse.move(x + 1, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 1, y + height / 2, { steps: 2 });
  await page.mouse.up();
  await expect(page.getByTestId('quote')).toContainText(text);
}

export async function chooseFile(
  page: Page,
  label: string,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).first().click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
