import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { draftSaved, goToStep } from './support/editor';
import { button, DISPATCHER, expect, goOffline, signIn, test, type StandIn } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

const waiting = (page: Page) => page.getByText(/^Edits not sent yet/);
const cutDrafts = (page: Page) => page.context().route('**/draft', (route) => route.abort());
const restoreDrafts = (page: Page) => page.context().unroute('**/draft');
const openList = (page: Page) =>
  page.getByRole('navigation').getByRole('link', { name: 'Permits' }).click();

async function officeOf(server: StandIn, permitId?: string) {
  const id = permitId ?? (await server.demoBundle()).permit.id;
  const call = await server.as(DISPATCHER);
  const path = `/permits/${id}/draft`;
  const draft = async () => (await call('GET', path)).draft;
  return {
    call,
    draft,
    editor: `/office/permits/${id}/edit`,
    cover: () => expect.poll(async () => (await draft()).cover),
    async changeCover(values: object) {
      const stored = await call('GET', path);
      Object.assign(stored.draft.cover, values);
      await call('PUT', path, stored);
    },
  };
}

async function editUnsent(page: Page, label: string, value: string) {
  await page.getByLabel(label).fill(value);
  await expect(page.getByText('Not saved yet.')).toBeVisible();
}

async function tryRelease(page: Page) {
  await goToStep(page, 'Release');
  await page.getByRole('checkbox', { name: /transferred all/ }).click();
  return button(page, 'Release this revision');
}

test('edits left offline are shown, outlast a reload, and join what others saved', async ({
  page,
  server,
}) => {
  const office = await officeOf(server);
  await signIn(page, DISPATCHER, { at: office.editor });
  await draftSaved(page);
  await goOffline(page);
  await editUnsent(page, 'Title', 'Made offline');
  await button(page, 'Back').click();
  await expect(waiting(page)).toBeVisible();
  await page.goto(office.editor);
  await expect(page.getByLabel('Title')).toHaveValue('Made offline');
  await button(page, 'Back').click();
  await openList(page);
  await page.reload();
  await expect(waiting(page)).toBeVisible();

  await office.changeCover({ haulier: 'Their haulier' });
  await page.context().setOffline(false);
  await office.cover().toMatchObject({ title: 'Made offline', haulier: 'Their haulier' });
  await expect(waiting(page)).toBeHidden();
});

test('a clash stays on the list until it is decided', async ({ page, server }) => {
  const office = await officeOf(server);
  await signIn(page, DISPATCHER, { at: office.editor });
  await draftSaved(page);
  await cutDrafts(page);
  await editUnsent(page, 'Title', 'Mine');
  await button(page, 'Back').click();
  await openList(page);
  await expect(page.getByRole('table')).toContainText('Edits wait');
  await office.changeCover({ title: 'Theirs', haulier: 'Their haulier' });
  await restoreDrafts(page);
  await expect(page.getByText('has changed the same fields')).toBeVisible();
  await page.reload();
  await button(page, 'Decide').click();
  await expect(page.getByRole('dialog')).toContainText(
    /kept.*Haulier.*both.*Title.*Mine: Mine.*Theirs: Theirs/,
  );
  await office.cover().toMatchObject({ title: 'Theirs' });
  await button(page, 'Keep mine for these').click();
  await office.cover().toMatchObject({ title: 'Mine', haulier: 'Their haulier' });
  await button(page, 'Back').click();
  await openList(page);
  await expect(page.getByRole('table')).not.toContainText('Edits wait');
});

test("another tab's edits hold up the release, and are sent when that tab is closed", async ({
  page,
  context,
  server,
}) => {
  const office = await officeOf(server);
  await signIn(page, DISPATCHER, { at: office.editor });
  await draftSaved(page);
  const second = await context.newPage();
  await second.goto(office.editor);
  await draftSaved(second);
  await context.route('**/draft', (route) =>
    route.request().frame().page() === second ? route.abort() : route.continue(),
  );
  await editUnsent(second, 'Haulier', 'Second tab');
  await page.getByLabel('Title').fill('First tab');
  await office.cover().toMatchObject({ title: 'First tab' });
  const release = await tryRelease(page);
  await expect(page.getByText('The editor in another tab has them')).toBeVisible();
  await expect(release).toBeDisabled();

  await second.close();
  await office.cover().toMatchObject({ title: 'First tab', haulier: 'Second tab' });
  await release.click();
  await expect(page.getByRole('dialog')).toContainText('Haulier');
});

test('edits wait for their author, unseen by the next user, who cannot release past them', async ({
  page,
  server,
}) => {
  const office = await officeOf(server);
  const colleague = { email: 'second@demo.example', name: 'Second', role: 'dispatcher' };
  const { password } = await office.call('POST', '/company/users', colleague);
  await signIn(page, DISPATCHER, { at: office.editor });
  await draftSaved(page);
  await cutDrafts(page);
  await editUnsent(page, 'Title', 'Unsent');
  await button(page, 'Back').click();
  await expect(waiting(page)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('is sent when you sign in again');
  await button(page, 'Sign out').click();
  await expect(page.locator('input[autocomplete=email]')).toBeVisible();
  await restoreDrafts(page);

  await signIn(page, colleague.email, { at: office.editor, password });
  await expect(page.getByLabel('Title')).not.toHaveValue('Unsent');
  await expect(await tryRelease(page)).toBeDisabled();
  await expect(page.getByText('Another account left edits')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(page.locator('input[autocomplete=email]')).toBeVisible();
  await office.cover().not.toMatchObject({ title: 'Unsent' });

  await signIn(page, DISPATCHER);
  await office.cover().toMatchObject({ title: 'Unsent' });
});

test('over plain HTTP a condition is added and kept, and a refusal waits for a person', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    delete (Navigator.prototype as any).locks;
    delete (Crypto.prototype as any).randomUUID;
  });
  const call = await server.as(DISPATCHER);
  const { id } = await call('POST', '/permits');
  await signIn(page, DISPATCHER, { at: `/office/permits/${id}/edit?step=conditions` });
  await draftSaved(page);
  await cutDrafts(page);
  await button(page, 'Type a condition').click();
  await editUnsent(page, 'Official wording', 'Nur nachts.');
  await button(page, 'Back').click();
  await openList(page);
  await call('DELETE', `/permits/${id}`);
  await restoreDrafts(page);
  await expect(page.getByText('They could not be sent. This does not exist')).toBeVisible();
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(waiting(page)).toBeHidden();
});

test('what each release left in a browser is sent whole, and opens in the editor', async ({
  page,
  server,
}) => {
  const call = await server.as(DISPATCHER);
  const user = await call('GET', '/me');
  await signIn(page, DISPATCHER, { at: '/office/permits' });

  async function leave(format: number) {
    const { id } = await call('POST', '/permits');
    const file = new URL(`fixtures/unsent-draft-format-${format}.json`, import.meta.url);
    const text = (await readFile(file, 'utf8')).replace('USER', user.id).replace('PERMIT', id);
    const entry = JSON.parse(text);
    const store = () =>
      page.evaluate(async ({ key, value }) => {
        const opening = indexedDB.open('draft-backups');
        await new Promise((opened) => (opening.onsuccess = opened));
        const writing = opening.result.transaction('backups', 'readwrite');
        writing.objectStore('backups').put(value, key);
        await new Promise((written) => (writing.oncomplete = written));
      }, entry);
    const { vehicle, route, parts = [{ vehicle, route }], cover, conditions } = entry.value.draft;
    return { ...(await officeOf(server, id)), store, whole: { cover, parts, conditions } };
  }

  for (const format of [1, 2]) {
    const plain = await leave(format);
    await plain.store();
    await page.goto('/office/permits');
    await expect.poll(plain.draft).toMatchObject(plain.whole);

    const clashing = await leave(format);
    await clashing.changeCover({ title: 'Theirs' });
    await clashing.store();
    await page.goto(clashing.editor);
    await button(page, 'Keep mine for these').click();
    await expect.poll(clashing.draft).toMatchObject(clashing.whole);
  }
});
