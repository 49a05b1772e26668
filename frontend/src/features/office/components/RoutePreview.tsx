import type { LatLon } from '@otn/domain';
import { View } from 'react-native';
import { RouteMap } from '@/features/map/components/RouteMap';
import { makeStyles } from '@/theme';
import { useRevisionRoute } from '../hooks/use-revision-route';
import { Loaded } from './Loaded';

interface RoutePreviewProps {
  permitId: string;
  revision: number;
  partId: string;
  isSuperseded?: boolean;
  vehicleAt?: LatLon | null;
}

export function RoutePreview({
  permitId,
  revision,
  partId,
  isSuperseded,
  vehicleAt,
}: RoutePreviewProps) {
  const styles = useStyles();
  // Whoever holds a permit gets its newest revision. The earlier ones are only the owner's.
  const route = useRevisionRoute(permitId, revision, partId, isSuperseded);
  return (
    <View style={styles.frame}>
      <Loaded query={route}>
        {({ routePoints, conditions }) => (
          <RouteMap
            key={partId}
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
