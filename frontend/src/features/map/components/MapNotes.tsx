import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { makeStyles } from '@/theme';
import type { MapPadding } from '../map.types';

/** The credit that OpenStreetMap's licence asks for, kept clear of what covers the map. */
export function Attribution({ padding }: { padding?: Partial<MapPadding> }) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View style={[styles.credit, { right: padding?.right ?? 0, bottom: padding?.bottom ?? 0 }]}>
      <Text variant="small" tone="neutral" style={styles.creditText}>
        {t('attribution')}
      </Text>
    </View>
  );
}

export function MapUnavailable() {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View style={styles.unavailable} role="status">
      <Text tone="neutral" centred>
        {t('unavailable')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, type }) => ({
  credit: {
    position: 'absolute',
    pointerEvents: 'none',
    margin: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  creditText: { fontSize: type.caption.fontSize },
  unavailable: { position: 'absolute', inset: 0, justifyContent: 'center', padding: space.xl },
}));
