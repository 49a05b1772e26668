import { chooseFile, draftSaved, goToStep, search } from './support/editor';
import { button, DISPATCHER, expect, signIn, test } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

const TEXT =
  'Bahnhofstr. - li. Industriestr. - L 310 - AS Eschenfurt-Süd - A 77 - AK Eschenfurt - A 78 - AS Eschenfurt-Nord - B 700';

test("a route and its places come from the permit's words", async ({ page, server }) => {
  const office = await server.as(DISPATCHER);
  const { id } = await office('POST', '/permits');
  const draft = async () => (await office('GET', `/permits/${id}/draft`)).draft;
  await signIn(page, DISPATCHER, { at: `/office/permits/${id}/edit?step=route` });

  const words = page.getByLabel('The route in the permit’s words');
  await words.fill('Nirgendweg - A 1');
  await button(page, 'Find the line').click();
  await expect(page.getByRole('alert')).toContainText('None of these roads is on the map');
  await words.fill(TEXT);
  await button(page, 'Find the line').click();
  await expect(page.getByText('The line takes all of the text in its order')).toBeVisible();
  await expect(page.getByText('Where on “Bahnhofstr.” the route begins')).toBeVisible();

  await search(page, 'Go on to', 'Marktstraße, Eschenfurt');
  await words.fill(TEXT.replace('L 310', 'Ostring - L 310'));
  await expect(page.getByText('9 of 10 roads and junctions')).toBeVisible();

  await goToStep(page, 'Release');
  await expect(page.getByRole('alert')).toContainText('9 of 10 roads and junctions');

  await goToStep(page, 'Conditions');
  await button(page, 'Type a condition').click();
  await page.getByLabel('Official wording').fill('Alleinfahrt');
  const place = page.getByLabel('Place', { exact: true });
  await place.fill('K 9, km 1,0');
  await place.press('Enter');
  await expect(page.getByRole('alert')).toContainText('not found on the route');
  await place.fill('A 77, Brücke zwischen AS Eschenfurt-Süd und AK Eschenfurt');
  await place.press('Enter');
  await expect(page.getByText('Only the section is known')).toBeVisible();
  await page.getByRole('button', { name: 'A 77 · Bridge or tunnel' }).last().click();
  await button(page, 'Done').click();

  await button(page, 'Structures').click();
  const register = 'Bauwerk;Straße;km\n4727602;A 78;117,5\n4827603;K 9;2';
  await chooseFile(page, 'Import a register', 'register.csv', register);
  await expect(page.getByRole('dialog')).toContainText('left out (1): 3');
  await button(page, 'Close').click();

  const table = `Fahrtwegteil;Straße;km;Bauwerk;Auflage
1;A 77;42,0 - 42,3;;Abstand 50 m
1;A 78;;4727602;Fahrbahnmitte
1;L 310;;4827999;Nicht anhalten
7;A 77;43,0;;Polizei`;
  await chooseFile(page, 'Import a table', 'table.csv', table);
  await expect(page.getByRole('dialog')).toContainText('no route part 7');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /4 conditions/ })
    .click();
  await draftSaved(page);

  await expect.poll(async () => (await draft()).conditions).toHaveLength(5);
  const { conditions, checks } = await draft();
  const lengths = conditions.map(
    (each) => Math.round((each.endChainageM - each.chainageM) / 10) * 10,
  );
  expect(lengths.slice(0, 3)).toEqual([160, 300, NaN]);
  expect(conditions.map(({ placement }) => placement)).toEqual([
    ...Array(4).fill('placed'),
    'unplaced',
  ]);
  expect(checks).toMatchObject([{ kind: 'route' }, { conditionId: conditions[3].id, done: false }]);
});
