export type { GuidanceEvent } from './events';
export type { Fix, GuidanceInput, GuidanceOptions } from './inputs';
export { replayTrack } from './replay';
export { prepareRoute, type GuidedRoute } from './route/prepare';
export { rehearse, type RehearsalFinding } from './simulation/rehearse';
export {
  advanceSimulation,
  seekSimulation,
  showIncident,
  startSimulation,
  type Incident,
  type Simulation,
} from './simulation/simulation';
export { startGuidance, type GuidanceState } from './state';
export { step, type StepResult } from './step';
export { announcedIds } from './trip/marks';
export { viewOf, type GuidanceView } from './view';
