import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { useObservable } from '@/features/trip/hooks/use-observable';
import type { LiveGuidance } from '@/features/trip/services/live-guidance';
import { makeStyles, useTheme } from '@/theme';
import { HoldButton } from './HoldButton';

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} color={useTheme().colors.ink} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TripControls({ guidance, permitId }: { guidance: LiveGuidance; permitId: string }) {
  const { t } = useTranslation('drive');
  const { paused, status } = useObservable(guidance.scene).view;
  return (
    <Row gap="sm" style={{ alignItems: 'stretch' }}>
      <Tile
        icon="document-text"
        label={t('documents')}
        onPress={() => router.push(`/permits/${permitId}/documents`)}
      />
      {status !== 'toStart' && (
        <Tile
          icon={paused ? 'play' : 'cafe'}
          label={t(paused ? 'rest.resume' : 'rest.pause')}
          onPress={() => guidance.command(paused ? 'resume' : 'pause')}
        />
      )}
      <HoldButton label={t('endTrip')} onHeld={() => guidance.command('end')} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    minWidth: 52,
    maxWidth: '32%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
