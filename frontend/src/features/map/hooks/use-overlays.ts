import { lineBetween, type Condition, type RoutePoint } from '@otn/domain';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import type { MapColors } from '@/theme/map-palette';
import type { RouteMapProps } from '../map.types';
import { collectionOf, lineFeature, pointFeature } from '../style/geo-json';
import {
  conditionLayers,
  highlightLayers,
  routeLayers,
  vehicleLayers,
  type OverlayLayer,
} from '../style/overlay-layers';

export interface Overlay {
  id: string;
  data: FeatureCollection;
  layersFor: (colors: MapColors) => OverlayLayer[];
}

function routeFeatures(route: readonly RoutePoint[], approved: boolean): Feature[] {
  if (route.length < 2) return [];
  return [
    lineFeature(route, { kind: approved ? 'approved' : 'unapproved' }),
    pointFeature(route[0]!, { kind: 'start', text: 'A' }),
    pointFeature(route.at(-1)!, { kind: 'end', text: 'B' }),
  ];
}

function conditionFeatures(route: readonly RoutePoint[], conditions: readonly Condition[] = []) {
  return conditions
    .filter(({ general }) => !general)
    .flatMap(({ id, chainageM, endChainageM, lat, lon }, index) => {
      const marker = pointFeature({ lat, lon }, { kind: 'condition', id, text: String(index + 1) });
      if (endChainageM === undefined || route.length < 2) return [marker];
      return [
        marker,
        lineFeature(lineBetween(route, chainageM, endChainageM), { kind: 'stretch' }),
      ];
    });
}

/** What is drawn over the map, split by how often it changes: a fix renews only the last part. */
export function useOverlays(props: RouteMapProps): [Overlay, Overlay, Overlay, Overlay] {
  const {
    route,
    approved = true,
    conditions,
    selectedConditionId,
    leftRouteAt,
    companions,
  } = props;
  const dot = props.follow ? undefined : props.vehicle;
  const { lat: leftLat, lon: leftLon } = leftRouteAt ?? {};

  const line = useMemo(() => collectionOf(routeFeatures(route, approved)), [route, approved]);
  const markers = useMemo(
    () => collectionOf(conditionFeatures(route, conditions)),
    [route, conditions],
  );
  const highlights = useMemo(() => {
    const selected = markers.features.filter(
      ({ properties }) => selectedConditionId && properties?.id === selectedConditionId,
    );
    const left =
      leftLat === undefined || leftLon === undefined
        ? []
        : [pointFeature({ lat: leftLat, lon: leftLon }, { kind: 'left', text: '!' })];
    return collectionOf([...selected, ...left]);
  }, [markers, selectedConditionId, leftLat, leftLon]);
  const vehicle = useMemo(
    () =>
      collectionOf([
        ...(dot ? [pointFeature(dot, { kind: 'vehicle', estimated: !!dot.estimated })] : []),
        ...(companions ?? []).map(({ lat, lon, label, isTransport, isOld, isAstray }) =>
          pointFeature({ lat, lon }, { kind: 'companion', label, isTransport, isOld, isAstray }),
        ),
      ]),
    [dot, companions],
  );

  return [
    { id: 'route', data: line, layersFor: routeLayers },
    { id: 'conditions', data: markers, layersFor: conditionLayers },
    { id: 'highlights', data: highlights, layersFor: highlightLayers },
    { id: 'vehicle', data: vehicle, layersFor: vehicleLayers },
  ];
}
