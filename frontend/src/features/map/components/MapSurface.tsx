import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type LayerProps,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme';
import { useCamera } from '../hooks/use-camera';
import { useMapAssets } from '../hooks/use-map-assets';
import { useMapColors } from '../hooks/use-map-colors';
import { useOverlays, type Overlay } from '../hooks/use-overlays';
import type { MapSurfaceProps } from '../map.types';
import type { CameraMove } from '../services/camera';
import { baseStyle } from '../style/base-style';

/** The library turns a source's data into text on every render, so a fix must not reach it. */
const OverlaySource = memo(function OverlaySource(
  props: Overlay & { onPress?: (id: string) => void },
) {
  const { id, data, layersFor, onPress } = props;
  const colors = useMapColors();
  const text = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource
      id={id}
      testID={`map-${id}`}
      data={text}
      onPress={
        onPress &&
        (({ nativeEvent }) => {
          const marker = nativeEvent.features.find(({ properties }) => properties?.id);
          if (marker) onPress(String(marker.properties!.id));
        })
      }
    >
      {layersFor(colors).map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </GeoJSONSource>
  );
});

function MovingCamera({ move }: { move: CameraMove }) {
  const { duration, ...view } = move;
  const [firstView] = useState(view);
  const easing = duration === 0 ? undefined : 'center' in move ? 'linear' : 'ease';
  return (
    <Camera
      testID="map-camera"
      {...move}
      easing={easing}
      initialViewState={firstView}
      maxZoom={19}
    />
  );
}

function MapCamera(props: MapSurfaceProps) {
  const [move, setMove] = useState<CameraMove>();
  useCamera(props, setMove);
  return move && <MovingCamera move={move} />;
}

export default function MapSurface(props: MapSurfaceProps) {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const assets = useMapAssets(props.corridorPath);
  const style = useMemo(
    () => assets && JSON.stringify(baseStyle(scheme, assets)),
    [scheme, assets],
  );
  const overlays = useOverlays(props);
  if (!style) return null;

  const canMove = !props.follow;
  return (
    <Map
      // A running map that is given another style puts its layers back in no certain order.
      key={style}
      testID="map"
      aria-label={t('title')}
      mapStyle={style}
      // Unlike the default surface, a texture takes rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={canMove}
      touchZoom={canMove}
      doubleTapZoom={canMove}
      doubleTapHoldZoom={canMove}
      touchRotate={false}
      touchPitch={false}
    >
      <MapCamera {...props} />
      {overlays.map((overlay) => (
        <OverlaySource
          key={overlay.id}
          {...overlay}
          onPress={overlay.id === 'conditions' ? props.onConditionPress : undefined}
        />
      ))}
    </Map>
  );
}
