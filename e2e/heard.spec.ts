import { routeLengthM } from '@otn/domain';
import { fixAt, installGps } from './support/gps';
import { listenToSpeech } from './support/speech';
import { button, DISPATCHER, expect, expectAccessible, test } from './support/test';
import { loadDemoPermit, startTrip } from './support/trip';

const BRAKING_MPS2 = 0.8;
const ACCELERATION_MPS2 = 0.5;

/** The chainage at each second, of a driver who keeps to the permit's limits. */
function journey({ routePoints, conditions }, topKmh: number) {
  const limits = conditions.filter(({ speedLimitKmh }) => speedLimitKmh);
  const seconds = [{ m: 0, v: topKmh / 3.6 }];
  for (let { m, v } = seconds[0]; m < routeLengthM(routePoints) - 20;) {
    const allowed = limits
      .filter(({ chainageM, endChainageM = chainageM }) => m <= endChainageM)
      .map(({ chainageM, speedLimitKmh }) =>
        Math.sqrt((speedLimitKmh / 3.6) ** 2 + 2 * BRAKING_MPS2 * Math.max(0, chainageM - m - v)),
      );
    const next = Math.min(topKmh / 3.6, v + ACCELERATION_MPS2, ...allowed);
    [m, v] = [m + (v + next) / 2, next];
    seconds.push({ m, v });
  }
  return seconds;
}

for (const kmh of [60, 80]) {
  test(`at ${kmh} km/h the official words are heard out before each place, and the record says where`, async ({
    page,
    server,
  }) => {
    const speech = await listenToSpeech(page, { lettersPerS: 14 });
    const gps = await installGps(page, { realMs: 20, burst: 5 });
    const bundle = await loadDemoPermit(page, server);
    const { routePoints, conditions } = bundle;
    await startTrip(page);
    // The briefing is read before the transport moves.
    await gps.stand(fixAt(routePoints, 0), 70);

    const seconds = journey(bundle, kmh);
    const startMs = 1_000 + (await page.evaluate(() => Date.now()));
    await gps.feed(seconds.map(({ m, v }) => ({ ...fixAt(routePoints, m), speedMps: v })));
    await expect(page.getByRole('heading', { name: 'Trip finished' })).toBeVisible();

    const placeAt = (ms: number) => seconds[Math.round((ms - startMs) / 1000)]?.m;
    const said = await speech.utterances();
    for (const { text, chainageM } of conditions.filter(({ general }) => !general)) {
      const heard = said
        .filter(
          ({ atMs, endMs }) => placeAt(atMs) > chainageM - 1_000 && placeAt(endMs) < chainageM,
        )
        .flatMap((each) => (each.language === 'de' ? each.text.split(/[^\p{L}\d]+/u) : []));
      // Abbreviations aside, which the voice reads in full.
      expect(heard).toEqual(expect.arrayContaining(text.match(/\p{L}{3,}|\d+/gu)));
    }
    expect(said.map(({ text }) => text)).toContainEqual(
      expect.stringMatching(/^In \d+ metres, bridge\. Cross alone, at most 5 kilometres per hour/),
    );

    await expect(page.getByText(/^From \d+\sm before to \d+\sm before$/).first()).toBeVisible();
    await expect(page.getByText('Heard too late')).toHaveCount(0);
    const office = await server.as(DISPATCHER);
    await expect.poll(() => office('GET', '/trips')).toMatchObject([{ state: 'finished' }]);
  });
}

test('at standstill a text can be read in full, and driving on closes it', async ({
  page,
  server,
}) => {
  await listenToSpeech(page);
  const gps = await installGps(page);
  const { routePoints, conditions } = await loadDemoPermit(page, server);
  await startTrip(page);
  await gps.drive(routePoints, { toM: 150, speedKmh: 18 });
  await expect(button(page, 'Read in full')).toBeHidden();

  await gps.stand(fixAt(routePoints, 153), 6);
  await button(page, 'Read in full').click();
  await expect(page.getByRole('dialog')).toContainText(
    conditions.find(({ general }) => !general).text,
  );
  await expectAccessible(page);
  await gps.drive(routePoints, { fromM: 158, toM: 220, speedKmh: 18 });
  await expect(page.getByRole('dialog')).toBeHidden();
});
