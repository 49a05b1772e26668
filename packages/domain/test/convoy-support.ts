import { metresPerDegree, type RunningVehicle, type Sighting } from '../src';

/** On a road that leads north, `m` from its start. */
export const sightingAt = (m: number, atMs: number, more: Partial<Sighting> = {}): Sighting => ({
  lat: 50 + m / metresPerDegree(50).north,
  lon: 10,
  atMs,
  headingDeg: 0,
  speedKmh: 54,
  revision: 1,
  chainageM: m,
  course: 'onRoute',
  stopped: false,
  ...more,
});

export const vehicleAt = (
  tripId: string,
  sighting: Sighting,
  follows: string | null = null,
): RunningVehicle => ({
  tripId,
  mode: tripId.startsWith('escort') ? 'escort' : 'transport',
  name: '',
  sighting,
  follows,
});
