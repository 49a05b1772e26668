const FIRST_MS = 2_000;
const LONGEST_MS = 120_000;

/** The wait after a run of failures. Spread, so that a fleet does not come back all at once. */
export const backoffMs = (failures: number) =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
