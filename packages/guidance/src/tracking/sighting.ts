import { isAligned, type Match } from './match';
import { startMotion, type Motion } from './motion';
import type { Reading } from './receiver';

/** Fixes in a row that agree on a place where the vehicle was not expected. */
export interface Sighting {
  m: number;
  since: number;
  count: number;
  /** How many of the latest went the route's way. */
  alignedCount: number;
  /** Along the route, between the last two. */
  v: number;
}

const CONFIRM_MS = 1_800;
/** A vehicle that shows no direction has to stay for longer to be believed. */
const CONFIRM_UNDIRECTED_MS = 5_000;
/** The uncertainty of a speed that the receiver did not report. */
const UNKNOWN_MPS = 10;

export function sight(previous: Sighting | null, match: Match, reading: Reading): Sighting {
  const wayM = previous ? match.m - previous.m : Infinity;
  const aligned = Number(isAligned(match));
  if (!previous || reading.intervalS === 0 || Math.abs(wayM) > 2 * reading.movedM + 30) {
    return { m: match.m, since: reading.t, count: 1, alignedCount: aligned, v: 0 };
  }
  return {
    m: match.m,
    since: previous.since,
    count: previous.count + 1,
    alignedCount: aligned * (previous.alignedCount + 1),
    v: wayM / reading.intervalS,
  };
}

export const isConfirmed = ({ since }: Sighting, { t }: Reading) => t - since >= CONFIRM_MS;

/** The vehicle follows this part of the route, and is not merely crossing it. */
export function isFollowed(sighting: Sighting, match: Match, reading: Reading): boolean {
  if (match.angleDeg === null) return reading.t - sighting.since >= CONFIRM_UNDIRECTED_MS;
  return isConfirmed(sighting, reading) && sighting.alignedCount >= 2;
}

/** Starts the filter afresh. `roughV` gives the direction, and the speed if none was reported. */
export function motionAt(m: number, reading: Reading, roughV: number): Motion {
  const { t, sigmaM, speedMps } = reading;
  if (reading.standing) return startMotion(m, t, 0, sigmaM);
  if (speedMps === null) return startMotion(m, t, roughV, sigmaM, UNKNOWN_MPS);
  return startMotion(m, t, roughV < 0 ? -speedMps : speedMps, sigmaM);
}
