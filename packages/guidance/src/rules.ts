// The figures that more than one part of the engine goes by.

export const KMH = 1 / 3.6;

/** Further from the route than this is off it. */
export const OFF_ROUTE_M = 40;
/** Nearer than this is back on it. */
export const ON_ROUTE_M = 25;
export const ARRIVAL_M = 50;
/** Without a usable fix for this long, the GPS is weak. */
export const GAP_MS = 8_000;
export const ESTIMATE_FOR_MS = 300_000;
/** Faster than this is driving, not shunting or walking. */
export const DRIVING_MPS = 15 * KMH;
/** A receiver's speed below this cannot be told from its noise. */
export const CREEPING_MPS = 0.7;
/** No vehicle that carries the app goes faster. */
export const TOP_SPEED_MPS = 55;
