import * as z from 'zod';
import { PHONE_PATTERN } from '../rules/phone';
import { drivingTimeSchema } from './driving-time';

export const speedLimitSchema = z.number().positive().max(130);

export const RULE_LANES = [
  'right',
  'middle',
  'left',
  /** The middle of the carriageway or deck, whatever its lanes. */
  'centre',
  /** Astride two lanes. */
  'two',
  'oncoming',
  'shoulder',
] as const;
export type RuleLane = (typeof RULE_LANES)[number];

/** What an escort's board shows. In Germany these are signs 276, 277, 250 and 101. */
export const RULE_SIGNS = ['noOvertaking', 'noLorryOvertaking', 'noEntry', 'danger'] as const;
export type RuleSign = (typeof RULE_SIGNS)[number];

const plain = <Kind extends string>(kind: Kind) => z.object({ kind: z.literal(kind) });
const clearanceM = z.number().min(1).max(20);

/** The rules that a condition's `rules` can hold. */
export const listedRuleSchema = z.discriminatedUnion('kind', [
  plain('stopAndWait'),
  plain('police'),
  plain('escort'),
  /** Without a number, the permit's contacts are offered. */
  plain('phone').extend({ phone: z.string().regex(PHONE_PATTERN, 'phone').optional() }),
  /** `metres` is the height to lower it to, where the permit names one. */
  plain('lowerLoad').extend({ metres: clearanceM.optional() }),
  /** No other traffic on the structure or stretch. */
  plain('alone'),
  plain('lane').extend({ lane: z.enum(RULE_LANES) }),
  /** To other lorries, at least. */
  plain('gap').extend({ metres: z.number().min(1).max(2000) }),
  plain('clearHeight').extend({ metres: clearanceM }),
  plain('clearWidth').extend({ metres: clearanceM }),
  plain('noStopping'),
  plain('noBraking'),
  plain('noGearChange'),
  plain('noOvertaking'),
  plain('showSign').extend({ sign: z.enum(RULE_SIGNS) }),
  drivingTimeSchema,
]);
export type ListedRule = z.infer<typeof listedRuleSchema>;

/**
 * What a condition means, as data. The speed limit is kept in the condition's `speedLimitKmh` and
 * never in its `rules`: read both with `rulesOf`, and write both with `withRules`.
 */
export type Rule = ListedRule | { kind: 'speedLimit'; kmh: number };
export type RuleKind = Rule['kind'];

/** In the order in which rules are shown and spoken: what has to be done first comes first. */
export const RULE_KINDS = [
  'stopAndWait',
  'police',
  'escort',
  'phone',
  'lowerLoad',
  'alone',
  'lane',
  'speedLimit',
  'gap',
  'clearHeight',
  'clearWidth',
  'noStopping',
  'noBraking',
  'noGearChange',
  'noOvertaking',
  'showSign',
  'drivingTime',
] as const satisfies RuleKind[];
