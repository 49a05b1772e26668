/** About 150 words a minute, the default pace of phone voices. */
const LETTERS_PER_S = 14;
/** "120" is "one hundred and twenty". */
const LETTERS_PER_DIGIT = 6;
const PAUSE_S = 0.4;

/** An estimate of how long a voice takes for a text. */
export function speakingSeconds(text: string): number {
  const digits = text.match(/\d/g)?.length ?? 0;
  return (text.length + digits * (LETTERS_PER_DIGIT - 1)) / LETTERS_PER_S + PAUSE_S;
}
