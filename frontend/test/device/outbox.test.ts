import { DRIVER, pdfOf, setUpFleet, tripRecord } from './fleet';
import { md5, newDevice } from './phone';

const fleet = setUpFleet();
const onServer = () => fleet.office('GET', `/permits/${fleet.permitId}`);
const shown = (app: any) => app.selectPermitDetails(app.state(), fleet.permitId);
const waiting = (app: any) => [...app.state().outbox.records, ...app.state().outbox.edits];

function pick(device: any, bytes: Buffer) {
  device.files.set('picked', bytes);
  return {
    uri: `${device.home}/picked`,
    fileName: 'Lieferschein.pdf',
    mimeType: 'application/pdf',
  };
}

async function officeWritesNotes(value: string) {
  const base = (await onServer()).permit.notes;
  await fleet.office('PUT', `/permits/${fleet.permitId}/notes`, { value, base });
}

test.each([
  ['killed', 'killAt'],
  ['disconnected', 'cutAt'],
])(
  '%s at every step of a sync, nothing is lost or doubled',
  async (_name, fault) => {
    const { device } = await fleet.signedInPhone();
    let step = 1;
    for (let isOver = false; !isOver; step++) {
      const name = `${fault}-${step}`;
      const bytes = pdfOf(1_000, name);
      const offline = await fleet.boot(device);
      offline.life.cutAt = 0;
      await offline.saveNotes(fleet.permitId, 'first');
      await offline.saveNotes(fleet.permitId, name);
      await offline.saveContact(fleet.permitId, {
        id: name,
        role: '',
        label: name,
        phone: '+4930123456',
      });
      await offline.addDocument(fleet.permitId, 'own', pick(device, bytes));
      offline.queueTripRecord(tripRecord(fleet.permitId, name, 1, [0, 1]));
      offline.queueTripRecord(tripRecord(fleet.permitId, name, 2, [2]));
      await offline.sendOutbox();
      await offline.saved();
      offline.life.killAt = 0;

      const troubled = await fleet.boot(device);
      troubled.life[fault] = step;
      await troubled.sendOutbox();
      await troubled.saved().catch(() => {});
      isOver = troubled.life.steps < step;
      troubled.life.killAt = 0;

      const app = await fleet.boot(device);
      await app.sendOutbox();
      await app.saved();
      expect(waiting(app)).toEqual([]);
      const { permit, contacts, documents } = await onServer();
      expect(permit.notes).toBe(name);
      expect(contacts.filter(({ id }: any) => id === name)).toHaveLength(1);
      expect(documents.filter((document: any) => document.md5 === md5(bytes))).toHaveLength(1);
      const { trip, events } = await fleet.office('GET', `/trips/${name}`);
      expect([trip.progressM, events.map(({ seq }: any) => seq)]).toEqual([200, [0, 1, 2]]);
      expect(shown(app).permit.notes).toBe(name);
    }
    expect(step).toBeGreaterThan(12);
  },
  240_000,
);

test('an edit shows at once, waits offline, and is tried again by itself', async () => {
  const { app } = await fleet.signedInPhone();
  app.life.cutAt = 0;
  await app.saveNotes(fleet.permitId, 'Gate 3');
  await app.sendOutbox();
  expect([shown(app).permit.notes, waiting(app).length]).toEqual(['Gate 3', 1]);
  app.life.cutAt = Infinity;
  jest.runOnlyPendingTimers();
  await new Promise<void>((resolve) =>
    app.watch(
      (state: any) => state.outbox.edits.length,
      (n: number) => n || resolve(),
    ),
  );
  expect((await onServer()).permit.notes).toBe('Gate 3');
});

test.each([
  ['retryItem', 'from the cab'],
  ['discardEdit', 'from the office'],
])('a conflict is kept until the driver decides: %s', async (decide, notes) => {
  await officeWritesNotes('before');
  const { app } = await fleet.signedInPhone();
  await officeWritesNotes('from the office');
  await app.saveNotes(fleet.permitId, 'from the cab');
  await app.sendOutbox();
  const [item] = waiting(app);
  expect(item.refusal).toEqual({ code: 'conflict', current: 'from the office' });
  app[decide](item.id);
  await app.sendOutbox();
  await app.refreshPermit(fleet.permitId);
  expect([(await onServer()).permit.notes, shown(app).permit.notes]).toEqual([notes, notes]);
});

test.each([
  ['retryItem', 'third from the cab'],
  ['discardEdit', 'from the office'],
])('a conflict covers the edits made after it: %s', async (decide, notes) => {
  await officeWritesNotes('before');
  const { app } = await fleet.signedInPhone();
  await officeWritesNotes('from the office');
  for (const which of ['first', 'second', 'third']) {
    await app.saveNotes(fleet.permitId, `${which} from the cab`);
    await app.sendOutbox();
  }
  const [item] = waiting(app);
  expect(app.withLaterEdits(item, waiting(app)).at(-1).value).toBe('third from the cab');
  app[decide](item.id);
  await app.sendOutbox();
  expect([(await onServer()).permit.notes, waiting(app)]).toEqual([notes, []]);
});

test('a refused item neither blocks the rest nor vanishes, not even when storage is freed', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.addDocument(fleet.permitId, 'own', pick(device, Buffer.from('not a document')));
  await app.saveNotes(fleet.permitId, 'behind the refused one');
  await app.sendOutbox();
  await app.removeAllOffline();
  expect((await onServer()).permit.notes).toBe('behind the refused one');
  const [item, ...others] = waiting(await fleet.boot(device));
  expect([item.refusal.code, others]).toEqual(['fileType', []]);
  expect(await app.openDocument(item.document)).toContain(item.document.id);
});

test('an edit that cannot be stored is refused, not pretended', async () => {
  const { app } = await fleet.signedInPhone();
  app.life.isStorageFull = true;
  await expect(app.saveNotes(fleet.permitId, 'never stored')).rejects.toThrow('storageFull');
  expect(app.state().storage.isFailing).toBe(true);
  expect(shown(app).permit.notes).not.toBe('never stored');
});

test('days of events wait in entries that Android can read, and all arrive', async () => {
  const { device, app } = await fleet.signedInPhone();
  app.life.cutAt = 0;
  const seqs = Array.from({ length: 30_000 }, (_, seq) => seq);
  app.queueTripRecord(tripRecord(fleet.permitId, 'long', 1, seqs));
  await app.saved();
  await (await fleet.boot(device)).sendOutbox();
  expect((await fleet.office('GET', '/trips/long')).events).toHaveLength(30_000);
});

test('unsent records survive sign-out, hidden from the next user, and go out with their own', async () => {
  const { device, app } = await fleet.signedInPhone();
  await app.downloadForOffline(fleet.permitId);
  app.life.cutAt = 0;
  app.queueTripRecord(tripRecord(fleet.permitId, 'left-behind', 1, [0]));
  await app.signOut();
  expect([...device.files.keys()]).toEqual([]);

  const shared = await fleet.boot(newDevice(device));
  await shared.signIn({ ...DRIVER, email: 'escort@partner.example' });
  await shared.sendOutbox();
  expect(JSON.stringify(shared.state())).not.toContain(fleet.permitId);
  await expect(fleet.office('GET', '/trips/left-behind')).rejects.toThrow('404');

  await shared.signOut();
  await shared.signIn(DRIVER);
  await shared.sendOutbox();
  expect((await fleet.office('GET', '/trips/left-behind')).events).toHaveLength(1);
});
