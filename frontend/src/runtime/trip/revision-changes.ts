import { asksTheSame, type ApprovedRoute, type Condition } from '@otn/domain';

type Revision = Pick<ApprovedRoute, 'routePoints' | 'conditions'>;

export interface ConditionChange {
  kind: 'added' | 'changed' | 'removed';
  condition: Condition;
  /** What a changed condition was. */
  was?: Condition;
}

export function revisionChanges(before: Revision, after: Revision) {
  const former = new Map(before.conditions.map((condition) => [condition.id, condition]));
  const conditions: ConditionChange[] = [];
  for (const condition of after.conditions) {
    const was = former.get(condition.id);
    former.delete(condition.id);
    if (!was) conditions.push({ kind: 'added', condition });
    else if (!asksTheSame(was, condition)) conditions.push({ kind: 'changed', condition, was });
  }
  for (const condition of former.values()) conditions.push({ kind: 'removed', condition });

  const routeChanged =
    before.routePoints.length !== after.routePoints.length ||
    before.routePoints.some(({ lat, lon }, index) => {
      const point = after.routePoints[index]!;
      return point.lat !== lat || point.lon !== lon;
    });
  return { routeChanged, conditions };
}
