import { Icon, Touchable, type IconName } from '@/components/ui';
import { makeStyles, useTheme } from '@/theme';
import { useScale } from '../hooks/use-scale';
import { GlanceText } from './Glance';

interface TileProps {
  icon: IconName;
  label: string;
  /** No word, where it would be cut short. */
  bare?: boolean;
  onPress: () => void;
}

/** A button of the dashboard, known by its icon before its word is read. */
export function Tile({ icon, label, bare, onPress }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={Math.max(24, 24 * useScale())} color={useTheme().colors.ink} />
      {!bare && (
        <GlanceText size={12} numberOfLines={1}>
          {label}
        </GlanceText>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
