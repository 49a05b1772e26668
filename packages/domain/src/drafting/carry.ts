import { placeAt, routeLengthM } from '../geometry/chainage';
import type { DraftCondition, DraftRoute } from '../schemas/draft';
import type { RoutePoint } from '../schemas/route';
import { isSamePoint, measureDraft } from './line';
import { ON_ROUTE_M } from './locate';
import type { PartDraft } from './parts';
import { passesNear, type Place } from './passes';

/** Two versions of a route, which differ only between a shared head and a shared tail. */
interface Change {
  before: readonly RoutePoint[];
  /** Up to here chainages stay. */
  headM: number;
  /** From here, on the old route, chainages move by `shiftM`. */
  tailM: number;
  shiftM: number;
  afterM: number;
  removed: RoutePoint[];
  added: RoutePoint[];
}

function changeBetween(before: readonly RoutePoint[], after: readonly RoutePoint[]): Change {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && isSamePoint(before[head]!, after[head]!)) head++;
  let tail = 0;
  while (head + tail < shorter && isSamePoint(before.at(-1 - tail)!, after.at(-1 - tail)!)) tail++;
  const middleOf = (route: readonly RoutePoint[]) =>
    route.slice(Math.max(0, head - 1), route.length - tail + 1);
  return {
    before,
    headM: head > 1 ? before[head - 1]!.chainageM : -Infinity,
    tailM: tail > 1 ? before.at(-tail)!.chainageM : Infinity,
    shiftM: routeLengthM(after) - routeLengthM(before),
    afterM: routeLengthM(after),
    removed: middleOf(before),
    added: middleOf(after),
  };
}

const chainagesPast = (route: readonly RoutePoint[], anchor: Place) =>
  passesNear(route, anchor, ON_ROUTE_M)
    .map((pass) => pass.chainageM)
    .sort((a, b) => a - b);

/** A server and a browser round the length of one line differently. */
const ROUNDING_M = 0.001;

/** Only the new part is searched, so that a place never hops to another pass that was there before. */
function follow(change: Change, anchor: Place, chainageM: number): number | undefined {
  if (chainageM <= change.headM + ROUNDING_M) return Math.min(chainageM, change.headM);
  if (chainageM >= change.tailM) return Math.min(chainageM + change.shiftM, change.afterM);
  const was = chainagesPast(change.removed, anchor);
  const now = chainagesPast(change.added, anchor);
  // With a pass more or less, only a person knows which one the authority meant.
  if (was.length !== now.length) return undefined;
  const offsets = was.map((passM) => Math.abs(passM - chainageM));
  return now[offsets.indexOf(Math.min(...offsets))];
}

/** What was left behind is taken up again once a change brings the route past it, exactly once. */
function pickUp(change: Change, after: readonly RoutePoint[], anchors: Place[]): number[] {
  const wasAway = anchors.some((anchor) => chainagesPast(change.before, anchor).length === 0);
  const now = anchors.map((anchor) => chainagesPast(after, anchor));
  return wasAway && now.every((passes) => passes.length === 1) ? now.flat() : [];
}

function carry(
  condition: DraftCondition,
  change: Change,
  after: readonly RoutePoint[],
): DraftCondition {
  const { lat, lon, chainageM, endChainageM, placement } = condition;
  const isPlaced = placement === 'placed' && change.before.length > 1;
  const anchorAt = (atM: number) => (isPlaced ? placeAt(change.before, atM) : undefined);
  const headingDeg = condition.headingDeg ?? anchorAt(chainageM)?.headingDeg;
  if (placement === 'unplaced') return condition;

  const start = { lat, lon, headingDeg };
  const endAnchor =
    endChainageM === undefined ? undefined : (condition.endAnchor ?? anchorAt(endChainageM));
  const anchored = { ...condition, headingDeg, ...(endAnchor && { endAnchor }) };
  const leftBehind = { ...anchored, placement: 'offRoute' as const };
  const anchors = endAnchor ? [start, endAnchor] : [start];

  // A stretch from a table has a length but no end on the ground yet, so a person places it.
  if (endChainageM !== undefined && !endAnchor) return leftBehind;

  const [startM, endM] = isPlaced
    ? [follow(change, start, chainageM), endAnchor && follow(change, endAnchor, endChainageM!)]
    : pickUp(change, after, anchors);
  if (startM === undefined) return leftBehind;
  if (endChainageM === undefined) return { ...anchored, placement: 'placed', chainageM: startM };
  if (endM === undefined || endM <= startM) return leftBehind;
  return { ...anchored, placement: 'placed', chainageM: startM, endChainageM: endM };
}

/** The part on another route. Conditions keep their place on the ground, or become `offRoute`. */
export function withRoute<Part extends Pick<PartDraft, 'route' | 'conditions'>>(
  draft: Part,
  route: DraftRoute,
): Part {
  const after = measureDraft(route);
  const change = changeBetween(measureDraft(draft.route), after);
  const conditions = draft.conditions.map((condition) => carry(condition, change, after));
  return { ...draft, route, conditions };
}
