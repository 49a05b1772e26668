import type { Map as WebMap } from 'maplibre-gl';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { makeStyles } from '@/theme';
import type { MapPadding } from '../map.types';

export function ZoomButtons({ map, padding }: { map: WebMap; padding?: Partial<MapPadding> }) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View style={[styles.buttons, { right: padding?.right ?? 0, bottom: padding?.bottom ?? 0 }]}>
      <IconButton icon="add" label={t('zoomIn')} onPress={() => map.zoomIn()} />
      <IconButton icon="remove" label={t('zoomOut')} onPress={() => map.zoomOut()} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  buttons: {
    position: 'absolute',
    marginRight: space.sm,
    marginBottom: space.xxl,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
}));
