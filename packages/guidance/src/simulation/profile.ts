import { segmentAt } from '@otn/domain';
import { angleBetween, RAD } from '../route/plane';
import { firstFrom, type GuidedRoute } from '../route/prepare';
import { KMH } from '../rules';
import type { GuidanceState } from '../state';
import { clearedAtM } from '../trip/progress';
import { strictest } from '../trip/speed';

export const CRUISING_MPS = 80 * KMH;

const ACCELERATION_MPS2 = 0.5;
const BRAKING_MPS2 = 0.7;
const CORNERING_MPS2 = 1.2;
const SLOWEST_BEND_MPS = 10 * KMH;
const SAMPLE_M = 15;
const LOOK_AHEAD_M = CRUISING_MPS ** 2 / (2 * BRAKING_MPS2) + CRUISING_MPS;

/** By route, the speed that each sample's bend allows. Zero until it is first asked for. */
const bendSpeeds = new WeakMap<GuidedRoute, Float32Array>();

function bendSpeedMps({ points, headingsDeg }: GuidedRoute, m: number): number {
  const before = headingsDeg[segmentAt(points, m - SAMPLE_M)]!;
  const turnRad = angleBetween(before, headingsDeg[segmentAt(points, m + SAMPLE_M)]!) * RAD;
  return Math.max(SLOWEST_BEND_MPS, Math.sqrt((CORNERING_MPS2 * 2 * SAMPLE_M) / turnRad));
}

/** The speed that a careful driver has a second from now, given the bends and limits ahead. */
export function nextSpeedMps(route: GuidedRoute, state: GuidanceState, m: number, v: number) {
  let allowed = Math.min(CRUISING_MPS, v + ACCELERATION_MPS2);
  const meet = (mps: number, atM: number) => {
    const roomM = Math.max(0, atM - m - v);
    allowed = Math.min(allowed, Math.sqrt(mps ** 2 + 2 * BRAKING_MPS2 * roomM));
  };
  // The samples are fixed to the route, so a bend looks the same from every distance.
  const bends =
    bendSpeeds.get(route) ?? new Float32Array((route.lengthM + LOOK_AHEAD_M) / SAMPLE_M + 1);
  bendSpeeds.set(route, bends);
  for (let i = Math.floor(m / SAMPLE_M); i * SAMPLE_M < m + LOOK_AHEAD_M; i++) {
    meet((bends[i] ||= bendSpeedMps(route, i * SAMPLE_M)), i * SAMPLE_M);
  }
  const end = firstFrom(route.conditions, m + LOOK_AHEAD_M);
  for (const condition of route.conditions.slice(state.nextCondition, end)) {
    const holds = Math.max(condition.chainageM, clearedAtM(condition, state)) >= m;
    if (holds && condition.speedLimitKmh) meet(condition.speedLimitKmh * KMH, condition.chainageM);
  }
  meet((strictest(route, state.inForce)?.speedLimitKmh ?? Infinity) * KMH, m);
  meet(SLOWEST_BEND_MPS, route.lengthM);
  return allowed;
}
