import { expect, test, vi } from 'vitest';
import { createRouter } from '../../src/geo/routing/router';
import { RoutingError } from '../../src/geo/routing/routing-error';
import { startTestServer } from '../support';
import { ok, outcome, revise, tripRecord, withLongRoute } from '../support/samples';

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
  const longer = (draft) => withLongRoute(draft, 20_000, 1);
  expect(outcome(await revise(office, permitId, longer))).toBe('503 unavailable');
  expect(ok(await office.get(`/permits/${permitId}/bundle`)).permit.revision).toBe(1);
  expect(outcome(await office.post('/trips', tripRecord(permitId)))).toBe('204');

  Object.assign(router, working);
  context.region.valhalla = valhalla;
  expect(outcome(await plan())).toBe('200');
  expect(ok(await revise(office, permitId)).revision).toBe(2);
});

test('a release asks the router nothing about a line that was just rehearsed', async () => {
  const office = await signIn('dispatcher');
  const stored = ok(await office.get(`/permits/${permitId}/draft`)).draft;
  const draft = withLongRoute(stored, 1_500, 1);
  const asked = vi.spyOn(context.region, 'valhalla');
  const rehearsed = ok(
    await office.post('/route/guidance', { points: draft.parts[0].route.legs[0].points }),
  );
  expect(asked).toHaveBeenCalled();
  asked.mockClear();
  ok(await revise(office, permitId, () => draft));
  expect(asked).not.toHaveBeenCalled();
  expect(ok(await office.get(`/permits/${permitId}/bundle`))).toMatchObject(rehearsed);
});
