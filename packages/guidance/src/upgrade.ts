import type { LatLon } from '@otn/domain';
import type { GuidanceState } from './state';
import { clean } from './tracking/clean';
import { startClock } from './tracking/clock';
import { ON_THE_LINE } from './tracking/forks';
import { restAt } from './trip/rest';

/** What a state of version 1 holds that is still of use. The trip's own fields are unchanged. */
interface Version1 extends Omit<
  GuidanceState,
  'version' | 'clock' | 'reading' | 'rest' | keyof typeof ADDED
> {
  version: 1;
  clock: { now: number; skewMs: number };
  reading: (LatLon & { t: number }) | null;
  rest: { since: number; place: LatLon | null; chainageM: number; declared: boolean } | null;
  stray?: unknown;
  sighting?: unknown;
  backM?: unknown;
  unsure?: unknown;
}

const ADDED = {
  joining: 'byDriving',
  roughHalt: null,
  rivals: [],
  joinedAtM: null,
  warnedAt: null,
  lane: ON_THE_LINE,
} satisfies Partial<GuidanceState>;

/** Brings a stored state of any released version up to date. Its place and marks stay. */
export function upgradeGuidance(stored: GuidanceState | Version1): GuidanceState {
  if (stored.version !== 1) return stored;
  const { stray, sighting, backM, unsure, clock, reading, rest, ...kept } = stored;
  return {
    ...kept,
    ...ADDED,
    version: 2,
    clock: { ...startClock(clock.now), skewMs: clock.skewMs },
    reading:
      reading && clean({ lat: reading.lat, lon: reading.lon, t: reading.t }, reading.t, null),
    rest: rest && { ...restAt(rest.since, rest.place, rest.chainageM), declared: rest.declared },
  };
}
