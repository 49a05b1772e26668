import type { Condition, LatLon, MapInfo, RoutePoint } from '@otn/domain';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapVehicle extends LatLon {
  headingDeg: number;
  /** The faster the vehicle, the further ahead the map shows. */
  speedKmh?: number;
  /** Drawn grey and hollow, for a place that no fix confirms. */
  estimated?: boolean;
}

/** Another vehicle of the convoy. */
interface MapCompanion extends LatLon {
  label: string;
  /** Drawn larger. */
  isTransport: boolean;
  /** Drawn grey and hollow. */
  isOld: boolean;
  /** Drawn red. */
  isAstray: boolean;
}

/** In pixels. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface RouteMapProps {
  /** Redrawn only when the array's identity changes, as are `conditions`. May be empty. */
  route: readonly RoutePoint[];
  /** False for a routed way, which is drawn dashed. */
  approved?: boolean;
  /** Markers numbered from 1, and stretches. General conditions are left out. */
  conditions?: readonly Condition[];
  /** Drawn larger: the next or the chosen condition. */
  selectedConditionId?: string | null;
  onConditionPress?: (id: string) => void;
  /** A stored corridor file, by its relative path. Without it, tiles come from the server. */
  corridorPath?: string | null;
  /** An arrow that glides to each new value while followed, and else a dot. */
  vehicle?: MapVehicle | null;
  /** While the vehicle is not followed, the view holds it and all of these. */
  companions?: readonly MapCompanion[];
  /** Keeps the vehicle low in the view, heading up. The map then ignores touches. */
  follow?: boolean;
  /** The part of the route to show when not following. The default is all of it. */
  focus?: { fromM: number; toM: number } | null;
  /** Where the route was left, marked in red. */
  leftRouteAt?: LatLon | null;
  /** The edges that other things cover. */
  padding?: Partial<MapPadding>;
  /** The default fills the parent. */
  style?: StyleProp<ViewStyle>;
}

/** West, south, east, north. */
export type Bounds = MapInfo['bounds'];

export interface MapSize {
  width: number;
  height: number;
}

/** What each platform's `MapSurface` draws. */
export interface MapSurfaceProps extends RouteMapProps {
  size: MapSize;
}
