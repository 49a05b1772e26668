import { placeAt } from '@otn/domain';
import fc from 'fast-check';
import { getDistanceFromLine } from 'geolib';
import { describe, expect, it } from 'vitest';
import { announcedIds } from '../src';
import { placesNear } from '../src/route/places';
import { ground, noise, routeOf, Trip } from './support';

const between = (min: number, max: number) => fc.integer({ min, max });

const worlds = fc.record({
  legs: fc.array(fc.tuple(between(-175, 175), between(150, 900)), { minLength: 2, maxLength: 7 }),
  conditions: fc.array(fc.tuple(between(0, 100), between(0, 900), between(0, 300)), {
    maxLength: 10,
  }),
  startPercent: fc.oneof(fc.constant(0), between(0, 80)),
  acts: fc.array(
    fc.tuple(
      fc.constantFrom('drive', 'tunnel', 'halt', 'back', 'jump', 'wild', 'pause', 'batch'),
      between(1, 600),
      between(2, 25),
    ),
    { maxLength: 10 },
  ),
  isBare: fc.boolean(),
  seed: fc.integer(),
});

function routeFor({ legs, conditions }: any) {
  const corners = [[0, 0]];
  let [headingRad, lengthM] = [0, 0];
  for (const [turnDeg, legM] of legs) {
    const [east, north] = corners.at(-1)!;
    headingRad += (turnDeg * Math.PI) / 180;
    lengthM += legM;
    corners.push([east + legM * Math.sin(headingRad), north + legM * Math.cos(headingRad)]);
  }
  return routeOf(
    corners,
    conditions.map(([percent, triggerBeforeM, stretchM]: number[]) => {
      const chainageM = (percent / 100) * (lengthM - 2);
      const stretch = stretchM > 150 && { endChainageM: chainageM + stretchM, speedLimitKmh: 20 };
      return { chainageM, triggerBeforeM, ...stretch };
    }),
  );
}

/** Drives a random route to its end, with every kind of trouble on the way. */
function journey(world: any, betweenSteps = (state: any) => state) {
  const trip = new Trip(routeFor(world), { vehicleLengthM: 25 });
  const { lengthM, points } = trip.route;
  const random = noise(world.seed);
  trip.between = betweenSteps;
  const receiver = (trip.receiver = ({ t, lat, lon, ...extras }) => ({
    ...(world.isBare ? {} : extras),
    t,
    lat: lat + random() / 40_000,
    lon: lon + random() / 25_000,
  }));
  trip.m = (world.startPercent / 100) * lengthM;
  trip.wait(4).send({ type: 'joinHere' });
  for (const [act, size, speedMps] of world.acts) {
    const toM = Math.min(lengthM - 100, trip.m + size);
    if (act === 'drive') trip.drive(toM, speedMps);
    if (act === 'tunnel') trip.blind((t) => t.drive(toM, speedMps).wait(size % 50));
    if (act === 'halt') trip.wait(size % 100);
    if (act === 'back')
      trip
        .wait(2)
        .drive(Math.max(0, trip.m - size), speedMps)
        .wait(2);
    if (act === 'jump') trip.wait(8, ground(9000, 9000)).m = toM;
    if (act === 'wild') trip.second(placeAt(points, (size / 600) * lengthM), speedMps);
    if (act === 'pause') trip.send({ type: 'pause' });
    if (act === 'batch') {
      const fixes: any[] = [];
      trip.timersFrozen = true;
      trip.receiver = (fix) => void fixes.push(receiver(fix));
      trip.drive(toM, speedMps).send({ type: 'fixes', fixes });
      [trip.timersFrozen, trip.receiver] = [false, receiver];
    }
  }
  return trip.send({ type: 'joinHere' }).drive(lengthM, 5).wait(6);
}

const forAll = (check: (world: any) => void, numRuns = 60) =>
  fc.assert(fc.property(worlds, check), { numRuns });

describe('on any journey', () => {
  it('confirmed progress never falls', () =>
    forAll((world) => {
      const progressM: number[] = [];
      journey(world, (state) => (progressM.push(state.progressM), state));
      expect(progressM).toEqual(progressM.toSorted((a, b) => a - b));
    }));

  it('no stage fires twice, and nothing is missed twice', () =>
    forAll((world) => {
      const trip = journey(world);
      const stages = trip.of('condition').map((event) => event.conditionId + event.stage);
      for (const list of [stages, trip.ids('missed')]) expect(list).toEqual([...new Set(list)]);
    }));

  it('every condition ends up announced, missed or before the joining point', () =>
    forAll((world) => {
      // Joining is over only once the direction has shown which leg the vehicle is on.
      let joinedAtM = 0;
      const trip = journey(world, (state) => {
        joinedAtM = Math.max(joinedAtM, state.joinedAtM ?? 0);
        return state;
      });
      fc.pre(trip.state.status === 'finished');
      const told = [...announcedIds(trip.route, trip.state), ...trip.ids('missed')];
      const lost = trip.route.conditions.filter(
        ({ id, chainageM }: any) => chainageM >= joinedAtM && !told.includes(id),
      );
      expect(lost).toEqual([]);
    }));

  it('saving and restoring at any step changes nothing, and no step changes its input', () =>
    forAll((world) => {
      const restore = (state: any) => JSON.parse(JSON.stringify(state), (_, v) => Object.freeze(v));
      expect(JSON.stringify(journey(world, restore).events)).toBe(
        JSON.stringify(journey(world).events),
      );
    }, 25));
});

it('measures the lateral offset as geolib does', () => {
  fc.assert(
    fc.property(between(0, 359), between(100, 4900), between(-38, 38), (deg, alongM, asideM) => {
      const [sin, cos] = [Math.sin((deg * Math.PI) / 180), Math.cos((deg * Math.PI) / 180)];
      const route = routeOf([
        [0, 0],
        [5000 * sin, 5000 * cos],
      ]);
      const place = ground(alongM * sin + asideM * cos, alongM * cos - asideM * sin);
      const [match] = placesNear(route, place);
      const [from, to] = [alongM - 50, alongM + 50].map((m) => placeAt(route.points, m));
      expect(match.lateralM).toBeCloseTo(getDistanceFromLine(place, from, to, 1e-6), 0);
    }),
  );
});
