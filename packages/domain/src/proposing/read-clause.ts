import { normalisePhone, PHONE_PATTERN } from '../rules/phone';
import { type Rule, RULE_SIGNS, type RuleLane } from '../schemas/rule';
import { ACT } from './clauses';
import { LANGUAGES, ruleWord } from './languages';
import { anyOf, everywhere, pattern } from './patterns';
import { lengthsIn, loweredHeightIn, speedsIn } from './read-figures';
import type { Act } from './vocabulary';

const NOT = ruleWord((words) => words.not);
const WITHOUT = pattern`\b${ruleWord((words) => words.without)}\b`;
const NEGATION = everywhere(anyOf(NOT, WITHOUT));
const NEGATION_JUST_BEFORE = pattern`${NEGATION} (?:\w+ )?$`;
const WITHOUT_ACT = pattern`${WITHOUT} (?:\w+ ){0,2}${ACT}`;
const IDIOM = everywhere(ruleWord((words) => words.idiom));
const NO_OTHER_TRAFFIC = everywhere(ruleWord((words) => words.noOtherTraffic));
const WAIVED = ruleWord((words) => words.waived);

const BANS = {
  stop: 'noStopping',
  brake: 'noBraking',
  changeGear: 'noGearChange',
  overtake: 'noOvertaking',
} as const;
const ACTS = (Object.keys(BANS) as Act[]).map((act) => ({
  kind: BANS[act],
  done: ruleWord((words) => words.acts[act]),
  banned: ruleWord((words) => words.bans[act]),
}));
const STOP = ruleWord((words) => anyOf(words.acts.stop, words.wait));
const STOP_SPOKEN_OF = ruleWord((words) => words.stopSpokenOf);
const SHOW = ruleWord((words) => words.show);
const LORRY = ruleWord((words) => words.lorry);
const SIGNS = RULE_SIGNS.map((sign) => ({ sign, words: ruleWord((words) => words.signs[sign]) }));

/** "In the middle of the right lane" names the right lane, so the first that matches wins. */
const LANE_ORDER: RuleLane[] = ['two', 'oncoming', 'shoulder', 'right', 'left', 'middle', 'centre'];
const LANES = LANE_ORDER.map((lane) => ({ lane, words: ruleWord((words) => words.lanes[lane]) }));
const DEMANDS = (['alone', 'police', 'escort'] as const).map((kind) => ({
  kind,
  words: ruleWord((words) => words[kind]),
}));
const LOWER_LOAD = ruleWord((words) => words.lowerLoad);
export const PHONE = ruleWord((words) => words.phone);

const PHONE_NUMBER = /(?<![\w.,])(?:\+|\(?0)\d(?:[ ()/-]{0,3}\d){5,14}(?![.:,]?\d)/;

function phoneIn(text: string): string | undefined {
  const home = LANGUAGES.find(({ rules }) => rules.phone.test(text))?.callingCode;
  const number = normalisePhone(PHONE_NUMBER.exec(text)?.[0] ?? '').replace(/^0/, home ?? '0');
  return PHONE_PATTERN.test(number) ? number : undefined;
}

/** What is forbidden, and the sign that forbids it to others. */
function bansIn(clause: string, negated: boolean): Rule[] {
  const signs = SIGNS.filter(({ words }) => words.test(clause));
  const bans = ACTS.filter(({ done, banned }) =>
    banned.test(clause) ? !negatedAt(clause, banned) : negated && done.test(clause),
  ).flatMap(({ kind }): Rule[] => {
    if (kind !== 'noOvertaking' || !SHOW.test(clause)) return [{ kind }];
    if (signs.length > 0) return [];
    return [{ kind: 'showSign', sign: LORRY.test(clause) ? 'noLorryOvertaking' : 'noOvertaking' }];
  });
  return [...bans, ...signs.map(({ sign }): Rule => ({ kind: 'showSign', sign }))];
}

const negatedAt = (clause: string, words: RegExp) =>
  NEGATION_JUST_BEFORE.test(clause.slice(0, clause.search(words)));

/** @param wholeText where a figure may stand that belongs to this clause's words */
export function rulesInClause(words: string, wholeText: string): Rule[] {
  if (WAIVED.test(words)) return [];
  const limits = speedsIn(words, wholeText).map((kmh): Rule => ({ kind: 'speedLimit', kmh }));
  const rules = [...limits, ...lengthsIn(words)];
  const rest = words.replace(NO_OTHER_TRAFFIC, '');
  if (rest !== words) rules.push({ kind: 'alone' });

  const clause = rest.replace(IDIOM, '');
  const forbids = NOT.test(clause) || WITHOUT_ACT.test(clause);
  rules.push(...bansIn(clause, forbids));
  if (!forbids && STOP.test(clause) && !STOP_SPOKEN_OF.test(clause))
    rules.push({ kind: 'stopAndWait' });

  // Two negations cancel out, as in "not without the police". One belongs to an act, if there is one.
  const negations = clause.match(NEGATION)?.length ?? 0;
  const demands = (what: RegExp) =>
    what.test(clause) && (negations % 2 === 0 || (ACT.test(clause) && !negatedAt(clause, what)));
  for (const { kind, words: what } of DEMANDS) if (demands(what)) rules.push({ kind });
  const lane = LANES.find(({ words: what }) => demands(what))?.lane;
  if (lane) rules.push({ kind: 'lane', lane });
  if (demands(LOWER_LOAD)) {
    const metres = loweredHeightIn(clause);
    rules.push({ kind: 'lowerLoad', ...(metres !== undefined && { metres }) });
  }
  if (demands(PHONE)) {
    const phone = phoneIn(wholeText);
    rules.push({ kind: 'phone', ...(phone && { phone }) });
  }
  return rules;
}
