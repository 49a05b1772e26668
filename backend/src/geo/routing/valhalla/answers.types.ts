// The parts of Valhalla's answers that are read here.

export interface ValhallaManeuver {
  type: number;
  begin_shape_index: number;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  /** From left to right. Each field is a mask of arrows. */
  lanes?: { directions: number; valid?: number; active?: number }[];
  sign?: Partial<
    Record<`exit_${'number' | 'branch' | 'toward' | 'name'}_elements`, { text: string }[]>
  >;
}

export interface TripAnswer {
  trip: {
    legs: [{ shape: string; maneuvers?: ValhallaManeuver[] }];
    warnings?: { code: number }[];
  };
}

/** A road in one direction near a place. */
export interface Candidate {
  correlated_lat: number;
  correlated_lon: number;
  /** Metres from the place. */
  distance: number;
  edge_id: { value: number };
  /** 0 where the road begins at the place. */
  percent_along: number;
  edge: {
    toll: boolean;
    bridge: boolean;
    /** Whether it runs in the direction of `shape`. */
    forward: boolean;
    lane_count: number;
    classification: { classification: string; use: string };
  };
  edge_info: { shape: string; names?: string[] };
  access_restrictions: {
    type: string;
    truck: boolean;
    except_destination: boolean;
    /** Metres, tonnes or axles for a limit. Other kinds hold other things. */
    value: unknown;
  }[];
}

export type LocateAnswer = { edges: Candidate[] | null; filtered_edges?: Candidate[] }[];

export interface MatchedEdge {
  id: number;
  way_id: number;
  begin_shape_index: number;
  end_shape_index: number;
  use: string;
  names?: string[];
  road_class: string;
  /** In km/h. */
  speed: number;
  truck_speed?: number;
  /** The other roads at its end. */
  end_node?: { intersecting_edges?: object[] };
  bridge?: boolean;
  tunnel?: boolean;
  roundabout?: boolean;
  /** Whether it is driven in the direction in which it is drawn. */
  forward?: boolean;
}

export interface MatchAnswer {
  shape: string;
  edges: MatchedEdge[];
  matched_points: {
    type: 'matched' | 'interpolated' | 'unmatched';
    distance_from_trace_point?: number;
    begin_route_discontinuity?: boolean;
  }[];
}

export interface Answers {
  route: TripAnswer;
  locate: LocateAnswer;
  trace_route: TripAnswer;
  trace_attributes: MatchAnswer;
}
