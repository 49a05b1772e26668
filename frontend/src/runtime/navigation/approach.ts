import {
  angleBetween,
  prepareRoute,
  startGuidance,
  step,
  viewOf,
  type GuidanceView,
  type GuidedRoute,
} from '@otn/guidance';
import { loadApprovedRoute, selectPermit } from '@/data/permits';
import { logged } from '@/lib/log';
import { followPositions } from '@/runtime/positions/positions';
import { store } from '@/store';

interface Listener {
  /** Of the routed way. */
  view(): GuidanceView;
  /** The vehicle has stopped at the start, or is setting off along the approved route. */
  onReached(): void;
  /** It is on the approved route further on, or no longer. */
  onOffer(joinAtM: number | undefined): void;
}

const HALTING_KMH = 7;
/** Whoever drives along the route this near to its start has only just missed it. */
const JUST_PAST_M = 250;

function follow(route: GuidedRoute, { view, onReached, onOffer }: Listener) {
  const afresh = () => startGuidance(route, Date.now(), { joining: 'offered' });
  let state = afresh();
  return followPositions((fixes) => {
    const hadOffer = state.offer !== null;
    state = step(route, state, { type: 'fixes', fixes, now: Date.now() }).state;
    const { status, headingDeg, joinAtM } = viewOf(route, state, Date.now());
    const vehicle = view();
    const isHalting = vehicle.speedKmh < HALTING_KMH;
    if (status !== 'toStart') {
      // Passing the start the other way is still the way there.
      if (isHalting || angleBetween(vehicle.headingDeg, headingDeg) < 90) onReached();
      else state = afresh();
    } else if (joinAtM !== null && joinAtM <= JUST_PAST_M && !isHalting) onReached();
    else if (hadOffer || joinAtM !== null) onOffer(joinAtM ?? undefined);
  });
}

/**
 * Watches the approved route in silence while the driver is navigated to its start, since the
 * routed way may meet it long before it ends. Returns the way to stop.
 */
export function watchApproach(trip: { permitId: string; partId: string }, listener: Listener) {
  let isWanted = true;
  let unfollow: (() => void) | undefined;
  const revision = selectPermit(store.getState(), trip.permitId)?.revision ?? 1;
  loadApprovedRoute(trip.permitId, revision, trip.partId)
    .then((plan) => {
      if (isWanted) unfollow = follow(prepareRoute(plan), listener);
    })
    .catch(logged('watch for the approved route'));
  return () => {
    isWanted = false;
    unfollow?.();
  };
}
