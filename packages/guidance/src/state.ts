import type { TripMode, TripState } from '@otn/domain';
import type { GuidanceOptions, Joining } from './inputs';
import type { Reading } from './tracking/clean';
import { startClock, type Clock } from './tracking/clock';
import { ON_THE_LINE, type Lane } from './tracking/forks';
import { startMotion, type Motion } from './tracking/motion';
import type { RoughHalt } from './tracking/signal';
import type { Track } from './tracking/weigh';
import type { GuidedRoute } from './route/prepare';
import type { Guess } from './trip/announce';
import type { Rest } from './trip/rest';

/** Plain JSON. Indices point into the route that it was made for; times are epoch milliseconds. */
export interface GuidanceState {
  version: 2;
  mode: TripMode;
  kind: 'permit' | 'free';
  joining: Joining;
  vehicleLengthM: number;
  status: TripState;
  /** The furthest chainage that real fixes have confirmed. Only a change of route lowers it. */
  progressM: number;
  deviationCount: number;

  clock: Clock;
  /** `lost` is weak for so long that estimating has stopped. */
  gps: 'good' | 'weak' | 'lost';
  /** When the last fix that was believed was measured. */
  signalAt: number;
  roughHalt: RoughHalt | null;
  reading: Reading | null;
  /** The last confirmed place on the route. While deviated, where the route was left. */
  motion: Motion;
  /** The other places that the vehicle may be at. */
  rivals: readonly Track[];
  /** Where the trip was joined in mid-route. */
  joinedAtM: number | null;
  /** The standing offer to join in mid-route, and where not taking it is next pointed out. */
  offer: { atM: number; remindAtM: number } | null;
  offSince: number | null;
  /** The way covered since the route was left. */
  offRouteM: number;
  /** When the driver last heard of the deviation. Null if that was before a restart. */
  warnedAt: number | null;
  /** The way covered against the route's direction, at driving speed. */
  againstM: number;
  lane: Lane;
  rest: Rest | null;

  /** For each condition, what has happened to it: see `Mark`. */
  marks: readonly number[];
  nextCue: number;
  /** The first condition not yet reached. */
  nextCondition: number;
  /** The stretches that the vehicle is on. */
  inForce: readonly number[];
  guesses: readonly Guess[];
  overspeed: { since: number; warnedAt: number | null } | null;
  nextTurn: number;
  turnSaid: 'early' | 'imminent' | null;
}

export function startGuidance(
  route: GuidedRoute,
  now: number,
  {
    mode = 'transport',
    kind = 'permit',
    joining = kind === 'free' ? 'atOnce' : 'byDriving',
    vehicleLengthM = 0,
  }: GuidanceOptions = {},
): GuidanceState {
  return {
    version: 2,
    mode,
    kind,
    joining,
    vehicleLengthM,
    status: 'toStart',
    progressM: 0,
    deviationCount: 0,
    clock: startClock(now),
    gps: 'good',
    signalAt: now,
    roughHalt: null,
    reading: null,
    motion: startMotion(0, now, 0, 0),
    rivals: [],
    joinedAtM: null,
    offer: null,
    offSince: null,
    offRouteM: 0,
    warnedAt: null,
    againstM: 0,
    lane: ON_THE_LINE,
    rest: null,
    marks: route.conditions.map(() => 0),
    nextCue: 0,
    nextCondition: 0,
    inForce: [],
    guesses: [],
    overspeed: null,
    nextTurn: 0,
    turnSaid: null,
  };
}

export const isOver = ({ status }: GuidanceState) => status === 'finished' || status === 'aborted';
export const isOffRoute = ({ status, offSince }: GuidanceState) =>
  status === 'deviated' || offSince !== null;
export const isPaused = ({ rest }: GuidanceState) => rest !== null && rest.declared;
