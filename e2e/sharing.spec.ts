import { formatPermitId, shareLink } from '@otn/domain';
import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import { openPermit } from './support/permit-screens';
import {
  button,
  DISPATCHER,
  ESCORT,
  expect,
  expectAccessible,
  signIn,
  test,
  type StandIn,
} from './support/test';

async function newShare(server: StandIn) {
  const office = await server.as(DISPATCHER);
  const { permit } = await server.demoBundle();
  const { code } = await office('POST', `/permits/${permit.id}/share`);
  return { permit, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function redeem(page: Page, permitId: string, code: string) {
  await page.getByLabel('Permit ID').fill(permitId);
  await page.getByLabel('6-digit code').fill(code);
  await button(page, 'Add permit').click();
}

test('Acceptance check 1: a redeemed permit appears on Home as ready', async ({ page, server }) => {
  const { permit, code } = await newShare(server);
  await signIn(page, ESCORT);
  await expect(page.getByText('No permits yet')).toBeVisible();
  await button(page, 'Add shared item').click();
  await expectAccessible(page);
  await redeem(page, formatPermitId(permit.id).toLowerCase(), code.replace(/.../, '$& '));
  await expect(page).toHaveURL('/');
  const card = page.getByRole('button').filter({ hasText: permit.number });
  await expect(card).toContainText('Ready');

  await card.click();
  await expect(page.getByText('This permit belongs to another company')).toBeVisible();
  await expect(button(page, 'Share')).toBeHidden();
  await page.getByRole('tab', { name: 'Vehicle' }).click();
  await expect(page.getByLabel('Width (m)')).not.toBeEditable();
});

test('shows a code that works, with its permit ID and expiry', async ({ page, server }) => {
  const { id, office } = await openPermit(page, server);
  await button(page, 'Share').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(formatPermitId(id));
  await expect(dialog).toContainText('Valid until');
  await expectAccessible(page);
  const shown = await dialog.getByText(/^\d{3} \d{3}$/).innerText();
  const { codes } = await office('GET', `/permits/${id}/sharing`);
  expect(codes.map(({ code }) => code)).toContain(shown.replace(' ', ''));
});

test('reads a QR code from the camera, with a decoder from its own server', async ({
  page,
  server,
}) => {
  const { permit, code } = await newShare(server);
  await page.addInitScript(
    (picture) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: picture });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
        setInterval(() => canvas.getContext('2d')!.drawImage(image, 40, 40), 50);
        return canvas.captureStream();
      };
    },
    await QRCode.toDataURL(shareLink(permit.id, code), { width: 400 }),
  );
  await signIn(page, ESCORT);
  const redeemed = page.waitForResponse('**/permits/redeem');
  await button(page, 'Scan QR').click();
  expect((await redeemed).ok()).toBe(true);
  await expect(page.getByText(permit.number)).toBeVisible();
});

test('falls back to typing where there is no camera', async ({ page }) => {
  await signIn(page, ESCORT);
  await button(page, 'Scan QR').click();
  await expect(page.getByText('The camera cannot be used')).toBeVisible();
  await expect(page.getByLabel('Permit ID')).toBeEditable();
});

test('names each of the four reasons for a refusal', async ({ page, server, context }) => {
  const { permit, code, wrongCode } = await newShare(server);
  await server.advanceClock(25 * 3_600_000);
  await signIn(page, ESCORT);
  await page.goto(`/add-shared?permitId=${permit.id}&code=${code}`);
  await button(page, 'Add permit').click();
  await expect(page.getByRole('alert')).toContainText('has expired');
  await redeem(page, permit.id, wrongCode);
  await expect(page.getByRole('alert')).toContainText('code is wrong');
  await redeem(page, 'ZZZ-ZZZ-ZZZ', code);
  await expect(page.getByRole('alert')).toContainText('No permit has this ID');
  await context.setOffline(true);
  await redeem(page, permit.id, code);
  await expect(page.getByRole('alert')).toContainText('You are offline');
});

test('Acceptance check 2: five wrong codes lock the form for 15 minutes', async ({
  page,
  server,
}) => {
  const { permit, code, wrongCode } = await newShare(server);
  await signIn(page, ESCORT);
  await button(page, 'Add shared item').click();
  for (let attempt = 1; attempt <= 5; attempt++) {
    const answer = page.waitForResponse('**/permits/redeem');
    await redeem(page, permit.id, wrongCode);
    await answer;
  }
  await expect(page.getByRole('alert')).toContainText('Try again in 15 minutes');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Try again in 15 minutes');
  await expect(button(page, 'Add permit')).toBeDisabled();
  await expect(page.getByLabel('6-digit code')).not.toBeEditable();

  // The device's lock ends first here, which shows that the server holds one of its own.
  await page.clock.setFixedTime(Date.now() + 15 * 60_000);
  await redeem(page, permit.id, code);
  await expect(page.getByRole('alert')).toContainText('The form is locked');
  await server.advanceClock(15 * 60_000);
  await page.clock.setFixedTime(Date.now() + 31 * 60_000);
  await redeem(page, permit.id, code);
  await expect(page).toHaveURL('/');
});
