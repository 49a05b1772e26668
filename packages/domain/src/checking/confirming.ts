import { checksOf } from '../drafting/checks';
import { removePart } from '../drafting/parts';
import { hasPlace, unplacedCondition } from '../drafting/placing';
import { LIMITS } from '../limits';
import { confirmRules, proposeFromWords } from '../proposing';
import type { Check } from '../schemas/checks';
import type { Draft } from '../schemas/draft';

export const isDoubted = ({ kind, doubts, line, place, change }: Check): boolean =>
  kind === 'leftover' || doubts.length > 0 || !!line?.doubts.length || !!place?.doubt || !!change;

const KINDS: Check['kind'][] = ['cover', 'vehicle', 'route', 'condition', 'leftover', 'contact'];

/** Doubts come first. Routes go before conditions, whose places move when a line is mended. */
export function inCheckingOrder(draft: Draft): Check[] {
  const rank = (check: Check) => KINDS.indexOf(check.kind) + (isDoubted(check) ? 0 : KINDS.length);
  return checksOf(draft).sort((a, b) => rank(a) - rank(b));
}

/** For "22 of 22 placed". General conditions have no place, and do not count. */
export function placedCount({ conditions }: Draft) {
  const bound = conditions.filter(({ general }) => !general);
  return { placed: bound.filter(hasPlace).length, of: bound.length };
}

/** Ends a check and changes nothing else: a removed item stays, and a contact is left out. */
export const dismissCheck = (draft: Draft, { id }: Check): Draft => ({
  ...draft,
  checks: draft.checks.map((check) => (check.id === id ? { ...check, done: true } : check)),
});

/** A person agrees with what was read, with a condition's rules, or that the permit dropped it. */
export function confirmCheck(draft: Draft, check: Check): Draft {
  const done = dismissCheck(draft, check);
  const isRemoved = check.change === 'removed' && !check.done;
  if (isRemoved && check.kind === 'route') return removePart(done, check.partIds![0]!);
  const conditions = done.conditions.flatMap((condition) => {
    if (condition.id !== check.conditionId) return condition;
    return isRemoved ? [] : confirmRules(condition);
  });
  return { ...done, conditions };
}

/** Text that the reader passed over becomes a condition, which waits for its place and its check. */
export function leftoverAsCondition(
  draft: Draft,
  check: Check,
  id: string,
  language: string,
): Draft {
  const { words = '', ...rest } = check;
  const text = words.slice(0, LIMITS.conditionChars);
  const sourcePage = check.source[0]?.page;
  const condition = unplacedCondition({
    id,
    text,
    language,
    sourcePage,
    ...proposeFromWords(text),
  });
  const own: Check = {
    ...rest,
    kind: 'condition',
    conditionId: id,
    doubts: ['noPlace'],
    done: false,
  };
  return {
    ...draft,
    conditions: [...draft.conditions, condition],
    checks: draft.checks.map((each) => (each.id === check.id ? own : each)),
  };
}
