import { speakingMs } from '../wording/speaking-time';
import type { Phrase } from './message';

/** Beyond these, an utterance was broken off or held up, and says nothing of the voice. */
const FASTEST = 0.5;
const SLOWEST = 3;
/** This much speech outweighs all that was learned before. Being late costs more than being early. */
const SLOWER_AFTER_MS = 8_000;
const FASTER_AFTER_MS = 40_000;

/** By language, the last one heard last: the time taken over the time estimated. */
type Ratios = Record<string, number>;

/** Where what was learned is kept. */
export interface PaceMemory {
  get(): Ratios;
  set(ratios: Ratios): void;
}

function freshMemory(): PaceMemory {
  let kept: Ratios = {};
  return { get: () => kept, set: (ratios) => (kept = ratios) };
}

/** How long the device's voices take, learned from the utterances that they report. */
export class Pace {
  constructor(private readonly memory = freshMemory()) {}

  ratio(language: string) {
    const ratios = this.memory.get();
    // A speech rate is set for the whole device, so an unheard voice is taken to be as the last.
    return ratios[language] ?? Math.max(1, Object.values(ratios).at(-1) ?? 1);
  }

  durationMs({ text, language }: Phrase) {
    return speakingMs(text) * this.ratio(language);
  }

  learn({ text, language }: Phrase, tookMs: number) {
    const estimatedMs = speakingMs(text);
    const [known, seen] = [this.ratio(language), tookMs / estimatedMs];
    if (seen < FASTEST || seen > SLOWEST) return;
    const weight = Math.min(0.7, estimatedMs / (seen > known ? SLOWER_AFTER_MS : FASTER_AFTER_MS));
    const others = { ...this.memory.get() };
    delete others[language];
    this.memory.set({ ...others, [language]: known + weight * (seen - known) });
  }
}
