import { clamp } from '../route/plane';
import { GAP_MS } from '../rules';
import type { GuidanceState } from '../state';

/** Fixes are stamped by the satellites' clock and ticks by the device's, and the two may differ. */
export interface Clock {
  now: number;
  /** The newest fix so far. Whatever is not newer is a repeat or out of order. */
  fixAt: number | null;
  /** The usual time between two fixes. */
  cadenceMs: number;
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

/** Ten bits count the GPS week, so a receiver's date may be out by this much. */
const ROLLOVER_MS = 1_024 * 7 * 86_400_000;
/** A receiver that reports seldom may skip this many fixes, but only for this long. */
const PATIENCE = { fixes: 6, mostMs: 26_000 };
const CADENCE_GAIN = 0.3;

export const startClock = (now: number): Clock => ({
  now,
  fixAt: null,
  cadenceMs: 1_000,
  skewMs: 0,
  lagMs: 0,
  lagCount: 0,
});

/** A fix's time with any week rollover taken out. */
export const unrolled = (t: number, now: number) =>
  t + ROLLOVER_MS * Math.round((now - t) / ROLLOVER_MS);

/** For how long this receiver may be silent before that means something. */
export const patienceMs = ({ cadenceMs }: Clock) =>
  clamp(PATIENCE.fixes * cadenceMs, GAP_MS, PATIENCE.mostMs);

/** Takes note of a new fix. One gap is not a receiver's habit, so it counts for little. */
export function noteFix(clock: Clock, t: number): void {
  const intervalMs =
    clock.fixAt === null ? clock.cadenceMs : Math.min(t - clock.fixAt, patienceMs(clock));
  clock.cadenceMs += CADENCE_GAIN * (intervalMs - clock.cadenceMs);
  clock.fixAt = t;
}

/** Learns the difference between the clocks from the newest fix of a delivery. */
export function syncClock(clock: Clock, newestAt: number): void {
  // A phone reports each fix twice, by its watcher and, later, by its background task.
  const behindMs = (clock.fixAt ?? -Infinity) - (newestAt + clock.skewMs);
  if (behindMs >= 0 && behindMs <= LATENCY_MS) return;

  const lagMs = clock.now - newestAt;
  const isSameLag = Math.abs(lagMs - clock.lagMs) < SAME_LAG_MS;
  clock.lagCount = isSameLag ? clock.lagCount + 1 : 1;
  if (!isSameLag) clock.lagMs = lagMs;
  // No fix comes from the future, and late batches are not all late by the same amount.
  const isSteady = clock.lagCount >= DELIVERIES_TO_TRUST_LAG && lagMs - clock.skewMs > LATENCY_MS;
  if (lagMs >= 0 && lagMs <= LATENCY_MS) clock.skewMs = 0;
  else if (lagMs < clock.skewMs || isSteady) clock.skewMs = lagMs;
}

/**
 * Gives the step a clock of its own to change, at `now`. If the device's clock was set back, every
 * remembered time goes with it.
 */
export function advanceClock(state: GuidanceState, now: number): void {
  // Written out, since spreading this object took a third of the step.
  const { now: before, fixAt, cadenceMs, skewMs, lagMs, lagCount } = state.clock;
  const clock = (state.clock = { now: before, fixAt, cadenceMs, skewMs, lagMs, lagCount });
  const elapsedMs = Number.isFinite(now) ? now - before : 0;
  if (elapsedMs > 0) clock.now = now;
  if (elapsedMs > -SET_BACK_MS) return;

  const { reading, rest } = state;
  // How much time really passed is unknown. The usual second between fixes is the best guess.
  const byMs = elapsedMs - 1_000;
  clock.now = now;
  clock.fixAt &&= clock.fixAt + byMs;
  state.signalAt += byMs;
  state.motion = { ...state.motion, t: state.motion.t + byMs };
  state.reading = reading && {
    ...reading,
    t: reading.t + byMs,
    course: { ...reading.course, t: reading.course.t + byMs },
  };
  state.rest = rest && { ...rest, since: rest.since + byMs };
  state.guesses = state.guesses.map((guess) => ({ ...guess, t: guess.t + byMs }));
  state.warnedAt &&= state.warnedAt + byMs;
  state.rivals = [];
  state.roughHalt = state.offSince = state.overspeed = null;
}
