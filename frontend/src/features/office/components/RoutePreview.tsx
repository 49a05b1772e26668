import type { LatLon } from '@otn/domain';
import { View } from 'react-native';
import { RouteMap } from '@/features/map/components/RouteMap';
import { useApprovedRoute } from '@/features/permits';
import { makeStyles } from '@/theme';
import { Loaded } from './Page';

interface RoutePreviewProps {
  permitId: string;
  revision: number;
  vehicleAt?: LatLon | null;
}

export function RoutePreview({ permitId, revision, vehicleAt }: RoutePreviewProps) {
  const styles = useStyles();
  const route = useApprovedRoute(permitId, revision);
  return (
    <View style={styles.frame}>
      <Loaded query={route}>
        {({ routePoints, conditions }) => (
          <RouteMap
            route={routePoints}
            conditions={conditions}
            vehicle={vehicleAt && { ...vehicleAt, headingDeg: 0 }}
          />
        )}
      </Loaded>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    minHeight: 320,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
}));
