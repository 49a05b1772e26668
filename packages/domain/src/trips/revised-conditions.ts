import * as z from 'zod';
import { rulesKey } from '../conditions/rule-list';
import { distanceM } from '../geometry/chainage';
import { conditionSchema, type Condition } from '../schemas/route';

/** On a trip over several revisions, one ID has a version for each revision that changed it. */
export const revisedConditionSchema = conditionSchema.extend({
  /** The first of the trip's revisions that states it so. */
  revision: z.int().optional(),
});
export type RevisedCondition = z.infer<typeof revisedConditionSchema>;

const SAME_PLACE_M = 1;

const stretchM = ({ chainageM, endChainageM = chainageM }: Condition) => endChainageM - chainageM;

/** Compares places on the ground, since a detour shifts every chainage after it. */
export const asksTheSame = (a: Condition, b: Condition): boolean =>
  a.text === b.text &&
  a.category === b.category &&
  rulesKey(a) === rulesKey(b) &&
  !a.general === !b.general &&
  Math.abs(stretchM(a) - stretchM(b)) < SAME_PLACE_M &&
  (a.general || distanceM(a, b) < SAME_PLACE_M);

/** @param revisions the newest first, which is also the order of the result */
export function revisedConditions(
  revisions: readonly { revision: number; conditions: readonly Condition[] }[],
): RevisedCondition[] {
  const versions: RevisedCondition[] = [];
  const oldest = new Map<string, RevisedCondition>();
  for (const { revision, conditions } of revisions) {
    for (const condition of conditions) {
      const later = oldest.get(condition.id);
      if (later?.chainageM === condition.chainageM && asksTheSame(later, condition)) {
        later.revision = revision;
        continue;
      }
      versions.push({ ...condition, revision });
      oldest.set(condition.id, versions.at(-1)!);
    }
  }
  return versions;
}

/** Adds a trip's newest revision to the versions of its earlier ones. */
export const withNewestRevision = (
  versions: readonly RevisedCondition[],
  newest: { revision: number; conditions: readonly Condition[] },
) =>
  revisedConditions([
    newest,
    ...versions.map((version) => ({ revision: version.revision ?? 0, conditions: [version] })),
  ]);
