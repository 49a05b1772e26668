import type { ManeuverKind } from '@otn/domain';
import type { GuidanceView } from '@otn/guidance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Stack } from '@/components/ui';
import { makeStyles, useTheme } from '@/theme';
import { useCountdown } from '../hooks/use-countdown';
import { useScale } from '../hooks/use-scale';
import { Figure, GlanceText, Panel } from './Glance';

/** On a grid of 24: the way to take, and faintly the one not to. A left turn is the mirror image. */
const SLIGHT = ['M8 22v-8L18 4M11 4h7v7'];
const TURN = ['M5 22v-9a4 4 0 0 1 4-4h11M15 4l5 5-5 5'];
const SHARP = ['M6 22V4l13 13M19 10v7h-7'];
const KEEP = ['M12 22v-8l8-9M14 4.5h6.5V11', 'M12 14 4 5'];
const BRANCH = ['M7 22v-4L20 5M13.5 5H20v6.5', 'M7 18V2'];
const ARROWS: Record<ManeuverKind, string[]> = {
  straight: ['M12 22V3M6 9l6-6 6 6'],
  slightLeft: SLIGHT,
  slightRight: SLIGHT,
  left: TURN,
  right: TURN,
  sharpLeft: SHARP,
  sharpRight: SHARP,
  keepLeft: KEEP,
  keepRight: KEEP,
  rampLeft: BRANCH,
  rampRight: BRANCH,
  exitLeft: BRANCH,
  exitRight: BRANCH,
  uTurn: ['M19 22V9a5.5 5.5 0 0 0-11 0v9M3.5 14 8 18.5l4.5-4.5'],
  merge: ['M19 22c0-5-7-5-7-11V3M7 8l5-5 5 5', 'M5 22c0-5 7-5 7-11'],
  roundabout: ['M12 22v-4a6.5 6.5 0 1 0-6.3-5M2 10l3.7 4L9.5 10'],
  ferry: ['M3 13h18l-3 6H6zM7 13V8h10v5M12 8V4'],
};

export function TurnPanel({ maneuver, distanceM }: NonNullable<GuidanceView['turn']>) {
  const { t } = useTranslation(['drive', 'speech']);
  const styles = useStyles();
  const { onAccent } = useTheme().colors;
  const size = 46 * useScale();
  const countdown = useCountdown();
  const { kind, road, sign, exitNumber = maneuver.roundaboutExit } = maneuver;
  const where = [exitNumber && t('exit', { number: exitNumber }), road || sign].filter(Boolean);
  return (
    <Panel testID="next-turn" style={styles.panel}>
      <View
        role="img"
        aria-label={t(`speech:turn.${kind}`)}
        style={/left$/i.test(kind) && styles.mirrored}
      >
        <Svg width={size} height={size} viewBox="0 0 24 24">
          {ARROWS[kind].map((line, index) => (
            <Path
              key={line}
              d={line}
              opacity={index === 0 ? 1 : 0.45}
              fill="none"
              stroke={onAccent}
              strokeWidth={2.8}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <Stack style={styles.words}>
        <Figure value={countdown(distanceM)} size={32} color={onAccent} />
        {where.length > 0 && (
          <GlanceText size={16} color={onAccent} numberOfLines={1}>
            {where.join(' · ')}
          </GlanceText>
        )}
      </Stack>
    </Panel>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  panel: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.sm,
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
  },
  words: { flexShrink: 1, gap: 0, paddingRight: space.xs },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
