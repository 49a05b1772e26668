/** A time in which the voice is taken, in milliseconds from now. */
export interface Span {
  fromMs: number;
  toMs: number;
}

/** Phrases to be said in turn and ended by a moment. */
export interface Job {
  byMs: number;
  phrasesMs: readonly number[];
  /** How many of the first phrases cannot be split. */
  whole: number;
}

/** A shorter part of a sentence is not worth saying. */
export const SHORTEST_PART_MS = 2_000;
/** A sentence of up to this length waits for a gap that holds it. */
export const NEVER_SPLIT_MS = 5_500;
/** What a gap loses because a sentence is split at a good place, not at the last possible one. */
const SPLIT_LOSS_MS = 1_500;

/** Spans in order, each waiting for the one before. */
export function queued(spans: readonly Span[]): Span[] {
  let freeMs = -Infinity;
  return [...spans]
    .sort((a, b) => a.fromMs - b.fromMs)
    .map(({ fromMs, toMs }) => {
      const waitMs = Math.max(0, freeMs - fromMs);
      freeMs = toMs + waitMs;
      return { fromMs: fromMs + waitMs, toMs: freeMs };
    });
}

/**
 * The last moment at which jobs can begin, if they are done in turn in the gaps between `taken`
 * spans. From the last phrase to the first, each takes the latest gap that holds it, or with
 * `splitting` fills the gaps that it meets.
 */
export function latestStartMs(jobs: readonly Job[], taken: readonly Span[], splitting: boolean) {
  let atMs = Infinity;
  let span = taken.length - 1;
  for (let j = jobs.length - 1; j >= 0; j--) {
    const { byMs, phrasesMs, whole } = jobs[j]!;
    atMs = Math.min(atMs, byMs);
    for (let p = phrasesMs.length - 1; p >= 0; p--) {
      let neededMs = phrasesMs[p]!;
      const splits = splitting && p >= whole && neededMs > NEVER_SPLIT_MS;
      for (; span >= 0; span--) {
        const { fromMs, toMs } = taken[span]!;
        if (atMs - toMs >= neededMs) break;
        const usableMs = atMs - toMs - SPLIT_LOSS_MS;
        if (splits && usableMs >= SHORTEST_PART_MS) neededMs -= usableMs;
        atMs = Math.min(atMs, fromMs);
      }
      atMs -= neededMs;
    }
  }
  return atMs;
}
