import { openRoads, restAreasNear } from '../roads';
import { describeRoute } from './describe';
import { inspectRoute } from './inspect';
import type { RestPlaces } from './rest-areas';
import type { Router } from './router.types';
import { approvedLeg, truckRoute } from './truck-route';
import type { Valhalla } from './valhalla/client';

const restAreasIn =
  (roadsFile: string): RestPlaces =>
  (line, withinM) =>
    restAreasNear(openRoads(roadsFile), line, withinM);

/** @param roadsFile the region's road index, which knows its rest areas */
export const createRouter = (valhalla: Valhalla, roadsFile?: string): Router => ({
  truckRoute: (request) => truckRoute(valhalla, request),
  leg: (from, to) => approvedLeg(valhalla, from, to),
  describe: (route) =>
    describeRoute(valhalla, route, roadsFile ? restAreasIn(roadsFile) : undefined),
  inspect: (request) => inspectRoute(valhalla, request),
});
