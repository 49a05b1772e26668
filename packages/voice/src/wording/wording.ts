import type { Condition, Maneuver, Rule, Units } from '@otn/domain';
import type { Phrase } from '../queue/message';
import { instruction, naming, preparation } from './instruction';
import { officialPhrases } from './official-text';
import { phrasebookFor } from './phrasebook';
import { laneAdvice, turn, type TurnDetail } from './turn';

/** What the voice says, in one language and one kind of units. `texts` is its file in `locales`. */
export function wordingFor(language: string, texts: object, units: Units) {
  const book = phrasebookFor(language, texts, units);
  const phrase = (text: string): Phrase => ({ text, language });
  return {
    language,
    t: book.t,
    speed: book.speed,
    phrase,
    instruction: (condition: Condition, vehicleM?: number) =>
      phrase(instruction(book, condition, vehicleM)),
    briefInstruction: (condition: Condition, vehicleM: number, mostRules?: number) =>
      phrase(instruction(book, condition, vehicleM, true, mostRules)),
    naming: (condition: Condition, vehicleM: number) => naming(book, condition, vehicleM),
    preparation: (rules: readonly Rule[], aheadM: number) =>
      phrase(preparation(book, rules, aheadM)),
    turn: (maneuver: Maneuver, aheadM: number, detail: TurnDetail) =>
      phrase(turn(book, maneuver, aheadM, detail)),
    laneAdvice: (maneuver: Maneuver) => laneAdvice(book, maneuver.lanes),
    /** A condition in full and without its place, to be played on request. */
    announcement: (condition: Condition) => [
      phrase(instruction(book, condition)),
      ...officialPhrases(condition),
    ],
  };
}

export type Wording = ReturnType<typeof wordingFor>;
