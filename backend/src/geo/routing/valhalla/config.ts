import { join } from 'node:path';
import { MAX_ROUTE_M } from '../routing-error';

export const GRAPH_TILES = 'tiles';

const costingLimits = {
  max_distance: MAX_ROUTE_M,
  max_locations: 20,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/** Valhalla's settings. Its own generator needs Python, and it insists on keys that go unused. */
export const valhallaConfig = (graphDir: string) => ({
  logging: { type: '' },
  mjolnir: {
    tile_dir: join(graphDir, GRAPH_TILES),
    // Each of Node's four I/O threads has a cache of its own.
    max_cache_size: 256 * 1024 * 1024,
    // The driving side is then read from each way, and not from a country outline.
    data_processing: { use_admin_db: false },
  },
  loki: {
    actions: ['locate', 'route', 'trace_route', 'trace_attributes', 'status'],
    use_connectivity: true,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1_000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
      mvt_max_age: '1800',
    },
    service: { proxy: 'ipc:///tmp/loki' },
  },
  thor: { source_to_target_algorithm: 'select_optimal', service: { proxy: 'ipc:///tmp/thor' } },
  odin: { service: { proxy: 'ipc:///tmp/odin' } },
  meili: {
    mode: 'auto',
    customizable: [
      'search_radius',
      'gps_accuracy',
      'turn_penalty_factor',
      'interpolation_distance',
    ],
    default: {
      sigma_z: 4.07,
      gps_accuracy: 5,
      beta: 3,
      max_route_distance_factor: 5,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 2_000,
      interpolation_distance: 10,
      search_radius: 50,
      geometry: false,
      route: true,
      turn_penalty_factor: 0,
    },
    grid: { size: 500, cache_size: 100_240 },
  },
  httpd: {
    service: {
      listen: 'tcp://*:8002',
      loopback: 'ipc:///tmp/loopback',
      interrupt: 'ipc:///tmp/interrupt',
      drain_seconds: 28,
      shutdown_seconds: 1,
      timeout_seconds: -1,
    },
  },
  service_limits: {
    allow_hard_exclusions: true,
    auto: costingLimits,
    truck: costingLimits,
    pedestrian: {
      ...costingLimits,
      min_multimodal_walking_distance: 1,
      max_multimodal_walking_distance: 10_000,
    },
    trace: {
      max_distance: 200_000,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_shape: 16_000,
      max_alternates: 3,
      max_alternates_shape: 100,
    },
    isochrone: {
      max_contours: 1,
      max_time_contour: 1,
      max_distance: 1,
      max_locations: 1,
      max_distance_contour: 1,
    },
    skadi: { max_shape: 1, min_resample: 10 },
    status: { allow_verbose: false },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_exclude_polygons_vertices: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 500_000,
    max_alternates: 0,
    min_linear_cost_factor: 1,
    max_linear_cost_edges: 0,
  },
});
