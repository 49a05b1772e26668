import {
  inspectionSchema,
  measureRoute,
  placeAt,
  routeLengthM,
  truckRouteSchema,
} from '@otn/domain';
import { expect, test } from 'vitest';
import { toLatLon } from '../../src/geo/practice/sketch';
import { corner } from '../../src/geo/practice/town';
import { startTestServer } from '../support';
import { truck } from './fixtures';

const { signIn } = await startTestServer();
const [driver, dispatcher] = [await signIn('driver'), await signIn('dispatcher')];
const overOldBridge = { from: toLatLon(corner(-3, -1)), to: toLatLon(corner(-3, 1)) };

test('POST /route answers with a measured line and its turns', async () => {
  const answer = await driver.post('/route', { ...overOldBridge, options: truck() });
  const { lengthM, maneuvers } = truckRouteSchema.parse(answer.json());
  expect(lengthM).toBeGreaterThan(1000);
  expect(maneuvers).toContainEqual(expect.objectContaining({ kind: 'left', road: 'B 700' }));
});

test.each([
  [422, 'overWeight', { options: truck({ totalWeightT: 45 }) }],
  [422, 'overSize', { options: truck({ heightM: 12 }) }],
  [422, 'outsideMap', { to: { lat: 48, lon: 11 } }],
  [422, 'noRoute', { to: toLatLon([-2000, 560]), options: truck({ avoidTolls: true }) }],
  [400, 'invalid', { options: { ...truck(), heightM: -4 } }],
])('POST /route says why not: %i %s', async (status, code, changes) => {
  const answer = await driver.post('/route', { ...overOldBridge, options: truck(), ...changes });
  expect([answer.statusCode, answer.json().code]).toEqual([status, code]);
});

test("a dispatcher's leg crosses the weak bridge, and the inspection of a dense line lists it", async () => {
  const leg = measureRoute((await dispatcher.post('/route/leg', overOldBridge)).json().points);
  const points = Array.from({ length: 40_000 }, (_, index) => {
    const { lat, lon } = placeAt(leg, (routeLengthM(leg) * index) / 39_999);
    return { lat, lon };
  });
  const answer = await dispatcher.post('/route/inspect', {
    points,
    vehicle: { totalWeightT: 120 },
  });
  const { roads, exceeded } = inspectionSchema.parse(answer.json());
  expect(roads).toEqual([
    { name: 'Bahnhofstraße', fromM: 0, toM: expect.closeTo(routeLengthM(leg), 0) },
  ]);
  expect(exceeded).toMatchObject([{ kind: 'weight', limit: 12 }]);
});

test('a driver gets no way that ignores limits', async () => {
  expect((await driver.post('/route/leg', overOldBridge)).statusCode).toBe(403);
});
