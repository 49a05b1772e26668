import { measureRoute } from '@otn/domain';
import { androidPhone, PERMIT_ID } from './phone';
import { condition, fixAt, planOf } from './road';

let phone;
beforeEach(async () => {
  phone = androidPhone();
  jest.doMock('@/api/route.api', () => ({ requestRoute: jest.fn(() => new Promise(() => {})) }));
  jest.doMock('@/data/account/gate', () => ({ selectGate: () => 'open' }));
  // Signs in, with a permit that is not valid yet and so starts no trip.
  await phone.depart(planOf(), { validFrom: '2027-03-30' });
});
afterEach(() => jest.useRealTimers());

/** The permit runs north from 1,000 m of the road. The way to its start has these corners. */
async function navigate(...corners: [atM: number, rightM: number][]) {
  const routePoints = measureRoute([fixAt(1_000, 0), fixAt(4_000, 0)]);
  const conditions = [{ ...condition('a', 1_600), chainageM: 600 }];
  phone.hold({ routePoints, maneuvers: [], roads: [], conditions });
  const way = measureRoute(corners.map(([atM, rightM]) => fixAt(atM, 0, rightM)));
  const { Navigation } = require('@/runtime/navigation/navigation');
  const goal = { label: '', to: way.at(-1), trip: { permitId: PERMIT_ID, mode: 'escort' } };
  const asked = { from: way[0], options: phone.app.store.getState().settings.escortVehicle };
  const navigation = new Navigation(goal, { routePoints: way, maneuvers: [] }, asked);
  navigation.start();
  await phone.wait(100);
  return navigation;
}

/** South on the other carriageway, past the start, to turn round 650 m beyond it. */
const fromTheNorth = () => navigate([1_400, -10], [350, -10], [350, 0], [1_000, 0]);

async function driveSouth(fromM: number, toM: number) {
  for (let atM = fromM; atM >= toM; atM -= 20) {
    await phone.deliver([{ ...fixAt(atM, 20, -10), headingDeg: 180 }]);
    await phone.wait(1_000);
  }
}

test('whoever comes from the other direction and parks on the start begins the trip', async () => {
  await fromTheNorth();
  await driveSouth(1_400, 1_020);
  await phone.stand(1_000, 5);
  await phone.drive(1_005, 1_400, { speedMps: 10 });
  expect(phone.stored().guidance.status).toBe('onRoute');
  expect(phone.texts()).toContain('Auflage a.');
  expect(phone.texts().filter((text) => text.startsWith('Warning'))).toEqual([]);
});

test('passing the start the other way is still the way there', async () => {
  await fromTheNorth();
  await driveSouth(1_400, 800);
  expect(phone.stored()).toBeNull();
});

test('on a way that runs along the approved route, joining is offered and takes one tap', async () => {
  const navigation = await navigate([2_000, 0], [3_000, 0], [3_000, 500], [1_000, 500], [1_000, 0]);
  await phone.drive(2_000, 2_400);
  expect(phone.stored()).toBeNull();
  expect(navigation.status.get().joinAtM).toBeCloseTo(1_380, -1);

  navigation.joinHere();
  await phone.stand(2_400, 3);
  expect(phone.stored().guidance.status).toBe('onRoute');
});
