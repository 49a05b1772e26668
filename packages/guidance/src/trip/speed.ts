import type { Condition } from '@otn/domain';
import type { GuidedRoute } from '../route/prepare';
import { KMH } from '../rules';
import { emit, type Run } from '../run';
import { has, mark, Mark } from './marks';

/** Gentle enough for a heavy load: from 80 to 5 km/h in 246 m. */
const BRAKING_MPS2 = 1;
/** To hear the warning and act on it. */
const REACTION_S = 4;
/** An excess that the driver sheds by lifting off needs no warning. */
const COASTING_KMH = 8;
const OVERSPEED_AFTER_MS = 2_000;
const OVERSPEED_AGAIN_MS = 20_000;

/** The margin keeps the noise of the measured speed from warning a driver who holds the limit. */
const exceeds = (speedKmh: number, limitKmh: number) =>
  speedKmh > limitKmh + Math.max(3, 0.05 * limitKmh);

/** Of these conditions, the one with the lowest speed limit. */
export function strictest(route: GuidedRoute, indices: readonly number[]): Condition | null {
  let found: Condition | null = null;
  for (const index of indices) {
    const condition = route.conditions[index]!;
    if ((condition.speedLimitKmh ?? Infinity) < (found?.speedLimitKmh ?? Infinity)) {
      found = condition;
    }
  }
  return found;
}

/** How far before a limit a vehicle at this speed is told to slow down. Null if it need not be. */
export function slowDownM(speedMps: number, limitKmh: number): number | null {
  if (speedMps / KMH <= limitKmh + COASTING_KMH) return null;
  return speedMps * REACTION_S + (speedMps ** 2 - (limitKmh * KMH) ** 2) / (2 * BRAKING_MPS2);
}

/** Warns of each limit ahead at the last place from which gentle braking still meets it. */
export function warnToSlowDown(run: Run, m: number, reachM: number): void {
  const { route, state } = run;
  const { v, a } = state.motion;
  const untilM = reachM + (slowDownM(v, 0) ?? 0);
  for (let index = state.nextCondition; index < route.conditions.length; index++) {
    const { id: conditionId, chainageM, speedLimitKmh: limitKmh } = route.conditions[index]!;
    if (chainageM > untilM) return;
    if (limitKmh === undefined || chainageM < m || has(state, index, Mark.slowDown)) continue;
    if (chainageM > reachM + (slowDownM(v, limitKmh) ?? -Infinity)) continue;
    const limitMps = limitKmh * KMH;
    const distanceM = chainageM - m;
    const isBrakingEnough = v * v + 2 * a * distanceM <= (limitMps + COASTING_KMH * KMH) ** 2;
    if (isBrakingEnough) continue;
    mark(state, index, Mark.slowDown);
    emit(run, { type: 'slowDown', conditionId, limitKmh, distanceM });
  }
}

/** A limit without a stretch holds at its place only. */
export function checkPassingSpeed(run: Run, condition: Condition, speedKmh: number): void {
  const { id: conditionId, speedLimitKmh: limitKmh } = condition;
  if (limitKmh !== undefined && exceeds(speedKmh, limitKmh)) {
    emit(run, { type: 'overspeed', conditionId, limitKmh, speedKmh });
  }
}

export function watchSpeed(run: Run): void {
  const { route, state, t } = run;
  const condition = strictest(route, state.inForce);
  const limitKmh = condition?.speedLimitKmh ?? Infinity;
  const speedKmh = state.motion.v / KMH;
  if (!condition || !exceeds(speedKmh, limitKmh)) {
    if (speedKmh <= limitKmh + 1 || state.overspeed?.warnedAt === null) state.overspeed = null;
    return;
  }
  const { since, warnedAt } = (state.overspeed ??= { since: t, warnedAt: null });
  // At twice the limit there is no doubt to wait out, and a short bridge is over in two seconds.
  const waitMs = speedKmh > 2 * limitKmh + COASTING_KMH ? 0 : OVERSPEED_AFTER_MS;
  if (t < (warnedAt === null ? since + waitMs : warnedAt + OVERSPEED_AGAIN_MS)) return;
  state.overspeed = { since, warnedAt: t };
  emit(run, { type: 'overspeed', conditionId: condition.id, limitKmh, speedKmh });
}
