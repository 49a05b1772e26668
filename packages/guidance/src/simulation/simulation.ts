import { placeAt } from '@otn/domain';
import type { GuidanceEvent } from '../events';
import type { Fix, GuidanceOptions } from '../inputs';
import { clamp, metresPerDegree, RAD } from '../route/plane';
import type { GuidedRoute } from '../route/prepare';
import type { Run } from '../run';
import { isOver, startGuidance, type GuidanceState } from '../state';
import { step } from '../step';
import { startMotion } from '../tracking/motion';
import { Mark } from '../trip/marks';
import { standAt } from '../trip/progress';
import { CRUISING_MPS, nextSpeedMps } from './profile';

export type Incident = 'deviation' | 'tunnel';

/** A simulated vehicle and its trip, on a clock of their own that starts at 0. */
export interface Simulation {
  guidance: GuidanceState;
  now: number;
  nextDueAt: number | null;
  /** The vehicle at the moment of its next fix. */
  vehicle: { t: number; m: number; v: number };
  incident: { kind: Incident; since: number } | null;
}

const FIX_MS = 1_000;
const TUNNEL_S = 30;
/** Metres beside the route, second by second. */
const DEVIATION_M = [15, 30, 45, 60, 70, 70, 70, 70, 70, 70, 70, 70, 70, 70, 60, 45, 30, 15];

export function startSimulation(route: GuidedRoute, options?: GuidanceOptions): Simulation {
  const guidance = startGuidance(route, 0, options);
  return { guidance, now: 0, nextDueAt: null, vehicle: { t: 0, m: 0, v: 0 }, incident: null };
}

/** Begins a deviation or a tunnel with the next fix, unless one is being shown. */
export const showIncident = (simulation: Simulation, kind: Incident): Simulation => ({
  ...simulation,
  incident: simulation.incident ?? { kind, since: simulation.vehicle.t },
});

/** The moment of the simulation's next fix or tick. */
export const nextStepAt = ({ vehicle, nextDueAt }: Simulation) =>
  Math.min(vehicle.t, nextDueAt ?? Infinity);

/** Goes on to that moment. It is the same at every rate, so all fire at the same chainages. */
export function stepSimulation(
  route: GuidedRoute,
  from: Simulation,
): { simulation: Simulation; events: GuidanceEvent[] } {
  const now = nextStepAt(from);
  const isFix = now === from.vehicle.t;
  const { state, events, nextDueAt } = step(
    route,
    from.guidance,
    isFix ? { type: 'fixes', fixes: fixesOf(route, from), now } : { type: 'tick', now },
  );
  const driven = isFix ? driveOn(route, from, state) : from;
  return { simulation: { ...driven, now, guidance: state, nextDueAt }, events };
}

/** The whole trip, from start to arrival. */
export function* simulationSteps(route: GuidedRoute, options?: GuidanceOptions) {
  for (let simulation = startSimulation(route, options); !isOver(simulation.guidance);) {
    const stepped = stepSimulation(route, simulation);
    simulation = stepped.simulation;
    yield { state: simulation.guidance, events: stepped.events };
  }
}

const secondOf = ({ incident, vehicle }: Simulation) =>
  (vehicle.t - (incident?.since ?? 0)) / FIX_MS;

function fixesOf(route: GuidedRoute, simulation: Simulation): Fix[] {
  const { vehicle, incident } = simulation;
  if (incident?.kind === 'tunnel') return [];
  const asideM = incident ? DEVIATION_M[secondOf(simulation)]! : 0;
  return [fixAt(route, vehicle, asideM)];
}

/** An exact fix, `asideM` to the right of the route. */
function fixAt(route: GuidedRoute, { t, m, v }: Simulation['vehicle'], asideM = 0): Fix {
  const { lat, lon, headingDeg } = placeAt(route.points, m);
  const { north, east } = metresPerDegree(lat);
  return {
    t,
    lat: lat - (asideM * Math.sin(headingDeg * RAD)) / north,
    lon: lon + (asideM * Math.cos(headingDeg * RAD)) / east,
    accuracyM: 1,
    speedMps: v,
    headingDeg,
  };
}

function driveOn(route: GuidedRoute, simulation: Simulation, guidance: GuidanceState): Simulation {
  const { vehicle, incident } = simulation;
  let v = nextSpeedMps(route, guidance, vehicle.m, vehicle.v);
  // Off the route the driver stops, as told, so that the show bypasses as little as it can.
  if (incident?.kind === 'deviation') v = Math.max(0, vehicle.v - CRUISING_MPS / 5);
  const m = Math.min(route.lengthM, vehicle.m + (vehicle.v + v) / 2);
  const lastsS = incident?.kind === 'tunnel' ? TUNNEL_S : DEVIATION_M.length;
  return {
    ...simulation,
    vehicle: { t: vehicle.t + FIX_MS, m, v },
    incident: secondOf(simulation) + 1 < lastsS ? incident : null,
  };
}

/** Jumps to a chainage. Everything after it is armed, and nothing before it is said. */
export function seekSimulation(route: GuidedRoute, from: Simulation, toM: number): Simulation {
  const m = clamp(toM, 0, route.lengthM);
  if (m === 0) return startSimulation(route, from.guidance);

  const now = Math.ceil(from.now);
  const state: GuidanceState = { ...startGuidance(route, now, from.guidance), status: 'onRoute' };
  const marks = [...state.marks];
  for (const { atM, index, stage } of route.cues) {
    if (atM < m) marks[index]! |= Mark[stage] | (from.guidance.marks[index]! & Mark.heard);
  }
  // What the jump left unspoken is not missed either.
  state.marks = marks.map((bits) => (bits === 0 ? 0 : bits | Mark.settled));

  const run: Run = { route, state, events: [], t: now, late: false, recap: null };
  standAt(run, startMotion(m, now, 0, 1), 'joined');
  const v = nextSpeedMps(route, state, m, CRUISING_MPS);
  state.motion = startMotion(m, now, v, 1);
  const { state: guidance, nextDueAt } = step(route, state, { type: 'tick', now });
  const vehicle = { t: now + FIX_MS, m: Math.min(route.lengthM, m + v), v };
  return { guidance, now, nextDueAt, vehicle, incident: null };
}
