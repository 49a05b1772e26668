import { bearingDeg, segmentAt } from '../geometry/chainage';
import { angleBetween, metresPerDegree, projectOntoSegment } from '../geometry/plane';
import type { LatLon } from '../schemas/common';
import type { RoutePoint } from '../schemas/route';

/** The point at which a route comes nearest to a place, on one of its times past it. */
export interface Pass extends LatLon {
  chainageM: number;
  headingDeg: number;
  /** From the place to this point. */
  offsetM: number;
}

/** A place on the ground, with the direction of travel there if it is known. */
export type Place = LatLon & { headingDeg?: number };

/** Tells a road from the one that crosses it, and from its own opposite carriageway. */
const SAME_DIRECTION_DEG = 45;
/** Beyond this the local plane no longer says how far away the route is. */
const LONGEST_SKIP_M = 100_000;
/** Round a bend of up to a half circle, the way along is at most this many times the way across. */
const BEND_FACTOR = 1.5;
const SAME_PASS_SLACK_M = 5;

function nearSegments(route: readonly RoutePoint[], place: LatLon, radiusM: number): Pass[] {
  const scale = metresPerDegree(place.lat);
  const near: Pass[] = [];
  for (let index = 0; index < route.length - 1; index++) {
    const from = route[index]!;
    const to = route[index + 1]!;
    const { share, offsetM } = projectOntoSegment(place, from, to, scale);
    if (offsetM <= radiusM) {
      near.push({
        lat: from.lat + (to.lat - from.lat) * share,
        lon: from.lon + (to.lon - from.lon) * share,
        chainageM: from.chainageM + (to.chainageM - from.chainageM) * share,
        headingDeg: bearingDeg(from, to),
        offsetM,
      });
      continue;
    }
    // A route that is far away must travel that far to come near, so no index is needed.
    const skipM = Math.min((offsetM - radiusM) / 2, LONGEST_SKIP_M);
    if (skipM > to.chainageM - from.chainageM) {
      index = Math.max(index, segmentAt(route, to.chainageM + skipM) - 1);
    }
  }
  return near;
}

/** Each time that a route comes within `radiusM` of a place (in its heading, if given), nearest first. */
export function passesNear(route: readonly RoutePoint[], place: Place, radiusM: number): Pass[] {
  const { headingDeg } = place;
  const candidates = nearSegments(route, place, radiusM)
    .filter(
      (near) =>
        headingDeg === undefined || angleBetween(near.headingDeg, headingDeg) <= SAME_DIRECTION_DEG,
    )
    .sort((a, b) => a.offsetM - b.offsetM);
  const passes: Pass[] = [];
  for (const candidate of candidates) {
    const belongsTo = (pass: Pass) =>
      Math.abs(pass.chainageM - candidate.chainageM) <=
      BEND_FACTOR * (pass.offsetM + candidate.offsetM) + SAME_PASS_SLACK_M;
    if (!passes.some(belongsTo)) passes.push(candidate);
  }
  return passes;
}

/** Wide enough for both carriageways of a motorway. */
const RIVAL_PASS_M = 35;

/** The passes that a click may mean, in driving order. If there are several, a person chooses. */
export function passesMeant(route: readonly RoutePoint[], place: LatLon, reachM: number): Pass[] {
  const [nearest] = passesNear(route, place, reachM);
  if (!nearest) return [];
  return passesNear(route, place, nearest.offsetM + RIVAL_PASS_M).sort(
    (a, b) => a.chainageM - b.chainageM,
  );
}
