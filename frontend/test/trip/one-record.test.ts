import { summariseTrip } from '@otn/domain';
import { formatsFor } from '@/i18n/formats';
import { androidPhone } from './phone';
import { condition, planOf } from './road';

let phone;
beforeEach(() => (phone = androidPhone()));
afterEach(() => jest.useRealTimers());

const summary = () => summariseTrip(phone.stored().events, phone.stored().conditions);
async function end() {
  phone.app.activeTrip.get().guidance.command('end');
  await phone.wait(1_000);
}

test('the summary quotes the words that were spoken, not those of a later revision', async () => {
  const [passed, removed] = [condition('a', 400), condition('b', 600)];
  await phone.depart(planOf(passed, removed));
  await phone.drive(0, 800);
  await phone.stand(800, 3);
  const revised = planOf({ ...passed, text: 'Neue Worte.' });
  phone.hold(revised, { revision: 2 });
  phone.app.activeTrip.get().takeRevision(2, revised);
  await end();
  const spoken = summary().conditions.filter(({ heard }) => heard);
  expect(spoken.map((outcome) => outcome.condition.text)).toEqual(['Auflage a.', 'Auflage b.']);
  expect(summary().joined).toBeNull();
});

test('the summary says where an escort joined', async () => {
  await phone.depart(planOf(condition('a', 400)), { mode: 'escort' });
  await phone.drive(2_000, 2_400);
  await end();
  expect(summary().joined.chainageM).toBeCloseTo(2_100, -2.5);
});

test('a driver whose session was ended hears it once, and guidance goes on', async () => {
  await phone.depart(planOf(condition('a', 900)));
  await phone.drive(0, 100);
  phone.app.store.dispatch({ type: 'account/sessionRefused' });
  await phone.drive(100, 900);
  expect(phone.texts().filter((text) => text.includes('You were signed out'))).toHaveLength(1);
  expect(phone.texts()).toContain('Auflage a.');
});

test("a record is shown by the permit's clock, and its places in the user's units", () => {
  const { timeSince, place } = formatsFor('en', 'imperial', 'Europe/Vilnius');
  const start = '2027-01-11T20:00:00Z';
  expect(timeSince('2027-01-11T21:30:00Z', start)).toBe('23:30');
  expect(timeSince('2027-01-11T22:30:00Z', start)).toBe('12 Jan 2027, 00:30');
  expect(place(1_000)).toBe('0.62\u00a0mi');
});
