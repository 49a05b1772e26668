import type { GeoJSONSource, Map as WebMap } from 'maplibre-gl';
import { useEffect } from 'react';
import type { RouteMapProps } from '../map.types';
import { useMapColors } from './use-map-colors';
import { useOverlays, type Overlay } from './use-overlays';

/** Layers go with their map, which is made anew for other colours. */
export function useOverlay(map: WebMap | null, { id, data, layersFor }: Overlay) {
  const colors = useMapColors();
  useEffect(() => {
    if (!map) return;
    const source = map.getSource<GeoJSONSource>(id);
    if (source) return void source.setData(data);
    map.addSource(id, { type: 'geojson', data });
    for (const { beforeId, ...layer } of layersFor(colors)) map.addLayer(layer, beforeId);
  }, [map, id, data, layersFor, colors]);
}

/** Draws a route with its conditions on a web map, as the app does. */
export function useRouteLayers(map: WebMap | null, props: RouteMapProps) {
  const [route, conditions, highlights, vehicle] = useOverlays(props);
  useOverlay(map, route);
  useOverlay(map, conditions);
  useOverlay(map, highlights);
  useOverlay(map, vehicle);
}
