import { Component, lazy, Suspense, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMapColors } from '../hooks/use-map-colors';
import type { MapSize, RouteMapProps } from '../map.types';
import { followPadding } from '../services/camera';
import { Attribution, MapUnavailable } from './MapNotes';
import { VehicleArrow } from './VehicleArrow';

const MapSurface = lazy(() => import('./MapSurface'));

/** A map that fails must not take the screen around it, and with it the guidance, along. */
class MapBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override render() {
    return this.state.hasFailed ? <MapUnavailable /> : this.props.children;
  }
}

export function RouteMap({ style, ...props }: RouteMapProps) {
  const { vehicle, follow, padding } = props;
  const { land } = useMapColors();
  const [size, setSize] = useState<MapSize>();
  return (
    <View
      testID="route-map"
      style={[{ overflow: 'hidden', backgroundColor: land }, style ?? { flex: 1 }]}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        // A screen that another one covers has no size, and keeps its map as it was.
        if (width * height === 0) return;
        setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
      }}
    >
      {size && (
        <MapBoundary>
          <Suspense>
            <MapSurface {...props} size={size} />
          </Suspense>
          <Attribution padding={padding} />
          {follow && vehicle && (
            <VehicleArrow
              size={size}
              padding={followPadding(size, padding)}
              estimated={vehicle.estimated}
            />
          )}
        </MapBoundary>
      )}
    </View>
  );
}
