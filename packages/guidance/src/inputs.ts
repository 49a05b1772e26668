import type { LatLon, TripMode } from '@otn/domain';
import type { GuidedRoute } from './route/prepare';

/** A position as the receiver reports it. Null, negative and NaN extras count as unknown. */
export interface Fix extends LatLon {
  /** When it was measured, in epoch milliseconds. */
  t: number;
  accuracyM?: number | null;
  speedMps?: number | null;
  headingDeg?: number | null;
}

/** What the driver or the app did, as a recorded track holds it between its fixes. */
export interface Command {
  t: number;
  command: 'reopen' | 'pause' | 'resume' | 'joinHere' | 'end';
}

export type Joining = 'offered' | 'byDriving' | 'atOnce';

export interface GuidanceOptions {
  /** An escort is never told that a stretch has ended. The default is `transport`. */
  mode?: TripMode;
  /** A stretch ends when the rear has left it. */
  vehicleLengthM?: number;
  /** A `free` route is replaced when it is left, and not insisted on. The default is `permit`. */
  kind?: 'permit' | 'free';
  /**
   * How the route is joined past its start. On the way to the start, which may lead along the
   * route, it is `offered`. The default is `byDriving`, and for a free route `atOnce`.
   */
  joining?: Joining;
}

interface Timed {
  /** The caller's clock, in epoch milliseconds. */
  now: number;
  /** No tick can be promised, so whatever falls due before the next fix is said now. */
  timersFrozen?: boolean;
}

export type GuidanceInput = Timed &
  (
    | { type: 'fixes'; fixes: readonly Fix[] }
    | { type: 'tick' }
    /** The state was stored, and nothing has watched the vehicle since. */
    | { type: 'reopen' }
    | { type: 'pause' }
    | { type: 'resume' }
    /** Accepts the standing offer to join in mid-route. */
    | { type: 'joinHere' }
    | { type: 'end' }
    /** Given with the new route: a revision, or free navigation's new way. */
    | { type: 'changeRoute'; previous: GuidedRoute; vehicleLengthM?: number }
  );
