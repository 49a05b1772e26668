import { tripRecordSchema } from '@otn/domain';
import { androidPhone, PERMIT_ID, START_MS } from './phone';
import { condition, fixAt, planOf } from './road';

let phone;
beforeEach(() => {
  phone = androidPhone();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

const bridge = condition('a', 1_000);
const heardAtM = (text: string, speedMps = 20) =>
  ((phone.heard.find((heard) => heard.text.startsWith(text)).atMs - START_MS) / 1000) * speedMps;
const sentEvents = () => phone.records.flatMap(({ events }) => events);

test('a trip runs from its foreground service to arrival, and leaves a whole record', async () => {
  await phone.depart(planOf(condition('g', 0, { general: true, category: 'other' }), bridge));
  expect(phone.task).toMatchObject({
    accuracy: 6,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Guidance is running' },
  });
  await phone.wait(4_000);
  await phone.drive(0, 6_000);
  expect(phone.heard.map(({ text, language }) => `${language}: ${text}`)).toEqual([
    "en: General condition. Read the permit's words.",
    'de: Auflage g.',
    'en: You are on the approved route. Guidance has begun.',
    "en: In 300 metres, bridge. Read the permit's words.",
    'de: Auflage a.',
    'en: In 50 metres, bridge.',
    'de: Auflage a.',
    'en: You have arrived.',
  ]);
  await phone.wait(2_000);
  expect(phone.task).toBeNull();
  expect(phone.audio).toContainEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(phone.audio.at(-1).interruptionMode).toBe('mixWithOthers');

  phone.records.forEach((record) => tripRecordSchema.parse(record));
  expect(phone.records.at(-1)).toMatchObject({
    state: 'finished',
    announcedConditionIds: ['g', 'a'],
  });
  expect(sentEvents().map(({ seq }) => seq)).toEqual(phone.stored().events.map((_, seq) => seq));
});

test('a quiet minute writes a few times and sends two records, not one of each a fix', async () => {
  await phone.depart(planOf());
  await phone.drive(0, 200);
  const before = { writes: phone.writes, records: phone.records.length };
  const { scene } = phone.app.activeTrip.get().guidance;
  const { plan } = scene.get();
  await phone.drive(200, 1_400);
  expect(phone.writes - before.writes).toBeLessThanOrEqual(6);
  expect(phone.records.length - before.records).toBe(2);
  expect(scene.get().plan).toBe(plan);
  expect(phone.stored().events).toHaveLength(1);
  expect(jest.getTimerCount()).toBeLessThanOrEqual(3);
});

test('locked and in a tunnel, with timers frozen, a condition is spoken at its place', async () => {
  await phone.depart(planOf(bridge));
  phone.locked = true;
  await phone.drive(0, 400);
  await phone.wait(40_000);
  expect(phone.texts()).toContain('GPS is weak. Places are now estimated.');
  expect(Math.abs(heardAtM('In 300 metres, bridge.') - 700)).toBeLessThan(5);
  expect(Math.abs(heardAtM('In 50 metres, bridge.') - 950)).toBeLessThan(5);
  await phone.drive(1_200, 1_300);
  expect(phone.texts().at(-1)).toBe('GPS is back.');
});

test('locked and without the beat, it is spoken on the last fix before its place', async () => {
  await phone.depart(planOf(condition('a', 1_010)));
  phone.locked = true;
  phone.stopAudio();
  await phone.drive(0, 800);
  expect(heardAtM('In 310 metres, bridge.')).toBe(700);
});

test.each([100, 690, 710, 730, 750, 790, 950, 970, 1_010])(
  'killed at %i m, the task alone goes on, and nothing that was heard out is repeated',
  async (killedAtM) => {
    await phone.depart(planOf(bridge, condition('b', 1_600)));
    await phone.drive(0, killedAtM + 10);
    phone.locked = true;
    phone.launch();
    await phone.drive(killedAtM + 20, 1_700);
    const stages = sentEvents().filter(({ type }) => type === 'announced');
    expect(stages.map((event) => `${event.conditionId} ${event.stage}`)).toEqual([
      ...['a advance', 'a reminder', 'b advance', 'b reminder'],
    ]);
    const heardOut = (text) => phone.heard.filter((h) => h.ended && h.text === text).length;
    const cutReminder = killedAtM === 950 || killedAtM === 970;
    expect(heardOut('Auflage a.')).toBe(cutReminder ? 1 : 2);
    expect(heardOut('Auflage b.')).toBe(2);
    expect(phone.texts().filter((text) => /approved route|GPS/.test(text))).toHaveLength(1);
  },
);

test('of 120 fixes in one late batch, only what is still ahead is spoken', async () => {
  await phone.depart(planOf(bridge, condition('b', 2_800)));
  await phone.drive(0, 200);
  phone.locked = true;
  phone.stopAudio();
  const batch = Array.from({ length: 120 }, (_, second) => {
    if (second > 0) jest.setSystemTime(Date.now() + 1_000);
    return fixAt(200 + 20 * second, 20);
  });
  await phone.deliver(batch);
  await phone.wait(8_000);
  expect(phone.texts()).not.toContain('Auflage a.');
  expect(phone.texts()).toContain('Auflage b.');
});

test('at arrival the service stays up until the voice has said what it owes', async () => {
  const plan = planOf(condition('last', 5_990, { triggerBeforeM: 60 }));
  phone.utteranceMs = 4_000;
  await phone.depart(plan);
  await phone.drive(0, 6_000);
  expect(phone.stored().endedAt).not.toBeNull();
  expect(phone.task).not.toBeNull();
  await phone.wait(30_000);
  expect(phone.texts()).toContain('Auflage last.');
  expect(phone.task).toBeNull();
});

test('a task without a trip switches itself off', async () => {
  phone.task = {};
  phone.launch();
  await phone.deliver([fixAt(0, 0)]);
  expect(phone.task).toBeNull();
});

test('five long texts 30 m apart are all read out before their places, and the record says where', async () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const text = (id) => `Auflage ${id}: ${'Schritt fahren, '.repeat(10)}Ende.`;
  phone.utteranceMs = 4_000;
  await phone.depart(
    planOf(...ids.map((id, i) => condition(id, 2_000 + 30 * i, { text: text(id) }))),
  );
  await phone.drive(0, 2_200);
  const german = phone.heard.filter(({ language, ended }) => language === 'de' && ended);
  expect(german.map((heard) => heard.text).join(' ')).toBe(ids.map(text).join(' '));
  const delivered = sentEvents().filter(({ type }) => type === 'delivered');
  expect(delivered.map(({ conditionId }) => conditionId)).toEqual(ids);
  for (const [i, { fromM, chainageM }] of delivered.entries()) {
    expect(fromM).toBeLessThan(chainageM);
    expect(chainageM).toBeLessThan(2_000 + 30 * i);
  }
});

test('a missing voice is recorded as a failure, and the ID is still recorded', async () => {
  phone.voices = ['en-GB'];
  await phone.depart(planOf(bridge));
  await phone.drive(0, 900);
  expect(sentEvents().at(-1)).toMatchObject({ type: 'delivered', delivery: 'failed' });
  expect(phone.stored().announcedIds).toEqual(['a']);
});

test('a clock that is a minute fast does not read as lost GPS', async () => {
  await phone.depart(planOf(bridge));
  await phone.drive(0, 800, { clockAheadMs: 60_000 });
  expect(phone.app.activeTrip.get().guidance.view().gpsWeak).toBe(false);
  expect(phone.texts()).toContainEqual(expect.stringMatching(/^In 300 metres, bridge/));
});

test.each([
  ['transport', true],
  ['escort', false],
])('in %s mode the end of a stretch is spoken: %s', async (mode, isSpoken) => {
  const stretch = condition('a', 1_000, { endChainageM: 1_120, speedLimitKmh: 5 });
  await phone.depart(planOf(stretch), { mode });
  await phone.drive(0, 1_400);
  expect(phone.texts()).toContainEqual(
    expect.stringMatching(/bridge. At most 5 kilometres per hour, for 120 metres/),
  );
  expect(phone.texts()).toContain('Slow down to 5 kilometres per hour.');
  expect(phone.texts()).toContain('Too fast. Limit: 5 kilometres per hour.');
  expect(phone.texts().includes('End of the speed limit.')).toBe(isSpoken);
});

test('passing a limit without a stretch too fast is spoken', async () => {
  await phone.depart(planOf(condition('a', 1_000, { speedLimitKmh: 5 })));
  await phone.drive(0, 1_200);
  expect(sentEvents()).toContainEqual(expect.objectContaining({ type: 'overspeed' }));
  expect(phone.texts()).toContain('Too fast. Limit: 5 kilometres per hour.');
});

test.each(['vehicleProfile', 'vehicleEdit'])(
  'a stretch holds until the rear of a longer %s has left it',
  async (which) => {
    const plan = planOf(condition('a', 1_000, { endChainageM: 1_100 }));
    await phone.depart(plan);
    await phone.drive(0, 200);
    phone.hold(plan, { revision: 2 }, { [which]: { lengthM: 130 } });
    phone.app.activeTrip.get().takeRevision(2, plan);
    await phone.drive(200, 1_220);
    expect(phone.texts()).not.toContain('End of the bridge condition.');
    await phone.drive(1_220, 1_300);
    expect(phone.texts()).toContain('End of the bridge condition.');
  },
);

test('what a new revision announces is recorded after its taking', async () => {
  await phone.depart(planOf());
  await phone.drive(0, 800);
  phone.hold(planOf(bridge), { revision: 2 });
  const before = sentEvents().length;
  phone.app.activeTrip.get().takeRevision(2, planOf(bridge));
  expect(sentEvents().slice(before)).toMatchObject([
    { type: 'revisionTaken' },
    { type: 'announced' },
  ]);
  expect(phone.stored()).toMatchObject({ revision: 2, announcedIds: ['a'] });
});

test('a revision that is valid only from tomorrow is no leave to drive on', async () => {
  await phone.depart(planOf());
  await phone.drive(0, 100);
  phone.hold(planOf(), { revision: 2, validFrom: '2027-03-11' });
  await phone.stand(100, 5);
  phone.app.activeTrip.get().takeRevision(2, planOf());
  await phone.stand(100, 5);
  expect(phone.texts()).toContain('The permit is not valid yet. Stop safely.');
});

test('a start in mid-route joins by itself, and hears what is in force there', async () => {
  await phone.depart(planOf(bridge, condition('b', 2_000, { endChainageM: 4_000 })));
  await phone.drive(2_100, 2_900);
  expect(phone.texts()).toContainEqual(
    expect.stringMatching(/^In force here, bridge, for 1\.8 kilo/),
  );
  expect(phone.texts()).not.toContain('Auflage a.');
});

test('a new revision is spoken at once and only once, and is taken in place', async () => {
  await phone.depart(planOf(bridge));
  await phone.drive(0, 1_200);
  const revised = planOf(bridge, condition('new', 2_000));
  phone.hold(revised, { revision: 2 });
  await phone.drive(1_200, 1_260);
  expect(phone.texts().at(-1)).toBe('The permit has changed. Stop safely.');
  phone.launch();
  await phone.stand(1_260, 10);
  expect(phone.records.at(-1).revision).toBe(1);

  phone.app.activeTrip.get().takeRevision(2, revised);
  await phone.drive(1_260, 1_900);
  const times = (text) => phone.texts().filter((heard) => heard === text).length;
  expect(times('The permit has changed. Stop safely.')).toBe(1);
  expect(times('Auflage a.')).toBe(2);
  expect(times('Auflage new.')).toBe(1);
  expect(phone.records.at(-1)).toMatchObject({ revision: 2, state: 'onRoute' });
});

test('expiry at midnight and withdrawal are spoken, and guidance goes on', async () => {
  await phone.depart(planOf(bridge), { validTo: '2027-03-10' });
  await phone.stand(0, 3);
  jest.setSystemTime(Date.parse('2027-03-10T22:59:50Z'));
  await phone.stand(0, 5);
  expect(phone.texts().join()).not.toMatch(/expired/);
  await phone.drive(0, 200);
  expect(phone.texts()).toContain('The permit has expired. Stop safely.');
  phone.hold(planOf(bridge), { status: 'withdrawn' });
  await phone.drive(200, 800);
  expect(phone.texts()).toContain('The permit has been withdrawn. Stop safely.');
  expect(phone.texts()).toContain('Auflage a.');
});

test('after a night of rest, driving on resumes, checks the permit and offers the briefing', async () => {
  await phone.depart(planOf(condition('a', 500, { endChainageM: 3_000 })));
  await phone.drive(0, 1_000);
  await phone.stand(1_000, 5);
  phone.app.activeTrip.get().guidance.command('pause');
  await phone.stand(1_000, 3);
  jest.setSystemTime(Date.now() + 9 * 3_600_000);
  phone.heard.length = 0;
  await phone.stand(1_000, 3);
  await phone.drive(1_000, 1_400);
  expect(phone.texts()).toEqual([
    'Guidance resumes.',
    expect.stringMatching(/^In force here/),
    'Auflage a.',
  ]);
  expect(require('@/data/permits').refreshPermits).toHaveBeenCalled();
  expect(phone.stored().briefingUntilM).toBeGreaterThan(1_400);
});

test('an expired permit starts no trip, and ending before the start aborts one', async () => {
  expect(await phone.depart(planOf(), { validTo: '2027-03-09' })).toBe('expired');
  expect(phone.records).toEqual([]);
  phone.hold(planOf());
  expect(await phone.app.startTrip(PERMIT_ID, 'transport')).toBeNull();
  phone.app.activeTrip.get().guidance.command('end');
  expect(phone.records.at(-1)).toMatchObject({ state: 'aborted', endedAt: expect.any(String) });
});

test('guidance starts on GPS alone, without asking for network location', async () => {
  phone.hasNetworkLocation = false;
  await phone.depart(planOf());
  expect(phone.task).not.toBeNull();
});

test('leaving the route vibrates once', async () => {
  await phone.depart(planOf());
  await phone.drive(0, 400);
  expect(phone.vibrations).toEqual([]);
  await phone.drive(400, 800, { offsetM: 120 });
  expect(phone.vibrations).toEqual(['error']);
});
