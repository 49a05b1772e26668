import { measureRoute } from '@otn/domain';
import { androidPhone, PERMIT_ID } from '../trip/phone';
import { condition, fixAt, planOf } from '../trip/road';

const way = (fromM: number, toM: number, offsetM = 0) => ({
  routePoints: measureRoute([fixAt(fromM, 0, offsetM), fixAt(toM, 0, offsetM)]),
  maneuvers: [],
});

let phone;
let requestRoute;
beforeEach(async () => {
  phone = androidPhone();
  requestRoute = jest.fn();
  jest.doMock('@/api/route.api', () => ({ requestRoute }));
  jest.doMock('@/data/account/gate', () => ({ selectGate: () => phone.gate ?? 'open' }));
  // Signs in, with a permit that is not valid yet and so starts no trip.
  await phone.depart(planOf(), { validFrom: '2027-03-30' });
});
afterEach(() => jest.useRealTimers());

async function navigate(route, goal = {}) {
  requestRoute.mockResolvedValueOnce(route);
  const { startNavigation } = require('@/runtime/navigation/start-navigation');
  const started = startNavigation({
    label: 'Depot',
    to: route.routePoints[1],
    ...goal,
  });
  await phone.wait(100);
  await phone.stand(0, 1);
  await started;
}

test('on a locked phone the permit trip takes over, and its conditions are spoken', async () => {
  const permit = way(1_000, 3_000);
  phone.hold({ ...permit, roads: [], conditions: [{ ...condition('a', 1_600), chainageM: 600 }] });
  await navigate(way(0, 1_000), { trip: { permitId: PERMIT_ID, mode: 'escort' } });
  phone.locked = true;
  await phone.drive(0, 1_400);
  expect(phone.task).not.toBeNull();
  expect(phone.stored()).toMatchObject({ mode: 'escort', guidance: { status: 'onRoute' } });
  expect(phone.texts()).toContain('Auflage a.');
  expect(phone.texts()).not.toContain('You have arrived.');
});

test('on a locked phone a wrong turn gets one new route', async () => {
  await navigate(way(0, 3_000));
  phone.locked = true;
  requestRoute.mockImplementation(async () => way(500, 3_000, 80));
  await phone.drive(0, 500);
  await phone.drive(500, 3_000, { offsetM: 80 });
  expect(requestRoute).toHaveBeenCalledTimes(2);
  expect(phone.texts()).toContain('You have arrived.');
  expect(phone.task).toBeNull();
});

test('parked beside the road, the server is asked once and not again', async () => {
  await navigate(way(0, 3_000));
  requestRoute.mockImplementation(async () => way(400, 3_000));
  await phone.drive(0, 400);
  for (let second = 0; second < 60; second++) {
    await phone.deliver([fixAt(400, 0, 90)]);
    await phone.wait(1_000);
  }
  expect(requestRoute).toHaveBeenCalledTimes(2);
  expect(phone.texts()).not.toContain('Follow the new route.');
});

function correctHeight(heightM) {
  const { store } = phone.app;
  const truck = { ...store.getState().settings.truck, heightM };
  store.dispatch({ type: 'settings/settingsChanged', payload: { truck } });
  return phone.wait(5_000);
}
const navigation = () => require('@/runtime/navigation/navigation').activeNavigation.get();

test('a corrected height gets a new way at once, also at standstill', async () => {
  await navigate(way(0, 3_000));
  requestRoute.mockResolvedValue(way(0, 5_000));
  await correctHeight(4.3);
  expect(requestRoute.mock.calls.map(([{ options }]) => options.heightM)).toEqual([4, 4.3]);
  expect(navigation().status.get().vehicle.heightM).toBe(4.3);
  expect(navigation().guidance.view().remainingM).toBeGreaterThan(4_900);
});

test('with no way for a corrected height, the old one is not guided on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await navigate(way(0, 3_000));
  requestRoute.mockRejectedValue(new Error('no way'));
  await correctHeight(4.3);
  expect(navigation()).toBeNull();
  expect(phone.texts().join()).toContain('No way was found for the changed vehicle.');
});

test('a height of 0.4 m is taken for a slip', () => {
  const { draftOf, optionsOf } = require('@/features/navigation/services/route-options');
  const draft = draftOf(phone.app.store.getState().settings.truck);
  expect(optionsOf(draft)).toBeDefined();
  expect(optionsOf({ ...draft, heightM: 0.4 })).toBeUndefined();
});

test('a way of no length ends at once', async () => {
  await navigate(way(0, 0));
  await phone.stand(0, 5);
  expect(phone.texts()).toEqual(['You have arrived.']);
});

test('signing out ends navigation and lets go of the receiver', async () => {
  await navigate(way(0, 3_000));
  phone.gate = 'signedOut';
  await phone.drive(0, 60);
  expect(phone.task).toBeNull();
});

test("a transport is routed by the larger of the approved and the driver's figures", () => {
  const { transportOptions } = require('@/runtime/navigation/routed-vehicle');
  const approved = { lengthM: 20, widthM: 3, heightM: 4, totalWeightT: 38, axles: [{ loadT: 9 }] };
  const edited = { ...approved, widthM: 2.8, heightM: 4.3, axles: [{ loadT: 11 }] };
  const avoid = { avoidMotorways: false, avoidTolls: true };
  expect(transportOptions([approved, edited], avoid)).toEqual({ ...edited, widthM: 3, ...avoid });
});
