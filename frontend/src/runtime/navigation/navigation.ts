import {
  distanceM,
  type LatLon,
  type RouteRequest,
  type RouteOptions,
  type TruckRoute,
} from '@otn/domain';
import type { GuidanceOptions, GuidanceView } from '@otn/guidance';
import { requestRoute } from '@/api/route.api';
import { selectGate } from '@/data/account/gate';
import { i18n } from '@/i18n/instance';
import { failureOf } from '@/lib/failure';
import { logged } from '@/lib/log';
import { observable } from '@/lib/observable';
import { followPositions } from '@/runtime/positions/positions';
import { sayText } from '@/runtime/speech/say-text';
import { LiveGuidance } from '@/runtime/trip/live-guidance';
import { startTrip, type StartBlocker } from '@/runtime/trip/trips';
import { store, watch } from '@/store';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { watchApproach } from './approach';
import { selectRoutedVehicle, type TripAhead } from './routed-vehicle';

export interface Goal extends Pick<RouteRequest, 'to'> {
  label: string;
  /** The trip that takes over at the destination. */
  trip?: TripAhead;
}

export interface NavigationStatus {
  /** What the way was worked out for. */
  vehicle: RouteOptions;
  /** The vehicle has changed and no way was found for it, which ends the navigation. */
  isUnfit?: boolean;
  /** Why the latest search for a new route failed. The old route stays. */
  rerouteError?: unknown;
  /** Why the permit trip could not take over. */
  blocker?: StartBlocker | 'failed';
  /** The vehicle is on the approved route at this chainage, and may begin the trip there. */
  joinAtM?: number;
}

const REROUTE_EVERY_MS = 8_000;
/** From less far away, the server would give the same answer again. */
const MOVED_M = 50;
/** Slower than this, a receiver's heading is noise. */
export const HEADING_FROM_KMH = 7;
/** Early enough for the trip to be listening when the vehicle passes the start. */
const HANDOVER_M = 120;

export const activeNavigation = observable<Navigation | null>(null);

/** Guidance on a routed way. Unlike a permit's route, it is replaced when the vehicle leaves it. */
export class Navigation {
  readonly guidance: LiveGuidance;
  readonly status;
  /** Where the vehicle was when the server last answered. */
  private answeredAt: LatLon;
  private askedAtMs = Date.now();
  /** The last one while moving: a truck that has stopped to wait still cannot turn round. */
  private headingDeg?: number;
  private isAsking = false;
  private hasTriedHandover = false;
  private unwatch?: () => void;
  private unwatchVehicle?: () => void;

  constructor(
    readonly goal: Goal,
    route: TruckRoute,
    { from, options }: Omit<RouteRequest, 'to'>,
  ) {
    this.answeredAt = from;
    this.status = observable<NavigationStatus>({ vehicle: options });
    this.guidance = new LiveGuidance(route, { kind: 'free', onStep: () => this.review() });
  }

  start() {
    activeNavigation.get()?.end();
    activeNavigation.set(this);
    this.guidance.start();
    this.unwatchVehicle = watch(
      () => JSON.stringify(this.vehicleNow()),
      () => void this.fitVehicle(),
    );
    if (this.goal.trip) {
      this.unwatch = watchApproach(this.goal.trip, {
        view: () => this.guidance.view(),
        onReached: () => this.joinHere(),
        onOffer: (joinAtM) => this.report({ joinAtM }),
      });
    }
  }

  /** Begins the trip where the vehicle is, whatever is left of the routed way. */
  joinHere() {
    void this.handOver('atOnce');
  }

  end() {
    this.unwatchVehicle?.();
    this.unwatch?.();
    this.guidance.stop();
    this.guidance.narrator.hush();
    if (activeNavigation.get() === this) activeNavigation.set(null);
  }

  private review() {
    const state = store.getState();
    if (selectRunningTrip(state) || selectGate(state) !== 'open') return this.end();

    const view = this.guidance.view();
    if (view.speedKmh >= HEADING_FROM_KMH) this.headingDeg = view.headingDeg;
    const isNearEnd = view.status === 'onRoute' && view.remainingM <= HANDOVER_M && !view.turn;
    if (isNearEnd || view.status === 'finished') void this.handOver();
    if (this.needsNewRoute(view)) void this.reroute(view.position!);
    else if (!isLost(view) && this.status.get().rerouteError)
      this.report({ rerouteError: undefined });
  }

  private vehicleNow() {
    return selectRoutedVehicle(store.getState(), this.goal.trip) ?? this.status.get().vehicle;
  }

  private isWanted(options: RouteOptions) {
    return activeNavigation.get() === this && isSame(options, this.vehicleNow());
  }

  /** A way for other dimensions may lead under a low bridge, so it is replaced or given up. */
  private async fitVehicle() {
    const options = this.vehicleNow();
    if (isSame(options, this.status.get().vehicle)) return;
    const { lat, lon } = this.guidance.view().position ?? this.answeredAt;
    const from = { lat, lon, headingDeg: this.headingDeg };
    const route = await requestRoute({ from, to: this.goal.to, options }).catch(
      logged('find a way for the changed vehicle'),
    );
    if (!this.isWanted(options)) return;
    this.report({ vehicle: options, rerouteError: undefined, isUnfit: !route });
    if (route) this.guidance.changePlan(route);
    else this.end();
    this.say(route ? 'newRoute' : 'unfit');
  }

  private needsNewRoute(view: GuidanceView) {
    if (!isLost(view) || !view.position || view.gpsWeak || this.isAsking) return false;
    const isDue = Date.now() - this.askedAtMs >= REROUTE_EVERY_MS;
    return isDue && distanceM(view.position, this.answeredAt) >= MOVED_M;
  }

  private async reroute({ lat, lon }: LatLon) {
    const { vehicle: options } = this.status.get();
    const from = { lat, lon, headingDeg: this.headingDeg };
    const isStillLost = () => this.isWanted(options) && isLost(this.guidance.view());
    this.isAsking = true;
    this.askedAtMs = Date.now();
    try {
      const route = await requestRoute({ from, to: this.goal.to, options });
      this.answeredAt = from;
      if (!isStillLost()) return;
      this.report({ rerouteError: undefined });
      this.guidance.changePlan(route);
      // From a yard or a car park, each route would be announced and none could be followed.
      if (distanceM(from, route.routePoints[0]!) < MOVED_M) this.say('newRoute');
    } catch (rerouteError) {
      if (failureOf(rerouteError).status === 422) this.answeredAt = from;
      if (!isStillLost()) return;
      if (!this.status.get().rerouteError) this.say('noNewRoute');
      this.report({ rerouteError });
    } finally {
      this.isAsking = false;
    }
  }

  private async handOver(joining?: GuidanceOptions['joining']) {
    if (!this.goal.trip || this.hasTriedHandover) return;
    const { permitId, partId, mode } = this.goal.trip;
    this.hasTriedHandover = true;
    // Android lets no background service start while the screen is locked, so it must not stop.
    const release = followPositions(() => {});
    const blocker = await startTrip(permitId, mode, { partId, joining }).catch(
      () => 'failed' as const,
    );
    if (blocker) {
      this.say('tripNotStarted');
      this.unwatch?.();
      this.report({ blocker, joinAtM: undefined });
    } else {
      this.end();
    }
    release();
  }

  private report(changes: Partial<NavigationStatus>) {
    this.status.set({ ...this.status.get(), ...changes });
  }

  private say(remark: 'newRoute' | 'noNewRoute' | 'tripNotStarted' | 'unfit') {
    sayText(i18n.t(`navigation:spoken.${remark}`));
  }
}

const isSame = (a: RouteOptions, b: RouteOptions) => JSON.stringify(a) === JSON.stringify(b);

const isLost = ({ status, wrongWay }: GuidanceView) =>
  status === 'deviated' || status === 'toStart' || wrongWay;
