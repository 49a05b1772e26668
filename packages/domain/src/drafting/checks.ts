import type { Check } from '../schemas/checks';
import type { Draft } from '../schemas/draft';

/** A deleted condition's or part's check stays in the draft for an undo, but no longer counts. */
export function checksOf({ checks, conditions, parts }: Draft): Check[] {
  const ids = new Set([...conditions, ...parts].map(({ id }) => id));
  return checks.filter(({ conditionId, partIds }) =>
    conditionId ? ids.has(conditionId) : (partIds?.some((id) => ids.has(id)) ?? true),
  );
}

/** Of two dispatchers' checks, one is done once either has done it, and gone once either read a new PDF. */
export function mergeChecks(base: Check[], mine: Check[], theirs: Check[]): Check[] {
  const [was, my, their] = [base, mine, theirs].map(
    (checks) => new Map(checks.map((check) => [check.id, check])),
  ) as [Map<string, Check>, Map<string, Check>, Map<string, Check>];
  return [...new Map([...my, ...their])].flatMap(([id, check]) => {
    if (!was.has(id)) return check;
    if (!my.has(id) || !their.has(id)) return [];
    return my.get(id)!.done === was.get(id)!.done ? check : my.get(id)!;
  });
}
