import { german } from './de';
import { english } from './en';
import { anyOf } from './patterns';
import type { RuleWords, TimeWords } from './vocabulary';

/** All are read at once: a condition is often too short to tell its language. */
export const LANGUAGES = [german, english];

export const ruleWord = (pick: (words: RuleWords) => RegExp | undefined): RegExp =>
  anyOf(...LANGUAGES.flatMap(({ rules }) => pick(rules) ?? []));

export const timeWord = (pick: (words: TimeWords) => RegExp | undefined): RegExp =>
  anyOf(...LANGUAGES.flatMap(({ times }) => pick(times) ?? []));
