import type { Vocabulary } from '../vocabulary';
import { ruleWords } from './rule-words';
import { timeWords } from './time-words';

export const english: Vocabulary = { rules: ruleWords, times: timeWords };
