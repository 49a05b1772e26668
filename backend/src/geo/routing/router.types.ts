import type {
  Inspection,
  InspectionRequest,
  LatLon,
  RouteGuidance,
  RoutePoint,
  RouteRequest,
  TruckRoute,
} from '@otn/domain';

export type RouteDescription = Omit<RouteGuidance, 'routePoints'>;

/** Every method may throw a `RoutingError`. */
export interface Router {
  /** A route that keeps to every limit of the map. */
  truckRoute(request: RouteRequest): Promise<TruckRoute>;
  /** The line along the roads between two places, whatever the load. */
  leg(from: RouteRequest['from'], to: LatLon): Promise<LatLon[]>;
  /** What guidance needs to know of a given line, at that line's own chainage. */
  describe(route: readonly RoutePoint[]): Promise<RouteDescription>;
  inspect(request: InspectionRequest): Promise<Inspection>;
}
