import { measureRoute, placeAt } from '@otn/domain';
import { prepareRoute, startGuidance, step, viewOf } from '../src';

export const START = Date.UTC(2027, 2, 1, 20);
const [NORTH, EAST] = [111_229.1, 71_695.8];

/** A place in metres east and north of 50° N, 10° E. */
export const ground = (east: number, north: number) => ({
  lat: 50 + north / NORTH,
  lon: 10 + east / EAST,
});

const line = (...corners: number[][]) =>
  measureRoute(corners.map(([east, north]) => ground(east, north)));

/** Conditions are given as a chainage, or as their fields. Their IDs are a, b, c, … */
export function bundleOf(corners: number[][], conditions: any[] = [], maneuvers: any[] = []) {
  const routePoints = line(...corners);
  return {
    routePoints,
    maneuvers,
    conditions: conditions.map((given, order) => {
      const fields = typeof given === 'number' ? { chainageM: given } : given;
      const { lat, lon } = placeAt(routePoints, fields.chainageM);
      const id = String.fromCharCode(97 + order);
      const words = { text: `Condition ${id}`, language: 'en', category: 'other' };
      return { id, order, lat, lon, triggerBeforeM: 300, ...words, ...fields };
    }),
  };
}

export const routeOf = (...parts: Parameters<typeof bundleOf>) => prepareRoute(bundleOf(...parts));

/** A straight road to the east, with what the map knows of it. */
export const mapped = (lengthM: number, map: any, conditions: any[] = []) =>
  prepareRoute({
    ...bundleOf(
      [
        [0, 0],
        [lengthM, 0],
      ],
      conditions,
    ),
    ...map,
  });

export const placesOf = (corners: number[][]) =>
  corners.map(([east, north]) => ground(east, north));

export const straight = (lengthM: number, conditions: any[] = [], maneuvers: any[] = []) =>
  routeOf(
    [
      [0, 0],
      [lengthM, 0],
    ],
    conditions,
    maneuvers,
  );

/** Repeatable noise from -1 to 1. */
export const noise = (seed: number) => () => {
  seed = (Math.imul(seed, 1664525) + 1013904223) | 0;
  return seed / 2 ** 31;
};

/** A vehicle, its receiver and the app's timer around the engine. Events gain the true chainage. */
export class Trip {
  state: any;
  events: any[] = [];
  now = START;
  m = 0;
  dueAt: number | null = null;
  timersFrozen = false;
  /** What the receiver makes of an exact fix. Null is no fix. */
  receiver: (fix: any) => any = (fix) => fix;
  /** Called with the state after every step, to check or replace it. */
  between: (state: any) => any = (state) => state;

  constructor(
    public route: any,
    options?: any,
  ) {
    this.state = startGuidance(route, START, options);
  }

  send(input: any, trueM = this.m) {
    const { timersFrozen, now } = this;
    const result = step(this.route, this.state, { now, timersFrozen, ...input });
    this.state = this.between(result.state);
    this.dueAt = result.nextDueAt;
    this.events.push(...result.events.map((event) => ({ ...event, trueM })));
    return this;
  }

  /** One second passes, and ends with a fix. */
  second(place: any, speedMps: number, m = this.m) {
    const until = this.now + 1000;
    while (!this.timersFrozen && this.dueAt !== null && this.dueAt < until) {
      const trueM = this.m + ((m - this.m) * (this.dueAt - this.now)) / 1000;
      this.send({ type: 'tick', now: this.dueAt }, trueM);
    }
    [this.now, this.m] = [until, m];
    const fix = this.receiver({ t: until, accuracyM: 3, speedMps, ...place });
    return fix ? this.send({ type: 'fixes', fixes: [fix] }) : this;
  }

  /** Along the route to a chainage, forwards or backwards. */
  drive(toM: number, speedMps = 20) {
    const direction = Math.sign(toM - this.m);
    if (this.now === START) this.second(placeAt(this.route.points, this.m), speedMps);
    while ((toM - this.m) * direction > 1e-6) {
      const m = this.m + direction * speedMps;
      const place = placeAt(this.route.points, m);
      const headingDeg = (place.headingDeg + (direction < 0 ? 180 : 0)) % 360;
      this.second({ ...place, headingDeg }, speedMps, m);
    }
    return this;
  }

  /** Along a way of its own, which ends at that chainage of the route. */
  roam(corners: number[][], endsAtM = this.m, speedMps = 10) {
    const way = line(...corners);
    for (let m = speedMps; m < way.at(-1)!.chainageM + 1; m += speedMps) {
      this.second(placeAt(way, m), speedMps);
    }
    this.m = endsAtM;
    return this;
  }

  /** A millimetre from the place, since only a frozen receiver stops on the spot from full speed. */
  wait(seconds: number, place: any = placeAt(this.route.points, this.m)) {
    for (let i = 0; i < seconds; i++) this.second({ lat: place.lat + 1e-8, lon: place.lon }, 0);
    return this;
  }

  /** Does something with no fixes coming. */
  blind(action: (trip: Trip) => unknown) {
    const { receiver } = this;
    this.receiver = () => null;
    action(this);
    this.receiver = receiver;
    return this;
  }

  of = (type: string) => this.events.filter((event) => event.type === type);
  ids = (type: string) => this.of(type).map((event) => event.conditionId);

  get states() {
    return this.of('state').map((event) => event.state);
  }

  /** Such as `a advance 700`, with the true chainage to the metre. */
  get said() {
    return this.of('condition').map((e) => `${e.conditionId} ${e.stage} ${Math.round(e.trueM)}`);
  }

  get view() {
    return viewOf(this.route, this.state, this.now);
  }
}
