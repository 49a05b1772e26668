import { createCanvas } from '@napi-rs/canvas';
import { Typesetter } from '../backend/test/permits/typesetter';
import { chooseFile } from './support/editor';
import { button, DISPATCHER, expect, signIn, test } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

test("a PDF's picture and note wait to be checked", async ({ page }) => {
  const permit = new Typesetter({}, 'Ausfertigung');
  permit.paragraph('Dieser Satz ist nur dazu da, dass die Seite genug Text hat. '.repeat(3));
  const picture = await createCanvas(20, 20).encode('jpeg');
  permit.pdf
    .image(picture, 50, 200, { width: 400, height: 200 })
    .note(400, 150, 20, 20, 'Tempo 10');
  await signIn(page, DISPATCHER, { at: '/office/permits' });
  await chooseFile(page, 'New from PDF', 'Anlage.pdf', await permit.finish());

  const card = page.getByTestId('check-card');
  const icon = page.locator('.textAnnotation img');
  await expect.poll(() => icon.evaluate((image: any) => image.naturalWidth)).toBeGreaterThan(0);
  await page.getByText('Text left over').first().click({ timeout: 30_000 });
  await expect(card).toContainText('This picture was not read.');
  await expect(button(page, 'Make it a condition')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(card).toContainText('This is a note');
  await button(page, 'Make it a condition').click();
  await expect(card).toContainText('10 km/h');
});
