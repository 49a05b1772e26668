import type { Vocabulary } from '../vocabulary';
import { ruleWords } from './rule-words';
import { citedRules } from './standard-conditions';
import { timeWords } from './time-words';

export const german: Vocabulary = {
  rules: ruleWords,
  times: timeWords,
  callingCode: '+49',
  cited: citedRules,
};
