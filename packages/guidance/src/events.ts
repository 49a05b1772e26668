import type { Maneuver, TripState } from '@otn/domain';

/** `distanceM` is from the vehicle to the place, and never negative. */
export type EventBody =
  | { type: 'condition'; conditionId: string; stage: 'advance' | 'reminder'; distanceM: number }
  /** It was spoken on an estimate that proved over 100 m early. */
  | { type: 'repeat'; conditionId: string; distanceM: number }
  /** `bypassed`: the vehicle went another way. `unheard`: it drove past unannounced. */
  | { type: 'missed'; conditionId: string; reason: 'bypassed' | 'unheard' }
  | { type: 'passed'; conditionId: string; speedKmh: number }
  /** `conditionIds` are stretches that hold here; `aheadIds` are close ahead, with no stage left. */
  | {
      type: 'inForce';
      cause: 'joined' | 'rejoined' | 'resumed' | 'routeChanged';
      conditionIds: string[];
      aheadIds: string[];
    }
  | { type: 'stretchEnd'; conditionId: string }
  | { type: 'slowDown'; conditionId: string; limitKmh: number; distanceM: number }
  | { type: 'overspeed'; conditionId: string; limitKmh: number; speedKmh: number }
  /** `following` is the turn after it, where that comes too soon for a notice of its own. */
  | {
      type: 'turn';
      stage: 'early' | 'imminent';
      maneuver: Maneuver;
      following?: Maneuver;
      distanceM: number;
    }
  /** Arrival is `finished` without `byHand`. */
  | { type: 'state'; state: TripState; previous: TripState; byHand: boolean }
  /** The vehicle is still off the route and moving, or the app was reopened there. */
  | { type: 'stillDeviated' }
  /** It is plainly following a side road, though not yet far enough for a deviation. */
  | { type: 'wrongTurn' }
  /** The deviation that is going on was the way to a rest. */
  | { type: 'restStop' }
  | { type: 'gps'; weak: boolean }
  | { type: 'estimatingStopped' }
  | { type: 'wrongWay' }
  | { type: 'paused' }
  /** Also after a long standstill that nobody declared a pause. */
  | { type: 'resumed'; restMs: number }
  | { type: 'joinOffered'; joinAtM: number }
  /** The vehicle drives along the route without having joined it. */
  | { type: 'notBegun' };

export type GuidanceEvent = EventBody & {
  /** Epoch milliseconds. */
  t: number;
  /** Where on the route the vehicle was. */
  chainageM: number;
  /** That place was estimated, not measured. */
  estimated: boolean;
  /** It came out of late fixes and no longer holds: record it, but do not say it. */
  stale: boolean;
};
