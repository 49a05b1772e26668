import type { GuidanceState } from '../state';

/** Fixes are stamped by the satellites' clock and ticks by the device's, and the two may differ. */
export interface Clock {
  now: number;
  /** The newest fix so far. Whatever is not newer is a repeat or out of order. */
  fixAt: number | null;
  /** Added to a fix's time to put it on the caller's clock. */
  skewMs: number;
  /** How old a fix was on delivery, and how many deliveries in a row have agreed on that. */
  lagMs: number;
  lagCount: number;
}

/** A lag up to this is the receiver's latency, which prediction makes up for. */
const LATENCY_MS = 2_500;
const SAME_LAG_MS = 1_250;
const DELIVERIES_TO_TRUST_LAG = 4;
const SET_BACK_MS = 2_000;

/** Learns the difference between the clocks from the newest fix of a delivery. */
export function syncClock(clock: Clock, newestAt: number): Clock {
  // A phone reports each fix twice, by its watcher and, later, by its background task.
  const behindMs = (clock.fixAt ?? -Infinity) - (newestAt + clock.skewMs);
  if (behindMs >= 0 && behindMs <= LATENCY_MS) return { ...clock };

  const lagMs = clock.now - newestAt;
  const isSameLag = Math.abs(lagMs - clock.lagMs) < SAME_LAG_MS;
  const lagCount = isSameLag ? clock.lagCount + 1 : 1;
  let { skewMs } = clock;
  if (lagMs >= 0 && lagMs <= LATENCY_MS) skewMs = 0;
  // No fix comes from the future, and late batches are not all late by the same amount.
  else if (lagMs < skewMs) skewMs = lagMs;
  else if (lagCount >= DELIVERIES_TO_TRUST_LAG && lagMs - skewMs > LATENCY_MS) skewMs = lagMs;
  return {
    now: clock.now,
    fixAt: clock.fixAt,
    skewMs,
    lagMs: isSameLag ? clock.lagMs : lagMs,
    lagCount,
  };
}

/** Moves on to `now`. If the device's clock was set back, every remembered time goes with it. */
export function advanceClock(state: GuidanceState, now: number): void {
  const elapsedMs = now - state.clock.now;
  if (elapsedMs > 0) state.clock = { ...state.clock, now };
  if (elapsedMs > -SET_BACK_MS) return;

  const { clock, reading, rest } = state;
  // How much time really passed is unknown. The usual second between fixes is the best guess.
  const byMs = elapsedMs - 1_000;
  state.clock = { ...clock, now, fixAt: clock.fixAt === null ? null : clock.fixAt + byMs };
  state.signalAt += byMs;
  state.motion = { ...state.motion, t: state.motion.t + byMs };
  state.reading = reading && { ...reading, t: reading.t + byMs, stillAt: reading.stillAt + byMs };
  state.rest = rest && { ...rest, since: rest.since + byMs };
  state.guesses = state.guesses.map((guess) => ({ ...guess, t: guess.t + byMs }));
  state.stray = state.sighting = state.offSince = state.overspeed = null;
}
