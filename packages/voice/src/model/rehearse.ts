import { LATE_AFTER_M } from '@otn/domain';
import { simulationSteps, type GuidanceOptions, type GuidedRoute } from '@otn/guidance';
import type { Wording } from '../wording/wording';
import { listen } from './listen';

export interface RehearsalFinding {
  conditionId: string;
  /** How far past its place the vehicle is when the words end. */
  overrunM: number;
}

/** Drives the simulation's trip with a modelled voice, and lists the words that end too late. */
export function rehearse(
  route: GuidedRoute,
  wording: Wording,
  options?: GuidanceOptions,
): RehearsalFinding[] {
  const endsM = new Map<string, number>();
  for (const event of listen(route, simulationSteps(route, options), { wording })) {
    if (event.type !== 'heard' || endsM.has(event.conditionId)) continue;
    endsM.set(event.conditionId, event.chainageM);
  }
  return route.conditions
    .map(({ id, chainageM }) => ({
      conditionId: id,
      overrunM: (endsM.get(id) ?? chainageM) - chainageM,
    }))
    .filter(({ overrunM }) => overrunM > LATE_AFTER_M);
}
