import type { ApprovedRoute } from '@otn/domain';
import type { GuidanceView } from '@otn/guidance';

/** A way to be guided along: a permit's revision, a draft, or a routed way without conditions. */
export type Plan = Pick<ApprovedRoute, 'routePoints'> &
  Partial<Pick<ApprovedRoute, 'conditions' | 'maneuvers'>>;

/** What a drive screen shows. The plan stays the same object from fix to fix. */
export interface Scene {
  plan: Plan;
  view: GuidanceView;
}
