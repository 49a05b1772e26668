import { TZDate } from '@date-fns/tz';
import { draftSaved, goToStep } from './support/editor';
import { fixAt, installGps } from './support/gps';
import { restate } from './support/rules';
import { listenToSpeech } from './support/speech';
import {
  button,
  DISPATCHER,
  expect,
  expectAccessible,
  signIn,
  test,
  type StandIn,
} from './support/test';
import { loadDemoPermit } from './support/trip';

/** Releases the demo with other words for some of its conditions. */
async function reword(server: StandIn, texts: Record<string, string>) {
  const office = await server.as(DISPATCHER);
  const path = `/permits/${(await server.demoBundle()).permit.id}`;
  const { version, draft } = await office('GET', `${path}/draft`);
  for (const each of draft.conditions) if (texts[each.id]) restate(each, texts[each.id]);
  const saved = await office('PUT', `${path}/draft`, { version, draft });
  await office('POST', `${path}/release`, {
    version: saved.version,
    allConditionsTransferred: true,
  });
}

test.describe('in the editor', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('rules follow the words, and one against them blocks release', async ({ page, server }) => {
    const { permit } = await server.demoBundle();
    await signIn(page, DISPATCHER, {
      at: `/office/permits/${permit.id}/edit?step=conditions&part=main`,
    });
    await page.getByTestId('draft-condition').filter({ hasText: 'höchstens 30 km/h' }).click();
    const rules = page.getByTestId('rule-fields');
    const limit = page.getByRole('textbox', { name: 'Speed limit' });
    await expect(rules).toContainText('Rules confirmed');

    await page
      .getByLabel('Official wording')
      .fill('BW 1 mit höchstens 5 km/h, Anhalten verboten. Nur Mo-Do 22-6 Uhr.');
    await expect(limit).toHaveValue('5');
    await expect(rules).toContainText('No stopping');
    await button(page, 'Change the times').click();
    await page.getByRole('checkbox', { name: 'Fri' }).click();
    await page.getByRole('textbox', { name: 'Until' }).fill('5.30');
    await limit.fill('30');
    await limit.blur();
    await expect(rules).toContainText('Drive only: Mon–Fri 22:00–05:30');
    await expect(rules).toContainText('The words also say: Speed limit 5 km/h');
    await expectAccessible(page);
    await button(page, 'Done').click();

    await goToStep(page, 'Release');
    await page.getByRole('checkbox', { name: /transferred all/ }).click();
    await expect(button(page, 'Release this revision')).toBeDisabled();
    await page.getByRole('button', { name: /rules against its words/ }).click();
    await button(page, 'Take from the words').click();
    await button(page, 'Done').click();

    await goToStep(page, 'Release');
    await button(page, 'Confirm the rules shown').click();
    await draftSaved(page);
    await page.getByRole('checkbox', { name: /transferred all/ }).click();
    await button(page, 'Release this revision').click();
    await expect
      .poll(async () =>
        (await server.demoBundle()).conditions.find(({ text }) => /^BW 1/.test(text)),
      )
      .toMatchObject({
        speedLimitKmh: 5,
        rules: [{ kind: 'noStopping' }, { days: [1, 2, 3, 4], to: '06:00' }],
      });
  });
});

test.describe('on a device in another zone', () => {
  test.use({ timezoneId: 'Europe/Kyiv', viewport: { width: 390, height: 844 } });

  test('driving times and a call are shown before departure and on the road', async ({
    page,
    server,
  }) => {
    const speech = await listenToSpeech(page);
    const gps = await installGps(page, { burst: 5 });
    await reword(server, {
      'demo-driving-time': 'Fahrzeit: täglich von 22.00 Uhr bis 06.00 Uhr',
      'demo-3': 'Mittig fahren. Vorher die Meisterei anrufen: 030 23125001',
    });
    const { routePoints, permit } = await loadDemoPermit(page, server);
    const tomorrow = new TZDate(Date.now() + 86_400_000, permit.timeZone);
    const beAt = async (hour: number, minute: number) => {
      await page.evaluate(
        (ms) => (sessionStorage.gpsNowMs = ms),
        tomorrow.setHours(hour, minute, 0),
      );
      await page.reload();
      await gps.stand(fixAt(routePoints, 0));
    };

    await beAt(7, 54);
    await button(page, 'Start trip').click();
    await expect(page.getByText(/The window opens: 22:00 \(Berlin\)/)).toContainText(
      /closes: \w+ 06:00/,
    );
    await beAt(5, 58);
    await expect(page.getByText(/You will have to stop on the way: 06:00/)).toBeVisible();
    await expect(page.getByText('Drive only: 22:00–06:00')).toBeVisible();
    await button(page, 'Start guidance').click();

    await gps.drive(routePoints, { toM: 800 });
    await expect(page.getByTestId('time-banner')).toContainText(/Driving ban in [12] min/);
    await expect(page.getByTestId('arrival')).toContainText(/Arrival 06:\d\d \(Berlin\)/);
    const card = page.getByTestId('next-condition');
    await expect(card).toContainText('In the middle');
    await expect(
      page.getByRole('button', { name: /^Call within .* \+493023125001$/ }),
    ).toBeVisible();
    await expectAccessible(page);
    await gps.drive(routePoints, { fromM: 810, toM: 2_100 });
    await expect(page.getByTestId('time-banner')).toContainText('Barred until 22:00');
    await expect
      .poll(speech.texts)
      .toContainEqual(expect.stringMatching(/forbids driving at this time/));

    const office = await server.as(DISPATCHER);
    const [trip] = await office('GET', '/trips');
    await expect
      .poll(() => office('GET', `/trips/${trip.id}/report.csv`))
      .toMatch(/Warned 2 min before a barred time.*Drove in a barred time/s);
  });
});
