// The first step: what can be believed of a fix, knowing nothing of the route.
import type { LatLon } from '@otn/domain';
import type { Fix } from '../inputs';
import { angleBetween, gapM, headingOf, offsetOf } from '../route/plane';
import { CREEPING_MPS, DRIFT_M, GAP_MS, STOPPED_MPS, TOP_SPEED_MPS } from '../rules';

export interface Reading extends LatLon {
  t: number;
  /** The standard deviation of the position along one axis. */
  sigmaM: number;
  /** As reported, where that can be trusted. */
  speedMps: number | null;
  /** The direction of travel: as reported, or else from the positions. */
  headingDeg: number | null;
  /** Since the reading before. */
  movedM: number;
  intervalS: number;
  /** No vehicle gets here from the reading before, so one of the two is wrong. */
  jumped: boolean;
  standing: boolean;
  /** While standing, the way that the reported speeds add up to beyond their noise. */
  creptM: number;
  course: Course;
  audit: Audit;
}

/** The direction from the positions, and where and when its next measurement began. */
interface Course extends LatLon {
  t: number;
  deg: number | null;
}

/** Holds the reported speed and heading against the positions, a stretch at a time. */
interface Audit extends LatLon {
  /** The way since this place, by the reported speeds. */
  reportedM: number;
  speedHolds: boolean;
  headingHolds: boolean;
}

const USUAL_ACCURACY_M = 4.5;
/** Accuracy is the radius that holds 68 % of the fixes: one and a half standard deviations. */
const SIGMAS_PER_ACCURACY = 1.5;
/** Among buildings a parked receiver wanders many times as far as it claims to. */
const WANDER_SIGMAS = 15;
/** From this speed, no vehicle stops on the very spot of its last fix. */
const FROZEN_FROM_MPS = 2.5;
/** Some receivers repeat a position for this long before they have a new one. */
const STUTTER_MS = 2_500;
const HARDEST_BRAKING_MPS2 = 8;
const PULLED_AWAY_M = 1;
/** With no speed to go by, staying in one place for this long is standing. */
const STILL_FOR_MS = 60_000;
/** The share by which the reported way may differ from that of the positions. */
const SPEED_TOLERANCE = 0.35;
const OPPOSED_DEG = 120;

export const known = (value: number | null | undefined): number | null =>
  typeof value === 'number' && value >= 0 && value < Infinity ? value : null;

/** Receivers without a position report 0°/0°. Comparisons with NaN are false. */
export const isPosition = ({ t, lat, lon }: Fix) =>
  Number.isFinite(t + lat + lon) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0);

/** How far a position may be out by the receiver's error and the width of the road. */
export const marginOf = ({ sigmaM }: Pick<Reading, 'sigmaM'>) => 8 + 3 * sigmaM;

/** The speed over the ground, wherever the vehicle is. */
export function groundSpeedMps({ standing, speedMps, movedM, intervalS }: Reading): number {
  return standing ? 0 : (speedMps ?? (intervalS > 0 ? movedM / intervalS : 0));
}

export const isMoving = (reading: Reading) =>
  !reading.jumped && groundSpeedMps(reading) > CREEPING_MPS;

const isSamePlace = (a: LatLon, b: LatLon) => a.lat === b.lat && a.lon === b.lon;

/** The last position again, from a vehicle that cannot be there still: a stutter or a freeze. */
export function isEcho(fix: Fix, t: number, previous: Reading | null): boolean {
  if (!previous || !isSamePlace(fix, previous)) return false;
  if ((known(fix.speedMps) ?? 0) > CREEPING_MPS) return true;
  if (previous.speedMps !== null) return previous.speedMps > FROZEN_FROM_MPS;
  return !previous.standing && t - previous.t <= STUTTER_MS;
}

/** Reads a fix measured at `t`. */
export function clean(fix: Fix, t: number, previous: Reading | null): Reading {
  const { lat, lon } = fix;
  const sigmaM = Math.max(1, known(fix.accuracyM) || USUAL_ACCURACY_M) / SIGMAS_PER_ACCURACY;
  const reportedMps = known(fix.speedMps);
  const speedMps = reportedMps !== null && reportedMps <= TOP_SPEED_MPS ? reportedMps : null;
  const movedM = previous ? gapM(previous, fix) : 0;
  const intervalS = previous ? (t - previous.t) / 1000 : 0;
  const reading: Reading = {
    lat,
    lon,
    t,
    sigmaM,
    speedMps,
    // Exactly 0 is what Android reports for no heading. Due north is left to the positions.
    headingDeg: ((speedMps ?? 0) > CREEPING_MPS && known(fix.headingDeg)) || null,
    movedM,
    intervalS,
    jumped: movedM > TOP_SPEED_MPS * intervalS + 2 * marginOf({ sigmaM }),
    standing: false,
    creptM: 0,
    course: { lat, lon, t, deg: null },
    audit: {
      lat,
      lon,
      reportedM: 0,
      speedHolds: previous?.audit.speedHolds ?? true,
      headingHolds: previous?.audit.headingHolds ?? true,
    },
  };
  // Across a gap or a jump, the straight line between two fixes says nothing.
  if (previous && !reading.jumped && 1000 * intervalS <= GAP_MS) {
    audit(reading, previous);
    plotCourse(reading, previous);
  }
  if (!reading.audit.speedHolds) reading.speedMps = null;
  if (!reading.audit.headingHolds) reading.headingDeg = null;
  judgeStanding(reading, previous);
  // What drifts while the vehicle stands is no course.
  if (reading.speedMps === 0) reading.course = { lat, lon, t, deg: previous?.course.deg ?? null };
  reading.headingDeg ??= reading.course.deg;
  return reading;
}

/** Catches a speed or heading that has frozen, is stuck at 0, or is a compass's. */
function audit(reading: Reading, previous: Reading): void {
  const { speedMps, headingDeg, intervalS, audit: next } = reading;
  if (speedMps === null) return;
  const lastMps = previous.speedMps ?? speedMps;
  const brakedMps = HARDEST_BRAKING_MPS2 * intervalS;
  if (speedMps === 0 && Math.min(lastMps, reading.movedM / intervalS) > brakedMps) {
    next.speedHolds = false;
    return;
  }
  // A standstill begins a stretch of its own, and its noise is no way.
  if (lastMps > CREEPING_MPS && speedMps <= CREEPING_MPS) return;
  const meanMps = previous.standing ? 0 : (speedMps + lastMps) / 2;
  const reportedM = previous.audit.reportedM + meanMps * intervalS;
  const wayM = gapM(previous.audit, reading);
  const longerM = Math.max(wayM, reportedM);
  if (longerM < Math.min(WANDER_SIGMAS * reading.sigmaM, DRIFT_M)) {
    [next.lat, next.lon, next.reportedM] = [previous.audit.lat, previous.audit.lon, reportedM];
    return;
  }
  next.speedHolds = Math.abs(wayM - reportedM) <= SPEED_TOLERANCE * longerM;
  const wayDeg = headingOf(offsetOf(previous.audit, reading));
  next.headingHolds = headingDeg === null || angleBetween(headingDeg, wayDeg) < OPPOSED_DEG;
}

function plotCourse(reading: Reading, { course }: Reading): void {
  if (gapM(course, reading) < marginOf(reading) / 2) reading.course = course;
  else reading.course.deg = headingOf(offsetOf(course, reading));
}

/** A standstill lasts until the vehicle plainly pulls away, so that noise cannot make it creep. */
function judgeStanding(reading: Reading, previous: Reading | null): void {
  const { speedMps, intervalS, course, t } = reading;
  if (speedMps === null) {
    const hasStayed = course.t < t && (previous?.standing || t - course.t > STILL_FOR_MS);
    reading.standing = hasStayed || (previous !== null && isSamePlace(reading, previous));
    return;
  }
  if (previous?.standing) {
    reading.creptM = Math.max(0, previous.creptM + (speedMps - STOPPED_MPS) * intervalS);
    reading.standing = speedMps <= STOPPED_MPS || reading.creptM < PULLED_AWAY_M;
  } else reading.standing = speedMps <= STOPPED_MPS;
  if (reading.standing) reading.speedMps = 0;
}
