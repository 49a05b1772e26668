/** What a driver sees and hears distances and speeds in. */
export type Units = 'metric' | 'imperial';

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_YARD = 0.9144;

/** A limit in the user's units, rounded down so that keeping to it never breaks the permit. */
export const limitIn = (units: Units, limitKmh: number) =>
  units === 'metric' ? limitKmh : Math.max(1, Math.floor((limitKmh * 1000) / METRES_PER_MILE));
