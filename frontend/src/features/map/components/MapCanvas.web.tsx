import type { Map as WebMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useMapColors } from '../hooks/use-map-colors';
import { useMapInfo } from '../hooks/use-map-info';
import { useWebMap } from '../hooks/use-web-map.web';
import type { Bounds } from '../map.types';
import { Attribution, MapUnavailable } from './MapNotes';
import { ZoomButtons } from './ZoomButtons.web';

interface MapCanvasProps {
  /** Gets each map once it can take layers, and null before it goes. */
  onMap: (map: WebMap | null) => void;
  /** The first view. The default is the server's whole region. */
  bounds?: Bounds;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The bare styled map, for a page that draws on it and handles its events itself. */
export function MapCanvas({ onMap, bounds, style, children }: MapCanvasProps) {
  const { land } = useMapColors();
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const { hasFailed } = useWebMap(container, null, (opened) => {
    setMap(opened);
    onMap(opened);
  });
  const region = useMapInfo(!bounds);
  const firstView = bounds ?? region.data?.bounds;
  const hasView = useRef(false);

  useEffect(() => {
    if (!map || !firstView || hasView.current) return;
    hasView.current = true;
    map.fitBounds(firstView, { padding: 48, duration: 0 });
  }, [map, firstView]);

  return (
    <View style={[{ overflow: 'hidden', backgroundColor: land }, style ?? { flex: 1 }]}>
      <div ref={setContainer} style={{ position: 'absolute', inset: 0 }} />
      {map && <ZoomButtons map={map} />}
      {hasFailed ? <MapUnavailable /> : <Attribution />}
      {children}
    </View>
  );
}
