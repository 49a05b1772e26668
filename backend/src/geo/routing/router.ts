import { describeRoute } from './describe';
import { inspectRoute } from './inspect';
import type { RestPlaces } from './rest-areas';
import type { Router } from './router.types';
import { approvedLeg, truckRoute } from './truck-route';
import type { Valhalla } from './valhalla/client';

export const createRouter = (valhalla: Valhalla, restPlaces?: RestPlaces): Router => ({
  truckRoute: (request) => truckRoute(valhalla, request),
  leg: (from, to) => approvedLeg(valhalla, from, to),
  describe: (route) => describeRoute(valhalla, route, restPlaces),
  inspect: (request) => inspectRoute(valhalla, request),
});
