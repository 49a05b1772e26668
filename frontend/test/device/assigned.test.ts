import { setUpFleet } from './fleet';

const fleet = setUpFleet();

test('an assigned permit stays on the device when 500 others are newer', async () => {
  const { app } = await fleet.signedInPhone();
  const path = `/permits/${fleet.permitId}/drivers/${app.state().account.user.id}`;
  await fleet.office('PUT', path, { assigned: true });
  for (let round = 0; round < 20; round++) {
    await Promise.all(Array.from({ length: 25 }, () => fleet.office('POST', '/permits', {})));
  }
  await app.refreshPermits();
  const { byId } = app.state().permits;
  expect(Object.keys(byId)).toHaveLength(501);
  expect(byId[fleet.permitId].assignedTo).toHaveLength(1);
}, 120_000);
