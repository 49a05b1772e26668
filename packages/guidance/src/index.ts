export type { GuidanceEvent } from './events';
export type { Fix, GuidanceInput, GuidanceOptions } from './inputs';
export { replaySteps, replayTrack } from './replay';
export { angleBetween } from './route/plane';
export { firstFrom, prepareRoute, REMINDER_M, type GuidedRoute } from './route/prepare';
export { KMH } from './rules';
export {
  nextStepAt,
  seekSimulation,
  showIncident,
  simulationSteps,
  startSimulation,
  stepSimulation,
  type Incident,
  type Simulation,
} from './simulation/simulation';
export { startGuidance, type GuidanceState } from './state';
export { step, type StepResult } from './step';
export { announcedIds } from './trip/marks';
export { slowDownM } from './trip/speed';
export { earlyM, imminentM } from './trip/turns';
export { upgradeGuidance } from './upgrade';
export { vehicleOf, viewOf, type GuidanceView, type Vehicle } from './view';
export { placeAlong } from './trip/change-route';
