import { angleBetween, turnDeg } from '@otn/domain';
import { isReverse, type Edge, type Network } from '../network';
import { apartM, footOn } from '../plane';
import { rankOf, type Way } from '../way';
import type { Manoeuvre } from '../words.types';
import type { Step } from './steps';

/** Having driven to the end of an edge, at one step of the text. Costs are in motorway metres. */
export interface Visit {
  edge: Edge;
  step: number;
  cost: number;
  previous?: Visit;
  standing: Standing;
  /** Metres on roads that the text does not name, since the last one that it does. */
  strayM: number;
  /** Metres and degrees since the last named road, to tell a left turn from a right one. */
  sinceM: number;
  turnedDeg: number;
  /** The one road that the text is taken to have left out before the next step. */
  omitted?: Way;
  /** What is wrong with the move onto this edge. */
  fault?: 'turn' | 'manoeuvre';
  /** Other ways to get here, at a higher cost. */
  rivals?: Visit[];
}

/** A visit of the line that was chosen, with its chainage. */
export interface Driven {
  visit: Visit;
  fromM: number;
  toM: number;
}

/** The visits that lead to one, in driving order. */
export function wayTo(last?: Visit): Visit[] {
  const visits: Visit[] = [];
  for (let visit = last; visit; visit = visit.previous) visits.push(visit);
  return visits.reverse();
}

/** Texts leave out a few metres of a square or a crossing. */
export const UNREMARKED_STRAY_M = 250;
/** A `link` is what no text names: a ramp, a roundabout, or the motorway between two junctions. */
type Standing = 'named' | 'link' | 'stray';

/** What holds while driving from one step to the next. */
export interface Stage {
  index: number;
  previous?: Step;
  step: Step;
  next?: Step;
  allows: Set<Manoeuvre['allows']>;
  /** Nothing fitted the text here, so any way will do. */
  isLastResort: boolean;
  /** The text is read as one that leaves out a road here and there. */
  mayOmit: boolean;
  /** What is left to all stages of one search. */
  budget: { visits: number };
}

/** By road class. Large roads are preferred, as an applicant would. */
const COST_PER_M = [1, 1.1, 1.25, 1.35, 1.5, 1.8, 2, 3, 3, 4];
const RAMP_COST_PER_M = 1.4;
const STRAY = { factor: 7, namelessFactor: 4, freeFactor: 1.15, first: 40, longestM: 1_500 };
/** A road counts as left out after `leastM`. That costs `first`, which it has to save. */
const OMITTED = { first: 700, leastM: 80, longestM: 20_000 };
const CLOSED_FACTOR = 2;
const FULL_SPEED_KMH = 80;
/** A crossing of the central reservation is at most this long. */
const CROSSOVER_M = 35;
const AGAINST = { allowedFactor: 3, lastResortFactor: 25 };
const TURN = { corner: 20, hairpin: 250, fastHairpin: 3_000, banned: 800, round: 3_000 };
const STATED_TURN = { withinM: 150, leastDeg: 20, missing: 60, opposite: 2_000 };
/** The road that leads to a junction still counts as named this far beyond its circle. */
const PAST_JUNCTION_M = 600;

const isFast = ({ way }: Edge) => way.rank <= rankOf('trunk');
export const carries = (step: Step, { way }: Edge) => way.keys.some((key) => step.keys.has(key));

const isWithin = ({ junctions }: Step, { points }: Edge, marginM: number) =>
  junctions.some((junction) => footOn(points, junction).offsetM <= junction.radiusM + marginM);

/** Driving this edge is driving a step's road, or passing its junction. */
export const begins = (step: Step, edge: Edge): boolean =>
  step.junctions.length > 0
    ? (isFast(edge) || edge.way.ramp) && isWithin(step, edge, 0)
    : carries(step, edge);

function standingOf({ step, next }: Stage, edge: Edge): Standing {
  const isJunction = step.junctions.length > 0;
  const betweenJunctions = isJunction && (next?.junctions.length ?? 0) > 0;
  const holds = !isJunction || betweenJunctions || isWithin(step, edge, PAST_JUNCTION_M);
  if (holds && carries(step, edge)) return 'named';
  const { ramp, roundabout, keys, rank } = edge.way;
  // A large road with no name is most often a numbered one whose number the map left out.
  if (ramp || roundabout || (keys.length === 0 && rank <= rankOf('tertiary'))) return 'link';
  const besideJunction = [step, next].some((each) => each && isWithin(each, edge, 0));
  return isFast(edge) && (betweenJunctions || besideJunction) ? 'link' : 'stray';
}

export const plainCostPerM = ({ way }: Edge): number =>
  Math.max(
    COST_PER_M[way.rank]!,
    way.ramp ? RAMP_COST_PER_M : 0,
    FULL_SPEED_KMH / (way.speedKmh || Infinity),
  ) * (way.closed ? CLOSED_FACTOR : 1);

export const isFree = ({ allows, isLastResort }: Stage) => isLastResort || allows.has('anyRoad');

function turnCost(network: Network, stage: Stage, visit: Visit, to: Edge, angleDeg: number) {
  const from = visit.edge;
  if (isReverse(from, to)) {
    if (stage.allows.has('turningRound')) return { cost: TURN.hairpin };
    return { cost: stage.isLastResort ? TURN.round : Infinity, isFault: true };
  }
  const isLifted = stage.allows.has('contraflow') || stage.allows.has('turningRound');
  if (!isLifted && network.isBanned(from, to)) return { cost: TURN.banned, isFault: true };
  if (angleDeg > 110 && !isLifted && isFast(from) && isFast(to)) return { cost: TURN.fastHairpin };
  const before = from.lengthM < CROSSOVER_M ? visit.previous?.edge : undefined;
  if (
    !isLifted &&
    before &&
    !from.way.roundabout &&
    angleBetween(before.endDeg, to.startDeg) > 150
  ) {
    return { cost: TURN.banned };
  }
  return { cost: angleDeg > 140 ? TURN.hairpin : angleDeg > 45 ? TURN.corner : 0 };
}

/**
 * The visit that follows from driving an edge, if the stage permits that.
 * @param advances the edge begins the next step
 */
export function move(
  network: Network,
  stage: Stage,
  from: Visit,
  edge: Edge,
  advances: boolean,
): Visit | undefined {
  const step = advances ? stage.next! : stage.step;
  const isNewRoad = advances && step.junctions.length === 0;
  let standing = isNewRoad ? 'named' : standingOf(stage, edge);
  if (advances && standing === 'stray') standing = 'link';
  const angleDeg = turnDeg(from.edge.endDeg, edge.startDeg);
  const turn = turnCost(network, stage, from, edge, Math.abs(angleDeg));
  let cost = from.cost + turn.cost;
  let fault: Visit['fault'] = turn.isFault ? 'manoeuvre' : undefined;
  let perM = plainCostPerM(edge);

  if (edge.against) {
    const isAllowed = stage.allows.has('contraflow');
    if (!isAllowed && !stage.isLastResort) return undefined;
    perM *= isAllowed ? AGAINST.allowedFactor : AGAINST.lastResortFactor;
    fault = 'manoeuvre';
  }
  const strayM = standing === 'named' ? 0 : from.strayM + (standing === 'stray' ? edge.lengthM : 0);
  let omitted = standing === 'named' ? undefined : from.omitted;
  if (standing === 'stray' && isFree(stage)) perM *= STRAY.freeFactor;
  else if (standing === 'stray') {
    const { keys } = edge.way;
    if (stage.mayOmit && !omitted && keys.length > 0 && strayM > OMITTED.leastM) {
      omitted = edge.way;
      cost += OMITTED.first;
    }
    const isOmitted = omitted?.keys.some((key) => keys.includes(key));
    if (strayM > (isOmitted ? OMITTED : STRAY).longestM) return undefined;
    if (!isOmitted) perM *= keys.length > 0 ? STRAY.factor : STRAY.namelessFactor;
    if (from.strayM === 0) cost += STRAY.first;
  }

  const turnedDeg = from.turnedDeg + angleDeg;
  if (isNewRoad && step.item.turn && from.sinceM <= STATED_TURN.withinM) {
    const towardsDeg = step.item.turn === 'right' ? turnedDeg : -turnedDeg;
    const isOpposite = towardsDeg < -2 * STATED_TURN.leastDeg && !from.edge.way.roundabout;
    if (isOpposite) fault ??= 'turn';
    if (towardsDeg < STATED_TURN.leastDeg) {
      cost += isOpposite ? STATED_TURN.opposite : STATED_TURN.missing;
    }
  }
  cost += perM * edge.lengthM;
  if (cost === Infinity) return undefined;
  const isNamed = standing === 'named' && !edge.way.ramp;
  return {
    edge,
    step: stage.index + (advances ? 1 : 0),
    cost,
    previous: from,
    standing,
    strayM,
    omitted,
    sinceM: isNamed ? 0 : from.sinceM + edge.lengthM,
    turnedDeg: isNamed ? 0 : turnedDeg + turnDeg(edge.startDeg, edge.endDeg),
    fault,
  };
}

/** Far from both ends of a gap in the text only large roads are tried, or a country would be. */
export function isTooSmall(
  { edge, strayM }: Visit,
  targets: readonly { lat: number; lon: number }[],
) {
  const { rank } = edge.way;
  const reachM = rank > rankOf('tertiary') ? 3_000 : rank > rankOf('primary') ? 15_000 : Infinity;
  return strayM > reachM && targets.every((target) => apartM(edge.points[0]!, target) > reachM);
}
