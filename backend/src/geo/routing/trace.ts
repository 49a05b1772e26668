import { distanceM, placeAt, type RoutePoint } from '@otn/domain';
import { ApiError } from '../../errors';
import { chainagesAlong } from './project';
import { decodeShape, type Valhalla } from './valhalla/client';

/** The authority has approved the line, whatever the map says against it. */
export const APPROVED = {
  costing: 'truck',
  costing_options: {
    truck: { ignore_restrictions: true, ignore_access: true, ignore_oneways: true },
  },
};
/** As that, but only the way that traffic goes. */
export const WITH_THE_TRAFFIC = {
  costing: 'truck',
  costing_options: { truck: { ignore_restrictions: true, hgv_no_access_penalty: 0 } },
};
const MATCHING = {
  shape_match: 'map_snap',
  trace_options: { search_radius: 20, gps_accuracy: 5, interpolation_distance: 0 },
};
/** A match that keeps to one-way streets wins unless it lies this much further from the line. */
const WITH_THE_TRAFFIC_SLACK_M = 5;
const ATTRIBUTES = [
  'shape',
  'matched.type',
  'matched.distance_from_trace_point',
  'matched.begin_route_discontinuity',
  ...`id way_id names use road_class bridge tunnel roundabout forward speed truck_speed
    begin_shape_index end_shape_index`
    .split(/\s+/)
    .map((name) => `edge.${name}`),
  'node.intersecting_edge.driveability',
];

/** Gives `undefined` where the line follows no road of the map. */
export const unlessUnmatched = (error: unknown) => {
  if (error instanceof ApiError && error.code !== 'unavailable') return undefined;
  throw error;
};

async function trace(
  valhalla: Valhalla,
  route: readonly RoutePoint[],
  samplesM: number[],
  rules: object,
) {
  const shape = samplesM.map((atM) => placeAt(route, atM)).map(({ lat, lon }) => ({ lat, lon }));
  const query = { ...MATCHING, ...rules, shape };
  const filters = { action: 'include', attributes: ATTRIBUTES };
  const answer = await valhalla('trace_attributes', { ...query, filters }).catch(unlessUnmatched);
  if (!answer) return undefined;
  const line = decodeShape(answer.shape);
  const chainagesM = chainagesAlong(route, line, samplesM[0]!);
  const strayM = line.reduce(
    (most, place, index) => Math.max(most, distanceM(place, placeAt(route, chainagesM[index]!))),
    0,
  );
  return { ...answer, query, line, chainagesM, strayM };
}

/** The roads under a line's samples. They go against a one-way street only where it clearly does. */
export async function bestMatch(
  valhalla: Valhalla,
  route: readonly RoutePoint[],
  samplesM: number[],
) {
  const kept = await trace(valhalla, route, samplesM, WITH_THE_TRAFFIC);
  const fitsAsWellAs = (other: typeof kept) =>
    kept &&
    kept.strayM <= (other?.strayM ?? 0) + WITH_THE_TRAFFIC_SLACK_M &&
    kept.matched_points.every((point, index) => {
      const { distance_from_trace_point: offM = Infinity, begin_route_discontinuity: breaks } =
        point;
      const otherOffM = other?.matched_points[index]!.distance_from_trace_point ?? 0;
      return !breaks && offM <= otherOffM + WITH_THE_TRAFFIC_SLACK_M;
    });
  if (fitsAsWellAs(undefined)) return kept;
  const free = await trace(valhalla, route, samplesM, APPROVED);
  return fitsAsWellAs(free) ? kept : free;
}
