import { distanceM, type ApprovedRoute, type Condition } from '@otn/domain';

type Revision = Pick<ApprovedRoute, 'routePoints' | 'conditions'>;

export interface ConditionChange {
  kind: 'added' | 'changed' | 'removed';
  condition: Condition;
  /** What a changed condition was. */
  was?: Condition;
}

const SAME_PLACE_M = 1;

const stretchM = ({ chainageM, endChainageM = chainageM }: Condition) => endChainageM - chainageM;

/** Compares places on the ground, since a detour shifts every chainage after it. */
const asksTheSame = (a: Condition, b: Condition) =>
  a.text === b.text &&
  a.category === b.category &&
  a.speedLimitKmh === b.speedLimitKmh &&
  !a.general === !b.general &&
  Math.abs(stretchM(a) - stretchM(b)) < SAME_PLACE_M &&
  (a.general || distanceM(a, b) < SAME_PLACE_M);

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
