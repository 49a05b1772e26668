import { CREEPING_MPS, ESTIMATE_FOR_MS } from '../rules';
import type { Reading } from './clean';

/**
 * A Kalman filter along the route. A receiver's position error wanders for half a minute at a
 * time while its Doppler speed is good to a few cm/s, so the two together beat either alone.
 */
export interface Motion {
  t: number;
  /** Chainage, speed (negative against the route) and acceleration, in metres and seconds. */
  m: number;
  v: number;
  a: number;
  /** Their covariances. */
  mm: number;
  mv: number;
  ma: number;
  vv: number;
  va: number;
  aa: number;
  /** By how much the fixes have lately been ahead of the prediction. */
  lagM: number;
  /** For how long after `t` the place is estimated on. */
  horizonS: number;
}

interface Measurement {
  t: number;
  m: number;
  sigmaM: number;
  v: number | null;
  sigmaMps: number;
  /** The share of the way driven by which it may differ from the way along the line. */
  slip: number;
}

/** How long a driver keeps up one acceleration, and how freely it changes (m²/s⁵). */
const ACCELERATION_LASTS_S = 6;
const JERK_DENSITY = 0.12;
const LAG_LASTS_S = 6;
/** Beyond this, an estimate goes on at the last known speed. */
const RAMP_S = 1.5;
/** The uncertainty of a speed that the receiver did not report. */
const UNKNOWN_MPS = 10;

function horizonOf(v: number, a: number): number {
  if (v > 0 && v + a * RAMP_S < 0) return -v / a;
  return v < CREEPING_MPS ? RAMP_S : ESTIMATE_FOR_MS / 1000;
}

export function startMotion(m: number, t: number, v: number, sigmaM: number, sigmaMps = 0.3) {
  const [mm, vv] = [sigmaM ** 2, sigmaMps ** 2];
  const horizonS = horizonOf(v, 0);
  return {
    t,
    m,
    v,
    a: 0,
    mm,
    mv: 0,
    ma: 0,
    vv,
    va: 0,
    aa: 0.25,
    lagM: 0,
    horizonS,
  } satisfies Motion;
}

/** Starts the filter afresh. `roughV` gives the direction, and the speed if none was reported. */
export function motionAt(m: number, reading: Reading, roughV: number): Motion {
  const { t, sigmaM, speedMps } = reading;
  if (reading.standing) return startMotion(m, t, 0, sigmaM);
  if (speedMps === null) return startMotion(m, t, roughV, sigmaM, UNKNOWN_MPS);
  return startMotion(m, t, roughV < 0 ? -speedMps : speedMps, sigmaM);
}

/** Estimates no further than this moment. */
export const stopEstimate = (motion: Motion, t: number): Motion => ({
  ...motion,
  horizonS: Math.min(motion.horizonS, Math.max(0, t - motion.t) / 1000),
});

/** Stands still at the confirmed place. */
export const haltMotion = (motion: Motion, t: number): Motion =>
  startMotion(motion.m, t, 0, Math.sqrt(motion.mm));

export function updateMotion(p: Motion, seen: Measurement): Motion {
  const dt = (seen.t - p.t) / 1000;
  const keep = Math.exp(-dt / ACCELERATION_LASTS_S);
  const toV = ACCELERATION_LASTS_S * (1 - keep);
  const toM = ACCELERATION_LASTS_S * (dt - toV);
  let m = p.m + p.v * dt + p.a * toM;
  let v = p.v + p.a * toV;
  let a = p.a * keep;
  // Braking ends at a standstill. It does not send the vehicle back.
  if (v * p.v < 0) [m, v, a] = [p.m - (p.v * p.v) / (2 * p.a), 0, 0];

  const rowM = p.mm + dt * p.mv + toM * p.ma;
  const rowV = p.mv + dt * p.vv + toM * p.va;
  const rowA = p.ma + dt * p.va + toM * p.aa;
  const jerk = JERK_DENSITY * dt;
  const dt2 = dt * dt;
  const slipM = seen.slip * (m - p.m);
  // Slip is in proportion to the way, so its variance is scaled to be the same at any fix rate.
  let mm = rowM + dt * rowV + toM * rowA + (jerk * dt2 * dt2) / 20 + (slipM * slipM) / dt;
  let mv = rowV + toV * rowA + (jerk * dt2 * dt) / 8;
  let ma = keep * rowA + (jerk * dt2) / 6;
  let vv = p.vv + 2 * toV * p.va + toV * toV * p.aa + (jerk * dt2) / 3;
  let va = keep * (p.va + toV * p.aa) + (jerk * dt) / 2;
  let aa = keep * keep * p.aa + jerk;

  if (seen.v !== null) {
    const spread = vv + seen.sigmaMps * seen.sigmaMps;
    const surprise = (seen.v - v) / spread;
    m += mv * surprise;
    v += vv * surprise;
    a += va * surprise;
    mm -= (mv * mv) / spread;
    ma -= (mv * va) / spread;
    aa -= (va * va) / spread;
    const left = 1 - vv / spread;
    mv *= left;
    va *= left;
    vv *= left;
  }

  // A lag that lasts and is more than the receiver's error means that the speed misleads.
  const lagM = p.lagM + Math.min(1, dt / LAG_LASTS_S) * (seen.m - m - p.lagM);
  if (seen.v !== null) mm += dt * (Math.max(0, Math.abs(lagM) - seen.sigmaM) / 2) ** 2;

  const spread = mm + seen.sigmaM * seen.sigmaM;
  const surprise = (seen.m - m) / spread;
  m += mm * surprise;
  v += mv * surprise;
  a += ma * surprise;
  vv -= (mv * mv) / spread;
  va -= (mv * ma) / spread;
  aa -= (ma * ma) / spread;
  const left = 1 - mm / spread;
  mm *= left;
  mv *= left;
  ma *= left;
  return { t: seen.t, m, v, a, mm, mv, ma, vv, va, aa, lagM, horizonS: horizonOf(v, a) };
}

/** The chainage at a moment: predicted for the first second, estimated from then on. */
export function chainageAt({ t, m, v, a, horizonS }: Motion, now: number): number {
  const dt = Math.max(0, Math.min((now - t) / 1000, horizonS));
  const ramp = Math.min(dt, RAMP_S);
  return m + v * dt + (a * ramp * ramp) / 2;
}

/** The moment at which `chainageAt` reaches a place ahead, or Infinity. */
export function momentAt(motion: Motion, chainageM: number): number {
  const { t, m, v, a, horizonS } = motion;
  const wayM = chainageM - m;
  if (v <= 0 || chainageAt(motion, Infinity) < chainageM) return Infinity;
  const rampS = Math.min(RAMP_S, horizonS);
  const rampM = v * rampS + (a * rampS * rampS) / 2;
  if (wayM > rampM) return t + 1000 * (rampS + (wayM - rampM) / v);
  return t + (2000 * wayM) / (v + Math.sqrt(Math.max(0, v * v + 2 * a * wayM)));
}
