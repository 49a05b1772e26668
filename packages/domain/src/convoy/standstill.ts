/** Slower than any crawl over a bridge, and above what a parked receiver reports. */
const STANDING_KMH = 1;
/** A halt at a give-way line is no stop, and a twitch of the receiver no departure. */
const STOPS_AFTER_MS = 5_000;
const MOVES_AFTER_MS = 3_000;

export interface Standstill {
  stopped: boolean;
  /** Since when the speed has said otherwise. */
  doubtedSinceMs: number | null;
}

/** Whether a vehicle counts as stopped, after one more measured speed. */
export function standstillAfter(
  before: Standstill | undefined,
  speedKmh: number,
  atMs: number,
): Standstill {
  const stands = speedKmh < STANDING_KMH;
  const settled = { stopped: stands, doubtedSinceMs: null };
  if (!before || before.stopped === stands) return settled;
  const doubtedSinceMs = before.doubtedSinceMs ?? atMs;
  const hasLasted = atMs - doubtedSinceMs >= (stands ? STOPS_AFTER_MS : MOVES_AFTER_MS);
  return hasLasted ? settled : { stopped: before.stopped, doubtedSinceMs };
}
