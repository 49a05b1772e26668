import type { TripState } from '@otn/domain';
import type { EventBody, GuidanceEvent } from './events';
import type { GuidedRoute } from './route/prepare';
import type { GuidanceState } from './state';
import { chainageAt } from './tracking/motion';

export type InForceCause = Extract<EventBody, { type: 'inForce' }>['cause'];

/** One step in the making. `state` is a shallow copy: but for the clock, its fields are never changed in place. */
export interface Run {
  route: GuidedRoute;
  state: GuidanceState;
  events: GuidanceEvent[];
  /** The moment being worked on: that of a fix, and in the end the caller's. */
  t: number;
  /** That moment is too long ago to speak about. */
  late: boolean;
  /** Set to have the conditions in force said when the step ends. */
  recap: InForceCause | null;
}

/** Where the vehicle is taken to be: measured if the last fix is fresh, else estimated. */
export const placeOf = (route: GuidedRoute, state: GuidanceState, t: number): number =>
  Math.max(0, Math.min(route.lengthM, chainageAt(state.motion, t)));

export const isEstimating = (state: GuidanceState) =>
  state.status === 'onRoute' && state.gps !== 'good';

export function emit(run: Run, body: EventBody, estimated = isEstimating(run.state)): void {
  const chainageM = placeOf(run.route, run.state, run.t);
  run.events.push(Object.assign(body, { t: run.t, chainageM, estimated, stale: run.late }));
}

export function setStatus(run: Run, status: TripState, byHand = false): void {
  const previous = run.state.status;
  if (status === previous) return;
  run.state.status = status;
  emit(run, { type: 'state', state: status, previous, byHand });
}
