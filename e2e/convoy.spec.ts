import type { Page } from '@playwright/test';
import { fixAt, installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import {
  button,
  DISPATCHER,
  downloadForOffline,
  ESCORT,
  expect,
  expectAccessible,
  signIn,
  test,
} from './support/test';
import { loadDemoPermit, startTrip } from './support/trip';

type Gps = Awaited<ReturnType<typeof installGps>>;

/** Gives a fix each real second, from wherever the test has sent the vehicle, until it is parked. */
function onTheRoad(gps: Gps, route) {
  const vehicle = { atM: 0, toM: 0, offsetM: 0 };
  let [isOn, speedMps] = [true, 0];
  const running = (async () => {
    while (isOn) {
      speedMps = Math.min(15, speedMps + 4, Math.ceil((vehicle.toM - vehicle.atM) / 2));
      vehicle.atM += speedMps;
      await gps.feed([{ ...fixAt(route, vehicle.atM, vehicle.offsetM), speedMps }]);
    }
  })();
  return Object.assign(vehicle, { park: () => ((isOn = false), running) });
}

const companion = (page: Page) => page.getByTestId('companion');

test("a transport and another company's escort see each other, and the escort is told", async ({
  page: lorry,
  browser,
  server,
}) => {
  const partner = await browser.newContext({ baseURL: server.url });
  const car = await partner.newPage();
  await car.addInitScript(() => (sessionStorage.gpsNowMs ??= Date.now() + 47 * 60_000));
  const [lorrySpeech, carSpeech] = [await listenToSpeech(lorry), await listenToSpeech(car)];
  const realTime = { realMs: 1_000 };
  const [lorryGps, carGps] = [await installGps(lorry, realTime), await installGps(car, realTime)];
  const { permit, routePoints } = await loadDemoPermit(lorry, server);
  const office = await server.as(DISPATCHER);
  const { code } = await office('POST', `/permits/${permit.id}/share`);
  await (
    await server.as(ESCORT)
  )('POST', '/permits/redeem', { permitId: permit.id, code });
  await signIn(car, ESCORT, { at: `/permits/${permit.id}` });
  await downloadForOffline(car);

  await startTrip(lorry);
  const transport = onTheRoad(lorryGps, routePoints);
  await lorry.waitForResponse(async (answer) => {
    return (
      answer.url().endsWith('/convoy') && answer.ok() && (await answer.json()).nextInMs > 60_000
    );
  });

  // The escort, whose clock is 47 minutes fast, wakes the transport and goes ahead.
  await button(car, 'Start trip').click();
  await car.getByRole('radio', { name: /Escort/ }).click();
  await button(car, 'Start guidance').click();
  const escort = Object.assign(onTheRoad(carGps, routePoints), { toM: 150 });
  const soon = { timeout: 60_000 };
  await expect(companion(car)).toHaveText(/1[456]0\sm behindTransportStopped$/, soon);
  await expect(companion(lorry)).toContainText(/1[456]0\sm ahead/);

  const news = async () => (await carSpeech.texts()).filter((text) => /^The transport/.test(text));
  escort.toM = 420;
  transport.toM = 270;
  await expect.poll(news, soon).toEqual(['The transport is moving on.']);
  await expect.poll(news, soon).toContain('The transport has stopped.');
  Object.assign(transport, { offsetM: 60, toM: 300 });
  await expect(car.getByTestId('transport-banner')).toContainText(/Transport: .*off route/i, soon);
  await expect.poll(news, soon).toContain('The transport has stopped off the route.');
  await expect(companion(car)).toContainText(/m away/);
  await expectAccessible(car);
  Object.assign(transport, { offsetM: 0, toM: 330 });
  await expect.poll(news, soon).toContain('The transport is back on the route.');
  await expect(car.getByTestId('transport-banner')).toBeHidden();
  expect((await lorrySpeech.texts()).join()).not.toContain('The transport');

  await companion(car).click();
  await expect(car.getByTestId('vehicle-arrow')).toBeHidden();
  await companion(car).click();
  await expect(car.getByTestId('vehicle-arrow')).toBeVisible();

  await lorry.context().setOffline(true);
  await expect(companion(car)).toContainText(/m behind.*\d s ago/, soon);
  await lorry.context().setOffline(false);
  await expect(companion(car)).not.toContainText('ago', soon);

  const { holders } = await office('GET', `/permits/${permit.id}/sharing`);
  await office('DELETE', `/permits/${permit.id}/sharing/holders/${holders[0].userId}`);
  await expect(companion(car)).toBeHidden();
  await expect(companion(lorry)).toBeHidden();
  await Promise.all([escort.park(), transport.park()]);
  await partner.close();
});
