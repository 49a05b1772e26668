import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Touchable } from '@/components/ui';
import { makeStyles } from '@/theme';
import type { ShownCompanion } from '../hooks/use-companions';
import { useScale } from '../hooks/use-scale';
import { Banner } from './Banner';
import { GlanceText } from './Glance';

/** More would take the room of the cards. The map shows them all. */
const MOST_ROWS = 3;
const ARROWS = { ahead: 'arrow-up', behind: 'arrow-down', away: 'navigate-outline' } as const;

function CompanionRow({ label, side, gap, doing, age, isTransport }: ShownCompanion) {
  const note = [doing, age].filter(Boolean).join(' · ');
  return (
    <Row gap="xs" testID="companion">
      <Icon name={ARROWS[side]} size={18 * useScale()} />
      <GlanceText heavy size={16} numberOfLines={1} style={{ flexShrink: 0 }}>
        {gap}
      </GlanceText>
      <GlanceText size={15} tone="neutral" numberOfLines={1} style={{ flex: 1 }}>
        {label}
      </GlanceText>
      <GlanceText
        heavy
        size={15}
        tone={isTransport || age ? 'warning' : 'neutral'}
        numberOfLines={1}
        style={{ flexShrink: 1 }}
      >
        {note}
      </GlanceText>
    </Row>
  );
}

interface ConvoyRowsProps {
  companions: ShownCompanion[];
  /** The map shows the whole convoy instead of the road ahead. */
  isOverview: boolean;
  onOverview: (isOverview: boolean) => void;
}

/** The gap to each of the others. A touch turns the map to them, and back. */
export function ConvoyRows({ companions, isOverview, onOverview }: ConvoyRowsProps) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const scale = useScale();
  return (
    <Touchable role="button" onPress={() => onOverview(!isOverview)} style={styles.rows}>
      <Stack grow style={{ gap: 0 }}>
        {companions.slice(0, MOST_ROWS).map((companion) => (
          <CompanionRow key={companion.tripId} {...companion} />
        ))}
      </Stack>
      <Icon
        name={isOverview ? 'navigate' : 'map-outline'}
        tone="accent"
        label={t(isOverview ? 'convoy.roadAhead' : 'convoy.overview')}
        size={20 * scale}
      />
    </Touchable>
  );
}

/** Silence must not pass for a transport that is being watched. */
export function NoTransport() {
  const { t } = useTranslation('drive');
  return (
    <GlanceText size={15} tone="neutral" numberOfLines={1}>
      {t('convoy.noTransport')}
    </GlanceText>
  );
}

export function TransportBanner({ companions }: Pick<ConvoyRowsProps, 'companions'>) {
  const transport = companions.find(({ isTransport, isAstray }) => isTransport && isAstray);
  if (!transport) return null;
  const title = `${transport.label}: ${transport.doing}`;
  return <Banner testID="transport-banner" tone="warning" icon="warning" title={title} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  rows: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
