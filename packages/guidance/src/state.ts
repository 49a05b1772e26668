import type { TripMode, TripState } from '@otn/domain';
import type { GuidanceOptions } from './inputs';
import type { Clock } from './tracking/clock';
import { startMotion, type Motion } from './tracking/motion';
import type { Reading, Stray } from './tracking/receiver';
import type { Sighting } from './tracking/sighting';
import type { GuidedRoute } from './route/prepare';
import type { Guess } from './trip/announce';
import type { Rest } from './trip/rest';

/** Plain JSON. Indices point into the route that it was made for; times are epoch milliseconds. */
export interface GuidanceState {
  version: 1;
  mode: TripMode;
  kind: 'permit' | 'free';
  vehicleLengthM: number;
  status: TripState;
  /** The furthest chainage that real fixes have confirmed. Only a change of route lowers it. */
  progressM: number;
  deviationCount: number;

  clock: Clock;
  /** `lost` is weak for so long that estimating has stopped. */
  gps: 'good' | 'weak' | 'lost';
  /** When the last fix of usable accuracy was measured. */
  signalAt: number;
  reading: Reading | null;
  stray: Stray | null;
  /** The last confirmed place on the route. While deviated, where the route was left. */
  motion: Motion;
  sighting: Sighting | null;
  offSince: number | null;
  /** The way covered since the route was left. */
  offRouteM: number;
  /** The way covered against the route's direction: at any speed, and at driving speed. */
  backM: number;
  againstM: number;
  /** Up to here the vehicle may as well be on another leg that shares the road. */
  unsure: { untilM: number; cause: 'joined' | 'rejoined' } | null;
  /** The standing offer to join in mid-route, and where not taking it is next pointed out. */
  offer: { atM: number; remindAtM: number } | null;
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
  { mode = 'transport', kind = 'permit', vehicleLengthM = 0 }: GuidanceOptions = {},
): GuidanceState {
  return {
    version: 1,
    mode,
    kind,
    vehicleLengthM,
    status: 'toStart',
    progressM: 0,
    deviationCount: 0,
    clock: { now, fixAt: null, skewMs: 0, lagMs: 0, lagCount: 0 },
    gps: 'good',
    signalAt: now,
    reading: null,
    stray: null,
    motion: startMotion(0, now, 0, 0),
    sighting: null,
    offSince: null,
    offRouteM: 0,
    backM: 0,
    againstM: 0,
    unsure: null,
    offer: null,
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
export const isPaused = ({ rest }: GuidanceState) => rest !== null && rest.declared;
