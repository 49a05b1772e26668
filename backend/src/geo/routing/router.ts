import { openRoads, restAreasNear } from '../roads';
import { describeRoute } from './describe';
import { inspectRoute } from './inspect';
import type { Router } from './router.types';
import { approvedLeg, truckRoute } from './truck-route';
import type { Valhalla } from './valhalla/client';

/** @param roadsFile the region's road index, which knows its rest areas */
export const createRouter = (valhalla: Valhalla, roadsFile?: string): Router => ({
  truckRoute: (request) => truckRoute(valhalla, request),
  leg: (from, to) => approvedLeg(valhalla, from, to),
  describe: (route) =>
    describeRoute(valhalla, route, (line, withinM) =>
      roadsFile ? restAreasNear(openRoads(roadsFile), line, withinM) : [],
    ),
  inspect: (request) => inspectRoute(valhalla, request),
});
