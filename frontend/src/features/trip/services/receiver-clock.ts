/** Less than this between a fix and its arrival is ordinary delay, which the engine allows for. */
const DELAY_MS = 2_500;
/** A wrong clock lags evenly. A backlog of late fixes catches up. */
const EVEN_FOR_MS = 4_000;

/**
 * Fixes carry the satellites' time, and the device's clock may be set wrong. Uncorrected, every
 * fix would then look old. This finds what to add to a fix's time to get the device's.
 */
export function receiverClock() {
  let offsetMs = 0;
  let even = { lagMs: 0, sinceMs: 0 };
  return function offsetFor(newestFixMs: number, nowMs: number) {
    const lagMs = nowMs - newestFixMs;
    if (Math.abs(lagMs - even.lagMs) > DELAY_MS / 2) even = { lagMs, sinceMs: nowMs };
    const isFromFuture = lagMs < offsetMs - DELAY_MS;
    const lagsEvenly = lagMs > offsetMs + DELAY_MS && nowMs - even.sinceMs >= EVEN_FOR_MS;
    if (isFromFuture || lagsEvenly) offsetMs = lagMs;
    return offsetMs;
  };
}
