import type { GuidanceView } from '@otn/guidance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@/components/ui';
import { makeStyles, useTheme } from '@/theme';
import { useCountdown } from '../hooks/use-countdown';
import { useScale } from '../hooks/use-scale';
import { Arrow } from './Arrow';
import { Figure, GlanceText, Panel } from './Glance';
import { Lanes } from './Lanes';

/** Lanes are shown in time to change into one, and before the voice names them. */
const LANES_FROM_M = 1_000;

export function TurnPanel({ maneuver, distanceM }: NonNullable<GuidanceView['turn']>) {
  const { t } = useTranslation(['drive', 'speech']);
  const styles = useStyles();
  const { onAccent } = useTheme().colors;
  const size = 46 * useScale();
  const countdown = useCountdown();
  const { kind, road, sign, stay, exitNumber = maneuver.roundaboutExit } = maneuver;
  const way = stay && road ? t('stay', { road }) : road || sign;
  const where = [exitNumber && t('exit', { number: exitNumber }), way].filter(Boolean);
  return (
    <Panel testID="next-turn" style={styles.panel}>
      <Row gap="sm">
        <View role="img" aria-label={t(`speech:turn.${kind}`)}>
          <Arrow kind={kind} size={size} color={onAccent} />
        </View>
        <Stack style={styles.words}>
          <Figure value={countdown(distanceM)} size={32} color={onAccent} />
          {where.length > 0 && (
            <GlanceText size={16} color={onAccent} numberOfLines={1}>
              {where.join(' · ')}
            </GlanceText>
          )}
        </Stack>
      </Row>
      {distanceM <= LANES_FROM_M && <Lanes maneuver={maneuver} />}
    </Panel>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  panel: {
    flexShrink: 1,
    paddingVertical: space.sm,
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
  },
  words: { flexShrink: 1, gap: 0, paddingRight: space.xs },
}));
