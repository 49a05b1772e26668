/** About 170 words a minute, the default pace of phone voices. */
const LETTERS_PER_S = 14;
/** "120" is "one hundred and twenty". */
const LETTERS_PER_DIGIT = 6;
const PAUSE_MS = 400;

/** An estimate of how long a voice takes for a text. */
export function speakingMs(text: string): number {
  const digits = text.match(/\d/g)?.length ?? 0;
  return (1000 * (text.length + digits * (LETTERS_PER_DIGIT - 1))) / LETTERS_PER_S + PAUSE_MS;
}
