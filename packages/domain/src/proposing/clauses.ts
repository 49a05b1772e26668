import { unwrapText } from '../pages/unwrap';
import { ruleWord, timeWord } from './languages';
import { anyOf, everywhere, pattern, spellOut } from './patterns';

/** The same for words that were typed, pasted, imported or selected in a PDF. */
export const plainText = (text: string): string =>
  spellOut(unwrapText(text.normalize('NFKC')).toLowerCase())
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/’/g, "'");

const ABBREVIATION = ruleWord((words) => words.abbreviation);
const AND = ruleWord((words) => words.and);
const AFTER_A_DATE = anyOf(
  timeWord((words) => anyOf(...words.months, words.to)),
  AND,
);
const SENTENCE_END = pattern`(?<!\b${ABBREVIATION})(?<!\d\.(?:0?[1-9]|1[0-2]))[.!?] (?!(?<=\d\. )${AFTER_A_DATE}\b)|[•|]`;

export const sentencesOf = (plain: string): string[] => plain.split(SENTENCE_END);

export const ACT = ruleWord((words) => anyOf(...Object.values(words.acts), words.otherAct));
const NEXT_ACT = pattern`(?:${ruleWord((words) => words.article)} )*${ACT}`;
const LAST_JOINT = pattern`,? ${AND} | ?/ ?`;
/** "Stopping, braking and changing gear" share one verb. A mere comma joins them only at the start. */
const ACT_LIST = everywhere(
  pattern`${ACT}(?:, ${NEXT_ACT})*(?:${LAST_JOINT}${NEXT_ACT})+|^${NEXT_ACT}(?:, ${NEXT_ACT})+`,
);
const JOINT = everywhere(pattern`${LAST_JOINT}|, `);
const LEADING_BAN = everywhere(pattern`(${ruleWord((words) => words.bansWhatFollows)})[,:]`);
const CLAUSE_END = pattern`[,;](?!\d) ?| - (?!\d)| ${AND} (?<!- \S+ )| (?=${ruleWord((words) => words.newClause)}\b)`;
const CONTINUATION = pattern`^${ruleWord((words) => words.continuation)}\b`;

/** The stretches of a sentence over which a negation reaches. */
export function clausesOf(sentence: string): string[] {
  const pieces = sentence
    .replace(LEADING_BAN, '$1')
    .replace(ACT_LIST, (list) => list.replace(JOINT, ' + '))
    .split(CLAUSE_END);
  const clauses: string[] = [];
  for (const piece of pieces) {
    const goesOn = CONTINUATION.test(piece) && !ACT.test(piece) && ACT.test(clauses.at(-1) ?? '');
    clauses.push(goesOn ? `${clauses.pop()} ${piece}` : piece);
  }
  return clauses;
}
