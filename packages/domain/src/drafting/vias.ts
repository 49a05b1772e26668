import { bearingDeg, distanceM, measureRoute, placeAt, routeLengthM } from '../geometry/chainage';
import { longStraightLegs } from '../importing/straight-legs';
import type { LatLon } from '../schemas/common';
import type { DraftRoute, Leg } from '../schemas/draft';
import type { RouteRequest } from '../schemas/routing';
import { cutLeg, legOf, plainPoint, spliceLegs } from './legs';
import { draftLine } from './line';
import { ON_ROUTE_M } from './locate';

/** How new pieces of line are made. */
export interface Pen {
  kind: 'routed' | 'freehand';
  /** The way along the roads. Its ends lie on the nearest road, not on the points asked for. */
  plan(from: RouteRequest['from'], to: LatLon): Promise<LatLon[]>;
}

type Via = DraftRoute['vias'][number];

/** Moving a point of a line that is kept redraws this much to either side, or as far as it moved. */
const REDRAWN_M = 150;

/** The end of a leg, with its heading if it ends on a road: a long load cannot turn on the spot. */
function leaving(leg: Leg): RouteRequest['from'] {
  const [before, end] = draftLine({ legs: [leg] }).slice(-2);
  const isRoad = leg.kind === 'routed' || leg.kind === 'imported';
  if (!before || !end || !isRoad) return leg.points.at(-1)!;
  return { ...end, headingDeg: bearingDeg(before, end) };
}

async function connect(
  pen: Pen,
  kind: Leg['kind'],
  from: RouteRequest['from'],
  to: LatLon,
): Promise<Leg> {
  const points = kind === 'routed' ? await pen.plan(from, to) : [from, to];
  // Two points that snap to one place on a road give a way of no length.
  return legOf(kind, (points.length > 1 ? points : [from, from]).map(plainPoint));
}

const startOf = ({ legs, vias }: DraftRoute, leg: number) =>
  leg > 0 ? leaving(legs[leg - 1]!) : vias[0]!;

/** The points of a line up to where it first enters a junction, if it starts outside it. */
function upTo(points: LatLon[], { radiusM = 0, ...middle }: Via): LatLon[] {
  const inside = points.findIndex((point) => distanceM(point, middle) < radiusM);
  if (inside < 1) return points;
  const route = measureRoute(points.slice(inside - 1, inside + 1));
  const [outM, inM] = route.map((point) => distanceM(point, middle)) as [number, number];
  const edge = placeAt(route, (routeLengthM(route) * (outM - radiusM)) / (outM - inM));
  return [...points.slice(0, inside), plainPoint(edge)];
}

/**
 * A junction stands for all its ramps and carriageways. The leg to one stops at its edge, where
 * every way through it is still open, and the next leg chooses. Its middle would be one ramp.
 */
export async function appendVia(route: DraftRoute, via: Via, pen: Pen): Promise<DraftRoute> {
  const { lat, lon, radiusM } = via;
  if (route.vias.length === 0)
    return { vias: [{ lat, lon, ...(radiusM && { radiusM }) }], legs: [] };
  const end = route.legs.length;
  const from: Via = startOf(route, end);
  const leg = await connect(pen, pen.kind, from, plainPoint(via));
  const points = upTo([...upTo(leg.points, via)].reverse(), from).reverse();
  return spliceLegs(route, end, 0, [leg.kind === 'routed' ? { ...leg, points } : leg]);
}

/**
 * Makes one leg anew, along the roads or straight, as the pen says. Where the roads bring its ends
 * no nearer to each other, as at a yard or across a central reserve, the route stays as it is.
 */
export async function redrawLeg(route: DraftRoute, index: number, pen: Pen): Promise<DraftRoute> {
  const [from, to] = [startOf(route, index), route.vias[index + 1]!];
  const leg = await connect(pen, pen.kind, from, to);
  const openM = [distanceM(from, leg.points[0]!), distanceM(leg.points.at(-1)!, to)]
    .filter((gapM) => gapM > ON_ROUTE_M)
    .reduce((sum, gapM) => sum + gapM, 0);
  if (openM > 0 && openM > distanceM(from, to) - ON_ROUTE_M) return route;
  return spliceLegs(route, index, 1, [leg]);
}

/**
 * Imported geometry is the authority's line, so only the part next to the point is given up. The
 * same goes for a way along the roads that is changed freehand.
 */
export async function moveVia(
  route: DraftRoute,
  via: number,
  point: LatLon,
  pen: Pen,
): Promise<DraftRoute> {
  const arriving = route.legs[via - 1];
  const departing = route.legs[via];
  if (!arriving && !departing) return { vias: [plainPoint(point)], legs: [] };
  const reachM = Math.max(REDRAWN_M, distanceM(route.vias[via]!, point));
  const isKept = ({ kind }: Leg) =>
    kind === 'imported' || (kind === 'routed' && pen.kind === 'freehand');
  const kindFor = ({ kind }: Leg) =>
    kind === 'imported' || pen.kind === 'freehand' ? pen.kind : kind;
  const legs: Leg[] = [];

  if (arriving) {
    const [kept] = isKept(arriving)
      ? cutLeg(arriving, routeLengthM(measureRoute(arriving.points)) - reachM)
      : [];
    const from = kept ? leaving(kept) : startOf(route, via - 1);
    legs.push(...(kept ? [kept] : []), await connect(pen, kindFor(arriving), from, point));
  }
  if (departing) {
    const [, kept] = isKept(departing) ? cutLeg(departing, reachM) : [];
    const from = arriving ? leaving(legs.at(-1)!) : point;
    const to = kept?.points[0] ?? route.vias[via + 1]!;
    legs.push(await connect(pen, kindFor(departing), from, to), ...(kept ? [kept] : []));
  }
  return spliceLegs(route, arriving ? via - 1 : via, arriving && departing ? 2 : 1, legs);
}

/**
 * The point where an imported line meets another kind of leg holds that line in place. A long
 * straight piece stays a leg of its own, so that routing it gives up nothing else.
 */
export function canRemoveVia({ legs }: DraftRoute, via: number): boolean {
  const arriving = legs[via - 1];
  const departing = legs[via];
  if (!arriving || !departing) return true;
  const imported = [arriving, departing].filter(({ kind }) => kind === 'imported');
  return (
    imported.length !== 1 && imported.every(({ points }) => longStraightLegs(points).length === 0)
  );
}

/** Removing the first or last point removes its leg. Between imported legs the line stays. */
export async function removeVia(route: DraftRoute, via: number, pen: Pen): Promise<DraftRoute> {
  const arriving = route.legs[via - 1];
  const departing = route.legs[via];
  if (!canRemoveVia(route, via)) return route;
  if (route.legs.length < 2) return { vias: route.vias.filter((_, at) => at !== via), legs: [] };
  if (!arriving || !departing) return spliceLegs(route, arriving ? via - 1 : via, 1, []);

  const kind = arriving.kind === departing.kind ? arriving.kind : pen.kind;
  const leg =
    kind === 'imported'
      ? legOf(kind, draftLine({ legs: [arriving, departing] }))
      : await connect(pen, kind, startOf(route, via - 1), route.vias[via + 1]!);
  return spliceLegs(route, via - 1, 2, [leg]);
}
