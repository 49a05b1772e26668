import { revisionChanges } from '@/runtime/trip/revision-changes';
import { condition, planOf, routePoints } from './road';

test('lists what was added, changed and removed, but not what only a detour renumbered', () => {
  const [kept, slower, moved, gone] = ['kept', 'slower', 'moved', 'gone'].map((id, index) =>
    condition(id, 1_000 * (index + 1)),
  );
  const after = planOf(
    { ...kept, chainageM: 1_400 },
    { ...slower, speedLimitKmh: 5 },
    condition('moved', 3_050),
    condition('new', 5_000),
  );
  const changes = revisionChanges(planOf(kept, slower, moved, gone), after);
  expect(changes.conditions.map(({ kind, condition: { id } }) => `${id} ${kind}`)).toEqual([
    ...['slower changed', 'moved changed', 'new added', 'gone removed'],
  ]);
  expect(changes.routeChanged).toBe(false);
  const detour = routePoints.map((point) => (point.seq === 3 ? { ...point, lon: 11.01 } : point));
  expect(revisionChanges(after, { ...after, routePoints: detour }).routeChanged).toBe(true);
});
