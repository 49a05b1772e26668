// The third step: which track leads, and what follows from that for the trip.
import { clamp, closestApproachM } from '../route/plane';
import {
  ARRIVAL_M,
  CREEPING_MPS,
  DRIVING_MPS,
  OFF_ROUTE_M,
  ON_ROUTE_M,
  SAME_PLACE_M,
  TOP_SPEED_MPS,
} from '../rules';
import { emit, type Run } from '../run';
import { isOver, type GuidanceState } from '../state';
import { arrive, enterRoute, hasArrived, moveTo } from '../trip/progress';
import { watchRest } from '../trip/rest';
import type { Reading } from './clean';
import { patienceMs } from './clock';
import { beOffRoute, remindOfDeviation } from './deviation';
import { seekReturn, seekStart } from './enter';
import { watchForks } from './forks';
import { chainageAt, motionAt, type Motion } from './motion';
import { noteSignal } from './signal';
import { isProven, rivalsOf, weigh, type Sighting } from './weigh';

/** The doubt that a reading casts on a lead that does not explain it. */
const UNSEEN_DOUBT = 8;
/** A rival has to be this much less doubted than the lead, or the two would take turns. */
const TAKEOVER_DOUBT = 1;
const WRONG_WAY_M = 200;

export const isWrongWay = (state: GuidanceState) => state.againstM > WRONG_WAY_M;

export function decide(run: Run, reading: Reading): void {
  const { route, state } = run;
  const { status, motion, rivals, reading: previous } = state;
  const lead = status === 'onRoute' ? motion : null;
  if (lead && reading.t <= lead.t) return;
  const unseenS = patienceMs(state.clock) / 1000;
  const sightings = weigh(route, reading, { lead, rivals, nearM: motion.m, unseenS });
  const winner = lead ? winnerOf(sightings) : undefined;

  // A receiver that scatters its fixes is a silent one.
  if (winner || !reading.jumped) noteSignal(run);
  state.reading = reading;
  const baseDoubt = winner?.doubt ?? Math.min(sightings[0]?.doubt ?? 0, UNSEEN_DOUBT);
  state.rivals = rivalsOf(
    sightings.filter((sighting) => sighting !== winner),
    baseDoubt,
  );

  if (status === 'toStart') seekStart(run, reading, previous, sightings);
  else if (status === 'deviated') seekReturn(run, reading, sightings);
  else if (winner) follow(run, winner);
  else if (previous && drovePastEnd(run, reading, previous)) {
    moveTo(run, motionAt(route.lengthM, reading, motion.v));
    arrive(run);
  } else beOffRoute(run, reading, sightings.length > 0);
  if (isOver(state)) return;

  if (lead && (winner || sightings.length === 0)) watchForks(run, reading, winner?.place);
  const isOnLine = state.motion.t === reading.t && (winner?.place.lateralM ?? 0) <= ON_ROUTE_M;
  watchRest(run, reading, previous, isOnLine && state.status === 'onRoute');
  if (state.status === 'deviated') remindOfDeviation(run, reading);
}

function winnerOf(sightings: readonly Sighting[]): Sighting | undefined {
  const heir = sightings.find((sighting) => sighting.heir);
  const rival = sightings.find((sighting) => !sighting.heir && isProven(sighting));
  return rival && rival.doubt + TAKEOVER_DOUBT < (heir?.doubt ?? UNSEEN_DOUBT) ? rival : heir;
}

function follow(run: Run, { motion, heir }: Sighting): void {
  const { state } = run;
  const before = state.motion;
  const reachM = SAME_PLACE_M + (TOP_SPEED_MPS * (motion.t - before.t)) / 1000;
  const cameAlongRoute =
    state.offRouteM <= SAME_PLACE_M &&
    before.v > -CREEPING_MPS &&
    Math.abs(motion.m - before.m) <= reachM;
  if (heir || cameAlongRoute) {
    state.offSince = null;
    state.offRouteM = 0;
    moveTo(run, motion);
    watchDirection(run, before);
  } else {
    // On a road that two legs share, only the first metres show which one was joined.
    const isJoining = state.progressM < (state.joinedAtM ?? -Infinity) + SAME_PLACE_M;
    enterRoute(run, motion, isJoining ? 'joined' : 'rejoined');
  }
  if (hasArrived(run)) arrive(run);
}

/** Tells shunting from driving the wrong way. */
function watchDirection(run: Run, before: Motion): void {
  const { state } = run;
  const { m, v } = state.motion;
  const wasWrongWay = isWrongWay(state);
  if (v > 1) state.againstM = 0;
  // A correction of the place is not a way driven, so it takes several readings.
  if (-v > DRIVING_MPS) state.againstM += clamp(before.m - m, 0, WRONG_WAY_M / 4);
  if (isWrongWay(state) && !wasWrongWay) emit(run, { type: 'wrongWay' });
}

/** With fixes far apart, none need fall into the route's last metres. */
const drovePastEnd = ({ route, state: { motion } }: Run, reading: Reading, previous: Reading) =>
  previous.t === motion.t &&
  chainageAt(motion, reading.t) >= route.lengthM - ARRIVAL_M &&
  closestApproachM(previous, reading, route.points.at(-1)!) <= OFF_ROUTE_M;
