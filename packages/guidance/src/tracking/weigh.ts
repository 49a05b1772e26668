// The second step: every place that the vehicle can be at, and how much speaks against each.
import { anglesAt, bendDeg, placesNear, type Angles, type Place } from '../route/places';
import { RAD } from '../route/plane';
import type { GuidedRoute } from '../route/prepare';
import { DRIFT_M, DRIVING_MPS, GAP_MS } from '../rules';
import { groundSpeedMps, marginOf, type Reading } from './clean';
import { chainageAt, motionAt, startMotion, updateMotion, type Motion } from './motion';

/** One account of where on the route the vehicle is. */
export interface Track {
  motion: Motion;
  /** A negative log-likelihood, relative to the track that leads. */
  doubt: number;
  /** Since when, and from where, it has gone the route's way without a break. */
  since: number;
  fromM: number;
}

/** A track that explains the latest reading. */
export interface Sighting extends Track {
  place: Place;
  /** The vehicle goes the route's way, for all that is known. */
  aligned: boolean;
  /** It continues the track that leads. */
  heir: boolean;
}

interface Prior {
  /** The track that leads, while the trip is on the route. */
  lead: Motion | null;
  rivals: readonly Track[];
  /** A track that begins afresh is doubted by its distance from here. */
  nearM: number;
  /** For how long a change of speed may have gone unseen. Beyond that, the GPS was weak. */
  unseenS: number;
}

const ALIGNED_DEG = 45;
/** A vehicle keeps to its lane, not to the line down the middle of the road. */
const LANE_OFFSET_M = 8;
/** A receiver's error lasts, so fixes closer together than this tell less than one each. */
const EVIDENCE_M = 10;
const ACCELERATION_MPS2 = 4;
/** Loggers that report no speed stamp their positions this loosely, too. */
const LOOSE_STAMP_S = 2;
/** By this share, the way along the line may differ from the way expected. */
const WAY_TOLERANCE = 0.15;
/** However long the gap, a leg this far from the expected place is less likely than one at it. */
const WIDEST_SPREAD_M = 100;

/** Doubts. A far jump is outweighed by 300 m of driving against the route. */
const DOUBT = {
  jump: { perM: 0.025, most: 14 },
  backwards: { drivingPerM: 0.05, creepingPerM: 0.02 },
  opposedHeading: 6,
  /** Less than an opposed heading, or a track that once went backwards would stay so. */
  turningRound: 4,
  /** Where nothing else tells, the vehicle goes forwards. */
  reversing: 0.5,
};

/** The likeliest track for each place near the reading, least doubted first. */
export function weigh(route: GuidedRoute, reading: Reading, prior: Prior): Sighting[] {
  const sightings = placesNear(route, reading).map((place) => sight(route, reading, place, prior));
  return sightings.sort((a, b) => a.doubt - b.doubt);
}

function sight(route: GuidedRoute, reading: Reading, place: Place, prior: Prior): Sighting {
  const { t, headingDeg } = reading;
  const { lead, rivals, nearM, unseenS } = prior;
  const angles = headingDeg === null ? null : anglesAt(route, place, headingDeg);

  let doubt = lead ? stepDoubt(lead, reading, place, angles, unseenS) : Infinity;
  const heir = doubt < Infinity;
  let from = heir ? lead : null;
  if (!heir) {
    const jumpDoubt = Math.min(DOUBT.jump.most, DOUBT.jump.perM * Math.abs(place.m - nearM));
    doubt = jumpDoubt + fitDoubt(null, reading, place, angles);
  }
  let [since, fromM] = [t, place.m];
  for (const rival of rivals) {
    // The far arm of a loop, followed backwards, meets the lead at its tip and must not replace it.
    if (heir && rival.motion.v < 0) continue;
    const rivalDoubt = rival.doubt + stepDoubt(rival.motion, reading, place, angles, unseenS);
    // Against a fresh start, a track keeps its history even where the two are doubted alike.
    if (rivalDoubt === Infinity || (from && rivalDoubt >= doubt)) continue;
    doubt = Math.min(doubt, rivalDoubt);
    ({ motion: from, since, fromM } = rival);
  }

  const direction = directionOf(from, reading, angles);
  const motion = from
    ? advance(route, from, reading, place, direction, angles)
    : motionAt(place.m, reading, direction * groundSpeedMps(reading));
  const aligned = !angles || angles.alongDeg <= ALIGNED_DEG;
  if (!aligned) [since, fromM] = [t, place.m];
  return { motion, doubt, since, fromM, place, aligned, heir };
}

/** What speaks against a track's having gone on to this place. Infinity if it cannot have. */
function stepDoubt(
  from: Motion,
  reading: Reading,
  place: Place,
  angles: Angles | null,
  unseenS: number,
): number {
  const elapsedMs = reading.t - from.t;
  const expectedM = chainageAt(from, reading.t);
  const freeS =
    Math.min(elapsedMs / 1000, unseenS) + (reading.speedMps === null ? LOOSE_STAMP_S : 0);
  const reachM =
    (reading.standing ? DRIFT_M : marginOf(reading) + place.lateralM) +
    WAY_TOLERANCE * Math.abs(expectedM - from.m) +
    (ACCELERATION_MPS2 * freeS * freeS) / 2;
  // The vehicle may have stopped anywhere on the way.
  const beyondM = Math.max(
    0,
    Math.min(from.m, expectedM) - place.m,
    place.m - Math.max(from.m, expectedM),
  );
  if (beyondM > reachM) return Infinity;
  if (reading.standing && from.v === 0 && elapsedMs <= GAP_MS) return 0;

  const missM = elapsedMs > GAP_MS ? beyondM : place.m - expectedM;
  const { drivingPerM, creepingPerM } = DOUBT.backwards;
  const backM = Math.max(0, from.m - Math.max(place.m, expectedM));
  return (
    Math.log1p((missM / Math.min(reachM / 3, WIDEST_SPREAD_M)) ** 2) +
    backM * (groundSpeedMps(reading) > DRIVING_MPS ? drivingPerM : creepingPerM) +
    fitDoubt(from, reading, place, angles)
  );
}

/** What speaks against a place by its distance and direction. */
function fitDoubt(from: Motion | null, reading: Reading, place: Place, angles: Angles | null) {
  const asideDoubt = Math.log1p((place.lateralM / (reading.sigmaM + LANE_OFFSET_M)) ** 2);
  const direction = directionOf(from, reading, angles);
  const weight = from ? Math.min(1, reading.movedM / EVIDENCE_M) : 1;
  return weight * (asideDoubt + directionDoubt(direction, from, reading, angles));
}

/** 1 along the route, -1 against it. */
const directionOf = (from: Motion | null, reading: Reading, angles: Angles | null) =>
  directionDoubt(-1, from, reading, angles) + DOUBT.reversing <
  directionDoubt(1, from, reading, angles)
    ? -1
    : 1;

function directionDoubt(
  direction: number,
  from: Motion | null,
  reading: Reading,
  angles: Angles | null,
): number {
  const angleDeg = angles ? (direction > 0 ? angles.alongDeg : angles.againstDeg) : 0;
  const headingDoubt = (DOUBT.opposedHeading * (1 - Math.cos(angleDeg * RAD))) / 2;
  if (!from || direction * from.v >= 0) return headingDoubt;
  const turningMps2 = (1000 * (Math.abs(from.v) + groundSpeedMps(reading))) / (reading.t - from.t);
  return headingDoubt + Math.min(DOUBT.turningRound, (turningMps2 / ACCELERATION_MPS2) ** 2);
}

/** A track's motion after a reading at this place. */
function advance(
  route: GuidedRoute,
  from: Motion,
  reading: Reading,
  place: Place,
  direction: number,
  angles: Angles | null,
): Motion {
  const { t, sigmaM, speedMps, standing } = reading;
  const { m, lateralM } = place;
  const elapsedS = (t - from.t) / 1000;
  const isUnbroken = t - from.t <= GAP_MS && from.horizonS > 0;
  // From the moment of stopping, whatever the position does is drift.
  if (standing && isUnbroken && (speedMps !== null || from.v === 0)) {
    return startMotion(from.m + (from.v * elapsedS) / 2, t, 0, sigmaM);
  }
  const isSurprise = speedMps === null && Math.abs(m - chainageAt(from, t)) > marginOf(reading);
  if (standing || !isUnbroken || isSurprise) {
    const roughV = speedMps === null ? (m - from.m) / elapsedS : direction;
    return motionAt(m, reading, roughV);
  }
  const corner = Math.min(bendDeg(route, place), 120) / 90;
  const slant = angles ? Math.min(angles.alongDeg, angles.againstDeg) / 90 : 0;
  return updateMotion(from, {
    t,
    m,
    // Beside a corner, the nearest point of the line is a poor guide to the way along it.
    sigmaM: sigmaM + 0.5 * corner * lateralM,
    v: speedMps === null ? null : direction * speedMps,
    sigmaMps: Math.min(0.05 + 0.05 * sigmaM, 0.8),
    // Vehicles cut corners, change lanes and veer off; the line does not.
    slip: 0.012 + 0.12 * corner + slant * slant,
  });
}

const PROOF_MS = 1_800;

/** The vehicle follows this part of the route: it is not crossing it, and the fix was not wild. */
export const isProven = ({ motion, since }: Track) => motion.t - since >= PROOF_MS;

/** What is kept for the next reading, with doubts counted from `baseDoubt`. */
export const rivalsOf = (sightings: readonly Sighting[], baseDoubt: number): Track[] =>
  sightings.map(({ motion, doubt, since, fromM }) => ({
    motion,
    doubt: Math.max(doubt - baseDoubt, -DOUBT.jump.most),
    since,
    fromM,
  }));
