import { speakingMs } from '../wording/speaking-time';
import type { Phrase } from './message';

/** Beyond these, an utterance was broken off or held up, and says nothing of the voice. */
const FASTEST = 0.5;
const SLOWEST = 3;
/** This much speech outweighs all that was learned before. Being late costs more than being early. */
const SLOWER_AFTER_MS = 8_000;
const FASTER_AFTER_MS = 40_000;

/** How long the device's voices take, learned from the utterances that they report. */
export class Pace {
  /** By language: the time taken over the time estimated. */
  private readonly ratios = new Map<string, number>();
  /** A speech rate is set for the whole device, so an unheard voice is taken to be as the last. */
  private latest = 1;

  ratio(language: string) {
    return this.ratios.get(language) ?? Math.max(1, this.latest);
  }

  durationMs({ text, language }: Phrase) {
    return speakingMs(text) * this.ratio(language);
  }

  learn({ text, language }: Phrase, tookMs: number) {
    const estimatedMs = speakingMs(text);
    const [known, seen] = [this.ratio(language), tookMs / estimatedMs];
    if (seen < FASTEST || seen > SLOWEST) return;
    const weight = Math.min(0.7, estimatedMs / (seen > known ? SLOWER_AFTER_MS : FASTER_AFTER_MS));
    this.latest = known + weight * (seen - known);
    this.ratios.set(language, this.latest);
  }
}
