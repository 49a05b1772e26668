import type { TripEvent } from '@otn/domain';

export interface Phrase {
  text: string;
  language: string;
  /** The condition that it is about. */
  conditionId?: string;
}

export type Delivery = NonNullable<TripEvent['delivery']>;

/**
 * Most pressing first. An `alarm` or an `urgent` message cuts off anything after it here, and
 * the last two give way to all guidance. What is `requested` is spoken even with the voice off.
 * The others take their turn between two phrases.
 */
export const RANKS = [
  'alarm',
  'urgent',
  'lastCall',
  'first',
  'notice',
  'requested',
  'briefing',
] as const;
export type Rank = (typeof RANKS)[number];

/** `cut`: by a more pressing message. `held`: by a phone call. */
export type Ending = 'over' | 'cut' | 'held';

export interface Message {
  rank: Rank;
  /**
   * Asked for each phrase at the moment of speaking, so that a distance is true when it is heard.
   * `later` lets others go first, and null means that the message is out of date.
   */
  next(): Phrase | 'later' | null;
  /** Returns whether there is more to say. Without this, a message is one phrase. */
  ended?(ending: Ending): boolean;
  /** Within a rank the lowest goes first, and messages without one before all. */
  order?(): number;
  /** How long it can wait for the end of a phrase that it would otherwise cut off. */
  patienceMs?: number;
  /** Messages of one owner are withdrawn together. */
  owner?: object;
  /** Replaces a waiting or cut-off message of the same owner and topic. */
  topic?: string;
  /** `held` says that a phone call kept it waiting. */
  onDelivered?(delivery: Delivery, held: boolean): void;
}

/** The part of a message that says some phrases in turn, and goes on at one that was cut off. */
export function inTurn(compose: () => Phrase[]): Pick<Message, 'next' | 'ended'> {
  let left: Phrase[] | undefined;
  return {
    next: () => (left ??= compose())[0] ?? null,
    ended(ending) {
      if (ending === 'over') left?.shift();
      return left?.length !== 0;
    },
  };
}
