import { ruleKey, rulesKey, rulesOf, withRules } from '../conditions/rule-list';
import type { DraftCondition } from '../schemas/draft';
import type { Rule, RuleKind } from '../schemas/rule';
import { plainText } from './clauses';
import { proposeFromWords, readWords, REPEATABLE } from './propose';
import { speedsIn } from './read-figures';

type Worded = Pick<
  DraftCondition,
  'text' | 'category' | 'rules' | 'speedLimitKmh' | 'rulesConfirmed'
>;

/** FNV-1a of the words and rules. Whatever changes either, by whichever way, undoes a confirmation. */
function fingerprint(condition: Worded): string {
  let hash = 0x811c9dc5;
  for (const letter of `${plainText(condition.text)}\n${rulesKey(condition)}`) {
    hash = Math.imul(hash ^ letter.codePointAt(0)!, 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/** A person has compared the rules with the words. */
export const confirmRules = <Condition extends Worded>(condition: Condition): Condition => ({
  ...condition,
  rules: condition.rules ?? [],
  rulesConfirmed: fingerprint(condition),
});

export const rulesAreConfirmed = (condition: Worded): boolean =>
  condition.rulesConfirmed === fingerprint(condition);

const except = (rules: Rule[], others: Rule[]) => {
  const keys = new Set(others.map(ruleKey));
  return rules.filter((rule) => !keys.has(ruleKey(rule)));
};

/** Where rules and words part. */
export interface RuleDifferences {
  /** The words say so, and the rules do not. */
  missing: Rule[];
  /** The rules say so, and nothing of the kind was found in the words. */
  unfounded: Rule[];
  unclear: RuleKind[];
}

export function ruleDifferences(condition: Worded): RuleDifferences {
  const { rules: said, unclear } = readWords(condition.text);
  const rules = rulesOf(condition);
  return { missing: except(said, rules), unfounded: except(rules, said), unclear };
}

/**
 * Whether a person has to confirm a condition before it is released. One from before there were
 * rules had its limit set by a person, which only another speed in the words puts in doubt.
 */
export function needsConfirming(condition: Worded): boolean {
  const { rules, speedLimitKmh, text } = condition;
  if (rules) return !rulesAreConfirmed(condition);
  if (speedLimitKmh === undefined) return false;
  const said = speedsIn(plainText(text));
  return said.length > 0 && !said.includes(speedLimitKmh);
}

/** `rulesDiffer` needs a look at that one condition; `rulesUnconfirmed` are just as proposed. */
export type RulesDoubt = 'rulesUnconfirmed' | 'rulesDiffer';

function doubtOf(condition: Worded): RulesDoubt | null {
  if (!needsConfirming(condition)) return null;
  const differs = Object.values(ruleDifferences(condition)).some(({ length }) => length > 0);
  return differs ? 'rulesDiffer' : 'rulesUnconfirmed';
}

const doubts = new WeakMap<Worded, RulesDoubt | null>();

/** What kind of look a condition's rules need. The editor asks for all at each key press. */
export function rulesDoubt(condition: Worded): RulesDoubt | null {
  if (!doubts.has(condition)) doubts.set(condition, doubtOf(condition));
  return doubts.get(condition)!;
}

/** Adds rules, each in place of one that it contradicts. */
function addRules<Condition extends Worded>(condition: Condition, added: Rule[]): Condition {
  const replaced = new Set(
    added.map(({ kind }) => kind).filter((kind) => !REPEATABLE.includes(kind)),
  );
  const kept = except(rulesOf(condition), added).filter(({ kind }) => !replaced.has(kind));
  return withRules(condition, [...kept, ...added]);
}

/** Adds what the words say and the rules lack, in place of other rules of those kinds. */
export function takeFromWords<Condition extends Worded>(condition: Condition): Condition {
  const { missing, unfounded } = ruleDifferences(condition);
  const replaced = unfounded.filter(({ kind }) => missing.some((rule) => rule.kind === kind));
  return withRules(condition, [...except(rulesOf(condition), replaced), ...missing]);
}

/** Changes the words. What was proposed from them follows, and what a person set stays. */
export function reword<Condition extends Worded>(condition: Condition, text: string): Condition {
  const [before, after] = [proposeFromWords(condition.text), proposeFromWords(text)];
  const gone = except(rulesOf(before), rulesOf(after));
  const kept = withRules(condition, except(rulesOf(condition), gone));
  return {
    ...addRules(kept, except(rulesOf(after), condition.rules ? rulesOf(before) : [])),
    text,
    category: condition.category === before.category ? after.category : condition.category,
  };
}

/** Proposes for words that came with a table's row or from an earlier version. What they came with stays. */
export function withProposal<Condition extends Worded>(condition: Condition): Condition {
  const proposal = proposeFromWords(condition.text);
  const category = condition.category === 'other' ? proposal.category : condition.category;
  return addRules(withRules({ ...condition, category }, rulesOf(proposal)), rulesOf(condition));
}
