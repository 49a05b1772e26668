import type { Condition } from '../schemas/route';
import { type ListedRule, type Rule, RULE_KINDS } from '../schemas/rule';

export type Ruled = Pick<Condition, 'rules' | 'speedLimitKmh'>;

/** Equal for rules that ask the same, whatever the order of their fields. */
export const ruleKey = (rule: Rule): string =>
  JSON.stringify(rule, [...Object.keys(rule), 'from', 'to'].sort());

export const inRuleOrder = <Listed extends Rule>(rules: readonly Listed[]): Listed[] =>
  [...rules].sort((a, b) => RULE_KINDS.indexOf(a.kind) - RULE_KINDS.indexOf(b.kind));

/** All that a condition asks, its speed limit included, in the order of `RULE_KINDS`. */
export function rulesOf({ rules = [], speedLimitKmh: kmh }: Ruled): Rule[] {
  return inRuleOrder<Rule>(kmh === undefined ? rules : [...rules, { kind: 'speedLimit', kmh }]);
}

export function withRules<Holder extends Ruled>(condition: Holder, all: readonly Rule[]): Holder {
  const { speedLimitKmh: _replaced, ...rest } = condition;
  const limit = all.find((rule) => rule.kind === 'speedLimit');
  const rules = inRuleOrder(all.filter((rule): rule is ListedRule => rule.kind !== 'speedLimit'));
  return { ...rest, rules, ...(limit && { speedLimitKmh: limit.kmh }) } as Holder;
}

export const rulesKey = (condition: Ruled): string => rulesOf(condition).map(ruleKey).sort().join();
