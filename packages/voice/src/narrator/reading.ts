import type { Condition } from '@otn/domain';
import { NEVER_SPLIT_MS, SHORTEST_PART_MS } from '../planner/fit';
import type { PlannerOptions, Text } from '../planner/planner';
import type { Ending, Phrase } from '../queue/message';
import { officialPhrases, splitToFit } from '../wording/official-text';
import { speakingMs } from '../wording/speaking-time';

/** The time that the voice has. With `mustUse`, waiting for a longer gap would be too late. */
export interface Room {
  ms: number;
  mustUse(): boolean;
}

const timed = (phrase: Phrase) => ({ phrase, ms: speakingMs(phrase.text) });

/** A condition being read out: its instruction, then the official words, a sentence at a time. */
export class Reading {
  /** Which instruction has to come before the next words. */
  private lead: 'full' | 'brief' | null = 'full';
  private readonly leadMs: number;
  private left: ReturnType<typeof timed>[];
  /** What is being said, and how often it was cut off. */
  private saying: Phrase | null = null;
  private cuts = 0;
  hasBegun = false;

  constructor(
    readonly condition: Condition,
    private readonly options: Omit<PlannerOptions, 'route'>,
  ) {
    const { chainageM, triggerBeforeM } = condition;
    this.left = officialPhrases(condition).map(timed);
    this.leadMs = speakingMs(
      options.wording().instruction(condition, chainageM - triggerBeforeM).text,
    );
  }

  /** The official words are being said. */
  get isAtWords() {
    return this.saying !== null && this.lead === null;
  }

  /** What is left after the present phrase. With `toPlace`, it has to end before its place. */
  text(toPlace = false): Text {
    const { pace, wording } = this.options;
    const ratio = pace.ratio(this.condition.language);
    const phrasesMs =
      this.lead && !this.saying ? [this.leadMs * pace.ratio(wording().language)] : [];
    const whole = phrasesMs.length;
    for (const { ms } of this.left) phrasesMs.push(ms * ratio);
    return { phrasesMs, whole, condition: toPlace ? this.condition : undefined };
  }

  /** Other words came between, so the rest has to be told apart from them. */
  interrupted() {
    this.lead ??= 'brief';
  }

  next(room: Room): Phrase | 'later' {
    this.saying = this.lead ? this.instruction(room) : this.words(room);
    this.hasBegun ||= this.saying !== null;
    return this.saying ?? 'later';
  }

  /** Returns whether there is more to say. */
  ended(ending: Ending): boolean {
    const { saying, isAtWords } = this;
    this.saying = null;
    this.cuts = ending === 'cut' ? this.cuts + 1 : 0;
    if (ending === 'over') this.lead = null;
    else if (ending === 'held') {
      this.lead = 'full';
      this.left = officialPhrases(this.condition).map(timed);
    } else if (isAtWords) this.left.unshift(timed(saying!));
    return this.lead !== null || this.left.length > 0;
  }

  private instruction(room: Room): Phrase | null {
    const { wording, view, pace } = this.options;
    const { chainageM } = view();
    const brief = () => wording().briefInstruction(this.condition, chainageM);
    const isFull = this.lead === 'full' && this.cuts < 2;
    const phrase = isFull ? wording().instruction(this.condition, chainageM) : brief();
    if (pace.durationMs(phrase) <= room.ms) return phrase;
    return pace.durationMs(brief()) <= room.ms && room.mustUse() ? brief() : null;
  }

  private words(room: Room): Phrase | null {
    const { phrase } = this.left[0]!;
    const lengthMs = (text: string) => this.options.pace.durationMs({ ...phrase, text });
    const wholeMs = lengthMs(phrase.text);
    const fits = wholeMs <= room.ms;
    const canSplit = wholeMs > NEVER_SPLIT_MS && room.ms >= SHORTEST_PART_MS;
    if (!fits && !(canSplit && room.mustUse())) return null;

    // What is cut off again and again gets shorter each time, so that the text does move on.
    const atMostMs = Math.min(room.ms, this.cuts < 2 ? Infinity : wholeMs / 2);
    const parts = wholeMs > atMostMs && splitToFit(phrase.text, (t) => lengthMs(t) <= atMostMs);
    if (!parts) return fits ? this.left.shift()!.phrase : null;
    this.left[0] = timed({ ...phrase, text: parts[1] });
    return { ...phrase, text: parts[0] };
  }
}
