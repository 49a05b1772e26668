import type { Map as WebMap } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';
import { useLayout } from '@/theme';
import { useCamera } from '../hooks/use-camera';
import { useRouteLayers } from '../hooks/use-route-layers.web';
import { useWebMap } from '../hooks/use-web-map.web';
import type { MapSurfaceProps } from '../map.types';
import type { CameraMove } from '../services/camera';
import { CONDITION_LAYER } from '../style/overlay-layers';
import { MapUnavailable } from './MapNotes';
import { ZoomButtons } from './ZoomButtons.web';

/** A marker is smaller than a thumb, so a tap this near counts. */
const TAP_REACH_PX = 10;

function moveCamera(map: WebMap, move: CameraMove) {
  if ('center' in move) {
    map.easeTo({ ...move, easing: (share) => share });
    return;
  }
  const { bounds, ...options } = move;
  // The element may have its new size before the map has noticed, and following leaves padding.
  map.resize().setPadding({ top: 0, right: 0, bottom: 0, left: 0 });
  map.fitBounds(bounds, { ...options, linear: true });
}

export default function MapSurface(props: MapSurfaceProps) {
  const { corridorPath, follow, padding, onConditionPress } = props;
  const { isWide } = useLayout();
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const { hasFailed } = useWebMap(container, corridorPath, setMap);
  useCamera(
    props,
    useMemo(() => (map ? (move: CameraMove) => moveCamera(map, move) : undefined), [map]),
  );
  useRouteLayers(map, props);

  useEffect(() => {
    if (!map || !onConditionPress) return;
    const clicks = map.on('click', ({ point }) => {
      const reach = (by: number): [number, number] => [point.x + by, point.y + by];
      const [marker] = map.queryRenderedFeatures([reach(-TAP_REACH_PX), reach(TAP_REACH_PX)], {
        layers: [CONDITION_LAYER],
      });
      if (marker) onConditionPress(String(marker.properties.id));
    });
    return () => clicks.unsubscribe();
  }, [map, onConditionPress]);

  return (
    <>
      <div ref={setContainer} inert={follow} style={{ position: 'absolute', inset: 0 }} />
      {map && isWide && !follow && <ZoomButtons map={map} padding={padding} />}
      {hasFailed && <MapUnavailable />}
    </>
  );
}
