import type { LatLon } from '@otn/domain';
import type { Fix } from '../inputs';
import {
  angleBetween,
  clamp,
  gapM,
  headingOf,
  lengthOf,
  metresPerDegree,
  offsetOf,
} from '../route/plane';
import { CREEPING_MPS, TOP_SPEED_MPS } from '../rules';

/** A fix that follows plausibly from the one before, with what can be believed of it. */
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
  standing: boolean;
  /** The receiver reports a speed of 0 although the position moves on. */
  speedStuck: boolean;
  /** By how much the reported speed has lately exceeded that of the positions. */
  speedGapMps: number;
  /** Where the vehicle was last seen to move, and when. */
  still: LatLon;
  stillAt: number;
  /** The direction from the positions, and the place that it is next measured from. */
  courseDeg: number | null;
  courseFrom: LatLon;
}

/** A fix too far from the last reading. It counts only once the next one follows from it. */
export type Stray = Pick<Reading, 'lat' | 'lon' | 't' | 'movedM' | 'intervalS'>;

const USUAL_ACCURACY_M = 4.5;
/** Accuracy is the radius that holds 68 % of the fixes: one and a half standard deviations. */
const SIGMAS_PER_ACCURACY = 1.5;
const PLAYBACK_MPS = 250;
const STOPPED_MPS = 0.1;
const HARDEST_BRAKING_MPS2 = 8;
/** With no speed to go by, staying in one place for this long is standing. */
const STILL_FOR_MS = 60_000;
/** Over a longer interval, the straight line between two fixes says nothing of the direction. */
const COURSE_KEEPS_S = 20;
/** Up to this interval, the way between two fixes is a fair measure of the speed. */
const COMPARABLE_S = 5;

export const known = (value: number | null | undefined): number | null =>
  typeof value === 'number' && value >= 0 && value < Infinity ? value : null;

/** Receivers without a position report 0°/0°. Comparisons with NaN are false. */
export const isPosition = ({ t, lat, lon }: Fix) =>
  Number.isFinite(t + lat + lon) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0);

const accuracyOf = (fix: Fix) => Math.max(1, known(fix.accuracyM) || USUAL_ACCURACY_M);

/** Positions that keep up a pace beyond any vehicle's, as a fast playback does, are followed too. */
export function topSpeedAfter({ movedM, intervalS }: Stray): number {
  const paceMps = intervalS > 0 ? movedM / intervalS : 0;
  return paceMps > TOP_SPEED_MPS && paceMps < PLAYBACK_MPS ? 1.25 * paceMps : TOP_SPEED_MPS;
}

export const canFollow = (from: Stray, fix: Fix, t: number) =>
  gapM(from, fix) <= (topSpeedAfter(from) * (t - from.t)) / 1000 + 20 + 2 * accuracyOf(fix);

export const strayAfter = (from: Stray, fix: Fix, t: number): Stray => ({
  t,
  lat: fix.lat,
  lon: fix.lon,
  movedM: gapM(from, fix),
  intervalS: (t - from.t) / 1000,
});

/** Reads a fix measured at `t`. `previous` is null for the first, and after a jump. */
export function readFix(fix: Fix, t: number, previous: Reading | null): Reading {
  const here = { lat: fix.lat, lon: fix.lon };
  const accuracyM = accuracyOf(fix);
  const reportedMps = known(fix.speedMps);
  const isMoving =
    reportedMps !== null && reportedMps >= CREEPING_MPS && reportedMps <= TOP_SPEED_MPS;
  const saysStopped = reportedMps !== null && reportedMps <= STOPPED_MPS;
  const reading: Reading = {
    lat: fix.lat,
    lon: fix.lon,
    t,
    sigmaM: accuracyM / SIGMAS_PER_ACCURACY,
    speedMps: isMoving ? reportedMps : saysStopped ? 0 : null,
    // Exactly 0 is what Android reports for no heading. Due north is left to the positions.
    headingDeg: (isMoving && known(fix.headingDeg)) || null,
    movedM: 0,
    intervalS: 0,
    standing: saysStopped,
    speedStuck: false,
    speedGapMps: 0,
    still: here,
    stillAt: t,
    courseDeg: null,
    courseFrom: here,
  };
  if (!previous) return reading;

  const scale = metresPerDegree(fix.lat);
  reading.movedM = gapM(previous, fix, scale);
  reading.intervalS = (t - previous.t) / 1000;
  if (isMoving) judgeSpeed(reading, previous, reportedMps);
  else judgeStanding(reading, previous, accuracyM);
  if (reading.intervalS > COURSE_KEEPS_S) return reading;

  const way = offsetOf(previous.courseFrom, fix, scale);
  const hasNewCourse = !reading.standing && lengthOf(way) > 4 + 2 * reading.sigmaM;
  reading.courseDeg = hasNewCourse ? headingOf(way) : previous.courseDeg;
  if (!hasNewCourse && !reading.standing) reading.courseFrom = previous.courseFrom;

  // A frozen heading, or a compass's, shows when two courses in a row contradict it.
  const { headingDeg, courseDeg } = reading;
  if (headingDeg === null) reading.headingDeg = courseDeg;
  else if (hasNewCourse && previous.courseDeg !== null) {
    const opposes = (deg: number) => angleBetween(headingDeg, deg) > 100;
    if (opposes(courseDeg!) && opposes(previous.courseDeg)) reading.headingDeg = courseDeg;
  }
  return reading;
}

/** Drops a speed that the positions keep contradicting, such as one that has frozen. */
function judgeSpeed(reading: Reading, previous: Reading, reportedMps: number): void {
  const { movedM, intervalS, sigmaM } = reading;
  const isComparable = intervalS < COMPARABLE_S;
  const gapMps = isComparable ? clamp(reportedMps - movedM / intervalS, -8, 8) : 0;
  const weight = Math.min(1, intervalS / COMPARABLE_S);
  reading.speedGapMps = previous.speedGapMps + weight * (gapMps - previous.speedGapMps);
  if (Math.abs(reading.speedGapMps) > 1 + sigmaM / Math.min(1, intervalS)) reading.speedMps = null;
}

/** Tells a parked vehicle whose position drifts from one that moves with no speed to show for it. */
function judgeStanding(reading: Reading, previous: Reading, accuracyM: number): void {
  const awayM = gapM(previous.still, reading);
  if (reading.speedMps === 0) {
    // Among buildings a parked receiver wanders several times as far as it claims to.
    const isBeyondDrift = awayM > clamp(8 * accuracyM, 8, 50);
    const stoppedTooFast =
      (previous.speedMps ?? 0) > HARDEST_BRAKING_MPS2 * reading.intervalS &&
      reading.movedM > HARDEST_BRAKING_MPS2 * reading.intervalS;
    reading.speedStuck = previous.speedStuck || isBeyondDrift || stoppedTooFast;
  } else reading.speedStuck = previous.speedStuck;

  if (reading.speedStuck) reading.speedMps = null;
  if (reading.speedMps === null) {
    reading.standing = false;
    if (awayM > Math.max(3, 2 * accuracyM)) return;
    reading.standing = previous.standing || reading.t - previous.stillAt > STILL_FOR_MS;
  }
  reading.still = previous.still;
  reading.stillAt = previous.stillAt;
}

/** The speed over the ground, wherever the vehicle is. */
export function groundSpeedMps(reading: Reading): number {
  if (reading.standing) return 0;
  return reading.speedMps ?? (reading.intervalS > 0 ? reading.movedM / reading.intervalS : 0);
}
