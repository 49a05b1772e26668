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
/** Below this speed, a receiver's heading is noise and nothing is estimated. */
export const CREEPING_MPS = 0.7;
/** A parked receiver reports up to this much. */
export const STOPPED_MPS = 0.2;
/** A parked receiver's position wanders no further. */
export const DRIFT_M = 50;
/** Within this much along the route, the vehicle is where it was. */
export const SAME_PLACE_M = 150;
/** No vehicle that carries the app goes faster. */
export const TOP_SPEED_MPS = 55;
