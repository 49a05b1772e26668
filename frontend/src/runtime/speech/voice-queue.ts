import type { TripEvent } from '@otn/domain';
import { setAlarm } from '@/lib/scheduler';
import { speakingSeconds } from './speaking-time';

export interface Phrase {
  text: string;
  language: string;
}

export type Delivery = NonNullable<TripEvent['delivery']>;

/**
 * Most pressing first. An `alarm` or an `urgent` message cuts off anything after it here, and
 * the last two give way to all guidance. What is `requested` is spoken even with the voice off.
 */
const RANKS = ['alarm', 'urgent', 'first', 'reminder', 'notice', 'requested', 'briefing'] as const;
export type Rank = (typeof RANKS)[number];

export interface Message {
  rank: Rank;
  /**
   * Called at the moment of speaking, so that a distance is true when it is heard. No phrases
   * mean that the message is out of date. `pressed` says that more is waiting.
   */
  compose(pressed: boolean): Phrase[];
  /** Messages of one owner are withdrawn together. */
  owner?: object;
  /** Replaces a waiting or cut-off message of the same owner and topic. */
  topic?: string;
  onDelivered?(delivery: Delivery): void;
}

export interface Speaker {
  isOn(): boolean;
  /** Reports at most once, and perhaps never. */
  speak(phrase: Phrase, report: (outcome: 'spoken' | 'failed') => void): void;
  stop(): void;
  tone(): void;
  /** Called when talking begins and ends, to duck the radio in between. */
  setBusy(busy: boolean): void;
}

interface Entry {
  message: Message;
  /** The phrase that was cut off. A long text goes on there, after its opening phrase. */
  resumeAt: number;
}

interface Turn extends Entry {
  phrases: Phrase[];
  index: number;
  failed: boolean;
  cancelTimeout?: () => void;
}

const order = ({ message }: Entry) => RANKS.indexOf(message.rank);
const cuts = (entry: Entry, turn: Turn) =>
  order(entry) < order(turn) &&
  (order(entry) <= RANKS.indexOf('urgent') || order(turn) > RANKS.indexOf('notice'));

const replaces = (newer: Message, older: Message) =>
  newer.topic !== undefined && newer.topic === older.topic && newer.owner === older.owner;

/** A phone call can end an utterance without a report. This allows for a slow voice warming up. */
const timeoutMs = (phrase: Phrase) => 4_000 + 1_750 * speakingSeconds(phrase.text);

/** Everything the app says passes through one of these, so that nothing talks over anything. */
export class VoiceQueue {
  private waiting: Entry[] = [];
  private turn: Turn | null = null;
  private busy = false;

  constructor(private readonly speaker: Speaker) {}

  get isBusy() {
    return this.busy;
  }

  /** Messages that fall due together are given together, so that the most pressing leads. */
  say(...messages: Message[]) {
    for (const message of messages) {
      this.waiting = this.waiting.filter((entry) => !replaces(message, entry.message));
      this.waiting.push({ message, resumeAt: 0 });
    }
    const { turn } = this;
    if (turn && this.waiting.some((entry) => cuts(entry, turn))) {
      this.cutOff(turn);
      if (!this.waiting.some(({ message }) => replaces(message, turn.message))) {
        this.waiting.unshift({ message: turn.message, resumeAt: turn.index || turn.resumeAt });
      }
    }
    this.advance();
  }

  withdraw(owner: object) {
    this.waiting = this.waiting.filter(({ message }) => message.owner !== owner);
    if (this.turn?.message.owner === owner) this.cutOff(this.turn);
    this.advance();
  }

  private cutOff(turn: Turn) {
    this.turn = null;
    turn.cancelTimeout?.();
    this.speaker.stop();
  }

  private advance() {
    while (!this.turn) {
      const entry = this.waiting.sort((a, b) => order(a) - order(b)).shift();
      if (!entry) return this.setBusy(false);
      const phrases = entry.message.compose(this.waiting.length > 0);
      if (phrases.length === 0) continue;
      if (this.speaker.isOn() || entry.message.rank === 'requested') {
        this.turn = { ...entry, phrases, index: 0, failed: false };
        this.setBusy(true);
        if (entry.message.rank === 'alarm') this.speaker.tone();
        return this.speakPhrase(this.turn);
      }
      if (entry.message.rank !== 'notice') this.speaker.tone();
      entry.message.onDelivered?.('voiceOff');
    }
  }

  private speakPhrase(turn: Turn) {
    const { index } = turn;
    const phrase = turn.phrases[index];
    if (!phrase) return this.finish(turn);

    const report = (outcome: 'spoken' | 'failed' | 'timedOut') => {
      // Engines also report on an utterance that was stopped or given up long ago.
      if (this.turn !== turn || turn.index !== index) return;
      turn.cancelTimeout?.();
      turn.index = Math.max(index + 1, turn.resumeAt);
      turn.failed ||= outcome !== 'spoken';
      if (outcome === 'timedOut') this.speaker.stop();
      this.speakPhrase(turn);
    };
    turn.cancelTimeout = setAlarm(timeoutMs(phrase), () => report('timedOut'));
    try {
      this.speaker.speak(phrase, report);
    } catch {
      report('failed');
    }
  }

  private finish(turn: Turn) {
    this.turn = null;
    if (turn.failed) this.speaker.tone();
    turn.message.onDelivered?.(turn.failed ? 'failed' : 'spoken');
    this.advance();
  }

  private setBusy(busy: boolean) {
    if (busy === this.busy) return;
    this.busy = busy;
    this.speaker.setBusy(busy);
  }
}
