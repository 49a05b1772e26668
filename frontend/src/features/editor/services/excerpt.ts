const LONGEST_CHARS = 120;

/** Enough of a condition's words to know it by. */
export const excerptOf = ({ text }: { text: string }) =>
  text.length > LONGEST_CHARS ? `${text.slice(0, LONGEST_CHARS)}…` : text;
