import { RANKS, type Delivery, type Ending, type Message, type Phrase } from './message';
import { Pace, type PaceMemory } from './pace';

export interface Speaker {
  isOn(): boolean;
  /** Reports at most once, and perhaps never. */
  speak(phrase: Phrase, report: (outcome: 'spoken' | 'failed') => void): void;
  stop(): void;
  tone(): void;
  /** Called before talking begins and when it ends, to open the audio and duck the radio. */
  setBusy(busy: boolean): void;
}

export interface Clock {
  /** In milliseconds. */
  now(): number;
  /** Returns its cancellation. */
  after(delayMs: number, ring: () => void): () => void;
}

interface Entry {
  message: Message;
  failed: boolean;
  held: boolean;
}

interface Turn {
  entry: Entry;
  endsAt: number;
  cancelTimeout(): void;
}

const rankOf = ({ message }: Entry) => RANKS.indexOf(message.rank);
const orderOf = ({ message }: Entry) => message.order?.() ?? -Number.MAX_VALUE;
const outranks = (entry: Entry, other: Entry) =>
  rankOf(entry) < rankOf(other) &&
  (rankOf(entry) <= RANKS.indexOf('urgent') || rankOf(other) > RANKS.indexOf('notice'));

const isGuidance = ({ rank }: Message) => RANKS.indexOf(rank) < RANKS.indexOf('notice');

const replaces = (newer: Message, older: Message) =>
  newer.topic !== undefined && newer.topic === older.topic && newer.owner === older.owner;

/** A phone call can end an utterance without a report. This allows for a slow voice warming up. */
const timeoutMs = (expectedMs: number) => 4_000 + 1_750 * (expectedMs / 1_000);

/** Everything the app says passes through one of these, so that nothing talks over anything. */
export class VoiceQueue {
  readonly pace: Pace;
  private waiting: Entry[] = [];
  private turn: Turn | null = null;
  private busy = false;
  private isHeld = false;
  private cancelExpecting: (() => void) | null = null;

  constructor(
    private readonly speaker: Speaker,
    readonly clock: Clock,
    paceMemory?: PaceMemory,
  ) {
    this.pace = new Pace(paceMemory);
  }

  /** It is talking, or about to. */
  get isBusy() {
    return this.busy;
  }

  get isOn() {
    return this.speaker.isOn();
  }

  /** How long the present phrase is expected to go on. */
  get remainingMs() {
    return this.turn ? Math.max(0, this.turn.endsAt - this.clock.now()) : 0;
  }

  /**
   * Messages that fall due together are given together, so that the most pressing leads. With
   * none, those that said `later` are asked again.
   */
  say(...messages: Message[]) {
    for (const message of messages) {
      this.waiting = this.waiting.filter((entry) => !replaces(message, entry.message));
      this.waiting.push({ message, failed: false, held: this.isHeld });
    }
    if (this.isHeld && messages.some(isGuidance)) this.speaker.tone();
    const speaking = this.turn?.entry;
    if (speaking && this.waiting.some((entry) => this.cutsIn(entry, speaking))) {
      this.cutOff('cut', !this.waiting.some(({ message }) => replaces(message, speaking.message)));
    }
    this.advance();
  }

  withdraw(owner: object) {
    this.waiting = this.waiting.filter(({ message }) => message.owner !== owner);
    if (this.turn?.entry.message.owner === owner) this.cutOff('cut', false);
    this.advance();
  }

  /** Opens the audio for something that falls due within this time, so that it begins on the dot. */
  expect(withinMs: number) {
    if (this.isHeld || !this.isOn) return;
    this.cancelExpecting?.();
    this.cancelExpecting = this.clock.after(withinMs, () => {
      this.cancelExpecting = null;
      this.advance();
    });
    this.setBusy(true);
  }

  /** For the time of a phone call: a tone stands in for guidance, and nothing counts as heard. */
  hold() {
    this.isHeld = true;
    if (this.turn && isGuidance(this.turn.entry.message)) this.speaker.tone();
    if (this.turn) this.cutOff('held', true);
    for (const entry of this.waiting) entry.held = true;
    this.setBusy(false);
  }

  /** Says what was cut off or fell due since `hold`, as far as it still holds. */
  release() {
    this.isHeld = false;
    this.advance();
  }

  private cutsIn(entry: Entry, speaking: Entry) {
    return outranks(entry, speaking) && (entry.message.patienceMs ?? 0) <= this.remainingMs;
  }

  private cutOff(ending: Ending, goesOn: boolean) {
    const { entry, cancelTimeout } = this.turn!;
    this.turn = null;
    cancelTimeout();
    this.speaker.stop();
    if (goesOn && (entry.message.ended?.(ending) ?? true)) this.waiting.unshift(entry);
  }

  private advance() {
    while (!this.turn && !this.isHeld) {
      const found = this.takeNext();
      if (!found) return this.setBusy(this.cancelExpecting !== null);
      const { entry, phrase } = found;
      if (this.isOn || entry.message.rank === 'requested') return this.speak(entry, phrase);
      if (entry.message.rank !== 'notice') this.speaker.tone();
      this.deliver(entry, 'voiceOff');
    }
  }

  private takeNext() {
    if (this.waiting.length === 0) return null;
    const inOrder = [...this.waiting].sort(
      (a, b) => rankOf(a) - rankOf(b) || orderOf(a) - orderOf(b),
    );
    for (const entry of inOrder) {
      const phrase = entry.message.next();
      if (phrase === 'later') continue;
      this.waiting = this.waiting.filter((other) => other !== entry);
      if (phrase) return { entry, phrase };
    }
    return null;
  }

  private speak(entry: Entry, phrase: Phrase) {
    const [since, expectedMs] = [this.clock.now(), this.pace.durationMs(phrase)];
    const report = (outcome: 'spoken' | 'failed' | 'timedOut') => {
      // Engines also report on an utterance that was stopped or given up long ago.
      if (this.turn !== turn) return;
      this.turn = null;
      turn.cancelTimeout();
      if (outcome === 'timedOut') this.speaker.stop();
      if (outcome === 'spoken') this.pace.learn(phrase, this.clock.now() - since);
      else entry.failed = true;
      if (entry.message.ended?.('over')) this.waiting.unshift(entry);
      else this.deliver(entry, entry.failed ? 'failed' : 'spoken');
      this.advance();
    };
    const cancelTimeout = this.clock.after(timeoutMs(expectedMs), () => report('timedOut'));
    const turn = (this.turn = { entry, endsAt: since + expectedMs, cancelTimeout });
    this.setBusy(true);
    if (entry.message.rank === 'alarm') this.speaker.tone();
    try {
      this.speaker.speak(phrase, report);
    } catch {
      report('failed');
    }
  }

  private deliver({ message, held }: Entry, delivery: Delivery) {
    if (delivery === 'failed') this.speaker.tone();
    message.onDelivered?.(delivery, held);
  }

  private setBusy(busy: boolean) {
    if (busy === this.busy) return;
    this.busy = busy;
    this.speaker.setBusy(busy);
  }
}
