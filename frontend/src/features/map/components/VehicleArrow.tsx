import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useMapColors } from '../hooks/use-map-colors';
import type { MapPadding, MapSize } from '../map.types';

const SIZE_PX = 64;

interface VehicleArrowProps {
  size: MapSize;
  /** The camera's. */
  padding: MapPadding;
  estimated?: boolean;
}

/** Stands still where the camera centres while the map glides under it, so it cannot judder. */
export function VehicleArrow({ size, padding, estimated }: VehicleArrowProps) {
  const colors = useMapColors();
  const color = estimated ? colors.vehicleEstimated : colors.vehicle;
  return (
    <View
      testID="vehicle-arrow"
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        left: (size.width + padding.left - padding.right - SIZE_PX) / 2,
        top: (size.height + padding.top - padding.bottom - SIZE_PX) / 2,
      }}
    >
      <Svg width={SIZE_PX} height={SIZE_PX} viewBox="-32 -32 64 64">
        <Circle r={31} fill={color} opacity={0.2} />
        <Circle r={22} fill={color} stroke={colors.onPin} strokeWidth={3} />
        <Path
          d="M0 -13 L10 10 L0 5 L-10 10 Z"
          fill={estimated ? 'none' : colors.onPin}
          stroke={colors.onPin}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
