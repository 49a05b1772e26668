import { lineBetween, placeAt } from '@otn/domain';
import type { Page } from '@playwright/test';
import { centreOn, chooseFile, draftSaved, drag, goToStep } from './support/editor';
import { button, DISPATCHER, expect, signIn, test, type StandIn } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

async function openEditor(page: Page, server: StandIn, step: string) {
  const demo = await server.demoBundle();
  const office = await server.as(DISPATCHER);
  const path = `/permits/${demo.permit.id}/draft`;
  await signIn(page, DISPATCHER, {
    at: `/office/permits/${demo.permit.id}/edit?step=${step}`,
  });
  await draftSaved(page);
  return { ...demo, office, path, draft: async () => (await office('GET', path)).draft };
}

const gpxOf = (...segments: { lat: number; lon: number }[][]) =>
  `<gpx><trk><name>Nachtfahrt</name>${segments
    .map(
      (points) =>
        `<trkseg>${points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('')}</trkseg>`,
    )
    .join('')}</trk></gpx>`;

test('edits are saved, undone, kept through an outage, and never overwritten unseen', async ({
  page,
  server,
}) => {
  const { permit, office, path, draft } = await openEditor(page, server, 'cover');
  const title = page.getByLabel('Title');
  const savedTitle = () => expect.poll(async () => (await draft()).cover.title);
  await title.fill('First');
  await savedTitle().toBe('First');
  await title.blur();
  await page.keyboard.press('Control+z');
  await expect(title).toHaveValue(permit.title);
  await button(page, 'Redo').click();
  await expect(title).toHaveValue('First');
  await draftSaved(page);

  await page.route('**/draft', (route) => route.abort());
  await title.fill('Mine');
  await expect(page.getByText('Not saved yet.')).toBeVisible();
  const theirs = await office('GET', path);
  Object.assign(theirs.draft.cover, { title: 'Theirs', haulier: 'Their haulier' });
  await office('PUT', path, theirs);
  await page.unroute('**/draft');
  page.once('dialog', (question) => question.accept());
  await page.reload();

  await expect(page.getByRole('dialog')).toContainText(
    /kept.*Haulier.*both.*Title.*Mine: Mine.*Theirs: Theirs/,
  );
  await savedTitle().toBe('Theirs');
  await button(page, 'Keep mine for these').click();
  await expect
    .poll(async () => (await draft()).cover)
    .toMatchObject({ title: 'Mine', haulier: 'Their haulier' });
});

test('a dragged condition moves, and one that a new route leaves behind blocks release', async ({
  page,
  server,
}) => {
  const { routePoints, conditions, draft } = await openEditor(page, server, 'conditions');
  const first = conditions.find(({ general }) => !general);
  const stored = async () => (await draft()).conditions.find(({ id }) => id === first.id);
  const marker = await centreOn(page, first);
  const heading = (placeAt(routePoints, first.chainageM).headingDeg * Math.PI) / 180;
  await drag(page, marker, 80 * Math.sin(heading), -80 * Math.cos(heading));
  await expect.poll(async () => (await stored()).chainageM).toBeGreaterThan(first.chainageM + 30);
  const { lat, lon, chainageM } = await stored();

  await goToStep(page, 'Route');
  await chooseFile(
    page,
    'Import a route file',
    'tour.gpx',
    gpxOf(lineBetween(routePoints, 500, 1_500), lineBetween(routePoints, 1_800, 2_050)),
  );
  await expect(page.getByRole('dialog')).toContainText('replaces the present route');
  await page.getByRole('checkbox', { name: 'has gaps' }).click();
  await button(page, 'Use as route').click();
  await expect(page.getByText(/A gap of \d+\sm/)).toBeVisible();
  await button(page, 'Route it').click();
  await expect(page.getByText(/A gap of/)).toBeHidden();
  await expect.poll(stored).toMatchObject({
    lat: expect.closeTo(lat, 5),
    lon: expect.closeTo(lon, 5),
    chainageM: expect.closeTo(chainageM - 500, 0),
  });

  const before = await page.getByTestId('route-length').innerText();
  await drag(page, await centreOn(page, placeAt(routePoints, 2_050)), 0, 150);
  await expect(page.getByTestId('route-length')).not.toHaveText(before);

  await goToStep(page, 'Release');
  await page.getByRole('checkbox', { name: /transferred all/ }).click();
  await expect(
    page.getByRole('button', { name: 'A condition is off the route' }).first(),
  ).toBeVisible();
  await expect(button(page, 'Release this revision')).toBeDisabled();
});

test('a table from German Excel is previewed, and the rehearsal names a text that cannot fit', async ({
  page,
  server,
}) => {
  const { draft } = await openEditor(page, server, 'conditions');
  const long = 'Die Gegenfahrbahn ist für die Dauer der Überfahrt vollständig zu sperren. '
    .repeat(5)
    .trim();
  const csv = `Auflagen Tour 7;\r\n\r\nText;Meter\r\n${long};80\r\nSchrittgeschwindigkeit;km 43,2\r\n`;
  await chooseFile(page, 'Import a table', 'auflagen.csv', Buffer.from(csv, 'latin1'));
  await expect(page.getByRole('dialog')).toContainText('the road’s own marker');
  await button(page, 'Add 2 conditions').click();
  await page.getByTestId('draft-condition').filter({ hasText: 'Needs a place' }).click();
  await expect(page).toHaveURL(/condition=/);
  await expect(page.getByText('Marker: km 43,2')).toBeVisible();
  await page.getByLabel('Speed limit', { exact: true }).clear();
  await page.getByLabel('Speed limit', { exact: true }).pressSequentially('7,5 km/h');
  await page.getByLabel('Announce ahead').clear();
  await page.keyboard.type('1.000');
  await button(page, 'Done').click();
  await expect(page.getByText('Not taken.')).toBeVisible();
  // Neither another step nor Backspace takes a refused entry away.
  await page.getByRole('radio', { name: 'Release' }).click();
  await expect(page.getByLabel('Announce ahead')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Announce ahead')).not.toBeFocused();
  await page.keyboard.press('Backspace');
  await expect(page.getByLabel('Announce ahead')).toBeFocused();
  await expect
    .poll(async () => (await draft()).conditions.at(-1))
    .toMatchObject({ speedLimitKmh: 7.5, triggerBeforeM: 300 });
  await button(page, 'Delete').click();

  await goToStep(page, 'Release');
  await expect(page.getByText('Every text is finished before its place.')).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Ends \d+\sm past its place/ })).toContainText(
    'Die Gegenfahrbahn',
  );
  await page.getByRole('button', { name: 'Listen to the simulation' }).nth(1).click();
  await expect(page.getByTestId('next-condition')).toBeVisible();
});

test('where the route passes a place twice, the dispatcher says which pass', async ({
  page,
  server,
}) => {
  const { routePoints, draft } = await openEditor(page, server, 'route');
  const out = lineBetween(routePoints, 0, 800);
  await chooseFile(page, 'Import a route file', 'tour.gpx', gpxOf([...out, ...out.toReversed()]));
  await button(page, 'Use as route').click();
  await expect(page.getByText('U-turn or hairpin')).toBeVisible();
  await expect(page.getByText(/^7\d0\sm driven twice/)).toBeVisible();
  await goToStep(page, 'Conditions');
  await button(page, 'Type a condition').click();
  await page.getByLabel('Official wording').fill('Auf der Rückfahrt halten.');
  const place = await centreOn(page, placeAt(routePoints, 300));
  await page.mouse.click(place.x, place.y);
  await page.getByRole('button', { name: /^Pass 2/ }).click();
  await expect.poll(async () => (await draft()).conditions.at(-1).chainageM).toBeCloseTo(1_300, -1);
});

test('a refused entry stays through a change of part, and when the server refuses it late', async ({
  page,
  server,
}) => {
  await openEditor(page, server, 'conditions');
  const parts = page.getByTestId('part-bar').getByRole('radio');
  await page.getByTestId('draft-condition').last().click();
  const place = page.getByLabel('Place', { exact: true });
  await place.fill('999999');
  await parts
    .and(page.getByRole('radio', { checked: false }))
    .first()
    .click();
  await expect(place).toBeFocused();
  await expect(place).toHaveValue('999999');

  let answer = () => {};
  const answering = new Promise<void>((resolve) => (answer = resolve));
  await page.context().route('**/route/places', (route) => answering.then(() => route.continue()));
  await place.fill('K 9, km 1,0');
  await goToStep(page, 'Release');
  await expect(page.getByText('Looking for the place…')).toBeVisible();
  answer();
  await expect(page.getByRole('alert')).toContainText('not found on the route');
  await expect(place).toBeFocused();

  // Words that are taken let the step change after all.
  await place.fill('A 77, km 42,0');
  await goToStep(page, 'Release');
  await expect(button(page, 'Release this revision')).toBeVisible();
});

test('Cancel adds no condition, whatever place was typed', async ({ page, server }) => {
  await openEditor(page, server, 'conditions');
  await page.locator('.textLayer span').first().click({ clickCount: 3 });
  await page.getByTestId('quote').getByRole('textbox').fill('500');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Type a condition')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});
