import type { ApprovedRoute, LatLon } from '@otn/domain';
import { View } from 'react-native';
import { RouteMap } from '@/features/map/components/RouteMap';
import { makeStyles } from '@/theme';

export function RoutePreview({
  route,
  vehicleAt,
}: {
  route?: ApprovedRoute;
  vehicleAt?: LatLon | null;
}) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {route && (
        <RouteMap
          route={route.routePoints}
          conditions={route.conditions}
          vehicle={vehicleAt && { ...vehicleAt, headingDeg: 0 }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    height: 320,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
}));
