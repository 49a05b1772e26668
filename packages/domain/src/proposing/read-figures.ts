import type { Rule } from '../schemas/rule';
import { ruleWord } from './languages';
import { anyOf, everywhere, pattern } from './patterns';

const WALKING_PACE_KMH = 5;
/** A figure up to this, beside "walking pace", says what that pace is. */
const BRISK_WALK_KMH = 10;
const KM_PER_MILE = 1.609344;

const NUMBER = /(?<!\d|\d[.,])\d{1,4}(?:[.,]\d{1,2})?(?![.,]?\d)/;
const toNumber = (figure: string) => Number(figure.replace(',', '.'));

const SPEED_UNIT = ruleWord((words) => words.speedUnit);
const DOWN_TO = ruleWord((words) => words.downTo);
const NOT_A_LIMIT = ruleWord((words) => words.notALimit);
const LENGTH_UNIT = /k?m\b(?! ?\/)|met(?:er|re)/;
/** Follows the first speed of "from 60 km/h to 20 km/h". */
const TO_ANOTHER = pattern` ${DOWN_TO} ${NUMBER}(?! ?${LENGTH_UNIT})`;
const SPEED = everywhere(
  pattern`(?<!\b${NOT_A_LIMIT} (?:\w+ )?)(?:(${NUMBER}) ?(?:(mph)|${SPEED_UNIT})\b|\b${ruleWord((words) => words.speedLead)}[ :=]*(${NUMBER})(?! ?(?:${LENGTH_UNIT}|mph|${SPEED_UNIT}|%|-|\w+ \d+ ?${SPEED_UNIT})))(?!${TO_ANOTHER})`,
);
const OTHER_SPEED = ruleWord((words) => words.otherSpeed);
const WALKING_PACE = ruleWord((words) => words.walkingPace);

/** The limits that some words name, in km/h. */
export function speedsIn(clause: string, wholeText = clause): number[] {
  const limitsIn = (text: string) =>
    [...text.matchAll(SPEED)].map(([, figure, miles, bare]) =>
      miles ? Math.floor(toNumber(figure!) * KM_PER_MILE) : toNumber(figure ?? bare!),
    );
  const speeds = OTHER_SPEED.test(clause) ? [] : limitsIn(clause);
  if (WALKING_PACE.test(clause) && limitsIn(wholeText).every((kmh) => kmh > BRISK_WALK_KMH)) {
    speeds.push(WALKING_PACE_KMH);
  }
  return speeds;
}

const NO_LIMIT = anyOf(
  OTHER_SPEED,
  pattern`\b${NOT_A_LIMIT} `,
  ruleWord((words) => words.waived),
);

/** Whether the words speak of a limit, even if its figure cannot be read. */
export const namesSpeed = (sentence: string) =>
  SPEED_UNIT.test(sentence) && !NO_LIMIT.test(sentence);

const LENGTH = pattern`(${NUMBER}) ?(cm|m|met(?:er|re)[ns]?)\b`;

/** Reads the length that follows some words, or else stands directly before them. */
function lengthBeside(words: RegExp) {
  const after = pattern`${words}\D{0,80}${LENGTH}`;
  const before = pattern`${LENGTH} (?:\w+ )?${words}`;
  return (clause: string) => {
    const [, figure, unit] = after.exec(clause) ?? before.exec(clause) ?? [];
    return figure === undefined ? undefined : toNumber(figure) / (unit === 'cm' ? 100 : 1);
  };
}

export const loweredHeightIn = lengthBeside(pattern`\b${DOWN_TO}(?= )`);
const OTHER_GAP = ruleWord((words) => words.otherGap);
const LENGTHS = (['gap', 'clearWidth', 'clearHeight'] as const).map((kind) => ({
  kind,
  read: lengthBeside(ruleWord((words) => words[kind])),
}));

export const lengthsIn = (clause: string): Rule[] =>
  LENGTHS.flatMap(({ kind, read }) => {
    const metres = kind === 'gap' && OTHER_GAP.test(clause) ? undefined : read(clause);
    return metres === undefined ? [] : [{ kind, metres }];
  });
