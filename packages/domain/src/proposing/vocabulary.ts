import type { DrivingTime, Feast } from '../schemas/driving-time';
import type { ConditionCategory } from '../schemas/route';
import type { Rule, RuleLane, RuleSign } from '../schemas/rule';

/*
 * What a language has to supply. Patterns are matched against lower-case text with single spaces,
 * and capture nothing. They may hold umlauts and ß, but not inside square brackets.
 */

export type Act = 'stop' | 'brake' | 'changeGear' | 'overtake';

export interface RuleWords {
  /** Their full stop ends no sentence. */
  abbreviation: RegExp;
  and: RegExp;
  /** May stand between `and` and the next act of a list. */
  article: RegExp;
  /** Begins a clause that has a meaning of its own. */
  newClause: RegExp;
  /** Begins a piece that goes on with the clause before it. */
  continuation: RegExp;
  /** Forbids what follows its comma or colon. */
  bansWhatFollows: RegExp;
  /** The clause holds only in some event, so it is no rule for every trip. */
  inTheEvent: RegExp;
  /** The clause lifts or permits what it names. */
  waived: RegExp;
  not: RegExp;
  /** Negates only what follows it directly. */
  without: RegExp;
  /** Looks like a negation, and negates no rule: "not more than". */
  idiom: RegExp;

  acts: Record<Act, RegExp>;
  /** Acts that make no rule, but that a negation may belong to. */
  otherAct: RegExp;
  /** Bans in one word. */
  bans: Partial<Record<Act, RegExp>>;
  /** Speaks of stopping without ordering it. The verb may be a ban that `not` does not know. */
  stopSpokenOf: RegExp;
  wait: RegExp;

  speedUnit: RegExp;
  /** Makes the bare number after it a speed. */
  speedLead: RegExp;
  walkingPace: RegExp;
  /** The clause's speed is no limit: a minimum, or the wind's. */
  otherSpeed: RegExp;
  /** Before a speed that is no limit. */
  notALimit: RegExp;

  /** Says "alone" by shutting others out, so its negation is part of it. */
  noOtherTraffic: RegExp;
  alone: RegExp;
  lanes: Record<RuleLane, RegExp>;
  police: RegExp;
  escort: RegExp;
  phone: RegExp;
  lowerLoad: RegExp;
  /** Before the height that the load is lowered to. */
  downTo: RegExp;
  gap: RegExp;
  /** The clause's distance is not one to other lorries. */
  otherGap: RegExp;
  clearWidth: RegExp;
  clearHeight: RegExp;
  show: RegExp;
  lorry: RegExp;
  signs: Partial<Record<RuleSign, RegExp>>;
  categories: Record<Exclude<ConditionCategory, 'speed' | 'other' | 'stop'>, RegExp>;
}

export interface TimeWords {
  /** From Monday. */
  weekdays: RegExp[];
  /** Sets of days with a name. */
  daySets: { words: RegExp; days: number[]; holidays?: DrivingTime['holidays'] }[];
  /** From January. */
  months: RegExp[];
  feasts: Record<Feast, RegExp>;
  /** After a weekday that ends a run of nights: "to Friday morning". */
  morning: RegExp;
  /** Between the two days of one night. */
  overnightTo: RegExp;
  oClock: RegExp;
  to: RegExp;
  between: RegExp;
  /** Says nothing, between the days or times of a list. */
  filler: RegExp;
  except: RegExp;
  only: RegExp;
  barred: RegExp;
  motorway: RegExp;
  otherRoads: RegExp;
  /** Makes hours that are neither allowed nor barred in words the ones to drive in. */
  driving: RegExp;
  /** The sentence's hours are somebody's office hours. */
  officeHours: RegExp;
  /** Limits the time of driving, even if no hours can be read. */
  drivingTime: RegExp;
}

export interface Vocabulary {
  rules: RuleWords;
  times: TimeWords;
  /** Dialled in place of the 0 of a national number, where the `phone` words are of this language. */
  callingCode?: string;
  /** The rules of standard conditions, if the text does nothing but cite them by number. */
  cited?: (text: string) => Rule[];
}
