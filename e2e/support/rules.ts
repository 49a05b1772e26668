import type { DraftCondition } from '@otn/domain';
import { confirmRules, reword } from '@otn/domain/proposing';

/** Gives a draft's condition other words, and confirms the rules that they propose. */
export const restate = (condition: DraftCondition, text: string) =>
  Object.assign(condition, { speedLimitKmh: undefined }, confirmRules(reword(condition, text)));
