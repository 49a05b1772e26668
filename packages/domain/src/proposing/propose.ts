import { ruleKey, withRules } from '../conditions/rule-list';
import { LIMITS } from '../limits';
import type { Condition, ConditionCategory } from '../schemas/route';
import { listedRuleSchema, type Rule, type RuleKind, speedLimitSchema } from '../schemas/rule';
import { ACT, clausesOf, plainText, sentencesOf } from './clauses';
import { LANGUAGES, ruleWord } from './languages';
import { rulesInClause } from './read-clause';
import { namesSpeed } from './read-figures';
import { timesIn } from './read-times';

export type Proposal = Pick<Condition, 'category' | 'speedLimitKmh' | 'rules'>;

export interface Reading {
  rules: Rule[];
  /** The words speak of these, but in a way that only a person can settle, such as two speeds. */
  unclear: RuleKind[];
}

/** A condition may have several of these. Of any other kind, a second one contradicts the first. */
export const REPEATABLE: readonly RuleKind[] = ['drivingTime', 'showSign'];

const IN_THE_EVENT = ruleWord((words) => words.inTheEvent);

const isValid = (rule: Rule) =>
  (rule.kind === 'speedLimit'
    ? speedLimitSchema.safeParse(rule.kmh)
    : listedRuleSchema.safeParse(rule)
  ).success;

/** "Lower the load" adds nothing to "lower the load to 4.20 m". */
const isBare = (rule: Rule) => Object.keys(rule).length === 1;

const isLimit = ({ kind }: Rule) => kind === 'speedLimit';

/** An event, such as "in fog", belongs to the next clause that asks something, or else to a stop before it. */
function rulesInSentence(sentence: string, text: string) {
  const always: Rule[][] = [];
  const inTheEvent: Rule[][] = [];
  let hasEvent = false;
  for (const clause of clausesOf(sentence)) {
    hasEvent ||= IN_THE_EVENT.test(clause);
    const rules = rulesInClause(clause, text);
    if (rules.length > 0) (hasEvent ? inTheEvent : always).push(rules);
    if (rules.length > 0 || ACT.test(clause)) hasEvent = false;
  }
  if (hasEvent && always.at(-1)?.some(({ kind }) => kind === 'stopAndWait')) always.pop();
  return { always: always.flat(), inTheEvent: inTheEvent.flat() };
}

export function readWords(words: string): Reading {
  const text = plainText(words);
  const cited = LANGUAGES.flatMap((language) => language.cited?.(text) ?? []);
  const found = [...cited];
  const unclear = new Set<RuleKind>();
  for (const sentence of cited.length > 0 ? [] : sentencesOf(text)) {
    const times = timesIn(sentence);
    if (times === 'unclear') unclear.add('drivingTime');
    else found.push(...times);

    const { always, inTheEvent } = rulesInSentence(sentence, text);
    found.push(...always);
    const isUnread = namesSpeed(sentence) && !always.some(isLimit);
    if (isUnread || inTheEvent.some(isLimit)) unclear.add('speedLimit');
  }

  const distinct = [...new Map(found.map((rule) => [ruleKey(rule), rule])).values()];
  const rivals = (rule: Rule) =>
    distinct.some((other) => other !== rule && other.kind === rule.kind && !isBare(other));
  const rules = distinct.filter((rule) => !(isBare(rule) && rivals(rule)));
  for (const rule of rules) {
    if (!isValid(rule) || (!REPEATABLE.includes(rule.kind) && rivals(rule))) unclear.add(rule.kind);
  }
  if (rules.length > LIMITS.rules) unclear.add('drivingTime');
  return { rules: rules.filter(({ kind }) => !unclear.has(kind)), unclear: [...unclear] };
}

const [BRIDGE, ESCORT, LANE] = (['bridge', 'escort', 'lane'] as const).map((category) =>
  ruleWord((words) => words.categories[category]),
) as [RegExp, RegExp, RegExp];

/** The kind of place comes before what is asked there. */
function categoryOf(text: string, rules: Rule[]): ConditionCategory {
  const asks = (...kinds: RuleKind[]) => rules.some(({ kind }) => kinds.includes(kind));
  if (BRIDGE.test(text)) return 'bridge';
  if (asks('stopAndWait')) return 'stop';
  if (asks('police', 'escort', 'showSign')) return 'escort';
  if (asks('lane')) return 'lane';
  if (asks('speedLimit')) return 'speed';
  if (ESCORT.test(text)) return 'escort';
  return LANE.test(text) ? 'lane' : 'other';
}

/** What a condition's words ask, in German or English. A person confirms it before release. */
export function proposeFromWords(text: string): Proposal {
  const { rules } = readWords(text);
  return withRules<Proposal>({ category: categoryOf(plainText(text), rules) }, rules);
}
