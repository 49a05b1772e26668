import { expect, test } from 'vitest';
import { createRouter } from '../../src/geo/routing/router';
import { RoutingError } from '../../src/geo/routing/routing-error';
import { startTestServer } from '../support';
import { ok, outcome, revise, tripRecord } from '../support/samples';

const { context, permitId, signIn } = await startTestServer();

test('with the router away, planning and releasing wait while driving goes on', async () => {
  const office = await signIn('dispatcher');
  const { routePoints } = ok(await office.get(`/permits/${permitId}/bundle`));
  const plan = () => office.post('/route/leg', { from: routePoints[0], to: routePoints.at(-1) });
  const { router, valhalla } = context.region;

  const working = { ...router };
  context.region.valhalla = () => Promise.reject(new RoutingError('unavailable'));
  Object.assign(router, createRouter(context.region.valhalla));
  expect(outcome(await plan())).toBe('503 unavailable');
  expect(outcome(await revise(office, permitId))).toBe('503 unavailable');
  expect(ok(await office.get(`/permits/${permitId}/bundle`)).permit.revision).toBe(1);
  expect(outcome(await office.post('/trips', tripRecord(permitId)))).toBe('204');

  Object.assign(router, working);
  context.region.valhalla = valhalla;
  expect(outcome(await plan())).toBe('200');
  expect(ok(await revise(office, permitId)).revision).toBe(2);
});
